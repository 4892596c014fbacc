import {SHARES} from '../../../domain/safety/sharing';
import {watchOwnProfile} from './profile';
import type {Services} from '../core/services';
import {remembered} from '../sealing/remembered';
import {vaultOf} from '../sealing/vault';

/** Messages, read markers, shares, and what the phone concluded from them. The threads themselves lead to the notes, and stay. */
const FROM_PATIENTS = new RegExp(
  `^cache/(threads/.+/|riskMarks|${SHARES.join('|')})`,
);

export const watchSuspended = (services: Services) =>
  remembered<boolean>(services, 'suspended', (onValue, onFailure) =>
    watchOwnProfile(services)(
      ({status}) => onValue(status === 'suspended'),
      onFailure,
    ),
  );

/** Cutting a therapist off drops their phone's copies of what patients sent, and the messages that it has yet to send. */
export async function setCutOff(
  services: Services,
  isCutOff: boolean,
): Promise<void> {
  const {cutOff, queue, storage} = vaultOf(services);
  cutOff.set(isCutOff);
  if (isCutOff) {
    const cached = await storage.namesIn('cache');
    await Promise.all([
      ...cached.filter(name => FROM_PATIENTS.test(name)).map(storage.remove),
      queue.discardWhere(({list}) => list.collection === 'messages'),
      services.forgetSharedFiles(),
    ]);
  }
}
