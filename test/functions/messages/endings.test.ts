import {isOpen} from '../../../domain/messages/thread';
import {DAY, HOUR} from '../../../domain/core/time';
import {listSlots} from '../../../functions/src/scheduling/slots/listSlots';
import {
  archivePatient,
  restorePatient,
} from '../../../functions/src/record/patients/archive';
import {
  closeThread,
  reopenThread,
} from '../../../functions/src/messages/closeThread';
import {updateSessionSummary} from '../../../functions/src/messages/sessionSummary';
import {continuingIn} from '../../support/continuing';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
let ana, sara, paid;

beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  paid = await world.session(ana, sara, START + 2 * DAY);
  world.clock.now += HOUR;
});

const thread = () => world.read(`threads/${sara.id}_${ana.id}`);
const byPatient = endpoint => world.call(endpoint, ana, {therapistId: sara.id});
const byTherapist = endpoint => world.call(endpoint, sara, {patientId: ana.id});

test('closing and archiving leave a paid session alone, and each is undone only by whoever did it', async () => {
  await byPatient(closeThread);
  await byTherapist(archivePatient);
  expect(await world.list('bookings')).toMatchObject([{status: 'confirmed'}]);

  await byTherapist(restorePatient);
  expect(await thread()).toMatchObject({
    archived: false,
  });
  expect(isOpen(await thread())).toBe(false);

  await byTherapist(archivePatient);
  await byPatient(reopenThread);
  expect(await thread()).toMatchObject({archived: true});
  expect(isOpen(await thread())).toBe(true);
});

test('a newly paid session undoes both, and a change to an older one neither', async () => {
  await byPatient(closeThread);
  await byTherapist(archivePatient);
  world.clock.now += HOUR;
  await updateSessionSummary.run(world.context, paid.id);
  expect(await thread()).toMatchObject({
    archived: true,
    endedAt: START + HOUR,
  });

  await world.session(ana, sara, START + 3 * DAY);
  expect(await thread()).toMatchObject({
    archived: false,
  });
  expect(isOpen(await thread())).toBe(true);
});

test.each([
  ['patient', () => byPatient(closeThread)],
  ['therapist', () => byTherapist(archivePatient)],
])(
  'an ending by the %s ends the plan and frees its unpaid hours',
  async (endedBy, end) => {
    const {agree, plan} = continuingIn(world);
    const agreed = await agree(sara, ana, START + 3 * DAY + 3 * HOUR);
    const free = async () =>
      (await world.call(listSlots, ana, {therapistId: sara.id})).slots.filter(
        slot => agreed.starts.includes(slot),
      );
    expect(await free()).toEqual([]);

    await end();
    expect(await plan(agreed)).toMatchObject({status: 'ended', endedBy});
    expect(await free()).toEqual(agreed.starts);
  },
);
