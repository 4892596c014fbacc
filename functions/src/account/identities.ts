import type {UserRecord} from 'firebase-admin/auth';
import {emailSchema} from '../../../domain/account/email';
import type {Context} from '../core/context';

const unless = (expected: string) => (failure: {code?: string}) => {
  if (failure.code !== expected) {
    throw failure;
  }
  return undefined;
};

export const findIdentity = ({auth}: Context, email: string) =>
  auth.getUserByEmail(email).catch(unless('auth/user-not-found'));

/** The Auth user of someone who has proved that this address is theirs. Their Google sign-in finds the same one. */
export async function identityOfOwner(
  context: Context,
  email: string,
): Promise<UserRecord> {
  const {auth} = context;
  const known = await findIdentity(context, email);
  if (known?.emailVerified) {
    return known;
  }
  // Auth lets anyone claim an address unverified. They lose it, so that its owner never shares their account.
  if (known) {
    await auth.updateUser(known.uid, {
      email: `${known.uid}@unverified.invalid`,
    });
  }
  const created = await auth
    .createUser({email, emailVerified: true})
    .catch(unless('auth/email-already-exists'));
  return created ?? identityOfOwner(context, email);
}

/** The Auth user that an operator command names by its address. */
export async function identityNamed(context: Context, [typed]: string[]) {
  const email = emailSchema.safeParse(typed).data;
  if (!email) {
    throw new Error('Give the e-mail address of the account.');
  }
  const identity = await findIdentity(context, email);
  if (!identity) {
    throw new Error(`${email} has never signed in.`);
  }
  return {...identity, email};
}
