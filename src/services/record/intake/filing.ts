import {EDITION} from '../../../../domain/record/intake/offer';
import {
  isRecent,
  type Arrival,
} from '../../../../domain/record/intake/submission';
import type {Thread} from '../../../../domain/messages/thread';
import {notesOn} from '../../../../domain/sealing/lists';
import {serverNow} from '../../core/clock';
import {observable} from '../../core/observable';
import {createWorker} from '../../core/worker';
import {threadsOf} from '../../messages/threads';
import {perVault} from '../../sealing/vault';
import {ONLY_LIST, openCopy} from '../../sealing/sync/copy';
import {fileAnswers} from '../tasks/fileAnswers';
import {fileSubmissions} from './fileSubmissions';

/** How far this phone has filed one thread. */
interface Filing {
  id: string;
  at: number;
  version: string;
  arrivals: Arrival[];
  /** How far the answers to tasks are filed, and with how many keys. */
  answers?: {count: number; keys: number; filedUpTo: number};
}

const isOfAnswer = ({kind}: Arrival) => kind === 'answerRisk';

/** A therapist's phone files a thread whenever its count of submissions or of answers moves, so a start with nothing new reads nothing. */
export const filingOf = perVault(vault => {
  const {userId, rows, keyring, online, accessRevoked, feedOf, queue} = vault;
  const copy = openCopy<Filing>(rows, {folder: 'filed'});
  const record = feedOf(notesOn(userId)).copy;
  const threads = threadsOf(vault, 'therapist').state;
  const byThread = observable<Record<string, Filing>>({});
  let isLoaded = false;

  // A further key or edition may open what could not be filed before.
  const versionIn = ({activity}: Thread) =>
    [activity?.submissions, keyring.held().length, EDITION].join();
  const submissionsAreDue = (thread: Thread) =>
    thread.activity?.submissions &&
    byThread.get()[thread.id]?.version !== versionIn(thread);
  function answersAreDue({id, activity}: Thread) {
    const {count, keys} = byThread.get()[id]?.answers ?? {};
    return (
      activity?.taskAnswers &&
      (count !== activity.taskAnswers || keys !== keyring.held().length)
    );
  }
  const isDue = (thread: Thread) =>
    submissionsAreDue(thread) || answersAreDue(thread);
  const mayFile = () =>
    online.get() &&
    !accessRevoked.get() &&
    keyring.state.get().status === 'ready';

  function keep(filing: Filing) {
    byThread.set({...byThread.get(), [filing.id]: filing});
    return copy.writer().put([filing]);
  }

  /** As it stands now, since an arrival may have been read while its thread was filed. */
  const filingIn = ({id, createdAt: at}: Thread): Filing =>
    byThread.get()[id] ?? {id, at, version: '', arrivals: []};

  async function fileSubmissionsIn(thread: Thread) {
    const version = versionIn(thread);
    const found = await fileSubmissions(vault, thread);
    const filing = filingIn(thread);
    const arrivals = [
      ...filing.arrivals.filter(isOfAnswer),
      ...found.map(
        one =>
          filing.arrivals.find(({entryId}) => entryId === one.entryId) ?? one,
      ),
    ];
    await keep({...filing, version, arrivals});
  }

  async function fileAnswersIn(thread: Thread) {
    const keys = keyring.held().length;
    const before = filingIn(thread).answers;
    const {arrivals: found, filedUpTo} = await fileAnswers(
      vault,
      thread,
      before?.keys === keys ? before.filedUpTo : undefined,
    );
    const filing = filingIn(thread);
    const arrivals = [
      ...found.filter(
        one => !filing.arrivals.some(({entryId}) => entryId === one.entryId),
      ),
      ...filing.arrivals.filter(({sentAt}) => isRecent(sentAt, serverNow())),
    ];
    const count = thread.activity?.taskAnswers ?? 0;
    await keep({...filing, arrivals, answers: {count, keys, filedUpTo}});
  }

  const fileDue = createWorker(async () => {
    if (!isLoaded && keyring.held().length > 0) {
      const {items} = await copy.read(ONLY_LIST, Infinity);
      byThread.set(Object.fromEntries(items.map(item => [item.id, item])));
      isLoaded = true;
    }
    const due = threads.get().items?.filter(isDue) ?? [];
    // Until a new phone has the whole record, it cannot tell what is filed already.
    if (due.length === 0 || (await record.progress())?.reached !== null) {
      return;
    }
    const failures: unknown[] = [];
    const note = (failure: unknown) => failures.push(failure);
    for (const thread of due) {
      if (mayFile() && submissionsAreDue(thread)) {
        await fileSubmissionsIn(thread).catch(note);
      }
      if (mayFile() && answersAreDue(thread)) {
        await fileAnswersIn(thread).catch(note);
      }
    }
    if (failures.length > 0 && mayFile()) {
      throw failures[0];
    }
  });

  // The lock refuses the slower of two phones that file at once, and that is no failure.
  const dropFiledElsewhere = createWorker(async () => {
    for (const {id, list, refused} of queue.changes.get()) {
      if (
        refused &&
        list.collection === 'clinicalNotes' &&
        (await record.find(list.patientId, id))?.revisions.includes(id)
      ) {
        await queue.discard(id);
      }
    }
  });

  return {
    byThread,

    async markRead(threadId: string, entryId: string) {
      const filing = byThread.get()[threadId];
      if (filing) {
        const arrivals = filing.arrivals.map(one =>
          one.entryId === entryId ? {...one, read: true} : one,
        );
        await keep({...filing, arrivals});
      }
    },

    start(): () => void {
      const stops = [
        threads,
        online,
        accessRevoked,
        keyring.state,
        record,
        queue.changes,
      ].map(source =>
        source.watch(() => {
          fileDue();
          dropFiledElsewhere();
        }),
      );
      return () => stops.forEach(stop => stop());
    },
  };
});
