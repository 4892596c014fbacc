import type {Payment} from '../../domain/payments/payment';
import {
  readPayoutDetailsCall,
  savePayoutDetailsCall,
} from '../../domain/payments/earnings/bankAccount';
import {
  readMonthPayments,
  watchEarnings,
  watchPayouts,
} from '../services/payments/earnings';
import {api, fromServer, fromService} from './api';
import {live} from './live';

export const {
  useEarningsQuery,
  usePayoutsQuery,
  useReadMonthPaymentsMutation,
  usePayoutDetailsQuery,
  useSavePayoutDetailsMutation,
} = api.enhanceEndpoints({addTagTypes: ['PayoutDetails']}).injectEndpoints({
  endpoints: build => ({
    earnings: build.query(live(watchEarnings)),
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
