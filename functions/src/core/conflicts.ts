import {setTimeout as pause} from 'node:timers/promises';
import {GrpcStatus} from 'firebase-admin/firestore';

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

/**
 * Runs work that reads, decides, and commits one batch under `lastUpdateTime`
 * preconditions, again if another writer came first. A transaction would lock
 * what it reads, and so make every rival for a slot wait for the others.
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
 * Keeps a summary in line with its sources. `renew` reads them, writes the summary if
 * it is behind, and says whether it wrote. Reading again after each write makes the
 * last of several writers end on the present state, where transactions would deadlock.
 */
export async function refreshUntilCurrent(
  refresh: () => Promise<boolean>,
): Promise<void> {
  if (await retryOnConflict(refresh)) {
    await refreshUntilCurrent(refresh);
  }
}
