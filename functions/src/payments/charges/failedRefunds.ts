import {idSchema} from '../../../../domain/core/id';
import {plainAmount} from '../../../../domain/core/money';
import {
  raisedRefund,
  returnedOf,
  stillOwedOf,
  type Payment,
} from '../../../../domain/payments/payment';
import {payments} from '../../collections';
import type {Command} from '../../core/area';
import {changePayment, readPayment} from './changePayment';
import {sendOwedRefund, settlePayment} from './settlePayment';

const UNPAID = ['failed', 'owed'];

function reasonOf({refund, dispute}: Payment) {
  if (refund?.status === 'failed') {
    return 'The refund failed.';
  }
  return dispute === 'open'
    ? 'Owed, and waiting for a dispute to close.'
    : 'Owed, and not yet accepted by the processor.';
}

export const listFailedRefunds: Command = {
  name: 'failed-refunds',
  usage: '',
  async run({db}) {
    const {docs} = await payments(db)
      .where('refund.status', 'in', UNPAID)
      .get();
    const lines = docs.map(document => {
      const payment = document.data();
      const {currency} = payment;
      return `${document.id}: ${plainAmount(stillOwedOf(payment), currency)} ${currency}, charge ${payment.providerRef}, patient ${payment.patientId}. ${reasonOf(payment)}`;
    });
    return lines.join('\n') || 'No refund has failed or is still owed.';
  },
};

export const retryRefund: Command = {
  name: 'retry-refund',
  usage: '<payment id>',
  async run(context, [asked]) {
    const id = idSchema.safeParse(asked).data;
    const read = id ? await readPayment(context.db, id) : undefined;
    const refund = read?.payment.refund;
    if (!read || !refund || !UNPAID.includes(refund.status)) {
      throw new Error('Give the id of a payment that failed-refunds lists.');
    }
    if (refund.status === 'failed') {
      await changePayment(context.db, read, {
        refund: raisedRefund(read.payment, 0),
        settleAt: context.now(),
      }).commit();
    }
    const payment = await settlePayment(context, read.payment.id);
    return `Refund of ${id}: ${payment?.refund?.status}.`;
  },
};

/** The processor knows nothing of it, so without this record the refund stays owed and could be sent again. */
export const markRefunded: Command = {
  name: 'mark-refunded',
  usage: '<payment id>',
  async run(context, [asked]) {
    const id = idSchema.safeParse(asked).data;
    const read = id ? await readPayment(context.db, id) : undefined;
    if (read?.payment.refund?.status !== 'failed') {
      throw new Error('Give the id of a payment whose refund has failed.');
    }
    const {payment} = read;
    const {attempt} = read.payment.refund;
    const {currency, refundedByHand} = payment;
    const paidMinor = stillOwedOf(payment);
    await changePayment(context.db, read, {
      refundedByHand: {
        amountMinor: (refundedByHand?.amountMinor ?? 0) + paidMinor,
        attempt,
      },
      returnedMinor: returnedOf(payment),
      settleAt: context.now(),
    }).commit();
    await sendOwedRefund(context, payment.id);
    return `${plainAmount(paidMinor, currency)} ${currency} of ${id} is marked as refunded by hand.`;
  },
};
