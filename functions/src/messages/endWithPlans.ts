import {isDeepStrictEqual} from 'node:util';
import type {Side} from '../../../domain/booking/booking';
import type {Thread} from '../../../domain/messages/thread';
import {threads} from '../collections';
import {conflict, retryOnConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import {endPlansWith} from '../plans/endPlans';
import {changeThread} from './changeThread';

/**
 * Closes or archives a thread. Its plans end first, so that a failure never
 * leaves one running. A plan proposed meanwhile changes the thread, which
 * causes a retry that ends it too.
 */
export const endWithPlans = (
  context: Context,
  id: string,
  by: Side,
  end: (thread: Thread) => Thread,
): Promise<null> =>
  retryOnConflict(async () => {
    const before = (await threads(context.db).doc(id).get()).data();
    await endPlansWith(context, 'threadId', id, by);
    return changeThread(context, id, thread => {
      if (!isDeepStrictEqual(thread.plansProposedAt, before?.plansProposedAt)) {
        throw conflict();
      }
      return end(thread);
    });
  });
