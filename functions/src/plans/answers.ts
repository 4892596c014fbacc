import type {z} from 'zod';
import {REQUIRED_CONSENTS} from '../../../domain/account/consent';
import type {User} from '../../../domain/account/user';
import {sideOf, type Side} from '../../../domain/booking/booking';
import {
  acceptPlanCall,
  endPlanCall,
  skipPlanHourCall,
} from '../../../domain/plans/calls';
import {ended, planAsOf} from '../../../domain/plans/lifecycle';
import {
  hourAt,
  isOffer,
  isOpenPlan,
  type CarePlan,
} from '../../../domain/plans/plan';
import {Refusal} from '../../../domain/refusal';
import {requireConsents} from '../account/consents';
import {requireInMarket} from '../account/market';
import type {Context} from '../core/context';
import {handle} from '../core/endpoint';
import {
  readPatientSchedule,
  takePatientTime,
} from '../scheduling/slots/patientSchedule';
import {changeHour} from '../scheduling/slots/planHours';
import {changePlan} from './changePlan';

/** Someone else's plan looks the same as none. */
export function sideIn(plan: CarePlan, userId: string): Side {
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
    await changePlan(context, planId, async (plan, {listing}, batch) => {
      const now = context.now();
      sideIn(plan, patient.id);
      if (plan.status === 'active') {
        return null;
      }
      if (
        planAsOf(plan, now).status !== 'proposed' ||
        isOffer(plan) ||
        !listing
      ) {
        throw new Refusal('planClosed');
      }
      requireInMarket(context, {
        patientCountry: patient.country,
        licenseCountry: listing.licenseCountry,
        currency: plan.currency,
      });
      takePatientTime(
        batch,
        await readPatientSchedule(context, patient.id),
        ...plan.hours.map(({at}) => ({startAt: at, id: planId})),
      );
      return {...plan, status: 'active', acceptedAt: now};
    });
    return null;
  },
);

/** For an unpaid hour. A paid one is a session, and is cancelled on a session's terms. */
export async function skipPlanHourAs(
  context: Context,
  caller: Pick<User, 'id'>,
  {planId, at}: z.output<typeof skipPlanHourCall.input>,
): Promise<null> {
  await changePlan(context, planId, (plan, availability, batch) => {
    const now = context.now();
    const skippedBy = sideIn(plan, caller.id);
    const state = hourAt(planAsOf(plan, now), at)?.state;
    if (state === 'skipped') {
      return null;
    }
    if (plan.status !== 'active' || state !== 'reserved') {
      throw new Refusal(state === 'paid' ? 'planHourPaid' : 'planHourGone');
    }
    const isBeingCharged = availability.schedule
      .data()
      ?.taken.some(({start, expiresAt}) => start === at && !expiresAt);
    if (isBeingCharged) {
      throw new Refusal('planHourPaid');
    }
    return changeHour(context, batch, availability, plan, {
      at,
      state: 'skipped',
      skippedBy,
      skippedAt: now,
    });
  });
  return null;
}

export const skipPlanHour = handle(skipPlanHourCall, skipPlanHourAs);

export async function endPlanAs(
  context: Context,
  caller: Pick<User, 'id'>,
  {planId}: z.output<typeof endPlanCall.input>,
): Promise<null> {
  await changePlan(context, planId, plan => {
    const by = sideIn(plan, caller.id);
    return isOpenPlan(plan) ? ended(plan, by) : null;
  });
  return null;
}

export const endPlan = handle(endPlanCall, endPlanAs);
