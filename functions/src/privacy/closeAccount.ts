import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import {
  closeAccountCall,
  forfeitedIn,
  purgeTimeOf,
  restoreAccountCall,
} from '../../../domain/privacy/accountClosure';
import {Refusal} from '../../../domain/refusal';
import {
  accountChanges,
  checkouts,
  listings,
  savedCards,
  users,
} from '../collections';
import {audit} from '../core/auditLog';
import type {Context} from '../core/context';
import {handle} from '../core/endpoint';
import {logFailure} from '../core/log';
import {syncThreadAccess} from '../messages/threadAccess';
import {cardRemoval} from '../payments/charges/settleCard';
import {settlePayment} from '../payments/charges/settlePayment';
import {accountClosureTerms} from './accountClosureTerms';
import {applyAccountChange, cancelAsOf} from './applyAccountChange';

function recordChange(
  context: Context,
  transaction: Transaction,
  id: string,
  action: 'accountClosed' | 'accountRestored',
) {
  transaction.set(accountChanges(context.db).doc(id), {at: context.now()});
  return audit(
    context,
    {action, actorId: id, subjectId: id, details: null},
    transaction,
  );
}

/** The change is already stored, so a failure here is not the caller's: the job finishes the work. */
const tryApplyAccountChange = (context: Context, id: string) =>
  applyAccountChange(context, id).catch(failure =>
    logFailure('applyAccountChange', failure),
  );

/** A card that was already charged becomes a session here, so that the terms count it. */
async function endCheckout(context: Context, patientId: string) {
  const hold = (await checkouts(context.db).doc(patientId).get()).data();
  const payment =
    hold && (await settlePayment(context, hold.bookingId, {release: true}));
  if (payment?.status === 'pending') {
    throw new Refusal('paymentInProgress');
  }
}

export const closeAccount = handle(
  closeAccountCall,
  async (context, caller, {forfeited}) => {
    const {db, now} = context;
    const {id} = caller;
    await endCheckout(context, id);
    const deletedAt = now();
    const terms = await accountClosureTerms(context, caller, deletedAt);
    if (terms.needsExport) {
      throw new Refusal('exportNeeded');
    }
    if (terms.needsPayoutAccount) {
      throw new Refusal('payoutAccountNeeded');
    }
    if (forfeitedIn(terms).some(session => !forfeited.includes(session))) {
      throw new Refusal('closingTermsChanged');
    }
    await db.runTransaction(async transaction => {
      const saved = await transaction.get(savedCards(db).doc(id));
      if (saved.exists) {
        transaction.update(saved.ref, cardRemoval(deletedAt));
      }
      transaction.update(users(db).doc(id), {deletedAt});
      transaction.delete(listings(db).doc(id));
      await recordChange(context, transaction, id, 'accountClosed');
    });
    await tryApplyAccountChange(context, id);
    return null;
  },
);

/** Restoring an open account succeeds and changes nothing. */
export const restoreAccount = handle(
  restoreAccountCall,
  async (context, {id, deletedAt}) => {
    const {db, now} = context;
    if (!deletedAt) {
      return null;
    }
    // Finish an interrupted closure first: the user was told that their
    // sessions were cancelled and their shares withdrawn.
    await syncThreadAccess(context, id);
    await cancelAsOf(context, id, deletedAt);
    await db.runTransaction(async transaction => {
      const account = await transaction.get(users(db).doc(id));
      if (now() >= purgeTimeOf(deletedAt)) {
        throw new Refusal('tooLateToRestore');
      }
      transaction.update(account.ref, {deletedAt: FieldValue.delete()});
      await recordChange(context, transaction, id, 'accountRestored');
    });
    await tryApplyAccountChange(context, id);
    return null;
  },
);
