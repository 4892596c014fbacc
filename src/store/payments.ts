import {
  readPayoutDetailsCall,
  savePayoutDetailsCall,
} from '../../domain/payments/earnings/bankAccount';
import type {Payment} from '../../domain/payments/payment';
import {
  readMonthPayments,
  watchEarnings,
  watchOwed,
  watchPayouts,
} from '../services/payments/earnings';
import {
  watchPayment,
  watchPayments,
  watchPendingPayments,
} from '../services/payments/payments';
import {api, fromServer, fromService} from './api';
import {live} from './live';

export const {
  usePaymentQuery,
  usePaymentsQuery,
  usePendingPaymentsQuery,
  useEarningsQuery,
  useOwedQuery,
  usePayoutsQuery,
  useReadMonthPaymentsMutation,
  usePayoutDetailsQuery,
  useSavePayoutDetailsMutation,
} = api.enhanceEndpoints({addTagTypes: ['PayoutDetails']}).injectEndpoints({
  endpoints: build => ({
    payment: build.query(live(watchPayment)),
    payments: build.query(live(watchPayments)),
    pendingPayments: build.query(live(watchPendingPayments)),
    earnings: build.query(live(watchEarnings)),
    owed: build.query(live(watchOwed)),
    payouts: build.query(live(watchPayouts)),
    readMonthPayments: build.mutation<Payment[], string>(
      fromService(readMonthPayments),
    ),
    payoutDetails: build.query({
      ...fromServer(readPayoutDetailsCall),
      providesTags: ['PayoutDetails'],
    }),
    savePayoutDetails: build.mutation({
      ...fromServer(savePayoutDetailsCall),
      invalidatesTags: ['PayoutDetails'],
    }),
  }),
});
