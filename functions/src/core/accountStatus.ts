import type {Firestore} from 'firebase-admin/firestore';
import {profiles, users} from '../collections';
import {readDocument} from './readDocument';

export async function isSuspended(db: Firestore, userId: string) {
  const profile = await readDocument(profiles(db).doc(userId));
  return profile.get('status') === 'suspended';
}

/**
 * False for an account that is suspended, closed or purged. The security rules
 * make the same check.
 */
export async function isActive(db: Firestore, userId: string) {
  const [account, suspended] = await Promise.all([
    readDocument(users(db).doc(userId)),
    isSuspended(db, userId),
  ]);
  return account.exists && !account.data()?.deletedAt && !suspended;
}
