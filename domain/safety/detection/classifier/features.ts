import type {Mention} from '../rules/reader';
import {remembering} from '../rules/remembering';

/** Features are hashed into this many weights, so the app carries no vocabulary. A prime. */
export const FEATURES = 29_989;

/** The features of a few words in a row, each with its value. A repeat counts once. */
export type Passage = Map<number, number>;

const PASSAGE_WORDS = 20;
const STEM_LETTERS = 5;
const FRAGMENT_LETTERS = 4;
const VALUE = {word: 1, fragment: 0.5, pair: 0.7, theme: 1.5};

function featureOf(name: string): number {
  let hash = 0;
  for (let at = 0; at < name.length; at += 1) {
    hash = (hash * 257 + name.charCodeAt(at)) % FEATURES;
  }
  return hash;
}

/** Fragments let a typo or a rare inflection weigh much as the word does. */
function partsOf(typed: string) {
  const letters = typed.replace(/([a-z])(?=\1)/g, '');
  const word = `<${letters}>`;
  const fragments = [];
  for (let at = 0; at + FRAGMENT_LETTERS <= word.length; at += 1) {
    fragments.push(featureOf(`#${word.slice(at, at + FRAGMENT_LETTERS)}`));
  }
  return {
    whole: featureOf(word),
    stem: letters.slice(0, STEM_LETTERS),
    fragments,
  };
}

/** Passages overlap by half, and the last one ends with the text. */
function startsOf(length: number): number[] {
  const last = Math.max(0, length - PASSAGE_WORDS);
  const starts = [];
  for (let start = 0; start < last; start += PASSAGE_WORDS / 2) {
    starts.push(start);
  }
  return [...starts, last];
}

/** Cuts a text into passages, so that one line is not drowned by all that is written around it. */
export function passagesOf(words: string[], mentions: Mention[]): Passage[] {
  const parts = remembering(partsOf);
  let before = '';
  const byWord = words.map(word => {
    const features: Passage = new Map();
    if (word === ',') {
      return features;
    }
    const {whole, stem, fragments} = parts(word);
    if (word !== '.') {
      features.set(whole, VALUE.word);
      fragments.forEach(fragment => features.set(fragment, VALUE.fragment));
    }
    if (before) {
      features.set(featureOf(`${before} ${stem}`), VALUE.pair);
    }
    before = stem;
    return features;
  });
  mentions.forEach(({theme, at}) =>
    byWord[at]!.set(featureOf(`@${theme}`), VALUE.theme),
  );

  return startsOf(words.length).map(start => {
    const passage: Passage = new Map();
    const add = (value: number, feature: number) => passage.set(feature, value);
    byWord
      .slice(start, start + PASSAGE_WORDS)
      .forEach(features => features.forEach(add));
    return passage;
  });
}
