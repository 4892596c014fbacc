import type {Booking} from '../booking/booking';
import {limitOnRescheduling} from '../booking/limits';
import {openProposal} from '../booking/proposal';
import {DAY, HOUR, localDate, wallClock} from '../core/time';
import type {TimeOff} from '../scheduling/schedule';
import type {Calendar} from './layout';
import {planAsOf} from './lifecycle';
import {offerSlots} from './offer';
import {hoursIn, isOffer, type CarePlan} from './plan';

type Action =
  | {action: 'propose'; from: number; to: number}
  | {action: 'awaitAnswer'; to: number}
  | {
      action:
        | 'release'
        | 'cancel'
        | 'skip'
        | 'withdrawTime'
        | 'withdrawOffer'
        | 'withdrawPlan';
    };

/** One thing that falls inside time off, and what is done about it. */
export type TimeOffStep = Action & {
  /** The booking's or the plan's. */
  id: string;
  /** The time that falls inside. */
  startAt: number;
  patientName: string;
  priceMinor: number;
};

export const keyOfStep = ({id, startAt, action}: TimeOffStep): string =>
  `${id} ${startAt} ${action}`;

export const changesSomething = ({action}: TimeOffStep): boolean =>
  action !== 'awaitAnswer';

const step = (
  {id, patientName, priceMinor}: Booking | CarePlan,
  startAt: number,
  action: Action,
): TimeOffStep => ({id, startAt, patientName, priceMinor, ...action});

/** People keep a time of day free, so moving it by an hour counts as much as waiting three days. */
const DAYS_FOR_AN_HOUR = 3;

/** Hands out each free slot once: the nearest later one, on a day when that patient has no other. */
function newTimesIn(
  calendar: Calendar,
  engaged: {patientId: string; startAt: number}[],
) {
  const {timezone} = calendar.offered;
  const dayOf = (patientId: string, at: number) =>
    `${patientId} ${localDate(at, timezone)}`;
  const hourOf = (at: number) => (wallClock(at, timezone) % DAY) / HOUR;
  const free = new Set(offerSlots(calendar));
  const takenDays = new Set(
    engaged.map(({patientId, startAt}) => dayOf(patientId, startAt)),
  );

  return (patientId: string, near: number): number | undefined => {
    const distance = (slot: number) =>
      (slot - near) / DAY +
      DAYS_FOR_AN_HOUR * Math.abs(hourOf(slot) - hourOf(near));
    const [best] = [...free]
      .filter(slot => slot > near && !takenDays.has(dayOf(patientId, slot)))
      .sort((a, b) => distance(a) - distance(b));
    if (best) {
      free.delete(best);
      takenDays.add(dayOf(patientId, best));
    }
    return best;
  };
}

/**
 * What is left to do for a therapist's time off, soonest first. `calendar`
 * already has the days off. Once these steps are taken none is left that
 * changes something, so the work can stop anywhere and begin again.
 */
export function timeOffSteps(
  {start, end, sessions}: TimeOff,
  own: {bookings: Booking[]; plans: CarePlan[]},
  calendar: Calendar,
): TimeOffStep[] {
  const {now} = calendar;
  const isInside = (at: number) => at > now && at >= start && at < end;
  const plans = own.plans.map(plan => planAsOf(plan, now));
  const reservedIn = (plan: CarePlan) =>
    hoursIn(plan, 'reserved').map(({at}) => at);
  const newTimeFor = newTimesIn(calendar, [
    ...own.bookings.map(booking => ({
      ...booking,
      ...openProposal(booking, now),
    })),
    ...plans.flatMap(plan =>
      reservedIn(plan).map(startAt => ({...plan, startAt})),
    ),
  ]);

  function stepsOfBooking(booking: Booking): TimeOffStep[] {
    const {status, patientId, startAt: from} = booking;
    const proposed = openProposal(booking, now)?.startAt ?? from;
    // An earlier time would lapse first, and leave the session where it is.
    const inside = (
      sessions === 'propose' && proposed > from ? [proposed] : [from, proposed]
    ).find(isInside);
    if (!inside) {
      return isInside(from)
        ? [step(booking, from, {action: 'awaitAnswer', to: proposed})]
        : [];
    }
    if (status === 'held') {
      return [step(booking, from, {action: 'release'})];
    }
    const to =
      sessions === 'propose' &&
      !limitOnRescheduling(booking, 'therapist') &&
      newTimeFor(patientId, inside);
    if (to) {
      return [step(booking, inside, {action: 'propose', from, to})];
    }
    return [
      isInside(from)
        ? step(booking, from, {action: 'cancel'})
        : step(booking, inside, {action: 'withdrawTime'}),
    ];
  }

  function stepsOfPlan(plan: CarePlan): TimeOffStep[] {
    const inside = reservedIn(plan).filter(isInside);
    // Nobody should accept dates that are no longer on offer.
    const action = isOffer(plan) ? 'withdrawOffer' : 'withdrawPlan';
    return plan.status === 'proposed'
      ? inside.slice(0, 1).map(at => step(plan, at, {action}))
      : inside.map(at => step(plan, at, {action: 'skip'}));
  }

  return [
    ...own.bookings.flatMap(stepsOfBooking),
    ...plans.flatMap(stepsOfPlan),
  ].sort((a, b) => a.startAt - b.startAt);
}
