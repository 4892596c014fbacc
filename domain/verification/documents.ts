import {z} from 'zod';
import {idSchema} from '../core/id';
import {defineCall} from '../core/serverCall';
import {FILE_MAX_BYTES} from '../core/files/file';
import {fileTypeOf, type FileType} from '../core/files/fileType';

export const MOST_DOCUMENTS = 5;
export const DOCUMENT_MAX_BYTES = FILE_MAX_BYTES;
/** 512 KiB less two bytes: a multiple of three, so that base64 is cut and joined without decoding it. */
export const CHUNK_BYTES = 512 * 1024 - 2;
const CHUNK_CHARACTERS = (CHUNK_BYTES / 3) * 4;
const FILE_NAME_MAX = 120;

export const DOCUMENT_TYPES = ['pdf', 'jpeg', 'png'] satisfies FileType[];
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/** A whole, stored file. Its content never changes. */
export interface CredentialDocument {
  id: string;
  name: string;
  type: DocumentType;
  size: number;
}

export function documentTypeOf(bytes: Uint8Array): DocumentType | undefined {
  const type = fileTypeOf(bytes);
  return DOCUMENT_TYPES.find(accepted => accepted === type);
}

export const chunkCount = (size: number): number =>
  Math.ceil(size / CHUNK_BYTES);

export const MOST_CHUNKS = chunkCount(DOCUMENT_MAX_BYTES);

export const sizeOfBase64 = (base64: string): number =>
  (base64.length / 4) * 3 - (base64.slice(-2).split('=').length - 1);

/** The calls that upload one file, in order. */
export function chunksOf(
  documentId: string,
  {name, base64}: {name: string; base64: string},
) {
  const size = sizeOfBase64(base64);
  return Array.from({length: chunkCount(size)}, (_, index) => ({
    documentId,
    name,
    size,
    index,
    base64: base64.slice(
      index * CHUNK_CHARACTERS,
      (index + 1) * CHUNK_CHARACTERS,
    ),
  }));
}

const chunkIndexSchema = z
  .int()
  .min(0)
  .max(MOST_CHUNKS - 1);

/** The last chunk adds the document to the caller's profile. */
export const uploadDocumentChunkCall = defineCall()({
  name: 'uploadDocumentChunk',
  roles: ['therapist'],
  whileSuspended: true,
  input: z.strictObject({
    documentId: z.uuid(),
    name: z
      .string()
      .min(1)
      .max(1000)
      .overwrite(name => [...name].slice(0, FILE_NAME_MAX).join('')),
    size: z.int().min(1),
    index: chunkIndexSchema,
    base64: z.base64().min(1).max(CHUNK_CHARACTERS),
  }),
  hourlyLimit: 4 * MOST_DOCUMENTS * MOST_CHUNKS,
});

/** Takes a document out of the form, or drops an upload that broke. */
export const removeDocumentCall = defineCall()({
  name: 'removeDocument',
  roles: ['therapist'],
  whileSuspended: true,
  input: z.strictObject({documentId: z.uuid()}),
  hourlyLimit: 100,
});

export const readDocumentChunkCall = defineCall<{base64: string}>()({
  name: 'readDocumentChunk',
  roles: ['therapist', 'verifier'],
  whileSuspended: true,
  input: z.strictObject({
    therapistId: idSchema,
    documentId: z.uuid(),
    index: chunkIndexSchema,
  }),
  hourlyLimit: 3000,
});
