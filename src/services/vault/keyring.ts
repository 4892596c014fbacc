import {base64} from '@scure/base';
import {doc, runTransaction} from 'firebase/firestore';
import {Refusal} from '../../../domain/refusal';
import {
  accountKeyOf,
  newSecret,
  type AccountKey,
  type PublishedKeys,
} from '../../../domain/sealing/keys';
import {observable} from '../observable';
import type {Services} from '../services';
import {takeTurns} from '../takeTurns';
import {watchDocument} from '../watch';

/** What the keychain holds, as JSON. */
export interface StoredKeys {
  secrets: string[];
  /** The account's public keys as last seen, so that the app opens offline. */
  published: string[];
  /** The public keys whose recovery code the person has. */
  saved: string[];
  asked?: boolean;
}

export interface KeyState {
  status: 'loading' | 'failed' | 'ready' | 'needsCode';
  /** Some of the account's keys are on this phone, so there is something to read. */
  canRead: boolean;
  /** An earlier key is missing, so some old items will not open. */
  lacksOldKey: boolean;
  codeSaved: boolean;
  /** The person has saved something private, and was then shown the code. */
  asked: boolean;
}

export const NO_KEYS: KeyState = {
  status: 'loading',
  canRead: false,
  lacksOldKey: false,
  codeSaved: false,
  asked: false,
};

/** The keys of one account on this phone. The first is made silently. */
export function openKeyring(
  {backend: {db}, keyStore}: Services,
  userId: string,
) {
  const reference = doc(db, 'publicKeys', userId);
  const state = observable(NO_KEYS);
  const inTurn = takeTurns();
  let stored: StoredKeys = {secrets: [], published: [], saved: []};
  let held: AccountKey[] = [];
  let closed = false;
  let stopWatching = () => {};

  const heldAs = (publicKey?: string) =>
    held.find(key => key.publicKey === publicKey);
  const current = () => heldAs(stored.published[stored.published.length - 1]);
  const fail = () => {
    if (state.get().status === 'loading') {
      state.set({...NO_KEYS, status: 'failed'});
    }
  };

  function adopt(next: StoredKeys) {
    stored = next;
    held = next.secrets.map(
      (secret, at) => held[at] ?? accountKeyOf(base64.decode(secret)),
    );
    if (next.published.length > 0) {
      state.set({
        status: current() ? 'ready' : 'needsCode',
        canRead: next.published.some(heldAs),
        lacksOldKey: !next.published.slice(0, -1).every(heldAs),
        codeSaved: next.saved.some(key => key === current()?.publicKey),
        asked: next.asked ?? false,
      });
    }
  }

  async function keep(change: Partial<StoredKeys>) {
    if (closed) {
      throw new Refusal('signedOut');
    }
    const next = {...stored, ...change};
    await keyStore.write(userId, JSON.stringify(next));
    adopt(next);
  }

  /** The secret is in the keychain before anyone can seal with its public half. */
  async function addKey({onlyIfFirst}: {onlyIfFirst: boolean}) {
    const {secret, publicKey} = accountKeyOf(newSecret());
    await keep({secrets: [...stored.secrets, base64.encode(secret)]});
    const published = await runTransaction(db, async transaction => {
      const keys: string[] =
        (await transaction.get(reference)).data()?.keys ?? [];
      if (keys.includes(publicKey) || (onlyIfFirst && keys.length > 0)) {
        return keys;
      }
      transaction.set(reference, {keys: [...keys, publicKey]});
      return [...keys, publicKey];
    });
    await keep({published});
  }

  async function follow(published: string[]) {
    if (published.length === 0 && stored.published.length === 0) {
      await addKey({onlyIfFirst: true});
    } else if (published.length > stored.published.length) {
      await keep({published});
    }
  }

  const load = () =>
    inTurn(async () => {
      const json = await keyStore.read(userId);
      if (json) {
        adopt(JSON.parse(json));
      }
      stopWatching();
      if (!closed) {
        stopWatching = watchDocument<PublishedKeys>(reference)(
          found => inTurn(() => follow(found?.keys ?? [])).catch(fail),
          fail,
        );
      }
    }).catch(fail);

  return {
    state,
    loaded: load(),
    reload: load,
    held: () => held,

    /** The key that new content is sealed with. */
    current(): AccountKey {
      const key = current();
      if (!key) {
        throw new Refusal('keyMissing');
      }
      return key;
    },

    restore: (secret: Uint8Array) =>
      inTurn(async () => {
        const {publicKey} = accountKeyOf(secret);
        if (!stored.published.includes(publicKey)) {
          throw new Refusal('codeNotYours');
        }
        await keep({
          secrets: [...new Set([...stored.secrets, base64.encode(secret)])],
          saved: [...stored.saved, publicKey],
        });
      }),

    startNew: () => inTurn(() => addKey({onlyIfFirst: false})),

    markSaved: ({publicKey}: AccountKey) =>
      inTurn(() => keep({saved: [...stored.saved, publicKey]})),

    markAsked: () => inTurn(() => keep({asked: true})),

    close() {
      closed = true;
      held = [];
      stopWatching();
    },
  };
}

export type Keyring = ReturnType<typeof openKeyring>;
