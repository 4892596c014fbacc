import {base64} from '@scure/base';
import {Refusal} from '../../../domain/refusal';
import {keysCarriedBy} from '../../../domain/sealing/carriedKeys';
import type {AccountKey} from '../../../domain/sealing/keys';
import type {Services} from '../core/services';
import {readStored} from '../core/stored';
import {openDerivedKeys} from './derivedKeys';
import {
  addSecret,
  entryNamesOf,
  readEntry,
  type KeychainEntry,
} from './keychain';

export const KEY_FACTS_PREFIX = 'keys.v1/';

/** What changes, and so stays out of the keychain. None of it is secret, and its loss costs only a reminder. */
interface KeyFacts {
  /** The public keys in each keychain entry, so that an unreadable entry is noticed. */
  entries: Record<string, string[]>;
  /** The account's public and carried keys as last seen, so that the app opens offline. */
  published: string[];
  carried: string[];
  /** The public keys whose recovery code the person has. */
  saved: string[];
  asked: boolean;
}

/** How a key outlives this phone: by its own code, by a later key's, or not at all. */
export type KeyBackup = 'saved' | 'carried' | 'unsaved';

/** One account's keys on this phone. It needs no server, and changes no key or fact until it is told to. */
export function openHeldKeys({keyStore, storage}: Services, userId: string) {
  const factsKey = KEY_FACTS_PREFIX + userId;
  const derived = openDerivedKeys(storage, factsKey);
  const keyOf = derived.accountKey;
  const inKeychain = new Map<string, AccountKey[]>();
  let facts: KeyFacts = {
    entries: {},
    published: [],
    carried: [],
    saved: [],
    asked: false,
  };
  let storedFacts: string | undefined;
  let held: AccountKey[] = [];
  let carried: AccountKey[] = [];
  let hasUnknownEntry = false;
  let closed = false;

  const find = (publicKey?: string) =>
    held.find(key => key.publicKey === publicKey);

  function refuseIfClosed() {
    if (closed) {
      throw new Refusal('signedOut');
    }
  }

  async function adopt(change: Partial<KeyFacts>) {
    const next = {...facts, ...change};
    const stored = [...inKeychain.values()].flat();
    const age = (key: AccountKey) => next.published.indexOf(key.publicKey);
    const found = await keysCarriedBy(stored, {userId, ...next}, keyOf);
    refuseIfClosed();
    facts = next;
    carried = found;
    held = [...new Set([...stored, ...carried])].sort(
      (a, b) => age(a) - age(b),
    );
  }

  async function adoptEntry(name: string, entry: KeychainEntry) {
    const {secrets, published = [], saved = [], asked = false} = entry;
    const keys = await Promise.all(secrets.map(keyOf));
    const all = [...new Set([...facts.published, ...published])];
    inKeychain.set(name, keys);
    await adopt(
      facts.entries[name]
        ? {}
        : {
            entries: {...facts.entries, [name]: keys.map(key => key.publicKey)},
            published: all,
            saved: [
              ...facts.saved,
              ...saved.filter(key => key === all[all.length - 1]),
            ],
            asked: facts.asked || asked,
          },
    );
  }

  async function readKeychain() {
    const listed = await entryNamesOf(keyStore, userId).catch(() => null);
    const names = [userId, ...Object.keys(facts.entries), ...(listed ?? [])];
    hasUnknownEntry = !listed;
    for (const name of new Set(names.filter(one => !inKeychain.has(one)))) {
      const entry = await readEntry(keyStore, name).catch(() => undefined);
      if (entry) {
        await adoptEntry(name, entry);
      } else if (entry === undefined || listed?.includes(name)) {
        hasUnknownEntry ||= !facts.entries[name];
      }
    }
  }

  /** The account's keys that this phone was given, whether or not the keychain gives them back. */
  const given = () =>
    facts.published.filter(
      key => find(key) || Object.values(facts.entries).flat().includes(key),
    );
  const keychainFailed = () => hasUnknownEntry || !given().every(find);

  async function keep(change: Partial<KeyFacts> = {}) {
    await adopt(change);
    const json = JSON.stringify(facts);
    if (json !== storedFacts) {
      await storage.setItem(factsKey, json).then(
        () => (storedFacts = json),
        // A full disk must not shut the keys away. The next change tries again.
        () => {},
      );
    }
  }

  return {
    facts: () => facts,
    /** The oldest first. */
    all: () => held,
    find,
    given,
    keychainFailed,
    hasUnknownEntry: () => hasUnknownEntry,
    keep,
    keyOf: (secret: Uint8Array) => keyOf(base64.encode(secret)),
    pairKey: derived.pairKey,

    carriedBy: (key: AccountKey) =>
      keysCarriedBy([key], {userId, ...facts}, keyOf),

    backupOf(publicKey: string): KeyBackup {
      if (carried.some(key => key.publicKey === publicKey)) {
        return 'carried';
      }
      return facts.saved.includes(publicKey) ? 'saved' : 'unsaved';
    },

    /** Safe to repeat: it only ever adds to what is held. */
    async read() {
      if (storedFacts === undefined) {
        const stored = (await readStored<KeyFacts>(storage, factsKey)) ?? {};
        storedFacts = JSON.stringify(stored);
        await adopt(stored);
      }
      await readKeychain();
      if (keychainFailed()) {
        await readKeychain();
      }
    },

    async add(key: AccountKey) {
      refuseIfClosed();
      const secret = base64.encode(key.secret);
      if (!find(key.publicKey)) {
        const name = await addSecret(keyStore, userId, secret);
        await adoptEntry(name, {secrets: [secret]});
        await keep();
      }
    },

    close() {
      closed = true;
      held = carried = [];
      inKeychain.clear();
      derived.close();
    },
  };
}
