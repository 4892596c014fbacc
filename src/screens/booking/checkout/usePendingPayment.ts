import {skipToken} from '@reduxjs/toolkit/query';
import type {PatientPayment} from '../../../../domain/payments/payment';
import {usePaymentAttemptQuery} from '../../../store/booking';
import {
  usePatientPaymentQuery,
  usePendingPaymentsQuery,
} from '../../../store/payments';

function resultOf(payment: PatientPayment | null | undefined) {
  if (!payment || payment.status === 'pending') {
    return 'confirming';
  }
  if (payment.failure) {
    return 'notCharged';
  }
  return payment.refund ? 'refunded' : 'booked';
}

/** A payment whose Checkout closed before its result, or is on another phone. */
export function usePendingPayment() {
  const attempt = usePaymentAttemptQuery(undefined, {
    refetchOnReconnect: false,
  }).data;
  const own = usePatientPaymentQuery(
    attempt?.bookingId ?? skipToken,
  ).currentData;
  const elsewhere = usePendingPaymentsQuery().data?.find(
    ({pinned, delayed}) => pinned || delayed,
  );
  const payment = attempt ? own : elsewhere;

  return attempt || payment
    ? ({attempt, payment, result: resultOf(payment)} as const)
    : null;
}
