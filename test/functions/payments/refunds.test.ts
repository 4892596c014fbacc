import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {cancelBooking} from '../../../functions/src/booking/cancel';
import {cancelFutureSessions} from '../../../functions/src/plans/endPlans';
import {
  listFailedRefunds,
  retryRefund,
} from '../../../functions/src/payments/charges/failedRefunds';
import {payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

jest.mock('firebase-functions/logger');

const world = worldPerTest();
const pay = payingIn(world);
const SLOT = START + 25 * HOUR;
const PRICE = 12_000_000;
let ana, ben, sara;

beforeEach(async () => {
  [ana, ben, sara] = await Promise.all([
    world.patient(),
    world.patient(),
    world.therapist(),
  ]);
});

const cancelExpecting = (refundMinor, user, {bookingId}) =>
  world.call(cancelBooking, user, {bookingId, refundMinor});

describe('cancelling', () => {
  test.each([
    ['a patient at exactly 24 hours gets everything', () => ana, DAY, PRICE],
    ['a patient a millisecond later gets nothing', () => ana, DAY - 1, 0],
    [
      'a therapist a minute before refunds everything',
      () => sara,
      MINUTE,
      PRICE,
    ],
  ])('%s, and the slot reopens', async (_, who, before, refund) => {
    await world.context.db
      .doc(`availability/${sara.id}`)
      .update({noticeHours: 0});
    const session = await pay.book(ana, sara, SLOT);
    world.clock.now = SLOT - before;

    expect(await pay.cancel(who(), session)).toBe(refund);
    expect((await pay.booking(session)).status).toBe(
      refund ? 'refunded' : 'cancelled',
    );
    expect(await pay.payment(session)).toMatchObject(
      refund
        ? {status: 'refunded', share: null}
        : {status: 'succeeded', share: 'owed'},
    );
    expect(pay.refunds()).toMatchObject(refund ? [{amount: PRICE}] : []);
    expect(await pay.isFree(sara, SLOT)).toBe(true);
  });

  test('is refused to a stranger, when the promised refund no longer holds, and to a patient once the session has begun', async () => {
    const session = await pay.book(ana, sara, SLOT);
    await expect(cancelExpecting(PRICE, ben, session)).rejects.toThrow(
      'notFound',
    );
    world.clock.now = SLOT - DAY + 1;
    await expect(cancelExpecting(PRICE, ana, session)).rejects.toThrow(
      'refundChanged',
    );
    world.clock.now = SLOT;
    await expect(cancelExpecting(0, ana, session)).rejects.toThrow(
      'tooLateToCancel',
    );

    expect((await pay.booking(session)).status).toBe('confirmed');
  });

  test('several times at once, 25 hours ahead, makes one refund', async () => {
    const session = await pay.book(ana, sara, SLOT);
    await Promise.all(
      [ana, ana, sara].map(user => cancelExpecting(PRICE, user, session)),
    );

    expect(pay.refunds()).toHaveLength(1);
    expect(await world.list('earnings')).toMatchObject([
      {refundsMinor: PRICE, netMinor: 0},
    ]);
  });

  test('lets another patient book the slot, and keeps the first payment record', async () => {
    const first = await pay.book(ana, sara, SLOT);
    await pay.cancel(ana, first);
    const second = await pay.book(ben, sara, SLOT);

    expect((await pay.booking(second)).status).toBe('confirmed');
    expect(await pay.payment(first)).toMatchObject({
      status: 'refunded',
      patientId: ana.id,
    });
  });

  test('all of a therapist’s future sessions refunds them, drops their holds and leaves the past alone', async () => {
    const past = await world.session(ana, sara, START - DAY);
    const soon = await pay.book(ana, sara, START + HOUR);
    const held = await pay.hold(ben, sara, SLOT);
    await cancelFutureSessions(world.context, sara.id);

    expect((await world.read(`bookings/${past.id}`)).status).toBe('confirmed');
    expect((await pay.payment(soon)).status).toBe('refunded');
    expect(await pay.booking(held)).toBeUndefined();
  });
});

describe('a refund', () => {
  const refundOf = async session => (await pay.payment(session)).refund.status;

  test.each(['cardsDown', 'cardRepliesLost', 'refundsFail'])(
    'stays owed and listed through %s, which fails the sweep, and is then paid once',
    async fault => {
      const session = await pay.book(ana, sara, SLOT);
      world.standIns.broken.add(fault);
      await pay.cancel(ana, session);
      expect(await refundOf(session)).toBe('owed');
      expect(await listFailedRefunds.run(world.context, [])).toMatch(
        new RegExp(`^${session.bookingId}: 120000.00 COP.* Owed`),
      );
      world.standIns.broken.add('cardsDown');
      await expect(pay.sweep()).rejects.toThrow('paymentsUnavailable');
      expect(world.standIns.mail.state.inbox).toHaveLength(1);

      world.standIns.broken.clear();
      world.clock.now += HOUR;
      await Promise.all([pay.sweep(), pay.sweep()]);
      expect(await refundOf(session)).toBe('succeeded');
      expect(pay.refunds()).toHaveLength(1);
    },
  );

  test('is pending until the bank takes it, which the sweep learns without a webhook', async () => {
    const session = await pay.book(ana, sara, SLOT, 'slowRefund');
    await pay.cancel(ana, session);
    expect(await pay.payment(session)).toMatchObject({
      status: 'succeeded',
      refund: {status: 'pending'},
    });

    world.standIns.cards.finishRefunds();
    world.clock.now += HOUR;
    await pay.sweep();
    expect((await pay.payment(session)).status).toBe('refunded');
  });

  test('can fail after it succeeded, and the operator then finds and retries it', async () => {
    const session = await pay.book(ana, sara, SLOT, 'failedRefund');
    await pay.cancel(ana, session);
    await expect(
      retryRefund.run(world.context, [session.bookingId]),
    ).rejects.toThrow('failed-refunds');
    world.standIns.cards.finishRefunds();
    await pay.deliverWebhooks();
    expect(await pay.payment(session)).toMatchObject({
      status: 'succeeded',
      refund: {status: 'failed'},
    });

    expect(await listFailedRefunds.run(world.context, [])).toContain(
      `${session.bookingId}: 120000.00 COP`,
    );
    await retryRefund.run(world.context, [session.bookingId]);
    expect(pay.refunds()).toMatchObject([
      {status: 'failed'},
      {status: 'succeeded'},
    ]);
    expect(await refundOf(session)).toBe('succeeded');
  });
});
