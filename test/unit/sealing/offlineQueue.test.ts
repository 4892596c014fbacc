import fc from 'fast-check';
import {revisionOf, withChanges} from '../../../domain/sealing/changes';
import {accountKeyOf, newSecret} from '../../../domain/sealing/keys';
import {JOURNAL, notesOn, listIn} from '../../../domain/sealing/lists';
import {openQueue} from '../../../src/services/sealing/queue';
import {openSealedStorage} from '../../../src/services/sealing/sealedStorage';

const key = accountKeyOf(newSecret());
const PAIR = {patientId: 'me', therapistId: 'therapist'};
const textsOf = items => items.map(({content}) => content).sort();
const newServer = () => ({items: [], arrived: new Set()});

beforeAll(() => jest.useFakeTimers());

/** The real queue and sealed storage, over a disk that outlives the app and a link that can fail. */
async function phoneOn(server) {
  const disk = new Map();
  const device = {
    getItem: async name => disk.get(name) ?? null,
    setItem: async (name, value) => disk.set(name, value),
    removeItem: async name => disk.delete(name),
    getAllKeys: async () => [...disk.keys()].sort(),
  };
  let link = 'down';

  async function deliver(change, throwIfWithdrawn) {
    await phone.reading?.(change);
    throwIfWithdrawn();
    await phone.committing?.(change);
    if (link === 'down' || change.content === 'stuck') {
      throw new Error('No connection');
    }
    if (link === 'refuses' || change.content === 'refused') {
      return 'refused';
    }
    server.items = withChanges(server.items, [change], 'me');
    server.arrived.add(change.content);
    if (link === 'losesReplies') {
      throw new Error('No reply');
    }
    return 'sent';
  }

  const phone = {
    disk,
    device,
    sees: () => withChanges(server.items, phone.queue.changes.get(), 'me'),
    save: (content, item, list = JOURNAL) =>
      phone.queue.add({
        list,
        content,
        at: 0,
        itemId: list.peerId ?? item?.id,
        base: item && revisionOf(item),
      }),
    connect(next) {
      link = next;
      return phone.queue.setRunning(true);
    },
    async restart() {
      await phone.queue?.setRunning(false);
      phone.queue = openQueue(
        openSealedStorage(device, {held: () => [key]}, 'me'),
        deliver,
      );
      await phone.queue.load();
    },
  };
  await phone.restart();
  return phone;
}

const links = ['up', 'down', 'losesReplies'];
const stepsOf = (...actions) =>
  fc.array(
    fc.tuple(
      fc.constantFrom(...actions, ...links, 'restart'),
      fc.nat(9),
      fc.nat(1),
    ),
    {maxLength: 30, size: 'max'},
  );

test('edits, restarts and dropped connections lose and repeat nothing, and send nothing that was deleted', () =>
  fc.assert(
    fc.asyncProperty(stepsOf('add', 'edit', 'edit', 'delete'), async steps => {
      const server = newServer();
      const phone = await phoneOn(server);
      const expected = new Set();
      const written = [];
      const editedFrom = new Map();
      const deletedUnsent = new Set();
      for (const [turn, [action, pick]] of steps.entries()) {
        const item =
          action === 'add' ? undefined : phone.sees()[pick % expected.size];
        if (links.includes(action)) {
          await phone.connect(action);
        } else if (action === 'restart') {
          await phone.restart();
        } else if (action !== 'delete') {
          await phone.save(`text ${turn}`, item);
          written.push(`text ${turn}`);
          editedFrom.set(`text ${turn}`, item?.content);
          expected.add(`text ${turn}`).delete(item?.content);
        } else if (item) {
          await phone.save(null, item);
          expected.delete(item.content);
          for (let text = item.content; text; text = editedFrom.get(text)) {
            if (!server.arrived.has(text)) {
              deletedUnsent.add(text);
            }
          }
        }
        expect(textsOf(phone.sees())).toEqual([...expected].sort());
      }
      await phone.connect('up');
      expect(textsOf(server.items)).toEqual([...expected].sort());
      expect([...server.arrived].filter(Boolean)).toEqual(
        written.filter(text => !deletedUnsent.has(text)),
      );
      expect(phone.disk.size).toBe(0);
    }),
    {seed: 5, numRuns: 150},
  ));

test('whatever two phones add to the same entries, every word survives and no text is doubled', () =>
  fc.assert(
    fc.asyncProperty(stepsOf('edit', 'edit', 'edit'), async steps => {
      const server = newServer();
      const phones = [await phoneOn(server), await phoneOn(server)];
      const words = new Set();
      for (const [turn, [action, pick, which]] of steps.entries()) {
        const phone = phones[which];
        if (action === 'edit') {
          const item = phone.sees()[pick % phone.sees().length];
          await phone.save(`${item?.content ?? ''} w${turn}`.trim(), item);
          words.add(`w${turn}`);
        } else {
          await (action === 'restart'
            ? phone.restart()
            : phone.connect(action));
        }
      }
      await Promise.all(phones.map(phone => phone.connect('up')));
      const texts = textsOf(server.items);
      expect(new Set(texts.flatMap(text => text.split(' ')))).toEqual(words);
      expect([...new Set(texts)]).toEqual(texts);
    }),
    {seed: 5, numRuns: 150},
  ));

test.each(['deletion', 'edit'])(
  'an edit outlives another phone’s deletion when the %s arrives first',
  async first => {
    const server = newServer();
    const phones = {
      deletion: await phoneOn(server),
      edit: await phoneOn(server),
    };
    server.items = [{id: 'entry', revisions: ['first'], content: 'old'}];
    await phones.deletion.save(null, server.items[0]);
    await phones.edit.save('new', server.items[0]);
    for (const phone of [phones[first], ...Object.values(phones)]) {
      await phone.connect('up');
    }
    expect(textsOf(server.items)).toEqual(['new']);
  },
);

test('a refused or stuck change keeps its text and holds up no other, and an edit replaces a refused one', async () => {
  const server = newServer();
  const phone = await phoneOn(server);
  await phone.save('stuck', undefined, notesOn('someone'));
  await phone.save('refused');
  await phone.save('fine');
  await phone.connect('up');
  await phone.restart();
  expect(textsOf(server.items)).toEqual(['fine']);

  await phone.save(
    'mended',
    phone.sees().find(({content}) => content === 'refused'),
  );
  await phone.connect('up');
  expect(textsOf(server.items)).toEqual(['fine', 'mended']);
  expect(textsOf(phone.queue.changes.get())).toEqual(['stuck']);
});

test('a run of refused edits leaves one to retry, and no second version', async () => {
  const server = newServer();
  const phone = await phoneOn(server);
  await phone.save('first');
  await phone.connect('up');
  await phone.connect('down');
  for (const text of ['second', 'third', 'fourth']) {
    await phone.save(text, phone.sees()[0]);
  }
  await phone.connect('refuses');
  expect(phone.sees()).toMatchObject([{content: 'fourth', state: 'refused'}]);

  await phone.connect('up');
  await phone.queue.retry(revisionOf(phone.sees()[0]));
  await phone.connect('up');
  expect(textsOf(server.items)).toEqual(['fourth']);
  expect(phone.queue.changes.get()).toEqual([]);
});

describe.each([
  ['an address', listIn('emergencyDetails', PAIR, 'me')],
  ['a mood summary', listIn('moodSummaries', PAIR, 'me')],
  ['an entry', JOURNAL],
  ['a note', notesOn('someone')],
])('%s that is taken back', (_, list) => {
  let server, phone;
  const withdraw = () =>
    phone.save(
      null,
      phone.sees().find(({content}) => content === 'secret'),
      list,
    );
  const onSecret = step => change => change.content === 'secret' && step();

  beforeEach(async () => {
    server = newServer();
    phone = await phoneOn(server);
  });

  async function reconnect() {
    await phone.connect('up');
    // Again, behind the round that the withdrawal itself began.
    await phone.connect('up');
    expect(textsOf(server.items)).not.toContain('secret');
    expect(phone.disk.size).toBe(0);
  }

  test('offline is never sent, also after a restart', async () => {
    await phone.save('secret', undefined, list);
    await withdraw();
    await phone.restart();
    await reconnect();
    expect(server.arrived).not.toContain('secret');
  });

  test('is never sent from a disk that still holds both changes', async () => {
    await phone.save('secret', undefined, list);
    const [stored] = phone.disk;
    await withdraw();
    phone.disk.set(...stored);
    await phone.restart();
    await reconnect();
    expect(server.arrived).not.toContain('secret');
  });

  test('behind a change that hangs is never sent', async () => {
    const sameKind = {...list, patientId: 'other', peerId: 'other'};
    await phone.save('slow', undefined, sameKind);
    await phone.save('secret', undefined, list);
    phone.reading = ({content}) => content === 'slow' && withdraw();
    await reconnect();
    expect(server.arrived).not.toContain('secret');
  });

  test('while its own sending hangs is never sent', async () => {
    await phone.save('secret', undefined, list);
    phone.reading = onSecret(withdraw);
    await reconnect();
    expect(server.arrived).not.toContain('secret');
  });

  test.each(['up', 'losesReplies'])(
    'once it has left, on a link that is %s, is removed',
    async link => {
      await phone.save('secret', undefined, list);
      phone.committing = onSecret(withdraw);
      await phone.connect(link);
      expect(server.arrived).toContain('secret');
      await reconnect();
    },
  );
});

test('an address that was replaced offline is never sent, and another therapist still gets theirs', async () => {
  const server = newServer();
  const phone = await phoneOn(server);
  const detailsFor = therapistId =>
    listIn('emergencyDetails', {...PAIR, therapistId}, 'me');
  await phone.save('home', undefined, detailsFor('one'));
  await phone.save('hotel', undefined, detailsFor('other'));
  await phone.save('office', undefined, detailsFor('one'));
  await phone.connect('up');
  expect([...server.arrived]).toEqual(['hotel', 'office']);
});

test('a full disk fails the save, so the editor keeps the text', async () => {
  const phone = await phoneOn(newServer());
  phone.device.setItem = () => Promise.reject(new Error('Full'));
  await expect(phone.save('text')).rejects.toThrow('deviceStorageFailed');
  expect(phone.sees()).toEqual([]);
});

test('a change that hangs holds up no other collection', async () => {
  const server = newServer();
  const phone = await phoneOn(server);
  await phone.save('slow', undefined, notesOn('someone'));
  await phone.save('quick');
  const overtaken = new Promise(resolve => (phone.committing = resolve));
  phone.reading = ({content}) => content === 'slow' && overtaken;
  await phone.connect('up');
  expect([...server.arrived]).toEqual(['quick', 'slow']);
});

test('the same change added twice is stored once, also after it was sent', async () => {
  const server = newServer();
  const phone = await phoneOn(server);
  const change = {id: 'same', list: JOURNAL, at: 0, content: 'text'};
  for (const link of ['down', 'up', 'up']) {
    await phone.queue.add(change);
    await phone.connect(link);
    expect(textsOf(phone.sees())).toEqual(['text']);
  }
});

test('a row that is cut short or fails to be read is told of, hides no other, and is read again', async () => {
  const phone = await phoneOn(newServer());
  for (const text of ['cut', 'busy', 'fine']) {
    await phone.save(text);
  }
  const [cut, busy] = phone.disk.keys();
  const {getItem} = phone.device;
  phone.disk.set(cut, phone.disk.get(cut).slice(0, -8));
  phone.device.getItem = name =>
    name === busy ? Promise.reject(new Error('Busy')) : getItem(name);
  await phone.restart();
  expect(textsOf(phone.sees())).toEqual(['fine']);
  expect(phone.queue.unreadable.get()).toHaveLength(2);

  phone.device.getItem = getItem;
  await phone.queue.load();
  expect(textsOf(phone.sees())).toEqual(['busy', 'fine']);
  expect(phone.queue.unreadable.get()).toHaveLength(1);
  await phone.queue.discardUnreadable();
  expect(phone.disk.has(cut)).toBe(false);
});
