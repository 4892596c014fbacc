import {z} from 'zod';
import {bandSchema} from '../bands';
import {languageSchema} from '../../core/language';
import {
  GENDERS,
  SPECIALTIES,
  specialtySchema,
  type Specialty,
} from '../listing';

export const SCALE = [1, 2, 3, 4, 5] as const;
export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'any'] as const;

/**
 * The nine answers that are stored. The tenth, on thoughts of self-harm, has no
 * field here or in the security rules: it never leaves the screen that asks it.
 */
export const questionnaireAnswersSchema = z.strictObject({
  /** 1 is the worst mood and sleep, and the least anxiety. */
  mood: z.literal(SCALE),
  anxiety: z.literal(SCALE),
  sleep: z.literal(SCALE),
  mainConcern: specialtySchema,
  secondConcern: z.enum([...SPECIALTIES, 'none']),
  gender: z.enum([...GENDERS, 'any']),
  language: languageSchema,
  budget: bandSchema,
  timeOfDay: z.enum(TIMES_OF_DAY),
});
export type QuestionnaireAnswers = z.infer<typeof questionnaireAnswersSchema>;

/** `questionnaireResponses/{patientId}`. Taking it again replaces it. */
export interface QuestionnaireResponse {
  patientId: string;
  answers: QuestionnaireAnswers;
  moodScore: number;
  primarySpecialty: Specialty;
  completedAt: number;
}

export const responseOf = (
  patientId: string,
  answers: QuestionnaireAnswers,
  completedAt: number,
): QuestionnaireResponse => ({
  patientId,
  answers,
  moodScore: answers.mood,
  primarySpecialty: answers.mainConcern,
  completedAt,
});
