import {utf8ToBytes} from '@noble/ciphers/utils.js';
import {pathNameOf, type SealedFile} from '../../../../domain/core/files/file';
import type {RefusalCode} from '../../../../domain/refusal';
import {refusalCodeOf} from '../../core/backend';
import type {NamedContent} from '../../device/files';
import type {Files} from './files';
import type {OnProgress} from './sealFile';

/** A file's name in an archive. The id keeps two of one name apart. */
export const annexNameOf = (file: SealedFile): string =>
  `${file.id.slice(0, 8)}-${pathNameOf(file)}`;

interface AnnexOptions {
  folder: string;
  /** The name of the list of those that are missing or cut short. */
  missingList: string;
  /** False where the files that the phone lacks are left out. */
  online: boolean;
  onProgress: OnProgress;
}

/** Files as an archive's entries, each opened as it is written. `missing` fills up meanwhile. */
export function annexesOf(
  files: Files,
  wanted: SealedFile[],
  {folder, missingList, online, onProgress}: AnnexOptions,
) {
  const byName = [...new Map(wanted.map(file => [annexNameOf(file), file]))];
  const missing: string[] = [];
  // Whatever the other person sent, it must not keep anyone from their data.
  const excused: RefusalCode[] = ['fileGone', 'fileDamaged'];
  if (!online) {
    excused.push('offline');
  }

  const entries = byName.map(([name, file], at): NamedContent => ({
    name: `${folder}/${name}`,
    pour: take =>
      files
        .open(file, {
          keeps: false,
          onProgress: share => onProgress((at + share) / byName.length),
        })(take)
        .catch(failure => {
          if (!excused.includes(refusalCodeOf(failure))) {
            throw failure;
          }
          missing.push(name);
        }),
  }));
  const list: NamedContent = {
    name: `${folder}/${missingList}`,
    async pour(take) {
      for (const name of missing) {
        await take(utf8ToBytes(`${name}\n`));
      }
    },
  };

  return {entries: [...entries, list], missing};
}
