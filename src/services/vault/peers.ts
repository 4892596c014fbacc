import {doc, getDocFromServer} from 'firebase/firestore';
import {seal, unseal, type Place} from '../../../domain/sealing/envelope';
import type {PublishedKeys} from '../../../domain/sealing/keys';
import type {Services} from '../services';
import {watchDocument} from '../watch';
import {allPairKeys, currentPairKey} from './pair';
import {remembered} from './remembered';
import {vaultOf} from './vault';

export const watchPeerKeys = (services: Services, peerId: string) =>
  remembered(
    services,
    `publicKeys/${peerId}`,
    watchDocument<PublishedKeys>(
      doc(services.backend.db, 'publicKeys', peerId),
    ),
  );

/** Seals for one other person and opens what they sealed. It needs a connection. */
export async function pairWith(services: Services, peerId: string) {
  const {keyring, userId} = vaultOf(services);
  const readKeys = async (): Promise<string[]> =>
    (
      await getDocFromServer(doc(services.backend.db, 'publicKeys', peerId))
    ).data()?.keys ?? [];
  let peerKeys = await readKeys();
  const open = (place: Place, envelope: string) =>
    unseal(allPairKeys(keyring, peerKeys), place, envelope);

  return {
    seal: (path: string, content: unknown): string =>
      seal(
        currentPairKey(keyring, peerKeys),
        {path, senderId: userId},
        content,
      ),

    /** Null when it does not open, even with a key that they have started since. */
    async open(path: string, envelope: string): Promise<unknown> {
      const place = {path, senderId: peerId};
      const content = open(place, envelope);
      if (content !== null) {
        return content;
      }
      peerKeys = await readKeys();
      return open(place, envelope);
    },
  };
}

export type Pair = Awaited<ReturnType<typeof pairWith>>;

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
