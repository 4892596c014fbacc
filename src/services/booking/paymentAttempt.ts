import {z} from 'zod';
import {currentUserId} from '../core/backend';
import type {Services} from '../core/services';
import {readStored} from '../core/stored';

/** A card that may have reached the processor, and whose result the patient has not been told. It outlives the app. */
export interface PaymentAttempt {
  bookingId: string;
  /** The patient closed Checkout, which the server may not have heard. */
  left: boolean;
}

export const PAYMENT_ATTEMPT_PREFIX = 'paymentAttempt.v1/';

const keyOf = ({backend}: Services) =>
  PAYMENT_ATTEMPT_PREFIX + currentUserId(backend);

export const readPaymentAttempt = async (
  services: Services,
): Promise<PaymentAttempt | null> =>
  readStored(services.storage, keyOf(services), {
    trouble: 'payment',
    shape: z.object({bookingId: z.string()}),
  });

export const savePaymentAttempt = (
  services: Services,
  attempt: PaymentAttempt,
): Promise<void> =>
  services.storage.setItem(keyOf(services), JSON.stringify(attempt));

export const hasPaymentAttempt = async (
  services: Services,
  bookingId: string,
): Promise<boolean> =>
  (await readPaymentAttempt(services))?.bookingId === bookingId;

export async function leavePaymentAttempt(
  services: Services,
  bookingId: string,
): Promise<void> {
  if (await hasPaymentAttempt(services, bookingId)) {
    await savePaymentAttempt(services, {bookingId, left: true});
  }
}

export async function forgetPaymentAttempt(
  services: Services,
  bookingId: string,
): Promise<void> {
  if (await hasPaymentAttempt(services, bookingId)) {
    await services.storage.removeItem(keyOf(services));
  }
}
