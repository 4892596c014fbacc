import {deleteApp, initializeApp} from 'firebase/app';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  setLogLevel,
} from 'firebase/firestore';
import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {watchAccount} from '../../src/services/account/account';
import {openFirestore} from '../../src/services/core/backend';
import {closeVault, openVault} from '../../src/services/sealing/vault';
import {loadAppRules} from './appRules';
import {memoryFileStorage} from './fileStorage';
import {STALLED_AFTER, worksAround} from './workarounds';

/** For one test file. */
const RENEWAL_BUDGET = 2;
const PATIENCE = 30_000;

const phones = [];
const renewals = [];

async function renewListeners() {
  const online = phones.filter(phone => phone.isOnline);
  if (worksAround('missedCommit') && online.length > 0) {
    renewals.push(expect.getState().currentTestName);
    process.stderr.write(`Renewed the listeners in: ${renewals.at(-1)}\n`);
    for (const phone of online) {
      await disableNetwork(phone.services.backend.db);
      await phone.reconnect();
    }
  }
}

/**
 * Repeats a check until it passes. One that keeps failing in the same words has stalled, and the
 * online phones listen afresh, once for each stall. One whose words change is only slow.
 */
export async function eventually(check) {
  const end = Date.now() + PATIENCE;
  let stall;
  for (; Date.now() < end; await sleep(20)) {
    try {
      return await check();
    } catch ({message}) {
      if (!stall || message !== stall.message) {
        stall = {message, renewAt: Date.now() + STALLED_AFTER};
      } else if (Date.now() > stall.renewAt) {
        stall.renewAt = Infinity;
        await renewListeners();
      }
    }
  }
  return check();
}

/** `faults` answers the next reads and listings: `null` as an empty keychain would, or `throw`. */
function createKeychain() {
  const entries = new Map();
  const keychain = {entries, faults: [], failsToAdd: false};
  const answer = (value, nothing) => {
    const fault = keychain.faults.shift();
    if (fault === 'throw') {
      throw new Error('The keychain is locked');
    }
    return fault === 'null' ? nothing : value;
  };
  return Object.assign(keychain, {
    names: async () => answer([...entries.keys()], []),
    read: async name => answer(entries.get(name) ?? null, null),
    // As on iOS, which deletes and then adds.
    async write(name, text) {
      entries.delete(name);
      if (keychain.failsToAdd) {
        throw new Error('The keychain is full');
      }
      entries.set(name, text);
    },
    remove: async name => entries.delete(name),
  });
}

function createPhone(projectId) {
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  const stored = new Map();
  const apps = [];
  let onIdentity, stopWatching;

  const auth = {
    currentUser: null,
    onAuthStateChanged(listener) {
      onIdentity = listener;
      return () => {};
    },
    async signOut() {
      onIdentity((auth.currentUser = null));
    },
  };
  function openDatabase() {
    apps.push(initializeApp({projectId}, randomUUID()));
    const db = openFirestore(apps.at(-1));
    const sub = auth.currentUser?.uid;
    connectFirestoreEmulator(db, host, Number(port), {
      mockUserToken: sub && {sub},
    });
    return db;
  }

  const phone = {
    stored,
    keychain: createKeychain(),
    keys: () => phone.vault.keyring.state.get(),
    until: keys => eventually(() => expect(phone.keys()).toMatchObject(keys)),
    reconnect() {
      phone.isOnline = true;
      return enableNetwork(phone.services.backend.db);
    },
    /** All that the device holds, but for its note that a sign-in has ended. */
    contents: () =>
      JSON.stringify([
        ...stored,
        ...phone.keychain.entries,
        ...phone.services.fileStorage.texts,
      ]).replace(',\\"signInEnded\\":true', ''),

    /** Kills the app and opens it as this person, or with the sign-in expired. If Auth hangs, `answerAuth` ends that. */
    async start(user, {offline, authHangs} = {}) {
      await phone.stop();
      auth.currentUser = user && {uid: user.id};
      const {services} = phone;
      services.backend.db = openDatabase();
      if (offline) {
        await disableNetwork(services.backend.db);
      }
      phone.isOnline = !offline;
      phone.states = [];
      const identity = auth.currentUser;
      auth.currentUser = null;
      phone.answerAuth = () => onIdentity((auth.currentUser = identity));
      stopWatching = watchAccount(services, {
        onErased() {},
        onState(state) {
          phone.states.push(state);
          if (state.status === 'ready') {
            phone.vault ??= openVault(services, state.user.id);
          }
        },
      });
      if (!authHangs) {
        phone.answerAuth();
      }
      return phone;
    },

    async stop() {
      phone.isOnline = false;
      stopWatching?.();
      closeVault(phone.services);
      phone.vault = undefined;
      await Promise.all(apps.splice(0).map(deleteApp));
    },
  };
  phone.services = {
    backend: {auth, openDatabase},
    keyStore: phone.keychain,
    fileStorage: memoryFileStorage(),
    storage: {
      getItem: async key => stored.get(key) ?? null,
      setItem: async (key, value) => stored.set(key, value),
      removeItem: async key => stored.delete(key),
      getAllKeys: async () => [...stored.keys()],
    },
    googleAccount: {signOut: jest.fn()},
    forgetSharedFiles: jest.fn(),
    reportCrash: jest.fn(),
  };
  return phone;
}

/** The app's services with no screens: the real Firestore SDK under the real rules, and a device in memory. */
export function phonesIn(world) {
  afterAll(() => expect(renewals.length).toBeLessThanOrEqual(RENEWAL_BUDGET));
  beforeEach(async () => {
    setLogLevel('silent');
    await loadAppRules(world.context.db.projectId);
  });
  afterEach(async () => {
    for (const phone of phones.splice(0)) {
      await phone.stop();
      expect(phone.services.reportCrash).not.toHaveBeenCalled();
    }
  });
  return () => {
    phones.push(createPhone(world.context.db.projectId));
    return phones.at(-1);
  };
}
