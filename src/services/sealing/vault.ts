import {fileIn, filesWithin} from '../../../domain/core/files/file';
import {Refusal, type RefusalCode} from '../../../domain/refusal';
import {descendsFrom} from '../../../domain/sealing/changes';
import {isAt} from '../../../domain/sealing/lists';
import {refusalCodeOf} from '../core/backend';
import {observable} from '../core/observable';
import type {Services} from '../core/services';
import {createWorker} from '../core/worker';
import {openFiles} from './files/files';
import {KEPT_AT_MOST} from './files/keptChunks';
import {openRows} from './sync/rows';
import {writeChange} from './documents';
import {openFeeds} from './feeds';
import {openKeyring} from './keyring';
import {openQueue} from './queue';
import {openSealedStorage} from './sealedStorage';

const FINAL_REFUSALS: RefusalCode[] = [
  'notAllowed',
  'peerKeyMissing',
  'fileGone',
];

function createVault(services: Services, userId: string) {
  const {db} = services.backend;
  const keyring = openKeyring(services, userId);
  const storage = openSealedStorage(services.storage, keyring, userId);
  const rows = openRows(storage);
  const online = observable(false);
  /** True for a therapist who is suspended or has closed their account. */
  const accessRevoked = observable(false);
  const isOpen = observable(true);
  const account = {db, userId, rows, online, accessRevoked};
  const files = openFiles(services.fileStorage, {...account, isOpen});

  const feedOf = openFeeds(account, itemId => {
    // A deletion that waited for its author's word has been done elsewhere.
    queue
      .discardWhere(change => change.outdated && change.itemId === itemId)
      .catch(() => {});
  });

  const queue = openQueue(storage, async (change, throwIfWithdrawn) => {
    const {list, content} = change;
    const file = fileIn(content);
    try {
      if (file) {
        const threadId = isAt('thread', list) ? list.threadId : null;
        await files.upload(file, threadId, throwIfWithdrawn);
      }
      const {outcome, items} = await writeChange(
        db,
        keyring,
        userId,
        change,
        throwIfWithdrawn,
      );
      // The connection may drop before the sync brings the item back, and it must not vanish meanwhile.
      const {copy, status} = feedOf(list);
      if (!status.get().denied) {
        await copy.writer().put(items, descendsFrom);
      }
      return outcome;
    } catch (failure) {
      if (FINAL_REFUSALS.includes(refusalCodeOf(failure))) {
        return 'refused';
      }
      throw failure;
    }
  });
  const resume = () =>
    queue.setRunning(online.get() && keyring.state.get().status === 'ready');
  const loadQueue = createWorker(async () => isOpen.get() && queue.load());
  async function unsentFiles() {
    const names = await storage.namesIn('drafts');
    const drafts = await Promise.all(names.map(name => storage.read(name)));
    return [...drafts, ...queue.changes.get()].flatMap(filesWithin);
  }
  const trimFiles = createWorker(async () => {
    await loadQueue();
    // A row that cannot be read may name a file that exists nowhere else.
    if (isOpen.get() && queue.unreadable.get().length === 0) {
      await files.trim(accessRevoked.get() ? 0 : KEPT_AT_MOST, unsentFiles);
    }
  });
  accessRevoked.watch(trimFiles);
  // A key that arrives later may open changes that were queued with it, and seal what waited for it.
  keyring.state.watch(() => {
    loadQueue().then(resume);
    rows.flush();
  });

  return {
    ...account,
    keyring,
    storage,
    queue,
    files,
    feedOf,
    isOpen,
    setOnline(next: boolean) {
      online.set(next);
      if (next && keyring.state.get().status === 'failed') {
        keyring.reload();
      }
      if (queue.unreadable.get().length > 0) {
        loadQueue();
      }
      resume();
    },
  };
}

/** The signed-in account's keys, sealed storage, copy and queue. */
export type Vault = ReturnType<typeof createVault>;

const vaults = new WeakMap<Services, Vault>();

/** A closed vault holds no key, so late work can write nothing to the device. */
export function closeVault(services: Services): void {
  const vault = vaults.get(services);
  vaults.delete(services);
  vault?.isOpen.set(false);
  vault?.setOnline(false);
  vault?.keyring.close();
}

export function openVault(services: Services, userId: string): Vault {
  const vault = createVault(services, userId);
  vaults.set(services, vault);
  return vault;
}

export function vaultOf(services: Services): Vault {
  const vault = vaults.get(services);
  if (!vault) {
    throw new Refusal('signedOut');
  }
  return vault;
}

/** Makes something once for each vault, so that it lasts exactly as long as the sign-in. */
export function perVault<Made, Rest extends unknown[]>(
  make: (vault: Vault, ...rest: Rest) => Made,
) {
  const made = new WeakMap<Vault, Made>();
  return (vault: Vault, ...rest: Rest): Made => {
    const one = made.get(vault) ?? make(vault, ...rest);
    made.set(vault, one);
    return one;
  };
}
