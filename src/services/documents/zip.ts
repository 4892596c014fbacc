import {utf8ToBytes} from '@noble/ciphers/utils.js';
import {Zip, ZipDeflate} from 'fflate';
import {nextTurn} from '../core/nextTurn';
import {IN_A_SLICE, slicesOf, type SharedFile} from '../device/files';

/** It is never cut inside a character. */
function* slicesOfText(text: string) {
  for (let from = 0, to = 0; from < text.length; from = to) {
    to = from + IN_A_SLICE;
    to += Number((text.codePointAt(to - 1) ?? 0) > 0xffff);
    yield utf8ToBytes(text.slice(from, to));
  }
}

/** A ZIP file that is built in memory, a slice at a time. */
export function openZip(madeAt: number) {
  const parts: Uint8Array[] = [];
  const zip = new Zip((failure, part) => {
    if (failure) {
      throw failure;
    }
    parts.push(part);
  });

  return {
    async add(file: SharedFile) {
      // A PDF is compressed already, but some readers refuse a streamed entry that is merely stored.
      const entry = new ZipDeflate(file.name, {level: 0});
      entry.mtime = madeAt;
      zip.add(entry);
      const slices =
        'text' in file ? slicesOfText(file.text) : slicesOf(file.parts);
      for (const slice of slices) {
        entry.push(slice);
        await nextTurn();
      }
      entry.push(new Uint8Array(), true);
    },

    close(): Uint8Array[] {
      zip.end();
      return parts;
    },
  };
}
