import {Zip, ZipDeflate} from 'fflate';
import {takingTurns} from '../takingTurns';
import {pourOf, type NamedContent, type Pour} from '../../device/files';

/** A ZIP file that is made as it is poured, so it is never whole in memory. A file with no bytes is left out. */
export const zipOf =
  (files: NamedContent[], madeAt: number): Pour =>
  async take => {
    const pause = takingTurns();
    const made: Uint8Array[] = [];
    const zip = new Zip((failure, part) => {
      if (failure) {
        throw failure;
      }
      made.push(part);
    });

    async function handOn() {
      for (const part of made.splice(0)) {
        await take(part);
      }
      await pause();
    }

    function begin({name}: NamedContent) {
      // A PDF is compressed already, but some readers refuse a streamed entry that is merely stored.
      const entry = new ZipDeflate(name, {level: 0});
      entry.mtime = madeAt;
      zip.add(entry);
      return entry;
    }

    for (const file of files) {
      let entry: ZipDeflate | undefined;
      await pourOf(file)(slice => {
        (entry ??= begin(file)).push(slice);
        return handOn();
      });
      entry?.push(new Uint8Array(), true);
    }
    zip.end();
    await handOn();
  };
