import {purgeTimeOf} from '../../../domain/privacy/accountClosure';
import {unreadAt} from '../../../domain/messages/reading';
import type {Thread} from '../../../domain/messages/thread';
import {observable} from '../core/observable';
import {createMutex} from '../core/mutex';
import type {Vault} from '../sealing/vault';

const RECORD = 'cache/riskMarks';

/** A thread in which a message may speak of a risk. It carries the names, so that showing it asks the server for nothing. */
export interface RiskMark extends Pick<
  Thread,
  'id' | 'patientId' | 'patientName' | 'therapistId' | 'therapistName'
> {
  /** When the newest such message was sent. */
  at: number;
}

interface RiskRecord {
  marks: RiskMark[];
  /** By thread, when the newest message that was checked was sent. */
  checkedUpTo: Record<string, number>;
  /** How many keys the phone held. A further key may open messages that could not be checked before. */
  keys: number;
}

/** Checks a page of what came after `after` or, without it, of what the therapist has not read. */
export type CheckPage = (
  thread: Thread,
  after: number | undefined,
) => Promise<{checkedUpTo: number; riskAt?: number}>;

function markOf(thread: Thread, at: number): RiskMark {
  const {id, patientId, patientName, therapistId, therapistName} = thread;
  return {id, patientId, patientName, therapistId, therapistName, at};
}

/** The marks that a therapist has yet to review, newest first, in one sealed record on their phone. */
export function openRiskMarks(
  {
    storage,
    keyring,
    accessRevoked,
  }: Pick<Vault, 'storage' | 'keyring' | 'accessRevoked'>,
  checkPage: CheckPage,
) {
  const marks = observable<RiskMark[]>([]);
  let record: RiskRecord | null = null;
  let due: Thread[] = [];
  const runExclusive = createMutex();

  function show(next: RiskRecord | null) {
    record = accessRevoked.get() ? null : next;
    marks.set(record?.marks ?? []);
  }
  const loaded = storage.read<RiskRecord>(RECORD).then(show, () => {});
  accessRevoked.watch(() => show(record));

  function keep(change: Partial<RiskRecord>) {
    const next = {marks: [], checkedUpTo: {}, keys: 0, ...record, ...change};
    if (
      !accessRevoked.get() &&
      JSON.stringify(next) !== JSON.stringify(record)
    ) {
      show(next);
      storage.cache(RECORD, next);
    }
  }

  const isDue = ({id, lastMessageAt}: Thread) =>
    record !== null && (record.checkedUpTo[id] ?? 0) < lastMessageAt;

  /** Only the given threads keep a cursor, so the record does not grow with the practice. */
  function track(threads: Thread[], now: number) {
    const keys = keyring.held().length;
    const known = record?.keys === keys ? record.checkedUpTo : undefined;
    const cursors = threads.flatMap(thread => {
      const {id, therapistId, lastMessageAt} = thread;
      // A phone that is just starting leaves alone what has been read.
      const upTo = known
        ? known[id]
        : !unreadAt(thread, therapistId) && lastMessageAt;
      return upTo ? [[id, upTo] as const] : [];
    });
    keep({
      keys,
      checkedUpTo: Object.fromEntries(cursors),
      // Unlisted for that long, the thread may have been purged with its patient.
      marks: marks
        .get()
        .filter(
          ({id, at}) =>
            now < purgeTimeOf(at) || threads.some(thread => thread.id === id),
        ),
    });
    due = threads.filter(isDue);
  }

  async function advance(thread: Thread) {
    const keys = record?.keys;
    const {checkedUpTo, riskAt} = await checkPage(
      thread,
      record?.checkedUpTo[thread.id],
    );
    if (record?.keys !== keys) {
      return;
    }
    const others = marks.get().filter(({id}) => id !== thread.id);
    keep({
      checkedUpTo: {...record?.checkedUpTo, [thread.id]: checkedUpTo},
      marks: riskAt
        ? [markOf(thread, riskAt), ...others].sort((a, b) => b.at - a.at)
        : marks.get(),
    });
    // To the back, so that one long thread holds up no other.
    due.push(thread);
  }

  async function work() {
    for (let thread = due.shift(); thread; thread = due.shift()) {
      if (isDue(thread)) {
        // It keeps its cursor, and the next `check` tries again.
        await advance(thread).catch(() => {});
      }
    }
  }

  return {
    marks,

    /** Checks what is new in these threads. Each message is fetched once. */
    async check(threads: Thread[], now: number) {
      await loaded;
      track(
        threads.filter(({lastSenderId}) => lastSenderId),
        now,
      );
      await runExclusive(work);
    },

    /** A newer mark of the same thread stays. */
    review: ({id, at}: RiskMark) =>
      keep({marks: marks.get().filter(mark => mark.id !== id || mark.at > at)}),
  };
}
