import {
  GoogleAuthProvider,
  linkWithCredential,
  signInWithCredential,
  signInWithCustomToken,
  type Auth,
  type AuthCredential,
  type AuthError,
} from 'firebase/auth';
import {Refusal} from '../../../domain/refusal';
import {refusalCodeOf} from '../core/backend';
import type {Services} from '../core/services';

/**
 * Firebase takes Google's word only for addresses that Google hosts. Any other
 * Google account waits here until a code proves its address, and is then linked.
 */
const unlinked = new WeakMap<
  Auth,
  {email?: string; credential: AuthCredential}
>();

async function presentGoogleToken(auth: Auth, idToken: string) {
  const credential = GoogleAuthProvider.credential(idToken);
  await signInWithCredential(auth, credential).catch((failure: AuthError) => {
    if (failure.code !== 'auth/account-exists-with-different-credential') {
      throw failure;
    }
    unlinked.set(auth, {email: failure.customData.email, credential});
    throw new Refusal('signInNeedsCode');
  });
}

export async function signInWithGoogle({
  backend,
  googleAccount,
}: Services): Promise<void> {
  try {
    const idToken = await googleAccount.signIn();
    if (idToken) {
      await presentGoogleToken(backend.auth, idToken);
    }
  } catch (failure) {
    // Otherwise the next try would skip the chooser and offer the same account.
    await googleAccount.signOut();
    const refusal = refusalCodeOf(failure);
    throw new Refusal(refusal === 'unexpected' ? 'signInFailed' : refusal);
  }
}

/** Opens the session that a mailed code was redeemed for. */
export async function signInWithToken(
  {backend: {auth}, reportCrash}: Services,
  token: string,
): Promise<void> {
  const {user} = await signInWithCustomToken(auth, token);
  const google = unlinked.get(auth);
  unlinked.delete(auth);
  if (google && google.email?.toLowerCase() === user.email) {
    await linkWithCredential(user, google.credential).catch(reportCrash);
  }
}

export async function readSignInProvider({backend: {auth}}: Services) {
  await auth.authStateReady();
  return (await auth.currentUser?.getIdTokenResult())?.signInProvider;
}
