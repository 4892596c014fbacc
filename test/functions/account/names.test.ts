import {DAY, HOUR} from '../../../domain/core/time';
import {changeName} from '../../../functions/src/account/names';
import {archivePatient} from '../../../functions/src/record/patients/archive';
import {updateSessionSummary} from '../../../functions/src/messages/sessionSummary';
import {newThread} from '../../../domain/messages/lifecycle';
import {decideProfile} from '../../../functions/src/verification/review';
import {continuingIn} from '../../support/continuing';
import {payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
let elena, sara, past;
beforeEach(async () => {
  [elena, sara] = await Promise.all([world.patient(), world.therapist()]);
  past = await world.session(elena, sara, START + 2 * HOUR);
  await change(`bookings/${past.id}`, {status: 'completed'});
  await updateSessionSummary.run(world.context, past.id);
});

const change = (path, fields) => world.context.db.doc(path).update(fields);
const rename = displayName => world.call(changeName, elena, {displayName});
const thread = () => world.read(`threads/${sara.id}_${elena.id}`);

/** Makes one of each open thing, and returns a way to read the names on them and on the thread. */
async function makeCopies() {
  const session = await world.session(elena, sara, START + DAY + HOUR);
  const hold = await payingIn(world).hold(elena, sara, START + 2 * DAY + HOUR);
  const plan = await continuingIn(world).agree(
    sara,
    elena,
    START + 3 * DAY + HOUR,
  );
  const paths = [
    `bookings/${session.id}`,
    `bookings/${hold.bookingId}`,
    `carePlans/${plan.planId}`,
    `threads/${sara.id}_${elena.id}`,
  ];
  return async field => [
    ...new Set(
      await Promise.all(
        paths.map(async path => (await world.read(path))[field]),
      ),
    ),
  ];
}

test('a patient’s new name reaches what is open, leaves the past, and is safe to send twice', async () => {
  const namesIn = await makeCopies();
  await rename('  Ángela   Ruiz ');
  expect(await namesIn('patientName')).toEqual(['Ángela Ruiz']);
  expect(await namesIn('therapistName')).toEqual(['Sara Quintero']);
  const renamed = await thread();

  await rename('Ángela Ruiz');
  expect(await thread()).toEqual(renamed);
  expect(await world.read(`bookings/${past.id}`)).toMatchObject({
    patientName: 'Elena Paz',
  });
});

test('an archived patient with only past sessions keeps the new name and stays archived', async () => {
  await world.call(archivePatient, sara, {patientId: elena.id});
  await rename('Ángela Ruiz');
  expect(await thread()).toMatchObject({archived: true});
  await updateSessionSummary.run(world.context, past.id);
  expect(await thread()).toMatchObject({patientName: 'Ángela Ruiz'});
});

test('two changes at once end on one name everywhere', async () => {
  const namesIn = await makeCopies();
  await Promise.all([rename('Ángela Ruiz'), rename('Elena Paz')]);
  const {displayName} = await world.read(`users/${elena.id}`);
  expect(await namesIn('patientName')).toEqual([displayName]);
});

test('a blank name is refused, and so is a therapist, whose name is verified', async () => {
  await expect(rename('  ')).rejects.toThrow('invalidInput');
  await expect(
    world.call(changeName, sara, {displayName: 'Sara Mora'}),
  ).rejects.toThrow('notAllowed');
});

test('a therapist’s approved name reaches the same copies, past one page of threads', async () => {
  const namesIn = await makeCopies();
  const {db} = world.context;
  const batch = db.batch();
  for (let index = 0; index < 110; index++) {
    const other = newThread(
      {
        patientId: `patient${index}`,
        patientName: 'Noa Ríos',
        therapistId: sara.id,
        therapistName: sara.displayName,
      },
      START,
    );
    batch.create(db.doc(`threads/${other.id}`), other);
  }
  await batch.commit();
  const path = `therapistProfiles/${sara.id}`;
  await change(path, {'submitted.name': 'Sara Mora', waitingSince: START});
  await world.call(decideProfile, await world.account('verifier'), {
    therapistId: sara.id,
    revision: (await world.read(path)).revision,
    verdict: 'approve',
    reason: '',
  });

  expect(await namesIn('therapistName')).toEqual(['Sara Mora']);
  expect(
    (await world.list('threads')).map(({therapistName}) => therapistName),
  ).toEqual(Array(111).fill('Sara Mora'));
});

test('a page of threads that keep the old name hides none that needs the new one', async () => {
  const {db} = world.context;
  const batch = db.batch();
  for (let index = 0; index < 100; index++) {
    const therapistId = `0-${index}`;
    batch.create(db.doc(`threads/${therapistId}_${elena.id}`), {
      patientId: elena.id,
      patientName: 'Ana Paz',
      therapistId,
      closedBy: [therapistId],
    });
  }
  await batch.commit();
  await rename('Noa Ríos');

  expect((await thread()).patientName).toBe('Noa Ríos');
});
