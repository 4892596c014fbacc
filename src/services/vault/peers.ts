import {doc} from 'firebase/firestore';
import {seal, unseal} from '../../../domain/sealing/envelope';
import type {PublishedKeys} from '../../../domain/sealing/keys';
import type {Services} from '../services';
import {watchDocument, type Watch} from '../watch';
import {allPairKeys, currentPairKey} from './pair';
import {remembered} from './remembered';
import {vaultOf} from './vault';

const watchPublished = ({backend}: Services, peerId: string) =>
  watchDocument<PublishedKeys>(doc(backend.db, 'publicKeys', peerId));

export const watchPeerKeys = (services: Services, peerId: string) =>
  remembered(
    services,
    `publicKeys/${peerId}`,
    watchPublished(services, peerId),
  );

/** Seals for one other person, and opens what they sealed. */
export interface Pair {
  /** Changes when either of the two starts a new key. */
  id: string;
  seal(path: string, content: unknown): string;
  /** Null when it does not open. */
  open(path: string, envelope: string): unknown;
}

/** Null while either person's key is missing. It answers again whenever the pair changes. */
export const watchPair =
  (services: Services, peerId: string): Watch<Pair | null> =>
  (onValue, onFailure) => {
    const {keyring, userId} = vaultOf(services);
    let peerKeys: string[] | undefined;
    let lastId: string | null | undefined;

    function answer() {
      if (!peerKeys) {
        return;
      }
      const key =
        keyring.state.get().status === 'ready'
          ? currentPairKey(keyring, peerKeys)
          : null;
      const all = allPairKeys(keyring, peerKeys);
      if (lastId !== (key && key.id)) {
        lastId = key && key.id;
        onValue(
          key && {
            id: key.id,
            seal: (path, content) =>
              seal(key, {path, senderId: userId}, content),
            open: (path, envelope) =>
              unseal(all, {path, senderId: peerId}, envelope),
          },
        );
      }
    }

    const stops = [
      keyring.state.watch(answer),
      watchPublished(services, peerId)(found => {
        peerKeys = found?.keys ?? [];
        answer();
      }, onFailure),
    ];
    return () => stops.forEach(stop => stop());
  };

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
