import type {Firestore} from 'firebase-admin/firestore';
import {otherParty} from '../../../domain/booking/booking';
import {
  messagesIn,
  notifications,
  readMarkersIn,
  threads,
} from '../collections';
import {retryOnConflict} from '../core/conflicts';
import {threadTrigger} from '../core/threadTrigger';

export async function readUpTo(
  db: Firestore,
  threadId: string,
  userId: string,
): Promise<number> {
  const marker = readMarkersIn(threads(db).doc(threadId)).doc(userId);
  return (await marker.get()).data()?.readUpTo ?? 0;
}

/**
 * Notices of read messages are deleted, or a busy thread would fill the inbox.
 */
async function dropWhatWasRead(
  db: Firestore,
  threadId: string,
  userId: string,
) {
  const seen = await readUpTo(db, threadId, userId);
  await retryOnConflict(async () => {
    const {docs} = await notifications(db)
      .where('userId', '==', userId)
      .where('params.threadId', '==', threadId)
      .get();
    await Promise.all(
      docs
        .filter(notice => notice.data().createdAt <= seen)
        .map(({ref, updateTime}) => ref.delete({lastUpdateTime: updateTime})),
    );
  });
}

/** The messages that someone has yet to read in a thread share one notice, and so one e-mail. */
export const announceMessage = threadTrigger(
  ['messages'],
  async ({db, push}, threadId, id) => {
    const reference = threads(db).doc(threadId);
    const thread = (await reference.get()).data();
    const message = (await messagesIn(reference).doc(id).get()).data();
    if (!thread || !message) {
      return;
    }
    const userId = otherParty(thread, message.senderId).id;
    const createdAt = message.sentAt.toMillis();
    const seen = await readUpTo(db, threadId, userId);
    if (createdAt > seen) {
      await push.send({
        userId,
        kind: 'message',
        occasion: `${threadId}_${seen}`,
        params: {threadId},
        createdAt,
        renews: true,
      });
    }
    // They may have read it in the meantime.
    await dropWhatWasRead(db, threadId, userId);
  },
);

export const dropReadNotices = threadTrigger(
  ['readMarkers'],
  ({db}, threadId, readerId) => dropWhatWasRead(db, threadId, readerId),
);
