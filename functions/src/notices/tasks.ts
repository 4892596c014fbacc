import {tasksIn, threads} from '../collections';
import {threadTrigger} from '../core/threadTrigger';

/** A task that is new, changed or ended looks the same from here, so a thread has one notice for them all. */
export const announceTasks = threadTrigger(
  ['tasks'],
  async ({db, push}, threadId, id) => {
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
);
