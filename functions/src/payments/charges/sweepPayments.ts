import {Refusal} from '../../../../domain/refusal';
import {payments, savedCards} from '../../collections';
import type {Job} from '../../core/area';
import {countAll} from '../../core/backlog';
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

const duePayments = ({db, now}: Context, field: 'settleAt' | 'mailReceiptAt') =>
  payments(db).where(field, '<=', now()).orderBy(field);

const dueCards = ({db, now}: Context) =>
  savedCards(db).where('settleAt', '<=', now()).orderBy('settleAt');

/** Finishes what a crash, an outage or a closed app left: payments, lapsed holds, refunds, receipts and saved cards. */
export const sweepPayments: Job = {
  name: 'sweepPayments',
  schedule: 'every 2 minutes',
  backlog: context =>
    countAll(
      duePayments(context, 'settleAt'),
      duePayments(context, 'mailReceiptAt'),
      dueCards(context),
    ),
  async run(context) {
    await tryAll(
      () =>
        forEachDocument(duePayments(context, 'settleAt'), ({id}) =>
          settle(context, id),
        ),
      () =>
        forEachDocument(duePayments(context, 'mailReceiptAt'), ({id}) =>
          issueReceipt(context, id),
        ),
      () =>
        forEachDocument(dueCards(context), ({id}) => settleCard(context, id)),
    );
  },
};
