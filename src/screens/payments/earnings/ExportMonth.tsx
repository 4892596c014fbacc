import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import type {Payment} from '../../../../domain/payments/payment';
import {decimalMarkIn, toCsv} from '../../../../domain/core/csv';
import {
  figuresOf,
  shareStatusOf,
} from '../../../../domain/payments/earnings/ledger';
import {plainAmount} from '../../../../domain/core/money';
import {Button} from '../../../components/Button';
import {useReadMonthPaymentsMutation} from '../../../store/payments';
import {showFailure} from '../../../utils/toast';
import {useFormat} from '../../../hooks/useFormat';
import {useHomeCountry} from '../../../hooks/useHomeCountry';
import {useShareFile} from '../../../hooks/useShareFile';

const AMOUNTS = ['gross', 'refunds', 'fee', 'net'] as const;

/** The file is for an accountant, so it names no patient. */
export function ExportMonth({month}: {month: string}) {
  const {t} = useTranslation();
  const format = useFormat();
  const decimalMark = decimalMarkIn(useHomeCountry());
  const shareFile = useShareFile();
  const [readPayments, {isLoading}] = useReadMonthPaymentsMutation();

  const heading = [
    t('payments.sessionOn'),
    t('payments.receipt'),
    t('earnings.currency'),
    ...AMOUNTS.map(name => t(`earnings.${name}`)),
    t('earnings.state'),
  ];
  const rowOf = (payment: Payment) => [
    `${format.dateOf(payment.startAt)} ${format.time(payment.startAt)}`,
    payment.receiptNumber ?? '',
    payment.currency,
    ...AMOUNTS.map(name =>
      plainAmount(figuresOf(payment)[`${name}Minor`], payment.currency).replace(
        '.',
        decimalMark,
      ),
    ),
    t(`earnings.shares.${shareStatusOf(payment)}`),
  ];

  async function share() {
    const payments = await readPayments(month).unwrap();
    await shareFile({
      name: `amaina-${month}.csv`,
      mimeType: 'text/csv',
      text: toCsv([heading, ...payments.map(rowOf)], decimalMark),
    });
  }

  return (
    <Button
      variant="outline"
      icon={Download}
      label={t('earnings.export')}
      busy={isLoading}
      onPress={() => share().catch(showFailure)}
    />
  );
}
