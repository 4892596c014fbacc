import {useIsFocused} from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {
  useForgetPaymentAttemptMutation,
  useSettlePaymentAttemptMutation,
} from '../../../store/booking';
import {useFormat} from '../../../hooks/useFormat';
import type {usePendingPayment} from './usePendingPayment';
import {usePolling} from './usePolling';

type PendingPaymentProps = NonNullable<ReturnType<typeof usePendingPayment>>;

/** Says that a payment is being confirmed, settles one that this phone started, and gives its result. */
export function PendingPayment({
  attempt,
  payment,
  result,
}: PendingPaymentProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const [settle] = useSettlePaymentAttemptMutation();
  const [forgetAttempt] = useForgetPaymentAttemptMutation();
  const forget = useCallback(
    () => attempt && forgetAttempt(attempt.bookingId),
    [attempt, forgetAttempt],
  );

  // With Checkout in front, the attempt is Checkout's own, and its card sheet may still be open.
  usePolling(
    useCallback(() => attempt && settle(attempt), [attempt, settle]),
    useIsFocused() && result === 'confirming',
  );
  useEffect(() => {
    if (result === 'booked') {
      forget();
    }
  }, [result, forget]);

  if (result === 'booked') {
    return null;
  }
  const text = payment
    ? t(`payments.attempt.${result}`, format.moment(payment.startAt))
    : t('payments.attempt.confirmingLast');

  return result === 'confirming' ? (
    <Banner icon={Hourglass} text={text} />
  ) : (
    <Banner
      tone="warning"
      text={text}
      action={{label: t('payments.attempt.dismiss'), onPress: forget}}
    />
  );
}
