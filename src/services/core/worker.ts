import {MINUTE, SECOND} from '../../../domain/core/time';
import {createMutex} from './mutex';

const FIRST_RETRY = 2 * SECOND;

/**
 * Does `work` when asked, one run at a time, and again after a failure, with a wait that doubles.
 * All that ask during a run share the next one.
 */
export function createWorker(
  work: () => Promise<unknown>,
  onFailure?: (failure: unknown) => void,
) {
  const runExclusive = createMutex();
  let next: Promise<void> | undefined;
  let retrying: ReturnType<typeof setTimeout> | undefined;

  const attempt = (wait: number): Promise<void> =>
    (next ??= runExclusive(async () => {
      next = undefined;
      clearTimeout(retrying);
      try {
        await work();
      } catch (failure) {
        retrying = setTimeout(() => attempt(Math.min(2 * wait, MINUTE)), wait);
        onFailure?.(failure);
      }
    }));

  return () => attempt(FIRST_RETRY);
}
