import {
  readPayoutDetailsCall,
  savePayoutDetailsCall,
} from '../../domain/payments/earnings/bankAccount';
import {giveBackCall} from '../../domain/payments/giveBack';
import {refundDueOf} from '../../domain/payments/payment';
import {readReceiptCall} from '../../domain/payments/receipt';
import {removeCardCall} from '../../domain/payments/savedCard';
import {
  watchEarnings,
  watchOwed,
  watchPayouts,
  watchWithheld,
} from '../services/payments/earnings';
import {
  watchPatientPayment,
  watchPayment,
  watchPayments,
  watchPendingPayments,
} from '../services/payments/payments';
import {saveCard, watchSavedCard} from '../services/payments/savedCard';
import {api, fromServer, fromService} from './api';
import {live} from './live';
import {fromServerOrSeen} from './lostReply';

export const {
  usePaymentQuery,
  usePatientPaymentQuery,
  usePaymentsQuery,
  usePendingPaymentsQuery,
  useSavedCardQuery,
  useSaveCardMutation,
  useRemoveCardMutation,
  useGiveBackMutation,
  useEarningsQuery,
  useOwedQuery,
  useWithheldQuery,
  usePayoutsQuery,
  useReadReceiptMutation,
  usePayoutDetailsQuery,
  useSavePayoutDetailsMutation,
} = api.enhanceEndpoints({addTagTypes: ['PayoutDetails']}).injectEndpoints({
  endpoints: build => ({
    payment: build.query(live(watchPayment)),
    patientPayment: build.query(live(watchPatientPayment)),
    payments: build.query(live(watchPayments)),
    pendingPayments: build.query(live(watchPendingPayments)),
    savedCard: build.query(live(watchSavedCard)),
    saveCard: build.mutation(fromService(saveCard)),
    removeCard: build.mutation(
      fromServerOrSeen(
        removeCardCall,
        watchSavedCard,
        saved => !saved?.consent,
      ),
    ),
    giveBack: build.mutation(
      fromServerOrSeen(
        giveBackCall,
        (services, {bookingId}) => watchPayment(services, bookingId),
        (payment, {returnedMinor, amountMinor}) =>
          payment && refundDueOf(payment) === returnedMinor + amountMinor,
      ),
    ),
    earnings: build.query(live(watchEarnings)),
    owed: build.query(live(watchOwed)),
    withheld: build.query(live(watchWithheld)),
    payouts: build.query(live(watchPayouts)),
    readReceipt: build.mutation(fromServer(readReceiptCall)),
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
