import {render, screen} from '@testing-library/react-native';
import {answersTotalling} from '../../dev/samples/scales';
import {coursesOf} from '../../domain/record/scales/course';
import {i18n} from '../../src/i18n';
import {CourseCard} from '../../src/screens/record/scales/CourseCard';
import {ScaleResult} from '../../src/screens/record/scales/ScaleResult';
import {answering, sampleForm} from '../support/questionnaires';

jest.mock('../../src/hooks/useFormat', () => ({
  capitalize: String,
  useFormat: () => ({language: 'en', date: at => `day ${at}`}),
}));
jest.mock('../../src/screens/record/scales/CourseChart', () => ({
  CourseChart: () => null,
}));
jest.mock('../../src/components/crisis/CrisisCard', () => ({
  CrisisCard: () => null,
}));
jest.mock('../../functions/src/record/scales/commands', () => ({}));

beforeAll(() => i18n.changeLanguage('en'));

const phq = sampleForm('phq-9');
const RISK = answering(phq, [1, 1, 1, 1, 1, 1, 1, 1, 1]);
const RISK_ALONE = answering(phq, {8: 1});
const steady = count => Array(count).fill(9);

/** One a day from day 1. Each is a total, or else the answers themselves. */
const sentOf = (results, form = phq) =>
  results.map((result, at) => ({
    form,
    answers:
      typeof result === 'number' ? answersTotalling(form, result) : result,
    sentAt: at + 1,
  }));

const RING = 'A ring marks a change of 5 points or more.';
const RED_DOT = 'A red dot marks a risk answer.';
const CUT = 'The chart shows only the last 10 totals.';

test.each([
  ['ten steady totals', steady(10), []],
  ['a change and a risk', [16, RISK], [`${RING} ${RED_DOT}`]],
  [
    'a risk with no total',
    [9, RISK_ALONE, 9],
    ['The risk answer of day 2 is not on the chart.'],
  ],
  [
    'a change and a risk that are too old to be drawn',
    [16, RISK, ...steady(10)],
    [
      'The risk answer of day 2 is not on the chart.',
      `${CUT} The change is measured from the total of 16 on day 1.`,
    ],
  ],
  [
    'risks both drawn and not',
    [RISK_ALONE, RISK, RISK_ALONE],
    [
      '2 risk answers are not on the chart. The latest is from day 3.',
      `The result of day 3 has no total: answers are missing. ${RED_DOT}`,
    ],
  ],
  [
    'a relapse',
    [16, 4, 10],
    [`The change is measured from the total of 4 on day 2. ${RING}`],
  ],
])('the sentences under a chart of %s', (_, results, sentences) => {
  render(<CourseCard course={coursesOf(sentOf(results))[0]} />);

  expect(screen.queryAllByText(/\.$/).map(({props}) => props.children)).toEqual(
    sentences,
  );
});

const showResult = (sent, isRefused = false) =>
  render(
    <ScaleResult filled={sent.at(-1)} sent={sent} isRefused={isRefused} />,
  );

test('a patient is told where their line begins', () => {
  const plainSum = {...phq, scaleId: 'sum-ours'};
  showResult(sentOf(steady(10), plainSum));
  expect(screen.getByText(/have gone since day 1\./)).toBeTruthy();
  expect(screen.queryByText(/only your last/)).toBeNull();

  showResult(sentOf(steady(12), plainSum));
  expect(screen.getByText(/have gone since day 3\./)).toBeTruthy();
  expect(screen.getByText(/only your last 10/)).toBeTruthy();
});

test('a patient does not wait for their therapist to see a risk answer that was refused', () => {
  showResult(sentOf([RISK]), true);
  expect(screen.getByText(/did not reach your therapist/)).toBeTruthy();
});
