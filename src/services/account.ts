import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
} from 'firebase/auth';
import {doc, terminate, updateDoc} from 'firebase/firestore';
import type {z} from 'zod';
import {chooseRoleCall, type User} from '../../domain/account/user';
import {Refusal, type RefusalCode} from '../../domain/refusal';
import {purgeTimeOf} from '../../domain/rights/closing';
import {callServer, currentUserId, refusalCodeOf} from './backend';
import {clearAllButInvitation} from './invitations';
import type {Services} from './services';
import {closeVault} from './vault/vault';
import {watchDocument} from './watch';

export type AccountState =
  | {status: 'loading'; refusal?: RefusalCode}
  | {status: 'signedOut'}
  | {status: 'needsRole'; suggestedName: string}
  | {status: 'ready'; user: User};

const USER_KEY = 'account.v1';

const lastKnown = async ({storage}: Services): Promise<User | null> =>
  JSON.parse((await storage.getItem(USER_KEY)) ?? 'null');

/** A closed account stays signed in, so that its key survives a change of mind. Once that time is over, the phone's copy goes too. */
async function forgetIfPurged(services: Services): Promise<boolean> {
  const deletedAt = (await lastKnown(services))?.deletedAt;
  const isPurged =
    deletedAt !== undefined && Date.now() >= purgeTimeOf(deletedAt);
  if (isPurged) {
    // First, because signing out leads back here.
    await services.storage.removeItem(USER_KEY);
    await signOut(services);
  }
  return isPurged;
}

/** Follows who is signed in. The last known account is kept on the device, so the app opens offline. */
export function watchAccount(
  services: Services,
  onState: (state: AccountState) => void,
): () => void {
  const {backend, storage} = services;
  let stopUser = () => {};
  const stopAuth = onAuthStateChanged(backend.auth, async identity => {
    stopUser();
    if (!identity) {
      onState({status: 'signedOut'});
      await forgetIfPurged(services);
      return;
    }
    const known = await lastKnown(services);
    if (backend.auth.currentUser !== identity) {
      return;
    }
    onState(
      known?.id === identity.uid
        ? {status: 'ready', user: known}
        : {status: 'loading'},
    );
    stopUser = watchDocument<User>(doc(backend.db, 'users', identity.uid))(
      async user => {
        if (user) {
          storage.setItem(USER_KEY, JSON.stringify(user));
          onState({status: 'ready', user});
        } else if (!(await forgetIfPurged(services))) {
          onState({
            status: 'needsRole',
            suggestedName: identity.displayName ?? '',
          });
        }
      },
      failure => onState({status: 'loading', refusal: refusalCodeOf(failure)}),
    );
  });
  return () => {
    stopAuth();
    stopUser();
  };
}

export async function signInWithGoogle({
  backend,
  googleAccount,
}: Services): Promise<void> {
  try {
    const idToken = await googleAccount.signIn();
    if (idToken) {
      await signInWithCredential(
        backend.auth,
        GoogleAuthProvider.credential(idToken),
      );
    }
  } catch (failure) {
    // Otherwise the next try would skip the chooser and offer the same account.
    await googleAccount.signOut();
    throw new Refusal(
      refusalCodeOf(failure) === 'offline' ? 'offline' : 'signInFailed',
    );
  }
}

export async function chooseRole(
  {backend}: Services,
  choice: z.input<typeof chooseRoleCall.input>,
): Promise<void> {
  await callServer(backend, chooseRoleCall, choice);
  // The role's claim shows only in a new token.
  await backend.auth.currentUser?.getIdToken(true);
}

export type Preferences = Partial<
  Pick<User, 'country' | 'language' | 'timezone' | 'chosenTimezone'>
>;

export const savePreferences = (
  {backend}: Services,
  preferences: Preferences,
): Promise<void> =>
  updateDoc(doc(backend.db, 'users', currentUserId(backend)), preferences);

/** Leaves nothing of the account on the phone. One step's failure does not spare the others' data. */
export async function signOut(services: Services): Promise<void> {
  const {backend, keyStore, googleAccount, forgetSharedFiles} = services;
  await backend.auth.signOut();
  closeVault(services);
  // Firestore keeps documents and unsent writes in memory for as long as its instance lives.
  const ended = terminate(backend.db);
  backend.db = backend.openDatabase();
  await Promise.all([
    ended,
    keyStore.clear(),
    clearAllButInvitation(services),
    forgetSharedFiles(),
    googleAccount.signOut(),
  ]);
}
