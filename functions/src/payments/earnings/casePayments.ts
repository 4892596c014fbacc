import type {WriteBatch} from 'firebase-admin/firestore';
import {
  figuresOf,
  shareAfter,
} from '../../../../domain/payments/earnings/ledger';
import {payableAtOf} from '../../../../domain/payments/earnings/withheld';
import {raisedRefund, type Payment} from '../../../../domain/payments/payment';
import {
  allowsRemedy,
  movesMoney,
  type Remedy,
} from '../../../../domain/payments/earnings/remedy';
import {Refusal} from '../../../../domain/refusal';
import type {Context} from '../../core/context';
import {changePayment, readPayment} from '../charges/changePayment';
import {isTherapistGone} from './payees';

interface CaseAboutPayment {
  caseId: string;
  paymentId: string;
}

/**
 * Adds to the batch that opens a case: no transfer carries the payment's share
 * until the case is closed. If `gather-payouts` takes the share meanwhile, one
 * of the two batches fails as a conflict.
 */
export async function withholdShare(
  {db}: Context,
  batch: WriteBatch,
  {caseId, paymentId}: CaseAboutPayment,
): Promise<void> {
  const read = await readPayment(db, paymentId);
  const open = read?.payment.openCases ?? [];
  if (read?.payment.paidAt && !open.includes(caseId)) {
    changePayment(db, read, {openCases: [...open, caseId]}, batch);
  }
}

function changesFor(
  {settings, now}: Context,
  payment: Payment,
  {refundMinor, coverMinor, retryRefund}: Remedy,
): Partial<Payment> {
  const changes: Partial<Payment> = {};
  if (refundMinor > 0 || retryRefund) {
    changes.refund = raisedRefund(payment, refundMinor);
    changes.settleAt = now();
  }
  if (coverMinor > 0) {
    changes.coveredMinor =
      figuresOf({...payment, ...changes}).coveredMinor + coverMinor;
  }
  if (payment.share === null) {
    if (coverMinor === 0) {
      return changes;
    }
    changes.payableAt = payableAtOf(payment, settings.PAYOUT_DELAY_HOURS);
  }
  return {...changes, ...shareAfter({...payment, ...changes})};
}

/**
 * Adds to the batch that closes a case: the case stops withholding the share,
 * and its remedy is owed. Commit it, then call `sendOwedRefund`.
 */
export async function releaseShare(
  context: Context,
  batch: WriteBatch,
  {caseId, paymentId, remedy}: CaseAboutPayment & {remedy?: Remedy},
): Promise<void> {
  const {db} = context;
  const read = await readPayment(db, paymentId);
  const open = read?.payment.openCases ?? [];
  const openCases = open.filter(id => id !== caseId);

  if (remedy && movesMoney(remedy)) {
    const therapistGone =
      read && (await isTherapistGone(context, read.payment.therapistId));
    if (!read || !allowsRemedy(read.payment, remedy, therapistGone)) {
      throw new Refusal('paymentChanged');
    }
    const changes = changesFor(context, read.payment, remedy);
    changePayment(db, read, {...changes, openCases}, batch);
  } else if (read && open.includes(caseId)) {
    changePayment(db, read, {openCases}, batch);
  }
}
