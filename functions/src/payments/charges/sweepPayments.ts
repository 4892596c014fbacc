import {Refusal} from '../../../../domain/refusal';
import {payments, savedCards} from '../../collections';
import type {Job} from '../../core/area';
import type {Context} from '../../core/context';
import {tryAll} from '../../core/failures';
import {forEachDocument} from '../../core/paging';
import {issueReceipt} from './receipts';
import {settleCard} from './settleCard';
import {settlePayment} from './settlePayment';

async function settle(context: Context, id: string) {
  const payment = await settlePayment(context, id);
  // A checkout is spared the failure to cancel its charge, and the job is not.
  if (payment?.status === 'failed' && payment.settleAt !== null) {
    throw new Refusal('paymentsUnavailable');
  }
}

/** Finishes what a crash, an outage or a closed app left: payments, lapsed holds, refunds, receipts and saved cards. */
export const sweepPayments: Job = {
  name: 'sweepPayments',
  schedule: 'every 2 minutes',
  async run(context) {
    const due = (field: 'settleAt' | 'mailReceiptAt') =>
      payments(context.db).where(field, '<=', context.now()).orderBy(field);
    await tryAll(
      () => forEachDocument(due('settleAt'), ({id}) => settle(context, id)),
      () =>
        forEachDocument(due('mailReceiptAt'), ({id}) =>
          issueReceipt(context, id),
        ),
      () =>
        forEachDocument(
          savedCards(context.db)
            .where('settleAt', '<=', context.now())
            .orderBy('settleAt'),
          ({id}) => settleCard(context, id),
        ),
    );
  },
};
