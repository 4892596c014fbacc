import {FieldValue} from 'firebase-admin/firestore';
import {receiptStatusOf} from '../../../domain/payments/payment';
import {shareStatusOf} from '../../../domain/payments/earnings/shareStatus';
import {DAY, HOUR} from '../../../domain/core/time';
import {listFailedRefunds} from '../../../functions/src/payments/charges/failedRefunds';
import {onBookingEnd} from '../../../functions/src/booking/onBookingEnd';
import {gatherBatch} from '../../../functions/src/payments/earnings/gatherPayouts';
import {markPayouts} from '../../../functions/src/payments/earnings/markPayouts';
import {savePayoutDetails} from '../../../functions/src/payments/earnings/payoutDetails';
import {transfersOf} from '../../../functions/src/payments/earnings/transfers';
import {announceBooking} from '../../../functions/src/notices/sessions';
import {isOwedMoney} from '../../../functions/src/privacy/creditors';
import {earningsOwed} from '../../../functions/src/privacy/accountClosureTerms';
import {MEETING, attend} from '../../support/attending';
import {continuingIn} from '../../support/continuing';
import {onPayday} from '../../support/payouts';
import {BANK_ACCOUNT, payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

jest.mock('firebase-functions/logger');

const world = worldPerTest();
const pay = payingIn(world);
const SLOT = START + 25 * HOUR;
const PRICE = 12_000_000;
const SHARE = 10_200_000;
let ana, sara;

beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
});

const chargeOf = ({bookingId}) =>
  pay.intents().find(({metadata}) => metadata.paymentId === bookingId).id;
const refundOutside = (session, amount) =>
  world.standIns.cards.refund({payment_intent: chargeOf(session), amount});
const dispute = (session, ...state) =>
  world.standIns.cards.dispute(chargeOf(session), ...state);

/** Each new event comes twice, the newest first, all at once. */
function hear() {
  const events = world.standIns.cards.outbox.splice(0).reverse();
  return Promise.all([...events, ...events].map(pay.deliver));
}

const standing = async session => receiptStatusOf(await pay.payment(session));
const share = async session =>
  shareStatusOf(await pay.payment(session), world.clock.now);
const month = async () => (await world.list('earnings'))[0];

/** A late cancellation earns at once. */
async function earn() {
  const session = await pay.book(ana, sara, world.clock.now + HOUR);
  await pay.cancel(ana, session);
  return session;
}

describe('before the session', () => {
  let session;
  beforeEach(async () => {
    session = await pay.book(ana, sara, SLOT);
  });

  test('a full refund cancels it, frees the hour and tells both people', async () => {
    refundOutside(session);
    await hear();
    await announceBooking.run(world.context, session.bookingId);

    expect(await pay.booking(session)).toMatchObject({
      status: 'refunded',
      cancellation: {by: 'processor'},
    });
    expect(await standing(session)).toBe('refunded');
    expect(pay.refunds()).toHaveLength(1);
    expect(await pay.isFree(sara, SLOT)).toBe(true);
    expect(await month()).toMatchObject({
      refundsMinor: PRICE,
      upcomingMinor: 0,
    });
    expect(await world.list('notifications')).toMatchObject(
      Array(2).fill({kind: 'cancelled', read: false}),
    );
  });

  test('a partial refund leaves it standing, and cancelling refunds the rest', async () => {
    refundOutside(session, PRICE / 4);
    await hear();
    expect((await pay.booking(session)).status).toBe('confirmed');
    expect(await standing(session)).toBe('partlyRefunded');
    expect(await month()).toMatchObject({
      sessions: 1,
      refundsMinor: PRICE / 4,
      feeMinor: 1_350_000,
      upcomingMinor: 0.75 * SHARE,
    });

    expect(await pay.cancel(ana, session)).toBe(0.75 * PRICE);
    expect(pay.refunds()).toMatchObject([
      {amount: PRICE / 4},
      {amount: 0.75 * PRICE},
    ]);
    expect(await standing(session)).toBe('refunded');
  });

  test('cancelling before we hear of a refund makes no second one', async () => {
    refundOutside(session);
    await pay.cancel(ana, session);
    expect(await standing(session)).toBe('refunded');
    expect(pay.refunds()).toHaveLength(1);
  });

  test.each([
    ['won', 'refunded', 1],
    ['lost', 'chargedBack', 0],
    ['prevented', 'chargedBack', 0],
  ])(
    'an inquiry changes nothing, a dispute cancels it, and once that is %s the patient has their money once',
    async (ending, told, refunds) => {
      dispute(session, 'warning_needs_response');
      await hear();
      expect((await pay.booking(session)).status).toBe('confirmed');

      dispute(session, 'needs_response');
      await hear();
      expect(await pay.isFree(sara, SLOT)).toBe(true);
      expect(await standing(session)).toBe('disputed');

      dispute(session, ending);
      world.clock.now += HOUR;
      await pay.sweep();
      expect(await standing(session)).toBe(told);
      expect(pay.refunds()).toHaveLength(refunds);
      expect(await isOwedMoney(world.context, ana)).toBe(false);
    },
  );

  test('what a lost dispute leaves of the charge is listed for the operator', async () => {
    dispute(session, 'lost', 0.75 * PRICE);
    await hear();
    expect(await listFailedRefunds.run(world.context, [])).toContain(
      `${session.bookingId}: 30000.00 COP`,
    );
  });
});

test('a call that has connected is not cut off, earns nothing, and cannot become a free session later', async () => {
  const care = continuingIn(world);
  const sessions = [
    await pay.book(ana, sara, SLOT),
    await pay.book(ana, sara, SLOT + HOUR),
  ];
  for (const session of sessions) {
    await attend(world, session.bookingId, MEETING);
    refundOutside(session);
    await hear();
    expect((await pay.booking(session)).status).toBe('confirmed');
  }
  const [held, moved] = sessions;
  await care.proposeTime(sara, moved, SLOT + DAY);
  await care.move(ana, moved, SLOT + DAY);
  world.clock.now += HOUR;
  await Promise.all([onBookingEnd.run(world.context), pay.sweep()]);

  expect((await pay.booking(held)).status).toBe('completed');
  expect((await pay.booking(moved)).status).toBe('refunded');
  expect(await month()).toMatchObject({netMinor: 0, owedMinor: 0});
});

describe('after the session', () => {
  test('refunds lower what is owed, and one that fails gives it back', async () => {
    const session = await pay.book(ana, sara, START + HOUR, 'failedRefund');
    await pay.cancel(ana, session);
    refundOutside(session, PRICE / 2);
    await hear();
    expect(await month()).toMatchObject({owedMinor: SHARE / 2});

    refundOutside(session);
    await hear();
    expect(await month()).toMatchObject({sessions: 0, owedMinor: 0});
    expect(await standing(session)).toBe('refunded');
    expect(await share(session)).toBe('returned');
    expect((await pay.booking(session)).status).toBe('cancelled');

    world.standIns.cards.finishRefunds();
    await hear();
    expect(await month()).toMatchObject({sessions: 1, owedMinor: SHARE});
    expect(await standing(session)).toBe('paid');
  });

  test('a dispute on top of a refund takes no more than the price', async () => {
    const session = await earn();
    refundOutside(session, PRICE / 2);
    dispute(session, 'lost', PRICE + 1000);
    await hear();
    expect(await month()).toMatchObject({refundsMinor: PRICE, netMinor: 0});
  });

  test('a webhook that meets an outage fails, so that it is sent again', async () => {
    refundOutside(await earn());
    world.standIns.broken.add('cardsDown');
    await expect(
      pay.deliver(world.standIns.cards.outbox.at(-1)),
    ).rejects.toThrow('paymentsUnavailable');
  });
});

describe('payouts', () => {
  const saveAccount = () => world.call(savePayoutDetails, sara, BANK_ACCOUNT);
  beforeEach(saveAccount);

  async function gather(batch) {
    await gatherBatch(onPayday(world.context), batch);
    return (await transfersOf(world.context.db, batch))[0];
  }
  const mark = ({batch, id}, status) =>
    markPayouts.run(world.context, [batch, status, id]);

  test('hold a disputed share back until the dispute is won', async () => {
    const session = await earn();
    dispute(session, 'needs_response');
    await hear();
    expect(await share(session)).toBe('disputed');
    expect(await gather('a')).toBeUndefined();
    expect(await isOwedMoney(world.context, sara)).toBe(true);

    dispute(session, 'under_review');
    dispute(session, 'won');
    await hear();
    expect(await standing(session)).toBe('paid');
    expect(await gather('b')).toMatchObject({amountMinor: SHARE});
  });

  test('take what was paid too much off a later transfer, once', async () => {
    const session = await earn();
    await mark(await gather('a'), 'paid');
    refundOutside(session, PRICE / 4);
    await hear();
    expect(await month()).toMatchObject({
      owedMinor: -SHARE / 4,
      paidOutMinor: SHARE,
    });
    expect(await share(session)).toBe('overpaid');
    expect(await gather('b')).toBeUndefined();

    world.clock.now += 28 * DAY;
    await earn();
    const due = {amountMinor: 0.75 * SHARE};
    expect(await earningsOwed(world.context, sara.id)).toMatchObject([due]);
    await mark(await gather('c'), 'bounced');
    await saveAccount();
    const next = await gather('d');
    expect(next).toMatchObject(due);
    await mark(next, 'paid');
    expect(await share(session)).toBe('paid');
    expect(await world.list('earnings')).toMatchObject([
      {owedMinor: 0, paidOutMinor: 0.75 * SHARE},
      {owedMinor: 0, paidOutMinor: SHARE},
    ]);
  });

  test.each([
    ['paid', SHARE],
    ['bounced', 2 * SHARE],
  ])(
    'come right when a dispute is lost during a transfer that lists no parts and is then %s',
    async (status, amountMinor) => {
      const {db} = world.context;
      const session = await earn();
      const transfer = await gather('a');
      await db
        .doc(`payouts/${transfer.id}`)
        .update({partsMinor: FieldValue.delete()});
      await db
        .doc(`payments/${session.bookingId}`)
        .update({transferredMinor: FieldValue.delete()});
      dispute(session, 'lost');
      await hear();
      await mark(transfer, status);
      await saveAccount();

      await earn();
      await earn();
      expect(await gather('b')).toMatchObject({amountMinor});
    },
  );
});
