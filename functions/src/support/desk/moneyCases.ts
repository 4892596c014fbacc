import {FieldValue} from 'firebase-admin/firestore';
import {DAY} from '../../../../domain/core/time';
import type {Payment} from '../../../../domain/payments/payment';
import {payments, payouts, supportCases} from '../../collections';
import type {Trigger} from '../../core/area';
import {retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {tryAll} from '../../core/failures';
import {forEachDocument} from '../../core/paging';
import {readDocument} from '../../core/readDocument';
import {readPayment} from '../../payments/charges/changePayment';
import {caseIdOf, openSystemCase} from '../cases/openCase';

/** A key rotation rewrites old transfers too, and their bounces are no news. */
const BOUNCE_IS_NEWS_FOR = 30 * DAY;

/**
 * Each occasion reaches staff once: in the payment's open case of that kind, or
 * else in a new one.
 */
const bringToDesk = (
  context: Context,
  {id: bookingId, patientId: userId, therapistId: aboutId}: Payment,
  kind: 'failedRefund' | 'dispute',
  occasion: string,
) =>
  retryOnConflict(async () => {
    const {docs} = await supportCases(context.db)
      .where('bookingId', '==', bookingId)
      .where('kind', '==', kind)
      .get();
    const isKnown = docs.some(
      stored =>
        stored.id === caseIdOf(userId, kind, occasion) ||
        stored.data().laterOccasions?.includes(occasion),
    );
    if (isKnown) {
      return;
    }
    const open = docs.find(stored => stored.data().status === 'open');
    await (open
      ? open.ref.update(
          {laterOccasions: FieldValue.arrayUnion(occasion)},
          {lastUpdateTime: open.updateTime},
        )
      : openSystemCase(context, {
          userId,
          occasion,
          subject: {kind, reason: null, aboutId, bookingId},
        }));
  });

/** Each dispute needs staff when it begins and if it is lost, and a refund at each attempt that fails. */
export const openPaymentCases: Trigger = {
  collection: 'payments',
  async run(context, id) {
    const payment = (await readPayment(context.db, id))?.payment;
    if (!payment) {
      return;
    }
    const {refund, dispute, disputeCount} = payment;
    if (dispute) {
      const occasion = [id, dispute, disputeCount].filter(Boolean).join('/');
      await bringToDesk(context, payment, 'dispute', occasion);
    }
    if (refund?.status === 'failed') {
      const occasion = `${id}/${refund.attempt}`;
      await bringToDesk(context, payment, 'failedRefund', occasion);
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
