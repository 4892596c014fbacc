import {roomRefusal} from '../../../domain/call/room';
import {DAY, HOUR} from '../../../domain/core/time';
import {runMigrations} from '../../../functions/src/migrations/runMigrations';
import {closeAccount} from '../../../functions/src/privacy/closeAccount';
import {MEETING, THERAPISTS_WAIT, attend} from '../../support/attending';
import {payingIn} from '../../support/paying';
import {readReleased, restoreDatabase} from '../../support/released';
import {reinstate, suspend} from '../../support/suspension';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
const pay = payingIn(world);
let ana, sara, session;
const book = async startAt => ({
  bookingId: (await world.session(ana, sara, startAt)).id,
});

beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  session = await book(START + 2 * HOUR);
});

test.each([
  ['a suspension', () => suspend(world, sara)],
  [
    'the therapist’s closing',
    () => world.call(closeAccount, sara, {forfeited: []}),
  ],
])('after %s, it is Amaina that cancelled', async (_, leave) => {
  await leave();
  expect(await pay.booking(session)).toMatchObject({
    status: 'refunded',
    cancellation: {by: 'operator', at: START},
  });
});

test.each([
  ['they had met', [MEETING], 'completed', 'roomClosed'],
  ['the patient had missed it', [THERAPISTS_WAIT], 'no_show', 'roomClosed'],
  ['it had just begun', [['patient', 0, 4, 0]], 'refunded', 'sessionCalledOff'],
  [
    'a late patient had just come',
    [
      ['therapist', 0, 12],
      ['patient', 9, 12, 9],
    ],
    'refunded',
    'sessionCalledOff',
  ],
])(
  'a session under way ends by attendance when %s',
  async (_, visits, status, refusal) => {
    await attend(world, session.bookingId, ...visits);
    await suspend(world, sara);

    const booking = await pay.booking(session);
    expect([booking.status, roomRefusal(booking, world.clock.now)]).toEqual([
      status,
      refusal,
    ]);
    expect(await pay.payment(session)).toMatchObject(
      status === 'refunded'
        ? {status, share: null}
        : {refund: null, share: 'owed'},
    );
  },
);

test('the migration gives Amaina what a suspension cancelled in version 1, and nothing that a therapist did', async () => {
  await pay.cancel(sara, session);
  world.clock.now += HOUR;
  await suspend(world, sara);
  await reinstate(world, sara);
  world.clock.now += HOUR;
  await pay.cancel(sara, await book(START + DAY));
  await restoreDatabase(world.context, readReleased('v1/server').documents);
  await runMigrations.run(world.context);

  expect(
    (await world.list('bookings'))
      .filter(({cancellation}) => cancellation?.by === 'operator')
      .map(({therapistId}) => therapistId),
  ).toEqual(['mateo']);
});
