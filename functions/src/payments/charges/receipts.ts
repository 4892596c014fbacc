import type {Firestore, WriteBatch} from 'firebase-admin/firestore';
import {DAY, MINUTE} from '../../../../domain/core/time';
import {payments, receiptSeries, users} from '../../collections';
import type {Trigger} from '../../core/area';
import {retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {changePayment, readPayment} from './changePayment';
import {receiptMail} from './receiptMail';

const RETRY_AFTER = 10 * MINUTE;
const RETRY_DAILY_AFTER = DAY;

export const receiptNumberOf = (year: number, place: number): string =>
  `AM-${year}-${String(place).padStart(6, '0')}`;

/** A number is used up in the batch that gives it to a payment, so the series has no gaps. */
async function nextNumber(db: Firestore, batch: WriteBatch, paidAt: number) {
  const year = new Date(paidAt).getUTCFullYear();
  const series = await receiptSeries(db).doc(String(year)).get();
  const last = (series.data()?.last ?? 0) + 1;
  if (series.exists) {
    batch.update(series.ref, {last}, {lastUpdateTime: series.updateTime});
  } else {
    batch.create(series.ref, {last});
  }
  return receiptNumberOf(year, last);
}

/**
 * Numbers a due receipt and postpones its next try, so that only one caller
 * mails it.
 */
async function claimReceipt({db, now}: Context, id: string) {
  const read = await readPayment(db, id);
  const {paidAt, mailReceiptAt} = read?.payment ?? {};
  if (!read || !paidAt || !mailReceiptAt || mailReceiptAt > now()) {
    return null;
  }
  const batch = db.batch();
  const receiptNumber =
    read.payment.receiptNumber ?? (await nextNumber(db, batch, paidAt));
  const wait = now() - paidAt < RETRY_DAILY_AFTER ? RETRY_AFTER : DAY;
  await changePayment(
    db,
    read,
    {receiptNumber, mailReceiptAt: now() + wait},
    batch,
  ).commit();
  return {...read.payment, paidAt, receiptNumber};
}

/** Runs after the confirmation, which therefore waits for neither the shared series nor the mail server. */
export async function issueReceipt(
  context: Context,
  paymentId: string,
): Promise<void> {
  const {db, mail} = context;
  const payment = await retryOnConflict(() => claimReceipt(context, paymentId));
  if (!payment) {
    return;
  }
  const patient = (await users(db).doc(payment.patientId).get()).data();
  if (patient) {
    await mail.send(receiptMail(patient, payment));
  }
  await payments(db).doc(paymentId).update({mailReceiptAt: null});
}

export const issueReceiptOnBooking: Trigger = {
  collection: 'bookings',
  run: issueReceipt,
};
