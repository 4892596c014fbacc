import {isDeepStrictEqual} from 'node:util';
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
import {
  patientPaymentOf,
  type Payment,
} from '../../../../domain/payments/payment';
import {earnings, patientPayments, payments} from '../../collections';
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

export const writePatientPayment = (
  db: Firestore,
  payment: Payment,
  batch: WriteBatch,
): WriteBatch =>
  batch.set(patientPayments(db).doc(payment.id), patientPaymentOf(payment));

export function createPayment(
  db: Firestore,
  payment: Payment,
  batch: WriteBatch,
): WriteBatch {
  batch.create(payments(db).doc(payment.id), payment);
  return writePatientPayment(db, payment, batch);
}

export const deletePayment = (
  db: Firestore,
  {payment, lastUpdateTime}: PaymentSnapshot,
): WriteBatch =>
  db
    .batch()
    .delete(payments(db).doc(payment.id), {lastUpdateTime})
    .delete(patientPayments(db).doc(payment.id));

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
 * since it was read. It adjusts the month's earnings by the difference, and
 * keeps the patient's copy in step.
 */
export function changePayment(
  db: Firestore,
  {payment, lastUpdateTime}: PaymentSnapshot,
  changes: Partial<Omit<Payment, 'therapistId' | 'currency'>>,
  batch: WriteBatch = db.batch(),
): WriteBatch {
  batch.update(payments(db).doc(payment.id), changes, {lastUpdateTime});

  const changed = {...payment, ...changes};
  if (
    !isDeepStrictEqual(patientPaymentOf(changed), patientPaymentOf(payment))
  ) {
    writePatientPayment(db, changed, batch);
  }
  if (changed.month === payment.month) {
    adjustEarnings(db, batch, payment, figuresOf(payment), figuresOf(changed));
  } else {
    adjustEarnings(db, batch, payment, figuresOf(payment), NO_FIGURES);
    adjustEarnings(db, batch, changed, NO_FIGURES, figuresOf(changed));
  }
  return batch;
}
