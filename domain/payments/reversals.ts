import {refundDueOf, type Payment, type RefundStatus} from './payment';

/** Money going back to a card, as the processor has it. */
export interface Reversal {
  /** An `otherRefund` was made at the processor, and not by this server. */
  kind: 'ourRefund' | 'otherRefund' | 'dispute';
  amountMinor: number;
  /** As the cardholder sees it: a dispute that we lose has `succeeded`. */
  state: Exclude<RefundStatus, 'owed'>;
}

export const requestsIn = (reversals: Reversal[]): number =>
  reversals.filter(({kind}) => kind === 'ourRefund').length;

function summarize(
  {amountMinor, refundedByHand}: Payment,
  reversals: Reversal[],
) {
  const effective = reversals.filter(({state}) => state !== 'failed');
  const awaited = effective.filter(({state}) => state === 'pending');
  const hasDispute = (list: Reversal[]) =>
    list.some(({kind}) => kind === 'dispute');
  const closedDispute = hasDispute(effective) ? 'lost' : null;
  // A dispute can be for more than the charge, or for what was also refunded.
  const returnedMinor = Math.min(
    amountMinor,
    effective.reduce(
      (sum, reversal) => sum + reversal.amountMinor,
      refundedByHand?.amountMinor ?? 0,
    ),
  );
  return {
    returnedMinor,
    isAwaited: awaited.length > 0,
    dispute: hasDispute(awaited) ? 'open' : closedDispute,
    requests: requestsIn(reversals),
  } as const;
}

/** The amount to ask the processor for, or 0. It refunds no disputed charge. */
export function refundToRequest(
  payment: Payment,
  reversals: Reversal[],
): number {
  const {returnedMinor, dispute, requests} = summarize(payment, reversals);
  return !dispute && requests < (payment.refund?.attempt ?? 0)
    ? Math.max(0, refundDueOf(payment) - returnedMinor)
    : 0;
}

function refundStatusOf(
  {returnedMinor, isAwaited, dispute}: ReturnType<typeof summarize>,
  dueMinor: number,
): RefundStatus {
  if (dispute === 'open') {
    return 'owed';
  }
  if (returnedMinor < dueMinor) {
    return 'failed';
  }
  return isAwaited ? 'pending' : 'succeeded';
}

/** What a payment with no refund left to request should say. The order in which the reversals came makes no difference. */
export function recordOfReversals(
  payment: Payment,
  reversals: Reversal[],
): Required<Pick<Payment, 'status' | 'refund' | 'returnedMinor' | 'dispute'>> &
  Pick<Payment, 'disputeCount'> {
  const summary = summarize(payment, reversals);
  const {returnedMinor, dispute, requests} = summary;
  const disputeCount = reversals.filter(({kind}) => kind === 'dispute').length;
  const ofWhole = refundStatusOf(summary, payment.amountMinor);
  return {
    status: ofWhole === 'succeeded' ? 'refunded' : 'succeeded',
    refund: payment.refund && {
      ...payment.refund,
      status: refundStatusOf(summary, refundDueOf(payment)),
      attempt: Math.max(payment.refund.attempt, requests),
    },
    returnedMinor,
    dispute,
    ...(disputeCount > 1 && {disputeCount}),
  };
}
