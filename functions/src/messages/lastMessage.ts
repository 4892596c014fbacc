import {isDeepStrictEqual} from 'node:util';
import type {DocumentReference} from 'firebase-admin/firestore';
import {otherParty} from '../../../domain/booking/booking';
import type {Thread} from '../../../domain/messages/thread';
import {messagesIn, readMarkersIn, threads} from '../collections';
import type {Trigger} from '../core/area';
import {refreshUntilCurrent} from '../core/conflicts';

/** False when the thread was up to date. */
async function refreshLastMessage(reference: DocumentReference<Thread>) {
  const thread = (await reference.get()).data();
  const newest = messagesIn(reference).orderBy('sentAt', 'desc');
  const [last] = (await newest.limit(1).get()).docs;
  if (!thread || !last) {
    return false;
  }
  const {senderId, sentAt} = last.data();
  const reader = otherParty(thread, senderId);
  const marker = await readMarkersIn(reference).doc(reader.id).get();
  const summary: Partial<Thread> = {
    lastMessageAt: sentAt.toMillis(),
    lastSenderId: senderId,
    unreadBy: marker.get('readUpTo') >= sentAt.toMillis() ? null : reader.id,
  };
  if (isDeepStrictEqual({...thread, ...summary}, {...thread})) {
    return false;
  }
  await reference.update(summary);
  return true;
}

/** Keeps a thread's order and unread mark on the thread, so that a list of them reads no messages. */
export const updateLastMessage: Trigger = {
  collection: 'threads/{threadId}/{part}',
  run: ({db}, _id, {threadId = ''} = {}) =>
    refreshUntilCurrent(() => refreshLastMessage(threads(db).doc(threadId))),
};
