import {z} from 'zod';

const LONGEST_LINE = 1000;

/** Keyboards, chat and contact apps put marks that have no width in and around text. */
export const withoutInvisibles = (text: string): string =>
  text.replace(/\p{Default_Ignorable_Code_Point}/gu, '');

/** Whether there is nothing to see. */
export const isBlank = (text: string): boolean =>
  withoutInvisibles(text).trim() === '';

const EMOJI_OR_INVISIBLE =
  /([\p{Extended_Pictographic}\p{Emoji_Modifier}]\ufe0f?\u200d?)|\p{Default_Ignorable_Code_Point}/gu;

/** One line with no spare spaces, and no invisible marks but those that make up an emoji. */
export const tidyLine = (text: string): string =>
  text
    .replace(EMOJI_OR_INVISIBLE, '$1')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** A line that is tidied before its length is checked. Normalising takes quadratic time on a run of accents, so a huge one is refused first. */
export const typedLine = (tooLong: string) =>
  z
    .string()
    .max(LONGEST_LINE, {error: tooLong, abort: true})
    .overwrite(tidyLine);

/** Text of any length, kept as it was written. It is empty if there is nothing to see. */
export const typedText = () =>
  z.string().overwrite(text => (isBlank(text) ? '' : text.trim()));

/** Text without case, accents, invisible marks or spare spaces, for comparing what people type. */
export const fold = (text: string): string =>
  withoutInvisibles(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

/** Code points, so that no limit falls between the two halves of an emoji. */
export const lengthOf = (text: string): number => [...text].length;
