import {Timestamp, type QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {DAY} from '../../../domain/core/time';
import type {StoredFile} from '../../../domain/core/files/chunks';
import {fileChunksIn, files} from '../collections';
import type {Job} from '../core/area';
import {countAll} from '../core/backlog';
import {ignoreConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import {forEachDocument} from '../core/paging';

/** A phone that comes back later still has the chunks, and sends them again. */
const UNUSED_FILES_KEPT_FOR = DAY;

/** A write may be 10 MiB, and a deleted document counts at its size. */
const CHUNKS_AT_ONCE = 30;

const unused = ({db, now}: Context) =>
  files(db)
    .where('uses', '==', 0)
    .where(
      'changedAt',
      '<',
      Timestamp.fromMillis(now() - UNUSED_FILES_KEPT_FOR),
    );

/** From the last chunk back, so that `chunks` is true at every step. It stops if the file's phone touches it. */
async function deleteFile(file: QueryDocumentSnapshot<StoredFile>) {
  const {ref} = file;
  let lastUpdateTime = file.updateTime;
  for (let {chunks} = file.data(); chunks > 0;) {
    const left = Math.max(0, chunks - CHUNKS_AT_ONCE);
    const batch = ref.firestore.batch();
    batch.update(ref, {chunks: left}, {lastUpdateTime});
    while (chunks > left) {
      batch.delete(fileChunksIn(ref).doc(String(--chunks)));
    }
    const [written] = await batch.commit();
    lastUpdateTime = written?.writeTime ?? lastUpdateTime;
  }
  await ref.delete({lastUpdateTime});
}

/** Deletes uploads that were cancelled or abandoned, and files whose last item was deleted. */
export const sweepFiles: Job = {
  name: 'sweepFiles',
  schedule: 'every 60 minutes',
  backlog: context => countAll(unused(context)),
  run: context =>
    forEachDocument(unused(context), file =>
      deleteFile(file).catch(ignoreConflict),
    ),
};
