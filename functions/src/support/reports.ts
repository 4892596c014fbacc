import {threadIdOf} from '../../../domain/messages/thread';
import {Refusal} from '../../../domain/refusal';
import {
  flagReplyCall,
  reportPatientCall,
} from '../../../domain/support/supportCase';
import {threads} from '../collections';
import {retryOnConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import {handle} from '../core/endpoint';
import {caseIdOf, draftCase, type Opening} from './openCase';
import {encryptText, findCase} from './storedCase';

/** What was sent last stands, so a patient can take a reply's text back. */
const report = (context: Context, opening: Opening) =>
  retryOnConflict(async () => {
    const {userId, subject, occasion, text} = opening;
    const id = caseIdOf(userId, subject.kind, occasion);
    const earlier = await findCase(context, id);
    await (earlier
      ? earlier.ref.update(
          {
            ...subject,
            encryptedText: encryptText(context, earlier.ref, text),
          },
          earlier.unchanged,
        )
      : (await draftCase(context, opening)).commit());
    return null;
  });

export const flagReply = handle(
  flagReplyCall,
  (context, patient, {replyId, reason, text}) =>
    report(context, {
      userId: patient.id,
      occasion: replyId,
      subject: {kind: 'flaggedReply', reason, aboutId: null},
      text,
    }),
);

export const reportPatient = handle(
  reportPatientCall,
  async (context, therapist, {reportId, patientId, reason, text}) => {
    const threadId = threadIdOf({therapistId: therapist.id, patientId});
    if (!(await threads(context.db).doc(threadId).get()).exists) {
      throw new Refusal('notFound');
    }
    return report(context, {
      userId: therapist.id,
      occasion: reportId,
      subject: {kind: 'reportedPatient', reason, aboutId: patientId},
      text,
    });
  },
);
