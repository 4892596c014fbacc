import {onAuthStateChanged, type UserInfo} from 'firebase/auth';
import {doc, updateDoc} from 'firebase/firestore';
import type {z} from 'zod';
import {chooseRoleCall, type User} from '../../../domain/account/user';
import type {RefusalCode} from '../../../domain/refusal';
import {keepLastUser, readLastUser} from './accountData';
import {callServer, currentUserId, refusalCodeOf} from '../core/backend';
import type {Services} from '../core/services';
import {accountsLeftBehind, eraseOncePurged} from './signOut';
import {onceRead, watchDocument} from '../core/watch';

export type AccountState =
  | {status: 'loading'; refusal?: RefusalCode}
  | {status: 'signedOut'}
  | {status: 'needsRole'; suggestedName: string}
  | {status: 'ready'; user: User};

interface AccountListeners {
  onState(state: AccountState): void;
  /** An account was purged, and is now gone from this phone too. */
  onErased(): void;
}

function watchOwnAccount(
  services: Services,
  {uid, displayName}: UserInfo,
  {onState, onErased}: AccountListeners,
) {
  const onFailure = (failure: unknown) =>
    onState({status: 'loading', refusal: refusalCodeOf(failure)});
  let stopAsking = () => {};
  const stop = watchDocument<User>(doc(services.backend.db, 'users', uid))(
    user => {
      stopAsking();
      if (user) {
        keepLastUser(services, user);
        onState({status: 'ready', user});
      } else {
        // A token outlives its account's purge by up to an hour.
        stopAsking = eraseOncePurged(services, uid)(
          erased =>
            erased
              ? onErased()
              : onState({
                  status: 'needsRole',
                  suggestedName: displayName ?? '',
                }),
          onFailure,
        );
      }
    },
    onFailure,
  );
  return () => {
    stop();
    stopAsking();
  };
}

/** Follows who is signed in. The last known account is kept on the device, so the app opens offline. */
export function watchAccount(
  services: Services,
  listeners: AccountListeners,
): () => void {
  const {onState, onErased} = listeners;
  let stops: (() => void)[] = [];
  const stopWatching = () => {
    stops.forEach(stop => stop());
    stops = [];
  };

  const stopAuth = onAuthStateChanged(services.backend.auth, async identity => {
    stopWatching();
    const own = stops;
    if (identity) {
      const known = await readLastUser(services);
      if (own !== stops) {
        return;
      }
      onState(
        known?.id === identity.uid
          ? {status: 'ready', user: known}
          : {status: 'loading'},
      );
      own.push(watchOwnAccount(services, identity, listeners));
    } else {
      onState({status: 'signedOut'});
    }
    const others = await accountsLeftBehind(services);
    for (const id of own === stops ? others : []) {
      own.push(
        eraseOncePurged(services, id)(
          erased => erased && onErased(),
          services.reportCrash,
        ),
      );
    }
  });
  return () => {
    stopAuth();
    stopWatching();
  };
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
  onceRead(doc(backend.db, 'users', currentUserId(backend)), account =>
    updateDoc(account, preferences),
  );
