import {
  cancelBookingCall,
  quoteCancellationCall,
} from '../../domain/booking/cancellation';
import {releaseHoldCall} from '../../domain/booking/checkout';
import {
  holdSlot,
  payForHold,
  watchPayment,
  watchPayments,
} from '../services/payments';
import {fromServer, fromService} from './api';
import {live} from './live';
import {movesSlots, movingSlots, slotsApi} from './sessions';

export const {
  useHoldSlotMutation,
  useReleaseHoldMutation,
  usePayForHoldMutation,
  useCancellationQuoteQuery,
  useCancelBookingMutation,
  usePaymentQuery,
  usePaymentsQuery,
} = slotsApi.injectEndpoints({
  endpoints: build => ({
    holdSlot: build.mutation({...fromService(holdSlot), ...movesSlots}),
    releaseHold: build.mutation(movingSlots(releaseHoldCall)),
    payForHold: build.mutation(fromService(payForHold)),
    cancellationQuote: build.query({
      ...fromServer(quoteCancellationCall),
      keepUnusedDataFor: 0,
    }),
    cancelBooking: build.mutation(movingSlots(cancelBookingCall)),
    payment: build.query(live(watchPayment)),
    payments: build.query(live(watchPayments)),
  }),
});
