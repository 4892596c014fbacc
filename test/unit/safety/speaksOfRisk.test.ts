import {detectInBackground} from '../../../src/services/safety/detectInBackground';
import {
  questionsWithRisk,
  speaksOfRisk,
} from '../../../src/services/safety/speaksOfRisk';

jest.mock('../../../src/services/safety/detectInBackground', () => ({
  detectInBackground: jest.fn(
    jest.requireActual('../../../src/services/safety/detectInBackground')
      .detectInBackground,
  ),
}));

const answers = {
  situation: 'Discutí con mi hermana.',
  thought: 'Me quiero morir.',
  against: 'Luego me llamó.',
  alternative: 'Ya no quiero vivir.',
};

afterEach(() => jest.clearAllMocks());

test('names every answer that may speak of a risk', async () => {
  expect(await questionsWithRisk(answers)).toEqual(['thought', 'alternative']);
});

test('a form is read only as far as its first such answer', async () => {
  expect(await speaksOfRisk(answers)).toBe(true);
  expect(jest.mocked(detectInBackground).mock.calls).toEqual([
    [answers.situation],
    [answers.thought],
  ]);
  expect(await speaksOfRisk({situation: answers.situation})).toBe(false);
});
