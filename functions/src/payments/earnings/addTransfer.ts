import {createHash} from 'node:crypto';
import type {Firestore} from 'firebase-admin/firestore';
import {
  balanceOf,
  shareAfter,
} from '../../../../domain/payments/earnings/ledger';
import type {Payout} from '../../../../domain/payments/earnings/payout';
import {withheldReasonOf} from '../../../../domain/payments/earnings/withheld';
import {payments, payoutBatches, payouts} from '../../collections';
import type {Context} from '../../core/context';
import {forEachDocument} from '../../core/paging';
import {changePayment} from '../charges/changePayment';

/** Any more wait for the next batch. */
const MOST_SESSIONS_PER_TRANSFER = 240;

export type Payee = Pick<Payout, 'therapistId' | 'currency'>;

/** Eighteen letters and digits, which fit a bank's reference field. */
const referenceOf = (batch: string, {therapistId, currency}: Payee) =>
  `AM${createHash('sha256').update(`${batch}/${therapistId}/${currency}`).digest('hex').slice(0, 16).toUpperCase()}`;

const sharesOwed = (db: Firestore, {therapistId, currency}: Payee) =>
  payments(db)
    .where('therapistId', '==', therapistId)
    .where('currency', '==', currency)
    .where('share', '==', 'owed');

/**
 * Version 1 did not record whether a charge was real, and was rehearsed in the
 * project that went live. Its shares wait until the processor has said.
 */
export const recordModes = (
  {db, cards}: Context,
  payee: Payee,
): Promise<void> =>
  forEachDocument(
    sharesOwed(db, payee),
    async session => {
      const payment = session.data();
      if (payment.livemode === undefined && payment.providerRef) {
        const livemode = await cards.isLive(payment.providerRef);
        await changePayment(
          db,
          {payment, lastUpdateTime: session.updateTime},
          {livemode, ...shareAfter({...payment, livemode})},
        ).commit();
      }
    },
    // Well within the processor's rate limit.
    {atOnce: 4},
  );

/**
 * The transfer and its sessions change in one write, so no share can be sent
 * twice, or sent after a case has withheld it.
 */
export async function addTransfer(
  {db, now}: Context,
  name: string,
  payee: Payee,
  encryptedAccount: string,
) {
  const {therapistId, currency} = payee;
  const [open, transfer, owed] = await Promise.all([
    payoutBatches(db).doc(name).get(),
    payouts(db).doc(referenceOf(name, payee)).get(),
    sharesOwed(db, payee).where('livemode', '==', true).get(),
  ]);
  const createdAt = now();
  const payable = owed.docs
    .filter(session => !withheldReasonOf(session.data(), createdAt))
    .slice(0, MOST_SESSIONS_PER_TRANSFER);
  const {closed = true, transfers = 0} = open.data() ?? {};
  const partsMinor = payable.map(session => balanceOf(session.data()));
  const amountMinor = partsMinor.reduce((sum, part) => sum + part, 0);
  // An overpayment is carried forward until there are earnings to deduct it
  // from.
  if (closed || transfer.exists || amountMinor <= 0) {
    return;
  }

  const batch = db.batch();
  for (const session of payable) {
    const payment = session.data();
    changePayment(
      db,
      {payment, lastUpdateTime: session.updateTime},
      shareAfter(payment, {pending: balanceOf(payment)}),
      batch,
    );
  }
  await batch
    .update(
      open.ref,
      {transfers: transfers + 1},
      {lastUpdateTime: open.updateTime},
    )
    .create(transfer.ref, {
      id: transfer.id,
      batch: name,
      therapistId,
      currency,
      amountMinor,
      paymentIds: payable.map(({id}) => id),
      partsMinor,
      status: 'pending',
      encryptedAccount,
      createdAt,
      markedAt: null,
    })
    .commit();
}
