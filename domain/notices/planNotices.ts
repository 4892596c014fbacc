import type {Side} from '../booking/booking';
import {autoChargeOf} from '../plans/autoPay';
import {clockShiftNoticeAt, remindAt} from '../plans/lifecycle';
import {
  clockShiftsIn,
  hoursIn,
  isOffer,
  payBy,
  type CarePlan,
  type PlanHour,
} from '../plans/plan';
import type {Notice, PlanKind} from './notice';

interface PlanNotice {
  kind: PlanKind;
  to: Side;
  /** The hour that it is about, or the plan's first. */
  startAt: number;
  chargeAt?: number;
  /** Set where one hour can need the same kind of notice again. */
  occasion?: string;
  /**
   * Set for an action that the other person can repeat. The repeats share one
   * notice, which shows the latest.
   */
  repeats?: {occasion: string; at: number};
}

const otherThan = (side: Side): Side =>
  side === 'patient' ? 'therapist' : 'patient';

const repeating = (occasion: string, at: number | undefined) =>
  at === undefined ? undefined : {occasion, at};

function* aboutStatus(plan: CarePlan): Generator<PlanNotice> {
  const {status, acceptedAt, endedBy, firstAt: startAt} = plan;
  const repeats = acceptedAt
    ? undefined
    : repeating(plan.threadId, plan.updatedAt);
  const [proposed, lapsed] = isOffer(plan)
    ? (['sessionOffered', 'offerLapsed'] as const)
    : (['planProposed', 'planLapsed'] as const);
  if (status === 'proposed') {
    yield {kind: proposed, to: 'patient', startAt, repeats};
  } else if (status === 'active') {
    yield {kind: 'planAccepted', to: 'therapist', startAt};
  } else if (status !== 'finished') {
    yield {
      kind: acceptedAt ? 'planEnded' : lapsed,
      to: otherThan(endedBy ?? 'patient'),
      startAt,
      repeats,
    };
  }
}

function* aboutSkips(plan: CarePlan, now: number): Generator<PlanNotice> {
  const skips = plan.hours
    .filter(({at, skippedBy}) => at > now && skippedBy)
    .sort((a, b) => (b.skippedAt ?? 0) - (a.skippedAt ?? 0));
  for (const side of ['patient', 'therapist'] as const) {
    const latest = skips.find(({skippedBy}) => skippedBy === side);
    const wasLast = plan.status === 'finished' && latest === skips[0];
    if (latest && (wasLast || plan.status === 'active')) {
      yield {
        kind: wasLast ? 'planLastSkipped' : 'planSkipped',
        to: otherThan(side),
        startAt: latest.at,
        repeats: repeating(plan.id, latest.skippedAt),
      };
    }
  }
}

/** Each announced charge is a new occasion, so that what the patient was last told is what holds. */
export const occasionOfPaying = (
  {id}: CarePlan,
  {at, charge}: PlanHour,
): string => (charge ? `${id}_${at}_${charge.announcedAt}` : `${id}_${at}`);

function* aboutPaying(plan: CarePlan, now: number): Generator<PlanNotice> {
  const near = hoursIn(plan, 'reserved').filter(
    ({at}) => now >= remindAt(at) && now <= payBy(at),
  );
  for (const hour of near) {
    const occasion = occasionOfPaying(plan, hour);
    const about = {to: 'patient', startAt: hour.at, occasion} as const;
    const charge = autoChargeOf(plan, hour.at, now);
    if (!charge) {
      yield {...about, kind: 'planPaymentDue'};
    } else if (charge.state === 'announced') {
      yield {...about, kind: 'planChargeComing', chargeAt: charge.at};
    } else if (charge.state === 'failed') {
      yield {...about, kind: 'planChargeFailed'};
    } else if (charge.state === 'needsApproval') {
      yield {...about, kind: 'planChargeNeedsApproval'};
    }
  }
}

function* aboutHours(
  plan: CarePlan,
  patientZone: string,
  now: number,
): Generator<PlanNotice> {
  yield* aboutSkips(plan, now);
  for (const {at: startAt, state} of plan.hours) {
    if (startAt > now && state === 'released') {
      yield {kind: 'planHourReleased', to: 'patient', startAt};
      yield {kind: 'planHourReleased', to: 'therapist', startAt};
    }
  }
  yield* aboutPaying(plan, now);
  for (const startAt of clockShiftsIn(plan, patientZone, now)) {
    if (now >= clockShiftNoticeAt(startAt)) {
      yield {kind: 'planClockChange', to: 'patient', startAt};
    }
  }
}

/**
 * The notices that are true of a plan now. Any other notice about it is
 * outdated.
 */
export const noticesOfPlan = (
  plan: CarePlan,
  patientZone: string,
  now: number,
): PlanNotice[] => [
  ...aboutStatus(plan),
  ...(plan.acceptedAt ? aboutHours(plan, patientZone, now) : []),
];

export const isAmong = (
  notices: PlanNotice[],
  {kind, params}: Notice,
): boolean =>
  notices.some(
    item =>
      item.kind === kind &&
      'startAt' in params &&
      item.startAt === params.startAt,
  );
