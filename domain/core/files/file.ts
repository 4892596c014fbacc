import {z} from 'zod';
import {tidyLine} from '../text';
import {FILE_TYPE_NAMES, FILE_TYPES} from './fileType';

export const FILE_MAX_MB = 10;
export const FILE_MAX_BYTES = FILE_MAX_MB * 1024 * 1024;

/** In bytes of UTF-8. With a number and an extension, it fits every file system's 255. */
const NAME_BYTES = 160;

/**
 * What a sealed item carries, as its `file`, inside its envelope. Whoever can open the item can
 * open the file, and nobody else learns its name or type.
 */
export const sealedFileSchema = z.object({
  id: z.uuid(),
  /** Made for this file alone, in base64. */
  key: z.base64().length(44),
  /** Without its extension. It is empty for a photo that never had a name. */
  name: z.string().max(NAME_BYTES).overwrite(tidyLine),
  type: z.enum(FILE_TYPE_NAMES),
  size: z.int().min(1).max(FILE_MAX_BYTES),
});

export type SealedFile = z.infer<typeof sealedFileSchema>;

export const isPhoto = ({type}: Pick<SealedFile, 'type'>): boolean =>
  type !== 'pdf';

/** The file that an item's content carries, if any. */
export const fileIn = (content: unknown): SealedFile | undefined =>
  (Object(content) as {file?: SealedFile}).file;

/** The files anywhere in a value, such as a draft, which wraps its content as its editor likes. */
export const filesWithin = (value: unknown): SealedFile[] =>
  value && typeof value === 'object'
    ? Object.entries(value).flatMap(([name, part]) =>
        name === 'file'
          ? (sealedFileSchema.safeParse(part).data ?? [])
          : filesWithin(part),
      )
    : [];

/** A copy of a value, with something else in the place of each file within it. */
export function replacingFiles(
  value: unknown,
  replace: (file: SealedFile) => unknown,
): unknown {
  if (Array.isArray(value)) {
    return value.map(part => replacingFiles(part, replace));
  }
  if (!value || typeof value !== 'object') {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).map(([name, part]) => {
      const file = name === 'file' && sealedFileSchema.safeParse(part).data;
      return [name, file ? replace(file) : replacingFiles(part, replace)];
    }),
  );
}

const utf8LengthOf = (character: string) =>
  [0, 0x80, 0x800, 0x10000].filter(
    from => (character.codePointAt(0) ?? 0) >= from,
  ).length;

function cutToFit(name: string) {
  let bytes = 0;
  return [...name]
    .filter(character => (bytes += utf8LengthOf(character)) <= NAME_BYTES)
    .join('')
    .trim();
}

export const tidyName = (typed: string): string => cutToFit(tidyLine(typed));

/** A picked file's name as it is kept. */
export const nameFrom = (picked: string): string =>
  tidyName(picked.replace(/\.[a-z][a-z\d]{1,4}$/i, '').replaceAll('_', ' '));

/** A name that is safe in any path or archive, and ends as the content's type does. */
export function pathNameOf({name, type}: Pick<SealedFile, 'name' | 'type'>) {
  const safe = cutToFit(name.replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' '));
  return `${safe.replaceAll(' ', '-') || 'amaina'}.${FILE_TYPES[type].extension}`;
}
