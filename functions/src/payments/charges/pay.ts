import {REQUIRED_CONSENTS} from '../../../../domain/account/consent';
import {
  confirmBookingCall,
  startPaymentCall,
} from '../../../../domain/booking/checkout';
import type {Payment} from '../../../../domain/payments/payment';
import {Refusal} from '../../../../domain/refusal';
import {hasConsents} from '../../account/consents';
import {retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {handle} from '../../core/endpoint';
import {changePayment, readPayment} from './changePayment';
import {settlePayment} from './settlePayment';

/** Someone else's payment looks the same as none. */
async function settleOwnPayment(
  context: Context,
  patientId: string,
  id: string,
  {accepted = false} = {},
) {
  const read = await readPayment(context.db, id);
  return read?.payment.patientId === patientId
    ? settlePayment(context, id, {accepted})
    : undefined;
}

const refusalOf = (payment: Payment | undefined) =>
  new Refusal(payment?.failure ?? 'holdExpired');

/**
 * The client secret is returned only once its charge is stored, so an untracked
 * charge can never be paid.
 */
async function secretFor(context: Context, patientId: string, id: string) {
  const {db, cards, now} = context;
  const [read, consented] = await Promise.all([
    readPayment(db, id),
    hasConsents(context, patientId, REQUIRED_CONSENTS),
  ]);
  if (!read || read.payment.failure) {
    throw refusalOf(read?.payment);
  }
  const {payment} = read;
  if (payment.pinned || payment.amountMinor === 0) {
    return null;
  }
  if (!consented) {
    throw new Refusal('consentMissing');
  }
  if (payment.providerRef) {
    return (await cards.read(payment.providerRef)).clientSecret;
  }
  const {ref, clientSecret} = await cards.open(payment);
  await changePayment(db, read, {providerRef: ref, settleAt: now()}).commit();
  return clientSecret;
}

export const startPayment = handle(
  startPaymentCall,
  async (context, patient, {bookingId}) => {
    if (!(await settleOwnPayment(context, patient.id, bookingId))) {
      throw new Refusal('holdExpired');
    }
    return {
      clientSecret: await retryOnConflict(() =>
        secretFor(context, patient.id, bookingId),
      ),
    };
  },
);

export const confirmBooking = handle(
  confirmBookingCall,
  async (context, patient, {bookingId}) => {
    const payment = await settleOwnPayment(context, patient.id, bookingId, {
      accepted: true,
    });
    if (!payment || payment.failure) {
      throw refusalOf(payment);
    }
    if (payment.status === 'pending') {
      throw new Refusal(
        payment.pinned ? 'paymentInProgress' : 'paymentIncomplete',
      );
    }
    if (payment.refund) {
      throw new Refusal('paymentRefunded');
    }
    return null;
  },
);
