import {signedWebhook} from '../../../dev/standIns/cards/webhooks';
import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {issueReceipt} from '../../../functions/src/payments/charges/receipts';
import {paymentWebhook} from '../../../functions/src/payments/charges/webhook';
import {withdrawListing} from '../../../functions/src/directory/rows';
import {payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

jest.mock('firebase-functions/logger');

const world = worldPerTest();
const pay = payingIn(world);
const SLOT = START + 2 * DAY + HOUR;
const CHARGED = {status: 'succeeded', amount_received: 12_000_000};
const NOT_CHARGED = {status: 'canceled', amount_received: 0};
let ana, ben, sara;

beforeEach(async () => {
  [ana, ben, sara] = await Promise.all([
    world.patient(),
    world.patient({language: 'en'}),
    world.therapist(),
  ]);
});

describe('paying', () => {
  test.each([
    [35_000, 'CLP', '35,000\u00a0CLP'],
    [12_000_000, 'COP', '120,000\u00a0COP'],
    [4500, 'EUR', '45\u00a0EUR'],
  ])(
    '%i %s is charged as it is and shown as %s',
    async (priceMinor, currency, shown) => {
      await pay.book(
        ben,
        await world.therapist({listing: {priceMinor, currency}}),
        SLOT,
      );
      await pay.sweep();

      expect(pay.intents()).toMatchObject([
        {amount_received: priceMinor, currency: currency.toLowerCase()},
      ]);
      expect(world.standIns.mail.state.inbox[0].text).toContain(
        `Total paid: ${shown}`,
      );
    },
  );

  test('a declined card frees the slot at once', async () => {
    const hold = await pay.authorise(ana, sara, SLOT, 'declined');

    await expect(pay.confirm(hold)).rejects.toThrow('cardDeclined');
    expect(await pay.isFree(sara, SLOT)).toBe(true);
    expect(pay.intents()).toMatchObject([NOT_CHARGED]);
  });

  test('3-D Secure keeps the hold until the bank answers', async () => {
    const hold = await pay.authorise(ana, sara, SLOT, 'secure');
    await expect(pay.confirm(hold)).rejects.toThrow('paymentIncomplete');

    await pay.challenge(await pay.start(hold), true);
    await pay.confirm(hold);
    expect(pay.intents()).toMatchObject([CHARGED]);
  });

  test('when the charge succeeds, its reply is lost and the app retries, there is one charge and one booking', async () => {
    const hold = await pay.authorise(ana, sara, SLOT);
    world.standIns.broken.add('cardRepliesLost');
    await expect(pay.confirm(hold)).rejects.toThrow('paymentsUnavailable');
    world.standIns.broken.clear();
    world.clock.now += HOUR;
    expect(await pay.isFree(sara, SLOT)).toBe(false);

    const [secret] = await Promise.all([
      pay.start(hold),
      pay.confirm(hold),
      pay.deliverWebhooks(),
    ]);
    expect(secret).toBeNull();
    expect(pay.intents()).toMatchObject([CHARGED]);
    expect(await world.list('bookings')).toMatchObject([{status: 'confirmed'}]);
    expect(await world.list('earnings')).toMatchObject([{sessions: 1}]);
  });

  test('nobody is charged for a therapist who was unlisted during the checkout', async () => {
    const hold = await pay.authorise(ana, sara, SLOT);
    await withdrawListing(world.context, sara.id);

    await expect(pay.confirm(hold)).rejects.toThrow('therapistUnavailable');
    expect(pay.intents()).toMatchObject([NOT_CHARGED]);
  });

  test.each([
    ['the webhook', () => pay.deliverWebhooks()],
    ['the sweep', () => pay.sweep()],
  ])(
    '%s confirms a payment that the app never confirmed',
    async (_, finish) => {
      const hold = await pay.authorise(ana, sara, SLOT);
      await finish();

      expect(await pay.booking(hold)).toMatchObject({status: 'confirmed'});
      expect(pay.intents()).toMatchObject([CHARGED]);
    },
  );

  test('a capture that an outage delays past the start is called off', async () => {
    const hold = await pay.authorise(ana, sara, SLOT);
    jest
      .spyOn(world.context.cards, 'capture')
      .mockRejectedValueOnce(new Error('crash'));
    await expect(pay.confirm(hold)).rejects.toThrow('crash');
    world.clock.now = SLOT + MINUTE;
    await pay.sweep();

    expect(pay.intents()).toMatchObject([NOT_CHARGED]);
    expect(await pay.booking(hold)).toBeUndefined();
  });

  test('a webhook that is unsigned, altered or old is refused, and one about something else is ignored', async () => {
    const hold = await pay.authorise(ana, sara, SLOT);
    const [event] = world.standIns.cards.outbox;

    for (const request of [
      {...signedWebhook(event), headers: {}},
      {...signedWebhook(event), rawBody: Buffer.from(`${event} `)},
      signedWebhook(event, Date.now() - 6 * MINUTE),
    ]) {
      await expect(paymentWebhook.run(world.context, request)).rejects.toThrow(
        'notAllowed',
      );
    }
    await pay.deliver(event.replace('paymentId', 'orderId'));
    expect(await pay.booking(hold)).toMatchObject({status: 'held'});
  });
});

describe('receipts', () => {
  test('are numbered without gaps and mailed once, in the patient’s language, without the therapist’s name', async () => {
    const paid = await Promise.all([
      pay.book(ana, sara, SLOT),
      pay.book(ben, sara, SLOT + HOUR),
    ]);
    await Promise.all(
      [...paid, ...paid].map(({bookingId}) =>
        issueReceipt(world.context, bookingId),
      ),
    );
    world.clock.now += DAY;
    await pay.sweep();

    const numbers = (await world.list('payments')).map(
      ({receiptNumber}) => receiptNumber,
    );
    expect(numbers.sort()).toEqual(['AM-2027-000001', 'AM-2027-000002']);
    const {inbox} = world.standIns.mail.state;
    expect(inbox).toHaveLength(2);
    const {subject, text} = inbox.find(({to}) => to === ana.email);
    expect(subject).toBe(
      `Tu recibo de Amaina ${(await pay.payment(paid[0])).receiptNumber}`,
    );
    expect(text).toContain('3 feb 2027, 08:00 (Bogotá)');
    expect(text).not.toContain(sara.displayName);
  });

  test('one that the mail server refused is sent later, with the same number', async () => {
    world.standIns.broken.add('mailDown');
    await pay.book(ana, sara, SLOT);
    await expect(pay.sweep()).rejects.toThrow();
    world.standIns.broken.clear();
    world.clock.now += 10 * MINUTE;
    await pay.sweep();

    expect(world.standIns.mail.state.inbox).toMatchObject([
      {subject: 'Tu recibo de Amaina AM-2027-000001'},
    ]);
  });
});
