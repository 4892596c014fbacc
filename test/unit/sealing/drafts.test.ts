import {newFileKey} from '../../../domain/core/files/chunks';
import {accountKeyOf, newSecret} from '../../../domain/sealing/keys';
import {JOURNAL} from '../../../domain/sealing/lists';
import {observable} from '../../../src/services/core/observable';
import {troubles} from '../../../src/services/core/troubles';
import {draftsOf} from '../../../src/services/sealing/drafts';
import {openQueue} from '../../../src/services/sealing/queue';
import {openSealedStorage} from '../../../src/services/sealing/sealedStorage';

const key = accountKeyOf(newSecret());
const settled = () => new Promise(setImmediate);
const entry = fields => ({
  fields: {date: '2027-01-07', mood: 2, tags: [], text: '', ...fields},
  base: null,
  absorbed: [],
});
let disk;

/** Opens the app, which dies once it has made `writes` more writes. */
async function start({keys = [key], lacksOldKey = false} = {}) {
  const life = {writes: Infinity};
  const whileAlive = write =>
    life.writes-- > 0 ? Promise.resolve(write()) : new Promise(() => {});
  const keyring = {
    held: () => keys,
    state: observable({status: 'ready', lacksOldKey}),
  };
  const storage = openSealedStorage(
    {
      getItem: async name => disk.get(name) ?? null,
      getAllKeys: async () => [...disk.keys()],
      setItem: (name, text) => whileAlive(() => disk.set(name, text)),
      removeItem: name => whileAlive(() => disk.delete(name)),
    },
    keyring,
    'ana',
  );
  const queue = openQueue(storage, jest.fn());
  const drafts = draftsOf({storage, keyring, queue});
  await queue.load();
  await settled();
  return {life, storage, keyring, queue, drafts};
}

beforeEach(() => {
  disk = new Map();
  troubles.set([]);
});

test.each([0, 1, 2, 3])(
  'killed after %i writes of a save, the text is a draft or is queued, and never both',
  async writes => {
    const {life, drafts, queue} = await start();
    await drafts.set('thread', 'Hola');
    life.writes = writes;
    drafts.submit('thread', id =>
      queue.add({id, list: JOURNAL, at: 1, content: 'Hola'}),
    );
    await settled();

    const next = await start();
    expect([
      next.drafts.get('thread'),
      next.queue.changes.get()[0]?.content,
    ]).toEqual(writes < 2 ? ['Hola', undefined] : [null, 'Hola']);
    expect(disk.size).toBe(1);
  },
);

test('what is typed while a message joins the queue stays', async () => {
  const {drafts} = await start();
  await drafts.set('thread', 'Hola');
  await drafts.submit('thread', () => drafts.set('thread', 'Y otra cosa'));

  expect((await start()).drafts.get('thread')).toBe('Y otra cosa');
});

test('version 1’s drafts open whole, and empty ones are dropped', async () => {
  const kept = {
    assistant: 'A medias',
    questionnaire: {mood: 2},
    'journalEntries/new': entry({text: 'Hoy'}),
    'journalEntries/tagged': entry({tags: ['fear']}),
  };
  const empty = {
    thread: ' \n',
    'journalEntries/tapped': entry({}),
    'clinicalNotes/luz/new': {fields: {text: '', bookingId: 'monday'}},
    'safetyPlans/new': {fields: {signs: '', people: [{name: '', number: ''}]}},
  };
  const {storage} = await start();
  for (const [name, draft] of Object.entries({...kept, ...empty})) {
    await storage.write(`drafts/${name}`, draft);
  }

  const {drafts} = await start();
  expect(drafts.state.get().byName).toMatchObject(kept);
  expect(disk.size).toBe(4);
  await drafts.set('journalEntries/new', entry({}));
  expect(disk.size).toBe(3);
});

test('a step or a switch alone leaves no draft on the phone', async () => {
  const {drafts} = await start();
  await drafts.set('intake/thread', {answers: {reason: ''}, step: 1});
  await drafts.set('addenda/note', {text: '', private: true});
  expect([drafts.get('intake/thread').step, disk.size]).toEqual([1, 0]);

  const begun = {answers: {reason: 'Duelo'}, step: 2, withoutSharing: true};
  await drafts.set('intake/thread', begun);
  expect((await start()).drafts.get('intake/thread')).toEqual(begun);
});

test('a draft that does not open waits for a missing key, and is otherwise told of', async () => {
  await (await start()).drafts.set('thread', 'Hola');
  const keys = [accountKeyOf(newSecret())];
  const {drafts, keyring} = await start({keys, lacksOldKey: true});
  expect(drafts.get('thread')).toBeNull();
  keys.unshift(key);
  keyring.state.set({status: 'ready'});
  await settled();
  expect([drafts.get('thread'), troubles.get()]).toEqual(['Hola', []]);

  disk.forEach((text, name) => disk.set(name, text.slice(0, -8)));
  await start();
  expect(troubles.get()).toEqual(['draft']);
});

test('a file with no typed text is kept', async () => {
  const file = {
    id: '5b0c1c0e-6f0a-4c53-9d55-0a8f6f1f2a11',
    key: newFileKey(),
    name: '',
    type: 'jpeg',
    size: 9,
  };
  const draft = {kind: 'file', file, fields: {title: '', text: ''}};
  await (await start()).drafts.set('assignments/thread/new', draft);

  expect((await start()).drafts.get('assignments/thread/new')).toEqual(draft);
});
