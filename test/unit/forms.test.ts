import fc from 'fast-check';
import {formatDate} from '../../domain/core/formatTime';
import {dateOfDay} from '../../domain/core/time';
import {readAnswers, wordAnswers} from '../../domain/core/forms/answers';
import {QUESTION_TYPES, withoutPrivate} from '../../domain/core/forms/form';
import {optionsFrom, readQuestions} from '../../domain/core/forms/ownQuestions';
import {ageOn, readDate} from '../../domain/core/forms/typedDate';

const RESPONDENT = {home: 'CO', today: '2027-01-09'};
const options = optionsFrom('Uno\nDos\nTres');

function read(question, typed) {
  const {answers, problems} = readAnswers(
    [{id: 'q', text: '', ...question}],
    {q: typed},
    RESPONDENT,
  );
  return answers.q ?? problems.q?.problem;
}

test.each([
  ['birthDate', '14/03/1995', '1995-03-14'],
  ['birthDate', '4-3-95', '1995-03-04'],
  ['birthDate', '04031995', '1995-03-04'],
  ['birthDate', '040305', '2005-03-04'],
  ['birthDate', '19951203', '1995-12-03'],
  ['birthDate', '20011203', '2001-12-03'],
  ['birthDate', '1995-03-04', '1995-03-04'],
  ['birthDate', '3/14/1995', '1995-03-14'],
  ['birthDate', '1º de março de 1995', '1995-03-01'],
  ['birthDate', '14 de Setiembre del 95', '1995-09-14'],
  ['birthDate', 'March 4th, 1995', '1995-03-04'],
  ['birthDate', '29/02/1995', 'date'],
  ['birthDate', 'marzo 1995', 'date'],
  ['birthDate', '14/03/995', 'date'],
  ['birthDate', '14/03/2026', 'birthDate'],
  ['date', '1/2/28', '2028-02-01'],
  ['document', ' 1.020.456.789\u200b', '1.020.456.789'],
  ['document', '12345678–z', '12345678-Z'],
  ['document', 'mora950314mdfrrc09', 'MORA950314MDFRRC09'],
  ['document', 'no sé', 'document'],
  ['phone', 'Cel. (300) 123-4567', '+57 300 1234567'],
  ['phone', '300 12', 'phone'],
  ['number', '7,5', '7.5'],
  ['number', '1.500', 'number'],
  ['line', ' dos\n líneas ', 'dos líneas'],
  ['line', '😀'.repeat(201), 'tooLong'],
  ['text', ' dos\nlíneas ', 'dos\nlíneas'],
])('a %s typed as %j gives %j', (type, typed, kept) => {
  expect(read({type}, typed)).toBe(kept);
});

test('a choice keeps only options that were offered', () => {
  expect(read({options}, '2')).toBe('2');
  expect(read({options, required: true}, '9')).toBe('required');
  expect(read({options, type: 'choices'}, ['3', '9', '1'])).toEqual(['1', '3']);
});

test('a blank answer is left out, and a number keeps to its range', () => {
  expect(read({}, ' \u200b')).toBeUndefined();
  expect(read({type: 'number', range: {min: 0, max: 10}}, '11')).toBe('range');
});

test('any date reads back from how the app shows it', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -20_000, max: 25_000}).map(dateOfDay),
      fc.constantFrom('es', 'en', 'pt'),
      (date, language) =>
        readDate(formatDate(date, 'withYear', language), 2027) === date,
    ),
    {seed: 18},
  );
});

test('reading an answer twice changes nothing', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...QUESTION_TYPES),
      fc.oneof(fc.string({unit: 'binary'}), fc.stringMatching(/^[\d/ ,]+$/)),
      (type, q) => {
        const questions = [{id: 'q', text: '', type}];
        const {answers} = readAnswers(questions, {q}, RESPONDENT);
        expect(readAnswers(questions, answers, RESPONDENT)).toEqual({
          answers,
          problems: {},
        });
      },
    ),
    {seed: 18, numRuns: 500},
  );
});

test('an age goes up on the birthday', () => {
  expect(ageOn('2027-03-13', '1995-03-14')).toBe(31);
  expect(ageOn('2027-03-14', '1995-03-14')).toBe(32);
});

test('a patient’s copy has neither private nor skipped questions', () => {
  const questions = [
    {id: 'a', text: 'A', options, section: 'Uno'},
    {id: 'b', text: 'B', section: 'Dos'},
    {id: 'c', text: 'C', private: true},
  ];
  const copy = withoutPrivate({
    form: {id: 'form', title: '', questions},
    answers: {a: '3', c: 'Impresión'},
  });

  expect(copy.answers).toEqual({a: '3'});
  expect(wordAnswers(copy, 'es')).toEqual([
    {title: 'Uno', lines: [{question: questions[0], answer: 'Tres'}]},
  ]);
});

test('a therapist’s questions are tidied, and each fault is named', () => {
  const {questions, problems} = readQuestions([
    {id: 'a', text: ' A ', type: 'choice', options: optionsFrom('Sí\n\n No')},
    {id: 'b', text: 'B', type: 'line', options},
    {id: 'c', text: ' ', type: 'text'},
    {id: 'd', text: 'D', type: 'choices'},
    {id: 'e', text: 'E', type: 'choice', options: optionsFrom('Sí\nsi')},
  ]);

  expect(questions[0].options.map(({label}) => label)).toEqual(['Sí', 'No']);
  expect(questions[1]).toEqual({id: 'b', text: 'B', type: 'line'});
  expect(problems).toEqual([
    undefined,
    undefined,
    'textMissing',
    'fewOptions',
    'sameOptions',
  ]);
});
