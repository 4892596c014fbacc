import {noticeIdOf} from '../../../domain/notices/notice';
import {moodSummaries, notifications, threads} from '../collections';
import type {Trigger} from '../core/area';

/** Tells a therapist that a summary has come, and takes the notice back when it is withdrawn. */
export const announceSummary: Trigger = {
  collection: 'moodSummaries',
  async run({db, push}, threadId) {
    const thread = (await threads(db).doc(threadId).get()).data();
    if (!thread) {
      return;
    }
    const summary = moodSummaries(db).doc(threadId);
    const key = {
      userId: thread.therapistId,
      kind: 'summaryShared',
      occasion: thread.patientId,
    } as const;
    const {updateTime} = await summary.get();
    if (updateTime) {
      await push.send({
        ...key,
        params: {patientId: thread.patientId},
        createdAt: updateTime.toMillis(),
        renews: true,
        neverMail: true,
      });
    }
    // Read again, since it may have been withdrawn or sent anew in the meantime.
    await db.runTransaction(async transaction => {
      if (!(await transaction.get(summary)).exists) {
        transaction.delete(notifications(db).doc(noticeIdOf(key)));
      }
    });
  },
};
