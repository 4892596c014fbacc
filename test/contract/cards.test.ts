import {randomUUID} from 'node:crypto';
import {setTimeout as pause} from 'node:timers/promises';
import {TEST_CARDS} from '../../dev/standIns/cards/testCards';
import {marketOf} from '../../domain/core/market';
import {MAX_CHARGE_MINOR} from '../../domain/core/money';
import {SECOND} from '../../domain/core/time';
import {priceRange} from '../../domain/directory/price';
import {
  stripeClient,
  stripePayments,
} from '../../functions/src/gateways/stripe';
import {losingEach} from './faultyLine';
import {settingsUnderTest} from './underTest';

jest.mock('firebase-functions/logger');

const settings = settingsUnderTest(() => ({
  STRIPE_SECRET_KEY: 'sk_test_contract',
}));
let cards, stripe;
beforeAll(async () => {
  cards = stripePayments(settings);
  stripe = await stripeClient(settings);
});

async function open(terms = {}) {
  const [currency] = marketOf(settings).currencies;
  const payment = {
    id: randomUUID(),
    currency,
    amountMinor: 20 * priceRange(currency).least,
    ...terms,
  };
  return {...payment, ...(await cards.open(payment))};
}

/** Stands for the phone's card sheet. */
async function paidWith(card) {
  const charge = await open();
  await stripe.paymentIntents
    .confirm(charge.ref, {payment_method: TEST_CARDS[card].method})
    .catch(failure => expect(failure.type).toBe('StripeCardError'));
  return charge;
}

async function captured(card = 'accepted') {
  const charge = await paidWith(card);
  await cards.capture(charge.ref);
  return charge;
}

const stateOf = async ({ref}) => (await cards.read(ref)).state;
const takenFor = async ({ref}) =>
  (await stripe.paymentIntents.retrieve(ref)).amount_received;
const refund = ({id, ref}, key = id, gateway = cards) =>
  gateway.refund(ref, {paymentId: id, key});

const expectOutage = (lost, work) =>
  expect(
    losingEach(lost, settings.STRIPE_API_URL, STRIPE_API_URL =>
      work(stripePayments({...settings, STRIPE_API_URL})),
    ),
  ).rejects.toThrow('paymentsUnavailable');

describe('a charge', () => {
  test('opens as test money, at the least price of each currency that we serve', async () => {
    for (const currency of marketOf(settings).currencies) {
      expect(
        await open({currency, amountMinor: priceRange(currency).least}),
      ).toMatchObject({
        state: 'open',
        livemode: false,
        clientSecret: expect.stringContaining('_secret_'),
      });
    }
    expect(await cards.isLive((await open()).ref)).toBe(false);
  });

  test.each([
    [1, 'amount_too_small'],
    [MAX_CHARGE_MINOR + 1, 'amount_too_large'],
  ])('of %d cents is refused as %s', (amountMinor, code) =>
    expect(open({currency: 'USD', amountMinor})).rejects.toMatchObject({
      code,
      param: 'amount',
    }),
  );

  test.each([
    ['accepted', 'authorised'],
    ['secure', 'open'],
    ['declined', 'declined'],
  ])(
    'with the %s card is %s, takes nothing, and can be cancelled for good',
    async (card, state) => {
      const charge = await paidWith(card);
      expect(await stateOf(charge)).toBe(state);

      await cards.cancel(charge.ref);
      await cards.cancel(charge.ref);
      await cards.capture(charge.ref);
      expect(await stateOf(charge)).toBe('cancelled');
      expect(await takenFor(charge)).toBe(0);
    },
  );

  test('captured twice at once is taken once, and can no longer be cancelled', async () => {
    const charge = await paidWith('accepted');
    await Promise.all([cards.capture(charge.ref), cards.capture(charge.ref)]);
    await cards.cancel(charge.ref);

    expect(await stateOf(charge)).toBe('captured');
    expect(await takenFor(charge)).toBe(charge.amountMinor);
  });

  test.each([
    ['request', 'authorised'],
    ['reply', 'captured'],
  ])(
    'outlives an outage between authorising and capturing: with the %s lost, it reads as %s',
    async (lost, state) => {
      const charge = await paidWith('accepted');
      await expectOutage(lost, cutOff => cutOff.capture(charge.ref));
      expect(await stateOf(charge)).toBe(state);

      await cards.capture(charge.ref);
      expect(await takenFor(charge)).toBe(charge.amountMinor);
    },
  );
});

describe('a refund', () => {
  test('is made once, through a lost reply, the same key and another key', async () => {
    const charge = await captured();
    await expectOutage('reply', cutOff => refund(charge, charge.id, cutOff));
    await refund(charge);
    await refund(charge, randomUUID());

    expect(await cards.readReversals(charge.ref)).toEqual([
      {kind: 'ourRefund', amountMinor: charge.amountMinor, state: 'succeeded'},
    ]);
  });

  test('cannot use the key of another', async () => {
    const [first, second] = await Promise.all([captured(), captured()]);
    await refund(first);
    await expect(refund(second, first.id)).rejects.toMatchObject({
      type: 'StripeIdempotencyError',
    });
  });

  test('returns what one from the dashboard left, and is listed before it', async () => {
    const charge = await captured();
    const amount = charge.amountMinor / 4;
    await stripe.refunds.create({payment_intent: charge.ref, amount});
    await refund(charge);

    expect(await cards.readReversals(charge.ref)).toMatchObject([
      {kind: 'ourRefund', amountMinor: 3 * amount},
      {kind: 'otherRefund', amountMinor: amount},
    ]);
  });

  test('can be pending', async () => {
    const charge = await captured('slowRefund');
    await refund(charge);
    expect(await cards.readReversals(charge.ref)).toMatchObject([
      {state: 'pending'},
    ]);
  });
});

describe('a saved card', () => {
  /** Stands for the phone's card sheet. */
  async function save(card, customer?) {
    const customerRef = customer ?? (await cards.addCustomer());
    const [setup] = (await cards.openSetup(customerRef)).split('_secret_');
    await stripe.setupIntents.confirm(setup, {
      payment_method: TEST_CARDS[card].method,
    });
    const [{ref}] = await cards.listCards(customerRef);
    return {customerRef, cardRef: ref};
  }

  /** No request can answer 3-D Secure, so this goes round the setup. */
  async function attach(card) {
    const customer = await cards.addCustomer();
    const {id} = await stripe.paymentMethods.attach(TEST_CARDS[card].method, {
      customer,
    });
    return {customerRef: customer, cardRef: id};
  }

  test('comes from a payment while that is asked for, and not once it is taken back', async () => {
    const customerRef = await cards.addCustomer();
    for (const [last, saved] of [
      [undefined, []],
      [customerRef, [{brand: 'visa', last4: '4242'}]],
    ]) {
      const {ref} = await open();
      expect(await cards.saveCardOf(ref, customerRef)).toBe(true);
      expect(await cards.saveCardOf(ref, last)).toBe(true);
      await stripe.paymentIntents.confirm(ref, {
        payment_method: TEST_CARDS.accepted.method,
      });
      expect(await cards.listCards(customerRef)).toMatchObject(saved);
    }
  });

  test.each([
    ['accepted', true, 'authorised'],
    ['accepted', false, 'authorised'],
    ['secure', true, 'needsApproval'],
    ['secure', false, 'open'],
    ['declinedOnceSaved', true, 'declined'],
  ])(
    'that is %s, with its holder absent: %s, leaves a charge %s however often it is sent',
    async (card, holderAbsent, state) => {
      const [charge, saved] = await Promise.all([open(), attach(card)]);
      const send = () => cards.authorise(charge.ref, {...saved, holderAbsent});
      expect([await send(), await send()]).toEqual([true, true]);
      expect(await stateOf(charge)).toBe(state);
      expect(await takenFor(charge)).toBe(0);
      expect(await cards.saveCardOf(charge.ref, undefined)).toBe(true);
    },
  );

  test('is listed before older ones, and pays nothing once it is detached', async () => {
    const old = await save('accepted');
    const {customerRef} = old;
    const {cardRef} = await save('declinedOnceSaved', customerRef);
    await cards.detachCard(old.cardRef);
    await cards.detachCard(old.cardRef);

    expect(await cards.listCards(customerRef)).toMatchObject([{ref: cardRef}]);
    const {ref} = await open();
    expect(await cards.authorise(ref, {...old, holderAbsent: true})).toBe(
      false,
    );
  });

  test('goes with its customer, and what it paid can still be captured and refunded', async () => {
    const saved = {...(await save('accepted')), holderAbsent: true};
    const charge = await open();
    await cards.authorise(charge.ref, saved);
    await cards.deleteCustomer(saved.customerRef);
    await cards.deleteCustomer(saved.customerRef);

    expect(await cards.listCards(saved.customerRef)).toBeNull();
    expect(await cards.listCards('cus_unknown')).toBeNull();
    expect(await cards.authorise((await open()).ref, saved)).toBe(false);
    await cards.capture(charge.ref);
    await refund(charge);
    expect(await cards.readReversals(charge.ref)).toMatchObject([
      {amountMinor: charge.amountMinor},
    ]);
  });
});

describe('a webhook', () => {
  /** The processor's own event, which it lists a moment after the fact. */
  async function eventAbout(id, type) {
    for (let tries = 0; tries < 30; tries++) {
      const {data} = await stripe.events.list({type, limit: 100});
      const event = data.find(
        one => one.type === type && one.data.object.id === id,
      );
      if (event) {
        return JSON.stringify(event);
      }
      await pause(SECOND);
    }
    throw new Error(`No ${type} came for ${id}`);
  }

  function receive(payload, signing = {}) {
    const secret = 'whsec_contract';
    const signature = stripe.webhooks.generateTestHeaderString({
      payload,
      secret,
      ...signing,
    });
    return stripePayments({
      ...settings,
      STRIPE_WEBHOOK_SECRET: secret,
    }).paymentIdOfWebhook({
      rawBody: Buffer.from(payload),
      headers: {'stripe-signature': signature},
    });
  }

  test.each([
    ['payment_intent.amount_capturable_updated', 'accepted'],
    ['payment_intent.payment_failed', 'declined'],
  ])(
    'of %s names our payment, unless it is forged or old',
    async (type, card) => {
      const {id, ref} = await paidWith(card);
      const event = await eventAbout(ref, type);

      expect(await receive(event)).toBe(id);
      await expect(receive(event, {secret: 'whsec_another'})).rejects.toThrow(
        'notAllowed',
      );
      await expect(receive(event, {timestamp: 1})).rejects.toThrow(
        'notAllowed',
      );
    },
  );

  test('of a refund from the dashboard leads to our payment', async () => {
    const {id, ref} = await captured();
    const made = await stripe.refunds.create({payment_intent: ref});
    expect(await receive(await eventAbout(made.id, 'refund.created'))).toBe(id);
  });
});

test('a part is refunded once for its key, and the rest after it', async () => {
  const charge = await captured();
  const part = {
    paymentId: charge.id,
    key: `part-${charge.id}`,
    amountMinor: 100,
  };
  await cards.refund(charge.ref, part);
  await cards.refund(charge.ref, part);
  await refund(charge);
  const amounts = (await cards.readReversals(charge.ref)).map(
    ({amountMinor}) => amountMinor,
  );
  expect(amounts).toEqual([(await takenFor(charge)) - 100, 100]);
});
