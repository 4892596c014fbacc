import {FieldValue} from 'firebase-admin/firestore';
import {DAY, HOUR} from '../../../domain/core/time';
import {testMoneyOf} from '../../../domain/payments/earnings/ledger';
import {stripePayments} from '../../../functions/src/gateways/stripe';
import {savePayoutDetails} from '../../../functions/src/payments/earnings/payoutDetails';
import {quoteAccountClosure} from '../../../functions/src/privacy/accountClosureTerms';
import {BANK_ACCOUNT, payingIn} from '../../support/paying';
import {gatherOnPayday} from '../../support/payouts';
import {START, worldPerTest} from '../../support/world';

const SHARE = 10_200_000;
const world = worldPerTest();
const pay = payingIn(world);
let ana, sara;

beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  await world.call(savePayoutDetails, sara, BANK_ACCOUNT);
});

function switchKeyTo(mode) {
  world.context.cards = stripePayments({
    ...world.context.settings,
    STRIPE_SECRET_KEY: `sk_${mode}_standIn`,
  });
}

/** A late cancellation earns at once. */
async function earn() {
  const session = await pay.book(ana, sara, START + HOUR);
  await pay.cancel(ana, session);
  await pay.sweep();
  return session;
}

/** `atProcessor` says what has become of its charge. */
async function earnAsVersion1(atProcessor = () => {}) {
  const session = await earn();
  await world.context.db
    .doc(`payments/${session.bookingId}`)
    .update({livemode: FieldValue.delete()});
  atProcessor(
    world.standIns.cards.state.intents,
    (await pay.payment(session)).providerRef,
  );
  return session;
}

test('a rehearsal shows receipts and earnings, and owes nobody anything', async () => {
  switchKeyTo('test');
  const session = await earn();
  await pay.book(ana, sara, START + DAY + HOUR);

  expect(await pay.payment(session)).toMatchObject({
    livemode: false,
    share: 'test',
    receiptNumber: 'TEST-2027-000001',
  });
  expect(world.standIns.mail.state.inbox[0].text).toContain('pago de prueba');
  const [month] = await world.list('earnings');
  expect(month).toMatchObject({
    netMinor: 2 * SHARE,
    owedMinor: 0,
    upcomingMinor: 0,
  });
  expect(testMoneyOf(month)).toBe(2 * SHARE);
  expect((await gatherOnPayday(world, 'a')).rows).toEqual([]);
  expect((await world.call(quoteAccountClosure, sara)).owed).toEqual([]);
});

test('test money never becomes real, even in a project that then goes live', async () => {
  switchKeyTo('test');
  await earn();
  switchKeyTo('live');
  const real = await earn();

  expect(await pay.payment(real)).toMatchObject({
    livemode: true,
    receiptNumber: 'AM-2027-000001',
  });
  expect((await gatherOnPayday(world, 'a')).rows).toMatchObject([
    {amount: '102000.00'},
  ]);
});

test('a share from version 1 is paid only once the processor says that it was real', async () => {
  const real = await earnAsVersion1();
  const rehearsed = await earnAsVersion1(
    (intents, ref) => (intents[ref].livemode = false),
  );
  const unknown = await earnAsVersion1((intents, ref) => delete intents[ref]);

  switchKeyTo('test');
  expect((await gatherOnPayday(world, 'wrong-key')).rows).toEqual([]);
  expect((await pay.payment(real)).share).toBe('owed');

  switchKeyTo('live');
  const {rows, printed} = await gatherOnPayday(world, 'a');
  expect(rows).toMatchObject([{amount: '102000.00'}]);
  expect(printed).toMatch(/Sara Quintero .* could not be gathered/);
  const payments = await Promise.all(
    [real, rehearsed, unknown].map(pay.payment),
  );
  expect(payments.map(({share}) => share)).toEqual(['batched', 'test', 'owed']);
});

test('the live key alone finds version 1’s test money, and takes it off what is owed', async () => {
  await earnAsVersion1((intents, ref) => (intents[ref].livemode = false));

  expect((await gatherOnPayday(world, 'a')).rows).toEqual([]);
  const [month] = await world.list('earnings');
  expect([month.owedMinor, testMoneyOf(month)]).toEqual([0, SHARE]);
});
