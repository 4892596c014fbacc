import {
  doc,
  getDocFromServer,
  runTransaction,
  serverTimestamp,
  writeBatch,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';
import {
  chunkIndexesOf,
  storedSizeOf,
  type StoredFile,
} from '../../../../domain/core/files/chunks';
import type {SealedFile} from '../../../../domain/core/files/file';
import {Refusal} from '../../../../domain/refusal';
import {refusalCodeOf} from '../../core/backend';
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

type Audience = Pick<StoredFile, 'ownerId' | 'threadId'>;

/** Makes the file's document if there is none, and gives the number of chunks that the server has. */
const chunksArrived = (db: Firestore, file: SealedFile, audience: Audience) =>
  runTransaction(
    db,
    async transaction => {
      const begun = await readFile(db, transaction, file);
      if (!begun) {
        transaction.set(fileAt(db, file), {
          ...audience,
          size: storedSizeOf(file),
          chunks: 0,
          uses: 0,
          changedAt: serverTimestamp(),
        });
      } else if (begun.threadId !== audience.threadId) {
        throw new Refusal('notAllowed');
      }
      return begun?.chunks ?? 0;
    },
    // The queue does the retrying.
    {maxAttempts: 1},
  );

/** Not a transaction: while one commits the SDK does nothing else, so every message would wait for the chunk. */
const sendChunk = (
  db: Firestore,
  file: SealedFile,
  index: number,
  sealed: string,
) =>
  writeBatch(db)
    .set(chunkAt(db, file, index), {sealed})
    .update(fileAt(db, file), {chunks: index + 1, changedAt: serverTimestamp()})
    .commit();

/** Sends the chunks that the server lacks. It keeps no count of its own, so it carries on after any break. */
export async function uploadFile(
  db: Firestore,
  kept: KeptChunks,
  file: SealedFile,
  audience: Audience,
  onProgress: OnProgress,
): Promise<void> {
  const total = chunkIndexesOf(file).length;
  let next = await chunksArrived(db, file, audience);
  while (next < total) {
    const index = next;
    onProgress(index / total);
    const sealed = await kept.read(file, index);
    if (!sealed) {
      throw new Refusal('fileGone');
    }
    try {
      await sendChunk(db, file, index, sealed);
      next++;
    } catch (failure) {
      // The rules also refuse a chunk that the SDK repeats after a lost reply, or whose file was swept meanwhile.
      next = await chunksArrived(db, file, audience);
      if (next === index) {
        throw failure;
      }
    }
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
