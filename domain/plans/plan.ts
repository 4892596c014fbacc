import type {CardConsent} from '../account/cardConsent';
import type {Side} from '../booking/booking';
import {formatTime} from '../core/formatTime';
import type {Currency} from '../core/money';
import {DAY, HOUR} from '../core/time';
import type {Rhythm} from '../scheduling/recurrence';
import type {Reservation} from '../scheduling/schedule';
import {BOOKABLE_DAYS} from '../scheduling/slots';

export const PAY_BY_HOURS = 24;

type PlanStatus = 'proposed' | 'active' | 'finished' | 'ended' | 'expired';

export const OPEN_STATUSES: PlanStatus[] = ['proposed', 'active'];

export type HourState =
  /** Kept for the patient, and not yet paid for. */
  | 'reserved'
  | 'paid'
  | 'done'
  /** Paid for, not attended and not refunded. */
  | 'missed'
  /** Given up or refunded. */
  | 'skipped'
  /** Not paid for in time. */
  | 'released'
  /** Still unpaid when the plan ended. */
  | 'dropped';

/** Why an hour did not pay for itself. The bank may want the patient's approval, by 3-D Secure. */
export type ChargeFailure = 'failed' | 'needsApproval';

export interface PlanHour {
  at: number;
  state: HourState;
  /** The booking that paid for it, which may have been rescheduled since. */
  session?: {bookingId: string; startAt: number};
  skippedBy?: Side;
  skippedAt?: number;
  /** Its automatic charge, from when that is announced. */
  charge?: {announcedAt: number; failure?: ChargeFailure};
}

/** `carePlans/{id}`. Its rhythm is in the therapist's zone. */
export interface CarePlan extends Rhythm {
  id: string;
  threadId: string;
  patientId: string;
  patientName: string;
  therapistId: string;
  therapistName: string;
  status: PlanStatus;
  /** How many were agreed. */
  sessions: number;
  priceMinor: number;
  currency: Currency;
  hours: PlanHour[];
  createdAt: number;
  updatedAt?: number;
  /** When it lapses unless it has been accepted. */
  expiresAt: number;
  acceptedAt: number | null;
  endedBy: Side | null;
  /** The patient's consent to charge each hour to their saved card, while it stands. */
  autoPay?: CardConsent | null;
  /** When the job next has something to do for it. */
  dueAt: number | null;
}

/** An offer of one session is kept as a plan of one hour. Booking that hour accepts it, so it is never active. */
export const isOffer = ({sessions}: Pick<CarePlan, 'sessions'>): boolean =>
  sessions === 1;

/** The id of a plan whose hours its patient has already made room for. An offer's were never checked. */
export const agreedPlanId = (plan: CarePlan): string | undefined =>
  isOffer(plan) ? undefined : plan.id;

export const payBy = (at: number): number => at - PAY_BY_HOURS * HOUR;

/** No session is paid for further ahead than any can be booked. */
export const payFrom = (at: number): number => at - BOOKABLE_DAYS * DAY;

export const isOpenPlan = ({status}: CarePlan): boolean =>
  OPEN_STATUSES.includes(status);

export const hourAt = ({hours}: CarePlan, at: number): PlanHour | undefined =>
  hours.find(hour => hour.at === at);

export const hoursIn = (
  {hours}: CarePlan,
  ...states: HourState[]
): PlanHour[] => hours.filter(({state}) => states.includes(state));

export const startOfHour = ({at, session}: PlanHour): number =>
  session?.startAt ?? at;

export const nextHourOf = (plan: CarePlan): PlanHour | undefined =>
  hoursIn(plan, 'reserved', 'paid').sort(
    (a, b) => startOfHour(a) - startOfHour(b),
  )[0];

export const nextUnpaidOf = (plan: CarePlan): number | undefined =>
  plan.status === 'active' ? hoursIn(plan, 'reserved')[0]?.at : undefined;

export const reservationOf = (plan: CarePlan): Reservation =>
  Object.fromEntries(
    hoursIn(plan, 'reserved').map(({at}) => [
      at,
      plan.status === 'proposed' ? plan.expiresAt : payBy(at),
    ]),
  );

export const progressOf = (plan: CarePlan) => ({
  done: hoursIn(plan, 'done').length,
  total: hoursIn(plan, 'done', 'paid', 'reserved', 'dropped').length,
});

/** Its status as people are told it. A plan that ran out of dates is finished only if it held all its sessions. */
export function shownStatusOf(plan: CarePlan): PlanStatus | 'declined' {
  const {status, acceptedAt, sessions} = plan;
  if (status === 'ended' && !acceptedAt) {
    return 'declined';
  }
  return status === 'finished' && progressOf(plan).done < sessions
    ? 'ended'
    : status;
}

/** The coming hours that a clock change puts at another time of day, in a zone, than the session before. */
export function clockShiftsIn(
  plan: CarePlan,
  timezone: string,
  now: number,
): number[] {
  const kept = hoursIn(plan, 'done', 'missed', 'paid', 'reserved')
    .filter(hour => startOfHour(hour) === hour.at)
    .map(({at}) => at);
  return kept.filter(
    (at, index) =>
      at > now &&
      formatTime(at, timezone) !==
        formatTime(kept[index - 1] ?? plan.firstAt, timezone),
  );
}
