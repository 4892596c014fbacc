import {
  confirmBookingCall,
  createHoldCall,
  releaseHoldCall,
  startPaymentCall,
  type Hold,
  type WantedSlot,
} from '../../../domain/booking/checkout';
import type {RefusalCode} from '../../../domain/refusal';
import {callServer, refusalCodeOf} from '../core/backend';
import {
  forgetPaymentAttempt,
  hasPaymentAttempt,
  savePaymentAttempt,
  type PaymentAttempt,
} from './paymentAttempt';
import type {CardRequest} from '../device/cardSheet';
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

interface CardEntry extends Pick<CardRequest, 'payLabel'> {
  bookingId: string;
  /** On a slow connection, Checkout can close before the sheet is ready. */
  hasLeft(): boolean;
}

/** Whether the processor may now have a card. One that it has already accepted is not asked for again. */
export async function enterCard(
  services: Services,
  {bookingId, payLabel, hasLeft}: CardEntry,
): Promise<boolean> {
  const {backend, cardSheet} = services;
  const {clientSecret} = await callServer(backend, startPaymentCall, {
    bookingId,
  });
  if (!clientSecret || hasLeft()) {
    return !clientSecret;
  }
  // A phone with no room left can still pay.
  await savePaymentAttempt(services, {bookingId, left: false}).catch(() => {});
  const sent = await cardSheet
    .present({clientSecret, payLabel})
    .catch(failure =>
      refusalCodeOf(failure) === 'offline' ? true : Promise.reject(failure),
    );
  if (!sent) {
    await forgetPaymentAttempt(services, bookingId);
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
