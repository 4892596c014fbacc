import {isOpen, type Thread} from './thread';

/** A thread as the inbox lists it. */
export interface InboxEntry {
  id: string;
  thread: Thread;
  /** When its last message was written. It is undefined while it has none. */
  at?: number;
}

/** More empty threads than this are folded away under the conversations. */
export const MOST_EMPTY_SHOWN = 3;

/**
 * The threads that have messages, the latest first, and then the empty ones, the newest open one
 * first. `writtenHere` gives the time of a message that the thread may not reflect yet.
 */
export function arrangeInbox(
  threads: Thread[],
  writtenHere: (threadId: string) => number | undefined,
) {
  const entries = threads.map((thread): InboxEntry => {
    const {id, lastSenderId, lastMessageAt} = thread;
    const at = Math.max(lastSenderId ? lastMessageAt : 0, writtenHere(id) ?? 0);
    return {id, thread, at: at || undefined};
  });
  return {
    conversations: entries
      .filter(({at}) => at)
      .sort((a, b) => (b.at ?? 0) - (a.at ?? 0)),
    empty: entries
      .filter(({at}) => !at)
      .sort(
        ({thread: a}, {thread: b}) =>
          Number(isOpen(b)) - Number(isOpen(a)) || b.createdAt - a.createdAt,
      ),
  };
}

/**
 * Whether the newest message that a phone holds is the thread's last. One's own is held at an
 * estimate until the server's time comes back, and so may seem a little older.
 */
export const isLastMessage = (
  {at, authorId}: {at: number; authorId: string},
  {lastMessageAt, lastSenderId}: Thread,
  userId: string,
): boolean =>
  !lastSenderId ||
  at >= Math.floor(lastMessageAt) ||
  (authorId === userId && lastSenderId === userId);
