import type {User} from '../../../domain/account/user';
import {fold} from '../../../domain/core/text';
import {WORD_NAMES} from './wordNames';

const EMAIL = /[^\s@]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63}){1,5}/g;
const WORD = /[\p{L}\p{M}]+/gu;
const PARTICLE = /^(de|del|las?|los|d[ao]s?)$/;
/** How much text on either side of a word says how it is used. */
const NEARBY = 40;

const INTRODUCTION =
  /\b(soy|me (llamo|llaman|dicen)|llamame|sou( [oa])?|me chamo|chamo-me|i am|i['’]?m|call me|(nombre|apellido|nome|name)(:| es| e| is))$/;
const AFTER_INTRODUCTION = /^(es mi|e (o )?meu|is my) (nombre|nome|name)\b/;
const SENTENCE_START = /(^|[.!?¡¿…:\n])\P{L}*$/u;
const TITLE = /\b(sr|srt?a|dra?|lic|mrs?|ms)\.$/;
/** As in La Paz or Santa Cruz. */
const PLACE = /\b(La|El|L[ao]s|San|Santa|São) $/;

/** The nearest of some words, past any particles. Punctuation stays on it, and so parts it from a name. */
const nearest = (words: string[]) =>
  words.find(word => !PARTICLE.test(word)) ?? '';

/** Whether one part of a name stands here for its owner, and not for the word that it may also be. */
function isUsedAsName(
  word: string,
  before: string,
  after: string,
  otherParts: string[],
): boolean {
  const [lead, rest] = [fold(before), fold(after)];
  const neighbours = [
    nearest(
      lead
        .split(/[ '’-]/)
        .filter(Boolean)
        .reverse(),
    ).replace(/^.*\P{L}/u, ''),
    nearest(rest.split(/[ '’-]/).filter(Boolean)).replace(/\P{L}.*/u, ''),
  ];
  if (
    INTRODUCTION.test(lead) ||
    TITLE.test(lead) ||
    AFTER_INTRODUCTION.test(rest) ||
    neighbours.some(neighbour => otherParts.includes(neighbour))
  ) {
    return true;
  }
  const lowerCase = word.toLowerCase();
  if (word === lowerCase) {
    return false;
  }
  const isSignature =
    /(\S\s*\n|[-–—])\s*$/.test(before) && !/\p{L}/u.test(after);
  const isCapitalAnyway =
    SENTENCE_START.test(before) ||
    PLACE.test(before) ||
    word === word.toUpperCase();
  return (
    !WORD_NAMES.has(lowerCase.normalize()) || isSignature || !isCapitalAnyway
  );
}

/**
 * Takes a patient's own name, id and any e-mail address out of what they typed.
 * Many names are also words (Paz, Luz, Soledad), which stay where they are used
 * as words.
 */
export function anonymise(
  typed: string,
  {id, displayName}: Pick<User, 'id' | 'displayName'>,
): string {
  const parts = fold(displayName)
    .split(/\P{L}+/u)
    .filter(part => part.length > 1 && !PARTICLE.test(part));

  return typed
    .replace(EMAIL, '[email]')
    .split(id)
    .join('[name]')
    .replace(WORD, (word, at: number, text: string) => {
      const folded = fold(word);
      const end = at + word.length;
      return parts.includes(folded) &&
        isUsedAsName(
          word,
          text.slice(Math.max(0, at - NEARBY), at),
          text.slice(end, end + NEARBY),
          parts.filter(part => part !== folded),
        )
        ? '[name]'
        : word;
    });
}
