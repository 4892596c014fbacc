import type {z} from 'zod';
import type {Call} from '../../domain/core/serverCall';
import {
  acceptPlanCall,
  endPlanCall,
  proposePlanCall,
  skipPlanHourCall,
} from '../../domain/plans/calls';
import {hourAt, isOpenPlan, type CarePlan} from '../../domain/plans/plan';
import {watchOpenPlans, watchPlan} from '../services/plans/plans';
import {live} from './live';
import {fromServerOrSeen} from './lostReply';
import {changingSlots, invalidatesSlots, slotsApi} from './scheduling';

const changingPlan = <Input extends z.ZodType<unknown, {planId: string}>>(
  call: Call<Input, null>,
  isDone: (plan: CarePlan, input: z.input<Input>) => unknown,
) => ({
  ...fromServerOrSeen(
    call,
    (services, {planId}) => watchPlan(services, planId),
    (plan, input) => plan && isDone(plan, input),
  ),
  ...invalidatesSlots,
});

export const {
  useOpenPlansQuery,
  usePlanQuery,
  useProposePlanMutation,
  useAcceptPlanMutation,
  useSkipPlanHourMutation,
  useEndPlanMutation,
} = slotsApi.injectEndpoints({
  endpoints: build => ({
    openPlans: build.query(live(watchOpenPlans)),
    plan: build.query(live(watchPlan)),
    proposePlan: build.mutation(changingSlots(proposePlanCall)),
    acceptPlan: build.mutation(
      changingPlan(acceptPlanCall, ({acceptedAt}) => acceptedAt),
    ),
    skipPlanHour: build.mutation(
      changingPlan(
        skipPlanHourCall,
        (plan, {at}) => hourAt(plan, at)?.state === 'skipped',
      ),
    ),
    endPlan: build.mutation(
      changingPlan(endPlanCall, plan => !isOpenPlan(plan)),
    ),
  }),
});
