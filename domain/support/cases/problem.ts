import {hasMet} from '../../booking/attendance';
import {
  isFree,
  joinOpensAt,
  sessionEndOf,
  type Booking,
  type Side,
} from '../../booking/booking';
import {DAY} from '../../core/time';
import {PROBLEM_REASONS, type ProblemReason} from './supportCase';

export const REPORT_DAYS = 7;

export const reportableUntil = (booking: Booking): number =>
  sessionEndOf(booking) + REPORT_DAYS * DAY;

const roomHasOpened = ({startAt, cancellation}: Booking, now: number) =>
  (cancellation?.at ?? now) >= joinOpensAt(startAt);

/** Before its room opens, only a patient's payment or a cancellation can have gone wrong. */
export const canReport = (booking: Booking, side: Side, now: number): boolean =>
  booking.status !== 'held' &&
  now <= reportableUntil(booking) &&
  (booking.status !== 'confirmed' ||
    roomHasOpened(booking, now) ||
    (side === 'patient' && !isFree(booking)));

/** The reasons that could be true of this session, for this side. */
export function reasonsFor(
  booking: Booking,
  side: Side,
  now: number,
): ProblemReason[] {
  const {status, cancellation} = booking;
  const opened = roomHasOpened(booking, now);
  const isOver = status !== 'confirmed';
  const paid = side === 'patient' && !isFree(booking);
  const fits: Record<ProblemReason, boolean> = {
    callFailed: opened,
    otherAbsent: opened && status !== 'completed',
    cutShort: opened && booking.attendance.connectedAt !== null,
    wronglyAbsent: isOver && status !== 'completed' && !cancellation,
    conduct: opened,
    wrongCharge: paid,
    refundMissing: paid && isOver && status !== 'completed',
    notPaid: side === 'therapist' && !isFree(booking) && isOver,
    other: true,
  };
  return PROBLEM_REASONS.filter(reason => fits[reason]);
}

/**
 * Whether the two were connected for under half of the session. Until the
 * server has added up its times, `leftAt` stands for the end of the call.
 */
export function wasShortOrBroken(booking: Booking, leftAt: number): boolean {
  const {startAt, cancellation, attendance} = booking;
  const half = (sessionEndOf(booking) - startAt) / 2;
  const {times, connectedAt} = attendance;
  if (cancellation || leftAt < startAt) {
    return false;
  }
  if (times) {
    return times.togetherMs + times.connectedMs > 0 && times.connectedMs < half;
  }
  return !hasMet(attendance) || leftAt - (connectedAt ?? leftAt) < half;
}
