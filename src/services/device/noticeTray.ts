import type {Notice} from '../../../domain/notices/notice';
import type {NoticeWords} from '../../../domain/notices/words';

export type WordedNotice = NoticeWords & {notice: Notice};

/** `ringsAt` is by the phone's own clock. */
export type ScheduledNotice = WordedNotice & {ringsAt: number};

/** With `inexact`, Android shows notices and may put off a scheduled one. */
export type TrayPermission = 'granted' | 'inexact' | 'denied';

/** Where a device shows notices. One with the id of another takes its place. */
export interface NoticeTray {
  permission(): Promise<TrayPermission>;
  askPermission(): Promise<unknown>;
  /** Opens the system's page for whatever permission is missing. */
  openSettings(): Promise<unknown>;
  show(worded: WordedNotice): Promise<unknown>;
  /** Has the system show it later, with the app closed and offline too. */
  schedule(scheduled: ScheduledNotice): Promise<unknown>;
  /** What the system has yet to show. */
  scheduled(): Promise<ScheduledNotice[]>;
  /** Removes it, whether shown or scheduled. */
  remove(id: string): Promise<unknown>;
  onOpen(listener: (notice: Notice) => void): () => void;
  clear(): Promise<unknown>;
}
