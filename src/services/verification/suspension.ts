import {SHARES} from '../../../domain/safety/sharing';
import {watchOwnProfile} from './profile';
import type {Services} from '../core/services';
import {withOfflineCache} from '../sealing/offlineCache';
import {vaultOf} from '../sealing/vault';

/** Messages, read markers, shares, and what the phone concluded from them. The threads themselves lead to the notes, and stay. */
const FROM_PATIENTS = new RegExp(
  `^cache/(threads/.+/|riskMarks|${SHARES.join('|')})`,
);

export const watchSuspended = (services: Services) =>
  withOfflineCache<boolean>(services, 'suspended', (onValue, onFailure) =>
    watchOwnProfile(services)(
      ({status}) => onValue(status === 'suspended'),
      onFailure,
    ),
  );

/** Revoking a therapist's access drops their phone's copies of what patients sent, and the messages that it has yet to send. */
export async function setAccessRevoked(
  services: Services,
  isRevoked: boolean,
): Promise<void> {
  const {accessRevoked, queue, storage} = vaultOf(services);
  accessRevoked.set(isRevoked);
  if (isRevoked) {
    const cached = await storage.namesIn('cache');
    await Promise.all([
      ...cached.filter(name => FROM_PATIENTS.test(name)).map(storage.remove),
      queue.discardWhere(({list}) => list.collection === 'messages'),
      services.forgetSharedFiles(),
    ]);
  }
}
