import {DAY} from '../core/time';
import type {Booking, Side} from './booking';
import type {Hold} from './checkout';
import {isExcused} from './proposal';

/** Three sessions a week make 14 within the bookable days. */
export const MOST_OPEN_SESSIONS = 15;
/** Cancelling every open session at once does not reach it. */
export const MOST_FREE_CANCELLATIONS = 20;
export const CANCELLATION_DAYS = 30;
export const MOST_HOLDS_OF_SLOT_A_DAY = 8;
export const MOST_HOLDS_A_DAY = 100;
export const MOST_RESCHEDULES = 6;
export const MOST_PROPOSALS_OF_SESSION = 5;
/**
 * For one patient: enough to reschedule every session that they can have open.
 */
export const MOST_PROPOSALS_A_WEEK = MOST_OPEN_SESSIONS;

export type LimitRefusal =
  | 'tooManySessions'
  | 'tooManyCancellations'
  | 'tooManyHoldsOfSlot'
  | 'tooManyHolds'
  | 'tooManyMoves'
  | 'tooManyProposalsOfSession'
  | 'tooManyProposals';

export type PastHold = Pick<Hold, 'therapistId' | 'startAt'> & {at: number};

/**
 * A cancellation caused by a proposal or an outage does not count against the
 * patient.
 */
const isOwnFreeCancellation = (
  {status, cancellation, proposal, refundable}: Booking,
  since: number,
) =>
  status === 'refunded' &&
  cancellation?.by === 'patient' &&
  cancellation.at > since &&
  !proposal &&
  !refundable;

/**
 * The limit, if any, that one more booking would pass. A plan's sessions do not
 * count.
 */
export function limitOnBooking(
  own: Booking[],
  now: number,
): LimitRefusal | null {
  const single = own.filter(({plan}) => !plan);
  const open = single.filter(
    ({status, startAt}) =>
      ['held', 'confirmed'].includes(status) && startAt > now,
  );
  if (open.length >= MOST_OPEN_SESSIONS) {
    return 'tooManySessions';
  }
  const cancelled = single.filter(booking =>
    isOwnFreeCancellation(booking, now - CANCELLATION_DAYS * DAY),
  );
  return cancelled.length >= MOST_FREE_CANCELLATIONS
    ? 'tooManyCancellations'
    : null;
}

/**
 * The limit, if any, that one more hold would pass. Holds of the same slot
 * count together, consecutive or not.
 */
export function limitOnHolding(
  lastDay: PastHold[],
  {therapistId, startAt}: PastHold,
): LimitRefusal | null {
  if (lastDay.length >= MOST_HOLDS_A_DAY) {
    return 'tooManyHolds';
  }
  const same = lastDay.filter(
    hold => hold.therapistId === therapistId && hold.startAt === startAt,
  );
  return same.length >= MOST_HOLDS_OF_SLOT_A_DAY ? 'tooManyHoldsOfSlot' : null;
}

/** When each new time for a session was proposed. */
export const proposalTimesOf = ({proposedAt, proposal}: Booking): number[] =>
  proposedAt ?? (proposal ? [proposal.at] : []);

/**
 * The limit, if any, that one more reschedule or proposal would pass. A patient
 * can always answer a proposal.
 */
export function limitOnRescheduling(
  booking: Booking,
  by: Side,
): LimitRefusal | null {
  if (by === 'therapist') {
    return proposalTimesOf(booking).length >= MOST_PROPOSALS_OF_SESSION
      ? 'tooManyProposalsOfSession'
      : null;
  }
  return (booking.move?.count ?? 0) >= MOST_RESCHEDULES && !isExcused(booking)
    ? 'tooManyMoves'
    : null;
}
