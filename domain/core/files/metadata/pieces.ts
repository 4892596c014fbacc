import {concatBytes} from '@noble/ciphers/utils.js';

/** Bytes that are read a part at a time, so that a large file is never in memory. */
export interface ByteSource {
  size: number;
  /** It gives fewer only at the end of the file. */
  read(from: number, length: number): Promise<Uint8Array>;
}

/** A stretch of the original to keep, or new bytes. */
export type Piece = {from: number; length: number} | Uint8Array;

/** Null for a file whose structure cannot be followed to its end, and so cannot be cleaned. */
export type Stripper = (source: ByteSource) => Promise<Piece[] | null>;

/** Several times what an encoder writes in 10 MB. It bounds the work on a file of millions of empty ones. */
export const MOST_SEGMENTS = 10_000;

export const viewOf = ({buffer, byteOffset, length}: Uint8Array): DataView =>
  new DataView(buffer, byteOffset, length);

export const latin1Of = (bytes: Uint8Array): string =>
  String.fromCharCode(...bytes);

export const bytesOf = (latin1: string): Uint8Array =>
  Uint8Array.from([...latin1], character => character.charCodeAt(0));

export function uint32(value: number, littleEndian = false): Uint8Array {
  const bytes = new Uint8Array(4);
  viewOf(bytes).setUint32(0, value, littleEndian);
  return bytes;
}

export const sizeOf = (pieces: Piece[]): number =>
  pieces.reduce((size, {length}) => size + length, 0);

/** Stretches that touch become one, and so take one read. */
function merged(pieces: Piece[]): Piece[] {
  const all: Piece[] = [];
  for (const piece of pieces) {
    const last = all[all.length - 1];
    const touches =
      last && 'from' in last && 'from' in piece
        ? last.from + last.length === piece.from
        : false;
    if (last && touches) {
      all[all.length - 1] = {...last, length: last.length + piece.length};
    } else {
      all.push(piece);
    }
  }
  return all;
}

/** The pieces, one after another, as a file. */
export function joinPieces(source: ByteSource, pieces: Piece[]): ByteSource {
  const all = merged(pieces);

  async function read(from: number, length: number) {
    const parts: Uint8Array[] = [];
    let start = 0;
    for (const piece of all) {
      const skip = Math.max(0, from - start);
      const end = Math.min(piece.length, from + length - start);
      if (skip < end) {
        parts.push(
          'from' in piece
            ? await source.read(piece.from + skip, end - skip)
            : piece.subarray(skip, end),
        );
      }
      start += piece.length;
    }
    return concatBytes(...parts);
  }

  return {size: sizeOf(all), read};
}
