import {
  FieldPath,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import {defineCollection} from './collection';
import {logFailure} from './log';

const PAGE_SIZE = 25;

const jobCursors = defineCollection<{after: string}>('jobCursors');

type Work<Shape> = (document: QueryDocumentSnapshot<Shape>) => Promise<unknown>;

/**
 * Works through a query a page at a time; one document's failure stops no other.
 * It suits work that takes a document out of the query, which resumes by itself.
 */
export async function forEachDocument<Shape>(
  query: Query<Shape>,
  work: Work<Shape>,
  afterPage?: (lastId: string) => Promise<unknown>,
): Promise<void> {
  const {docs} = await query.limit(PAGE_SIZE).get();
  await Promise.all(
    docs.map(document =>
      work(document).catch(failure => logFailure(document.ref.path, failure)),
    ),
  );
  const last = docs[PAGE_SIZE - 1];
  if (last) {
    await afterPage?.(last.id);
    return forEachDocument(query.startAfter(last), work, afterPage);
  }
}

/** Visits every document in id order, and carries on from the last page done if a run was cut short. */
export async function scanResumably<Shape>(
  jobName: string,
  query: Query<Shape>,
  work: Work<Shape>,
): Promise<void> {
  const cursor = jobCursors(query.firestore).doc(jobName);
  const stoppedAt = (await cursor.get()).data()?.after;
  const ordered = query.orderBy(FieldPath.documentId());
  await forEachDocument(
    stoppedAt ? ordered.startAfter(stoppedAt) : ordered,
    work,
    after => cursor.set({after}),
  );
  await cursor.delete();
}
