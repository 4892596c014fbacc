import type {Side} from '../booking/booking';
import {HOLD_MINUTES} from '../booking/checkout';
import type {Outcome} from '../booking/outcome';
import {DAY, MINUTE} from '../core/time';
import {autoChargeOf, chargeTimeOf} from './autoPay';
import {hourAfter, type Calendar} from './layout';
import {
  hoursIn,
  payBy,
  type CarePlan,
  type HourState,
  type PlanHour,
} from './plan';

export const remindAt = (at: number): number => at - 3 * DAY;

/** The day after the last weekly session at the old time. */
export const clockShiftNoticeAt = (at: number): number => at - 6 * DAY;

/**
 * A release is stored this much later, to let a checkout that began just in
 * time finish. The slot itself is free from `payBy`.
 */
const RECORD_DELAY = HOLD_MINUTES * MINUTE;

const unreserved = (
  {hours}: CarePlan,
  state: HourState,
  dueBefore = Infinity,
): PlanHour[] =>
  hours.map(hour =>
    hour.state === 'reserved' && payBy(hour.at) < dueBefore
      ? {...hour, state}
      : hour,
  );

export const ended = (plan: CarePlan, endedBy: Side): CarePlan => ({
  ...plan,
  status: 'ended',
  endedBy,
  hours: unreserved(plan, 'dropped'),
});

export function hourStateAfter({status, refund}: Outcome): HourState {
  if (refund) {
    return 'skipped';
  }
  return status === 'completed' ? 'done' : 'missed';
}

/** A skipped week is made up at the end where the hour is free, as many times as the plan has sessions. */
export function withHour(
  plan: CarePlan,
  changed: PlanHour,
  calendar?: Calendar,
): CarePlan {
  const hours = plan.hours.map(hour =>
    hour.at === changed.at ? changed : hour,
  );
  const at =
    changed.state === 'skipped' &&
    plan.status === 'active' &&
    hours.length < 2 * plan.sessions &&
    calendar &&
    hourAfter(calendar, plan);
  return {...plan, hours: at ? [...hours, {at, state: 'reserved'}] : hours};
}

/**
 * The plan with its deadlines applied: an unanswered proposal expires, and
 * unpaid hours are released.
 */
export function planAsOf(plan: CarePlan, now: number): CarePlan {
  if (plan.status === 'proposed' && now > plan.expiresAt) {
    return {...plan, status: 'expired', hours: unreserved(plan, 'dropped')};
  }
  if (plan.status !== 'active') {
    return plan;
  }
  const present = {...plan, hours: unreserved(plan, 'released', now)};
  return hoursIn(present, 'reserved', 'paid').length > 0
    ? present
    : {...present, status: 'finished'};
}

const withChargesAnnounced = (plan: CarePlan, now: number): CarePlan => ({
  ...plan,
  hours: plan.hours.map(hour =>
    now >= remindAt(hour.at) &&
    autoChargeOf(plan, hour.at, now)?.state === 'planned'
      ? {...hour, charge: {announcedAt: now}}
      : hour,
  ),
});

function milestonesOf(plan: CarePlan, now: number): number[] {
  const recorded = (deadline: number) => deadline + RECORD_DELAY + 1;
  if (plan.status === 'proposed') {
    return [recorded(plan.expiresAt)];
  }
  return [
    ...hoursIn(plan, 'reserved', 'paid').map(({at}) => clockShiftNoticeAt(at)),
    ...hoursIn(plan, 'reserved').flatMap(({at}) => [
      remindAt(at),
      recorded(payBy(at)),
      // A charge stays due until it is made or has failed.
      Math.max(chargeTimeOf(plan, at, now) ?? Infinity, now + 1),
    ]),
  ];
}

/** A plan as it is stored, with the time of the next thing that is to happen to it. */
export function planToStore(plan: CarePlan, now: number): CarePlan {
  const present = withChargesAnnounced(planAsOf(plan, now - RECORD_DELAY), now);
  const coming = milestonesOf(present, now).filter(at => at > now);
  const dueAt = coming.length > 0 ? Math.min(...coming) : null;
  return {...present, dueAt, updatedAt: now};
}
