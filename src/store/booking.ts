import type {BaseQueryApi} from '@reduxjs/toolkit/query';
import type {z} from 'zod';
import type {Booking} from '../../domain/booking/booking';
import {
  cancelBookingCall,
  quoteCancellationCall,
} from '../../domain/booking/cancellation';
import {
  confirmBookingCall,
  releaseHoldCall,
} from '../../domain/booking/checkout';
import {
  askToKeepTimeCall,
  listNewTimesCall,
  proposeTimeCall,
  rescheduleBookingCall,
  withdrawProposalCall,
} from '../../domain/booking/reschedule';
import type {Call} from '../../domain/core/serverCall';
import {
  enterCard,
  holdSlot,
  settlePaymentAttempt,
} from '../services/booking/checkout';
import {
  forgetPaymentAttempt,
  leavePaymentAttempt,
  readPaymentAttempt,
} from '../services/booking/paymentAttempt';
import {watchBooking, type SessionRange} from '../services/booking/sessions';
import {
  watchKeptSession,
  watchShownSessions,
} from '../services/booking/shownSessions';
import {api, fromServer, fromService} from './api';
import {live} from './live';
import {fromServerOrSeen} from './lostReply';
import {invalidatesSlots, changingSlots, slotsApi} from './scheduling';

const attemptApi = api.injectEndpoints({
  endpoints: build => ({
    paymentAttempt: build.query(fromService(readPaymentAttempt)),
  }),
});

export const {usePaymentAttemptQuery} = attemptApi;

/** Refetches the attempt directly. Invalidating a tag waits for every pending request, and in an outage those hang. */
const changesAttempt = {
  async onQueryStarted(
    _: string,
    {
      dispatch,
      queryFulfilled,
    }: Pick<BaseQueryApi, 'dispatch'> & {queryFulfilled: Promise<unknown>},
  ) {
    await Promise.allSettled([queryFulfilled]);
    dispatch(
      attemptApi.util.prefetch('paymentAttempt', undefined, {force: true}),
    );
  },
};

const changingSession = <Input extends z.ZodType<unknown, {bookingId: string}>>(
  call: Call<Input, null>,
  isDone: (booking: Booking, input: z.input<Input>) => unknown,
) => ({
  ...fromServerOrSeen(
    call,
    (services, {bookingId}) => watchBooking(services, bookingId),
    (booking, input) => booking && isDone(booking, input),
  ),
  ...invalidatesSlots,
});

export const {
  useSessionsQuery,
  useHomeSessionsQuery,
  useKeptSessionQuery,
  useBookingQuery,
  useHoldSlotMutation,
  useReleaseHoldMutation,
  useEnterCardMutation,
  useConfirmBookingMutation,
  useLeavePaymentAttemptMutation,
  useForgetPaymentAttemptMutation,
  useSettlePaymentAttemptMutation,
  useNewTimesQuery,
  useRescheduleMutation,
  useProposeTimeMutation,
  useWithdrawProposalMutation,
  useAskToKeepTimeMutation,
  useCancellationQuoteQuery,
  useCancelBookingMutation,
} = slotsApi.injectEndpoints({
  endpoints: build => ({
    sessions: build.query(live(watchShownSessions)),
    homeSessions: build.query(
      live((services, range: SessionRange) =>
        watchShownSessions(services, range, {evenIfPartial: true}),
      ),
    ),
    keptSession: build.query(live(watchKeptSession)),
    booking: build.query(live(watchBooking)),
    holdSlot: build.mutation({...fromService(holdSlot), ...invalidatesSlots}),
    releaseHold: build.mutation(changingSlots(releaseHoldCall)),
    enterCard: build.mutation(fromService(enterCard)),
    confirmBooking: build.mutation(fromServer(confirmBookingCall)),
    leavePaymentAttempt: build.mutation({
      ...fromService(leavePaymentAttempt),
      ...changesAttempt,
    }),
    forgetPaymentAttempt: build.mutation({
      ...fromService(forgetPaymentAttempt),
      ...changesAttempt,
    }),
    settlePaymentAttempt: build.mutation({
      ...fromService(settlePaymentAttempt),
      ...invalidatesSlots,
    }),
    newTimes: build.query({
      ...fromServer(listNewTimesCall),
      providesTags: ['Slots'],
      keepUnusedDataFor: 0,
    }),
    reschedule: build.mutation(
      changingSession(
        rescheduleBookingCall,
        ({startAt}, {to}) => startAt === to,
      ),
    ),
    proposeTime: build.mutation(
      changingSession(
        proposeTimeCall,
        ({proposal}, {to}) => proposal?.startAt === to && !proposal.withdrawn,
      ),
    ),
    withdrawProposal: build.mutation(
      changingSession(
        withdrawProposalCall,
        ({proposal}) => proposal?.withdrawn,
      ),
    ),
    askToKeepTime: build.mutation(
      changingSession(askToKeepTimeCall, ({proposal}) => proposal?.keepAskedAt),
    ),
    cancellationQuote: build.query({
      ...fromServer(quoteCancellationCall),
      keepUnusedDataFor: 0,
    }),
    cancelBooking: build.mutation(
      changingSession(cancelBookingCall, ({cancellation}) => cancellation),
    ),
  }),
});
