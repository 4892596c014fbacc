import {
  FieldPath,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import {jobCursors} from '../collections';
import {logFailure} from './log';

const AT_ONCE = 25;
/** A scan rereads each document by id, so a long page cannot go stale. */
const SCAN_PAGE = 20 * AT_ONCE;

type Work<Shape> = (document: QueryDocumentSnapshot<Shape>) => Promise<unknown>;

async function workThrough<Shape>(
  query: Query<Shape>,
  pageSize: number,
  work: Work<Shape>,
  onProgress?: (lastId: string) => Promise<unknown>,
): Promise<void> {
  const {docs, size} = await query.limit(pageSize).get();
  for (let from = 0; from < size; from += AT_ONCE) {
    const group = docs.slice(from, from + AT_ONCE);
    await Promise.all(
      group.map(async document => {
        try {
          await work(document);
        } catch (failure) {
          logFailure(document.ref.path, failure);
        }
      }),
    );
    const reached = group[AT_ONCE - 1];
    if (reached) {
      await onProgress?.(reached.id);
    }
  }
  const last = docs[pageSize - 1];
  return (
    last && workThrough(query.startAfter(last), pageSize, work, onProgress)
  );
}

/**
 * Processes a query page by page. A document's failure is logged and stops no
 * other. Use it when the work removes each document from the query's results,
 * so that an interrupted run needs no cursor.
 */
export const forEachDocument = <Shape>(
  query: Query<Shape>,
  work: Work<Shape>,
): Promise<void> => workThrough(query, AT_ONCE, work);

/** Visits every document in id order, and carries on from the last group done if a run was cut short. */
export async function scanResumably<Shape>(
  jobName: string,
  query: Query<Shape>,
  work: Work<Shape>,
): Promise<void> {
  const cursor = jobCursors(query.firestore).doc(jobName);
  const stoppedAt = (await cursor.get()).data()?.after;
  const ordered = query.orderBy(FieldPath.documentId());
  await workThrough(
    stoppedAt ? ordered.startAfter(stoppedAt) : ordered,
    SCAN_PAGE,
    work,
    after => cursor.set({after}),
  );
  await cursor.delete();
}
