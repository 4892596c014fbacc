import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {refreshOnBooking} from '../../../functions/src/directory/refresh';
import {
  sweepWaitingList,
  waitForHour,
} from '../../../functions/src/scheduling/slots/waitingList';
import {payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

const ONLY_HOUR = START + 2 * DAY + 3 * HOUR;

const world = worldPerTest();
const pay = payingIn(world);
let ana, eva, sara;
beforeEach(async () => {
  [ana, eva, sara] = await Promise.all([
    world.patient(),
    world.patient(),
    world.therapist({
      rules: [],
      exceptions: [
        {date: '2027-02-03', blocked: false, startMinute: 600, endMinute: 660},
      ],
    }),
  ]);
});

const wait = (patient, waiting = true) =>
  world.call(waitForHour, patient, {therapistId: sara.id, waiting});
const told = async () =>
  (await world.list('notifications')).map(({userId, kind}) => [userId, kind]);
const sweepAfter = delay => {
  world.clock.now = START + delay;
  return sweepWaitingList.run(world.context);
};

test('whoever still waits is told once when a cancellation opens an hour', async () => {
  await expect(wait(ana)).rejects.toThrow('hoursAreOpen');
  for (const round of [1, 2]) {
    const session = await pay.book(eva, sara, ONLY_HOUR);
    if (round === 1) {
      await Promise.all([wait(ana), wait(eva)]);
      await wait(eva, false);
    }
    await pay.cancel(eva, session);
    await Promise.all(
      [1, 2].map(() => refreshOnBooking.run(world.context, session.bookingId)),
    );
  }
  expect(await told()).toEqual([[ana.id, 'hourOpened']]);
  expect(await world.list('waitingList')).toEqual([]);
});

test('an hour that was only on hold is told of once the hold lapses', async () => {
  await pay.hold(eva, sara, ONLY_HOUR);
  await wait(ana);
  await sweepAfter(11 * MINUTE);
  expect(await told()).toEqual([[ana.id, 'hourOpened']]);
});

test('a wish that is never met is forgotten after 90 days', async () => {
  await pay.book(eva, sara, ONLY_HOUR);
  await wait(ana);
  await sweepAfter(89 * DAY);
  expect(await world.list('waitingList')).toHaveLength(1);
  await sweepAfter(90 * DAY);
  expect([await world.list('waitingList'), await told()]).toEqual([[], []]);
});
