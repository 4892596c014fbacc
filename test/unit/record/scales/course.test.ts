import {sampleNote} from '../../../../dev/samples/notes';
import {answersTotalling} from '../../../../dev/samples/scales';
import {DAY} from '../../../../domain/core/time';
import {basisOf, summaryOf} from '../../../../domain/record/summary';
import {coursesOf, trendOf} from '../../../../domain/record/scales/course';
import {
  INSTRUMENTS,
  bandOf,
} from '../../../../domain/record/scales/instruments';
import {scoreAnswers} from '../../../../domain/record/scales/score';
import {
  answering,
  choice,
  questionnaire,
  read,
  sampleForm,
} from '../../../support/questionnaires';

const [gad, phq] = [sampleForm('gad-7'), sampleForm('phq-9')];

const sentWith = (form, totals) =>
  totals.map((total, sentAt) => ({
    form,
    answers: total === null ? {} : answersTotalling(form, total),
    sentAt,
  }));
const courseOf = (form, totals) => coursesOf(sentWith(form, totals))[0];

test('an answer that is missing, unknown or double gives no total, and a risk answer is still a risk', () => {
  const answers = answering(phq, [0, 0, 0, 0, 0, 0, 0, 0, 1]);
  expect(scoreAnswers(phq, answers)).toEqual({total: 1, risk: true});
  for (const first of [undefined, '', 'other', ['option-0', 'option-1']]) {
    expect(scoreAnswers(phq, {...answers, 'item-1': first})).toEqual({
      total: null,
      risk: true,
    });
  }
  expect(scoreAnswers({questions: []}, {})).toEqual({total: null, risk: false});
});

test('decimal weights add up without noise', () => {
  const form = read(
    questionnaire([choice('a', {}, [0.1]), choice('b', {}, [0.2])]),
  );
  expect(scoreAnswers(form, answering(form, [0, 0])).total).toBe(0.3);
});

test('bands start where the instruments say', () => {
  const startsOf = (instrument, most) =>
    [...Array(most + 1).keys()].filter(
      total => bandOf(instrument, total) !== bandOf(instrument, total - 1),
    );
  expect(startsOf(INSTRUMENTS[0], 27)).toEqual([0, 5, 10, 15, 20]);
  expect(startsOf(INSTRUMENTS[1], 21)).toEqual([0, 5, 10, 15]);
});

test.each([
  ['slow', gad, [16, 15, 12, 9, 8], [0, 0, 16, 0, 12]],
  ['sudden', gad, [16, 13, 17], [0, 0, 13]],
  ['across a gap', gad, [16, null, 12], [0, 0, 16]],
  ['of 5, not 4, in PHQ-9', phq, [16, 12, 11], [0, 0, 16]],
])('a change counts when it is %s', (_, form, totals, from) => {
  expect(
    courseOf(form, totals).measurements.map(one => one.changedFrom?.total ?? 0),
  ).toEqual(from);
});

test.each([
  [[8], [undefined, 8, undefined]],
  [
    [16, 15, 12, 9, 8, null],
    [16, 8, 'fell'],
  ],
  [
    [16, 4, 10],
    [4, 10, 'rose'],
  ],
  [
    [10, 13],
    [10, 13, undefined],
  ],
])('the trend of %j is %j', (totals, expected) => {
  const {from, to, moved} = trendOf(courseOf(gad, totals));
  expect([from?.total, to.total, moved]).toEqual(expected);
});

test('a scale’s languages share a course, and another range or a worksheet does not', () => {
  const own = weights => read(questionnaire([choice('a', {}, weights)]));
  const courses = coursesOf([
    ...sentWith(gad, [3]),
    ...sentWith(sampleForm('gad-7', 'pt'), [5]),
    ...sentWith(own([0, 1, 2, 3]), [0, 3]),
    ...sentWith(own([0, 1]), [1]),
    {form: {id: 'diary', questions: []}, answers: {}, sentAt: 9},
  ]);
  expect(courses.map(one => [one.name, one.measurements.length])).toEqual([
    ['Our scale', 2],
    ['GAD-7', 2],
    ['Our scale', 1],
  ]);
  expect(trendOf(courses[0]).moved).toBeUndefined();
});

test('a risk answer stays marked in the record until a note on a later session looks at risk', () => {
  const answer = (sentAt, risk) => ({
    at: sentAt,
    content: {
      kind: 'answer',
      form: phq,
      answers: {'item-9': `option-${risk}`},
      sentAt,
    },
  });
  const note = (at, answers, sessionEnd?) => ({
    at,
    content: {...sampleNote('progress', answers), sessionEnd},
  });
  const isMarked = (...later) => {
    const entries = [...later, answer(10, 2)];
    const {riskAnswer} = summaryOf(entries);
    expect(summaryOf(basisOf(entries)).riskAnswer).toBe(riskAnswer);
    return !!riskAnswer;
  };

  expect(isMarked(answer(20, 0))).toBe(true);
  expect(isMarked(note(20, {plan: 'Seguir'}))).toBe(true);
  expect(isMarked(note(20, {signs: 'absent'}, 5))).toBe(true);
  expect(isMarked(note(20, {signs: 'absent'}))).toBe(false);
});

test('a total stands when it was answered, unless the clock was wrong', () => {
  const timesOf = (...doneDays) =>
    coursesOf(
      doneDays.map((day, at) => ({
        form: gad,
        answers: {},
        sentAt: (100 + at) * DAY,
        doneAt: day && day * DAY,
      })),
    )[0].measurements.map(({at}) => at / DAY);

  expect(timesOf(undefined, 96)).toEqual([96, 100]);
  expect(timesOf(400, 1)).toEqual([100, 101]);
});
