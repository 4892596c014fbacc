import {Timestamp} from 'firebase-admin/firestore';
import {STORAGE_ALLOWANCE_GB} from '../../../domain/account/storage';
import {HOUR, MINUTE} from '../../../domain/core/time';
import {
  authorFieldOf,
  sealedCollection,
  timeFieldOf,
} from '../../../domain/sealing/collections';
import {
  MEASURED,
  MOST_SIGNALS_STORED,
  measureStorage,
} from '../../../functions/src/account/measureStorage';
import {issueVideoToken} from '../../../functions/src/call/issueVideoToken';
import {START, worldPerTest} from '../../support/world';

const ALLOWANCE = STORAGE_ALLOWANCE_GB * 1e9;
const world = worldPerTest();
let ana, ben;

beforeEach(async () => {
  [ana, ben] = await Promise.all([world.patient(), world.patient()]);
});

const itemOf = (name, {id}) =>
  world.context.db.doc(
    `${sealedCollection(name).path === 'thread' ? 'threads/pair/' : ''}${name}/${id}`,
  );
const write = (name, author, size) =>
  itemOf(name, author).set({
    [authorFieldOf(name)]: author.id,
    [timeFieldOf(name)]: Timestamp.fromMillis(world.clock.now),
    size,
  });

async function whoIsFullAfter(time) {
  world.clock.now += time;
  await measureStorage.run(world.context);
  return (await world.list('users'))
    .filter(user => 'storageFull' in user)
    .map(({id}) => id);
}

test('all that someone stores counts against their own allowance, and a deletion gives room back', async () => {
  for (const name of MEASURED) {
    await write(name, ana, Math.floor(ALLOWANCE / MEASURED.length));
  }
  await write('messages', ben, ALLOWANCE - 10_000);
  await write('messages', {id: 'purged'}, ALLOWANCE);
  expect(await whoIsFullAfter(MINUTE)).toEqual([ana.id]);

  await write('journalEntries', ana, 0);
  await write('journalEntries', ben, 8000);
  expect(await whoIsFullAfter(MINUTE)).toEqual([ben.id]);
});

test('only those who wrote are measured, and a full account once an hour', async () => {
  await write('assistantMessages', ana, ALLOWANCE);
  await whoIsFullAfter(MINUTE);
  await itemOf('assistantMessages', ana).delete();

  expect(await whoIsFullAfter(MINUTE)).toEqual([ana.id]);
  expect(await whoIsFullAfter(HOUR)).toEqual([]);
});

test('a flooded room is full, and joining again does not empty it', async () => {
  const {db} = world.context;
  const {id} = await world.session(
    ana,
    await world.therapist(),
    START + MINUTE,
  );
  const join = () => world.call(issueVideoToken, ana, {bookingId: id});
  await join();
  await measureStorage.run(world.context);
  expect(await world.read(`rooms/${id}`)).not.toHaveProperty('full');

  const batch = db.batch();
  for (let signal = 0; signal < MOST_SIGNALS_STORED; signal++) {
    batch.set(db.doc(`rooms/${id}/signals/${signal}`), {});
  }
  await batch.commit();
  await measureStorage.run(world.context);
  await join();
  expect((await world.read(`rooms/${id}`)).full).toBe(true);
});
