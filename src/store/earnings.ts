import type {Payment} from '../../domain/payments/payment';
import {
  readPayoutDetailsCall,
  savePayoutDetailsCall,
} from '../../domain/payments/earnings/bankAccount';
import {
  busiestFirst,
  monthOf,
  type MonthEarnings,
} from '../../domain/payments/earnings/ledger';
import {localDate} from '../../domain/core/time';
import {
  readMonthPayments,
  watchEarnings,
  watchPayouts,
} from '../services/payments/earnings';
import {useNow} from '../hooks/useNow';
import {useTimeZone} from '../hooks/useTimeZone';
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

export const useThisMonth = (): string =>
  monthOf(localDate(useNow(), useTimeZone()));

/** This month in the currency with the most sessions: null with none, undefined while it loads. */
export function useMonthEarnings(): MonthEarnings | null | undefined {
  const month = useThisMonth();
  const {currentData} = useEarningsQuery({from: month, to: month});
  return currentData && (busiestFirst(currentData)[0] ?? null);
}
