import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {sampleQuestionnaire} from '../../../../dev/samples/questionnaires';
import {MOST_SCALES} from '../../../../domain/record/scales/scale';
import {
  addScale,
  listScales,
  removeScale,
} from '../../../../functions/src/record/scales/commands';
import {choice, questionnaire} from '../../../support/questionnaires';
import {worldPerTest} from '../../../support/world';

const world = worldPerTest();
const folder = mkdtempSync(join(tmpdir(), 'scales-'));
afterAll(() => rmSync(folder, {recursive: true}));

function add(resource, ...args) {
  const path = join(folder, 'scale.json');
  writeFileSync(path, JSON.stringify(resource));
  return addScale.run(world.context, [path, ...args]);
}

const listed = () => listScales.run(world.context, []);
const ours = questionnaire([choice('a'), choice('b')]);

test('a scale is loaded for a language, listed and removed', async () => {
  expect(await add(sampleQuestionnaire('phq-9', 'es'))).toBe(
    'Loaded phq-9_es: "Ánimo (muestra)", 9 of 9 questions scored, from 0 to 27, as PHQ-9, risk in question 9.',
  );
  expect(await add(ours, 'en')).toMatch(
    /plain sum.*\nIt has no instructions.*\nNo answer to it shows the Crisis card/,
  );
  expect(await listed()).toMatch(/^phq-9_es: .*\nsum-our-scale_en: /);

  await expect(add(ours, 'en')).rejects.toThrow(
    'remove-scale sum-our-scale_en',
  );
  await removeScale.run(world.context, ['sum-our-scale_en']);
  expect(await add(ours, 'en', 'risk=b')).toContain('risk in question 2');
  await expect(add(ours, 'pt')).rejects.toThrow(
    'not scored as sum-our-scale_en',
  );
  await expect(removeScale.run(world.context, ['a/b'])).rejects.toThrow(
    'No scale has the id a/b',
  );
});

test('what cannot be loaded says why, and stores nothing', async () => {
  const many = (count, textOf) =>
    Array.from({length: count}, (_, at) => choice(`q${at}`, {text: textOf()}));
  for (const [cause, ...args] of [
    ['does not say its language', ours],
    ['It is in "de"', {...ours, language: 'de'}],
    ['no translation into "pt"', sampleQuestionnaire('gad-7', 'es'), 'pt'],
    ['"fr" is not understood', ours, 'fr'],
    ['no item c. Its items are a, b', ours, 'es', 'risk=c'],
    ['no title', {...ours, title: undefined}, 'es'],
    ['too long', questionnaire(many(150, randomUUID)), 'es'],
    [
      'go unseen',
      questionnaire(
        many(9, () => '?'),
        {title: 'PHQ-9'},
      ),
      'es',
    ],
    [
      'scale.json was not loaded. It has no questions.',
      questionnaire([]),
      'es',
    ],
  ]) {
    await expect(add(...args)).rejects.toThrow(cause);
  }
  await expect(addScale.run(world.context, [])).rejects.toThrow('as in:');
  expect(await listed()).toContain('No scale is loaded');
});

test('the catalogue stops at what a phone fetches', async () => {
  const {db} = world.context;
  const batch = db.batch();
  for (let at = 0; at < MOST_SCALES; at++) {
    batch.set(db.doc(`scales/${at}`), {form: {scaleId: `${at}`}});
  }
  await batch.commit();
  await expect(add(ours, 'es')).rejects.toThrow('Remove one first');
});
