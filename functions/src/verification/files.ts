import type {
  DocumentReference,
  Firestore,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import {MOST_CHUNKS} from '../../../domain/verification/documents';
import {chunksIn, credentialFiles} from '../collections';
import type {CredentialFile} from '../collections/documents';
import {ignoreConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import {forEachDocument} from '../core/paging';

export const fileOf = (db: Firestore, ownerId: string, documentId: string) =>
  credentialFiles(db).doc(`${ownerId}_${documentId}`);

export const chunkOf = (
  file: DocumentReference<CredentialFile>,
  index: number,
) => chunksIn(file).doc(String(index));

/** In one write, which spares the file if an upload has touched it since it was read. */
function deleteFile({ref, updateTime}: QueryDocumentSnapshot<CredentialFile>) {
  const batch = ref.firestore.batch().delete(ref, {lastUpdateTime: updateTime});
  for (let index = 0; index < MOST_CHUNKS; index++) {
    batch.delete(chunkOf(ref, index));
  }
  return batch.commit().catch(ignoreConflict);
}

/** Everyone's, or one therapist's. */
export function deleteDiscardedFiles(
  {db, now}: Context,
  ownerId?: string,
): Promise<void> {
  const due = credentialFiles(db).where('discardAt', '<=', now());
  return forEachDocument(
    ownerId ? due.where('ownerId', '==', ownerId) : due,
    deleteFile,
  );
}
