import {
  acceptPlanCall,
  endPlanCall,
  proposePlanCall,
  skipPlanHourCall,
} from '../../domain/plans/calls';
import {watchOpenPlans, watchPlan} from '../services/plans/plans';
import {live} from './live';
import {movingSlots, slotsApi} from './sessions';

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
    proposePlan: build.mutation(movingSlots(proposePlanCall)),
    acceptPlan: build.mutation(movingSlots(acceptPlanCall)),
    skipPlanHour: build.mutation(movingSlots(skipPlanHourCall)),
    endPlan: build.mutation(movingSlots(endPlanCall)),
  }),
});
