import type {WriteBatch} from 'firebase-admin/firestore';
import {
  bookingIdOf,
  isSystemCase,
  type CaseSubject,
  type SystemSubject,
} from '../../../../domain/support/cases/supportCase';
import {supportCases} from '../../collections';
import {retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {withholdShare} from '../../payments/earnings/casePayments';
import {encryptText, findCase, idFrom} from './storedCase';

export interface Opening {
  userId: string | null;
  /** Stands for a visitor, who has no `userId`. */
  readerId?: string | null;
  /** A person has one case of a kind for each occasion. */
  occasion: string;
  subject: CaseSubject;
  text: string;
}

export const caseIdOf = (
  userId: string | null,
  kind: CaseSubject['kind'],
  occasion: string,
): string => idFrom(userId ?? '', kind, occasion);

/** A batch that opens the case and withholds its session's share, or does neither. */
export async function draftCase(
  context: Context,
  {userId, readerId = userId, occasion, subject, text}: Opening,
): Promise<WriteBatch> {
  const {db, now} = context;
  const id = caseIdOf(userId, subject.kind, occasion);
  const reference = supportCases(db).doc(id);
  const batch = db.batch().create(reference, {
    ...subject,
    id,
    userId,
    status: 'open',
    createdAt: now(),
    closedAt: null,
    shownTo: readerId && !isSystemCase(subject) ? [readerId] : [],
    encryptedText: encryptText(context, reference, text),
    announced: false,
  });
  const paymentId = bookingIdOf(subject);
  if (paymentId) {
    await withholdShare(context, batch, {caseId: id, paymentId});
  }
  return batch;
}

/**
 * Opens a case once for each occasion, and returns its id. The person whom it
 * concerns sees it only if staff write to them.
 */
export const openSystemCase = (
  context: Context,
  opening: {userId: string; occasion: string; subject: SystemSubject},
): Promise<string> =>
  retryOnConflict(async () => {
    const id = caseIdOf(opening.userId, opening.subject.kind, opening.occasion);
    if (!(await findCase(context, id))) {
      await (await draftCase(context, {...opening, text: ''})).commit();
    }
    return id;
  });
