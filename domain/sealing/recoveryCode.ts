import {sha256} from '@noble/hashes/sha2.js';
import {concatBytes} from '@noble/hashes/utils.js';
import {base32crockford} from '@scure/base';
import {SECRET_BYTES} from './keys';

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CHECKSUM_BYTES = 3;
export const CODE_LENGTH = 64;

/** The weights are odd, so any one wrong character changes the sum. */
function withCheck(seven: string, group: number): string {
  const sum = [...seven].reduce(
    (total, letter, at) => total + ALPHABET.indexOf(letter) * (2 * at + 1),
    group,
  );
  return seven + ALPHABET.charAt(sum % ALPHABET.length);
}

/** Eight groups of eight. Each ends in a check character, so a typo can be pointed at. */
export function recoveryCodeOf(secret: Uint8Array): string[] {
  const checksum = sha256(secret).subarray(0, CHECKSUM_BYTES);
  const letters = base32crockford.encode(concatBytes(secret, checksum));
  return (letters.match(/.{7}/g) ?? []).map(withCheck);
}

export type CodeProblem =
  | {problem: 'character'; character: string}
  | {problem: 'length'; length: number}
  | {problem: 'group'; group: number}
  | {problem: 'checksum'};

/** Reads a code in any case and with any spaces or dashes. O is 0, and I and L are 1. */
export function readRecoveryCode(
  typed: string,
): {secret: Uint8Array} | CodeProblem {
  const code = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s.,_\u200b\u2010-\u2015\u2212-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  const character = [...code].find(letter => !ALPHABET.includes(letter));
  if (character) {
    return {problem: 'character', character};
  }
  if (code.length !== CODE_LENGTH) {
    return {problem: 'length', length: code.length};
  }
  const groups: string[] = code.match(/.{8}/g) ?? [];
  const wrong = groups.findIndex(
    (group, at) => withCheck(group.slice(0, 7), at) !== group,
  );
  if (wrong >= 0) {
    return {problem: 'group', group: wrong + 1};
  }
  const secret = base32crockford
    .decode(groups.map(group => group.slice(0, 7)).join(''))
    .slice(0, SECRET_BYTES);
  return recoveryCodeOf(secret).join('') === code
    ? {secret}
    : {problem: 'checksum'};
}
