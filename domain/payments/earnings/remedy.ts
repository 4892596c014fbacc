import {z} from 'zod';
import {figuresOf, isShareDisputed, wholeShareOf} from './ledger';
import {refundableOf} from '../giveBack';
import {isTestMoney, keptOf, returnedOf, type Payment} from '../payment';

/** What staff do with a payment's money when they decide a case. */
export const remedySchema = z.object({
  /** Goes back to the card. The share and the fee shrink in proportion. */
  refundMinor: z.int().min(0),
  /** Goes to the therapist, at the operator's cost. */
  coverMinor: z.int().min(0),
  /** Asks the processor again for a refund that failed. */
  retryRefund: z.boolean(),
  /** What staff saw as already returned, so that nobody refunds twice for one fault. */
  returnedMinor: z.int().min(0),
});

export type Remedy = z.infer<typeof remedySchema>;

/** Why a remedy is not on offer. `notEnded`: a coming session is cancelled instead. */
type Obstacle = 'notCharged' | 'notEnded' | 'disputed';
export type RefundObstacle = Obstacle | 'allReturned';
export type CoverObstacle =
  Obstacle | 'testMoney' | 'therapistGone' | 'earnsInFull';

/** The most that can be given, which is 0 exactly when there is an obstacle. */
interface Limit<Why> {
  mostMinor: number;
  obstacle: Why | null;
}

const upTo = (mostMinor: number) => ({mostMinor, obstacle: null});
const barred = <Why>(obstacle: Why) => ({mostMinor: 0, obstacle});

function obstacleOf({paidAt, share, refund}: Payment): Obstacle | null {
  if (paidAt === null) {
    return 'notCharged';
  }
  return share === null && refund === null ? 'notEnded' : null;
}

export function refundLimitOf(payment: Payment): Limit<RefundObstacle> {
  const obstacle = obstacleOf(payment);
  if (obstacle) {
    return barred(obstacle);
  }
  const mostMinor = refundableOf(payment);
  if (mostMinor > 0) {
    return upTo(mostMinor);
  }
  return barred(
    payment.dispute === 'open' || keptOf(payment) > 0
      ? 'disputed'
      : 'allReturned',
  );
}

/**
 * What would bring the therapist up to their whole share, once `refundMinor`
 * more has gone back. An open dispute may yet return the share by itself.
 */
export function coverLimitOf(
  payment: Payment,
  {refundMinor = 0, therapistGone = false} = {},
): Limit<CoverObstacle> {
  const obstacle = obstacleOf(payment);
  if (obstacle) {
    return barred(obstacle);
  }
  if (isTestMoney(payment)) {
    return barred('testMoney');
  }
  if (therapistGone) {
    return barred('therapistGone');
  }
  if (isShareDisputed(payment)) {
    return barred('disputed');
  }
  const {netMinor} = figuresOf({
    ...payment,
    returnedMinor: Math.min(
      payment.amountMinor,
      returnedOf(payment) + refundMinor,
    ),
  });
  const mostMinor = wholeShareOf(payment) - netMinor;
  return mostMinor > 0 ? upTo(mostMinor) : barred('earnsInFull');
}

export const canRetryRefund = ({refund}: Payment): boolean =>
  refund?.status === 'failed';

export const movesMoney = (remedy: Remedy): boolean =>
  remedy.refundMinor > 0 || remedy.coverMinor > 0 || remedy.retryRefund;

/** Whether the payment is as staff saw it, and allows all that the remedy asks. */
export const allowsRemedy = (
  payment: Payment,
  {refundMinor, coverMinor, retryRefund, returnedMinor}: Remedy,
  therapistGone = false,
): boolean =>
  returnedOf(payment) === returnedMinor &&
  refundMinor <= refundLimitOf(payment).mostMinor &&
  coverMinor <= coverLimitOf(payment, {refundMinor, therapistGone}).mostMinor &&
  (!retryRefund || canRetryRefund(payment));
