import type {WriteBatch} from 'firebase-admin/firestore';
import {shareAfter} from '../../../../domain/payments/earnings/ledger';
import {
  canGiveBack,
  giveBackCall,
  refundableOf,
} from '../../../../domain/payments/giveBack';
import {
  raisedRefund,
  refundDueOf,
  returnedOf,
} from '../../../../domain/payments/payment';
import {Refusal} from '../../../../domain/refusal';
import {retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {handle} from '../../core/endpoint';
import {
  changePayment,
  readPayment,
  type PaymentSnapshot,
} from './changePayment';
import {sendOwedRefund} from './settlePayment';

/**
 * A batch that owes the patient this much more of an earned session, and takes
 * it off the therapist's earnings. Commit it, then call `sendOwedRefund`.
 */
function oweRefund(
  {db, now}: Context,
  read: PaymentSnapshot,
  amountMinor: number,
): WriteBatch {
  const {payment} = read;
  if (amountMinor > refundableOf(payment)) {
    throw new Refusal('paymentChanged');
  }
  const refund = raisedRefund(payment, amountMinor);
  return changePayment(db, read, {
    refund,
    ...shareAfter({...payment, refund}),
    settleAt: now(),
  });
}

export const giveBack = handle(
  giveBackCall,
  async (context, therapist, {bookingId, amountMinor, returnedMinor}) => {
    await retryOnConflict(async () => {
      const read = await readPayment(context.db, bookingId);
      if (read?.payment.therapistId !== therapist.id) {
        throw new Refusal('notFound');
      }
      const {payment} = read;
      if (refundDueOf(payment) === returnedMinor + amountMinor) {
        return;
      }
      if (
        !canGiveBack(payment, context.now()) ||
        returnedOf(payment) !== returnedMinor
      ) {
        throw new Refusal('paymentChanged');
      }
      await oweRefund(context, read, amountMinor).commit();
    });
    await sendOwedRefund(context, bookingId);
    return null;
  },
);
