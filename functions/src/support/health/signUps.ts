import {
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import type {User} from '../../../../domain/account/user';
import {
  boundsOf,
  weekOf,
  type SignUps,
} from '../../../../domain/support/health/weeks';
import {purgedSignUps, users} from '../../collections';

/** For the write that deletes an account, so that its week goes on counting it, and only once. */
export function keepSignUp(
  db: Firestore,
  transaction: Transaction,
  {role, createdAt}: User,
): void {
  transaction.set(
    purgedSignUps(db).doc(weekOf(createdAt)),
    {[role]: FieldValue.increment(1)},
    {merge: true},
  );
}

/**
 * Read at one instant, so that an account that is being purged is on one side
 * or the other. One that a release without `keepSignUp` purged is not counted.
 */
export const countSignUps = (db: Firestore, week: string): Promise<SignUps> =>
  db.runTransaction(
    async transaction => {
      const {start, end} = boundsOf(week);
      const purged = await transaction.get(purgedSignUps(db).doc(week));
      async function count(role: keyof SignUps) {
        const living = await transaction.get(
          users(db)
            .where('role', '==', role)
            .where('createdAt', '>=', start)
            .where('createdAt', '<', end)
            .count(),
        );
        return living.data().count + (purged.data()?.[role] ?? 0);
      }
      return {
        patient: await count('patient'),
        therapist: await count('therapist'),
      };
    },
    {readOnly: true},
  );
