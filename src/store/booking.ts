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
import {
  watchBooking,
  watchSessions,
  type SessionRange,
} from '../services/booking/sessions';
import type {Services} from '../services/core/services';
import type {Watch} from '../services/core/watch';
import {withOfflineCache} from '../services/sealing/offlineCache';
import {api, fromServer, fromService, type ApiState} from './api';
import {live} from './live';
import {fromServerOrSeen} from './lostReply';
import {invalidatesSlots, changingSlots, slotsApi} from './scheduling';

/** The sessions of a role's first screen, which the phone keeps for a start with no connection. */
const watchHomeSessions =
  (services: Services, range: SessionRange): Watch<Booking[]> =>
  (onValue, onFailure) => {
    const {from = 0, to = Infinity} = range;
    return withOfflineCache(
      services,
      'sessions',
      watchSessions(services, range),
    )(
      // The phone's copy may be from an earlier day.
      sessions =>
        onValue(
          sessions.filter(({startAt}) => startAt >= from && startAt < to),
        ),
      onFailure,
    );
  };

const homeApi = api.injectEndpoints({
  endpoints: build => ({homeSessions: build.query(live(watchHomeSessions))}),
});

export const {useHomeSessionsQuery} = homeApi;

/** A session that Home or the dashboard has loaded, whichever range it asked for. */
export const selectHomeSession = (
  state: ApiState,
  bookingId: string,
): Booking | undefined =>
  homeApi.util
    .selectCachedArgsForQuery(state, 'homeSessions')
    .flatMap(
      range => homeApi.endpoints.homeSessions.select(range)(state).data ?? [],
    )
    .find(({id}) => id === bookingId);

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
    sessions: build.query(live(watchSessions)),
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
