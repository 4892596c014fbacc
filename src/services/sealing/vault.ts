import {Refusal, type RefusalCode} from '../../../domain/refusal';
import {
  applyChange,
  type Change,
  type Item,
} from '../../../domain/sealing/changes';
import {nameOf, type SealedList} from '../../../domain/sealing/lists';
import {refusalCodeOf} from '../core/backend';
import {observable} from '../core/observable';
import type {Services} from '../core/services';
import {writeChange} from './documents';
import {openKeyring} from './keyring';
import {openQueue} from './queue';
import {openSealedStorage} from './sealedStorage';

const FINAL_REFUSALS: RefusalCode[] = ['notAllowed', 'peerKeyMissing'];

export const cacheNameOf = (list: SealedList) => `cache/${nameOf(list)}`;

function createVault(services: Services, userId: string) {
  const {db} = services.backend;
  const keyring = openKeyring(services, userId);
  const storage = openSealedStorage(services.storage, keyring, userId);
  const lastSent = observable<Change | null>(null);
  let online = false;

  const queue = openQueue(storage, async (change, throwIfWithdrawn) => {
    try {
      await writeChange(db, keyring, userId, change, throwIfWithdrawn);
    } catch (failure) {
      if (FINAL_REFUSALS.includes(refusalCodeOf(failure))) {
        return 'refused';
      }
      throw failure;
    }
    // The connection may drop before a snapshot brings the item back, and it must not vanish meanwhile.
    const name = cacheNameOf(change.list);
    const cached = (await storage.read<Item[]>(name)) ?? [];
    await storage.cache(
      name,
      applyChange(cached, change, {authorId: userId, state: 'sent'}),
    );
    lastSent.set(change);
    return 'sent';
  });
  const resume = () =>
    queue.setRunning(online && keyring.state.get().status === 'ready');
  // A key that arrives later may open changes that were queued with it.
  keyring.state.watch(() => queue.load().then(resume));

  return {
    userId,
    keyring,
    storage,
    queue,
    lastSent,
    /** True for a therapist who is suspended or has closed their account. */
    accessRevoked: observable(false),
    setOnline(next: boolean) {
      online = next;
      if (online && keyring.state.get().status === 'failed') {
        keyring.reload();
      }
      resume();
    },
  };
}

/** The signed-in account's keys, sealed storage and queue. */
export type Vault = ReturnType<typeof createVault>;

const vaults = new WeakMap<Services, Vault>();

/** A closed vault holds no key, so late work can write nothing to the device. */
export function closeVault(services: Services): void {
  const vault = vaults.get(services);
  vaults.delete(services);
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
