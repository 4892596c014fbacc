import type {DocumentReference} from 'firebase-admin/firestore';
import type {User} from '../../../domain/account/user';
import {otherParty} from '../../../domain/booking/booking';
import {DAY} from '../../../domain/core/time';
import type {Thread} from '../../../domain/messages/thread';
import {
  purgeTimeOf,
  RESTORE_DAYS,
} from '../../../domain/privacy/accountClosure';
import {
  collectionsWith,
  type CollectionName,
} from '../../../domain/privacy/inventory';
import {
  collectionNamed,
  creditors,
  purgedAccounts,
  users,
} from '../collections';
import type {Job} from '../core/area';
import {countAll} from '../core/backlog';
import {audit, OPERATOR} from '../core/auditLog';
import type {Context} from '../core/context';
import {tryAll} from '../core/failures';
import {forEachDocument} from '../core/paging';
import {keepSignUp} from '../support/health/signUps';
import {approvedLicenseOf} from '../payments/charges/readReceipt';
import {reportsOn} from '../verification/reports';
import {applyAccountChange} from './applyAccountChange';
import {isOwedMoney, keepContact} from './creditors';
import {ownedBy, type DataOwner} from './owned';
import {purgeCases, purgeVisitorCases} from './purgeCases';

/**
 * The user document is deleted last, because the job finds an unfinished purge
 * by it.
 */
const AT_ONCE = collectionsWith(({purge}) => purge === 'delete').filter(
  name => name !== 'users',
);
const SHARED = collectionsWith(({purge}) => purge === 'withLastParty');
const WHEN_PAID = collectionsWith(({purge}) => purge === 'whenPaid');

/** Children first: without their parent, nothing would find them again. */
async function erase(document: DocumentReference) {
  for (const child of collectionsWith(
    ({parent}) => parent === document.parent.id,
  )) {
    await document.firestore.recursiveDelete(collectionNamed(document, child));
  }
  await document.delete();
}

async function eraseOwned(
  {db}: Context,
  person: DataOwner,
  names: CollectionName[],
) {
  for (const name of names) {
    await forEachDocument(
      ownedBy(db, person, name).select(),
      ({ref}) => erase(ref),
      {atOnce: 100},
    );
  }
}

/** A transaction, so that it waits for a restoration that is being written. */
const readAccount = ({db}: Context, id: string) =>
  db.runTransaction(async transaction =>
    (await transaction.get(users(db).doc(id))).data(),
  );

const isDue = ({now}: Context, {deletedAt}: User) =>
  deletedAt !== undefined && now() >= purgeTimeOf(deletedAt);

async function eraseUnshared(context: Context, user: User) {
  for (const name of SHARED) {
    await forEachDocument(ownedBy(context.db, user, name), async shared => {
      const {id} = otherParty(shared.data() as Thread, user.id);
      const other = await readAccount(context, id);
      if (!other || isDue(context, other)) {
        await erase(shared.ref);
      }
    });
  }
}

/** A patient's receipts go on naming the licence of whoever they paid. */
async function keepLicenseOnPayments({db}: Context, user: User) {
  const license = await approvedLicenseOf(db, user.id);
  if (license) {
    await forEachDocument(
      ownedBy(db, user, 'payments').select('paidAt'),
      async payment => payment.get('paidAt') && payment.ref.update({license}),
      {atOnce: 100},
    );
  }
}

async function purgeAccount(context: Context, id: string) {
  const {db, auth} = context;
  const user = await readAccount(context, id);
  if (!user || !isDue(context, user)) {
    return;
  }
  await auth.deleteUser(id).catch((failure: {code?: string}) => {
    if (failure.code !== 'auth/user-not-found') {
      throw failure;
    }
  });
  await applyAccountChange(context, id);
  await keepLicenseOnPayments(context, user);
  // First, so that staff can add no message behind the erasure.
  await purgeCases(context, id);
  await eraseOwned(context, user, AT_ONCE);
  await eraseUnshared(context, user);
  await forEachDocument(reportsOn(db, id).select(), ({ref}) => ref.delete());
  if (await isOwedMoney(context, user)) {
    await keepContact(context, user);
  } else {
    await eraseOwned(context, user, WHEN_PAID);
  }
  await db.runTransaction(async transaction => {
    transaction.delete(users(db).doc(id), {exists: true});
    transaction.set(purgedAccounts(db).doc(id), {});
    keepSignUp(db, transaction, user);
    await audit(
      context,
      {
        action: 'accountPurged',
        actorId: OPERATOR,
        subjectId: id,
        details: null,
      },
      transaction,
    );
  });
}

const dueAccounts = ({db, now}: Context) =>
  users(db)
    .where('deletedAt', '<=', now() - RESTORE_DAYS * DAY)
    .orderBy('deletedAt');

export const purgeAccounts: Job = {
  name: 'purgeAccounts',
  schedule: 'every 60 minutes',
  backlog: context => countAll(dueAccounts(context)),
  async run(context) {
    const {db} = context;
    await tryAll(
      () =>
        forEachDocument(dueAccounts(context), ({id}) =>
          purgeAccount(context, id),
        ),
      () => purgeVisitorCases(context),
      () =>
        forEachDocument(creditors(db), async creditor => {
          const person = {id: creditor.id, role: creditor.data().role};
          if (!(await isOwedMoney(context, person))) {
            await eraseOwned(context, person, WHEN_PAID);
          }
        }),
    );
  },
};
