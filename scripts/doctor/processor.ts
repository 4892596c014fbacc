import type Stripe from 'stripe';
import {marketOf} from '../../domain/core/market';
import {FUNCTIONS_REGION} from '../../domain/core/serverCall';
import {DAY, MINUTE, SECOND} from '../../domain/core/time';
import type {Context} from '../../functions/src/core/context';
import {stripeClient} from '../../functions/src/gateways/stripe';
import {unlessMissing} from '../../functions/src/gateways/stripeFailures';
import {Fault, type Check} from './check';

export const WEBHOOK_EVENTS = [
  'payment_intent.amount_capturable_updated',
  'payment_intent.payment_failed',
  'refund.created',
  'refund.updated',
  'refund.failed',
  'charge.dispute.created',
  'charge.dispute.updated',
  'charge.dispute.closed',
] satisfies Stripe.Event.Type[];

const remedy =
  'Check STRIPE_SECRET_KEY against the dashboard’s API keys, and see status.stripe.com.';

export const processor: Check = {
  name: 'Card processor',
  remedy,
  async run({settings}) {
    const stripe = await stripeClient(settings);
    const account = await stripe.accounts.retrieveCurrent();
    const isLive = settings.STRIPE_SECRET_KEY.includes('_live_');
    if (isLive && !account.charges_enabled) {
      throw new Fault(
        'The account may not take payments.',
        'Finish its activation in Stripe’s dashboard, and answer any request shown there.',
      );
    }
    return `an account in ${account.country}, in ${isLive ? 'live' : 'test'} mode`;
  },
};

/** Each request names something that does not exist, so a key that may make it changes nothing. */
export const savedCards: Check = {
  name: 'Saved cards',
  remedy:
    'A restricted STRIPE_SECRET_KEY needs write access to Customers, PaymentMethods and SetupIntents.',
  async run({settings}) {
    const stripe = await stripeClient(settings);
    await Promise.all(
      [
        stripe.customers.del('cus_doctor'),
        stripe.paymentMethods.detach('pm_doctor'),
        stripe.setupIntents.create({customer: 'cus_doctor'}),
      ].map(request => request.catch(unlessMissing)),
    );
    return 'the key may save and remove them';
  },
};

export const currencies: Check = {
  name: 'Currencies',
  remedy,
  async run({settings}) {
    const stripe = await stripeClient(settings);
    const {country = ''} = await stripe.accounts.retrieveCurrent();
    const {supported_payment_currencies: supported} =
      await stripe.countrySpecs.retrieve(country);
    const served = marketOf(settings).currencies;
    const lacking = served.filter(
      code => !supported.includes(code.toLowerCase()),
    );
    if (lacking.length > 0) {
      throw new Fault(
        `An account in ${country} cannot charge in ${lacking.join(', ')}.`,
        'Leave them out of CHARGE_CURRENCIES.',
      );
    }
    return served.join(', ');
  },
};

/** The address of the enabled webhook that sends this project all that it needs. */
async function findWebhook(stripe: Stripe, projectId: string) {
  const expected = `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net/paymentWebhook`;
  const {data} = await stripe.v2.core.eventDestinations.list({
    include: ['webhook_endpoint.url'],
    limit: 100,
  });
  const address = new RegExp(`[-/]${projectId}[./].*/paymentWebhook$`);
  const ours = data.filter(
    ({status, webhook_endpoint: endpoint}) =>
      status === 'enabled' && address.test(endpoint?.url ?? ''),
  );
  if (ours.some(({event_payload: payload}) => payload === 'thin')) {
    throw new Fault(
      'A webhook sends thin events, which the server refuses.',
      'Replace it with one whose payload style is Snapshot, and set STRIPE_WEBHOOK_SECRET to that one’s secret.',
    );
  }
  const {enabled_events: sent = [], webhook_endpoint: endpoint} = ours[0] ?? {};
  if (!endpoint?.url) {
    throw new Fault(
      `No enabled webhook has the address ${expected}.`,
      'Add or enable one in Stripe’s dashboard, in the same mode as STRIPE_SECRET_KEY.',
    );
  }
  const unsent = WEBHOOK_EVENTS.filter(type => !sent.includes(type));
  if (unsent.length > 0 && !sent.includes('*')) {
    throw new Fault(
      `The webhook does not send ${unsent.join(', ')}.`,
      'Add those events to it in Stripe’s dashboard.',
    );
  }
  return endpoint.url;
}

/** The event names no payment, so the server checks its signature and does nothing. */
async function sendEmptyEvent(stripe: Stripe, url: string, secret: string) {
  const payload = JSON.stringify({object: 'event', data: {object: {}}});
  const {ok, status} = await fetch(url, {
    method: 'POST',
    body: payload,
    headers: {
      'content-type': 'application/json',
      'stripe-signature': stripe.webhooks.generateTestHeaderString({
        payload,
        secret,
      }),
    },
  }).catch(() => ({ok: false, status: 'silence'}));
  if (!ok) {
    throw new Fault(
      `${url} answered a signed event with ${status}.`,
      status === 400
        ? 'Give the server and this shell the same STRIPE_WEBHOOK_SECRET, and deploy the functions again.'
        : 'Deploy the functions. `npx firebase functions:log` names any setting that they lack.',
    );
  }
}

/** Stripe never shows a webhook's secret again, so only its own deliveries prove that ours is that one. */
async function requireDeliveries(stripe: Stripe, {now}: Context) {
  const ago = (time: number) => Math.floor((now() - time) / SECOND);
  const {data} = await stripe.events.list({
    delivery_success: false,
    types: WEBHOOK_EVENTS,
    created: {gt: ago(DAY), lt: ago(2 * MINUTE)},
    limit: 1,
  });
  if (data[0]) {
    throw new Fault(
      `Stripe could not deliver ${data[0].id}.`,
      'Read the answer in the dashboard’s event deliveries. After a 400, set STRIPE_WEBHOOK_SECRET to the webhook’s secret, deploy, and resend the event.',
    );
  }
}

export const webhook: Check = {
  name: 'Webhook',
  remedy,
  async run(context) {
    const {settings, auth} = context;
    const stripe = await stripeClient(settings);
    const projectId =
      auth.app.options.projectId ?? process.env.GOOGLE_CLOUD_PROJECT;
    const url = await findWebhook(stripe, projectId ?? '<project id>');
    await sendEmptyEvent(stripe, url, settings.STRIPE_WEBHOOK_SECRET);
    await requireDeliveries(stripe, context);
    return `${url} takes signed snapshot events`;
  },
};
