import {GrpcStatus} from 'firebase-admin/firestore';
import {setTimeout as pause} from 'node:timers/promises';

const MOST_TRIES = 25;
const CONFLICTS = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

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
