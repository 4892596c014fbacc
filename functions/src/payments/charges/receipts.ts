import DataLoader from 'dataloader';
import type {Firestore} from 'firebase-admin/firestore';
import {DAY, MINUTE} from '../../../../domain/core/time';
import {payments, users} from '../../collections';
import type {Trigger} from '../../core/area';
import {retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {changePayment, readPayment} from './changePayment';
import {receiptMail} from './receiptMail';
import {takeNumbers, type PaidPayment} from './receiptNumbers';

const RETRY_AFTER = 10 * MINUTE;
const RETRY_DAILY_AFTER = DAY;

interface Claim {
  id: string;
  now: number;
}

async function readIfDue(db: Firestore, {id, now}: Claim) {
  const read = await readPayment(db, id);
  const {paidAt, mailReceiptAt} = read?.payment ?? {};
  return read && paidAt && mailReceiptAt && mailReceiptAt <= now
    ? {...read, payment: {...read.payment, id, paidAt}, now}
    : null;
}

/**
 * Numbers the due receipts and postpones their next try, in one write. Only a
 * payment's first claim gets it, so that only one caller mails it.
 */
async function claimReceipts(db: Firestore, claims: readonly Claim[]) {
  const ids = claims.map(({id}) => id);
  const found = await Promise.all(
    claims.map((claim, place) =>
      ids.indexOf(claim.id) === place ? readIfDue(db, claim) : null,
    ),
  );
  const batch = db.batch();
  const numbers = await takeNumbers(
    db,
    batch,
    found.flatMap(due =>
      due && !due.payment.receiptNumber ? due.payment : [],
    ),
  );
  const claimed = found.map(due => {
    if (!due) {
      return null;
    }
    const {payment, now} = due;
    const receiptNumber = numbers.get(payment.id) ?? payment.receiptNumber;
    const wait = now - payment.paidAt < RETRY_DAILY_AFTER ? RETRY_AFTER : DAY;
    changePayment(db, due, {receiptNumber, mailReceiptAt: now + wait}, batch);
    return {...payment, receiptNumber};
  });
  await batch.commit();
  return claimed;
}

type ClaimQueue = DataLoader<Claim, PaidPayment | null>;

const queues = new WeakMap<Firestore, ClaimQueue>();

/**
 * Every receipt needs the same counter. The claims that come during one write
 * share the next, so only instances compete for it, however many people pay.
 */
function queueOf(db: Firestore): ClaimQueue {
  let writing: Promise<unknown> = Promise.resolve();
  const queue: ClaimQueue =
    queues.get(db) ??
    new DataLoader(
      claims => (writing = retryOnConflict(() => claimReceipts(db, claims))),
      {cache: false, batchScheduleFn: next => writing.then(next, next)},
    );
  queues.set(db, queue);
  return queue;
}

/** Runs after the confirmation, which therefore waits for neither the shared series nor the mail server. */
export async function issueReceipt(
  {db, mail, now}: Context,
  id: string,
): Promise<void> {
  const claim = {id, now: now()};
  const payment =
    (await readIfDue(db, claim)) && (await queueOf(db).load(claim));
  if (!payment) {
    return;
  }
  const patient = (await users(db).doc(payment.patientId).get()).data();
  if (patient) {
    await mail.send(receiptMail(patient, payment));
  }
  await payments(db).doc(id).update({mailReceiptAt: null});
}

export const issueReceiptOnBooking: Trigger = {
  collection: 'bookings',
  run: issueReceipt,
};
