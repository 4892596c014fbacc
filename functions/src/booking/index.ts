import type {Area} from '../core/area';
import {cancelBooking, quoteCancellation} from './cancel';
import {createHold} from './createHold';
import {listFailedRefunds, retryRefund} from './failedRefunds';
import {onBookingEnd, sweepPayments} from './jobs';
import {
  listNewTimes,
  moveBooking,
  proposeTime,
  withdrawProposal,
} from './reschedule';
import {confirmBooking, releaseHold, startPayment} from './pay';
import {issueReceipt} from '../payments/receipts';
import {paymentWebhook} from './webhook';

export const booking: Area = {
  endpoints: [
    createHold,
    releaseHold,
    startPayment,
    confirmBooking,
    quoteCancellation,
    cancelBooking,
    listNewTimes,
    moveBooking,
    proposeTime,
    withdrawProposal,
  ],
  jobs: [sweepPayments, onBookingEnd],
  followers: [{collection: 'bookings', run: issueReceipt}],
  webhooks: [paymentWebhook],
  commands: [listFailedRefunds, retryRefund],
};
