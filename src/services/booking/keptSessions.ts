import {getDocsFromServer, query, startAfter} from 'firebase/firestore';
import {SESSION_STATUSES, type Booking} from '../../../domain/booking/booking';
import {newestFirst} from '../../../domain/core/order';
import {DAY} from '../../../domain/core/time';
import {threadIdOf, type Thread} from '../../../domain/messages/thread';
import {serverNow} from '../core/clock';
import {countedAs, threadPartsOf} from '../messages/threadParts';
import {threadsOf} from '../messages/threads';
import {perVault} from '../sealing/vault';
import {ONLY_LIST, openCopy, type Copy} from '../sealing/sync/copy';
import {FETCHED_AT_ONCE} from '../sealing/sync/fetching';
import {sessionsIn, type SessionRange} from './sessions';

/** How far back the phone keeps sessions by date. By patient it keeps them all. */
const AGENDA_SPAN = 31 * DAY;
/** A session that began this long before the last pull has ended. A later refund is copied when it is next shown. */
const MAY_STILL_CHANGE = 7 * DAY;

export const SESSIONS = countedAs('bookings');

type Kept = Booking & {at: number};

/** A list's sessions in a range, and no more of its pages than that takes. */
async function readRange(copy: Copy<Kept>, list: string, range: SessionRange) {
  const {
    from = 0,
    to = Number.MAX_SAFE_INTEGER,
    statuses = SESSION_STATUSES,
  } = range;
  const found: Kept[] = [];
  const enough = range.order === 'desc' ? range.count : Infinity;
  let last: {id: string; at: number} | undefined = {id: '', at: to};
  while (last && last.at >= from && found.length < enough) {
    const items: Kept[] = (await copy.read(list, FETCHED_AT_ONCE, last)).items;
    found.push(
      ...items.filter(
        ({at, status}) => at >= from && statuses.includes(status),
      ),
    );
    last = items[FETCHED_AT_ONCE - 1];
  }
  return found;
}

/** The phone's copy of the account's paid sessions, by date and by pair. */
export const keptSessionsOf = perVault(vault => {
  const parts = threadPartsOf(vault);
  const rules = {
    mayHaveMoved: ({move}: Kept) => move !== undefined,
    onDamage() {
      Promise.allSettled([parts.forget(), byDate.erase(), byPair.erase()]);
    },
  };
  const byDate = openCopy<Kept>(vault.rows, {...rules, folder: 'agenda'});
  const byPair = openCopy<Kept>(vault.rows, {
    ...rules,
    folder: 'sessions',
    listOf: threadIdOf,
  });

  const isRecent = (at: number) => at >= serverNow() - AGENDA_SPAN;
  const isByDate = ({from = 0, patientId}: SessionRange) =>
    !patientId && isRecent(from);

  /** What came before the phone had a key, without which the copy cannot be read and would be written over. */
  const awaitingKey = new Map<string, Booking>();

  async function keep(sessions: Booking[], {alsoByPair = true} = {}) {
    const paid = sessions
      .filter(({status}) => SESSION_STATUSES.includes(status))
      .map(session => ({...session, at: session.startAt}));
    if (vault.keyring.held().length > 0) {
      await byDate.writer().put(paid.filter(({at}) => isRecent(at)));
      await byPair.writer().put(alsoByPair ? paid : []);
    } else {
      paid.forEach(session => awaitingKey.set(session.id, session));
    }
  }

  vault.keyring.state.watch(() => {
    if (awaitingKey.size > 0) {
      const sessions = [...awaitingKey.values()];
      awaitingKey.clear();
      // The next pull brings them too.
      keep(sessions).catch(() => {});
    }
  });

  /** The threads that a range draws on, if the phone knows them all. */
  async function threadsIn({as, patientId}: SessionRange) {
    const threads = threadsOf(vault, as);
    await threads.refresh();
    const {items, completeFrom} = threads.state.get();
    return completeFrom === -Infinity
      ? items?.filter(thread => !patientId || thread.patientId === patientId)
      : undefined;
  }

  return {
    byDate,
    byPair,
    isByDate,
    keep,

    /** Any of a thread's sessions, or without one a recent or coming session. */
    find: async (id: string, threadId?: string) =>
      awaitingKey.get(id) ??
      (threadId ? byPair.find(threadId, id) : byDate.find(ONLY_LIST, id)),

    /** Whether the copy has all of a range, and whether it has it as the threads last told. */
    async freshnessOf(range: SessionRange) {
      const [threads, freshness] = await Promise.all([
        threadsIn(range),
        parts.freshness(),
      ]);
      const isKept =
        isByDate(range) || range.patientId || range.as === 'patient';
      const all = isKept
        ? threads?.map(thread => freshness(thread, SESSIONS))
        : undefined;
      return {
        isHeld: all?.every(({isHeld}) => isHeld),
        isCurrent: all?.every(({isCurrent}) => isCurrent),
      };
    },

    /** What the copy has of a range, which may not be all. */
    async read(range: SessionRange): Promise<Booking[]> {
      const lists = isByDate(range)
        ? [readRange(byDate, ONLY_LIST, range)]
        : ((await threadsIn(range)) ?? []).map(({id}) =>
            readRange(byPair, id, range),
          );
      const all = (await Promise.all(lists)).flat().sort(newestFirst);
      return (range.order === 'asc' ? all.reverse() : all).slice(
        0,
        range.count,
      );
    },

    async pull({therapistId, patientId}: Thread, since: number) {
      const first = sessionsIn(vault.db, therapistId, {
        as: 'therapist',
        patientId,
        from: since - MAY_STILL_CHANGE,
        order: 'desc',
        count: FETCHED_AT_ONCE,
      });
      for (let page = first; ;) {
        const {docs} = await getDocsFromServer(page);
        await keep(docs.map(found => found.data() as Booking));
        if (docs.length < FETCHED_AT_ONCE) {
          return;
        }
        page = query(first, startAfter(docs[docs.length - 1]));
      }
    },
  };
});
