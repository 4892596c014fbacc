import type {Transaction} from 'firebase-admin/firestore';
import type {ResolvedReports} from '../../../domain/verification/report';
import type {PastDecision} from '../../../domain/verification/review';
import {defineCollection} from './collection';
import type {Context} from './context';

/** Each thing that is recorded, with its details. None may hold clinical text. */
interface AuditDetails {
  profileDecided: Omit<PastDecision, 'at'>;
  reportsResolved: Omit<ResolvedReports, 'at'>;
  documentRead: {documentId: string; chunk: number};
  verifierGranted: null;
  verifierRemoved: null;
  dataExported: {notesUpTo: number};
  accountClosed: null;
  accountRestored: null;
  accountPurged: null;
}

type Action = keyof AuditDetails;

/** `auditLog/{id}`: who did what to whose account. Entries are only ever added. */
interface AuditEntry<Done extends Action = Action> {
  action: Done;
  /** A user's id, or `OPERATOR`. */
  actorId: string;
  subjectId: string;
  details: AuditDetails[Done];
  at: number;
}

export const OPERATOR = 'operator';

export const auditLog = defineCollection<AuditEntry>('auditLog');

/** With a transaction, the entry and the change that it records are written together or not at all. */
export async function audit<Done extends Action>(
  {db, now}: Context,
  event: Omit<AuditEntry<Done>, 'at'>,
  transaction?: Transaction,
): Promise<void> {
  const reference = auditLog(db).doc();
  const entry = {...event, at: now()};
  await (transaction?.create(reference, entry) ?? reference.create(entry));
}

/** The latest entries of one kind about an account. */
export async function auditTrail<Done extends Action>(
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
