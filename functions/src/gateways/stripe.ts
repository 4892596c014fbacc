import {setTimeout as pause} from 'node:timers/promises';
import type Stripe from 'stripe';
import {z} from 'zod';
import {SECOND} from '../../../domain/core/time';
import {Refusal} from '../../../domain/refusal';
import type {PaymentGateway} from '../core/gateways';
import {logFailure} from '../core/log';
import {once} from '../core/once';
import type {Settings} from '../core/settings';
import {
  ALREADY_HANDLED,
  IN_USE,
  OUTAGES,
  isAccepted,
  isInTestMode,
  refuseEvent,
  unlessMissing,
} from './stripeFailures';
import {
  aboutIntent,
  chargeOf,
  paymentIdOf,
  reversalOfDispute,
  reversalOfRefund,
  cardSummaryOf,
} from './stripeObjects';

const MOST_TRIES = 4;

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
        return data.flatMap(cardSummaryOf);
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
