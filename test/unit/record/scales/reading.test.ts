import fc from 'fast-check';
import {readFhirQuestionnaire, scoreAnswers} from '../../../../domain';
import {readScale} from '../../../../domain/record/scales/fhir/readQuestionnaire';
import {INSTRUMENTS} from '../../../../domain/record/scales/instruments';
import {
  FHIR,
  answering,
  choice,
  coded,
  questionnaire,
  read,
  totalBy,
  variables,
  weighing,
} from '../../../support/questionnaires';

const [PHQ, GAD] = INSTRUMENTS.map(({itemCodes}) => itemCodes);
const itemsOf = codes => codes.map((code, at) => choice(`q${at}`, coded(code)));
const highest = form => scoreAnswers(form, answering(form, Array(30).fill(3)));

test('a damaged file is read or refused with a cause, and never crashes the reader', () => {
  const whole = questionnaire([...itemsOf(GAD.slice(0, 2)), totalBy('%a')], {
    ...variables({a: '%resource.item.answer.value.weight().sum()'}),
  });
  const outcomes = new Set();
  fc.assert(
    fc.property(fc.nat(90), fc.jsonValue({maxDepth: 2}), (place, junk) => {
      let seen = 0;
      const text = JSON.stringify(whole, (_, value) =>
        seen++ === place ? junk : value,
      );
      try {
        outcomes.add(typeof readFhirQuestionnaire(text).scaleId);
      } catch (failure) {
        outcomes.add(failure.name);
      }
    }),
    {seed: 21, numRuns: 600},
  );
  expect([...outcomes].sort()).toEqual(['UnfitScale', 'string']);
});

test('text becomes instructions, headings and hints, and a total’s help is left out', () => {
  const display = (text, more?) => ({type: 'display', text, ...more});
  const xhtml = [
    {url: `${FHIR}/rendering-xhtml`, valueString: '<p>You &amp; yours</p>'},
  ];
  const form = read(
    questionnaire([
      display(undefined, {_text: {extension: xhtml}}),
      {type: 'group', text: 'At home', item: [choice('a')]},
      display('At work'),
      choice('b', {item: [display('Paid or not')]}),
      {linkId: 'more', type: 'text', text: 'Anything else?'},
      {linkId: 'score', type: 'integer', item: [display('Over 4 is bad')]},
      display('Add the boxes'),
    ]),
  );
  expect(form.text).toBe('You & yours');
  expect(form.questions).toMatchObject([
    {id: 'a', section: 'At home'},
    {id: 'b', section: 'At work', hint: 'Paid or not'},
    {id: 'more', type: 'text'},
  ]);
  expect(JSON.stringify(form)).not.toMatch(/is bad|boxes/);
  expect(highest(form).total).toBe(6);
});

test('an instrument is known by its items, and part of one is a plain sum that keeps its risk', () => {
  const scored = (items, more?) => {
    const form = read(questionnaire(items, more));
    return [form.scaleId, ...Object.values(highest(form))];
  };
  const uncoded = PHQ.map((_, at) => choice(`q${at}`));

  expect(scored([...itemsOf(PHQ), choice('z')])).toEqual(['phq-9', 27, true]);
  expect(scored(itemsOf(GAD), coded('44249-1'))).toEqual(['gad-7', 21, false]);
  expect(scored(itemsOf(PHQ.slice(0, 8)))).toEqual([
    'sum-our-scale',
    24,
    false,
  ]);
  expect(scored(itemsOf(PHQ.slice(7)))).toEqual(['sum-our-scale', 6, true]);
  expect(scored(uncoded, coded('44249-1'))).toEqual(['sum-44249-1', 27, true]);
  expect(scored(uncoded.slice(2), {title: 'GAD-7'})[0]).toBe('sum-gad-7');
});

test('an instrument’s options may lack weights if LOINC’s codes or their numbers give them', () => {
  for (const answerOption of [
    ['LA6571-9', 'LA6568-5', 'LA18938-3', 'LA6569-3'].map(code => ({
      valueCoding: {code, display: code},
    })),
    [3, 0, 2, 1].map(valueInteger => ({valueInteger})),
  ]) {
    const form = read(
      questionnaire(itemsOf(GAD).map(item => ({...item, answerOption}))),
    );
    const answers = answering(form, [0, 0, 1, 2, 3, 3, 3]);
    expect(scoreAnswers(form, answers).total).toBe(11);
  }
});

const weightOf = id =>
  `%resource.item.where(linkId = '${id}').answer.valueCoding.extension('${FHIR}/ordinalValue').value`;
const SUM = '.answer.value.weight().sum()';
const ALL = `%resource.item.where(linkId.matches('^(q.|z)$'))`;
const threeWith = expression =>
  questionnaire(
    [choice('q1'), choice('q2'), choice('z'), totalBy(expression)],
    variables({
      a: weightOf('q1'),
      b: weightOf('q2'),
      c: weightOf('z'),
      d: '%d',
      any: '%a.exists() or %b.exists() or %c.exists()',
      count: `${ALL}.where(answer.exists()).count()`,
    }),
  );

test.each([
  ['%resource.answers().value.ordinal().sum()', 9],
  [`%resource.item.where(linkId != 'sum')${SUM}`, 9],
  [`%resource.repeat(item).where(linkId in ('q1' | 'q2' | 'z'))${SUM}`, 9],
  ['(%a + %b\n + %c).toInteger()', 9],
  ['iif(%a.exists() or %b.exists(), iif(%a.exists(), %a, 0) + %b + %c, {})', 9],
  [`%resource.item.where(linkId.startsWith('q'))${SUM}`, 6],
  [`%resource.item.where(linkId.matches('^q[12]$'))${SUM}`, 6],
])('the total %s is a plain sum', (expression, total) => {
  expect(highest(read(threeWith(expression))).total).toBe(total);
});

test.each([
  `%resource.item${SUM} * 4`,
  '(%a + %b + %c) / 3',
  '%a + %b + %c + 1',
  '%a + %a + %b + %c',
  '%a + (3 - %b) + %c',
  '%a + %c',
  '%resource.item.answer.value.weight().max()',
  '%resource.item.answer.value.weight().first().sum()',
  `%resource.item.where(linkId != 'group')${SUM}`,
  '%d',
])('the total %s is refused', expression => {
  expect(() => read(threeWith(expression))).toThrow('one plain sum');
});

const answerTo = id => `%resource.item.where(linkId = '${id}').answer`;

test.each([
  'iif(%any, %a + %b + %c, {})',
  'iif(%count >= 2, %a + %b + %c, 0)',
  'iif(%count < 3, null, %a + %b + %c)',
  `iif(${ALL}.answer.count() = 3, ${ALL}${SUM})`,
  `iif((%a.exists() and %b.empty().not()) or %a > 1, %a + %b + %c, {})`,
  `iif(${answerTo('q1')}.empty(), 0, %a) + %b + iif(%c.exists(), %c, 0)`,
])('the total %s is given once every question is answered', expression => {
  expect(highest(read(threeWith(expression))).total).toBe(9);
});

test.each([
  'iif(%a > 1, %a + %b + %c, {})',
  'iif(%a > 1, %a, 0) + %b + %c',
  'iif(%any and %a > 1, %a + %b + %c)',
  'iif(%any.not(), %a + %b + %c, {})',
  'iif(%a.exists() xor %b.exists(), %a + %b + %c, {})',
  'iif((%a.exists()) xor (%b.exists()), %a + %b + %c, {})',
  'iif(%a.exists() or %b.exists() xor %c.exists(), %a + %b + %c, {})',
  'iif(%a.exists() or %b.exists() implies %c > 1, %a + %b + %c, {})',
  'iif(%count > 3, %a + %b + %c, null)',
  'iif(%count = 2, %a + %b + %c, {})',
  'iif(%d, %a + %b + %c, {})',
  'iif(%d > 0, %a + %b + %c, {})',
  "iif(%patient.gender = 'male', %a + %b + %c, {})",
  `iif(${answerTo('q1')}.valueCoding.code != 'o0', %a + %b + %c, {})`,
  `iif(${answerTo('other')}.exists(), %a + %b + %c, {})`,
  // The closing question is no part of these, so it may be skipped.
  'iif(%c.exists(), %a + %b, {})',
  'iif(%count = 3, %a + %b, {})',
])('the total %s is refused for its condition', expression => {
  expect(() => read(threeWith(expression))).toThrow('depends on a condition');
});

const gadWith = first =>
  questionnaire([{...first, ...coded(GAD[0])}, ...itemsOf(GAD).slice(1)]);
const one = (more, weights?) => questionnaire([choice('a', more, weights)]);
const inSet = compose =>
  questionnaire([choice('a', {answerOption: [], answerValueSet: '#set'})], {
    contained: compose ? [{resourceType: 'ValueSet', id: 'set', compose}] : [],
  });
const optionCoded = (code, more?) => ({
  answerOption: [{valueCoding: {code, display: code, ...more}, ...weighing(1)}],
});

test.each([
  ['no resourceType', {item: []}],
  ['a Patient, not', {resourceType: 'Patient'}],
  ['with 0 Questionnaires', {resourceType: 'Bundle'}],
  ['at item.0.repeats', one({repeats: 'yes'})],
  ['no questions', questionnaire([])],
  ['modifierExtension', one({modifierExtension: []})],
  ['Two items have the linkId a', questionnaire([choice('a'), choice('a')])],
  ['No option has a weight', one({}, [null, null])],
  ['option o1 of item a has no weight', one({}, [0, null])],
  ['two weights, 1 and 2', one(optionCoded('x', weighing(2, 'itemWeight')))],
  ['more than once', one({repeats: true})],
  ['outside its options', one({type: 'open-choice'})],
  ['enableWhen', one({enableWhen: [{question: 'b'}]})],
  [
    '(sum) is given only on a condition',
    questionnaire([
      choice('a'),
      {...totalBy(weightOf('a')), enableWhen: [{question: 'a'}]},
    ]),
  ],
  ['has no text', one({text: ' '})],
  ['lowest weight is not 0', one(coded('44260-8'), [1, 2])],
  ['#set, which is not in the file', inSet(null)],
  ['does not list', inSet({include: [{system: 'http://loinc.org'}]})],
  ['scale: b', questionnaire([choice('a'), choice('b', {}, [null])])],
  ['text/cql', questionnaire([choice('a'), totalBy('Sum', 'text/cql')])],
  ['weighs them 0, 1, 2, 3', gadWith(choice('a', {}, [1, 2, 3, 4]))],
  ['LOINC gives it 0', gadWith(choice('a', optionCoded('LA6568-5')))],
  ['code 69725-0', questionnaire(itemsOf([...GAD, GAD[0]]))],
  ['both PHQ-9 and GAD-7', questionnaire(itemsOf([...PHQ, ...GAD]))],
  [
    'leave out: x, y',
    questionnaire([...itemsOf(GAD), choice('x'), choice('y')]),
  ],
  ['code 44260-8', questionnaire(itemsOf(PHQ.slice(0, 8)), coded('44249-1'))],
])('a file is refused with "%s"', (cause, resource) => {
  expect(() => read(resource)).toThrow(cause);
});

test.each([
  ['empty', ' '],
  ['not JSON', '{"resourceType":'],
  ['XML', '<Questionnaire/>'],
  ['over 5 MB', ' '.repeat(5_000_001)],
  [
    'too deeply',
    `{"resourceType":"Bundle","a":${'['.repeat(99)}${']'.repeat(99)}}`,
  ],
])('a text is refused as %s', (cause, text) => {
  expect(() => readFhirQuestionnaire(text)).toThrow(cause);
});

test('a translation is taken whole or not at all', () => {
  const inSpanish = valueString => ({
    extension: [
      {
        url: `${FHIR}/translation`,
        extension: [
          {url: 'lang', valueCode: 'es-MX'},
          {url: 'content', valueString},
        ],
      },
    ],
  });
  const item = {
    _text: inSpanish('Pregunta'),
    ...optionCoded('Yes', {_display: inSpanish('Sí')}),
  };
  const text = JSON.stringify({...one(item), language: 'en-US'});

  expect(readScale(text).language).toBe('en');
  expect(readScale(text, {language: 'es'}).form.questions).toMatchObject([
    {text: 'Pregunta', options: [{label: 'Sí'}]},
  ]);
  expect(() => readScale(text, {language: 'pt'})).toThrow('no translation');
});
