import {
  FieldPath,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import {jobCursors} from '../collections';
import {logFailure} from './log';

const AT_ONCE = 25;
/** A scan's work reads its subject afresh by id, so its pages can be long. */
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
 * Works through a query a page at a time; one document's failure stops no other.
 * It suits work that takes a document out of the query, which resumes by itself.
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
