import {FieldValue, type DocumentReference} from 'firebase-admin/firestore';
import {DAY} from '../../../domain/core/time';
import {
  concernsMoney,
  VISITOR_CASE_DAYS,
  type CaseParty,
} from '../../../domain/support/cases/supportCase';
import {caseMessages, supportCases} from '../collections';
import type {Context} from '../core/context';
import {forEachDocument} from '../core/paging';

const casesOf = ({db}: Context, id: string) => ({
  opener: supportCases(db).where('userId', '==', id),
  other: supportCases(db).where('aboutId', '==', id),
});

/** Messages first: without their case, nothing would find a visitor's again. */
async function eraseCase({db}: Context, reference: DocumentReference) {
  await forEachDocument(
    caseMessages(db).where('caseId', '==', reference.id).select(),
    ({ref}) => ref.delete(),
  );
  await reference.delete();
}

/**
 * A case about money stays with the billing records, without the person's
 * words, or staff's reason, which may quote them. If it is open, it goes on
 * withholding the share until staff decide.
 */
export async function purgeCases(context: Context, id: string): Promise<void> {
  for (const [party, cases] of Object.entries(casesOf(context, id))) {
    await forEachDocument(cases, stored =>
      concernsMoney(stored.data())
        ? stored.ref.update({
            shownTo: FieldValue.arrayRemove(id),
            purged: FieldValue.arrayUnion(party as CaseParty),
            // A decision is refused until staff have seen every message that it counts.
            [`conversations.${party}`]: FieldValue.delete(),
            encryptedNote: FieldValue.delete(),
            ...(party === 'opener' && {encryptedText: FieldValue.delete()}),
          })
        : eraseCase(context, stored.ref),
    );
  }
}

/** A visitor has no account whose purge would take their cases along. */
export const purgeVisitorCases = (context: Context): Promise<void> =>
  forEachDocument(
    supportCases(context.db)
      .where('userId', '==', null)
      .where('closedAt', '<=', context.now() - VISITOR_CASE_DAYS * DAY)
      .orderBy('closedAt'),
    ({ref}) => eraseCase(context, ref),
  );
