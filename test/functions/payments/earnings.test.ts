import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {DAY, HOUR} from '../../../domain/core/time';
import {mailUnreadNotices} from '../../../functions/src/notices/mail';
import {gatherPayouts} from '../../../functions/src/payments/earnings/gatherPayouts';
import {markPayouts} from '../../../functions/src/payments/earnings/markPayouts';
import {
  readPayoutDetails,
  savePayoutDetails,
  storeBankAccount,
} from '../../../functions/src/payments/earnings/payoutDetails';
import {BANK_ACCOUNT, payingIn} from '../../support/paying';
import {gatherIn, gatherOnPayday} from '../../support/payouts';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
const pay = payingIn(world);
let ana, sara;

beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  await world.call(savePayoutDetails, sara, BANK_ACCOUNT);
});

/** A late cancellation earns at once. */
const earn = async (therapist = sara) =>
  pay.cancel(ana, await pay.book(ana, therapist, START + HOUR));
const chargeInEuros = () =>
  world.context.db
    .doc(`therapistListings/${sara.id}`)
    .update({priceMinor: 4599, currency: 'EUR'});
const mark = (...args) => markPayouts.run(world.context, args);
const gather = batch => gatherOnPayday(world, batch);

test('earnings are kept by the therapist’s month and by currency, at the fee of the day of booking', async () => {
  await earn();
  await pay.cancel(ana, await pay.book(ana, sara, START + 2 * DAY + HOUR));
  // 19:00 on 28 February in Bogotá is already March in UTC.
  await pay.book(ana, sara, Date.parse('2027-03-01T00:00Z'));
  await chargeInEuros();
  world.context.settings.PLATFORM_FEE_PERCENT = 12.5;
  await earn();

  expect(await world.list('earnings')).toMatchObject([
    {
      month: '2027-02',
      currency: 'COP',
      sessions: 2,
      grossMinor: 36_000_000,
      refundsMinor: 12_000_000,
      feeMinor: 3_600_000,
      netMinor: 20_400_000,
      upcomingMinor: 10_200_000,
      owedMinor: 10_200_000,
      paidOutMinor: 0,
    },
    {currency: 'EUR', grossMinor: 4599, feeMinor: 574, netMinor: 4025},
  ]);
});

test('a batch has a transfer per currency, and its file stays the same whatever changes later', async () => {
  await earn();
  await earn();
  await chargeInEuros();
  await earn();
  await pay.book(ana, sara, START + 2 * HOUR);
  const first = await gather('february');
  expect(
    first.rows
      .map(({amount, currency, account}) => `${amount} ${currency} ${account}`)
      .sort(),
  ).toEqual(['204000.00 COP 03112345678', '39.10 EUR 03112345678']);

  await earn();
  await world.call(savePayoutDetails, sara, {...BANK_ACCOUNT, holder: '=1+1'});
  await mark('february', 'paid');
  const again = await gather('february');
  expect(again.text).toBe(first.text);
  expect(again.printed).toContain('Do not send');
  expect((await gather('march')).rows).toMatchObject([
    {amount: '39.10', holder: "'=1+1"},
  ]);
});

test('two batches gathered at once pay a session once, and marking twice counts once', async () => {
  await earn();
  const batches = await Promise.all([gather('a'), gather('b')]);
  expect(batches.flatMap(({rows}) => rows)).toHaveLength(1);

  const [{batch}] = await world.list('payouts');
  await Promise.all([mark(batch, 'paid'), mark(batch, 'paid')]);
  expect(await world.list('earnings')).toMatchObject([
    {owedMinor: 0, paidOutMinor: 10_200_000},
  ]);
});

test('a bounced transfer is owed again, and is sent once the therapist has saved their account again', async () => {
  await earn();
  const [{reference}] = (await gather('a')).rows;
  await expect(mark('a', 'bounced')).rejects.toThrow('Usage');
  await expect(mark('a', 'bounced', reference, 'AM0')).rejects.toThrow(
    'no transfer AM0',
  );
  await mark('a', 'paid');
  await mark('a', 'bounced', reference);
  expect(await mark('a', 'paid')).toContain('already marked bounced');
  expect(await world.list('earnings')).toMatchObject([
    {owedMinor: 10_200_000, paidOutMinor: 0},
  ]);
  expect(await gather('b')).toMatchObject({
    rows: [],
    printed: expect.stringContaining(sara.id),
  });

  await world.call(savePayoutDetails, sara, {
    ...BANK_ACCOUNT,
    number: '999-888 777',
  });
  expect((await gather('c')).rows).toMatchObject([
    {amount: '102000.00', account: '999888777'},
  ]);
});

test('an account is stored encrypted, and read back by its therapist alone', async () => {
  await earn();
  await gather('a');

  const stored = JSON.stringify([
    await world.list('payoutDetails'),
    await world.list('payouts'),
  ]);
  expect(stored).not.toMatch(/03112345678|1020304050|Bancolombia/);
  expect((await world.call(readPayoutDetails, sara)).account).toEqual(
    BANK_ACCOUNT,
  );
  expect(
    (await world.call(readPayoutDetails, await world.account('therapist')))
      .account,
  ).toBeNull();
});

test('an account stored under looser checks is paid at its number alone, or waits to be put right', async () => {
  const store = fields =>
    storeBankAccount(world.context, sara.id, {...BANK_ACCOUNT, ...fields});
  await earn();
  await store({number: 'NEQUI'});
  expect((await gather('first')).rows).toEqual([]);
  expect(await world.call(readPayoutDetails, sara)).toEqual({
    account: {...BANK_ACCOUNT, number: 'NEQUI'},
    problem: 'invalid',
  });

  await store({
    country: 'BR',
    bank: 'Itaú ag. 1234',
    number: 'CONTA567890',
    taxId: 'CNPJ11222333000181',
  });
  expect((await gather('second')).rows).toMatchObject([
    {account: '567890', branch: '1234', tax_id: '11222333000181'},
  ]);
});

test('a bounce and a batch that cannot pay are each told to the therapist, and name them to the operator', async () => {
  const told = async () =>
    (await world.list('notifications'))
      .filter(({read}) => !read)
      .map(({userId, kind}) => [userId, kind]);
  await earn();
  world.clock.now += 4 * DAY;
  const [{reference}] = (await gatherIn(world, 'bouncing')).rows;
  await mark('bouncing', 'bounced', reference);
  expect(await mark('bouncing', 'bounced', reference)).toContain(
    sara.displayName,
  );
  expect(await told()).toEqual([[sara.id, 'payoutBounced']]);

  expect((await gatherIn(world, 'unpayable')).printed).toContain(
    `${sara.displayName} (${sara.email}`,
  );
  expect(await told()).toContainEqual([sara.id, 'payoutAccountNeeded']);

  await world.call(savePayoutDetails, sara, BANK_ACCOUNT);
  world.clock.now += HOUR;
  await mailUnreadNotices.run(world.context);
  expect([await told(), world.standIns.mail.state.inbox]).toEqual([[], []]);
});

test.each([
  ['is in no folder', join(tmpdir(), crypto.randomUUID(), 'batch.csv')],
  ['is a folder', tmpdir()],
])('a file that %s is refused before anything is gathered', async (_, file) => {
  await earn();
  await expect(
    gatherPayouts.run(world.context, ['batch', file]),
  ).rejects.toThrow(`Cannot write ${file}`);
  expect([
    await world.list('payoutBatches'),
    await world.list('payouts'),
  ]).toEqual([[], []]);
});
