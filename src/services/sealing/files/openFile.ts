import {
  chunkIndexesOf,
  openSlice,
  positionsIn,
  sliceCountOf,
  slicesInChunk,
} from '../../../../domain/core/files/chunks';
import type {SealedFile} from '../../../../domain/core/files/file';
import {Refusal} from '../../../../domain/refusal';
import {takingTurns} from '../../core/takingTurns';
import type {Pour} from '../../device/files';
import type {KeptChunks} from './keptChunks';
import type {OnProgress} from './sealFile';

export type Download = (file: SealedFile, index: number) => Promise<string>;

export interface OpenOptions {
  onProgress?: OnProgress;
  /** False leaves what it downloads off the phone, as for an export of everything. */
  keeps?: boolean;
}

/** A file's bytes, a slice at a time, from the phone where it has them. A download that broke off carries on. */
export const openFile =
  (
    kept: KeptChunks,
    download: Download,
    file: SealedFile,
    {onProgress, keeps = true}: OpenOptions = {},
  ): Pour =>
  async take => {
    const pause = takingTurns();

    /** Null unless all of the chunk opens. */
    async function open(chunk: string | null, index: number) {
      const sealed = slicesInChunk(chunk ?? '');
      const slices: Uint8Array[] = [];
      for (const [at, position] of positionsIn(file, index).entries()) {
        await pause();
        onProgress?.(position / sliceCountOf(file));
        const slice = openSlice(file, position, sealed[at] ?? '');
        if (!slice) {
          return null;
        }
        slices.push(slice);
      }
      return slices;
    }

    async function fetch(index: number) {
      const chunk = await download(file, index);
      const slices = await open(chunk, index);
      if (!slices) {
        throw new Refusal('fileDamaged');
      }
      if (keeps) {
        // A full phone can still show it.
        await kept.write(file, index, chunk).catch(() => {});
      }
      return slices;
    }

    for (const index of chunkIndexesOf(file)) {
      const onPhone = await kept.read(file, index).catch(() => null);
      for (const slice of (await open(onPhone, index)) ??
        (await fetch(index))) {
        await pause();
        await take(slice);
      }
    }
  };
