import {RESTORE_DAYS} from '../../../domain/privacy/accountClosure';
import {Refusal, type RefusalCode} from '../../../domain/refusal';
import {identityNamed} from '../account/identities';
import {users} from '../collections';
import type {Command} from '../core/area';
import {audit, OPERATOR} from '../core/auditLog';
import {closeAccount} from './closeAccount';

const OBSTACLES: Partial<Record<RefusalCode, string>> = {
  accountClosed: 'is closed already.',
  notAllowed: 'is staff. Remove their role first.',
  exportNeeded: 'has clinical notes, which they must first export in the app.',
  payoutAccountNeeded:
    'is owed money, and must first give a bank account in the app.',
  closingTermsChanged:
    'has a session too near to be refunded. Try again once it is over.',
  paymentInProgress: 'has a payment under way. Try again in a few minutes.',
};

/** For someone who asks by e-mail. It makes the app's own checks, and forfeits no session. */
export const closeOnRequest: Command = {
  name: 'close-account',
  usage: '<e-mail>',
  async run(context, args) {
    const {uid, email} = await identityNamed(context, args);
    if (!(await users(context.db).doc(uid).get()).exists) {
      await context.auth.deleteUser(uid);
      return `${email} never chose a role. Their sign-in is deleted.`;
    }
    await closeAccount.run(context, uid, {forfeited: []}).catch(failure => {
      const obstacle = failure instanceof Refusal && OBSTACLES[failure.code];
      throw obstacle ? new Error(`${email} ${obstacle}`) : failure;
    });
    await audit(context, {
      action: 'closedOnRequest',
      actorId: OPERATOR,
      subjectId: uid,
      details: null,
    });
    return `${email} is closed, and will be purged in ${RESTORE_DAYS} days.`;
  },
};
