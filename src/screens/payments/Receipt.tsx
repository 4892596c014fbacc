import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  isTestMoney,
  receiptStatusOf,
  returnedOf,
  stillOwedOf,
  type PatientPayment,
  type ReceiptStatus,
} from '../../../domain/payments/payment';
import {Banner} from '../../components/Banner';
import {Fact} from '../../components/Fact';
import type {Tone} from '../../context/ThemeContext';
import {useFormat} from '../../hooks/useFormat';
import {InsurerReceipt} from './InsurerReceipt';

export const STATUS_TONES: Record<ReceiptStatus, Tone> = {
  paid: 'success',
  refundPending: 'warning',
  refunded: 'info',
  partlyRefunded: 'info',
  refundFailed: 'danger',
  disputed: 'warning',
  chargedBack: 'info',
};

/** What a patient paid, and where its refund is if there is one. */
export function Receipt({payment}: {payment: PatientPayment}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const {receiptNumber, paidAt, createdAt, amountMinor, currency} = payment;
  const status = receiptStatusOf(payment);
  const refundMinor =
    status === 'refundFailed' ? stillOwedOf(payment) : returnedOf(payment);
  const amount = format.money(amountMinor, currency);

  return (
    <>
      <Fact
        label={t('payments.receipt')}
        value={receiptNumber ?? t('payments.numberPending')}
      />
      <Fact
        label={t('payments.paidOn')}
        value={format.date(paidAt ?? createdAt, 'withYear')}
      />
      <Fact total label={t('payments.totalPaid')} value={amount} />
      {isTestMoney(payment) && (
        <Banner tone="neutral" text={t('payments.test')} />
      )}
      {status !== 'paid' && (
        <Banner
          tone={STATUS_TONES[status]}
          text={t(`payments.refunds.${status}`, {
            amount: format.money(refundMinor, currency),
          })}
          action={
            status === 'refundFailed'
              ? {
                  label: t('help.write'),
                  onPress: () => navigation.navigate('AskTeam'),
                }
              : undefined
          }
        />
      )}
      {receiptNumber && <InsurerReceipt bookingId={payment.bookingId} />}
    </>
  );
}
