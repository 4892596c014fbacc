import {DAY, HOUR} from '../../../../domain/core/time';
import {figuresOf} from '../../../../domain/payments/earnings/ledger';
import {listCases} from '../../../../functions/src/support/desk/listCases';
import {
  openBounceCase,
  openMoneyCases,
  openPaymentCases,
} from '../../../../functions/src/support/desk/moneyCases';
import {readStatus} from '../../../../functions/src/support/health/readStatus';
import {announceRefund} from '../../../../functions/src/notices/sessions';
import {
  markRefunded,
  retryRefund,
} from '../../../../functions/src/payments/charges/failedRefunds';
import {gatherBatch} from '../../../../functions/src/payments/earnings/gatherPayouts';
import {markPayouts} from '../../../../functions/src/payments/earnings/markPayouts';
import {savePayoutDetails} from '../../../../functions/src/payments/earnings/payoutDetails';
import {deskIn, remedy} from '../../../support/desk';
import {BANK_ACCOUNT, payingIn} from '../../../support/paying';
import {START, worldPerTest} from '../../../support/world';

jest.mock('firebase-functions/logger');

const world = worldPerTest();
const desk = deskIn(world);
const pay = payingIn(world);
const PRICE = 12_000_000;
const SHARE = 10_200_000;
let ana, sara, sol;

const queue = async () =>
  (await world.call(listCases, sol, {list: 'open', after: null})).rows;

/** The processor's news arrives, and the payment's trigger fires twice at once. */
async function hear({bookingId}) {
  await pay.deliverWebhooks();
  await Promise.all(
    [1, 2].map(() => openPaymentCases.run(world.context, bookingId)),
  );
}

beforeEach(async () => {
  [ana, sara, sol] = await Promise.all([
    world.patient(),
    world.therapist(),
    world.account('support'),
  ]);
});

test('a failed refund opens one case, is retried from it, and opens another if it fails again', async () => {
  const session = await pay.book(ana, sara, START + 25 * HOUR, 'failedRefund');
  await pay.cancel(ana, session);
  await hear(session);
  expect(await queue()).toEqual([]);

  world.standIns.cards.finishRefunds();
  await hear(session);
  const rows = await queue();
  expect(rows).toMatchObject([{kind: 'failedRefund', cause: 'refundFailed'}]);

  await desk.decide(sol, rows[0].id, {
    remedy: remedy({retryRefund: true, returnedMinor: PRICE}),
  });
  await hear(session);
  expect(pay.refunds()).toMatchObject([
    {status: 'failed'},
    {status: 'succeeded'},
  ]);
  expect(await queue()).toEqual([]);

  world.standIns.cards.finishRefunds();
  await hear(session);
  const [again] = await queue();
  expect(again.id).not.toBe(rows[0].id);

  // A failure while the case is open is that case's, and opens no other once it is closed.
  await retryRefund.run(world.context, [session.bookingId]);
  world.standIns.cards.finishRefunds();
  await hear(session);
  await desk.decide(sol, again.id);
  await hear(session);
  await openMoneyCases(world.context);
  expect(await queue()).toEqual([]);
});

test('a refund that was paid by hand is no longer owed, and is never sent to the card', async () => {
  const session = await pay.book(ana, sara, START + 25 * HOUR, 'failedRefund');
  const id = [session.bookingId];
  await pay.cancel(ana, session);
  await expect(markRefunded.run(world.context, id)).rejects.toThrow('failed');
  world.standIns.cards.finishRefunds();
  await hear(session);

  await markRefunded.run(world.context, id);
  await hear(session);
  const [row] = await queue();
  expect(row.cause).toBe('refundArrived');
  expect((await readStatus(world.context, [])).refunds.failed).toBe(0);
  await expect(retryRefund.run(world.context, id)).rejects.toThrow();
  await expect(
    desk.decide(sol, row.id, {
      remedy: remedy({retryRefund: true, returnedMinor: PRICE}),
    }),
  ).rejects.toThrow('paymentChanged');
  expect(pay.refunds()).toMatchObject([{status: 'failed'}]);

  await announceRefund.run(world.context, session.bookingId);
  expect(await world.list('notifications')).not.toContainEqual(
    expect.objectContaining({kind: 'refunded'}),
  );
});

test('after a part was paid by hand, refunding the rest sends only the rest', async () => {
  const payment = await desk.endedSession(ana, sara, START - DAY);
  await world.context.db.doc(`payments/${payment.id}`).update({
    refundedByHand: {amountMinor: 1000, attempt: 1},
    returnedMinor: 1000,
  });

  await desk.decide(sol, await desk.report(ana, payment), {
    remedy: remedy({refundMinor: PRICE - 1000, returnedMinor: 1000}),
  });
  expect(pay.refunds()).toMatchObject([{amount: PRICE - 1000}]);
});

test('a dispute that is lost after its case was closed comes back to the desk, once', async () => {
  const payment = await desk.endedSession(ana, sara, START - DAY);
  world.standIns.cards.dispute(payment.providerRef, 'needs_response');
  await hear(payment);
  await desk.decide(sol, (await queue())[0].id);
  await hear(payment);
  expect(await queue()).toEqual([]);

  world.standIns.cards.dispute(payment.providerRef, 'lost');
  await hear(payment);
  const rows = await queue();
  expect(rows).toMatchObject([{cause: 'disputeLost'}]);
  await desk.decide(sol, rows[0].id);
  await hear(payment);
  expect(await queue()).toEqual([]);
});

test('a second dispute on the same payment opens a second case, once', async () => {
  const payment = await desk.endedSession(ana, sara, START - DAY);
  async function dispute(status) {
    world.standIns.cards.dispute(payment.providerRef, status);
    await hear(payment);
  }
  await dispute('needs_response');
  await dispute('won');
  await desk.decide(sol, (await queue())[0].id);

  // The stand-in keeps one dispute for each charge.
  const {cards} = world.context;
  const won = await cards.readReversals(payment.providerRef);
  jest
    .spyOn(cards, 'readReversals')
    .mockResolvedValue([...won, {...won[0], state: 'pending'}]);
  await dispute('needs_response');
  const rows = await queue();
  expect(rows).toMatchObject([{cause: 'disputeOpen'}]);

  await desk.decide(sol, rows[0].id);
  await openMoneyCases(world.context);
  expect(await queue()).toEqual([]);
});

test.each([
  ['won', 'disputeWon', undefined],
  ['lost', 'disputeLost', remedy({coverMinor: SHARE, returnedMinor: PRICE})],
])(
  'a dispute opens one case, which says that it was %s',
  async (status, cause, cover) => {
    const payment = await desk.endedSession(ana, sara, START - DAY);
    world.standIns.cards.dispute(payment.providerRef, 'needs_response');
    await pay.deliverWebhooks();
    await openMoneyCases(world.context);
    expect(await queue()).toMatchObject([
      {kind: 'dispute', cause: 'disputeOpen'},
    ]);

    world.standIns.cards.dispute(payment.providerRef, status);
    await hear(payment);
    const rows = await queue();
    expect(rows).toMatchObject([{cause}]);

    await desk.decide(sol, rows[0].id, {remedy: cover});
    await hear(payment);
    expect(await queue()).toEqual([]);
    expect(figuresOf(await pay.payment(payment)).owedMinor).toBe(SHARE);
  },
);

test('a bounced transfer opens one case, which shows no account and says when a new one is saved', async () => {
  await desk.endedSession(ana, sara, START - 5 * DAY);
  await world.call(savePayoutDetails, sara, BANK_ACCOUNT);
  await gatherBatch(world.context, 'feb');
  const [{id}] = await world.list('payouts');
  await openBounceCase.run(world.context, id);
  expect(await queue()).toEqual([]);

  await markPayouts.run(world.context, ['feb', 'bounced', id]);
  await openBounceCase.run(world.context, id);
  await openMoneyCases(world.context);
  const rows = await queue();
  expect(rows).toMatchObject([
    {kind: 'bouncedTransfer', cause: 'accountUnusable'},
  ]);
  const file = await desk.read(sol, rows[0].id);
  expect(file.payouts.transfers).toMatchObject([{id, amountMinor: SHARE}]);
  expect(JSON.stringify(file)).not.toMatch(
    new RegExp(`encrypted|${BANK_ACCOUNT.number}`),
  );

  await world.call(savePayoutDetails, sara, {
    ...BANK_ACCOUNT,
    number: '03187654321',
  });
  expect(await queue()).toMatchObject([{cause: 'accountSaved'}]);
});
