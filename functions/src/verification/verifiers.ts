import {ELSEWHERE} from '../../../domain/core/places';
import {users} from '../collections';
import type {Command} from '../core/area';
import {OPERATOR, audit} from '../core/auditLog';
import type {Context} from '../core/context';

async function identityOf({auth}: Context, [typed]: string[]) {
  if (!typed) {
    throw new Error('Give the e-mail address of the account.');
  }
  const email = typed.trim().toLowerCase();
  const {uid, displayName = email} = await auth
    .getUserByEmail(email)
    .catch((failure: {code?: string}) => {
      throw failure.code === 'auth/user-not-found'
        ? new Error(
            `${email} has never signed in. Have them sign in and stop at the choice of role.`,
          )
        : failure;
    });
  return {id: uid, displayName, email};
}

/** Staff use an account of their own: a therapist could otherwise approve themselves. */
export const grantVerifier: Command = {
  name: 'grant-verifier',
  usage: '<e-mail>',
  async run(context, args) {
    const {db, auth, now} = context;
    const identity = await identityOf(context, args);
    await db.runTransaction(async transaction => {
      const account = await transaction.get(users(db).doc(identity.id));
      const role = account.data()?.role;
      if (role === 'verifier') {
        return;
      }
      if (role) {
        throw new Error(
          `${identity.email} is a ${role}. A verifier needs an account with no other role.`,
        );
      }
      transaction.create(account.ref, {
        ...identity,
        role: 'verifier',
        country: ELSEWHERE,
        language: 'es',
        timezone: 'UTC',
        createdAt: now(),
      });
      await audit(
        context,
        {
          action: 'verifierGranted',
          actorId: OPERATOR,
          subjectId: identity.id,
          details: null,
        },
        transaction,
      );
    });
    await auth.setCustomUserClaims(identity.id, {role: 'verifier'});
    return `${identity.email} is a verifier.`;
  },
};

/** Access ends at once, because rules and calls read the role from the database. */
export const removeVerifier: Command = {
  name: 'remove-verifier',
  usage: '<e-mail>',
  async run(context, args) {
    const {db, auth} = context;
    const {id, email} = await identityOf(context, args);
    await db.runTransaction(async transaction => {
      const account = await transaction.get(users(db).doc(id));
      const role = account.data()?.role;
      if (!role) {
        return;
      }
      if (role !== 'verifier') {
        throw new Error(`${email} is a ${role}, not a verifier.`);
      }
      transaction.delete(account.ref);
      await audit(
        context,
        {
          action: 'verifierRemoved',
          actorId: OPERATOR,
          subjectId: id,
          details: null,
        },
        transaction,
      );
    });
    await auth.setCustomUserClaims(id, {});
    return `${email} is no longer a verifier.`;
  },
};
