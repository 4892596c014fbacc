import {setTimeout as pause} from 'node:timers/promises';
import type Stripe from 'stripe';
import {z} from 'zod';
import {idSchema} from '../../../domain/core/id';
import {SECOND} from '../../../domain/core/time';
import type {Reversal} from '../../../domain/payments/reversals';
import type {CardSummary} from '../../../domain/payments/savedCard';
import {Refusal} from '../../../domain/refusal';
import type {Charge, PaymentGateway} from '../core/gateways';
import {logFailure} from '../core/log';
import {once} from '../core/once';
import type {Settings} from '../core/settings';

const CHARGE_STATES: Record<string, Charge['state']> = {
  requires_capture: 'authorised',
  succeeded: 'captured',
  canceled: 'cancelled',
};

const REFUND_STATES: Record<string, Reversal['state']> = {
  succeeded: 'succeeded',
  failed: 'failed',
  canceled: 'failed',
};

/** The `warning_` ones are a bank's inquiries, which move no money. */
const DISPUTE_STATES: Record<string, Reversal['state']> = {
  lost: 'succeeded',
  won: 'failed',
  warning_needs_response: 'failed',
  warning_under_review: 'failed',
  warning_closed: 'failed',
};

const OUTAGES = [
  'StripeConnectionError',
  'StripeAPIError',
  'StripeRateLimitError',
];
/** Another request is at work on the same charge, as when a call and the webhook both capture it. */
const IN_USE = ['lock_timeout', 'idempotency_key_in_use'];
const MOST_TRIES = 4;
const ALREADY_HANDLED = [
  'payment_intent_unexpected_state',
  'charge_already_captured',
  'charge_already_refunded',
  'charge_disputed',
  'refund_disputed_payment',
];

/** Our intents and refunds both carry the payment's id, and nothing else about the session. */
const ours = z.object({metadata: z.object({paymentId: idSchema})});

const paymentIdOf = (object: unknown) =>
  ours.safeParse(object).data?.metadata.paymentId;

/** A dispute, or a refund made in the dashboard, names only its intent. */
const aboutIntent = z.object({payment_intent: z.string()});

function stateOf(intent: Stripe.PaymentIntent): Charge['state'] {
  const {status, last_payment_error: error} = intent;
  if (status !== 'requires_payment_method' || !error) {
    return CHARGE_STATES[status] ?? 'open';
  }
  return [error.code, error.decline_code].includes('authentication_required')
    ? 'needsApproval'
    : 'declined';
}

const summaryOf = ({id, card}: Stripe.PaymentMethod): CardSummary[] =>
  card
    ? [
        {
          ref: id,
          brand: card.brand,
          last4: card.last4,
          expiryMonth: card.exp_month,
          expiryYear: card.exp_year,
        },
      ]
    : [];

const chargeOf = (intent: Stripe.PaymentIntent): Charge => ({
  ref: intent.id,
  clientSecret: z.string().parse(intent.client_secret),
  state: stateOf(intent),
  livemode: intent.livemode,
});

const reversalOfRefund = (refund: Stripe.Refund): Reversal => ({
  kind: paymentIdOf(refund) ? 'ourRefund' : 'otherRefund',
  amountMinor: refund.amount,
  state: REFUND_STATES[refund.status ?? ''] ?? 'pending',
});

function reversalOfDispute(dispute: Stripe.Dispute): Reversal {
  const {amount, status, balance_transactions: movements} = dispute;
  // A dispute is prevented either by blocking it or by paying the cardholder.
  const prevented = movements.length > 0 ? 'succeeded' : 'failed';
  return {
    kind: 'dispute',
    amountMinor: amount,
    state:
      status === 'prevented'
        ? prevented
        : (DISPUTE_STATES[status] ?? 'pending'),
  };
}

export async function stripeClient(settings: Settings): Promise<Stripe> {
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
}

/** The SDK refuses a rightly signed thin event with a bare error, which only its message tells apart. */
function refuseEvent({type, message}: Error & {type?: string}): never {
  throw Object.assign(new Refusal('notAllowed'), {
    type: message.includes('thin event') ? 'thinEvent' : type,
  });
}

/** The live key cannot read a test charge, and only the message tells one from another account's. */
const isInTestMode = ({code, message}: Error & {code?: string}) =>
  code === 'resource_missing' && message.includes('exists in test mode');

/** For `catch`. The live key also misses a customer who was made with the test key. */
export const unlessMissing = (failure: {code?: string}) =>
  failure.code === 'resource_missing' ? null : Promise.reject(failure);

/** False if Stripe turns down a card or customer that is gone, for which it has no code. A decline is the bank's. */
const isAccepted = (request: Promise<unknown>) =>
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

export function stripePayments(settings: Settings): PaymentGateway {
  const client = once(() => stripeClient(settings));

  async function ask<Answer>(request: (stripe: Stripe) => Promise<Answer>) {
    for (let tries = 1; ; tries++) {
      try {
        return await request(await client());
      } catch (failure) {
        const {type, code} = Object(failure);
        if (IN_USE.includes(code) && tries < MOST_TRIES) {
          await pause(100 * tries);
        } else if (OUTAGES.includes(type)) {
          logFailure('stripe', failure);
          throw new Refusal('paymentsUnavailable');
        } else {
          throw failure;
        }
      }
    }
  }

  async function order(request: (stripe: Stripe) => Promise<unknown>) {
    try {
      await ask(request);
    } catch (failure) {
      if (!ALREADY_HANDLED.includes(Object(failure).code)) {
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

    isLive: ref =>
      ask(({paymentIntents}) => paymentIntents.retrieve(ref)).then(
        ({livemode}) => livemode,
        failure => (isInTestMode(failure) ? false : Promise.reject(failure)),
      ),

    capture: ref => order(({paymentIntents}) => paymentIntents.capture(ref)),

    cancel: ref => order(({paymentIntents}) => paymentIntents.cancel(ref)),

    refund: (ref, {paymentId, key, amountMinor}) =>
      order(({refunds}) =>
        refunds.create(
          {payment_intent: ref, amount: amountMinor, metadata: {paymentId}},
          {idempotencyKey: key},
        ),
      ),

    addCustomer: async () =>
      (await ask(({customers}) => customers.create())).id,

    async deleteCustomer(customer) {
      await ask(({customers}) => customers.del(customer)).catch(unlessMissing);
    },

    async openSetup(customer) {
      const setup = await ask(({setupIntents}) =>
        setupIntents.create({
          customer,
          usage: 'off_session',
          allowed_payment_method_types: ['card'],
        }),
      );
      return z.string().parse(setup.client_secret);
    },

    listCards: customer =>
      ask(async ({customers}) => {
        if ((await customers.retrieve(customer)).deleted) {
          return null;
        }
        const {data} = await customers.listPaymentMethods(customer, {
          limit: 100,
        });
        return data.flatMap(summaryOf);
      }).catch(unlessMissing),

    async detachCard(card) {
      await isAccepted(ask(({paymentMethods}) => paymentMethods.detach(card)));
    },

    saveCardOf: (ref, customer) =>
      isAccepted(
        order(({paymentIntents}) =>
          paymentIntents.update(ref, {
            customer,
            setup_future_usage: customer ? 'off_session' : '',
          }),
        ),
      ),

    authorise: (ref, {customerRef, cardRef, holderAbsent}) =>
      isAccepted(
        order(async ({paymentIntents}) => {
          await paymentIntents.update(ref, {customer: customerRef});
          await paymentIntents.confirm(ref, {
            payment_method: cardRef,
            ...(holderAbsent
              ? {off_session: true}
              : {use_stripe_sdk: true, return_url: 'amaina://stripe-redirect'}),
          });
        }),
      ),

    async readReversals(ref) {
      const ofCharge = {payment_intent: ref, limit: 100};
      const [refunds, disputes] = await ask(stripe =>
        Promise.all([
          stripe.refunds.list(ofCharge),
          stripe.disputes.list(ofCharge),
        ]),
      );
      return [
        ...refunds.data.map(reversalOfRefund),
        ...disputes.data.map(reversalOfDispute),
      ];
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
        .catch(refuseEvent);
      const {object} = event.data;
      const ref = aboutIntent.safeParse(object).data?.payment_intent;
      return paymentIdOf(
        ref
          ? await ask(({paymentIntents}) => paymentIntents.retrieve(ref))
          : object,
      );
    },
  };
}
