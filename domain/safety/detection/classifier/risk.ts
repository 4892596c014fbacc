import type {Passage} from './features';

/** The risk above which help is offered. Lowering it catches more, with more false alarms. */
export const THRESHOLD = 0.1;

/** Fixed and not learnt, so that words which the classifier has never met raise no alarm. */
const BIAS = -3;
/** Keeps a text of a word or two from being scaled up without limit. */
const PADDING = 30;

/** What a passage's values are multiplied by, so that short and long ones compare. */
export const scaleOf = (passage: Passage): number =>
  1 / Math.sqrt(passage.size + PADDING);

/** The most alarming passage of a text, and the text's risk in log-odds. */
export function riskiestOf(
  passages: Passage[],
  weightOf: (feature: number) => number,
): {passage: Passage; risk: number} {
  const scores = passages.map(passage => {
    let sum = 0;
    passage.forEach((value, feature) => (sum += value * weightOf(feature)));
    return sum * scaleOf(passage);
  });
  const highest = Math.max(...scores);
  return {
    passage: passages[scores.indexOf(highest)]!,
    // Each further passage is one more chance of a false alarm.
    risk: BIAS + highest - Math.log(passages.length),
  };
}
