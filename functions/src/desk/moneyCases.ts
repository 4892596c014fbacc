import {DAY} from '../../../domain/core/time';
import {payments, payouts, supportCases} from '../collections';
import type {Trigger} from '../core/area';
import type {Context} from '../core/context';
import {tryAll} from '../core/failures';
import {forEachDocument} from '../core/paging';
import {readDocument} from '../core/readDocument';
import {readPayment} from '../payments/charges/changePayment';
import {openSystemCase} from '../support/openCase';

/** A key rotation rewrites old transfers too, and their bounces are no news. */
const BOUNCE_IS_NEWS_FOR = 30 * DAY;

async function hasOpenRefundCase({db}: Context, bookingId: string) {
  const {empty} = await supportCases(db)
    .where('bookingId', '==', bookingId)
    .where('kind', '==', 'failedRefund')
    .where('status', '==', 'open')
    .limit(1)
    .get();
  return !empty;
}

/** A dispute has one case. A refund has one for each attempt that fails, and never two open. */
export const openPaymentCases: Trigger = {
  collection: 'payments',
  async run(context, id) {
    const payment = (await readPayment(context.db, id))?.payment;
    if (!payment) {
      return;
    }
    const {patientId: userId, therapistId: aboutId, refund, dispute} = payment;
    const open = (kind: 'failedRefund' | 'dispute', occasion: string) =>
      openSystemCase(context, {
        userId,
        occasion,
        subject: {kind, reason: null, aboutId, bookingId: id},
      });
    if (dispute) {
      await open('dispute', id);
    }
    if (
      refund?.status === 'failed' &&
      !(await hasOpenRefundCase(context, id))
    ) {
      await open('failedRefund', `${id}/${refund.attempt}`);
    }
  },
};

export const openBounceCase: Trigger = {
  collection: 'payouts',
  async run(context, id) {
    const transfer = (await readDocument(payouts(context.db).doc(id))).data();
    if (
      transfer?.status === 'bounced' &&
      (transfer.markedAt ?? 0) > context.now() - BOUNCE_IS_NEWS_FOR
    ) {
      await openSystemCase(context, {
        userId: transfer.therapistId,
        occasion: id,
        subject: {
          kind: 'bouncedTransfer',
          reason: null,
          aboutId: null,
          payoutId: id,
        },
      });
    }
  },
};

/** For what went wrong while no trigger was there to see it. */
export function openMoneyCases(context: Context): Promise<void> {
  const {db} = context;
  const sources = [
    [
      payments(db).where('refund.status', '==', 'failed').select(),
      openPaymentCases,
    ],
    [payments(db).where('dispute', '==', 'open').select(), openPaymentCases],
    [payouts(db).where('status', '==', 'bounced').select(), openBounceCase],
  ] as const;
  return tryAll(
    ...sources.map(
      ([query, trigger]) =>
        () =>
          forEachDocument(query, ({id}) => trigger.run(context, id)),
    ),
  );
}
