import type {Firestore} from 'firebase-admin/firestore';
import type {KeptMatches} from '../../../domain/matching/matches';
import {
  answersSchema,
  type Answers,
  type QuestionnaireResponse,
} from '../../../domain/matching/questionnaire';
import {defineCollection} from '../core/collection';

export const keptMatches = defineCollection<KeptMatches>('matches');
export const responses = defineCollection<QuestionnaireResponse>(
  'questionnaireResponses',
);

export async function readAnswers(
  db: Firestore,
  patientId: string,
): Promise<Answers | undefined> {
  const response = await responses(db).doc(patientId).get();
  return answersSchema.safeParse(response.data()?.answers).data;
}
