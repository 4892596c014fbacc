import type {Firestore, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {
  MOST_CHUNKS,
  type CredentialDocument,
} from '../../../domain/verification/documents';
import {defineCollection} from '../core/collection';
import type {Context} from '../core/context';
import {forEachDocument} from '../core/paging';

/** `credentialFiles/{ownerId}_{documentId}`, with its encrypted `chunks` beneath. */
export interface CredentialFile {
  ownerId: string;
  document: CredentialDocument;
  chunksReceived: number;
  /** When an unfinished or unused file may be deleted. Null while the profile refers to it. */
  discardAt: number | null;
}

export const credentialFiles =
  defineCollection<CredentialFile>('credentialFiles');

export const fileOf = (db: Firestore, ownerId: string, documentId: string) =>
  credentialFiles(db).doc(`${ownerId}_${documentId}`);

export const chunkOf = (
  file: {path: string; firestore: Firestore},
  index: number,
) =>
  defineCollection<{encrypted: Buffer}>(`${file.path}/chunks`)(
    file.firestore,
  ).doc(String(index));

/** In one write, which fails if an upload has touched the file since it was read. */
function deleteFile({ref, updateTime}: QueryDocumentSnapshot<CredentialFile>) {
  const batch = ref.firestore.batch().delete(ref, {lastUpdateTime: updateTime});
  for (let index = 0; index < MOST_CHUNKS; index++) {
    batch.delete(chunkOf(ref, index));
  }
  return batch.commit();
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
