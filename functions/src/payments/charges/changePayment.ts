import {
  FieldValue,
  type Firestore,
  type Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';
import {
  earningsIdOf,
  FIGURE_NAMES,
  figuresOf,
  NO_FIGURES,
  type Figures,
} from '../../../../domain/payments/earnings/ledger';
import type {Payment} from '../../../../domain/payments/payment';
import {earnings, payments} from '../../collections';
import {readDocument} from '../../core/readDocument';

export interface PaymentSnapshot {
  payment: Payment;
  lastUpdateTime: Timestamp;
}

export async function readPayment(
  db: Firestore,
  id: string,
): Promise<PaymentSnapshot | undefined> {
  const snapshot = await readDocument(payments(db).doc(id));
  const payment = snapshot.data();
  return (
    payment &&
    snapshot.updateTime && {payment, lastUpdateTime: snapshot.updateTime}
  );
}

function adjustEarnings(
  db: Firestore,
  batch: WriteBatch,
  payment: Payment,
  before: Figures,
  after: Figures,
) {
  if (FIGURE_NAMES.some(name => before[name] !== after[name])) {
    const {therapistId, month, currency} = payment;
    const increments = FIGURE_NAMES.map(name => [
      name,
      FieldValue.increment(after[name] - before[name]),
    ]);
    batch.set(
      earnings(db).doc(earningsIdOf(payment)),
      {therapistId, month, currency, ...Object.fromEntries(increments)},
      {merge: true},
    );
  }
}

/**
 * The only way to change a payment. The batch fails if the payment changed
 * since it was read, and adjusts the month's earnings by the difference.
 */
export function changePayment(
  db: Firestore,
  {payment, lastUpdateTime}: PaymentSnapshot,
  changes: Partial<Omit<Payment, 'therapistId' | 'currency'>>,
  batch: WriteBatch = db.batch(),
): WriteBatch {
  batch.update(payments(db).doc(payment.id), changes, {lastUpdateTime});

  const changed = {...payment, ...changes};
  if (changed.month === payment.month) {
    adjustEarnings(db, batch, payment, figuresOf(payment), figuresOf(changed));
  } else {
    adjustEarnings(db, batch, payment, figuresOf(payment), NO_FIGURES);
    adjustEarnings(db, batch, changed, NO_FIGURES, figuresOf(changed));
  }
  return batch;
}
