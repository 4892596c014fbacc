import {
  cancelBookingCall,
  quoteCancellationCall,
} from '../../domain/booking/cancellation';
import {
  watchPayment,
  watchPayments,
  watchPendingPayments,
} from '../services/payments/payments';
import {fromServer} from './api';
import {live} from './live';
import {movingSlots, slotsApi} from './sessions';

export const {
  useCancellationQuoteQuery,
  useCancelBookingMutation,
  usePaymentQuery,
  usePaymentsQuery,
  usePendingPaymentsQuery,
} = slotsApi.injectEndpoints({
  endpoints: build => ({
    cancellationQuote: build.query({
      ...fromServer(quoteCancellationCall),
      keepUnusedDataFor: 0,
    }),
    cancelBooking: build.mutation(movingSlots(cancelBookingCall)),
    payment: build.query(live(watchPayment)),
    payments: build.query(live(watchPayments)),
    pendingPayments: build.query(live(watchPendingPayments)),
  }),
});
