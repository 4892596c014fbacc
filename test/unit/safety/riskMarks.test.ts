import {DAY} from '../../../domain/core/time';
import {observable} from '../../../src/services/core/observable';
import {detectInBackground} from '../../../src/services/safety/detectInBackground';
import {openRiskMarks} from '../../../src/services/safety/riskMarks';

const PAGE = 3;

/** A therapist's phone over threads whose messages are numbered by their time. */
function practice() {
  const stored = new Map();
  const threads = new Map();
  const world = {stored, keys: 1, checked: [], failing: [], clock: 0};
  const vault = {
    storage: {
      read: async name => stored.get(name) ?? null,
      cache: async (name, value) => stored.set(name, value),
    },
    keyring: {held: () => Array(world.keys)},
    accessRevoked: observable(false),
  };

  async function checkPage({id}, after) {
    await world.onFetch?.();
    if (world.failing.includes(id)) {
      throw new Error('offline');
    }
    const {messages, readUpTo} = threads.get(id);
    const from = after ?? readUpTo;
    const page = messages.filter(({at}) => at > from).slice(0, PAGE);
    world.checked.push(...page.map(() => id));
    return {
      checkedUpTo: page.at(-1)?.at ?? from,
      riskAt: page.findLast(({risky, key}) => risky && key <= world.keys)?.at,
    };
  }

  const summaryOf = id => {
    const {messages, readUpTo} = threads.get(id);
    const {at, from} = messages.at(-1);
    return {
      id,
      therapistId: 'sara',
      lastMessageAt: at,
      lastSenderId: from,
      unreadBy: from === id && at > readUpTo ? 'sara' : null,
    };
  };

  let risk = openRiskMarks(vault, checkPage);
  return Object.assign(world, {
    accessRevoked: vault.accessRevoked,
    restart: () => (risk = openRiskMarks(vault, checkPage)),
    write(id, message = {}) {
      threads.set(id, threads.get(id) ?? {messages: [], readUpTo: 0});
      threads
        .get(id)
        .messages.push({at: ++world.clock, from: id, key: 1, ...message});
    },
    read: id => (threads.get(id).readUpTo = world.clock),
    check: (ids = [...threads.keys()], now = world.clock) =>
      risk.check(ids.map(summaryOf), now),
    marks: () => risk.marks.get(),
    marked: () => risk.marks.get().map(({id}) => id),
    review: mark => risk.review(mark),
  });
}

test('a message is found under any number of later ones, is checked once, and a long thread holds up no other', async () => {
  const world = practice();
  world.write('ana', {risky: true});
  Array.from({length: 8}, () => world.write('ana'));
  world.write('luis', {risky: true});
  await world.check();

  expect(world.marked()).toEqual(['luis', 'ana']);
  expect(world.checked.indexOf('luis')).toBe(PAGE);

  world.restart();
  await world.check();
  expect(world.marked()).toEqual(['luis', 'ana']);
  expect(world.checked).toHaveLength(10);
});

test('a new phone fetches nothing that has been read', async () => {
  const world = practice();
  world.write('ana', {risky: true});
  world.write('luis', {risky: true});
  ['ana', 'luis'].forEach(world.read);
  world.write('luis');
  await world.check();

  expect(world.checked).toEqual(['luis']);
  expect(world.marked()).toEqual([]);
});

test('a reply that crosses a message does not hide it', async () => {
  const world = practice();
  await world.check();
  world.write('ana', {risky: true});
  world.write('ana', {from: 'sara'});
  await world.check();

  expect(world.marked()).toEqual(['ana']);
});

test('a mark outlasts reading, and a review removes only the one that was seen', async () => {
  const world = practice();
  world.write('ana', {risky: true});
  await world.check();
  const [seen] = world.marks();
  world.write('ana', {risky: true});
  world.read('ana');
  await world.check();

  world.review(seen);
  expect(world.marked()).toEqual(['ana']);
  world.review(world.marks()[0]);
  world.restart();
  await world.check();
  expect(world.marked()).toEqual([]);
});

test('a thread that fails is tried again, and stops no other', async () => {
  const world = practice();
  world.write('ana', {risky: true});
  world.write('luis', {risky: true});
  world.failing = ['ana'];
  await world.check();
  expect(world.marked()).toEqual(['luis']);

  world.failing = [];
  await world.check();
  expect(world.marked()).toEqual(['luis', 'ana']);
});

test('what would not open is checked again when another key comes', async () => {
  const world = practice();
  world.write('ana', {risky: true, key: 2});
  await world.check();
  expect(world.marked()).toEqual([]);

  world.keys = 2;
  await world.check();
  expect(world.marked()).toEqual(['ana']);
});

test('the record forgets a thread that is out of sight, and its mark by the time of a purge', async () => {
  const world = practice();
  world.write('ana', {risky: true});
  world.write('luis', {risky: true});
  await world.check();

  await world.check(['luis'], 29 * DAY);
  expect(world.marked()).toEqual(['luis', 'ana']);
  await world.check(['luis'], 31 * DAY);
  expect(world.marked()).toEqual(['luis']);
  expect(JSON.stringify([...world.stored])).not.toContain('ana');
});

test('a suspension clears the marks, and a check under way stores nothing', async () => {
  const world = practice();
  world.write('ana', {risky: true});
  await world.check();
  world.write('luis', {risky: true});
  world.onFetch = () => {
    world.accessRevoked.set(true);
    world.stored.clear();
  };
  await world.check();

  expect(world.marked()).toEqual([]);
  expect(world.stored.size).toBe(0);
});

test('on a slow phone, other work runs between the steps of one long message', async () => {
  jest.useFakeTimers({doNotFake: ['performance']});
  let time = 0;
  const clock = jest
    .spyOn(performance, 'now')
    .mockImplementation(() => (time += 50));
  let verdict;
  detectInBackground(
    `${'Fue un día largo. '.repeat(200)}Me quiero morir.`,
  ).then(found => (verdict = found));

  let slices = 0;
  for (; verdict === undefined; slices++) {
    jest.runOnlyPendingTimers();
    await new Promise(jest.requireActual('node:timers').setImmediate);
  }
  clock.mockRestore();
  jest.useRealTimers();

  expect(verdict).toBe(true);
  expect(slices).toBeGreaterThan(6);
});
