import type {Firestore} from 'firebase-admin/firestore';
import type {KeptMatches} from '../../../../domain/directory/matching/matches';
import {
  answersSchema,
  type Answers,
  type QuestionnaireResponse,
} from '../../../../domain/directory/matching/questionnaire';
import {defineCollection} from '../../core/collection';

export const keptMatches = defineCollection<KeptMatches>('matches');
export const responses = defineCollection<QuestionnaireResponse>(
  'questionnaireResponses',
);

/** The patient wrote it, and the security rules do not know the specialties, so it is checked here. */
export async function readResponse(
  db: Firestore,
  patientId: string,
): Promise<{answers: Answers; answeredAt: number} | undefined> {
  const response = (await responses(db).doc(patientId).get()).data();
  const answers = answersSchema.safeParse(response?.answers).data;
  return response && answers && {answers, answeredAt: response.completedAt};
}
