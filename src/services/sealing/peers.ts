import {doc, getDocFromServer} from 'firebase/firestore';
import type {PublishedKeys} from '../../../domain/sealing/keys';
import type {Services} from '../core/services';
import {watchDocument} from '../core/watch';
import {withOfflineCache} from './offlineCache';
import {perVault, type Vault} from './vault';

export function watchPeerKeys(services: Services, peerId: string) {
  const keys = doc(services.backend.db, 'publicKeys', peerId);
  return withOfflineCache(
    services,
    keys.path,
    watchDocument<PublishedKeys>(keys),
  );
}

/** Other people's public keys as they were last fetched, so that what two people share opens offline. */
export const keptPeerKeysOf = perVault(({storage, keyring}) => {
  const rowOf = (peerId: string) => `cache/publicKeys/${peerId}`;
  /** What came while the phone had no key to seal it with, or no room. */
  const unwritten = new Map<string, PublishedKeys>();
  const listeners = new Set<(peerId: string) => void>();

  const write = (peerId: string, published: PublishedKeys) =>
    storage.write(rowOf(peerId), published).then(
      () => unwritten.delete(peerId),
      () => unwritten.set(peerId, published),
    );
  keyring.state.watch(() =>
    unwritten.forEach((published, peerId) => write(peerId, published)),
  );

  return {
    /** Undefined if they have never been fetched. */
    read: async (peerId: string) =>
      (
        unwritten.get(peerId) ??
        (await storage.read<PublishedKeys>(rowOf(peerId)))
      )?.keys,

    async keep(peerId: string, published: PublishedKeys) {
      await write(peerId, published);
      listeners.forEach(listener => listener(peerId));
    },

    watch(peerId: string, onKept: () => unknown): () => void {
      const listener = (kept: string) => kept === peerId && onKept();
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
});

/** Also keeps them, for `keptPeerKeysOf` and `watchPeerKeys`. */
export async function fetchPeerKeys(vault: Vault, peerId: string) {
  const found = await getDocFromServer(doc(vault.db, 'publicKeys', peerId));
  const published = {keys: [], ...found.data()} as PublishedKeys;
  await keptPeerKeysOf(vault).keep(peerId, published);
  return published.keys;
}
