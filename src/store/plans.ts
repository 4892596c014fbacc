import type {z} from 'zod';
import type {Call} from '../../domain/core/serverCall';
import {
  acceptPlanCall,
  endAutoPayCall,
  endPlanCall,
  offerSessionCall,
  proposePlanCall,
  skipPlanHourCall,
  startAutoPayCall,
} from '../../domain/plans/calls';
import {hourAt, isOpenPlan, type CarePlan} from '../../domain/plans/plan';
import {previewTimeOffCall, takeTimeOffCall} from '../../domain/plans/timeOff';
import {watchOpenPlans, watchPlan} from '../services/plans/plans';
import {fromServer} from './api';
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
  useOfferSessionMutation,
  useTimeOffPreviewQuery,
  useTakeTimeOffMutation,
  useAcceptPlanMutation,
  useSkipPlanHourMutation,
  useEndPlanMutation,
  useStartAutoPayMutation,
  useEndAutoPayMutation,
} = slotsApi.injectEndpoints({
  endpoints: build => ({
    openPlans: build.query(live(watchOpenPlans)),
    plan: build.query(live(watchPlan)),
    proposePlan: build.mutation(changingSlots(proposePlanCall)),
    offerSession: build.mutation(changingSlots(offerSessionCall)),
    timeOffPreview: build.query({
      ...fromServer(previewTimeOffCall),
      providesTags: ['Slots'],
      keepUnusedDataFor: 0,
    }),
    takeTimeOff: build.mutation(changingSlots(takeTimeOffCall)),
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
    startAutoPay: build.mutation(
      changingPlan(startAutoPayCall, ({autoPay}) => autoPay),
    ),
    endAutoPay: build.mutation(
      changingPlan(endAutoPayCall, ({autoPay}) => !autoPay),
    ),
  }),
});
