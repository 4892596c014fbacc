import fc from 'fast-check';
import {sampleNote} from '../../../dev/samples/notes';
import {DAY, MINUTE} from '../../../domain/core/time';
import {entrySchema, isFinal} from '../../../domain/record/entry';
import {noteLinesOf, revise, withTemplate} from '../../../domain/record/note';
import {readIcdCode} from '../../../domain/record/subjects';
import {
  basisOf,
  signedSessionsIn,
  summaryOf,
} from '../../../domain/record/summary';
import {TEMPLATE_IDS, templateOf} from '../../../domain/record/templates';
import {
  excerptOf,
  patientCopyOf,
  searchBy,
  timelineOf,
} from '../../../domain/record/timeline';
import {es} from '../../../src/i18n/text/record/noteTemplates';
import {
  addendumTo,
  consentOf,
  diagnosisOf,
  finalEntries,
  goalOf,
  signedNote,
} from '../../support/record';

/** Takes contents oldest first. Each one's id is its number. */
const recordOf = (...contents) =>
  contents
    .map((content, at) => ({id: `${at}`, at, state: 'sent', content}))
    .reverse();

const save = (saved, answers, now, auto?) =>
  revise(saved, sampleNote('progress', answers), {now, language: 'es', auto});
const earlierWords = ({edits}) =>
  edits.map(({at, before}) => [at, ...before.map(({text}) => text)]);

test('version 1’s note opens as unsigned free text, and other shapes do not open', () => {
  const note = entrySchema.parse({text: 'Duerme mal', bookingId: 'monday'});
  expect(note).toMatchObject({form: {id: 'free'}, bookingId: 'monday'});
  expect(noteLinesOf(note, 'es')).toMatchObject([{text: 'Duerme mal'}]);
  expect(isFinal(note)).toBe(false);
  for (const other of [
    null,
    'text',
    {},
    {kind: 'new', text: '', bookingId: null},
  ]) {
    expect(entrySchema.safeParse(other).success).toBe(false);
  }
});

describe('edits', () => {
  const first = save(undefined, {brought: 'Sin ideación', plan: 'Igual'}, 0);

  test('each keeps its time and the earlier wording of what it changed', () => {
    const second = save(first, {brought: 'Con ideación', plan: 'Igual'}, 1);
    const third = save(second, {brought: 'Con ideación', signs: 'present'}, 2);
    expect(earlierWords(third)).toEqual([
      [1, 'Sin ideación'],
      [2, 'Igual', ''],
    ]);
    expect(save(third, third.answers, 3).edits).toEqual(third.edits);
  });

  test('writing through a call is no edit, but changing that note later is', () => {
    const begun = save(undefined, {brought: 'Sem'}, 0, true);
    const left = save(begun, {brought: 'Semana '}, MINUTE, true);
    expect(save(left, {brought: 'Semana buena'}, 55 * MINUTE).edits).toEqual(
      [],
    );
    expect(earlierWords(save(left, {brought: 'Otra'}, DAY, true))).toEqual([
      [DAY, 'Semana'],
    ]);
  });

  test('a saved note that is changed during a call gets one edit, with all that it said', () => {
    const once = save(first, {brought: 'Con', plan: 'Igual'}, 1, true);
    const twice = save(once, {brought: 'Con ideación', plan: 'Otro'}, 2, true);
    expect(earlierWords(twice)).toEqual([[2, 'Sin ideación', 'Igual']]);
  });

  test('a first autosave that changes no word does not hide the edits after it', () => {
    const spaced = save(first, {...first.answers, plan: 'Igual '}, 1, true);
    const changed = save(spaced, {...first.answers, brought: 'Con'}, 2, true);
    expect(earlierWords(changed)).toEqual([[2, 'Sin ideación']]);
  });
});

test('no run of templates loses an answer', () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(...TEMPLATE_IDS), fc.nat()));
  fc.assert(
    fc.property(steps, choices => {
      let form = templateOf('free', es);
      const answers = {};
      for (const [template, pick] of choices) {
        form = withTemplate({form, answers}, templateOf(template, es));
        const {id, options} = form.questions[pick % form.questions.length];
        answers[id] = options ? options[1].id : id;
      }
      expect(
        noteLinesOf({form, answers}, 'es')
          .map(({id}) => id)
          .sort(),
      ).toEqual(Object.keys(answers).sort());
    }),
    {seed: 18},
  );
});

describe('the summary', () => {
  test('has the last plan that was written, and the present state of each diagnosis and goal', () => {
    const {plan, diagnoses, goals, consent} = summaryOf(
      recordOf(
        consentOf('Ana'),
        diagnosisOf('Ansiedad', 'provisional'),
        goalOf('Dormir'),
        goalOf('Salir'),
        diagnosisOf('De otra persona'),
        diagnosisOf('De otra persona', 'mistaken'),
        signedNote({plan: 'Registro'}),
        diagnosisOf('Ansiedad'),
        goalOf('Dormir', 'achieved'),
        signedNote({brought: 'Sin plan', plan: ' '}),
        {kind: 'withdrawal'},
      ),
    );
    const states = entries =>
      entries.map(({content}) => `${content.text} ${content.state}`);
    expect(plan.text).toBe('Registro');
    expect(states(diagnoses)).toEqual(['Ansiedad confirmed']);
    expect(states(goals)).toEqual(['Dormir achieved', 'Salir active']);
    expect(consent.content.kind).toBe('withdrawal');
  });

  test.each([
    [[{signs: 'present'}, {}, {signs: 'unassessed'}], 'present'],
    [[{signs: 'present'}, {signs: 'absent'}], undefined],
    [[{signs: 'present'}, {level: 'low'}], 'low'],
    [[{level: 'high'}, {signs: 'absent'}], 'high'],
    [[{level: 'high'}, {signs: 'present'}], 'high'],
    [[{level: 'low'}, {signs: 'present'}], 'present'],
    [[{level: 'high'}, {level: 'none'}], undefined],
  ])('after %j the risk mark is %s', (notes, level) => {
    const record = recordOf(...notes.map(answers => signedNote(answers)));
    expect(summaryOf(record).risk?.level).toBe(level);
  });

  test('a late note on an earlier session replaces no later plan, and can raise a risk mark but not clear one', () => {
    const summaryAfter = (thursday, monday) =>
      summaryOf(
        recordOf(signedNote(thursday), signedNote(monday, {sessionEnd: -DAY})),
      );
    expect(
      summaryAfter(
        {signs: 'present', plan: 'Plan de seguridad'},
        {signs: 'absent', plan: 'Registro de sueño'},
      ),
    ).toMatchObject({
      risk: {level: 'present'},
      plan: {text: 'Plan de seguridad'},
    });
    expect(summaryAfter({level: 'low'}, {level: 'high'}).risk.level).toBe(
      'high',
    );
  });

  test('is the same from its basis alone, also under newer entries', () => {
    const content = fc.constantFrom(
      ...finalEntries('Uno'),
      goalOf('Uno', 'mistaken'),
      goalOf('Dos'),
      ...[
        {plan: 'Plan'},
        {signs: 'present'},
        {signs: 'absent'},
        {level: 'high'},
        {level: 'none'},
      ].flatMap(answers =>
        [undefined, 2].map(sessionEnd => signedNote(answers, {sessionEnd})),
      ),
    );
    fc.assert(
      fc.property(
        fc.array(content, {maxLength: 30}),
        fc.nat(5),
        (all, newer) => {
          const record = recordOf(...all);
          const kept = [
            ...record.slice(0, newer),
            ...basisOf(record.slice(newer)),
          ];
          expect(summaryOf(kept)).toEqual(summaryOf(record));
        },
      ),
      {seed: 18},
    );
  });
});

test('a session has a signed note once its signature is sent or queued', () => {
  const [refused, queued, ...rest] = recordOf(
    sampleNote('progress', {}, {bookingId: 'unsigned'}),
    ...[null, 'sent', 'queued', 'refused'].map(bookingId =>
      signedNote({}, {bookingId}),
    ),
  );
  const record = [
    {...refused, state: 'refused'},
    {...queued, state: 'queued'},
    ...rest,
  ];
  expect([...signedSessionsIn(record)]).toEqual(['queued', 'sent']);
});

test('a patient’s copy has no private remark, also where an edit once held it', () => {
  const first = save(undefined, {brought: 'Triste, y secreto'}, 0);
  const moved = save(first, {brought: 'Triste', remarks: 'secreto'}, 7);
  const copy = patientCopyOf(
    recordOf(
      moved,
      addendumTo('0', 'secreto', {private: true}),
      addendumTo('0', 'Corrección'),
      signedNote({remarks: 'secreto'}),
    ),
  );
  expect(JSON.stringify(copy)).not.toMatch(/secreto|remarks/);
  expect(copy).toMatchObject([
    {content: {text: 'Corrección'}},
    {content: {answers: {brought: 'Triste'}, edits: [{at: 7}]}},
  ]);
});

test('addenda stand with their note, and a search ignores case, accents and order', () => {
  const rows = timelineOf(
    recordOf(
      signedNote({brought: 'Discusión con su JEFA'}),
      signedNote({brought: 'Mejor sueño'}),
      addendumTo('0', 'Fue el miércoles'),
      addendumTo('0', 'Y el jueves'),
      addendumTo('locked', 'Sin su nota'),
    ),
  );
  const find = searchBy(({content}) => content.text ?? content.answers.brought);
  const found = search => find(rows, search).map(({id}) => id);
  expect(
    rows.map(({id, addenda}) => [id, ...addenda.map(one => one.id)]),
  ).toEqual([['4'], ['1'], ['0', '2', '3']]);
  expect(found(' jefa  DISCUSION')).toEqual(['0']);
  expect(found('miercoles jefa')).toEqual(['0']);
  expect(found('SUENO')).toEqual(['1']);
  expect(found('jefa sueño')).toEqual([]);
});

test('a title is a word like any other in a record', () => {
  const rows = timelineOf(
    recordOf(
      signedNote({brought: 'Su psicólogo anterior'}),
      signedNote({brought: 'La semana anterior vio a la Dra. Ruiz'}),
    ),
  );
  const find = searchBy(({content}) => content.answers.brought);
  expect(find(rows, 'psicólogo anterior').map(({id}) => id)).toEqual(['0']);
  expect(find(rows, 'Dra.').map(({id}) => id)).toEqual(['1']);
});

test('an addendum follows a note that was signed offline and became a second version', () => {
  const [addendum, mine, theirs] = recordOf(
    sampleNote('progress', {brought: 'Del otro teléfono'}),
    signedNote({brought: 'Firmada sin conexión'}),
    addendumTo('0', 'Corrección', {revision: 'signing'}),
  );
  const copy = {...mine, copyOf: '0', revisions: ['signing']};
  expect(timelineOf([addendum, copy, theirs])).toMatchObject([
    {entry: copy, addenda: [addendum]},
    {entry: theirs, addenda: []},
  ]);
});

test('a search shows a long text from near its match', () => {
  expect(excerptOf('a b c d e f g h Pánico i', 'panico')).toBe(
    '… c d e f g h Pánico i',
  );
  expect(excerptOf('Un pánico', 'otra PANICO')).toBe('Un pánico');
  expect(excerptOf('Calma', 'panico')).toBeUndefined();
});

test.each([
  ['f411', 'F41.1'],
  [' F 41,1. ', 'F41.1'],
  ['F-41.1', 'F41.1'],
  ['CIE-10: F43.10', 'F43.10'],
  ['cid10 f32', 'F32'],
  ['ICD-10-CM (F32.A)', 'F32.A'],
  ['F29X', 'F29'],
  ['Ｆ４１．１', 'F41.1'],
  ['6b00', '6B00'],
  ['CIE 11 6a701', '6A70.1'],
  ['QD85', 'QD85'],
  ['MB24.3', 'MB24.3'],
  ['', null],
  ['F4', null],
  ['300.02', null],
  ['ansiedad', null],
  ['F41 TAG', null],
  ['F41.1 TAG', null],
  ['F41.1, F32', null],
])('the ICD code typed as "%s" is %s', (typed, code) => {
  expect(readIcdCode(typed)).toBe(code);
});
