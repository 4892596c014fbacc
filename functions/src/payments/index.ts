import type {Area} from '../core/area';
import {
  listFailedRefunds,
  markRefunded,
  retryRefund,
} from './charges/failedRefunds';
import {giveBack} from './charges/giveBack';
import {confirmBooking, startPayment} from './charges/pay';
import {readReceipt} from './charges/readReceipt';
import {issueReceiptOnBooking} from './charges/receipts';
import {
  confirmSavedCard,
  removeCard,
  startSavingCard,
} from './charges/savedCard';
import {sweepPayments} from './charges/sweepPayments';
import {paymentWebhook} from './charges/webhook';
import {gatherPayouts} from './earnings/gatherPayouts';
import {markPayouts} from './earnings/markPayouts';
import {readPayoutDetails, savePayoutDetails} from './earnings/payoutDetails';

export const payments: Area = {
  endpoints: [
    startPayment,
    confirmBooking,
    startSavingCard,
    confirmSavedCard,
    removeCard,
    giveBack,
    readReceipt,
    readPayoutDetails,
    savePayoutDetails,
  ],
  jobs: [sweepPayments],
  triggers: [issueReceiptOnBooking],
  webhooks: [paymentWebhook],
  commands: [
    listFailedRefunds,
    retryRefund,
    markRefunded,
    gatherPayouts,
    markPayouts,
  ],
};
