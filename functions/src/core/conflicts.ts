import {setTimeout as pause} from 'node:timers/promises';
import {
  GrpcStatus,
  type DocumentData,
  type DocumentSnapshot,
  type UpdateData,
  type WriteBatch,
} from 'firebase-admin/firestore';

const MOST_TRIES = 25;
const CONFLICTS = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/** Throwing it makes `retryOnConflict` start again. */
export const conflict = (): Error =>
  Object.assign(new Error('Another write came first'), {
    code: GrpcStatus.ABORTED,
  });

/** For `catch`, where a write is no longer wanted once another has come first. */
export function ignoreConflict(failure: unknown): void {
  if (!CONFLICTS.includes(Object(failure).code)) {
    throw failure;
  }
}

/**
 * Makes a batch fail if a document has changed since it was read. A batch has
 * preconditions only on what it writes, so one field is rewritten as it is.
 */
export const requireUnchanged = (
  batch: WriteBatch,
  stored: DocumentSnapshot,
  field: string,
): WriteBatch =>
  batch.update(
    stored.ref,
    {[field]: stored.get(field)},
    {lastUpdateTime: stored.updateTime},
  );

/**
 * Writes `fields` in a batch that fails if the document was changed or created
 * since it was read. A new document also gets `initial`.
 */
export const createOrUpdate = <Shape extends DocumentData>(
  batch: WriteBatch,
  stored: DocumentSnapshot<Shape, Shape>,
  fields: Partial<NoInfer<Shape>>,
  initial?: Partial<NoInfer<Shape>>,
): WriteBatch =>
  stored.exists
    ? batch.update(stored.ref, fields as UpdateData<Shape>, {
        lastUpdateTime: stored.updateTime,
      })
    : batch.create(stored.ref, {...initial, ...fields} as Shape);

/**
 * Optimistic concurrency. `work` reads, decides, and commits one batch with
 * `lastUpdateTime` preconditions, and runs again if another writer came first.
 * A transaction would lock what it reads, making everyone who wants a slot wait
 * for the others.
 */
export async function retryOnConflict<Result>(
  work: () => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await work();
    } catch (failure) {
      if (tries === MOST_TRIES || !CONFLICTS.includes(Object(failure).code)) {
        throw failure;
      }
      await pause(Math.random() * 20 * (tries - 1));
    }
  }
}

/**
 * Keeps derived data in step with its sources. `refresh` reads them, writes if
 * the data is outdated, and returns whether it wrote. It runs until it writes
 * nothing, so concurrent writers end on the current state. Transactions would
 * deadlock here.
 */
export async function refreshUntilCurrent(
  refresh: () => Promise<boolean>,
): Promise<void> {
  if (await retryOnConflict(refresh)) {
    await refreshUntilCurrent(refresh);
  }
}
