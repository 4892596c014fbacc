import {
  doc,
  getDocFromServer,
  runTransaction,
  serverTimestamp,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';
import {
  chunkIndexesOf,
  storedSizeOf,
  type StoredFile,
} from '../../../domain/files/chunks';
import type {SealedFile} from '../../../domain/files/file';
import {Refusal} from '../../../domain/refusal';
import {refusalCodeOf} from '../core/backend';
import type {KeptChunks} from './keptChunks';
import type {OnProgress} from './sealFile';

const fileAt = (db: Firestore, {id}: SealedFile) => doc(db, 'files', id);

const chunkAt = (db: Firestore, file: SealedFile, index: number) =>
  doc(fileAt(db, file), 'fileChunks', String(index));

const readFile = async (
  db: Firestore,
  transaction: Transaction,
  file: SealedFile,
) => (await transaction.get(fileAt(db, file))).data() as StoredFile | undefined;

/** A transaction is a request of its own, so no message waits behind it. The queue does the retrying. */
const commit = <Result>(
  db: Firestore,
  write: (transaction: Transaction) => Promise<Result>,
) => runTransaction(db, write, {maxAttempts: 1});

/** Sends the chunks that the server lacks. It keeps no count of its own, so it carries on after any break. */
export async function uploadFile(
  db: Firestore,
  kept: KeptChunks,
  file: SealedFile,
  audience: Pick<StoredFile, 'ownerId' | 'threadId'>,
  onProgress: OnProgress,
): Promise<void> {
  const changedAt = serverTimestamp();
  const indexes = chunkIndexesOf(file);
  const {chunks, threadId} = await commit(db, async transaction => {
    const begun = await readFile(db, transaction, file);
    const fresh = {...audience, size: storedSizeOf(file), chunks: 0, uses: 0};
    if (!begun) {
      transaction.set(fileAt(db, file), {...fresh, changedAt});
    }
    return begun ?? fresh;
  });
  if (threadId !== audience.threadId) {
    throw new Refusal('notAllowed');
  }
  for (const index of indexes.slice(chunks)) {
    onProgress(index / indexes.length);
    const sealed = await kept.read(file, index);
    if (!sealed) {
      throw new Refusal('fileGone');
    }
    await commit(db, async transaction => {
      transaction.set(chunkAt(db, file, index), {sealed});
      transaction.update(fileAt(db, file), {chunks: index + 1, changedAt});
    });
  }
  onProgress(1);
}

export async function downloadChunk(
  db: Firestore,
  file: SealedFile,
  index: number,
): Promise<string> {
  // The rules read the file's document, so they refuse a chunk of one that was deleted.
  const found = await getDocFromServer(chunkAt(db, file, index)).catch(
    failure => {
      if (refusalCodeOf(failure) !== 'notAllowed') {
        throw failure;
      }
    },
  );
  if (!found?.exists()) {
    throw new Refusal('fileGone');
  }
  return found.get('sealed');
}

/** Counts, in the transaction that writes an item, the file that it takes up and the one that it lets go. It reads, so call it before any write. */
export async function countUses(
  db: Firestore,
  transaction: Transaction,
  {before, after}: {before?: SealedFile; after?: SealedFile},
): Promise<void> {
  if (before?.id === after?.id) {
    return;
  }
  const [dropped, taken] = await Promise.all(
    [before, after].map(file => file && readFile(db, transaction, file)),
  );
  const changedAt = serverTimestamp();
  if (before && dropped?.uses) {
    transaction.update(fileAt(db, before), {uses: dropped.uses - 1, changedAt});
  }
  if (after) {
    if (taken?.chunks !== chunkIndexesOf(after).length) {
      throw new Error('The file was swept since it was uploaded');
    }
    transaction.update(fileAt(db, after), {uses: taken.uses + 1, changedAt});
  }
}
