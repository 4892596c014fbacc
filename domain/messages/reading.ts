import type {Thread} from './thread';

export const MOST_UNOPENED = 200;

/** `threads/{threadId}/readMarkers/{id}`, where the id is the reader's. */
export interface ReadMarker {
  /** When the newest message that they have seen was sent. */
  readUpTo: number;
  /** The messages up to then that their phone could not open. */
  unopened?: string[];
}

export const NOTHING_READ: ReadMarker = {readUpTo: 0};

/** What someone had in view at one moment. It can be added to their marker at any later time. */
export interface Reading {
  threadId: string;
  upTo: number;
  /** What would not open. */
  locked: {id: string; at: number}[];
  /** What opened, of that which once would not. */
  unlocked: string[];
}

/** A message that was read on another phone stays read, even if this one cannot open it. */
export const afterReading = (
  {readUpTo, unopened = []}: ReadMarker,
  {upTo, locked, unlocked}: Reading,
): Required<ReadMarker> => ({
  readUpTo: Math.max(readUpTo, upTo),
  unopened: [
    ...locked.filter(({at}) => at > readUpTo).map(({id}) => id),
    ...unopened.filter(id => !unlocked.includes(id)),
  ].slice(0, MOST_UNOPENED),
});

export const addsTo = (
  {readUpTo, unopened = []}: ReadMarker,
  {upTo, unlocked}: Reading,
): boolean => upTo > readUpTo || unlocked.some(id => unopened.includes(id));

/** When the newest message that this person has yet to read was sent, as far as the server knows. */
export function unreadAt(thread: Thread, userId: string): number | undefined {
  if (thread.unread) {
    return thread.unread[userId];
  }
  return thread.unreadBy === userId ? thread.lastMessageAt : undefined;
}

/** `readings` are this phone's, which the thread may not reflect yet. */
export function isUnread(thread: Thread, userId: string, readings: Reading[]) {
  const at = unreadAt(thread, userId);
  return (
    at !== undefined &&
    !readings.some(({threadId, upTo}) => threadId === thread.id && upTo >= at)
  );
}

/** A message that is sent again gets this id, so that it is sent again only once. */
export const resentIdOf = (messageId: string): string => `${messageId}-2`;
