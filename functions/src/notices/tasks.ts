import {tasksIn, threads} from '../collections';
import type {Trigger} from '../core/area';

/** A task that is new, changed or ended looks the same from here, so a thread has one notice for them all. */
export const announceTasks: Trigger = {
  collection: 'threads/{threadId}/{part}',
  async run({db, push}, id, {threadId = '', part} = {}) {
    if (part !== 'tasks') {
      return;
    }
    const reference = threads(db).doc(threadId);
    const thread = (await reference.get()).data();
    const task = (await tasksIn(reference).doc(id).get()).data();
    if (thread && task) {
      await push.send({
        userId: thread.patientId,
        kind: 'tasksChanged',
        occasion: threadId,
        params: {therapistId: thread.therapistId},
        createdAt: task.sentAt.toMillis(),
        renews: true,
      });
    }
  },
};
