import type {BaseQueryApi} from '@reduxjs/toolkit/query';
import {
  confirmBookingCall,
  releaseHoldCall,
} from '../../domain/booking/checkout';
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
import {api, fromServer, fromService} from './api';
import {movesSlots, movingSlots, slotsApi} from './sessions';

const attemptApi = api.injectEndpoints({
  endpoints: build => ({
    paymentAttempt: build.query(fromService(readPaymentAttempt)),
  }),
});

export const {usePaymentAttemptQuery} = attemptApi;

/** A tag would wait for every request under way, and in an outage those hang. */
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

export const {
  useHoldSlotMutation,
  useReleaseHoldMutation,
  useEnterCardMutation,
  useConfirmBookingMutation,
  useLeavePaymentAttemptMutation,
  useForgetPaymentAttemptMutation,
  useSettlePaymentAttemptMutation,
} = slotsApi.injectEndpoints({
  endpoints: build => ({
    holdSlot: build.mutation({...fromService(holdSlot), ...movesSlots}),
    releaseHold: build.mutation(movingSlots(releaseHoldCall)),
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
      ...movesSlots,
    }),
  }),
});
