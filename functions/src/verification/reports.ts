import {randomUUID} from 'node:crypto';
import type {
  Firestore,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import type {User} from '../../../domain/account/user';
import {threadIdOf} from '../../../domain/messages/thread';
import {Refusal} from '../../../domain/refusal';
import {
  MOST_REPORTS,
  dismissReportsCall,
  listReportsCall,
  reportProfileCall,
  type Report,
  type ResolvedReports,
} from '../../../domain/verification/report';
import {reports, threads} from '../collections';
import type {StoredReport} from '../collections/documents';
import {audit} from '../core/auditLog';
import type {Context} from '../core/context';
import {handle} from '../core/endpoint';
import {readProfile} from './profiles';

export const reportsOn = (db: Firestore, therapistId: string) =>
  reports(db).where('report.therapistId', '==', therapistId);

export const oldestOf = (query: Query<StoredReport>) =>
  query.orderBy('report.createdAt').limit(MOST_REPORTS);

export const readAnonymousReports = async (
  query: Query<StoredReport>,
): Promise<Report[]> =>
  (await oldestOf(query).get()).docs.map(stored => stored.data().report);

/** Sending the same report again changes nothing, so a lost reply is safe to retry. */
export const reportProfile = handle(
  reportProfileCall,
  async (context, {id: patientId}, {therapistId, reason}) => {
    const {db, now} = context;
    const pair = threadIdOf({therapistId, patientId});
    const [{approved}, thread] = await Promise.all([
      readProfile(context, therapistId),
      threads(db).doc(pair).get(),
    ]);
    if (!approved) {
      throw new Refusal('therapistUnavailable');
    }
    await db.runTransaction(async transaction => {
      const stored = await transaction.get(reports(db).doc(pair));
      if (!stored.exists) {
        transaction.create(stored.ref, {
          patientId,
          report: {
            id: randomUUID(),
            therapistId,
            therapistName: approved.name,
            reason,
            fromOwnPatient: thread.exists,
            createdAt: now(),
          },
        });
      } else if (stored.data()?.report.reason !== reason) {
        throw new Refusal('alreadyReported');
      }
    });
    return null;
  },
);

export const listReports = handle(listReportsCall, ({db}) =>
  readAnonymousReports(reports(db)),
);

/** Moves one therapist's reports to the audit log, which keeps their reasons and not their authors. */
export async function resolveReports(
  context: Context,
  transaction: Transaction,
  open: QueryDocumentSnapshot<StoredReport>[],
  {verifier, outcome}: {verifier: User; outcome: ResolvedReports['outcome']},
): Promise<void> {
  const resolved = open.map(stored => stored.data().report);
  if (!resolved[0]) {
    return;
  }
  open.forEach(({ref}) => transaction.delete(ref));
  await audit(
    context,
    {
      action: 'reportsResolved',
      actorId: verifier.id,
      subjectId: resolved[0].therapistId,
      details: {
        outcome,
        reasons: resolved.map(({reason}) => reason),
        verifierName: verifier.displayName,
      },
    },
    transaction,
  );
}

/** Passes over a report that is no longer open. */
export const dismissReports = handle(
  dismissReportsCall,
  async (context, verifier, {therapistId, ids}) => {
    await context.db.runTransaction(async transaction => {
      const {docs} = await transaction.get(
        oldestOf(reportsOn(context.db, therapistId)),
      );
      const shown = docs.filter(stored =>
        ids.includes(stored.data().report.id),
      );
      await resolveReports(context, transaction, shown, {
        verifier,
        outcome: 'dismissed',
      });
    });
    return null;
  },
);
