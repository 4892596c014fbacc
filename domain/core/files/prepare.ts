import {FILE_MAX_BYTES} from './file';
import {HEADER_BYTES, fileTypeOf, type FileType} from './fileType';
import {stripJpeg} from './metadata/jpeg';
import {joinPieces, type ByteSource, type Stripper} from './metadata/pieces';
import {stripPng} from './metadata/png';
import {stripWebp} from './metadata/webp';

export type FileFault = 'fileType' | 'fileTooLarge' | 'fileDamaged';

/** Each keeps only what is on its list, so metadata of a kind that it has never met goes too. */
const STRIPPERS: Record<FileType, Stripper> = {
  jpeg: stripJpeg,
  png: stripPng,
  webp: stripWebp,
  pdf: async ({size}) => [{from: 0, length: size}],
};

/** A picked file as it may be sent: a PDF whole, and a photo with no metadata but its orientation. */
export async function prepareFile(
  picked: ByteSource,
): Promise<(ByteSource & {type: FileType}) | FileFault> {
  if (picked.size === 0) {
    return 'fileDamaged';
  }
  const type = fileTypeOf(await picked.read(0, HEADER_BYTES));
  if (!type) {
    return 'fileType';
  }
  if (picked.size > FILE_MAX_BYTES) {
    return 'fileTooLarge';
  }
  const pieces = await STRIPPERS[type](picked);
  if (!pieces) {
    return 'fileDamaged';
  }
  const clean = joinPieces(picked, pieces);
  return clean.size > FILE_MAX_BYTES ? 'fileTooLarge' : {...clean, type};
}
