import type {User} from '../../../domain/account/user';
import {otherParty} from '../../../domain/booking/booking';
import {isFreeToCancel} from '../../../domain/booking/cancellation';
import {totalsByCurrency} from '../../../domain/payments/earnings/ledger';
import {
  purgeTimeOf,
  quoteAccountClosureCall,
  type AccountClosureTerms,
} from '../../../domain/privacy/accountClosure';
import {LONGEST_UNFINISHED, isCancelledOnLeaving} from '../booking/cancel';
import {bookings, earnings, payoutDetails} from '../collections';
import {auditTrail} from '../core/auditLog';
import type {Context} from '../core/context';
import {handle} from '../core/endpoint';
import {payoutStatusOf} from '../payments/earnings/payoutDetails';
import {ownedBy} from './owned';

async function sessionsToCancel({db}: Context, {id, role}: User, at: number) {
  const side = role === 'patient' ? 'patient' : 'therapist';
  const {docs} = await bookings(db)
    .where(`${side}Id`, '==', id)
    .where('status', '==', 'confirmed')
    .where('startAt', '>', at - LONGEST_UNFINISHED)
    .get();
  return docs
    .map(booking => booking.data())
    .filter(booking => isCancelledOnLeaving(booking, side, at))
    .map(booking => ({
      id: booking.id,
      startAt: booking.startAt,
      withName: otherParty(booking, id).name,
      priceMinor: booking.priceMinor,
      currency: booking.currency,
      refunded: isFreeToCancel(booking, side, at),
    }));
}

/** A therapist's unpaid earnings, less any overpayment. */
export async function earningsOwed(
  {db}: Context,
  therapistId: string,
): Promise<AccountClosureTerms['owed']> {
  const {docs} = await earnings(db)
    .where('therapistId', '==', therapistId)
    .where('owedMinor', '!=', 0)
    .get();
  const owed = docs
    .map(month => month.data())
    .map(({currency, owedMinor}) => ({currency, amountMinor: owedMinor}));
  return totalsByCurrency(owed).filter(({amountMinor}) => amountMinor > 0);
}

async function hasUnexportedNotes(context: Context, user: User) {
  const [last] = await auditTrail(context, user.id, 'dataExported', 1);
  const newer = await ownedBy(context.db, user, 'clinicalNotes')
    .where('updatedAt', '>', last?.details.notesUpTo ?? 0)
    .select()
    .limit(1)
    .get();
  return !newer.empty;
}

export async function accountClosureTerms(
  context: Context,
  user: User,
  at: number,
): Promise<AccountClosureTerms> {
  const [sessions, owed, needsExport, details] = await Promise.all([
    sessionsToCancel(context, user, at),
    earningsOwed(context, user.id),
    hasUnexportedNotes(context, user),
    payoutDetails(context.db).doc(user.id).get(),
  ]);
  return {
    sessions,
    owed,
    needsExport,
    needsPayoutAccount:
      owed.length > 0 &&
      payoutStatusOf(context, user.id, details.data()).problem !== null,
    purgeAt: purgeTimeOf(at),
  };
}

export const quoteAccountClosure = handle(
  quoteAccountClosureCall,
  (context, caller) => accountClosureTerms(context, caller, context.now()),
);
