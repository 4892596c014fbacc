import {REQUIRED_CONSENTS} from '../../../domain/account/consent';
import {sideOf, type Side} from '../../../domain/booking/booking';
import {
  acceptPlanCall,
  endPlanCall,
  skipPlanHourCall,
} from '../../../domain/plans/calls';
import {ended, planAsOf, withHour} from '../../../domain/plans/course';
import {hourAt, isOpenPlan, type CarePlan} from '../../../domain/plans/plan';
import {Refusal} from '../../../domain/refusal';
import {requireConsents} from '../account/consents';
import {handle} from '../core/endpoint';
import {calendarOf, changePlan} from './plans';

/** Someone else's plan looks the same as none. */
function sideIn(plan: CarePlan, userId: string): Side {
  const side = sideOf(plan, userId);
  if (!side) {
    throw new Refusal('notFound');
  }
  return side;
}

export const acceptPlan = handle(
  acceptPlanCall,
  async (context, patient, {planId}) => {
    await requireConsents(context, patient.id, REQUIRED_CONSENTS);
    await changePlan(context, planId, (plan, {listing}) => {
      const now = context.now();
      sideIn(plan, patient.id);
      if (plan.status === 'active') {
        return null;
      }
      if (planAsOf(plan, now).status !== 'proposed' || !listing) {
        throw new Refusal('planClosed');
      }
      return {...plan, status: 'active', acceptedAt: now};
    });
    return null;
  },
);

/** For an unpaid hour. A paid one is a session, and is cancelled on a session's terms. */
export const skipPlanHour = handle(
  skipPlanHourCall,
  async (context, caller, {planId, at}) => {
    await changePlan(context, planId, (plan, hours) => {
      const now = context.now();
      const skippedBy = sideIn(plan, caller.id);
      const state = hourAt(planAsOf(plan, now), at)?.state;
      if (state === 'skipped') {
        return null;
      }
      if (plan.status !== 'active' || state !== 'reserved') {
        throw new Refusal(state === 'paid' ? 'planHourPaid' : 'planHourGone');
      }
      const isBeingCharged = hours.schedule
        .data()
        ?.taken.some(({start, expiresAt}) => start === at && !expiresAt);
      if (isBeingCharged) {
        throw new Refusal('planHourPaid');
      }
      return withHour(
        plan,
        {at, state: 'skipped', skippedBy},
        calendarOf(hours, now),
      );
    });
    return null;
  },
);

export const endPlan = handle(
  endPlanCall,
  async (context, caller, {planId}) => {
    await changePlan(context, planId, plan => {
      const by = sideIn(plan, caller.id);
      return isOpenPlan(plan) ? ended(plan, by) : null;
    });
    return null;
  },
);
