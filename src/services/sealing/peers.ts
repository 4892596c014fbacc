import {doc} from 'firebase/firestore';
import type {PublishedKeys} from '../../../domain/sealing/keys';
import type {Services} from '../core/services';
import {watchDocument} from '../core/watch';
import {withOfflineCache} from './offlineCache';
import {vaultOf} from './vault';

export function watchPeerKeys(services: Services, peerId: string) {
  const keys = doc(services.backend.db, 'publicKeys', peerId);
  return withOfflineCache(
    services,
    keys.path,
    watchDocument<PublishedKeys>(keys),
  );
}

interface PeerKey {
  peerId: string;
  key: string;
}

export const trustPeerKey = (services: Services, {peerId, key}: PeerKey) =>
  vaultOf(services).storage.write(`trusted/${peerId}`, key);

/** The key that this phone knows someone by. On first use, that is the one given. */
export async function trustedPeerKey(
  services: Services,
  first: PeerKey,
): Promise<string> {
  const trusted = await vaultOf(services).storage.read<string>(
    `trusted/${first.peerId}`,
  );
  if (!trusted) {
    await trustPeerKey(services, first);
  }
  return trusted ?? first.key;
}
