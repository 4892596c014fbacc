/** `threads/{id}`: the link between a therapist and a patient, which an accepted invitation or their first paid session makes. */
export interface Thread {
  id: string;
  patientId: string;
  patientName: string;
  therapistId: string;
  therapistName: string;
  createdAt: number;
  /** The thread's creation until someone writes. */
  lastMessageAt: number;
  /** Absent until someone writes, as `unread` is. */
  lastSenderId?: string;
  /** For each of the two who has something to read, when the newest of it was sent. */
  unread?: Record<string, number>;
  /** Version 1's mark, for one side only. The next message or reading replaces it with `unread`. */
  unreadBy?: string | null;
  /** By collection, a count of the writes to what the two share. */
  activity?: Record<string, number>;
  /** Kept here so that a list of patients reads no bookings. */
  sessionsCompleted: number;
  firstSessionAt: number | null;
  lastSessionAt: number | null;
  nextSessionAt: number | null;
  /** That session's minutes. Absent where an earlier version summed the thread up. */
  nextSessionMin?: number;
  /** Whichever of the two have closed their accounts or are suspended. */
  closedBy?: string[];
  /** When the therapist was added to `closedBy`. */
  therapistLeftAt?: number;
  /** The public keys that the two had when they met. Absent in version 1. */
  firstKeys?: string[];
  /** It began with an invitation, and so with no session. */
  invited?: true;
  /** Set while the patient keeps the thread closed. */
  endedAt?: number;
  /** Set while the therapist refuses the patient's messages and new bookings. */
  blockedAt?: number;
  archived?: boolean;
  /** When the patient last went into the therapist's archive, or came out. */
  filedAt?: number;
  /** When the latest plans were proposed, as far back as their limit looks. */
  plansProposedAt?: number[];
}

export const isBlocked = (thread?: Pick<Thread, 'blockedAt'>): boolean =>
  thread?.blockedAt !== undefined;

/**
 * False once the patient has closed the thread, the therapist has blocked it,
 * or either account is closed or suspended.
 */
export const isOpen = (
  thread: Pick<Thread, 'closedBy' | 'endedAt' | 'blockedAt'>,
): boolean =>
  !thread.closedBy?.length &&
  thread.endedAt === undefined &&
  !isBlocked(thread);

export const hasTherapistLeft = ({
  closedBy = [],
  therapistId,
}: Thread): boolean => closedBy.includes(therapistId);

export type Parties = Pick<Thread, 'therapistId' | 'patientId'>;

export const threadIdOf = ({therapistId, patientId}: Parties): string =>
  `${therapistId}_${patientId}`;
