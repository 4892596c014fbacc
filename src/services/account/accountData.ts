import {INVITATION_KEY} from '../record/patients/invitations';
import {PAYMENT_ATTEMPT_PREFIX} from '../booking/paymentAttempt';
import {EDITS_PREFIX} from '../core/queuedEdits';
import {SIGNING_OUT_KEY, USER_KEY, readLastUser} from './lastUser';
import {CHOICES_KEY} from './phoneChoices';
import {PROFILE_DRAFT_PREFIX} from '../verification/profile';
import type {Services} from '../core/services';
import {KEY_FACTS_PREFIX} from '../sealing/heldKeys';
import {accountsInKeychain, eraseSecrets, PHONE} from '../sealing/keychain';
import {SEALED_PREFIX} from '../sealing/sealedStorage';

/** Prefixes of storage keys. Each is followed by its account's id. */
const OWNED = [
  SEALED_PREFIX,
  KEY_FACTS_PREFIX,
  PROFILE_DRAFT_PREFIX,
  PAYMENT_ATTEMPT_PREFIX,
  EDITS_PREFIX,
];

/** Every key in storage, with the account that it belongs to, if any. */
async function listStored(services: Services) {
  const {user: last} = await readLastUser(services);
  return (await services.storage.getAllKeys()).map(key => {
    const prefix = OWNED.find(one => key.startsWith(one));
    const named = prefix && key.slice(prefix.length).split('/')[0];
    return {key, owner: key === USER_KEY ? last?.id : named};
  });
}

/** Every account with something on this phone. There are several once a sign-in has expired and someone else has come in. */
export async function accountsOnPhone(services: Services): Promise<string[]> {
  const [stored, inKeychain] = await Promise.all([
    listStored(services),
    accountsInKeychain(services.keyStore).catch(() => []),
  ]);
  return [
    ...new Set([...stored.flatMap(({owner}) => owner ?? []), ...inKeychain]),
  ].filter(id => id !== PHONE);
}

async function eraseStored(services: Services, userIds: string[]) {
  const isInUse = services.backend.auth.currentUser !== null;
  const othersRemain = (await accountsOnPhone(services)).some(
    id => !userIds.includes(id),
  );
  // An invitation belongs to no account yet, and the lock stays for as long as anyone's keys do.
  const staysOnPhone = (key: string) =>
    isInUse ||
    [INVITATION_KEY, SIGNING_OUT_KEY].includes(key) ||
    (key === CHOICES_KEY && othersRemain);
  await Promise.all(
    (await listStored(services))
      .filter(({key, owner}) =>
        owner ? userIds.includes(owner) : !staysOnPhone(key),
      )
      .map(({key}) => services.storage.removeItem(key)),
  );
}

/** Erases these accounts from the phone, and leaves other accounts untouched. Every step runs, even if one fails. */
export async function eraseAccounts(
  services: Services,
  userIds: string[],
): Promise<void> {
  await Promise.all([
    ...userIds.map(id => eraseSecrets(services.keyStore, id)),
    ...userIds.map(id => services.fileStorage.remove(id)),
    eraseStored(services, userIds),
    services.forgetSharedFiles(),
  ]);
}
