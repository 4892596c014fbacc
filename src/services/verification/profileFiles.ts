import {Refusal} from '../../../domain/refusal';
import {
  chunkCount,
  chunksOf,
  readDocumentChunkCall,
  removeDocumentCall,
  uploadDocumentChunkCall,
  type CredentialDocument,
} from '../../../domain/verification/documents';
import {photoSchema} from '../../../domain/verification/form';
import {callServer} from '../core/backend';
import type {Services} from '../core/services';
import type {CropperWords, PickedFile} from '../device/files';

export async function pickPhoto(
  {files}: Services,
  words: CropperWords,
): Promise<string | null> {
  const photo = await files.pickPhoto(words);
  if (photo !== null && !photoSchema.safeParse(photo).success) {
    throw new Refusal('photoUnusable');
  }
  return photo;
}

export async function uploadDocument(
  {backend}: Services,
  documentId: string,
  file: PickedFile,
  onProgress: (share: number) => void,
): Promise<void> {
  const chunks = chunksOf(documentId, file);
  if (chunks.length === 0) {
    throw new Refusal('documentUnreadable');
  }
  try {
    for (const chunk of chunks) {
      await callServer(backend, uploadDocumentChunkCall, chunk);
      onProgress((chunk.index + 1) / chunks.length);
    }
  } catch (failure) {
    // With no connection this fails too, and the server's sweep removes the pieces.
    await callServer(backend, removeDocumentCall, {documentId}).catch(() => {});
    throw failure;
  }
}

export async function downloadDocument(
  {backend}: Services,
  therapistId: string,
  {id, size}: CredentialDocument,
  onProgress: (share: number) => void,
): Promise<string> {
  const count = chunkCount(size);
  let base64 = '';
  for (let index = 0; index < count; index++) {
    const chunk = await callServer(backend, readDocumentChunkCall, {
      therapistId,
      documentId: id,
      index,
    });
    base64 += chunk.base64;
    onProgress((index + 1) / count);
  }
  return base64;
}
