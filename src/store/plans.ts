import {
  acceptPlanCall,
  endPlanCall,
  proposePlanCall,
  skipPlanHourCall,
} from '../../domain/plans/calls';
import {watchOpenPlans, watchPlan} from '../services/plans/plans';
import {live} from './live';
import {changingSlots, slotsApi} from './scheduling';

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
    acceptPlan: build.mutation(changingSlots(acceptPlanCall)),
    skipPlanHour: build.mutation(changingSlots(skipPlanHourCall)),
    endPlan: build.mutation(changingSlots(endPlanCall)),
  }),
});
