import {responseOf} from '../../domain/directory/matching/questionnaire';
import {questionnaireResponses} from '../../functions/src/collections';

/** A patient whom a default test therapist suits in full. */
export const ANSWERS = {
  mood: 3,
  anxiety: 3,
  sleep: 3,
  mainConcern: 'anxiety',
  secondConcern: 'none',
  gender: 'any',
  language: 'es',
  budget: 2,
  timeOfDay: 'any',
};

/** Stores a questionnaire as the patient's phone would. */
export const saveAnswers = ({db, now}, patient, answers = {}) =>
  questionnaireResponses(db)
    .doc(patient.id)
    .set(responseOf(patient.id, {...ANSWERS, ...answers}, now()));
