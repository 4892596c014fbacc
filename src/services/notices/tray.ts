import type {User} from '../../../domain/account/user';
import type {Booking} from '../../../domain/booking/booking';
import type {Notice} from '../../../domain/notices/notice';
import {
  wants,
  type NoticePreferences,
} from '../../../domain/notices/preferences';
import {isOutdated, remindersOf} from '../../../domain/notices/reminders';
import {describeNotice} from '../../../domain/notices/words';
import {DAY, SECOND} from '../../../domain/core/time';
import type {NoticeTray, WordedNotice} from '../device/noticeTray';
import {onPhoneClock, serverNow} from '../core/clock';

/** All that decides what the tray should hold. */
export interface TrayFacts {
  user: User;
  preferences: NoticePreferences;
  sessions: Booking[];
  notices: Notice[];
}

/** The notices that this device has shown or scheduled, by id, so that nothing shows twice. */
export type DeliveryLog = Record<
  string,
  {createdAt: number; stage: 'scheduled' | 'shown'}
>;

/** An older notice is left to the inbox. */
export const TRAY_SPAN = DAY;

/** The system refuses a time that has passed when the request reaches it. */
const LEAST_AHEAD = 2 * SECOND;

export const wordedFor = (user: User, notice: Notice): WordedNotice => ({
  ...describeNotice(notice, user),
  notice,
});

/** Schedules these sessions' and tasks' reminders in the reader's current language, and cancels all others. */
export async function alignReminders(
  tray: NoticeTray,
  log: DeliveryLog,
  {user, preferences, sessions}: TrayFacts,
  ofTasks: Notice[] = [],
): Promise<void> {
  const wanted = sessions
    .flatMap(session => remindersOf(session, user.id))
    .concat(ofTasks)
    .filter(
      ({id, kind}) => wants(preferences, kind) && log[id]?.stage !== 'shown',
    );
  const pending = await tray.scheduled();

  // The log also knows those that have rung since.
  const set = new Set([
    ...pending.map(({notice}) => notice.id),
    ...Object.keys(log).filter(id => log[id]?.stage === 'scheduled'),
  ]);

  for (const id of set) {
    if (!wanted.some(reminder => reminder.id === id)) {
      await tray.remove(id);
      delete log[id];
    }
  }
  for (const reminder of wanted) {
    const {id, createdAt} = reminder;
    const worded = {
      ...wordedFor(user, reminder),
      ringsAt: onPhoneClock(createdAt),
    };
    const alarm = pending.find(({notice}) => notice.id === id);
    const isOnTime = alarm?.ringsAt === worded.ringsAt;
    if (createdAt > serverNow() + LEAST_AHEAD) {
      if (!isOnTime || alarm?.body !== worded.body) {
        await tray.schedule(worded);
      }
      log[id] = {createdAt, stage: 'scheduled'};
    } else if (alarm && !isOnTime) {
      // It was set by a slow clock, and would ring when it is no longer true.
      await tray.remove(id);
      delete log[id];
    }
  }
}

/** Presents each unread notice that this device has not shown, and takes away those that were read. */
export async function deliverNotices(
  tray: NoticeTray,
  log: DeliveryLog,
  newestFirst: Notice[],
  present: (notice: Notice) => Promise<unknown>,
): Promise<void> {
  const now = serverNow();
  const isRecent = ({createdAt}: {createdAt: number}) =>
    createdAt > now - TRAY_SPAN;
  const current = newestFirst.filter(
    notice => !notice.read && isRecent(notice) && !isOutdated(notice, now),
  );
  const pending = (await tray.scheduled()).map(({notice}) => notice.id);

  for (const [id, entry] of Object.entries(log)) {
    if (!isRecent(entry)) {
      delete log[id];
    } else if (
      entry.stage === 'shown' &&
      !current.some(notice => notice.id === id)
    ) {
      await tray.remove(id);
      delete log[id];
    }
  }
  for (const notice of current.reverse()) {
    const {id, createdAt} = notice;
    const isSystemLate = pending.includes(id);
    if (isSystemLate) {
      await tray.remove(id);
    }
    if (isSystemLate || log[id]?.createdAt !== createdAt) {
      await present(notice);
    }
    log[id] = {createdAt, stage: 'shown'};
  }
}
