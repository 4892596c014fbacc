import {DAY, HOUR} from '../../../domain/core/time';
import {receiptStatusOf} from '../../../domain/payments/payment';
import {onBookingEnd} from '../../../functions/src/booking/onBookingEnd';
import {announceRefund} from '../../../functions/src/notices/sessions';
import {
  listFailedRefunds,
  retryRefund,
} from '../../../functions/src/payments/charges/failedRefunds';
import {giveBack} from '../../../functions/src/payments/charges/giveBack';
import {settlePayment} from '../../../functions/src/payments/charges/settlePayment';
import {markPayouts} from '../../../functions/src/payments/earnings/markPayouts';
import {savePayoutDetails} from '../../../functions/src/payments/earnings/payoutDetails';
import {MEETING, THERAPISTS_WAIT, attend} from '../../support/attending';
import {gatherOnPayday} from '../../support/payouts';
import {ownBookIn} from '../../support/ownBook';
import {BANK_ACCOUNT, payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

jest.mock('firebase-functions/logger');

const world = worldPerTest();
const pay = payingIn(world);
const book = ownBookIn(world);
const refused = (work, code) => expect(work).rejects.toMatchObject({code});

const SLOT = START + 3 * HOUR;
const PRICE = 12_000_000;
const PART = 3_000_000;
const amounts = () => pay.refunds().map(({amount}) => amount);

let elena, sara;
beforeEach(async () => {
  [elena, sara] = await Promise.all([world.patient(), world.therapist()]);
});

async function cancelledLate(card?) {
  const session = await pay.book(elena, sara, SLOT, card);
  await pay.cancel(elena, session);
  return session;
}

test.each([
  ['no_show', THERAPISTS_WAIT],
  ['completed', MEETING],
])(
  'a %s session is given back in parts, up to the whole',
  async (status, visit) => {
    const session = await pay.book(elena, sara, SLOT);
    await attend(world, session.bookingId, visit);
    world.clock.now = SLOT + HOUR;
    await onBookingEnd.run(world.context);

    await book.giveBack(sara, session, PART);
    await announceRefund.run(world.context, session.bookingId);
    expect(receiptStatusOf(await pay.payment(session))).toBe('partlyRefunded');
    expect(await world.list('notifications')).toMatchObject([
      {kind: 'refunded', userId: elena.id},
    ]);
    expect(await world.list('earnings')).toMatchObject([
      {
        sessions: 1,
        refundsMinor: PART,
        feeMinor: 1_350_000,
        owedMinor: 7_650_000,
      },
    ]);

    await refused(
      book.giveBack(sara, session, PRICE - PART + 1),
      'paymentChanged',
    );
    await book.giveBack(sara, session, PRICE - PART);
    expect(amounts()).toEqual([PART, PRICE - PART]);
    expect(receiptStatusOf(await pay.payment(session))).toBe('refunded');
    expect(await world.list('earnings')).toMatchObject([
      {sessions: 0, feeMinor: 0, netMinor: 0, owedMinor: 0},
    ]);
    expect((await pay.booking(session)).status).toBe(status);
  },
);

test('a repeat gives nothing twice, and a phone that missed a refund is refused', async () => {
  const {bookingId} = await cancelledLate();
  const give = amountMinor =>
    world.call(giveBack, sara, {bookingId, amountMinor, returnedMinor: 0});
  await Promise.all([give(PART), give(PART), give(PART)]);
  await give(PART);
  await refused(give(2 * PART), 'paymentChanged');
  await pay.deliverWebhooks();
  expect(amounts()).toEqual([PART]);
});

test('a part that two settlements ask for, an hour apart, goes back once', async () => {
  const session = await cancelledLate();
  const {context} = world;
  async function refund(...request) {
    world.clock.now += HOUR;
    await settlePayment(context, session.bookingId);
    return context.cards.refund(...request);
  }
  await giveBack.run({...context, cards: {...context.cards, refund}}, sara.id, {
    bookingId: session.bookingId,
    amountMinor: PART,
    returnedMinor: 0,
  });
  expect(amounts()).toEqual([PART]);
});

test('after a payout it comes off the next transfer', async () => {
  await world.call(savePayoutDetails, sara, BANK_ACCOUNT);
  const session = await cancelledLate();
  await gatherOnPayday(world, 'first');
  await markPayouts.run(world.context, ['first', 'paid']);

  await book.giveBack(sara, session, PART);
  expect(await world.list('earnings')).toMatchObject([
    {paidOutMinor: 10_200_000, owedMinor: -2_550_000},
  ]);
  await cancelledLate();
  expect((await gatherOnPayday(world, 'second')).rows).toMatchObject([
    {amount: '76500.00'},
  ]);
});

test('a part that the bank sends back is owed and retried as that part', async () => {
  const session = await cancelledLate('failedRefund');
  await book.giveBack(sara, session, PART);
  world.standIns.cards.finishRefunds();
  await pay.deliverWebhooks();

  expect(await listFailedRefunds.run(world.context, [])).toContain(
    '30000.00 COP',
  );
  await retryRefund.run(world.context, [session.bookingId]);
  expect(amounts()).toEqual([PART, PART]);
});

test('only its own therapist gives back, what they earned, undisputed and within 90 days', async () => {
  const coming = await pay.book(elena, sara, SLOT + 2 * DAY);
  const [disputed, old] = [await cancelledLate(), await cancelledLate()];
  world.standIns.cards.dispute(
    (await pay.payment(disputed)).providerRef,
    'needs_response',
  );
  await pay.deliverWebhooks();

  await refused(book.giveBack(await world.therapist(), old, PART), 'notFound');
  await refused(book.giveBack(elena, old, PART), 'notAllowed');
  await refused(book.giveBack(sara, coming, PART), 'paymentChanged');
  await refused(book.giveBack(sara, disputed, PART), 'paymentChanged');
  world.clock.now += 91 * DAY;
  await refused(book.giveBack(sara, old, PART), 'paymentChanged');
  expect(amounts()).toEqual([]);
});
