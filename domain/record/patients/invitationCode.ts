import {z} from 'zod';
import {withoutInvisibles} from '../../core/text';
import {
  ALPHABET,
  readTypedCode,
  withCheck,
  type TypingProblem,
} from '../../core/typedCode';

/** Five bits each. A check character follows them. */
export const RANDOM_LETTERS = 11;

export const codeFrom = (random: Uint8Array): string =>
  withCheck(
    [...random].map(byte => ALPHABET.charAt(byte % ALPHABET.length)).join(''),
  );

/** `7K2M-Q9XD-4TBH` */
export const spellCode = (code: string): string =>
  code.replace(/(.{4})(?=.)/g, '$1-');

/** The end of the app's own link, and of its web page's. */
const LINK = /\/invite\/([\w-]*)/i;
const SPELLED = /\b\w{4}[\u2010-\u2015-]\w{4}[\u2010-\u2015-]\w{4}\b/g;
/** Anything longer is a message, and pointing at one of its letters would help no one. */
const LONGEST_TYPED = 30;

export const linkTo = (code: string): string =>
  `amaina://invite/${spellCode(code)}`;

/** What is shared, since messengers make only a web address tappable. Its page leads to `linkTo`. */
export const pageLinkTo = (code: string, pagesUrl: string): string =>
  `${pagesUrl.replace(/\/$/, '')}/invite/${spellCode(code)}`;

export const isInvitationLink = (link: string): boolean => LINK.test(link);

type CodeReading =
  {code: string} | TypingProblem | {problem: 'empty' | 'absent' | 'checksum'};

function readAlone(typed: string): CodeReading {
  const reading = readTypedCode(typed, RANDOM_LETTERS + 1);
  if ('code' in reading) {
    return withCheck(reading.code.slice(0, -1)) === reading.code
      ? reading
      : {problem: 'checksum'};
  }
  const {length} = typed.trim();
  if (length === 0) {
    return {problem: 'empty'};
  }
  return length > LONGEST_TYPED ? {problem: 'absent'} : reading;
}

/** Finds the code in whatever was typed or pasted: the code itself, its link or the whole message. */
export function readInvitationCode(pasted: string): CodeReading {
  const text = withoutInvisibles(pasted);
  const inLink = LINK.exec(text)?.slice(1) ?? [];
  const parts = [...inLink, ...(text.match(SPELLED) ?? [])].map(readAlone);
  const whole = readAlone(text);
  return (
    [whole, ...parts].find(reading => 'code' in reading) ?? parts[0] ?? whole
  );
}

/** A code as the app sends it, with no separators. */
export const codeSchema = z
  .string()
  .regex(new RegExp(`^[${ALPHABET}]{${RANDOM_LETTERS + 1}}$`));
