import type {Side} from '../booking/booking';
import {remindAt, tellOfShiftAt} from '../plans/course';
import {clockShiftsIn, hoursIn, payBy, type CarePlan} from '../plans/plan';
import type {PlanKind} from './notice';

export interface PlanNews {
  kind: PlanKind;
  to: Side;
  /** The hour that it is about, or the plan's first. */
  startAt: number;
}

const otherThan = (side: Side): Side =>
  side === 'patient' ? 'therapist' : 'patient';

function* aboutStatus(plan: CarePlan): Generator<PlanNews> {
  const {status, acceptedAt, endedBy, firstAt: startAt} = plan;
  if (status === 'proposed') {
    yield {kind: 'planProposed', to: 'patient', startAt};
  } else if (status === 'active') {
    yield {kind: 'planAccepted', to: 'therapist', startAt};
  } else if (status !== 'finished') {
    yield {
      kind: acceptedAt ? 'planEnded' : 'planLapsed',
      to: otherThan(endedBy ?? 'patient'),
      startAt,
    };
  }
}

function* aboutHours(
  plan: CarePlan,
  patientZone: string,
  now: number,
): Generator<PlanNews> {
  for (const {at: startAt, state, skippedBy} of plan.hours) {
    if (startAt > now && skippedBy) {
      yield {kind: 'planSkipped', to: otherThan(skippedBy), startAt};
    } else if (startAt > now && state === 'released') {
      yield {kind: 'planHourReleased', to: 'patient', startAt};
      yield {kind: 'planHourReleased', to: 'therapist', startAt};
    }
  }
  for (const {at: startAt} of hoursIn(plan, 'reserved')) {
    if (now >= remindAt(startAt) && now <= payBy(startAt)) {
      yield {kind: 'planPaymentDue', to: 'patient', startAt};
    }
  }
  for (const startAt of clockShiftsIn(plan, patientZone, now)) {
    if (now >= tellOfShiftAt(startAt)) {
      yield {kind: 'planClockChange', to: 'patient', startAt};
    }
  }
}

/** All that is worth telling of a plan as it stands. What drops out of this list is no longer true. */
export const newsOfPlan = (
  plan: CarePlan,
  patientZone: string,
  now: number,
): PlanNews[] => [
  ...aboutStatus(plan),
  ...(plan.acceptedAt ? aboutHours(plan, patientZone, now) : []),
];
