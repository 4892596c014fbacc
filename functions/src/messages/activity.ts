import {FieldValue, GrpcStatus} from 'firebase-admin/firestore';
import {threadIdOf} from '../../../domain/messages/thread';
import {SHARES, isSealed} from '../../../domain/sealing/collections';
import {threads} from '../collections';
import {stamped} from '../collections/stamped';
import type {Trigger} from '../core/area';
import type {Context} from '../core/context';
import {sessionTrigger} from '../core/sessionTrigger';
import {readPlan} from '../scheduling/slots/planHours';

/** Counting twice only makes a phone look twice. A thread that comes later is pulled whole. */
async function count({db}: Context, threadId: string, collection: string) {
  await threads(db)
    .doc(threadId)
    .update(stamped({[`activity.${collection}`]: FieldValue.increment(1)}))
    .catch(failure => {
      if (failure.code !== GrpcStatus.NOT_FOUND) {
        throw failure;
      }
    });
}

/** Counts on each thread the writes of whatever its two people share, so that their phones need listen to the thread alone. */
export const countActivity: Trigger[] = [
  sessionTrigger((context, booking) =>
    count(context, threadIdOf(booking), 'bookings'),
  ),
  {
    collection: 'carePlans',
    async run(context, id) {
      const plan = await readPlan(context, id);
      await (plan && count(context, plan.threadId, 'carePlans'));
    },
  },
  {
    collection: 'threads/{threadId}/{part}',
    async run(context, _id, {threadId = '', part = ''} = {}) {
      await (isSealed(part) && count(context, threadId, part));
    },
  },
  ...SHARES.map((collection): Trigger => ({
    collection,
    run: (context, threadId) => count(context, threadId, collection),
  })),
];
