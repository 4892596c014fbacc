import type Stripe from 'stripe';
import {z} from 'zod';
import {idSchema} from '../../../domain/id';
import {Refusal} from '../../../domain/refusal';
import {SECOND} from '../../../domain/time';
import {logFailure} from '../core/log';
import {once} from '../core/once';
import type {Settings} from '../core/settings';
import type {Charge, PaymentGateway, RefundState} from './payments';

const CHARGE_STATES: Record<string, Charge['state']> = {
  requires_capture: 'authorised',
  succeeded: 'captured',
  canceled: 'cancelled',
};

const REFUND_STATES: Record<string, RefundState> = {
  succeeded: 'succeeded',
  failed: 'failed',
  canceled: 'failed',
};

const OUTAGES = [
  'StripeConnectionError',
  'StripeAPIError',
  'StripeRateLimitError',
];
const MOVED_ON = ['payment_intent_unexpected_state', 'charge_already_refunded'];

/** Our intents and refunds both carry the payment's id, and nothing else about the session. */
const ours = z.object({metadata: z.object({paymentId: idSchema})});

const chargeOf = (intent: Stripe.PaymentIntent): Charge => ({
  ref: intent.id,
  clientSecret: z.string().parse(intent.client_secret),
  state:
    intent.status === 'requires_payment_method' && intent.last_payment_error
      ? 'declined'
      : (CHARGE_STATES[intent.status] ?? 'open'),
});

export function stripePayments(settings: Settings): PaymentGateway {
  const client = once(async () => {
    const {default: Client} = await import('stripe');
    const {hostname, port, protocol} = new URL(settings.STRIPE_API_URL);
    return new Client(settings.STRIPE_SECRET_KEY, {
      host: hostname,
      port: port || undefined,
      protocol: protocol === 'http:' ? 'http' : 'https',
      timeout: 10 * SECOND,
      maxNetworkRetries: 1,
      telemetry: false,
    });
  });

  async function ask<Answer>(request: (stripe: Stripe) => Promise<Answer>) {
    try {
      return await request(await client());
    } catch (failure) {
      if (!OUTAGES.includes(Object(failure).type)) {
        throw failure;
      }
      logFailure('stripe', failure);
      throw new Refusal('paymentsUnavailable');
    }
  }

  async function order(request: (stripe: Stripe) => Promise<unknown>) {
    try {
      await ask(request);
    } catch (failure) {
      if (!MOVED_ON.includes(Object(failure).code)) {
        throw failure;
      }
    }
  }

  return {
    open: ({id, amountMinor, currency}) =>
      ask(({paymentIntents}) =>
        paymentIntents.create({
          amount: amountMinor,
          currency: currency.toLowerCase(),
          capture_method: 'manual',
          allowed_payment_method_types: ['card'],
          metadata: {paymentId: id},
        }),
      ).then(chargeOf),

    read: ref =>
      ask(({paymentIntents}) => paymentIntents.retrieve(ref)).then(chargeOf),

    capture: ref => order(({paymentIntents}) => paymentIntents.capture(ref)),

    cancel: ref => order(({paymentIntents}) => paymentIntents.cancel(ref)),

    refund: (ref, {paymentId, key}) =>
      order(({refunds}) =>
        refunds.create(
          {payment_intent: ref, metadata: {paymentId}},
          {idempotencyKey: key},
        ),
      ),

    async readRefunds(ref) {
      const {data} = await ask(({refunds}) =>
        refunds.list({payment_intent: ref, limit: 100}),
      );
      return data.map(({status}) => REFUND_STATES[status ?? ''] ?? 'pending');
    },

    async paymentIdOfWebhook({rawBody, headers}) {
      const event = await (
        await client()
      ).webhooks
        .constructEventAsync(
          rawBody,
          headers['stripe-signature'] ?? '',
          settings.STRIPE_WEBHOOK_SECRET,
        )
        .catch(() => Promise.reject(new Refusal('notAllowed')));
      return ours.safeParse(event.data.object).data?.metadata.paymentId;
    },
  };
}
