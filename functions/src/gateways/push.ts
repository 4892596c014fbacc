import type {Firestore} from 'firebase-admin/firestore';
import {
  noticeIdOf,
  type Notice,
  type NoticeContent,
  type NoticeKey,
  type NoticeKind,
} from '../../../domain/notices/notice';
import {
  preferencesFrom,
  wants,
  type NoticePreferences,
} from '../../../domain/notices/preferences';
import {HOUR, MINUTE} from '../../../domain/time';
import {users} from '../account/users';
import {defineCollection} from '../core/collection';
import {retryOnConflict} from '../core/conflicts';

/** `mailAt` is when its e-mail is next considered, and null once that is settled. */
export const notifications = defineCollection<Notice & {mailAt: number | null}>(
  'notifications',
);

export const noticePreferences =
  defineCollection<Partial<NoticePreferences>>('noticePreferences');

/** How long a notice may stay unread before it is e-mailed. */
const USUAL_WAIT = 15 * MINUTE;
const OTHER_WAITS: Partial<Record<NoticeKind, number>> = {
  cancelled: 0,
  timeProposed: 0,
  hourOpened: 0,
  reminderSoon: 5 * MINUTE,
  reminderDay: 2 * HOUR,
  lowAvailability: 6 * HOUR,
};

export type Push = NoticeContent &
  NoticeKey & {
    createdAt: number;
    /** For what the person did themselves: it is kept in their inbox, and does not ring. */
    read?: boolean;
    neverMail?: boolean;
    /** A later one for the same occasion rings again, and brings no second e-mail. */
    renews?: boolean;
  };

export interface PushGateway {
  send(push: Push): Promise<void>;
}

/** Null for an account that is closed or gone. */
export async function readRecipient(db: Firestore, userId: string) {
  const [account, chosen] = await Promise.all([
    users(db).doc(userId).get(),
    noticePreferences(db).doc(userId).get(),
  ]);
  const user = account.data();
  return user && !user.deletedAt
    ? {user, preferences: preferencesFrom(chosen.data())}
    : null;
}

/** There is no push vendor: the app listens for these documents. */
export const firestorePush = (db: Firestore): PushGateway => ({
  send: ({occasion, read = false, neverMail, renews, ...notice}) =>
    retryOnConflict(async () => {
      const {userId, kind, createdAt} = notice;
      const id = noticeIdOf({userId, kind, occasion});
      const stored = await notifications(db).doc(id).get();
      const sent = stored.data();
      if (sent && !(renews && createdAt > sent.createdAt)) {
        return;
      }
      const recipient = await readRecipient(db, userId);
      if (!recipient || !wants(recipient.preferences, kind)) {
        return;
      }
      const mailAt = neverMail
        ? null
        : createdAt + (OTHER_WAITS[kind] ?? USUAL_WAIT);
      await (sent
        ? stored.ref.update(
            {createdAt, read},
            {lastUpdateTime: stored.updateTime},
          )
        : stored.ref.create({...notice, id, read, mailAt}));
    }),
});
