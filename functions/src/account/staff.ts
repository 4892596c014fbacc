import {ELSEWHERE} from '../../../domain/core/places';
import {
  GOOGLE_PROVIDER,
  type Role,
  type StaffRole,
} from '../../../domain/core/role';
import {users} from '../collections';
import type {Command} from '../core/area';
import {OPERATOR, audit} from '../core/auditLog';
import {identityNamed} from './identities';

const TITLES: Record<Role, string> = {
  patient: 'a patient',
  therapist: 'a therapist',
  verifier: 'a verifier',
  support: 'a support agent',
};

/** Staff use an account of their own: a therapist could otherwise approve or pay themselves. */
export const grantRole = (staffRole: StaffRole): Command => ({
  name: `grant-${staffRole}`,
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
      if (role === staffRole) {
        return;
      }
      if (role) {
        throw new Error(
          `${email} is ${TITLES[role]}. Staff need an account with no other role.`,
        );
      }
      // A session opened by a mailed code could otherwise link a Google account of its own.
      await auth.revokeRefreshTokens(id);
      transaction.create(account.ref, {
        id,
        displayName,
        email,
        role: staffRole,
        country: ELSEWHERE,
        language: 'es',
        timezone: 'UTC',
        createdAt: now(),
      });
      await audit(
        context,
        {
          action: `${staffRole}Granted`,
          actorId: OPERATOR,
          subjectId: id,
          details: null,
        },
        transaction,
      );
    });
    await auth.setCustomUserClaims(id, {role: staffRole});
    return `${email} is ${TITLES[staffRole]}. Have them sign in again with Google.`;
  },
});

/** Access ends at once, because rules and calls read the role from the database. */
export const removeRole = (staffRole: StaffRole): Command => ({
  name: `remove-${staffRole}`,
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
      if (role !== staffRole) {
        throw new Error(
          `${email} is ${TITLES[role]}, not ${TITLES[staffRole]}.`,
        );
      }
      transaction.delete(account.ref);
      await audit(
        context,
        {
          action: `${staffRole}Removed`,
          actorId: OPERATOR,
          subjectId: id,
          details: null,
        },
        transaction,
      );
    });
    await auth.setCustomUserClaims(id, {});
    return `${email} is no longer ${TITLES[staffRole]}.`;
  },
});
