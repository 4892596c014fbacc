import {threadIdOf} from '../../../../domain/messages/thread';
import {Refusal} from '../../../../domain/refusal';
import {
  flagReplyCall,
  reportPatientCall,
} from '../../../../domain/support/cases/calls';
import {threads} from '../../collections';
import {retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {handle} from '../../core/endpoint';
import {caseIdOf, draftCase, type Opening} from './openCase';
import {
  decryptText,
  encryptText,
  findCase,
  type CaseSnapshot,
} from './storedCase';

/** The cases that one occasion has had, in order, and the occasion of the next. */
async function casesSoFar(
  context: Context,
  {userId, subject, occasion}: Opening,
) {
  const earlier: CaseSnapshot[] = [];
  for (let next = occasion; ; next = `${occasion}/${earlier.length}`) {
    const found = await findCase(context, caseIdOf(userId, subject.kind, next));
    if (!found) {
      return {earlier, next};
    }
    earlier.push(found);
  }
}

/**
 * What was sent last stands, so a patient can take a reply's text back. Nobody
 * reads a closed case, so a new text opens another.
 */
const report = (context: Context, opening: Opening) =>
  retryOnConflict(async () => {
    const {subject, text} = opening;
    const {earlier, next} = await casesSoFar(context, opening);
    const last = earlier.at(-1);
    const isNew =
      !last ||
      (last.found.status === 'closed' &&
        text !== '' &&
        text !== decryptText(context, last.ref, last.found.encryptedText));
    if (isNew) {
      await (await draftCase(context, {...opening, occasion: next})).commit();
      return null;
    }
    const batch = context.db.batch();
    for (const {ref, unchanged} of text ? [last] : earlier) {
      const encryptedText = encryptText(context, ref, text);
      batch.update(ref, {...subject, encryptedText}, unchanged);
    }
    await batch.commit();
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
