import {idSchema} from '../../../../domain/core/id';
import {plainAmount} from '../../../../domain/core/money';
import {payments} from '../../collections';
import type {Command} from '../../core/area';
import {changePayment, readPayment} from './changePayment';
import {settlePayment} from './settlePayment';

export const listFailedRefunds: Command = {
  name: 'failed-refunds',
  usage: '',
  async run({db}) {
    const {docs} = await payments(db)
      .where('refund.status', '==', 'failed')
      .get();
    const lines = docs.map(document => {
      const {
        id,
        amountMinor,
        returnedMinor = 0,
        currency,
        providerRef,
        receiptNumber,
        patientId,
      } = document.data();
      return `${id}: ${plainAmount(amountMinor - returnedMinor, currency)} ${currency}, charge ${providerRef}, receipt ${receiptNumber}, patient ${patientId}`;
    });
    return lines.join('\n') || 'No refund has failed.';
  },
};

export const retryRefund: Command = {
  name: 'retry-refund',
  usage: '<payment id>',
  async run(context, [asked]) {
    const id = idSchema.safeParse(asked).data;
    const read = id && (await readPayment(context.db, id));
    if (!read || read.payment.refund?.status !== 'failed') {
      throw new Error('Give the id of a payment that failed-refunds lists.');
    }
    await changePayment(context.db, read, {
      refund: {status: 'owed', attempt: read.payment.refund.attempt + 1},
      settleAt: context.now(),
    }).commit();
    const payment = await settlePayment(context, id);
    return `Refund of ${id}: ${payment?.refund?.status}.`;
  },
};
