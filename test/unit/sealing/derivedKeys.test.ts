import {x25519} from '@noble/curves/ed25519.js';
import {base64} from '@scure/base';
import {accountKeyOf, newSecret, pairKeyOf} from '../../../domain/sealing/keys';
import {openDerivedKeys} from '../../../src/services/sealing/derivedKeys';

jest.mock('@noble/curves/ed25519.js', () => {
  const {x25519: real} = jest.requireActual('@noble/curves/ed25519.js');
  return {x25519: {...real, getSharedSecret: jest.fn(real.getSharedSecret)}};
});

const [mine, theirs] = [newSecret(), newSecret()].map(secret =>
  accountKeyOf(secret),
);
const pair = pairKeyOf(theirs, mine.publicKey);
let stored;

/** Gives the number of multiplications that a start took to have the right keys. */
async function start() {
  x25519.getSharedSecret.mockClear();
  const derived = openDerivedKeys(
    {
      getItem: async key => stored.get(key) ?? null,
      setItem: async (key, value) => stored.set(key, value),
    },
    'keys',
  );
  const key = await derived.accountKey(base64.encode(mine.secret));
  expect(key).toEqual(mine);
  expect(
    await Promise.all([1, 2].map(() => derived.pairKey(key, theirs.publicKey))),
  ).toEqual([pair, pair]);
  return x25519.getSharedSecret.mock.calls.length;
}

beforeEach(() => {
  stored = new Map();
});

test('each key costs one multiplication, and later starts none', async () => {
  expect([await start(), await start()]).toEqual([2, 0]);
  expect(mine.publicKey).toBe(
    base64.encode(x25519.getPublicKey(mine.identity)),
  );
});

test('what is kept shows no key, and is worked out again if it was tampered with', async () => {
  await start();
  expect([...stored.values()].join()).not.toContain(base64.encode(pair.bytes));

  const [[first, one], [second, other]] = stored;
  stored.set(first, other).set(second, one.slice(0, -8));
  expect(await start()).toBe(2);
});
