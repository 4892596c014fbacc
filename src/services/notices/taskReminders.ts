import {threadIdOf, type Parties} from '../../../domain/messages/thread';
import {noticeIdOf, type Notice} from '../../../domain/notices/notice';
import {readStored} from '../core/stored';
import type {Services} from '../core/services';
import type {TaskReminders} from '../device/push';

type Storage = Services['storage'];

const KEY = 'taskReminders.v1';

/** What iOS's 64 leaves beside the sessions' reminders. */
const MOST_TASK_REMINDERS = 4;

/** Stored, since the background task has no key to work them out with. They hold only times. */
const readAll = async (storage: Storage) =>
  (await readStored<{all: TaskReminders[]}>(storage, KEY))?.all ?? [];

const writeAll = (storage: Storage, all: TaskReminders[]) =>
  storage.setItem(KEY, JSON.stringify({all}));

const noticesOf = ({
  patientId: userId,
  therapistId,
  times,
}: TaskReminders): Notice[] =>
  times.map(createdAt => ({
    id: noticeIdOf({
      userId,
      kind: 'taskReminder',
      occasion: `${therapistId}_${createdAt}`,
    }),
    userId,
    kind: 'taskReminder',
    params: {therapistId},
    createdAt,
    read: false,
  }));

const isFor = (pair: Parties) => (other: Parties) =>
  threadIdOf(other) === threadIdOf(pair);

/** Replaces a thread's reminders, and gives the ids of those that it drops. */
export async function keepTaskReminders(storage: Storage, next: TaskReminders) {
  const all = await readAll(storage);
  const others = all.filter(one => !isFor(next)(one));
  await writeAll(storage, next.times.length > 0 ? [...others, next] : others);
  return all
    .filter(isFor(next))
    .flatMap(noticesOf)
    .filter(({createdAt}) => !next.times.includes(createdAt))
    .map(({id}) => id);
}

/** The task may have ended, which only the open app can tell. */
const isOvertakenBy = (
  reminders: TaskReminders,
  {kind, params, createdAt}: Notice,
) =>
  createdAt > reminders.knownUpTo &&
  ((kind === 'tasksChanged' && params.therapistId === reminders.therapistId) ||
    (kind === 'therapistUnavailable' &&
      params.threadId === threadIdOf(reminders)));

/** A patient's next reminders, and those that have rung. Any that these notices have overtaken are forgotten. */
export async function readTaskReminders(
  storage: Storage,
  userId: string,
  notices: Notice[],
  now: number,
): Promise<Notice[]> {
  const all = await readAll(storage);
  const current = all.filter(
    one =>
      one.patientId === userId &&
      !notices.some(notice => isOvertakenBy(one, notice)),
  );
  if (current.length < all.length) {
    await writeAll(storage, current);
  }
  const reminders = current
    .flatMap(noticesOf)
    .sort((a, b) => a.createdAt - b.createdAt);
  const rung = reminders.filter(({createdAt}) => createdAt <= now).length;
  return reminders.slice(0, rung + MOST_TASK_REMINDERS);
}
