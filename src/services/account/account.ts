import {onAuthStateChanged, type UserInfo} from 'firebase/auth';
import {doc} from 'firebase/firestore';
import type {z} from 'zod';
import {chooseRoleCall, type User} from '../../../domain/account/user';
import type {RefusalCode} from '../../../domain/refusal';
import {callServer, presumedUserOf, refusalCodeOf} from '../core/backend';
import {sendQueuedEdits, withQueuedEdits} from '../core/queuedEdits';
import type {Services} from '../core/services';
import {watchDocument, type Watch} from '../core/watch';
import {SIGNING_OUT_KEY, keepLastUser, readLastUser} from './lastUser';
import {
  accountsLeftBehind,
  eraseOncePurged,
  finishSignOut,
  lastUserAs,
} from './signOut';

export type AccountState =
  /** `unreadable` is said of the phone's copy, which only the server can now replace. */
  | {status: 'loading'; refusal?: RefusalCode; unreadable?: boolean}
  | {status: 'signedOut'}
  | {status: 'needsRole'; suggestedName: string}
  | {status: 'ready'; user: User};

interface AccountListeners {
  onState(state: AccountState): void;
  /** An account was purged, and is now gone from this phone too. */
  onErased(): void;
  /** Whether the server's first word on the account is still to come. */
  onAwaiting?(awaited: boolean): void;
}

const watchSignedInUser =
  (
    services: Services,
    {uid, displayName}: UserInfo,
    {onState, onErased, onAwaiting}: AccountListeners,
  ): Watch<User> =>
  (onUser, onFailure) => {
    let stopAsking = () => {};
    const stop = watchDocument<User>(doc(services.backend.db, 'users', uid))(
      user => {
        stopAsking();
        onAwaiting?.(false);
        if (user) {
          keepLastUser(services, user);
          onUser(user);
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
  };

/** Follows who is signed in. It starts from the phone's copy of the account, and waits for no network. */
export function watchAccount(
  services: Services,
  listeners: AccountListeners,
): () => void {
  const {onState, onErased, onAwaiting} = listeners;
  const presumed = presumedUserOf(services.backend);
  let stops: (() => void)[] = [];
  const stopWatching = () => {
    stops.forEach(stop => stop());
    stops = [];
  };

  function settle(state: AccountState) {
    onAwaiting?.(false);
    onState(state);
  }

  /** The phone's copy, and then whatever `watch` brings. */
  function show(id: string, known: User | undefined, watch?: Watch<User>) {
    onAwaiting?.(true);
    stops.push(
      withQueuedEdits<User>(services, `users/${id}`, (onUser, onFailure) => {
        if (known) {
          onUser(known);
        }
        return watch?.(onUser, onFailure) ?? (() => {});
      })(
        user => onState({status: 'ready', user}),
        failure => settle({status: 'loading', refusal: refusalCodeOf(failure)}),
      ),
    );
  }

  async function startFromPhone() {
    const own = stops;
    const [{user, signInEnded, unreadable}, isSigningOut] = await Promise.all([
      readLastUser(services),
      services.storage.getItem(SIGNING_OUT_KEY).catch(() => null),
    ]);
    if (own !== stops) {
      return;
    }
    if (isSigningOut) {
      onState({status: 'signedOut'});
    } else if (unreadable) {
      onState({status: 'loading', unreadable});
    } else if (user && !signInEnded) {
      presumed.set(user.id);
      show(user.id, user);
      own.push(presumed.watch(id => id ?? settle({status: 'signedOut'})));
    }
  }

  async function follow(identity: UserInfo | null) {
    stopWatching();
    const own = stops;
    const shown = presumed.get();
    presumed.set(null);
    if (!identity) {
      settle({status: 'signedOut'});
    } else if (shown && shown !== identity.uid) {
      onState({status: 'loading'});
    }
    const hasLeft = await finishSignOut(services, identity?.uid);
    const {known, unreadable} = await lastUserAs(services, identity?.uid);
    if (hasLeft || own !== stops) {
      return;
    }
    if (identity) {
      if (!known) {
        onState({status: 'loading', unreadable});
      }
      show(
        identity.uid,
        known,
        watchSignedInUser(services, identity, listeners),
      );
      sendQueuedEdits(services);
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
  }

  startFromPhone();
  const stopAuth = onAuthStateChanged(services.backend.auth, identity =>
    follow(identity).catch(services.reportCrash),
  );
  return () => {
    stopAuth();
    stopWatching();
    presumed.set(null);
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
