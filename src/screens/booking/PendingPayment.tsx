import {useIsFocused} from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {Payment} from '../../../domain/booking/payment';
import {Banner} from '../../components/Banner';
import type {PaymentAttempt} from '../../services/paymentAttempt';
import {
  useForgetPaymentAttemptMutation,
  usePaymentAttemptQuery,
  useSettlePaymentAttemptMutation,
} from '../../store/checkout';
import {usePaymentQuery, usePendingPaymentsQuery} from '../../store/payments';
import {useFormat} from '../../utils/useFormat';
import {usePolling} from './usePolling';

function Confirming({payment}: {payment?: Payment | null}) {
  const {t} = useTranslation();
  const format = useFormat();

  return (
    <Banner
      icon={Hourglass}
      text={
        payment
          ? t('payments.attempt.confirmingFor', format.moment(payment.startAt))
          : t('payments.attempt.confirming')
      }
    />
  );
}

function AttemptResult({attempt}: {attempt: PaymentAttempt}) {
  const {t} = useTranslation();
  const format = useFormat();
  const [settle] = useSettlePaymentAttemptMutation();
  const [forget] = useForgetPaymentAttemptMutation();
  const {bookingId} = attempt;
  const payment = usePaymentQuery(bookingId).currentData;
  const isPending = !payment || payment.status === 'pending';
  const isBooked = !isPending && !payment.failure && !payment.refund;

  // With Checkout in front, the attempt is Checkout's own, and its card sheet may still be open.
  usePolling(
    useCallback(() => settle(attempt), [settle, attempt]),
    useIsFocused() && isPending,
  );
  useEffect(() => {
    if (isBooked) {
      forget(bookingId);
    }
  }, [isBooked, forget, bookingId]);

  if (isPending) {
    return <Confirming payment={payment} />;
  }
  return isBooked ? null : (
    <Banner
      tone="warning"
      text={t(
        `payments.attempt.${payment.failure ? 'notCharged' : 'refunded'}`,
        format.moment(payment.startAt),
      )}
      action={{
        label: t('payments.attempt.dismiss'),
        onPress: () => forget(bookingId),
      }}
    />
  );
}

/** What became of a payment whose Checkout closed before its result, or is on another phone. */
export function PendingPayment() {
  const attempt = usePaymentAttemptQuery(undefined, {
    refetchOnReconnect: false,
  }).data;
  const awaited = usePendingPaymentsQuery().data?.find(
    ({pinned, delayed}) => pinned || delayed,
  );

  if (attempt) {
    return <AttemptResult attempt={attempt} />;
  }
  return awaited && <Confirming payment={awaited} />;
}
