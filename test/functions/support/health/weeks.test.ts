import {Query} from 'firebase-admin/firestore';
import {DAY, HOUR, WEEK} from '../../../../domain/core/time';
import {onBookingEnd} from '../../../../functions/src/booking/onBookingEnd';
import {markWeekStale} from '../../../../functions/src/support/health/countWeeks';
import {purgeAccounts} from '../../../../functions/src/privacy/purge';
import {attend, MEETING} from '../../../support/attending';
import {healthIn} from '../../../support/health';
import {payingIn} from '../../../support/paying';
import {countReads} from '../../../support/reads';
import {readReleased, restoreDatabase} from '../../../support/released';
import {START, worldPerTest} from '../../../support/world';

jest.mock('firebase-functions/logger');

const [FIRST, SECOND, THIRD] = ['2027-02-01', '2027-02-08', '2027-02-15'];
const world = worldPerTest();
const pay = payingIn(world);
const health = healthIn(world);
const trigger = ({id}) => markWeekStale.run(world.context, id);

afterEach(() => jest.restoreAllMocks());

/** Runs `work` once a count has read the payments of its first week. */
function duringCount(work) {
  const {get} = Query.prototype;
  const spy = jest
    .spyOn(Query.prototype, 'get')
    .mockImplementation(async function () {
      const snapshot = await get.call(this);
      if (snapshot.docs[0]?.ref.parent.id === 'payments') {
        spy.mockRestore();
        await work();
      }
      return snapshot;
    });
}

describe('a practice', () => {
  let ana, beto, sara;
  beforeEach(async () => {
    [ana, beto, sara] = await Promise.all([
      world.patient(),
      world.patient(),
      world.therapist(),
    ]);
  });

  async function end({id, startAt}, ...visits) {
    await attend(world, id, ...visits);
    world.clock.now = startAt + HOUR;
    await onBookingEnd.run(world.context);
  }
  const meet = session => end(session, MEETING, ['therapist', 0, 10]);

  test('each figure follows its definition, for weeks that passed before the first count', async () => {
    const met = await world.session(ana, sara, START + HOUR);
    const failed = await world.session(beto, sara, START + 3 * HOUR);
    const again = await world.session(ana, sara, START + WEEK + HOUR);
    await meet(met);
    await end(failed, ['patient', 0, 4], ['therapist', 0, 4]);
    await meet(again);
    const clara = await world.patient();
    await pay.hold(clara, sara, START + WEEK + DAY + HOUR);
    const jordi = await world.therapist({
      listing: {currency: 'EUR', priceMinor: 5000},
    });
    const inEuros = await world.session(beto, jordi, START + WEEK + 3 * HOUR);
    const tried = await world.session(ana, jordi, START + 3 * WEEK);
    await world.context.db
      .doc(`payments/${tried.id}`)
      .update({livemode: false});
    await meet(inEuros);
    world.clock.now += WEEK;

    const totals = await health.count();
    const price = met.priceMinor;
    expect(totals[FIRST]).toEqual({
      signUps: {patient: 2, therapist: 1},
      firstBookings: 2,
      sessionsHeld: 1,
      failedCalls: 1,
      patientsSeen: 1,
      patientsBack: 0,
      money: [
        {
          currency: 'COP',
          isTest: false,
          payments: 3,
          grossMinor: 3 * price,
          refundsMinor: price,
          feeMinor: 2 * 0.15 * price,
          coveredMinor: 0,
        },
      ],
    });
    expect(totals[SECOND]).toMatchObject({
      signUps: {patient: 1, therapist: 1},
      firstBookings: 0,
      sessionsHeld: 2,
      failedCalls: 0,
      patientsSeen: 2,
      patientsBack: 1,
      money: [
        {currency: 'EUR', isTest: false, grossMinor: 5000},
        {currency: 'EUR', isTest: true, grossMinor: 5000},
      ],
    });
    expect(await health.count()).toEqual(totals);
    expect((await health.weeks()).map(({week}) => week)).toEqual([
      THIRD,
      SECOND,
      FIRST,
    ]);
    expect(await health.weeks({upTo: FIRST})).toEqual([
      {week: FIRST, totals: totals[FIRST], countedAt: world.clock.now},
    ]);
  });

  test('a session that is judged weeks late still counts, and so does the return that it makes', async () => {
    const first = await world.session(ana, sara, START + HOUR);
    const second = await world.session(ana, sara, START + WEEK + HOUR);
    await attend(world, first.id, MEETING, ['therapist', 0, 10]);
    await world.context.db
      .doc(`bookings/${second.id}`)
      .update({status: 'completed'});
    world.clock.now = START + 3 * WEEK;
    expect((await health.count())[SECOND].patientsBack).toBe(0);

    await onBookingEnd.run(world.context);
    expect(await health.count()).toMatchObject({
      [FIRST]: {sessionsHeld: 1},
      [SECOND]: {sessionsHeld: 1, patientsBack: 1},
    });
  });

  test('a purge changes no week, whether it comes before or after the count', async () => {
    const session = await world.session(ana, sara, START + HOUR);
    await meet(session);
    async function purge({id}) {
      await world.context.db.doc(`users/${id}`).update({deletedAt: START});
      await Promise.allSettled(
        [1, 2].map(() => purgeAccounts.run(world.context)),
      );
      expect(await world.read(`users/${id}`)).toBeUndefined();
    }
    world.clock.now += 31 * DAY;
    await purge(ana);
    const totals = await health.count();
    expect(totals[FIRST]).toMatchObject({
      signUps: {patient: 2, therapist: 1},
      firstBookings: 1,
      sessionsHeld: 1,
    });

    await purge(sara);
    await trigger(session);
    expect(await health.count()).toEqual(totals);
    const kept = await Promise.all(
      ['weeklyTotals', 'purgedSignUps'].map(world.list),
    );
    expect(JSON.stringify(kept)).not.toMatch(
      new RegExp(`${ana.id}|${sara.id}`),
    );
  });

  describe('a refund after its week is over', () => {
    let session;
    const refunded = async () =>
      (await health.count())[FIRST].money[0].refundsMinor;
    async function refund() {
      await pay.cancel(ana, {bookingId: session.id});
      await trigger(session);
    }
    beforeEach(async () => {
      session = await world.session(ana, sara, START + 4 * WEEK);
      world.clock.now += 2 * WEEK;
    });

    test('counts once however often its trigger runs, and the week is then left alone', async () => {
      expect(await refunded()).toBe(0);
      await refund();
      await Promise.all([trigger(session), trigger(session)]);
      const recounting = await countReads(refunded);
      const resting = await countReads(refunded);

      expect([recounting.result, resting.result]).toEqual([
        session.priceMinor,
        session.priceMinor,
      ]);
      expect(resting.reads).toBeLessThan(recounting.reads);
    });

    test('is not lost when it comes during a count', async () => {
      duringCount(refund);
      expect(await refunded()).toBe(0);
      expect(await refunded()).toBe(session.priceMinor);
    });

    test('is not undone by a slow count that a later one overtook', async () => {
      duringCount(() => refund().then(health.count));
      expect(await refunded()).toBe(session.priceMinor);
    });

    test('outlasts a count that dies', async () => {
      await health.count();
      await refund();
      duringCount(() => Promise.reject(new Error('killed')));
      await expect(health.count()).rejects.toThrow('killed');
      expect(await refunded()).toBe(session.priceMinor);
    });
  });
});

test('the weeks of version 1 are counted whole', async () => {
  const {capturedAt, documents} = readReleased('v1/server');
  const stored = collection =>
    Object.entries(documents).flatMap(([path, data]) =>
      path.startsWith(`${collection}/`) ? data : [],
    );
  world.clock.now = capturedAt;
  await restoreDatabase(world.context, documents);

  const weeks = Object.values(await health.count());
  const sumOf = value => weeks.reduce((sum, week) => sum + value(week), 0);
  expect(sumOf(week => week.signUps.patient)).toBe(
    stored('users').filter(({role}) => role === 'patient').length,
  );
  expect(sumOf(week => week.sessionsHeld)).toBe(
    stored('bookings').filter(({status}) => status === 'completed').length,
  );
  expect(sumOf(week => week.money[0]?.grossMinor ?? 0)).toBe(
    stored('earnings').reduce((sum, month) => sum + month.grossMinor, 0),
  );
});
