import type {Firestore} from 'firebase-admin/firestore';
import {LANGUAGES} from '../../../../domain/core/language';
import {courseIdOf} from '../../../../domain/record/scales/course';
import {UnfitScale} from '../../../../domain/record/scales/fhir/file';
import {instrumentOf} from '../../../../domain/record/scales/instruments';
import {MOST_SCALES, type Scale} from '../../../../domain/record/scales/scale';
import {
  rangeOf,
  scoredQuestionsOf,
} from '../../../../domain/record/scales/score';
import {scales} from '../../collections';
import type {Command} from '../../core/area';
import {readTextFile} from '../../core/operatorFiles';
import {riskItemsOf, scaleFrom} from './scaleFrom';

const idOf = ({form, language}: Scale) => `${form.scaleId}_${language}`;

function describe({form}: Scale): string {
  const {min, max} = rangeOf(form);
  const instrument = instrumentOf(form);
  const riskItems = riskItemsOf(form);
  return [
    `"${form.title}"`,
    `${scoredQuestionsOf(form).length} of ${form.questions.length} questions scored, from ${min} to ${max}`,
    instrument ? `as ${instrument.name}` : 'as a plain sum with no bands',
    riskItems.length > 0
      ? `risk in question ${riskItems.join(' and ')}`
      : 'no risk item',
  ].join(', ');
}

/** A patient may answer in any of a scale's languages, and all their answers make one chart. */
function checkBeside(scale: Scale, loaded: Scale[]) {
  const others = loaded.filter(one => one.form.scaleId === scale.form.scaleId);
  const same = others.find(({language}) => language === scale.language);
  const unlike = others.find(
    ({form}) =>
      courseIdOf(form) !== courseIdOf(scale.form) ||
      riskItemsOf(form).length !== riskItemsOf(scale.form).length,
  );
  if (same) {
    throw new UnfitScale(
      `${idOf(same)} is loaded already. To replace it, first run: remove-scale ${idOf(same)}`,
    );
  }
  if (unlike) {
    throw new UnfitScale(
      `It is not scored as ${idOf(unlike)} is.\nThat one: ${describe(unlike)}.\nThis one: ${describe(scale)}.`,
    );
  }
  if (loaded.length >= MOST_SCALES) {
    throw new UnfitScale(
      `${MOST_SCALES} scales are loaded, which is the most. Remove one first.`,
    );
  }
}

export const storeScale = (db: Firestore, scale: Scale) =>
  db.runTransaction(async transaction => {
    const {docs} = await transaction.get(scales(db));
    checkBeside(
      scale,
      docs.map(one => one.data()),
    );
    transaction.set(scales(db).doc(idOf(scale)), scale);
  });

const adviceOn = ({form}: Scale) => [
  ...(form.text || form.questions[0]?.section
    ? []
    : [
        'It has no instructions. Check that its questions say which period they ask about, or add a display item before them.',
      ]),
  ...(instrumentOf(form) || riskItemsOf(form).length > 0
    ? []
    : [
        'No answer to it shows the Crisis card. If it asks about self-harm, remove it and add it again with risk=<that item’s linkId>.',
      ]),
];

export const addScale: Command = {
  name: 'add-scale',
  usage: `<questionnaire.json> [${LANGUAGES.join('|')}] [risk=<linkId>]`,
  async run({db}, [path, ...args]) {
    if (!path) {
      throw new Error(
        'Give a FHIR R4 Questionnaire, as in: add-scale scale.json es',
      );
    }
    const text = await readTextFile(path);
    try {
      const scale = scaleFrom(text, args);
      await storeScale(db, scale);
      return [
        `Loaded ${idOf(scale)}: ${describe(scale)}.`,
        ...adviceOn(scale),
      ].join('\n');
    } catch (failure) {
      throw failure instanceof UnfitScale
        ? new Error(`${path} was not loaded. ${failure.message}`)
        : failure;
    }
  },
};

export const listScales: Command = {
  name: 'list-scales',
  usage: '',
  async run({db}) {
    const {docs} = await scales(db).get();
    return (
      docs.map(one => `${one.id}: ${describe(one.data())}.`).join('\n') ||
      'No scale is loaded. Load one with add-scale.'
    );
  },
};

export const removeScale: Command = {
  name: 'remove-scale',
  usage: '<id from list-scales>',
  async run({db}, [id]) {
    const {docs} = await scales(db).get();
    const found = docs.find(one => one.id === id);
    if (!found) {
      throw new Error(
        `${id ? `No scale has the id ${id}` : 'Give a scale’s id'}. list-scales shows them.`,
      );
    }
    await found.ref.delete();
    return `Removed ${id}. Tasks that were given with it, and their scores, stay as they are.`;
  },
};
