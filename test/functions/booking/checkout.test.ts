import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {grantConsents} from '../../../functions/src/account/consents';
import {withdrawConsent} from '../../../functions/src/account/withdrawConsent';
import {releaseHold} from '../../../functions/src/booking/holds';
import {mailUnreadNotices} from '../../../functions/src/notices/mail';
import {announceBooking} from '../../../functions/src/notices/sessions';
import {quoteAccountClosure} from '../../../functions/src/privacy/accountClosureTerms';
import {continuingIn} from '../../support/continuing';
import {overtakenBy} from '../../support/interleave';
import {payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

jest.mock('firebase-functions/logger');

const world = worldPerTest();
const pay = payingIn(world);
const care = continuingIn(world);
/** Too near for a refund on the usual terms. */
const SOON = START + 3 * HOUR;
const LATER = SOON + 3 * DAY;
const CHARGED = {status: 'succeeded'};
const NOT_CHARGED = {status: 'canceled', amount_received: 0};
let ana, sara;

beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
});

const release = ({bookingId}) => world.call(releaseHold, ana, {bookingId});
const lapse = async () => {
  world.clock.now += 11 * MINUTE;
};

/** The patient's card is accepted, and their app gets no answer. */
async function payInto(fault, startAt = SOON, plan) {
  const hold = await pay.authorise(ana, sara, startAt, 'accepted', plan);
  world.standIns.broken.add(fault);
  await expect(pay.confirm(hold)).rejects.toThrow('paymentsUnavailable');
  world.standIns.broken.add('cardsDown');
  return hold;
}

function recover() {
  world.standIns.broken.clear();
  return Promise.all([pay.deliverWebhooks(), pay.sweep()]);
}

async function agreePlan() {
  await world.session(ana, sara, START + DAY + HOUR);
  return care.agree(sara, ana, LATER);
}

test('an abandoned checkout is never charged', async () => {
  const takeAnother = () => pay.hold(ana, sara, SOON + HOUR);
  for (const leave of [release, lapse, takeAnother]) {
    const hold = await payInto('cardsDown');
    await leave(hold);
    expect(await pay.isFree(sara, SOON)).toBe(true);
    await recover();

    await expect(pay.confirm(hold)).rejects.toThrow('holdExpired');
    expect(pay.intents().at(-1)).toMatchObject(NOT_CHARGED);
  }

  await pay.book(ana, sara, SOON + HOUR);
  expect(await world.list('bookings')).toMatchObject([{startAt: SOON + HOUR}]);
  expect(pay.intents().filter(intent => intent.amount_received)).toHaveLength(
    1,
  );
});

test('a lapsed hold is known to be unpaid while the processor is still down', async () => {
  const hold = await payInto('cardsDown');
  await lapse();

  await expect(pay.confirm(hold)).rejects.toThrow('holdExpired');
  expect((await pay.payment(hold)).status).toBe('failed');
});

test('a plan keeps the hour of an abandoned checkout, which can be paid for again', async () => {
  const plan = await agreePlan();
  await release(await payInto('cardsDown', LATER, plan));
  await recover();
  expect(await pay.isFree(sara, LATER)).toBe(false);

  await pay.book(ana, sara, LATER, 'accepted', plan);
  expect(pay.intents().slice(-2)).toMatchObject([NOT_CHARGED, CHARGED]);
});

describe('a capture that never reached the processor', () => {
  let hold;
  beforeEach(async () => {
    hold = await pay.authorise(ana, sara, SOON);
    jest
      .spyOn(world.context.cards, 'capture')
      .mockRejectedValueOnce(new Error('crash'));
    await expect(pay.confirm(hold)).rejects.toThrow('crash');
  });
  async function releaseInOutage() {
    world.standIns.broken.add('cardsDown');
    await expect(release(hold)).rejects.toThrow('paymentsUnavailable');
    world.standIns.broken.clear();
  }

  test.each([
    ['the patient has left', () => releaseInOutage().then(pay.sweep)],
    ['the hold has lapsed', () => lapse().then(pay.sweep)],
    [
      'the patient leaves during the sweep',
      () => payingIn(overtakenBy(world, releaseInOutage)).sweep(),
    ],
  ])('is not sent again if %s', async (_, leaveAndSweep) => {
    await leaveAndSweep();

    expect(pay.intents()).toMatchObject([NOT_CHARGED]);
    expect(await pay.isFree(sara, SOON)).toBe(true);
  });
});

describe('a session that is confirmed late', () => {
  test.each([
    ['an outage within its hold', 'cardsDown', async () => {}],
    ['a lost reply, and the patient has left', 'cardRepliesLost', release],
    ['a lost reply, and the hold has lapsed', 'cardRepliesLost', lapse],
  ])('after %s, can be cancelled free', async (_, fault, meanwhile) => {
    const hold = await payInto(fault);
    await Promise.allSettled([meanwhile(hold)]);
    await recover();

    world.clock.now = SOON - 1;
    expect((await world.call(quoteAccountClosure, ana)).sessions).toMatchObject(
      [{refunded: true}],
    );
    expect(await pay.cancel(ana, hold)).toBe(hold.priceMinor);
    expect(pay.refunds()).toMatchObject([{amount: hold.priceMinor}]);
  });

  test('is announced to its patient, with the way out', async () => {
    const {bookingId} = await payInto('cardsDown');
    await recover();
    await announceBooking.run(world.context, bookingId);
    await mailUnreadNotices.run(world.context);

    expect(world.standIns.mail.state.inbox).toContainEqual(
      expect.objectContaining({
        to: ana.email,
        text: expect.stringContaining('cancélala gratis'),
      }),
    );
  });

  test('is refunded unasked once it is too late to come', async () => {
    const hold = await payInto('cardRepliesLost');
    world.clock.now = SOON - 10 * MINUTE;
    await recover();

    await expect(pay.confirm(hold)).rejects.toThrow('paymentRefunded');
    expect((await pay.booking(hold)).status).toBe('refunded');
    expect(pay.refunds()).toMatchObject([{amount: hold.priceMinor}]);
    expect(await world.list('earnings')).toMatchObject([{netMinor: 0}]);
    expect(await world.list('checkouts')).toEqual([]);
  });

  test('is not one whose outage was over before its card', async () => {
    const hold = await pay.hold(ana, sara, SOON);
    await pay.start(hold);
    world.standIns.broken.add('cardsDown');
    await expect(pay.sweep()).rejects.toThrow('paymentsUnavailable');
    world.standIns.broken.clear();
    await pay.book(ana, sara, SOON);

    expect(await pay.cancel(ana, hold)).toBe(0);
  });
});

describe('a consent that is withdrawn during a hold', () => {
  const withdraw = (purpose = 'remoteCare') =>
    world.call(withdrawConsent, ana, {purpose});

  test('keeps the card sheet shut until it is given again', async () => {
    const hold = await pay.hold(ana, sara, SOON);
    await withdraw('healthData');
    await expect(pay.start(hold)).rejects.toThrow('consentMissing');
    expect(pay.intents()).toEqual([]);

    await world.call(grantConsents, ana, {
      versions: {healthData: 1},
      language: 'es',
    });
    await pay.book(ana, sara, SOON);
    expect((await pay.booking(hold)).status).toBe('confirmed');
  });

  test.each([
    ['app', hold => pay.confirm(hold)],
    ['webhook', () => pay.deliverWebhooks()],
    ['sweep', () => pay.sweep()],
  ])('stops the %s from charging a card', async (_, settle) => {
    const hold = await pay.authorise(ana, sara, SOON);
    await withdraw();
    await Promise.allSettled([settle(hold)]);

    await expect(pay.confirm(hold)).rejects.toThrow('consentMissing');
    expect(pay.intents()).toMatchObject([NOT_CHARGED]);
    expect(await pay.isFree(sara, SOON)).toBe(true);
  });

  test('wins against a payment that had already read it', async () => {
    const hold = await pay.authorise(ana, sara, SOON);
    const overtaken = payingIn(overtakenBy(world, withdraw));

    await expect(overtaken.confirm(hold)).rejects.toThrow('consentMissing');
    expect(pay.intents()).toMatchObject([NOT_CHARGED]);
  });

  test('stops the payment of a plan’s hour, and the accepting of a plan', async () => {
    const plan = await agreePlan();
    const hold = await pay.authorise(ana, sara, LATER, 'accepted', plan);
    const another = await care.propose(sara, ana, LATER + HOUR);
    await withdraw();

    await expect(pay.confirm(hold)).rejects.toThrow('consentMissing');
    await expect(care.accept(ana, another)).rejects.toThrow('consentMissing');
    expect(pay.intents().at(-1)).toMatchObject(NOT_CHARGED);
  });
});
