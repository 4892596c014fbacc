import {useTranslation} from 'react-i18next';
import type {Figures} from '../../../domain/earnings/ledger';
import type {Currency} from '../../../domain/money';
import {Fact} from '../../components/Fact';
import {useFormat} from '../../utils/useFormat';

export function NetBreakdown({
  figures,
  currency,
}: {
  figures: Figures;
  currency: Currency;
}) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const less = (minor: number) =>
    `${minor > 0 ? '−' : ''}${money(minor, currency)}`;

  return (
    <>
      <Fact
        label={t('earnings.gross')}
        value={money(figures.grossMinor, currency)}
      />
      {figures.refundsMinor > 0 && (
        <Fact
          label={t('earnings.refunds')}
          value={less(figures.refundsMinor)}
        />
      )}
      <Fact label={t('earnings.fee')} value={less(figures.feeMinor)} />
      <Fact
        total
        label={t('earnings.net')}
        value={money(figures.netMinor, currency)}
      />
    </>
  );
}
