import type {Firestore, WriteBatch} from 'firebase-admin/firestore';
import {isTestMoney, type Payment} from '../../../../domain/payments/payment';
import {
  receiptNumberOf,
  receiptSeriesOf,
} from '../../../../domain/payments/receiptNumber';
import {receiptSeries} from '../../collections';
import {createOrUpdate} from '../../core/conflicts';

export type PaidPayment = Payment & {paidAt: number};

const seriesOf = (payment: PaidPayment) =>
  receiptSeriesOf(
    new Date(payment.paidAt).getUTCFullYear(),
    isTestMoney(payment),
  );

/**
 * The next numbers, by payment id. They are used up in the batch that gives
 * them to the payments, so a series has no gaps.
 */
export async function takeNumbers(
  db: Firestore,
  batch: WriteBatch,
  paid: PaidPayment[],
): Promise<Map<string, string>> {
  const numbers = new Map<string, string>();
  for (const name of new Set(paid.map(seriesOf))) {
    const series = await receiptSeries(db).doc(name).get();
    let last = series.data()?.last ?? 0;
    for (const {id} of paid.filter(payment => seriesOf(payment) === name)) {
      numbers.set(id, receiptNumberOf(name, ++last));
    }
    createOrUpdate(batch, series, {last});
  }
  return numbers;
}
