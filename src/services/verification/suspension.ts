import {isPairList} from '../../../domain/sealing/lists';
import {watchOwnProfile} from './profile';
import type {Services} from '../core/services';
import {threadPartsOf} from '../messages/threadParts';
import {PAIRS} from '../sealing/feeds';
import {withOfflineCache} from '../sealing/offlineCache';
import {vaultOf} from '../sealing/vault';
import {COPY_FOLDER} from '../sealing/sync/rows';

/** Read markers, and what the phone concluded from messages. The threads themselves lead to the notes, and stay. */
const FROM_PATIENTS = /^cache\/(threads\/.+\/|riskMarks)/;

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
  const vault = vaultOf(services);
  const {accessRevoked, queue, rows, storage} = vault;
  accessRevoked.set(isRevoked);
  if (isRevoked) {
    if ((await storage.namesIn(`${COPY_FOLDER}/${PAIRS}`)).length > 0) {
      await threadPartsOf(vault).forget();
    }
    const cached = await storage.namesIn('cache');
    await Promise.all([
      ...cached.filter(name => FROM_PATIENTS.test(name)).map(storage.remove),
      rows.removeFolder(PAIRS),
      queue.discardWhere(({list}) => isPairList(list)),
      services.forgetSharedFiles(),
    ]);
  }
}
