import {base64} from '@scure/base';
import {seal, unseal} from '../../../domain/sealing/envelope';
import {
  accountKeyOf,
  derivationKeyOf,
  pairKeyOf,
  publicKeyOf,
  type AccountKey,
  type SealingKey,
} from '../../../domain/sealing/keys';
import {createMutex} from '../core/mutex';
import {nextTurn} from '../core/nextTurn';
import type {DeviceStorage} from '../device/storage';

/** So that the screen draws between any two multiplications. */
const runExclusive = createMutex();

/**
 * Public and pair keys each cost a multiplication on the curve, the slowest thing that the phone
 * computes. Each is worked out once, and kept under `folder`, sealed with the secret that it came from.
 */
export function openDerivedKeys(storage: DeviceStorage, folder: string) {
  const accountKeys = new Map<string, Promise<AccountKey>>();
  const pairKeys = new Map<string, Promise<SealingKey | null>>();
  const sealingKeys = new Map<string, SealingKey>();
  let closed = false;

  function once<Key>(known: Map<string, Key>, name: string, make: () => Key) {
    const key = known.get(name) ?? make();
    known.set(name, key);
    return key;
  }

  /** One that cannot be read or written is only worked out again. */
  async function kept<Value>(
    secret: Uint8Array,
    name: string,
    multiply: () => Value,
  ): Promise<Value> {
    const key = once(sealingKeys, base64.encode(secret), () =>
      derivationKeyOf(secret),
    );
    const place = {path: `${folder}/${key.id}/${name}`, senderId: ''};
    const envelope = await storage.getItem(place.path).catch(() => null);
    const stored = unseal([key], place, envelope ?? '') as Value | null;
    if (stored) {
      return stored;
    }
    const value = await runExclusive(() => nextTurn().then(multiply));
    if (value && !closed) {
      await storage
        .setItem(place.path, seal(key, place, value))
        .catch(() => {});
    }
    return value;
  }

  return {
    /** The secret is in base64. */
    accountKey: (secret: string) =>
      once(accountKeys, secret, async () => {
        const bytes = base64.decode(secret);
        return accountKeyOf(
          bytes,
          await kept(bytes, 'public', () => publicKeyOf(bytes)),
        );
      }),

    /** Null when theirs is not a usable public key. */
    pairKey: (mine: AccountKey, theirs: string) =>
      once(pairKeys, mine.id + theirs, async () => {
        const found = await kept(mine.secret, `pair/${theirs}`, () => {
          const key = pairKeyOf(mine, theirs);
          return key && {id: key.id, bytes: base64.encode(key.bytes)};
        });
        return found && {id: found.id, bytes: base64.decode(found.bytes)};
      }),

    close() {
      closed = true;
      [accountKeys, pairKeys, sealingKeys].forEach(known => known.clear());
    },
  };
}
