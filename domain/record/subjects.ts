import {z} from 'zod';
import {fold, typedLine} from '../core/text';

const EDITION = /^(cie|cid|icd)\W*(1[01](\W*(cm|es)\b)?)?/;
/** Colombia's registers pad a code of three characters with an X. */
const ICD_10 = /^([A-Z]\d\d)(?:X|([A-Z]|\d{1,3}X*[A-Z]?))?$/;
const ICD_11 = /^([1-9A-Z][A-Z]\d[\dA-Z])([\dA-Z]{1,2})?$/;

/** Reads `f411`, `F41,1`, `CIE-10: F41.1` or `6a70.1`. It knows a code's shape, and not which codes exist. */
export function readIcdCode(typed: string): string | null {
  const bare = fold(typed)
    .replace(EDITION, '')
    .replace(/[\s.,:·()[\]\u2010-\u2015-]/g, '')
    .toUpperCase();
  const [, category, detail] = bare.match(ICD_10) ?? bare.match(ICD_11) ?? [];
  return category ? [category, detail].filter(Boolean).join('.') : null;
}

const text = typedLine('record.subjects.tooLong')
  .min(1, 'record.subjects.missing')
  .max(300, 'record.subjects.tooLong');

/** Turns a diagnosis or a goal as it was typed into what is kept. */
export const SUBJECT_SCHEMAS = {
  diagnosis: z.object({
    code: z
      .string()
      .transform(readIcdCode)
      .pipe(z.string('record.diagnosis.codeWrong')),
    text,
  }),
  goal: z.object({text}),
};
