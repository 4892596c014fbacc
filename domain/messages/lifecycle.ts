import {fold} from '../core/text';
import {nameKeysOf} from '../core/search';
import {threadIdOf, type Thread} from './thread';

type Pair = Pick<Thread, `${'patient' | 'therapist'}${'Id' | 'Name'}`>;

/** Recomputes the fields that the list of patients searches and sorts by. */
export function withSearchKeys(
  thread: Omit<Thread, 'nameKeys' | 'sortName'>,
): Thread {
  const {patientName, archived} = thread;
  return {
    ...thread,
    nameKeys: nameKeysOf(patientName),
    sortName: archived ? null : fold(patientName),
  };
}

export const newThread = (pair: Pair, now: number): Thread =>
  withSearchKeys({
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
): Thread => withSearchKeys({...thread, archived, filedAt});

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
