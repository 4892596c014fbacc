import type {Transaction, WriteBatch} from 'firebase-admin/firestore';
import {auditLog} from '../collections';
import type {AuditAction, AuditEntry} from '../collections/documents';
import type {Context} from './context';

export const OPERATOR = 'operator';

/** With a transaction or a batch, the entry and the change that it records are written together or not at all. */
export async function audit<Done extends AuditAction>(
  {db, now}: Context,
  event: Omit<AuditEntry<Done>, 'at'>,
  together?: Transaction | WriteBatch,
): Promise<void> {
  const reference = auditLog(db).doc();
  const entry = {...event, at: now()};
  await (together?.create(reference, entry) ?? reference.create(entry));
}

/** The latest entries of one kind about an account. */
export async function auditTrail<Done extends AuditAction>(
  {db}: Context,
  subjectId: string,
  action: Done,
  count: number,
): Promise<AuditEntry<Done>[]> {
  const {docs} = await auditLog(db)
    .where('subjectId', '==', subjectId)
    .where('action', '==', action)
    .orderBy('at', 'desc')
    .limit(count)
    .get();
  return docs.map(entry => entry.data() as AuditEntry<Done>);
}
