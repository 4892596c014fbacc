import {REQUIRED_CONSENTS} from '../../../../domain/account/consent';
import {
  confirmBookingCall,
  startPaymentCall,
  type CardChoice,
} from '../../../../domain/booking/checkout';
import type {Payment} from '../../../../domain/payments/payment';
import {Refusal} from '../../../../domain/refusal';
import {consentTo} from '../../account/cardConsent';
import {hasConsents} from '../../account/consents';
import {retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {handle} from '../../core/endpoint';
import {changePayment, readPayment} from './changePayment';
import {abandon} from './checkoutSteps';
import {expectCard, readSavedCard, settleCard} from './settleCard';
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
 * A charge is returned only once it is stored, so an untracked one can never be
 * paid. A payment has one charge, so no retry can pay it twice.
 */
async function chargeFor(context: Context, patientId: string, id: string) {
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
    return cards.read(payment.providerRef);
  }
  const charge = await cards.open(payment);
  const opened = {providerRef: charge.ref, settleAt: now()};
  await changePayment(db, read, opened).commit();
  return charge;
}

/** Returns the charge's secret if the bank now wants to hear from the patient. */
async function paySaved(
  context: Context,
  {id, patientId, autoPay}: Payment,
  ref: string,
  cardRef: string,
) {
  const {db, cards} = context;
  const saved = (await readSavedCard(context, patientId)).data();
  if (saved?.card?.ref !== cardRef) {
    throw new Refusal('savedCardChanged');
  }
  const {customerRef} = saved;
  const holderAbsent = autoPay !== undefined;
  if (await cards.authorise(ref, {customerRef, cardRef, holderAbsent})) {
    const {state, clientSecret} = await cards.read(ref);
    return state === 'open' ? clientSecret : null;
  }
  await retryOnConflict(async () => {
    const read = await readPayment(db, id);
    if (read?.payment.status === 'pending' && !read.payment.pinned) {
      await abandon(context, read, 'cardDeclined', 'failed');
    }
  });
  await settleCard(context, patientId);
  return null;
}

/** Returns the secret that the phone needs to go on, if it has to. */
export async function beginPayment(
  context: Context,
  patientId: string,
  id: string,
  card?: CardChoice,
): Promise<string | null> {
  const payment = await settleOwnPayment(context, patientId, id);
  if (!payment) {
    throw new Refusal('holdExpired');
  }
  const charge = await retryOnConflict(() => chargeFor(context, patientId, id));
  if (!charge) {
    return null;
  }
  if (card && 'savedRef' in card) {
    return paySaved(context, payment, charge.ref, card.savedRef);
  }
  const saving =
    card &&
    (await expectCard(context, patientId, consentTo(context, card.saveUnder)));
  // An earlier try may have asked to save the card, and this one not.
  if (
    (saving || payment.providerRef) &&
    !(await context.cards.saveCardOf(charge.ref, saving?.customerRef))
  ) {
    await settlePayment(context, id, {release: true});
    return null;
  }
  return charge.clientSecret;
}

export const startPayment = handle(
  startPaymentCall,
  async (context, patient, {bookingId, card}) => ({
    clientSecret: await beginPayment(context, patient.id, bookingId, card),
  }),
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
