import {Refusal} from '../../../domain/refusal';
import {SHARES} from '../../../domain/safety/sharing';
import {fold} from '../../../domain/core/text';
import {
  isOpen,
  nameKeysOf,
  threadIdOf,
  type Thread,
} from '../../../domain/messages/thread';
import {defineCollection} from '../core/collection';
import type {Context} from '../core/context';

export const threads = defineCollection<Thread>('threads');

type Pair = Pick<Thread, `${'patient' | 'therapist'}${'Id' | 'Name'}`>;

/** Renews the fields that the list of patients finds a thread by. */
export function indexed(thread: Omit<Thread, 'nameKeys' | 'sortName'>): Thread {
  const {patientName, archived} = thread;
  return {
    ...thread,
    nameKeys: nameKeysOf(patientName),
    sortName: archived ? null : fold(patientName),
  };
}

export const newThread = (pair: Pair, now: number): Thread =>
  indexed({
    id: threadIdOf(pair),
    createdAt: now,
    lastMessageAt: now,
    sessionsCompleted: 0,
    firstSessionAt: null,
    lastSessionAt: null,
    nextSessionAt: null,
    ...pair,
  });

export const filed = (
  thread: Thread,
  archived: boolean,
  filedAt: number,
): Thread => indexed({...thread, archived, filedAt});

export function reopened(thread: Thread): Thread {
  const open = {...thread};
  delete open.endedAt;
  return open;
}

/** A patient who comes back undoes a closing and an archiving, unless those came later. */
export function resumed(thread: Thread, cameBackAt: number): Thread {
  const {endedAt = 0, filedAt = 0, archived} = thread;
  const open = cameBackAt > endedAt ? reopened(thread) : thread;
  return archived && cameBackAt > filedAt
    ? filed(open, false, cameBackAt)
    : open;
}

/** A thread that ends up closed loses what was shared in it, in the same write. */
export const changeThread = (
  {db}: Context,
  id: string,
  change: (thread: Thread) => Thread,
): Promise<null> =>
  db.runTransaction(async transaction => {
    const stored = await transaction.get(threads(db).doc(id));
    const thread = stored.data();
    if (!thread) {
      throw new Refusal('notFound');
    }
    const changed = change(thread);
    transaction.set(stored.ref, changed);
    if (!isOpen(changed)) {
      SHARES.forEach(name => transaction.delete(db.collection(name).doc(id)));
    }
    return null;
  });
