import {createHash} from 'node:crypto';
import {COURSES} from '../../../../dev/samples/courses';
import {sampleKeyOf} from '../../../../dev/samples/keys';
import {LANGUAGES} from '../../../../domain/core/language';
import {pack, packsInto} from '../../../../domain/core/packing';
import {addDays} from '../../../../domain/core/time';
import {
  maxLengthOf,
  readAnswers,
  wordAnswer,
} from '../../../../domain/core/forms/answers';
import {isShown} from '../../../../domain/core/forms/form';
import {startingConsent} from '../../../../domain/record/intake/offer';
import {blockOf} from '../../../../domain/sealing/collections';
import {seal, unseal} from '../../../../domain/sealing/envelope';
import {
  assignmentFrom,
  assignmentOf,
  blankAssignment,
  problemWith,
  taskOf,
} from '../../../../domain/record/tasks/assignment';
import {worksheetOf} from '../../../../domain/record/tasks/exercises';
import {filedCopyOf} from '../../../../domain/record/tasks/filing';
import {readLibraryItem} from '../../../../domain/record/tasks/library';
import {
  PACKED_BYTES,
  formIn,
  taskItemSchema,
} from '../../../../domain/record/tasks/task';
import {WORKSHEETS} from '../../../../domain/record/tasks/worksheets';

const TODAY = '2027-01-07';
const OCCASION = {
  taskId: 'a',
  today: TODAY,
  endsOn: addDays(TODAY, 7),
  language: 'es',
};
const KEY = sampleKeyOf('sara');
const PLACE = {path: 'tasks/a', senderId: 'sara'};
const PROSE = [
  ...Object.values(COURSES).flatMap(({assessment, sessions}) => [
    ...Object.values(assessment),
    ...sessions.flat(),
  ]),
  startingConsent('es'),
].join(' ');
/** Text that does not deflate to less than three quarters. */
const noise = (length, seed = '') =>
  createHash('shake256', {outputLength: length})
    .update(seed)
    .digest('base64')
    .slice(0, length);

const written = (title, text = '') => ({
  ...blankAssignment('instruction'),
  fields: {title, text},
});
const worksheetTask = (name, note) =>
  taskOf(assignmentOf(worksheetOf(name, 'es'), note), OCCASION);
const answerTo = (task, answers, language = 'es') => ({
  taskId: task.taskId,
  versionId: 'v',
  taskKind: task.kind,
  form: formIn(task, language),
  answers,
  doneOn: TODAY,
});

describe.each(WORKSHEETS)('%s', name => {
  test('it goes out in three languages that ask the same, also with a long note', () => {
    const task = taskItemSchema.parse(
      worksheetTask(name, PROSE.slice(0, 1000)),
    );
    const shapes = LANGUAGES.map(language =>
      formIn(task, language).questions.map(({id, type, options}) => [
        id,
        type,
        options?.length,
      ]),
    );

    expect(task.wordings.map(({language}) => language)).toEqual(LANGUAGES);
    expect(shapes).toEqual([shapes[0], shapes[0], shapes[0]]);
  });

  test('it can be sent with every answer at its longest', () => {
    const task = worksheetTask(name);
    let used = 0;
    const answers = Object.fromEntries(
      formIn(task, 'es')
        .questions.filter(({type}) => ['text', 'line'].includes(type))
        .map(one => [one.id, PROSE.slice(used, (used += maxLengthOf(one)))]),
    );

    expect(used).toBeLessThan(PROSE.length);
    expect(packsInto(answerTo(task, answers), PACKED_BYTES.answer)).toBe(true);
  });
});

test('every task, answer and filed copy has the length of all the others, and opens whole', () => {
  const tasks = [
    ...WORKSHEETS.map(name => worksheetTask(name)),
    taskOf(written('Ir'), OCCASION),
  ];
  const answers = tasks.map((task, at) =>
    answerTo(task, at === 1 ? {situation: PROSE.slice(0, 1500)} : {}),
  );
  const contents = {
    tasks: [...tasks, {kind: 'end', taskId: 'a'}],
    taskAnswers: answers,
    clinicalNotes: answers.map((answer, at) =>
      filedCopyOf(answer, 1, tasks[at]),
    ),
  };

  for (const [collection, all] of Object.entries(contents)) {
    const sealed = all.map(one =>
      seal(KEY, PLACE, one, blockOf(collection, one)),
    );
    expect(new Set(sealed.map(({length}) => length)).size).toBe(1);
    expect(sealed.map(one => unseal([KEY], PLACE, one))).toEqual(all);
  }
});

test('content that inflates past any real size does not open', () => {
  const bomb = {text: 'a'.repeat(1e6)};

  expect(pack(bomb, 4000)).toHaveLength(4000);
  expect(unseal([KEY], PLACE, seal(KEY, PLACE, bomb, 4000))).toBeNull();
});

test('translations are left out until a task fits, and one that never does is refused', () => {
  const scaleOf = length => ({
    kind: 'scale',
    wordings: LANGUAGES.map(language => ({
      language,
      form: {id: 's', title: 's', text: noise(length, language), questions: []},
    })),
  });
  const task = taskOf(assignmentOf(scaleOf(2000)), OCCASION);

  expect(task.wordings.map(({language}) => language)).toEqual(['es', 'en']);
  expect(formIn(task, 'pt')).toBe(task.wordings[0].form);
  expect(problemWith(assignmentOf(scaleOf(6000)), OCCASION)).toBe('size');
});

test.each([
  ['title', written(' \n'), {}],
  ['title', written('a'.repeat(81)), {}],
  ['text', written('Ir', 'a'.repeat(2001)), {}],
  ['file', blankAssignment('file'), {}],
  ['endsOn', written('Ir'), {endsOn: addDays(TODAY, -1)}],
  ['endsOn', written('Ir'), {endsOn: addDays(TODAY, 183)}],
  [undefined, written('Ir', noise(2000)), {endsOn: addDays(TODAY, 182)}],
])('an assignment’s problem is %s', (problem, assignment, occasion) => {
  expect(problemWith(assignment, {...OCCASION, ...occasion})).toBe(problem);
});

test('a change keeps the rounds going, unless the task now repeats differently', () => {
  const before = taskOf(
    {...written('Ir', 'Despacio'), repeat: 'weekly', times: 3},
    OCCASION,
  );
  const later = {...OCCASION, today: addDays(TODAY, 3), before};

  expect(taskOf(assignmentFrom(before), later)).toEqual(before);
  expect(
    taskOf({...assignmentFrom(before), repeat: 'daily'}, later).schedule,
  ).toMatchObject({startsOn: later.today, times: 1});
});

test('a library item keeps only what its kind has', () => {
  const typed = {title: ' Dormir ', text: '', questions: [{id: 'q', text: ''}]};

  expect(readLibraryItem({...typed, kind: 'instruction'})).toEqual({
    item: {kind: 'instruction', title: 'Dormir', text: '', questions: []},
  });
  expect(readLibraryItem({...typed, kind: 'worksheet'}).problem).toBe(
    'questions',
  );
  expect(
    readLibraryItem({...typed, kind: 'worksheet', questions: []}).problem,
  ).toBe('noQuestions');
});

test('only the wording that was assigned is filed, in any of its languages', () => {
  const task = worksheetTask('weeklyCheckIn', 'Sin prisa');
  const answer = answerTo(task, {mood: '7'}, 'pt');
  const forged = [
    {...answer, form: {...answer.form, title: 'Consentimiento'}},
    {...answer, answers: {signs: 'absent'}},
    {...answer, answers: {helped: 'a'.repeat(1501)}},
    {...answer, taskId: 'b'},
  ];

  expect(filedCopyOf({...answer, taskKind: 'scale'}, 5, task)).toMatchObject({
    taskKind: 'worksheet',
    form: {
      title: 'Como foi sua semana',
      text: expect.stringMatching(/^Sin prisa\n\n.*validada/),
    },
    sentAt: 5,
  });
  expect(forged.flatMap(one => filedCopyOf(one, 5, task) ?? [])).toEqual([]);
  expect(filedCopyOf(answer, 5, {kind: 'end', taskId: 'a'})).toBeUndefined();
});

test('the copy keeps when it was answered, unless that was before the task', () => {
  const task = worksheetTask('weeklyCheckIn');
  const answer = {...answerTo(task, {mood: '1'}), doneAt: 3};

  expect(filedCopyOf(answer, 5, task).doneAt).toBe(3);
  expect(
    filedCopyOf({...answer, doneOn: '2026-12-01'}, 5, task).doneAt,
  ).toBeUndefined();
});

test('an answer is filed when its task no longer opens, and not when there is no such task', () => {
  const answer = answerTo(worksheetTask('weeklyCheckIn'), {mood: '1'}, 'es');

  expect(filedCopyOf(answer, 5, null)).toMatchObject({
    form: answer.form,
    answers: {mood: '1'},
  });
  expect(filedCopyOf(answer, 5, undefined)).toBeUndefined();
});

test('a rating and a time are read strictly, and a rating of 0 is an answer', () => {
  const [rating, time] = ['rating', 'time'].map(type => ({
    id: type,
    type,
    text: '',
  }));
  const read = typed => readAnswers([rating, time], typed, {today: TODAY});

  expect(read({rating: '0', time: '23:30'}).answers).toEqual({
    rating: '0',
    time: '23:30',
  });
  expect(Object.keys(read({rating: '11', time: '24:00'}).problems)).toEqual([
    'rating',
    'time',
  ]);
  expect(['0', undefined].map(one => wordAnswer(rating, one, 'es'))).toEqual([
    '0/10',
    '',
  ]);
});

test('a ladder grows a rung at a time, and hides none that has an answer', () => {
  const {questions} = formIn(worksheetOf('exposureLadder', 'es'), 'es');
  const rungsWith = answers =>
    questions
      .filter(one => /^rung/.test(one.id) && isShown(one, answers))
      .map(({id}) => id);

  expect(rungsWith({})).toEqual(['rung1']);
  expect(rungsWith({rung3: 'Subir'})).toEqual(['rung1', 'rung3', 'rung4']);
});
