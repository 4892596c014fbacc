import type {Timestamp} from 'firebase-admin/firestore';
import {otherParty} from '../../../domain/booking/booking';
import type {Conversation} from '../../../domain/conversation';
import type {Follower} from '../core/area';
import {threads} from '../threads/threads';

/** Keeps a thread's order and unread mark on the thread, so that a list of them reads no messages. */
export const noteLastMessage: Follower = {
  collection: 'threads/{threadId}/{part}',
  async run({db}, _id, {threadId = ''} = {}) {
    const reference = threads(db).doc(threadId);
    await db.runTransaction(async transaction => {
      // The thread's lock puts these in order. The rest is read outside it, so that no sender waits.
      const thread = (await transaction.get(reference)).data();
      const newest = reference.collection('messages').orderBy('sentAt', 'desc');
      const [last] = (await newest.limit(1).get()).docs;
      if (!thread || !last) {
        return;
      }
      const {senderId, sentAt} = last.data() as {
        senderId: string;
        sentAt: Timestamp;
      };
      const reader = otherParty(thread, senderId);
      const marker = await reference
        .collection('readMarkers')
        .doc(reader.id)
        .get();
      const summary: Partial<Conversation> = {
        lastMessageAt: sentAt.toMillis(),
        lastSenderId: senderId,
        unreadBy:
          marker.get('readUpTo') >= sentAt.toMillis() ? null : reader.id,
      };
      transaction.update(reference, summary);
    });
  },
};
