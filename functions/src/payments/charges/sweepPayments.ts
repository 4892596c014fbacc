import {payments} from '../../collections';
import type {Job} from '../../core/area';
import {forEachDocument} from '../../core/paging';
import {issueReceipt} from './receipts';
import {settlePayment} from './settlePayment';

/** Finishes what a crash, an outage or a closed app left: payments, lapsed holds, refunds and receipts. */
export const sweepPayments: Job = {
  name: 'sweepPayments',
  schedule: 'every 2 minutes',
  async run(context) {
    const due = (field: 'settleAt' | 'mailReceiptAt') =>
      payments(context.db).where(field, '<=', context.now()).orderBy(field);
    await forEachDocument(due('settleAt'), ({id}) =>
      settlePayment(context, id),
    );
    await forEachDocument(due('mailReceiptAt'), ({id}) =>
      issueReceipt(context, id),
    );
  },
};
