import {applyRules} from './applyRules';
import {passagesOf} from './classifier/features';
import model from './classifier/model.json';
import {unpackWeight} from './classifier/packing';
import {riskiestOf, THRESHOLD} from './classifier/risk';
import {withoutPausing} from './withoutPausing';

/** The last sentences get a second look, without their context, so they must be plainer. */
const LAST_SENTENCES_THRESHOLD = THRESHOLD + 1;

const weightOf = (feature: number) => unpackWeight(model.weights, feature);

/** `detectCrisis` with a pause every few words, for a caller that must not hold up the screen. */
export function* detectCrisisInSteps(text: string): Generator<void, boolean> {
  const parts = yield* applyRules(text);
  yield;
  return parts.some(
    ({isSure, words, mentions}, at) =>
      isSure ||
      riskiestOf(passagesOf(words, mentions), weightOf).risk >
        (at === 0 ? THRESHOLD : LAST_SENTENCES_THRESHOLD),
  );
}

/** Whether a text, in any of the three languages or a mix, suggests that someone's life or safety is at risk. */
export const detectCrisis = (text: string): boolean =>
  withoutPausing(detectCrisisInSteps(text));
