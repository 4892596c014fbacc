import type {Webhook} from '../../core/area';
import {settlePayment} from './settlePayment';

/** Events come late, twice and out of order, so one only says which payment to look at again. */
export const paymentWebhook: Webhook = {
  name: 'paymentWebhook',
  async run(context, request) {
    const paymentId = await context.cards.paymentIdOfWebhook(request);
    if (paymentId) {
      await settlePayment(context, paymentId, {notified: true});
    }
  },
};
