import {sha256} from '@noble/hashes/sha2.js';
import {concatBytes} from '@noble/hashes/utils.js';
import {base32crockford} from '@scure/base';
import {readTypedCode, withCheck, type TypingProblem} from '../core/typedCode';
import {SECRET_BYTES} from './keys';

const CHECKSUM_BYTES = 3;
const CODE_LENGTH = 64;

/** Eight groups of eight. Each ends in a check character, so a typo can be pointed at. */
export function recoveryCodeOf(secret: Uint8Array): string[] {
  const checksum = sha256(secret).subarray(0, CHECKSUM_BYTES);
  const letters = base32crockford.encode(concatBytes(secret, checksum));
  return (letters.match(/.{7}/g) ?? []).map(withCheck);
}

type CodeProblem =
  TypingProblem | {problem: 'group'; group: number} | {problem: 'checksum'};

export function readRecoveryCode(
  typed: string,
): {secret: Uint8Array} | CodeProblem {
  const reading = readTypedCode(typed, CODE_LENGTH);
  if ('problem' in reading) {
    return reading;
  }
  const {code} = reading;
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
