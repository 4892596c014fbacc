import {doc, getDocFromServer} from 'firebase/firestore';
import type {PublishedKeys} from '../../../domain/sealing/keys';
import type {Services} from '../core/services';
import {watchDocument} from '../core/watch';
import {withOfflineCache} from './offlineCache';
import type {Vault} from './vault';

export function watchPeerKeys(services: Services, peerId: string) {
  const keys = doc(services.backend.db, 'publicKeys', peerId);
  return withOfflineCache(
    services,
    keys.path,
    watchDocument<PublishedKeys>(keys),
  );
}

/** Also keeps them for `watchPeerKeys`, so that what the two share opens offline. */
export async function fetchPeerKeys({db, storage}: Vault, peerId: string) {
  const found = await getDocFromServer(doc(db, 'publicKeys', peerId));
  const keys: string[] = found.get('keys') ?? [];
  await storage.cache(`cache/${found.ref.path}`, found.data() ?? null);
  return keys;
}
