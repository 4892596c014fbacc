import {doc, terminate} from 'firebase/firestore';
import {accountsOnPhone, eraseAccounts} from './accountData';
import {currentUserId, presumedUserOf, signedInId} from '../core/backend';
import {SIGNING_OUT_KEY, keepLastUser, readLastUser} from './lastUser';
import type {Services} from '../core/services';
import {findLosses, type Loss} from './signOutLosses';
import {createMutex} from '../core/mutex';
import {closeVault} from '../sealing/vault';
import {watchDocument, type Watch} from '../core/watch';

const runExclusive = createMutex();

/** Auth does nothing before its first answer. The phone does not wait for that, and `finishSignOut` does the rest. */
async function endSignIn({backend, storage}: Services, userId: string) {
  if (!backend.auth.currentUser) {
    await storage.setItem(SIGNING_OUT_KEY, userId);
    presumedUserOf(backend).set(null);
  }
  if (backend.auth.currentUser) {
    await backend.auth.signOut();
  }
}

const erase = (services: Services, userIds: string[]) =>
  runExclusive(async () => {
    const {backend, googleAccount} = services;
    const signedIn = signedInId(backend);
    if (signedIn && userIds.includes(signedIn)) {
      await endSignIn(services, signedIn);
      closeVault(services);
      // Firestore keeps documents and unsent writes in memory for as long as its instance lives.
      terminate(backend.db).catch(services.reportCrash);
      backend.db = backend.openDatabase();
    }
    await Promise.all([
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

/** Call it with each answer of Auth's. True when that named someone who has signed out, and so another answer follows. */
export async function finishSignOut(
  {backend, storage}: Services,
  userId: string | undefined,
): Promise<boolean> {
  const leaving = await storage.getItem(SIGNING_OUT_KEY).catch(() => null);
  if (leaving === userId) {
    await backend.auth.signOut();
  } else if (leaving) {
    await storage.removeItem(SIGNING_OUT_KEY);
  }
  return leaving === userId;
}

/** The phone's copy of whoever Auth names. Anyone else's is marked, so that no later start opens it. */
export const lastUserAs = (services: Services, userId: string | undefined) =>
  runExclusive(async () => {
    const {user, signInEnded, unreadable} = await readLastUser(services);
    if (user && user.id !== userId && !signInEnded) {
      await keepLastUser(services, {...user, signInEnded: true});
    }
    return {known: user?.id === userId ? user : undefined, unreadable};
  });

/** The accounts whose sign-in on this phone expired. It waits for a sign-out that is under way. */
export const accountsLeftBehind = (services: Services) =>
  runExclusive(async () =>
    (await accountsOnPhone(services)).filter(
      id => id !== services.backend.auth.currentUser?.uid,
    ),
  );
