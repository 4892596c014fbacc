import {z} from 'zod';
import {typedLine} from '../core/text';

/** Takes off what comes along when an address is copied from a contact, a link or a sentence, and the spaces that keyboards add. */
function bareAddress(typed: string): string {
  const text = typed.normalize('NFKC').toLowerCase();
  return (/^[^<]*<([^<>]*)>[^<]*$/.exec(text)?.[1] ?? text)
    .replace(/^[\s"'‘“«([]*(mailto:)?|[\s"'’”»)\].,;:]+$/g, '')
    .replace(/\s*([@.])\s*/g, '$1');
}

/** Dots and `+` tags stay, since only some providers ignore them. */
export const emailSchema = typedLine('signIn.emailInvalid')
  .overwrite(bareAddress)
  .min(1, {error: 'signIn.emailMissing', abort: true})
  .max(254, 'signIn.emailInvalid')
  .regex(z.regexes.email, 'signIn.emailInvalid');
