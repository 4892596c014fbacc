import {ELSEWHERE} from '../../../domain/core/places';
import {GOOGLE_PROVIDER} from '../../../domain/core/role';
import {identityNamed} from '../account/identities';
import {users} from '../collections';
import type {Command} from '../core/area';
import {OPERATOR, audit} from '../core/auditLog';

/** Staff use an account of their own: a therapist could otherwise approve themselves. */
export const grantVerifier: Command = {
  name: 'grant-verifier',
  usage: '<e-mail>',
  async run(context, args) {
    const {db, auth, now} = context;
    const identity = await identityNamed(context, args);
    const {uid: id, email, displayName = email} = identity;
    const hasGoogle = identity.providerData.some(
      linked =>
        linked.providerId === GOOGLE_PROVIDER &&
        linked.email?.toLowerCase() === email,
    );
    if (!hasGoogle) {
      throw new Error(
        `${email} has never signed in with Google. Have them do so, and stop at the choice of role.`,
      );
    }
    await db.runTransaction(async transaction => {
      const account = await transaction.get(users(db).doc(id));
      const role = account.data()?.role;
      if (role === 'verifier') {
        return;
      }
      if (role) {
        throw new Error(
          `${email} is a ${role}. A verifier needs an account with no other role.`,
        );
      }
      // A session opened by a mailed code could otherwise link a Google account of its own.
      await auth.revokeRefreshTokens(id);
      transaction.create(account.ref, {
        id,
        displayName,
        email,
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
          subjectId: id,
          details: null,
        },
        transaction,
      );
    });
    await auth.setCustomUserClaims(id, {role: 'verifier'});
    return `${email} is a verifier. Have them sign in again with Google.`;
  },
};

/** Access ends at once, because rules and calls read the role from the database. */
export const removeVerifier: Command = {
  name: 'remove-verifier',
  usage: '<e-mail>',
  async run(context, args) {
    const {db, auth} = context;
    const {uid: id, email} = await identityNamed(context, args);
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
