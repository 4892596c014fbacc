import {
  FieldPath,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import {jobCursors} from '../collections';
import {countAll} from './backlog';
import type {Context} from './context';
import {logFailure} from './log';

const AT_ONCE = 25;
/** A scan rereads each document by id, so a long page cannot go stale. */
const SCAN_PAGE = 20 * AT_ONCE;

type Work<Shape> = (document: QueryDocumentSnapshot<Shape>) => Promise<unknown>;

interface Pace {
  pageSize: number;
  atOnce: number;
  onProgress?(lastId: string, anyFailed: boolean): Promise<unknown>;
  onEnd?(): Promise<unknown>;
}

async function workThrough<Shape>(
  query: Query<Shape>,
  work: Work<Shape>,
  {pageSize, atOnce, onProgress, onEnd}: Pace,
): Promise<void> {
  const failures: unknown[] = [];
  async function attempt(document: QueryDocumentSnapshot<Shape>) {
    try {
      await work(document);
    } catch (failure) {
      logFailure(document.ref.path, failure);
      failures[0] ??= failure;
    }
  }

  let last: QueryDocumentSnapshot<Shape> | undefined;
  do {
    const rest: Query<Shape> = last ? query.startAfter(last) : query;
    const {docs} = await rest.limit(pageSize).get();
    for (let from = 0; from < docs.length; from += atOnce) {
      const group = docs.slice(from, from + atOnce);
      await Promise.all(group.map(attempt));
      const reached = group[atOnce - 1];
      if (reached) {
        await onProgress?.(reached.id, failures.length > 0);
      }
    }
    last = docs[pageSize - 1];
  } while (last);

  await onEnd?.();
  if (failures.length > 0) {
    throw failures[0];
  }
}

/**
 * Processes a query page by page. A document's failure is logged and stops no
 * other, and the first is thrown at the end. Use it when the work removes each
 * document from the query's results, so that an interrupted run needs no cursor.
 */
export const forEachDocument = <Shape>(
  query: Query<Shape>,
  work: Work<Shape>,
  {atOnce = AT_ONCE} = {},
): Promise<void> =>
  workThrough(query, work, {pageSize: Math.max(AT_ONCE, atOnce), atOnce});

/**
 * The same for every document in id order. It carries on from the last group done if a run was
 * cut short, and still fails at the end if a document failed in that run.
 */
export async function scanResumably<Shape>(
  jobName: string,
  query: Query<Shape>,
  work: Work<Shape>,
): Promise<void> {
  const cursor = jobCursors(query.firestore).doc(jobName);
  const {after: stoppedAt, failed = false} = (await cursor.get()).data() ?? {};
  const ordered = query.orderBy(FieldPath.documentId());
  await workThrough(stoppedAt ? ordered.startAfter(stoppedAt) : ordered, work, {
    pageSize: SCAN_PAGE,
    atOnce: AT_ONCE,
    onProgress: (after, anyFailed) =>
      cursor.set({after, failed: failed || anyFailed}),
    onEnd: () => cursor.delete(),
  });
  if (failed) {
    throw new Error(`An earlier run of ${jobName} left a document undone`);
  }
}

/** What a scan that is under way, or was cut short, has yet to visit. */
export async function leftOfScan(
  jobName: string,
  query: Query<unknown>,
): Promise<number> {
  const cursor = await jobCursors(query.firestore).doc(jobName).get();
  const stoppedAt = cursor.data()?.after;
  return stoppedAt
    ? countAll(query.orderBy(FieldPath.documentId()).startAfter(stoppedAt))
    : 0;
}

/** When a job's last run without a failure began, or 0. */
export const lastSuccessOf = async (
  {db}: Context,
  jobName: string,
): Promise<number> =>
  (await jobCursors(db).doc(jobName).get()).data()?.succeededAt ?? 0;

/** Hands `work` that time, so that it covers whatever a missed or failed run left. */
export async function sinceLastSuccess(
  context: Context,
  jobName: string,
  work: (since: number) => Promise<void>,
): Promise<void> {
  const startedAt = context.now();
  await work(Math.min(await lastSuccessOf(context, jobName), startedAt));
  await jobCursors(context.db).doc(jobName).set({succeededAt: startedAt});
}
