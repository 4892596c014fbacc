import {randomUUID} from 'node:crypto';
import {crc32, deflateSync} from 'node:zlib';
import {FieldValue, type Firestore} from 'firebase-admin/firestore';
import {
  SLICE_BYTES,
  chunkIndexesOf,
  joinSlices,
  newFileKey,
  positionsIn,
  sealSlice,
  storedSizeOf,
  type StoredFile,
} from '../../domain/core/files/chunks';
import type {SealedFile} from '../../domain/core/files/file';
import {fileTypeOf} from '../../domain/core/files/fileType';
import {samplePdf} from './documents';

/** Stores a file as its owner's phone would, for one item to carry. */
export async function seedFile(
  db: Firestore,
  audience: Pick<StoredFile, 'ownerId' | 'threadId'>,
  name: string,
  bytes: Uint8Array,
): Promise<SealedFile> {
  const file = {
    id: randomUUID(),
    key: newFileKey(),
    name,
    type: fileTypeOf(bytes)!,
    size: bytes.length,
  };
  const sliceAt = (position: number) =>
    bytes.subarray(position * SLICE_BYTES, (position + 1) * SLICE_BYTES);
  const stored = db.doc(`files/${file.id}`);
  const indexes = chunkIndexesOf(file);
  await Promise.all([
    stored.set({
      ...audience,
      size: storedSizeOf(file),
      chunks: indexes.length,
      uses: 1,
      changedAt: FieldValue.serverTimestamp(),
    }),
    ...indexes.map(index =>
      stored
        .collection('fileChunks')
        .doc(String(index))
        .set({
          sealed: joinSlices(
            positionsIn(file, index).map(at =>
              sealSlice(file, at, sliceAt(at)),
            ),
          ),
        }),
    ),
  ]);
  return file;
}

export const sleepGuide = async (): Promise<Uint8Array> =>
  samplePdf(
    'Dormir mejor',
    'Levántate a la misma hora, también el fin de semana.',
    'Deja el teléfono fuera de la cama.',
    'Si no llega el sueño, sal de la cama un rato.',
  );

export function pngChunk(name: string, data: Uint8Array): Buffer {
  const chunk = Buffer.concat([
    Buffer.alloc(4),
    Buffer.from(name),
    data,
    Buffer.alloc(4),
  ]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** The colour of a sunrise over the sea, at a point whose coordinates run from 0 to 1. */
function sunriseAt(x: number, y: number): number[] {
  if (y > 0.8 + 0.03 * Math.sin(7 * x + 2)) {
    return [17, 159, 179];
  }
  if (y > 0.62 + 0.025 * Math.sin(9 * x)) {
    return [139, 201, 211];
  }
  return Math.hypot((x - 0.64) * 1.33, y - 0.55) < 0.17
    ? [255, 226, 160]
    : [205 + 70 * y, 230 - 10 * y, 242 - 70 * y];
}

/** A drawn photo, as a PNG. */
export function sunrisePhoto(width = 960, height = 720): Buffer {
  const rows = Array.from({length: height}, (_, y) =>
    Buffer.from([
      0,
      ...Array.from({length: width}, (__, x) =>
        sunriseAt(x / width, y / height),
      ).flat(),
    ]),
  );
  // 8 bits for each of red, green and blue.
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 2, 0, 0, 0]);
  header.writeUInt32BE(width);
  header.writeUInt32BE(height, 4);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    pngChunk('IHDR', header),
    pngChunk('IDAT', deflateSync(Buffer.concat(rows))),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
}
