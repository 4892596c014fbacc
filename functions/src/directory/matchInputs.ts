import type {Firestore} from 'firebase-admin/firestore';
import {
  questionnaireAnswersSchema,
  type QuestionnaireAnswers,
} from '../../../domain/directory/matching/questionnaire';
import {isBlocked} from '../../../domain/messages/thread';
import {questionnaireResponses, threads} from '../collections';

/** The patient wrote it, and the security rules do not know the specialties, so it is checked here. */
export async function readResponse(
  db: Firestore,
  patientId: string,
): Promise<{answers: QuestionnaireAnswers; answeredAt: number} | undefined> {
  const response = (
    await questionnaireResponses(db).doc(patientId).get()
  ).data();
  const answers = questionnaireAnswersSchema.safeParse(response?.answers).data;
  return response && answers && {answers, answeredAt: response.completedAt};
}

/**
 * The therapists whose thread the patient has closed, or who blocked it. They
 * are not suggested again.
 */
export async function readFormerTherapists(
  db: Firestore,
  patientId: string,
): Promise<string[]> {
  const {docs} = await threads(db).where('patientId', '==', patientId).get();
  return docs
    .map(thread => thread.data())
    .filter(thread => thread.endedAt || isBlocked(thread))
    .map(({therapistId}) => therapistId);
}
