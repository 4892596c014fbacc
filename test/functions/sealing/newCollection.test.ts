import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {z} from 'zod';
import {SEALED_COLLECTIONS} from '../../../domain/sealing/collections';
import {listIn} from '../../../domain/sealing/lists';
import {eventually, phonesIn} from '../../support/nodePhone';
import {patientWhoSaid} from '../../support/safety';
import {text} from '../../support/sources';
import {startSyncing} from '../../support/syncing';
import {worldPerTest} from '../../support/world';

const world = worldPerTest();
const newPhone = phonesIn(world);

/** Adds a collection as CONTRIBUTING.md says, and gives its list on each person's phone. */
async function withCollection(row, rule) {
  SEALED_COLLECTIONS.things = {schema: z.object({text: z.string()}), ...row};
  await initializeTestEnvironment({
    projectId: world.context.db.projectId,
    firestore: {
      rules: text('firestore.rules').replace('match /bookings/', `${rule} $&`),
    },
  });
  const sara = await world.therapist();
  const ana = await patientWhoSaid(world, sara, {texts: []});
  const pair = {patientId: ana.id, therapistId: sara.id};
  async function shownTo(user) {
    const phone = await startSyncing(newPhone(), user);
    const list = listIn('things', pair, user.id);
    const shown = phone.show(list);
    const {status} = phone.vault.feedOf(list);
    await eventually(() => expect(status.get().answered).toBe(true));
    return shown;
  }
  return {ana, sara, shownTo};
}

const expectItems = (list, items) =>
  eventually(() => expect(list.items()).toMatchObject(items));

test('either party can author a pair’s item with a history, which only they can change', async () => {
  const {ana, sara, shownTo} = await withCollection(
    {path: 'thread', author: 'either', key: 'pair', conflict: 'keepBoth'},
    `match /threads/{threadId}/things/{id} {
      function writes() {
        return inOpenThread(threadAt(threadId)) && isUser(written().senderId);
      }
      allow read: if receivesIn(threadAt(threadId));
      allow create, update: if writes() && isSealedItem(['senderId'], 100);
      allow update: if writes() && isDeletionMark(['senderId']);
    }`,
  );
  const [hers, theirs] = [await shownTo(ana), await shownTo(sara)];
  await theirs.save({text: 'Tarea'}, undefined, {at: 1});
  await hers.save({text: 'Borrador'}, undefined, {at: 2});
  await hers.save({text: 'Hecha'}, hers.items()[0]);
  await expectItems(theirs, [
    {
      authorId: ana.id,
      content: {text: 'Hecha'},
      revisions: [expect.any(String), expect.any(String)],
    },
    {authorId: sara.id, content: {text: 'Tarea'}, state: 'sent'},
  ]);

  const [answer, task] = theirs.items();
  await theirs.save({text: 'Otra cosa'}, answer);
  await theirs.save(null, task);
  await expectItems(theirs, [{state: 'refused'}]);
  await expectItems(hers, [{content: {text: 'Hecha'}}]);
});

test('an author’s immutable item stands at the server’s time', async () => {
  const {sara, shownTo} = await withCollection(
    {path: 'patient', author: 'therapist', key: 'owner', conflict: 'immutable'},
    `match /things/{id} {
      allow get: if isAbsentOrOwn('therapistId');
      allow list: if isUser(resource.data.therapistId);
      allow create: if writesOwn('therapist') && isImmutableItem(['therapistId', 'patientId'], 100);
    }`,
  );
  const before = Date.now();
  const lists = [await shownTo(sara), await shownTo(sara)];
  await lists[0].save({text: 'Firmada'}, undefined, {at: 1});

  for (const list of lists) {
    await eventually(() => expect(list.items()[0].at).toBeGreaterThan(before));
    expect(list.texts()).toEqual(['Firmada']);
  }
});
