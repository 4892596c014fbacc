import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import {useTranslation} from 'react-i18next';
import type {Payout} from '../../../../domain/payments/earnings/payout';
import {ListRow} from '../../../components/ListRow';
import {Tag} from '../../../components/Tag';
import type {Tone} from '../../../context/ThemeContext';
import {useFormat} from '../../../hooks/useFormat';

const TONES: Record<Payout['status'], Tone> = {
  pending: 'warning',
  paid: 'success',
  bounced: 'danger',
};

export function TransferRow({
  payout,
}: {
  payout: Omit<Payout, 'encryptedAccount'>;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {id, amountMinor, currency, createdAt, status} = payout;

  return (
    <ListRow
      icon={ArrowDownToLine}
      title={format.money(amountMinor, currency)}
      subtitle={`${format.date(createdAt, 'withYear')}\n${id}`}
      trailing={
        <Tag
          tone={TONES[status]}
          label={t(`earnings.transferStates.${status}`)}
        />
      }
    />
  );
}
