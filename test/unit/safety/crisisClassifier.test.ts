import fc from 'fast-check';
import {
  FEATURES,
  passagesOf,
} from '../../../domain/safety/detection/classifier/features';
import model from '../../../domain/safety/detection/classifier/model.json';
import {
  packWeight,
  unpackWeight,
} from '../../../domain/safety/detection/classifier/packing';
import {
  riskiestOf,
  THRESHOLD,
} from '../../../domain/safety/detection/classifier/risk';
import {wordsOf} from '../../../domain/safety/detection/words';
import {digestOf, trainingCases} from '../../../scripts/crisisClassifier/cases';
import {train} from '../../../scripts/crisisClassifier/train';

const riskOf = (text, weights) =>
  riskiestOf(passagesOf(wordsOf(text), []), feature =>
    unpackWeight(weights, feature),
  ).risk;

const required = [
  {text: 'purple elephants', crisis: true},
  {text: 'yellow giraffes', crisis: false},
];
const others = [
  {text: 'some elephants today', crisis: true},
  {text: 'some giraffes today', crisis: false},
];

test('npm run train:crisis has been run since the cases changed', () => {
  expect(model.trainedOn).toBe(digestOf(trainingCases()));
  expect(model.weights).toHaveLength(FEATURES);
});

test('training learns what tells the labels apart, in any order of cases', () => {
  const weights = train({required, others});
  expect(riskOf('purple elephants', weights)).toBeGreaterThan(THRESHOLD);
  expect(riskOf('yellow giraffes', weights)).toBeLessThan(THRESHOLD);
  expect(riskOf('unknown words', weights)).toBeLessThan(THRESHOLD);
  expect(riskOf('elephnts', weights)).toBeGreaterThan(
    riskOf('unknown', weights),
  );
  expect(train({required, others: [...others].reverse()})).toBe(weights);
});

test('training names the required cases that contradict each other', () => {
  const contradiction = {text: 'Purple elephants', crisis: false};
  expect(() => train({required: [...required, contradiction], others})).toThrow(
    contradiction.text,
  );
});

test('length alone adds no risk', () => {
  const line = 'Me siento triste y muy cansada de todo el trabajo. ';
  expect(riskOf(line.repeat(100), model.weights)).toBeLessThan(
    riskOf(line.repeat(3), model.weights),
  );
});

test('a weight is packed into one printable character, and comes back close', () => {
  fc.assert(
    fc.property(fc.integer({min: -2000, max: 2000}), hundredths => {
      const weight = hundredths / 100;
      const packed = packWeight(weight);
      expect(packed).toMatch(/^[ -~]$/);
      expect(Math.abs(unpackWeight(packed, 0) - weight)).toBeLessThan(
        0.1 + Math.abs(weight) / 20,
      );
    }),
    {seed: 6},
  );
});
