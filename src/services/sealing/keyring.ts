import {doc, runTransaction, type DocumentReference} from 'firebase/firestore';
import {Refusal} from '../../../domain/refusal';
import {carryKey, type CarriedKeys} from '../../../domain/sealing/carriedKeys';
import {
  newSecret,
  type AccountKey,
  type PublishedKeys,
} from '../../../domain/sealing/keys';
import {observable} from '../core/observable';
import type {Services} from '../core/services';
import {createMutex} from '../core/mutex';
import {watchDocument} from '../core/watch';
import {openHeldKeys, type KeyBackup} from './heldKeys';

interface EarlierKey {
  publicKey: string;
  /** The account's first key is 1. */
  number: number;
  backup: KeyBackup;
}

export interface KeyState {
  status: 'loading' | 'failed' | 'ready' | 'needsCode';
  /** Some of the account's keys are on this phone, so there is something to read. */
  canRead: boolean;
  /** An earlier key is missing, so some old items will not open. */
  lacksOldKey: boolean;
  /** The keys on this phone that a newer one has replaced. */
  earlierKeys: EarlierKey[];
  /** The keychain did not give back all that it should hold. */
  keychainFailed: boolean;
  codeSaved: boolean;
  /** The person has saved something private, and is reminded of the code from then on. */
  asked: boolean;
}

export const NO_KEYS: KeyState = {
  status: 'loading',
  canRead: false,
  lacksOldKey: false,
  earlierKeys: [],
  keychainFailed: false,
  codeSaved: false,
  asked: false,
};

/** Gives the list as the server then has it. A transaction, so that no listener hears of it before that. */
const append = (list: DocumentReference, key: string, onlyIfFirst = false) =>
  runTransaction(list.firestore, async transaction => {
    const keys: string[] = (await transaction.get(list)).data()?.keys ?? [];
    if (keys.includes(key) || (onlyIfFirst && keys.length > 0)) {
      return keys;
    }
    transaction.set(list, {keys: [...keys, key]});
    return [...keys, key];
  });

/** Keeps one account's keys on this phone in step with the server. The first is made silently. */
export function openKeyring(services: Services, userId: string) {
  const publicKeys = doc(services.backend.db, 'publicKeys', userId);
  const carriedKeys = doc(services.backend.db, 'carriedKeys', userId);
  const held = openHeldKeys(services, userId);
  const state = observable(NO_KEYS);
  const runExclusive = createMutex();
  // A mutex of its own, so that a slow network holds up no confirmation.
  const runCarryOver = createMutex();
  let closed = false;
  let stopPublished: (() => void) | undefined;
  let stopCarried: (() => void) | undefined;

  const isPublished = ({publicKey}: AccountKey) =>
    held.facts().published.includes(publicKey);
  const current = () => held.find(held.facts().published.slice(-1)[0]);
  const fail = () => {
    if (state.get().status === 'loading') {
      state.set({...NO_KEYS, status: 'failed'});
    }
  };

  async function keep(change?: Parameters<typeof held.keep>[0]) {
    await held.keep(change);
    const {published, saved, asked} = held.facts();
    const earlier = published.slice(0, -1);
    if (published.length > 0) {
      state.set({
        status: current() ? 'ready' : 'needsCode',
        canRead: published.some(held.find),
        lacksOldKey: !earlier.every(held.find),
        earlierKeys: earlier.filter(held.find).map(publicKey => ({
          publicKey,
          number: published.indexOf(publicKey) + 1,
          backup: held.backupOf(publicKey),
        })),
        keychainFailed: held.keychainFailed(),
        codeSaved: saved.some(key => key === current()?.publicKey),
        asked,
      });
    }
  }

  const markSaved = ({publicKey}: AccountKey) =>
    keep({saved: [...held.facts().saved, publicKey]});

  /** A new key is started when a code was lost, so no earlier code counts as saved any longer. */
  const keepPublished = (published: string[]) =>
    keep(
      published.length > held.facts().published.length
        ? {published, saved: []}
        : {},
    );

  const keepCarried = (carried: string[]) =>
    runExclusive(async () => {
      if (carried.length > held.facts().carried.length) {
        await keep({carried});
      }
    });

  /** The secret is in the keychain before anyone can seal with its public half. One that an earlier try left there is used. */
  async function addKey({onlyIfFirst}: {onlyIfFirst: boolean}) {
    const key =
      held.all().find(one => !isPublished(one)) ??
      (await held.keyOf(newSecret()));
    await held.add(key);
    await keepPublished(await append(publicKeys, key.publicKey, onlyIfFirst));
  }

  /** Seals each earlier key with the newest one here. After a failure it stays unsaved, until the next connection tries again. */
  function carryOver() {
    runCarryOver(async () => {
      const [newest, ...earlier] = held.all().filter(isPublished).reverse();
      for (const key of earlier) {
        if (newest && !(await held.carriedBy(newest)).includes(key)) {
          await keepCarried(
            await append(carriedKeys, carryKey(userId, key, newest)),
          );
        }
      }
    }).catch(() => {});
  }

  const readKeys = () =>
    held
      .read()
      .then(() => keep())
      .then(carryOver);

  async function reconcile(published: string[]) {
    if (published.length === 0 && held.facts().published.length === 0) {
      await addKey({onlyIfFirst: true});
    } else if (published.length > held.facts().published.length) {
      await keepPublished(published);
    }
    if (!published.every(held.find)) {
      // The keychain may answer now.
      await readKeys();
    }
    if (published.length > 1 && !closed) {
      stopCarried ??= watchDocument<CarriedKeys>(carriedKeys)(
        found => keepCarried(found?.keys ?? []).then(carryOver, fail),
        () => (stopCarried = undefined),
      );
    }
  }

  const load = () =>
    runExclusive(async () => {
      await readKeys();
      if (held.keychainFailed()) {
        fail();
      }
      stopPublished?.();
      if (!closed) {
        stopPublished = watchDocument<PublishedKeys>(publicKeys)(
          found => runExclusive(() => reconcile(found?.keys ?? [])).catch(fail),
          fail,
        );
      }
    }).catch(fail);

  return {
    state,
    loaded: load(),
    reload: load,
    held: held.all,
    find: held.find,
    pairKey: held.pairKey,

    /** The key that new content is sealed with. */
    current(): AccountKey {
      const key = current();
      if (!key) {
        throw new Refusal('keyMissing');
      }
      return key;
    },

    restore: (secret: Uint8Array) =>
      runExclusive(async () => {
        const key = await held.keyOf(secret);
        if (!isPublished(key)) {
          throw new Refusal('codeNotYours');
        }
        await held.add(key);
        await markSaved(key);
      }).then(carryOver),

    startNew: () =>
      runExclusive(() => addKey({onlyIfFirst: false})).then(carryOver),

    markSaved: (key: AccountKey) => runExclusive(() => markSaved(key)),

    markAsked: () => runExclusive(() => keep({asked: true})),

    close() {
      closed = true;
      held.close();
      stopPublished?.();
      stopCarried?.();
    },
  };
}

export type Keyring = ReturnType<typeof openKeyring>;
