import {doc, terminate} from 'firebase/firestore';
import {accountsOnPhone, eraseAccounts} from './accountData';
import {currentUserId} from '../core/backend';
import type {Services} from '../core/services';
import {findLosses, type Loss} from './signOutLosses';
import {createMutex} from '../core/mutex';
import {closeVault} from '../sealing/vault';
import {watchDocument, type Watch} from '../core/watch';

const runExclusive = createMutex();

const erase = (services: Services, userIds: string[]) =>
  runExclusive(async () => {
    const {backend, googleAccount} = services;
    const signedIn = backend.auth.currentUser?.uid;
    let ended;
    if (signedIn && userIds.includes(signedIn)) {
      await backend.auth.signOut();
      closeVault(services);
      // Firestore keeps documents and unsent writes in memory for as long as its instance lives.
      ended = terminate(backend.db);
      backend.db = backend.openDatabase();
    }
    await Promise.all([
      ended,
      eraseAccounts(services, userIds),
      backend.auth.currentUser ? null : googleAccount.signOut(),
    ]);
  });

/**
 * The one way for a person to sign out. If that would lose something that they were not warned of,
 * it erases nothing and answers with all that would be lost. `everything` is the warning behind
 * the lock, which covers every account on the phone.
 */
export async function signOut(
  services: Services,
  warnedOf: Loss[] | 'everything',
): Promise<Loss[]> {
  const userId = currentUserId(services.backend);
  if (warnedOf === 'everything') {
    await erase(services, [userId, ...(await accountsOnPhone(services))]);
    return [];
  }
  const losses = await findLosses(services, userId).catch((): Loss[] => [
    {kind: 'unreadKey'},
  ]);
  const warned = warnedOf.map(loss => JSON.stringify(loss));
  if (losses.some(loss => !warned.includes(JSON.stringify(loss)))) {
    return losses;
  }
  await erase(services, [userId]);
  return [];
}

/**
 * Erases an account from the phone once the server marks it as purged, and says whether it has.
 * Nothing less will do: Auth reports a deleted user as it does a revoked sign-in, and a closed
 * account may have been restored on another phone.
 */
export const eraseOncePurged =
  (services: Services, userId: string): Watch<boolean> =>
  (onAnswer, onFailure) =>
    watchDocument(doc(services.backend.db, 'purgedAccounts', userId))(
      purged =>
        purged
          ? erase(services, [userId]).then(
              () => onAnswer(true),
              services.reportCrash,
            )
          : onAnswer(false),
      onFailure,
    );

/** The accounts whose sign-in on this phone expired. It waits for a sign-out that is under way. */
export const accountsLeftBehind = (services: Services) =>
  runExclusive(async () =>
    (await accountsOnPhone(services)).filter(
      id => id !== services.backend.auth.currentUser?.uid,
    ),
  );
