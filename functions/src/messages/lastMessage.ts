import {isDeepStrictEqual} from 'node:util';
import {FieldValue, type DocumentReference} from 'firebase-admin/firestore';
import type {Thread} from '../../../domain/messages/thread';
import {messagesIn, readMarkersIn, threads} from '../collections';
import {stamped} from '../collections/stamped';
import {refreshUntilCurrent} from '../core/conflicts';
import type {Context} from '../core/context';
import {threadTrigger} from '../core/threadTrigger';

/** The newest message that one of the two sent, if there is one. */
async function lastSent(
  thread: DocumentReference<Thread>,
  senderId: string,
  readerId: string,
) {
  const [{docs}, marker] = await Promise.all([
    messagesIn(thread)
      .where('senderId', '==', senderId)
      .orderBy('sentAt', 'desc')
      .limit(1)
      .get(),
    readMarkersIn(thread).doc(readerId).get(),
  ]);
  return docs.map(message => {
    const at = message.data().sentAt.toMillis();
    return {at, senderId, readerId, isRead: marker.get('readUpTo') >= at};
  });
}

/** False when the thread was up to date. */
async function writeLastMessage(reference: DocumentReference<Thread>) {
  const thread = (await reference.get()).data();
  if (!thread) {
    return false;
  }
  const {patientId, therapistId} = thread;
  const sides = await Promise.all([
    lastSent(reference, patientId, therapistId),
    lastSent(reference, therapistId, patientId),
  ]);
  const sent = sides.flat().sort((a, b) => b.at - a.at);
  const summary = sent[0] && {
    lastMessageAt: sent[0].at,
    lastSenderId: sent[0].senderId,
    unread: Object.fromEntries(
      sent
        .filter(({isRead}) => !isRead)
        .map(({readerId, at}) => [readerId, at]),
    ),
  };
  if (isDeepStrictEqual({...thread, ...summary}, {...thread})) {
    return false;
  }
  await reference.update(stamped({...summary, unreadBy: FieldValue.delete()}));
  return true;
}

/** Keeps a thread's order and each side's unread mark on the thread, so that a list of them reads no messages. */
export const refreshLastMessage = ({db}: Context, threadId: string) =>
  refreshUntilCurrent(() => writeLastMessage(threads(db).doc(threadId)));

export const updateLastMessage = threadTrigger(
  ['messages', 'readMarkers'],
  refreshLastMessage,
);
