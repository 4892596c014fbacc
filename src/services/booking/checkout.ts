import {
  confirmBookingCall,
  createHoldCall,
  releaseHoldCall,
  startPaymentCall,
  type CardChoice,
  type Hold,
  type WantedSlot,
} from '../../../domain/booking/checkout';
import {confirmSavedCardCall} from '../../../domain/payments/savedCard';
import type {RefusalCode} from '../../../domain/refusal';
import {callServer, refusalCodeOf} from '../core/backend';
import {
  forgetPaymentAttempt,
  hasPaymentAttempt,
  savePaymentAttempt,
  type PaymentAttempt,
} from './paymentAttempt';
import type {SheetOpening} from '../payments/savedCard';
import type {Services} from '../core/services';
import {setClockBy} from '../core/clock';

export interface OwnHold extends Hold {
  /** A card may already have been sent for it. */
  attempted: boolean;
}

export async function holdSlot(
  services: Services,
  slot: WantedSlot,
): Promise<OwnHold> {
  const hold = await setClockBy(
    services,
    () => callServer(services.backend, createHoldCall, slot),
    answer => answer.serverNow,
  );
  return {
    ...hold,
    attempted: await hasPaymentAttempt(services, hold.bookingId),
  };
}

interface CardEntry extends SheetOpening {
  bookingId: string;
  card: CardChoice | undefined;
}

/** Whether the processor may now have a card. One that it has already accepted is not asked for again. */
export async function enterCard(
  services: Services,
  {bookingId, card, label, hasLeft}: CardEntry,
): Promise<boolean> {
  const {backend, cardSheet} = services;
  const isSaved = card && 'savedRef' in card;
  // A phone with no room left can still pay.
  const noteAttempt = () =>
    savePaymentAttempt(services, {bookingId, left: false}).catch(() => {});

  // The server sends a saved card to the bank, whether or not its reply comes.
  await (isSaved && noteAttempt());
  const {clientSecret} = await callServer(backend, startPaymentCall, {
    bookingId,
    ...(card && {card}),
  }).catch(async failure => {
    if (isSaved && isResultUnknown(failure)) {
      return {clientSecret: null};
    }
    await (isSaved && forgetPaymentAttempt(services, bookingId));
    throw failure;
  });
  if (!clientSecret || hasLeft()) {
    return !clientSecret;
  }

  await noteAttempt();
  const sent = await cardSheet
    .present({purpose: isSaved ? 'approve' : 'pay', clientSecret, label})
    .catch(failure =>
      refusalCodeOf(failure) === 'offline' ? true : Promise.reject(failure),
    );
  if (!sent) {
    await forgetPaymentAttempt(services, bookingId);
  } else if (card && !isSaved) {
    // Failing this, the server's sweep finds the card.
    callServer(backend, confirmSavedCardCall, {}).catch(() => {});
  }
  return sent;
}

/** These refusals say nothing of whether a card was charged. */
const NO_RESULT: RefusalCode[] = [
  'offline',
  'paymentInProgress',
  'paymentsUnavailable',
  'tooManyRequests',
  'unexpected',
];

export const isResultUnknown = (failure: unknown): boolean =>
  NO_RESULT.includes(refusalCodeOf(failure));

/** Has the server settle a payment whose Checkout is gone. An app that was killed with its card accepted keeps the hour. */
export async function settlePaymentAttempt(
  {backend}: Services,
  {bookingId, left}: PaymentAttempt,
): Promise<void> {
  const release = () => callServer(backend, releaseHoldCall, {bookingId});
  await (left
    ? release()
    : callServer(backend, confirmBookingCall, {bookingId}).catch(failure =>
        refusalCodeOf(failure) === 'paymentIncomplete'
          ? release()
          : Promise.reject(failure),
      ));
}
