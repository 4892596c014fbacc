import {gcm} from '@noble/ciphers/aes.js';
import {managedNonce, randomBytes, utf8ToBytes} from '@noble/ciphers/utils.js';
import {base64} from '@scure/base';
import type {SealedFile} from './file';

const VERSION = '1';

/** What is sealed in one go, between which the screen can draw. A multiple of three, so that slices join in base64. */
export const SLICE_BYTES = 16_383;
/** It makes a chunk 175 KB, which is little to send again when a slow connection breaks. */
const SLICES_IN_CHUNK = 8;
const NONCE_AND_TAG_BYTES = 28;
const SEPARATOR = '.';

type Sized = Pick<SealedFile, 'size'>;

/** `files/{id}`: all that the server knows of a file. Its chunks are `fileChunks/{index}` beneath it. */
export interface StoredFile {
  ownerId: string;
  /** The thread whose other person may read it, or null for a therapist's own. */
  threadId: string | null;
  /** The characters of all its chunks, once they have arrived. */
  size: number;
  /** How many have arrived. They come in order. */
  chunks: number;
  /** How many items carry it. The server deletes a file that has gone a day with none. */
  uses: number;
}

export const newFileKey = (): string => base64.encode(randomBytes(32));

export const sliceCountOf = ({size}: Sized): number =>
  Math.ceil(size / SLICE_BYTES);

export const chunkIndexesOf = (file: Sized): number[] => [
  ...Array(Math.ceil(sliceCountOf(file) / SLICES_IN_CHUNK)).keys(),
];

const bytesAt = ({size}: Sized, position: number) =>
  Math.min(SLICE_BYTES, size - position * SLICE_BYTES);

/** The places in the file of a chunk's slices. */
export function positionsIn(file: Sized, index: number): number[] {
  const first = index * SLICES_IN_CHUNK;
  const length = Math.min(SLICES_IN_CHUNK, sliceCountOf(file) - first);
  return Array.from({length}, (_, at) => first + at);
}

/** In characters. */
export const chunkLengthOf = (file: Sized, index: number): number =>
  positionsIn(file, index)
    .map(position => bytesAt(file, position) + NONCE_AND_TAG_BYTES)
    .reduce(
      (length, bytes) => length + 4 * Math.ceil(bytes / 3) + SEPARATOR.length,
      -SEPARATOR.length,
    );

export const storedSizeOf = (file: Sized): number =>
  chunkIndexesOf(file).reduce(
    (size, index) => size + chunkLengthOf(file, index),
    0,
  );

export const joinSlices = (sealed: string[]): string => sealed.join(SEPARATOR);

export const slicesInChunk = (chunk: string): string[] =>
  chunk.split(SEPARATOR);

/** A slice opens only in its own file and place, so none can be swapped, repeated or left off. */
const cipherFor = (file: SealedFile, position: number) =>
  managedNonce(gcm)(
    base64.decode(file.key),
    utf8ToBytes(
      JSON.stringify([VERSION, file.id, position, sliceCountOf(file)]),
    ),
  );

export const sealSlice = (
  file: SealedFile,
  position: number,
  bytes: Uint8Array,
): string => base64.encode(cipherFor(file, position).encrypt(bytes));

/** Null when it is damaged, or is not this slice. */
export function openSlice(
  file: SealedFile,
  position: number,
  sealed: string,
): Uint8Array | null {
  try {
    const bytes = cipherFor(file, position).decrypt(base64.decode(sealed));
    return bytes.length === bytesAt(file, position) ? bytes : null;
  } catch {
    return null;
  }
}
