import {useTranslation} from 'react-i18next';
import type {
  Figures,
  MonthEarnings,
} from '../../../../domain/payments/earnings/ledger';
import type {Currency} from '../../../../domain/core/money';
import {Fact} from '../../../components/Fact';
import {useFormat} from '../../../hooks/useFormat';

interface NetBreakdownProps {
  figures: Figures | MonthEarnings;
  currency: Currency;
  /** What went back is only held, until a bank decides. */
  disputed?: boolean;
}

export function NetBreakdown({figures, currency, disputed}: NetBreakdownProps) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const {coveredMinor = 0} = figures;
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
          label={t(disputed ? 'earnings.shares.disputed' : 'earnings.refunds')}
          value={less(figures.refundsMinor)}
        />
      )}
      <Fact label={t('earnings.fee')} value={less(figures.feeMinor)} />
      {coveredMinor > 0 && (
        <Fact
          label={t('earnings.covered')}
          value={`+${money(coveredMinor, currency)}`}
        />
      )}
      <Fact
        total
        label={t('earnings.net')}
        value={money(figures.netMinor, currency)}
      />
    </>
  );
}
