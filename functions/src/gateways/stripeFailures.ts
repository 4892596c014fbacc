import {Refusal} from '../../../domain/refusal';
import {logFailure} from '../core/log';

export const OUTAGES = [
  'StripeConnectionError',
  'StripeAPIError',
  'StripeRateLimitError',
];
/** Another request is at work on the same charge, as when a call and the webhook both capture it. */
export const IN_USE = ['lock_timeout', 'idempotency_key_in_use'];
export const ALREADY_HANDLED = [
  'payment_intent_unexpected_state',
  'charge_already_captured',
  'charge_already_refunded',
  'charge_disputed',
  'refund_disputed_payment',
];

/** The SDK refuses a rightly signed thin event with a bare error, which only its message tells apart. */
export function refuseEvent({type, message}: Error & {type?: string}): never {
  throw Object.assign(new Refusal('notAllowed'), {
    type: message.includes('thin event') ? 'thinEvent' : type,
  });
}

/** The live key cannot read a test charge, and only the message tells one from another account's. */
export const isInTestMode = ({code, message}: Error & {code?: string}) =>
  code === 'resource_missing' && message.includes('exists in test mode');

/** For `catch`. The live key also misses a customer who was made with the test key. */
export const unlessMissing = (failure: {code?: string}) =>
  failure.code === 'resource_missing' ? null : Promise.reject(failure);

/** False if Stripe turns down a card or customer that is gone, for which it has no code. A decline is the bank's. */
export const isAccepted = (request: Promise<unknown>) =>
  request.then(
    () => true,
    failure => {
      if (failure.type === 'StripeInvalidRequestError') {
        logFailure('savedCard', failure);
        return false;
      }
      return failure.type === 'StripeCardError' || Promise.reject(failure);
    },
  );
