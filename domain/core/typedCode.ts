import {withoutInvisibles} from './text';

/** Crockford's base32, for codes that people read aloud and type. */
export const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Adds a check character. The weights are odd, so any one wrong character changes the sum. */
export function withCheck(letters: string, salt = 0): string {
  const sum = [...letters].reduce(
    (total, letter, at) => total + ALPHABET.indexOf(letter) * (2 * at + 1),
    salt,
  );
  return letters + ALPHABET.charAt(sum % ALPHABET.length);
}

export type TypingProblem =
  | {problem: 'character'; character: string}
  | {problem: 'length'; length: number};

/** Reads a code in any case and with any spaces or dashes. O is 0, and I and L are 1. */
export function readTypedCode(
  typed: string,
  length: number,
): {code: string} | TypingProblem {
  const code = withoutInvisibles(typed)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s.,_\u2010-\u2015\u2212-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  const character = [...code].find(letter => !ALPHABET.includes(letter));
  if (character) {
    return {problem: 'character', character};
  }
  return code.length === length
    ? {code}
    : {problem: 'length', length: code.length};
}
