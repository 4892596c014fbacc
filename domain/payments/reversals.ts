import type {Payment, RefundStatus} from './payment';

/** Money going back to a card, as the processor has it. */
export interface Reversal {
  /** An `otherRefund` was made at the processor, and not by this server. */
  kind: 'ourRefund' | 'otherRefund' | 'dispute';
  amountMinor: number;
  /** As the cardholder sees it: a dispute that we lose has `succeeded`. */
  state: Exclude<RefundStatus, 'owed'>;
}

function summarize({amountMinor}: Payment, reversals: Reversal[]) {
  const effective = reversals.filter(({state}) => state !== 'failed');
  const awaited = effective.filter(({state}) => state === 'pending');
  const hasDispute = (list: Reversal[]) =>
    list.some(({kind}) => kind === 'dispute');
  const closedDispute = hasDispute(effective) ? 'lost' : null;
  // A dispute can be for more than the charge, or for what was also refunded.
  const returnedMinor = Math.min(
    amountMinor,
    effective.reduce((sum, reversal) => sum + reversal.amountMinor, 0),
  );
  return {
    returnedMinor,
    isWhole: returnedMinor === amountMinor,
    isAwaited: awaited.length > 0,
    dispute: hasDispute(awaited) ? 'open' : closedDispute,
    requests: reversals.filter(({kind}) => kind === 'ourRefund').length,
  } as const;
}

/** The processor refunds no disputed charge. */
export function isRefundToRequest(
  payment: Payment,
  reversals: Reversal[],
): boolean {
  const {isWhole, dispute, requests} = summarize(payment, reversals);
  return !isWhole && !dispute && requests < (payment.refund?.attempt ?? 0);
}

function refundStatusOf({
  isWhole,
  isAwaited,
  dispute,
}: ReturnType<typeof summarize>): RefundStatus {
  if (dispute === 'open') {
    return 'owed';
  }
  if (!isWhole) {
    return 'failed';
  }
  return isAwaited ? 'pending' : 'succeeded';
}

/** What a payment with no refund left to request should say. The order in which the reversals came makes no difference. */
export function recordOfReversals(
  payment: Payment,
  reversals: Reversal[],
): Required<Pick<Payment, 'status' | 'refund' | 'returnedMinor' | 'dispute'>> {
  const summary = summarize(payment, reversals);
  const {returnedMinor, dispute, requests} = summary;
  const status = refundStatusOf(summary);
  return {
    status: status === 'succeeded' ? 'refunded' : 'succeeded',
    refund: payment.refund && {
      status,
      attempt: Math.max(payment.refund.attempt, requests),
    },
    returnedMinor,
    dispute,
  };
}
