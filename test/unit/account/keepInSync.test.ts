import {keepInSync} from '../../../src/services/account/keepInSync';
import {observable} from '../../../src/services/core/observable';

// Each of these gives what the vault below holds for it.
jest.mock('../../../src/services/messages/threads', () => ({
  threadsOf: ({threads}) => ({state: threads}),
}));
jest.mock('../../../src/services/messages/threadParts', () => ({
  threadPartsOf: ({threadParts}) => threadParts,
}));
jest.mock('../../../src/services/messages/readMarkers', () => ({
  readingsOf() {},
}));
jest.mock('../../../src/services/account/keptParts', () => ({
  keptParts: () => [{name: 'messages'}],
}));
jest.mock('../../../src/services/account/oldCaches', () => ({
  adoptOldCaches: async () => true,
}));

const COUNT = 250;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a first sync looks at each thread a few times, and takes one that has just changed next', async () => {
  const all = Array.from({length: COUNT}, (_, n) => ({id: n, changedAt: n}));
  const threads = observable({items: all});
  const pulled = new Set();
  const freshness = jest.fn(thread => ({isCurrent: pulled.has(thread)}));
  const stop = keepInSync(
    {
      threads,
      threadParts: {
        forgotten: observable(0),
        freshness: async () => freshness,
        pull: async thread => pulled.add(thread),
      },
      online: observable(true),
      accessRevoked: observable(false),
      keyring: {state: observable({})},
      feedOf: () => ({
        subscribe: () => () => {},
        fetchOlder: async () => false,
        copy: {restarts: observable(0)},
      }),
    },
    'therapist',
  );

  await jest.advanceTimersByTimeAsync(250);
  threads.set({items: [{id: 0, changedAt: COUNT}, ...all.slice(1)]});
  await jest.runAllTimersAsync();
  stop();

  const order = [...pulled].map(({id}) => id);
  expect(order.slice(0, 5)).toEqual([249, 248, 247, 0, 246]);
  expect(order).toHaveLength(COUNT);
  expect(freshness.mock.calls.length).toBeLessThan(6 * COUNT);
});
