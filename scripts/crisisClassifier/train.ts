import {createHash} from 'node:crypto';
import {applyRules} from '../../domain/safety/detection/applyRules';
import {
  FEATURES,
  passagesOf,
  type Passage,
} from '../../domain/safety/detection/classifier/features';
import {packWeight} from '../../domain/safety/detection/classifier/packing';
import {
  riskiestOf,
  scaleOf,
  THRESHOLD,
} from '../../domain/safety/detection/classifier/risk';
import {withoutPausing} from '../../domain/safety/detection/withoutPausing';
import type {Case, TrainingCases} from './cases';

const EPOCHS = 5;
const LEARNING_RATE = 0.6;
/** AdaGrad's starting sum, which damps a feature's first steps. */
const DAMPING = 0.005;
/** How far past the threshold a required case is pushed, to survive the packing's rounding. */
const MARGIN = 0.15;
const MOST_ROUNDS = 1000;

interface Example extends Case {
  passages: Passage[];
  isSure: boolean;
  /** Shuffles the cases in the same way at every run. */
  order: number;
}

function exampleOf({text, crisis}: Case): Example {
  const {isSure, words, mentions} = withoutPausing(applyRules(text))[0]!;
  const order = createHash('sha256').update(text).digest().readUInt32BE();
  return {text, crisis, passages: passagesOf(words, mentions), isSure, order};
}

/**
 * How far each feature leans to one label: its naive Bayes log ratio, unsigned.
 * It scales the feature's steps, so that words common to both stay near zero.
 */
function leaningsOf(examples: Example[]): Float64Array {
  const tally = (label: boolean) => {
    const labelled = examples.filter(({crisis}) => crisis === label);
    const counts = new Float64Array(FEATURES).fill(1);
    for (const {passages} of labelled) {
      const share = examples.length / 2 / labelled.length / passages.length;
      for (const passage of passages) {
        passage.forEach((_, feature) => (counts[feature]! += share));
      }
    }
    return counts;
  };
  const ordinary = tally(false);
  return tally(true).map((count, feature) =>
    Math.abs(Math.log(count / ordinary[feature]!)),
  );
}

/**
 * Fits a logistic regression to each case's riskiest passage by AdaGrad, goes
 * over the `required` cases until each comes out right, and packs the weights.
 */
export function train({required, others}: TrainingCases): string {
  const requiredExamples = required.map(exampleOf);
  const examples = [...requiredExamples, ...others.map(exampleOf)].sort(
    (a, b) => a.order - b.order,
  );
  const leanings = leaningsOf(examples);
  const weights = new Float64Array(FEATURES);
  const squares = new Float64Array(FEATURES).fill(DAMPING);
  const weightOf = (feature: number) => weights[feature]!;

  function learn({passages, crisis}: Example) {
    const {passage, risk} = riskiestOf(passages, weightOf);
    const error = 1 / (1 + Math.exp(-risk)) - Number(crisis);
    const scaledError = error * scaleOf(passage);
    passage.forEach((value, feature) => {
      const gradient = scaledError * value;
      squares[feature]! += gradient * gradient;
      weights[feature]! -=
        (LEARNING_RATE * leanings[feature]! * gradient) /
        Math.sqrt(squares[feature]!);
    });
  }

  function isUnlearnt({passages, crisis, isSure}: Example) {
    const above = riskiestOf(passages, weightOf).risk - THRESHOLD;
    return !isSure && (crisis ? above : -above) < MARGIN;
  }

  for (let epoch = 0; epoch < EPOCHS; epoch += 1) {
    examples.forEach(learn);
  }
  for (let round = 0; round < MOST_ROUNDS; round += 1) {
    const unlearnt = requiredExamples.filter(isUnlearnt);
    if (unlearnt.length === 0) {
      return Array.from(weights, packWeight).join('');
    }
    unlearnt.forEach(learn);
  }
  const texts = requiredExamples.filter(isUnlearnt).map(({text}) => text);
  throw new Error(`These cases cannot be learnt:\n${texts.join('\n')}`);
}
