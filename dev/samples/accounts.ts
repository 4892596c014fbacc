import type {User} from '../../domain/account/user';
import {COUNTRIES, type Country} from '../../domain/core/places';
import {fold} from '../../domain/core/text';
import {users} from '../../functions/src/collections';
import type {Context} from '../../functions/src/core/context';
import {sampleKeyOf} from './keys';

export type SampleAccount = Pick<User, 'role' | 'displayName'> &
  Partial<User> & {country?: Country};

/** `Lucía Mora` has the id `lucia-mora`. */
export const sampleId = (name: string): string =>
  fold(name).replace(/\W+/g, '-');

/** An account that has signed in with Google, chosen its role and published its key. */
export async function createAccount(
  {db, auth, now}: Context,
  sample: SampleAccount,
): Promise<User> {
  const {
    role,
    displayName,
    id = sampleId(displayName),
    country = 'CO',
  } = sample;
  const user: User = {
    id,
    email: `${id}@example.com`,
    country,
    language: 'es',
    timezone: COUNTRIES[country].zones[0],
    createdAt: now(),
    ...sample,
  };
  const {email} = user;
  await auth.importUsers([
    {
      uid: id,
      email,
      emailVerified: true,
      displayName,
      customClaims: {role},
      providerData: [
        {providerId: 'google.com', uid: email, email, displayName},
      ],
    },
  ]);
  await db
    .batch()
    .set(users(db).doc(id), user)
    .set(db.doc(`publicKeys/${id}`), {keys: [sampleKeyOf(id).publicKey]})
    .commit();
  return user;
}
