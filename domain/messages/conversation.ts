import type {Thread} from './thread';

/** A thread with what the server notes about its last message. Both fields are absent until someone writes. */
export interface Conversation extends Thread {
  lastSenderId?: string;
  /** Whoever has yet to read the last message. */
  unreadBy?: string | null;
}

/** `threads/{threadId}/readMarkers/{id}`, where the id is the reader's. */
export interface ReadMarker {
  id: string;
  /** When the newest message that they have seen was sent. */
  readUpTo: number;
}
