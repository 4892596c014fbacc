import {doc} from 'firebase/firestore';
import {seal, unseal} from '../../../domain/sealing/envelope';
import type {Acknowledgement, KnownKey} from '../../../domain/sealing/knownKey';
import {queueEdit} from '../core/queuedEdits';
import type {Services} from '../core/services';
import {watchDocument, type Watch} from '../core/watch';
import {vaultOf} from './vault';

interface PeerKey {
  peerId: string;
  key: string;
}

const placeOf = (userId: string, peerId: string) => ({
  path: `knownKeys/${userId}_${peerId}`,
  senderId: userId,
});

export const readPinnedKey = (services: Services, peerId: string) =>
  vaultOf(services).storage.read<string>(`trusted/${peerId}`);

export const pinKey = (services: Services, {peerId, key}: PeerKey) =>
  vaultOf(services).storage.write(`trusted/${peerId}`, key);

/** Accepts someone's new key, on this phone at once and on the account's others when they hear of it. */
export async function acknowledgeKey(
  services: Services,
  {peerId, key}: PeerKey,
): Promise<void> {
  const {userId, keyring} = vaultOf(services);
  const place = placeOf(userId, peerId);
  const [own = keyring.current()] = keyring.held().slice(-1);
  await queueEdit(services, place.path, {
    key,
    sealed: seal(own, place, key),
  } satisfies KnownKey);
  await pinKey(services, {peerId, key});
}

export const watchAcknowledgement =
  (services: Services, peerId: string): Watch<Acknowledgement> =>
  (onValue, onFailure) => {
    const {userId, keyring} = vaultOf(services);
    const place = placeOf(userId, peerId);
    return watchDocument<KnownKey>(doc(services.backend.db, place.path))(
      found =>
        onValue(
          found
            ? {
                key: found.key,
                isProven:
                  unseal(keyring.held(), place, found.sealed) === found.key,
              }
            : {},
        ),
      onFailure,
    );
  };
