import type {DocumentReference, Timestamp} from 'firebase-admin/firestore';
import {isDeepStrictEqual} from 'node:util';
import {otherParty} from '../../../domain/booking/booking';
import type {Conversation} from '../../../domain/conversation';
import type {Thread} from '../../../domain/thread';
import type {Follower} from '../core/area';
import {threads} from '../threads/threads';

/** What the thread should say of its last message, unless it says so already. */
async function dueSummary(reference: DocumentReference<Thread>) {
  const thread = (await reference.get()).data();
  const newest = reference.collection('messages').orderBy('sentAt', 'desc');
  const [last] = (await newest.limit(1).get()).docs;
  if (!thread || !last) {
    return null;
  }
  const {senderId, sentAt} = last.data() as {
    senderId: string;
    sentAt: Timestamp;
  };
  const reader = otherParty(thread, senderId);
  const marker = await reference.collection('readMarkers').doc(reader.id).get();
  const summary: Partial<Conversation> = {
    lastMessageAt: sentAt.toMillis(),
    lastSenderId: senderId,
    unreadBy: marker.get('readUpTo') >= sentAt.toMillis() ? null : reader.id,
  };
  return isDeepStrictEqual({...thread, ...summary}, {...thread})
    ? null
    : summary;
}

/**
 * Keeps a thread's order and unread mark on the thread, so that a list of them reads no
 * messages. It reads again after writing, so that the last writer ends on the present
 * state. In transactions, a burst of messages would deadlock on the thread.
 */
export const noteLastMessage: Follower = {
  collection: 'threads/{threadId}/{part}',
  async run({db}, _id, {threadId = ''} = {}) {
    const reference = threads(db).doc(threadId);
    let summary = await dueSummary(reference);
    while (summary) {
      await reference.update(summary);
      summary = await dueSummary(reference);
    }
  },
};
