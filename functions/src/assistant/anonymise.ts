import type {User} from '../../../domain/account/user';
import {fold} from '../../../domain/core/text';

const EMAIL = /[^\s@]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63}){1,5}/g;
const PARTICLES = [
  'de',
  'del',
  'la',
  'las',
  'los',
  'y',
  'da',
  'das',
  'do',
  'dos',
  'e',
];
const INTRODUCTIONS = ['soy', 'llamo', 'sou', 'chamo', 'am', 'm', 'im'];

/**
 * Takes a patient's own name, id and any e-mail address out of what they typed.
 * Many names are also words (Paz, Luz, Soledad), so a lower-case one stays
 * unless it is introduced as a name or stands beside another part of it.
 */
export function anonymise(
  text: string,
  {id, displayName}: Pick<User, 'id' | 'displayName'>,
): string {
  const names = fold(displayName)
    .split(/\P{L}+/u)
    .filter(part => part.length > 1 && !PARTICLES.includes(part));
  const isName = (word = '') => names.includes(fold(word));
  // Words are at the odd places, so a word's neighbours are two away.
  const pieces = text
    .replace(EMAIL, '[email]')
    .split(id)
    .join('[name]')
    .split(/([\p{L}\p{M}]+)/u);

  return pieces
    .map((piece, at) =>
      isName(piece) &&
      (piece !== piece.toLowerCase() ||
        isName(pieces[at - 2]) ||
        isName(pieces[at + 2]) ||
        INTRODUCTIONS.includes(fold(pieces[at - 2] ?? '')) ||
        /^(nombre|nome|name)$/i.test(pieces[at - 4] ?? ''))
        ? '[name]'
        : piece,
    )
    .join('');
}
