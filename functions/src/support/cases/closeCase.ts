import type {WriteBatch} from 'firebase-admin/firestore';
import {
  movesMoney,
  type Remedy,
} from '../../../../domain/payments/earnings/remedy';
import {Refusal} from '../../../../domain/refusal';
import type {CaseMessage} from '../../../../domain/support/cases/caseMessage';
import {
  bookingIdOf,
  canWriteTo,
  CASE_PARTIES,
  isShownTo,
  type CaseResult,
  type PlainOutcome,
} from '../../../../domain/support/cases/supportCase';
import {retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {readPayment} from '../../payments/charges/changePayment';
import {releaseShare} from '../../payments/earnings/casePayments';
import {writeMessage} from './messages';
import {encryptText, requireCase, type CaseSnapshot} from './storedCase';

interface Resolution {
  staff: NonNullable<CaseMessage['staff']>;
  /** The result, unless the remedy moves money. */
  outcome: PlainOutcome;
  remedy?: Remedy;
  /** Why, for staff alone. */
  note?: string;
  /** Staff's last message to the opener. */
  reply?: string;
}

async function resultOf(
  {db}: Context,
  paymentId: string | null,
  {outcome, remedy}: Resolution,
): Promise<CaseResult> {
  if (!remedy || !movesMoney(remedy)) {
    return {outcome};
  }
  const read = paymentId && (await readPayment(db, paymentId));
  if (!read) {
    throw new Refusal('paymentChanged');
  }
  const {refundMinor, coverMinor, retryRefund} = remedy;
  const {currency} = read.payment;
  return {outcome: 'remedied', currency, refundMinor, coverMinor, retryRefund};
}

/**
 * Decides a case. Its result, the release of its share, its remedy and whatever
 * `alsoWrite` adds commit together. Of two that decide at once, the second is
 * refused with `caseClosed`.
 */
export const closeCase = (
  context: Context,
  caseId: string,
  resolution: Resolution,
  alsoWrite?: (batch: WriteBatch, snapshot: CaseSnapshot) => unknown,
): Promise<CaseResult> =>
  retryOnConflict(async () => {
    const snapshot = await requireCase(context, caseId);
    const {found, ref, unchanged} = snapshot;
    if (found.status === 'closed') {
      throw new Refusal('caseClosed');
    }
    const {staff, remedy, note, reply} = resolution;
    const closedAt = context.now();
    const paymentId = bookingIdOf(found);
    const batch = context.db.batch();
    const result = await resultOf(context, paymentId, resolution);
    if (paymentId) {
      await releaseShare(context, batch, {caseId, paymentId, remedy}).catch(
        async failure => {
          // The payment may have changed by the other's decision.
          const {status} = (await requireCase(context, caseId)).found;
          throw status === 'closed' ? new Refusal('caseClosed') : failure;
        },
      );
    }
    const told = CASE_PARTIES.filter(party => isShownTo(found, party));
    batch.update(
      ref,
      {
        ...(reply &&
          canWriteTo(found, 'opener') &&
          writeMessage(context, batch, snapshot, {
            party: 'opener',
            staff,
            messageId: 'closing',
            text: reply,
          })),
        ...Object.fromEntries(
          told.map(party => [`unreadAt.${party}`, closedAt]),
        ),
        ...(note && {encryptedNote: encryptText(context, ref, note)}),
        status: 'closed',
        closedAt,
        result,
        decidedBy: {id: staff.id, name: staff.name},
      },
      unchanged,
    );
    await alsoWrite?.(batch, snapshot);
    await batch.commit();
    return result;
  });
