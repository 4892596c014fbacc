import {threadIdOf, type Thread} from './thread';

type Pair = Pick<Thread, `${'patient' | 'therapist'}${'Id' | 'Name'}`>;

export const newThread = (pair: Pair, now: number): Thread => ({
  id: threadIdOf(pair),
  createdAt: now,
  lastMessageAt: now,
  sessionsCompleted: 0,
  firstSessionAt: null,
  lastSessionAt: null,
  nextSessionAt: null,
  ...pair,
});

export const withArchived = (
  thread: Thread,
  archived: boolean,
  filedAt: number,
): Thread => ({...thread, archived, filedAt});

export function reopened(thread: Thread): Thread {
  const open = {...thread};
  delete open.endedAt;
  return open;
}

/**
 * Reopens and unarchives the thread of a returning patient, unless it was
 * closed or archived after they returned.
 */
export function resumed(thread: Thread, cameBackAt: number): Thread {
  const {endedAt = 0, filedAt = 0, archived} = thread;
  const open = cameBackAt > endedAt ? reopened(thread) : thread;
  return archived && cameBackAt > filedAt
    ? withArchived(open, false, cameBackAt)
    : open;
}
