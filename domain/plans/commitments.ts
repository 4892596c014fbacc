import {endOf, type Booking} from '../booking/booking';
import {overlaps, type Interval} from '../scheduling/intervals';
import {keptBy} from '../scheduling/schedule';
import {reservationOf, type CarePlan} from './plan';

/**
 * Time that a patient has agreed to, with any therapist. A proposal is not a
 * commitment.
 */
export interface Commitment extends Interval {
  kind: 'session' | 'hold' | 'planHour';
  /** The booking's or the plan's. */
  id: string;
}

const commitment = (
  kind: Commitment['kind'],
  {id}: Booking | CarePlan,
  start: number,
): Commitment => ({kind, id, start, end: endOf(start)});

/** A lapsed hold is left out unless it is among the `pinned`, whose card may still be charged. */
export function commitmentsOf(
  own: {bookings: Booking[]; plans: CarePlan[]; pinned?: string[]},
  now: number,
): Commitment[] {
  const isLiveHold = ({id, status, holdExpiresAt}: Booking) =>
    status === 'held' &&
    ((holdExpiresAt ?? 0) >= now || own.pinned?.includes(id));
  return [
    ...own.bookings
      .filter(({status}) => status === 'confirmed')
      .map(booking => commitment('session', booking, booking.startAt)),
    ...own.bookings
      .filter(isLiveHold)
      .map(booking => commitment('hold', booking, booking.startAt)),
    ...own.plans
      .filter(({status}) => status === 'active')
      .flatMap(plan =>
        keptBy(reservationOf(plan), now).map(start =>
          commitment('planHour', plan, start),
        ),
      ),
  ];
}

export interface WantedTime {
  startAt: number;
  /**
   * The booking or plan that wants the time, whose own commitments are ignored.
   * Absent for a new hold, which replaces any other.
   */
  id?: string;
  /**
   * The plan that has already reserved the time. Only another booking can then
   * clash.
   */
  planId?: string;
}

/** The patient's commitment, if any, that overlaps the wanted time. */
export const clashOf = (
  commitments: Commitment[],
  {startAt, id, planId}: WantedTime,
): Commitment | undefined =>
  commitments.find(
    other =>
      other.id !== id &&
      {session: true, hold: !!id, planHour: !planId}[other.kind] &&
      overlaps(other, {start: startAt, end: endOf(startAt)}),
  );
