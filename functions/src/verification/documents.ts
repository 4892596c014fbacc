import {Refusal} from '../../../domain/refusal';
import {MINUTE} from '../../../domain/core/time';
import {
  CHUNK_BYTES,
  DOCUMENT_MAX_BYTES,
  MOST_DOCUMENTS,
  chunkCount,
  documentTypeOf,
  readDocumentChunkCall,
  removeDocumentCall,
  uploadDocumentChunkCall,
} from '../../../domain/verification/documents';
import {audit} from '../core/auditLog';
import {decrypt, encrypt} from '../core/encryption';
import {handle} from '../core/endpoint';
import {chunkOf, deleteDiscardedFiles, fileOf} from './files';
import {readProfile, writeProfile} from './profiles';

const ABANDONED_AFTER = 30 * MINUTE;

/** Chunks come in order. Any of them can be sent again, and the first starts the file anew. */
export const uploadDocumentChunk = handle(
  uploadDocumentChunkCall,
  async (context, {id: ownerId}, {documentId, name, size, index, base64}) => {
    const {db, settings, now} = context;
    const bytes = Buffer.from(base64, 'base64');
    if (size > DOCUMENT_MAX_BYTES) {
      throw new Refusal('documentTooLarge');
    }
    if (bytes.length !== Math.min(CHUNK_BYTES, size - index * CHUNK_BYTES)) {
      throw new Refusal('uploadBroken');
    }
    const file = fileOf(db, ownerId, documentId);
    const chunk = chunkOf(file, index);

    await db.runTransaction(async transaction => {
      const profile = await readProfile(context, ownerId, transaction);
      const begun = (await transaction.get(file)).data();
      // A whole file is never rewritten: a verifier may have approved it.
      if (begun?.discardAt === null) {
        return;
      }
      if (profile.documents.length >= MOST_DOCUMENTS) {
        throw new Refusal('tooManyDocuments');
      }
      if (
        index > 0 &&
        (begun?.document.size !== size || begun.chunksReceived < index)
      ) {
        throw new Refusal('uploadBroken');
      }
      const type = index === 0 ? documentTypeOf(bytes) : begun?.document.type;
      if (!type) {
        throw new Refusal('documentType');
      }
      const document = {id: documentId, name, type, size};
      const isWhole = index + 1 === chunkCount(size);
      transaction.set(chunk, {encrypted: encrypt(settings, chunk.path, bytes)});
      transaction.set(file, {
        ownerId,
        document,
        chunksReceived: index + 1,
        discardAt: isWhole ? null : now() + ABANDONED_AFTER,
      });
      if (isWhole) {
        writeProfile(context, transaction, profile, {
          ...profile,
          documents: [...profile.documents, document],
        });
      }
    });
    return null;
  },
);

/** A file that was submitted or approved is kept until a later revision replaces it. */
export const removeDocument = handle(
  removeDocumentCall,
  async (context, {id: ownerId}, {documentId}) => {
    const {db, now} = context;
    await db.runTransaction(async transaction => {
      const profile = await readProfile(context, ownerId, transaction);
      const file = await transaction.get(fileOf(db, ownerId, documentId));
      if (file.data()?.discardAt) {
        transaction.update(file.ref, {discardAt: now()});
      } else if (file.exists) {
        writeProfile(context, transaction, profile, {
          ...profile,
          documents: profile.documents.filter(({id}) => id !== documentId),
        });
      }
    });
    await deleteDiscardedFiles(context, ownerId);
    return null;
  },
);

/** A therapist reads their own documents. A verifier reads those that were submitted, and each read is recorded. */
export const readDocumentChunk = handle(
  readDocumentChunkCall,
  async (context, caller, {therapistId, documentId, index}) => {
    if (caller.role === 'verifier') {
      const {submitted, approved} = await readProfile(context, therapistId);
      if (
        ![submitted, approved].some(claim =>
          claim?.documents.some(({id}) => id === documentId),
        )
      ) {
        throw new Refusal('notFound');
      }
      await audit(context, {
        action: 'documentRead',
        actorId: caller.id,
        subjectId: therapistId,
        details: {documentId, chunk: index},
      });
    } else if (caller.id !== therapistId) {
      throw new Refusal('notAllowed');
    }
    const chunk = chunkOf(fileOf(context.db, therapistId, documentId), index);
    const stored = (await chunk.get()).data();
    if (!stored) {
      throw new Refusal('notFound');
    }
    return {
      base64: decrypt(context.settings, chunk.path, stored.encrypted).toString(
        'base64',
      ),
    };
  },
);
