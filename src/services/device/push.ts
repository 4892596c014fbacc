import type {User} from '../../../domain/account/user';
import type {Booking} from '../../../domain/booking/booking';
import type {Parties} from '../../../domain/messages/thread';
import type {Notice} from '../../../domain/notices/notice';
import type {TrayPermission} from './noticeTray';

export interface PushMessage {
  notice: Notice;
  /** `withheld` is a notice that the system may not show, which is left to the app. */
  event: 'withheld' | 'opened';
}

export type PushPermission = TrayPermission | 'unasked';

/** The next sessions to remind of, from an app that knows them without asking the server. */
export type WatchComing = (next: {
  from: number;
  count: number;
}) => (
  onValue: (sessions: Booking[]) => void,
  onFailure: (failure: unknown) => void,
) => () => void;

/** When to remind a patient of one therapist's tasks. */
export interface TaskReminders extends Parties {
  times: number[];
  /** The server's time of the latest change to the tasks that they follow from. */
  knownUpTo: number;
}

export interface PushGateway {
  /** Asks for permission the first time, and gives null without it. With no push vendor, the token is the account's id. */
  register(): Promise<string | null>;
  /** Keeps the tray and the reminders up to date until it is stopped. A notice about what is in view does not ring. */
  onMessage(
    listener: (message: PushMessage) => void,
    isInView?: (notice: Notice) => boolean,
    watchComing?: WatchComing,
  ): () => void;
  /** Brings them up to date once, and needs no screen. Offline it changes nothing. */
  refresh(): Promise<void>;
  /** Replaces a thread's reminders of tasks. One that is dropped goes at once, offline too. */
  remindOfTasks(reminders: TaskReminders): Promise<void>;
  /** Takes away a closed account's notices and reminders, with no need of a connection. */
  silence(closed: User): Promise<void>;
  permission(): Promise<PushPermission>;
  openSettings(): Promise<unknown>;
}
