import {LANGUAGES, type Language} from '../../domain/core/language';
import type {Answers, Form} from '../../domain/core/forms/form';
import type {Context} from '../../functions/src/core/context';
import {storeScale} from '../../functions/src/record/scales/commands';
import {scaleFrom} from '../../functions/src/record/scales/scaleFrom';
import {
  SAMPLE_SCALES,
  sampleQuestionnaire,
  type SampleScale,
} from './questionnaires';

export const sampleScale = (id: SampleScale, language: Language) =>
  scaleFrom(JSON.stringify(sampleQuestionnaire(id, language)), []);

export async function seedScales({db}: Context) {
  for (const id of SAMPLE_SCALES) {
    for (const language of LANGUAGES) {
      await storeScale(db, sampleScale(id, language));
    }
  }
}

/** Spreads a total evenly over the questions that ask about no risk, and answers that one with 0. */
export function answersTotalling({questions}: Form, total: number): Answers {
  const count = questions.filter(
    ({options}) => !options?.some(({risk}) => risk),
  ).length;
  return Object.fromEntries(
    questions.map(({id, options}, at) => [
      id,
      options![at < count ? Math.ceil((total - at) / count) || 0 : 0]!.id,
    ]),
  );
}
