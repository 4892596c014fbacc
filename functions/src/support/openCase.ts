import {createHash} from 'node:crypto';
import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {threadIdOf} from '../../../domain/messages/thread';
import {Refusal} from '../../../domain/refusal';
import {
  flagReplyCall,
  reportPatientCall,
  type CaseSubject,
} from '../../../domain/support/supportCase';
import {supportCases, threads} from '../collections';
import type {Context} from '../core/context';
import {decrypt, encrypt} from '../core/encryption';
import {handle} from '../core/endpoint';
import {unlessDamaged} from '../core/failures';

/** Null when no server key opens it. */
export function caseTextOf({settings}: Context, stored: DocumentSnapshot) {
  const {path} = stored.ref;
  const [text = null] = unlessDamaged(path, () =>
    decrypt(settings, path, stored.get('encryptedText')).toString(),
  );
  return text;
}

/** A person has one case for each `occasion`, and what they sent last stands. */
async function openCase(
  {db, now, settings}: Context,
  {userId, occasion, text}: Record<'userId' | 'occasion' | 'text', string>,
  subject: CaseSubject,
): Promise<null> {
  const id = createHash('sha256')
    .update([userId, subject.kind, occasion].join('/'))
    .digest('hex')
    .slice(0, 20);
  const reference = supportCases(db).doc(id);
  await reference.set({
    ...subject,
    id,
    userId,
    status: 'open',
    createdAt: now(),
    closedAt: null,
    encryptedText: encrypt(settings, reference.path, Buffer.from(text)),
    announced: false,
  });
  return null;
}

export const flagReply = handle(
  flagReplyCall,
  (context, patient, {replyId, reason, text}) =>
    openCase(
      context,
      {userId: patient.id, occasion: replyId, text},
      {kind: 'flaggedReply', reason, aboutId: null},
    ),
);

export const reportPatient = handle(
  reportPatientCall,
  async (context, therapist, {reportId, patientId, reason, text}) => {
    const threadId = threadIdOf({therapistId: therapist.id, patientId});
    if (!(await threads(context.db).doc(threadId).get()).exists) {
      throw new Refusal('notFound');
    }
    return openCase(
      context,
      {userId: therapist.id, occasion: reportId, text},
      {kind: 'reportedPatient', reason, aboutId: patientId},
    );
  },
);
