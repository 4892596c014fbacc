import {base64} from '@scure/base';
import type {SealedFile} from '../../../../domain/core/files/file';
import {FILE_TYPES} from '../../../../domain/core/files/fileType';
import {createMutex} from '../../core/mutex';
import type {Files} from './files';
import type {OnProgress} from './sealFile';

/** In characters: about ten of the picker's photos. The latest stays whatever its size. */
const REMEMBERED = 8e6;

/** Opens photos as `data:` addresses, so that they are never on the disk in the clear. */
export function openPhotos(files: Files) {
  const opened = new Map<string, string>();
  // One at a time, or a screenful of them would take turns with each other and not with the screen.
  const inTurn = createMutex();
  const nameOf = ({id, key}: SealedFile) => id + key;
  const known = (file: SealedFile) => opened.get(nameOf(file));

  function remember(file: SealedFile, address: string) {
    let used = address.length;
    for (const [name, {length}] of [...opened].reverse()) {
      if ((used += length) > REMEMBERED) {
        opened.delete(name);
      }
    }
    opened.set(nameOf(file), address);
    return address;
  }

  async function open(file: SealedFile, onProgress: OnProgress) {
    const parts = [`data:${FILE_TYPES[file.type].mimeType};base64,`];
    const pour = files.open(file, {onProgress});
    await pour(async slice => parts.push(base64.encode(slice)));
    return remember(file, parts.join(''));
  }

  return {
    known,
    open: (file: SealedFile, onProgress: OnProgress) =>
      inTurn(async () => known(file) ?? open(file, onProgress)),
  };
}
