import {
  listNewTimesCall,
  proposeTimeCall,
  rescheduleBookingCall,
  withdrawProposalCall,
} from '../../domain/booking/reschedule';
import {fromServer} from './api';
import {movingSlots, slotsApi} from './sessions';

export const {
  useNewTimesQuery,
  useMoveBookingMutation,
  useProposeTimeMutation,
  useWithdrawProposalMutation,
} = slotsApi.injectEndpoints({
  endpoints: build => ({
    newTimes: build.query({
      ...fromServer(listNewTimesCall),
      providesTags: ['Slots'],
      keepUnusedDataFor: 0,
    }),
    moveBooking: build.mutation(movingSlots(rescheduleBookingCall)),
    proposeTime: build.mutation(movingSlots(proposeTimeCall)),
    withdrawProposal: build.mutation(movingSlots(withdrawProposalCall)),
  }),
});
