import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import {
  confirmBookingCall,
  createHoldCall,
  startPaymentCall,
  type Hold,
} from '../../domain/booking/checkout';
import type {Payment} from '../../domain/booking/payment';
import {callServer, currentUserId} from './backend';
import type {Services} from './services';
import {watchDocument, watchQuery} from './watch';

export interface CardRequest {
  clientSecret: string;
  /** The words on the sheet's button, with the amount. */
  payLabel: string;
}

/** The processor's own sheet, which also runs 3-D Secure. The card's number goes nowhere else. */
export interface CardSheet {
  /** False when the person closed it. Whether a card was accepted is for the server to say. */
  present(request: CardRequest): Promise<boolean>;
}

/** The hold's expiry is moved onto this phone's clock. */
export async function holdSlot(
  {backend}: Services,
  slot: Pick<Hold, 'therapistId' | 'startAt' | 'planId'>,
): Promise<Hold> {
  const {serverNow, ...hold} = await callServer(backend, createHoldCall, slot);
  return {...hold, expiresAt: Date.now() + hold.expiresAt - serverNow};
}

interface PaymentAttempt extends Pick<CardRequest, 'payLabel'> {
  bookingId: string;
  /** On a slow connection, Checkout can close before the sheet is ready. */
  hasLeft(): boolean;
}

/** Safe to repeat: a card that was already accepted is not asked for again. */
export async function payForHold(
  {backend, cardSheet}: Services,
  {bookingId, payLabel, hasLeft}: PaymentAttempt,
): Promise<'confirmed' | 'closed'> {
  const {clientSecret} = await callServer(backend, startPaymentCall, {
    bookingId,
  });
  if (hasLeft()) {
    return 'closed';
  }
  if (clientSecret && !(await cardSheet.present({clientSecret, payLabel}))) {
    return 'closed';
  }
  await callServer(backend, confirmBookingCall, {bookingId});
  return 'confirmed';
}

export const watchPayment = ({backend}: Services, id: string) =>
  watchDocument<Payment>(doc(backend.db, 'payments', id));

/** The patient's latest charges. An attempt that charged nothing is left out. */
export const watchPayments = ({backend}: Services, count: number) =>
  watchQuery<Payment>(
    query(
      collection(backend.db, 'payments'),
      where('patientId', '==', currentUserId(backend)),
      where('paidAt', '>', 0),
      orderBy('paidAt', 'desc'),
      limit(count),
    ),
  );
