import {v4 as uuid} from 'uuid';
import {
  SLICE_BYTES,
  joinSlices,
  newFileKey,
  positionsIn,
  sealSlice,
} from '../../../../domain/core/files/chunks';
import {nameFrom, type SealedFile} from '../../../../domain/core/files/file';
import {prepareFile} from '../../../../domain/core/files/prepare';
import {Refusal} from '../../../../domain/refusal';
import {takingTurns} from '../../core/takingTurns';
import type {PickedBytes, Pour} from '../../device/files';
import type {KeptChunks} from './keptChunks';

/** Told how much is done, from 0 to 1. It stops the work by throwing. */
export type OnProgress = (share: number) => void;

/** Seals a new file, under a key of its own, into the phone's storage. `pour` gives it whole slices. */
export async function sealFile(
  kept: KeptChunks,
  {name, type, size}: Omit<SealedFile, 'id' | 'key'>,
  pour: Pour,
): Promise<SealedFile> {
  const file = {id: uuid(), key: newFileKey(), name, type, size};
  const pause = takingTurns();
  const sealed: string[] = [];
  let position = 0;
  let index = 0;
  try {
    await pour(async slice => {
      await pause();
      sealed.push(sealSlice(file, position++, slice));
      if (sealed.length === positionsIn(file, index).length) {
        await kept.write(file, index++, joinSlices(sealed.splice(0)));
      }
    });
  } catch (failure) {
    await kept.forget(file);
    throw failure;
  }
  return file;
}

/** Checks, cleans and seals what a picker gave, and then removes the picker's copy. */
export async function sealPicked(
  kept: KeptChunks,
  picked: PickedBytes,
  onProgress: OnProgress,
): Promise<SealedFile> {
  try {
    const clean = await prepareFile(picked);
    if (typeof clean === 'string') {
      throw new Refusal(clean);
    }
    const {type, size, read} = clean;
    const name = nameFrom(picked.name);
    return await sealFile(kept, {name, type, size}, async take => {
      for (let from = 0; from < size; from += SLICE_BYTES) {
        onProgress(from / size);
        const slice = await read(from, SLICE_BYTES);
        if (slice.length !== Math.min(SLICE_BYTES, size - from)) {
          throw new Refusal('fileDamaged');
        }
        await take(slice);
      }
    });
  } finally {
    await picked.close();
  }
}
