import {DAY, HOUR} from '../../../domain/core/time';
import {weekly} from '../../../dev/samples/therapists';
import {checkAvailability} from '../../../functions/src/scheduling/slots/checkAvailability';
import {listBusyTime} from '../../../functions/src/scheduling/slots/listSlots';
import {updateSessionSummary} from '../../../functions/src/messages/sessionSummary';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
/** Wednesday at 10:00 in Bogotá. */
const SLOT = Date.parse('2027-02-03T15:00:00Z');

async function fullyBooked() {
  const therapist = await world.therapist({rules: weekly([3], 10, 11)});
  await world.session(await world.patient(), therapist, SLOT);
  return therapist;
}

describe('the low-availability job', () => {
  test('tells only an approved therapist with no free slot in 7 days', async () => {
    const full = await fullyBooked();
    await world.therapist({rules: weekly([0], 10, 11)});
    await world.account('therapist');
    await checkAvailability.run(world.context);

    expect(await world.list('notifications')).toEqual([
      {
        id: `${full.id}_lowAvailability_2027-02-01`,
        userId: full.id,
        kind: 'lowAvailability',
        params: {days: 7},
        createdAt: START,
        read: false,
        mailAt: START + 6 * HOUR,
      },
    ]);
  });

  test('sends one notice in the therapist’s day, however often it runs', async () => {
    await world.therapist({rules: []});
    for (const hoursLater of [0, 1, 16, 17]) {
      world.clock.now = START + hoursLater * HOUR;
      await Promise.all([1, 2].map(() => checkAvailability.run(world.context)));
    }
    expect(await world.list('notifications')).toMatchObject([
      {createdAt: START},
      {createdAt: START + 17 * HOUR},
    ]);
  });
});

test('a therapist is given their own busy time, and a patient none', async () => {
  const therapist = await fullyBooked();
  expect(await world.call(listBusyTime, therapist)).toEqual({
    busy: [{start: SLOT, end: Date.parse('2027-02-03T15:50:00Z')}],
    calendar: [],
  });
  await expect(world.call(listBusyTime, await world.patient())).rejects.toThrow(
    'notAllowed',
  );
});

test('a thread sums up its sessions in whatever order they change', async () => {
  const patient = await world.patient({displayName: 'Íñigo Paz'});
  const therapist = await world.therapist();
  const statuses = [
    'refunded',
    'completed',
    'completed',
    'no_show',
    'confirmed',
    'confirmed',
  ];
  const ids = [];
  for (const [day, status] of statuses.entries()) {
    const {id} = await world.session(patient, therapist, SLOT + day * DAY);
    await world.context.db.doc(`bookings/${id}`).update({status});
    ids.push(id);
  }
  world.clock.now += DAY;
  for (const id of ids.reverse()) {
    await updateSessionSummary.run(world.context, id);
  }

  expect(await world.list('threads')).toMatchObject([
    {
      createdAt: START,
      lastMessageAt: START,
      sessionsCompleted: 2,
      firstSessionAt: SLOT + DAY,
      lastSessionAt: SLOT + 2 * DAY,
      nextSessionAt: SLOT + 4 * DAY,
    },
  ]);
});
