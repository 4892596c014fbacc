import {isDeepStrictEqual} from 'node:util';
import type {Firestore} from 'firebase-admin/firestore';
import {HOUR, MINUTE} from '../../../domain/core/time';
import {
  noticeIdOf,
  type Notice,
  type NoticeKind,
} from '../../../domain/notices/notice';
import {preferencesFrom, wants} from '../../../domain/notices/preferences';
import {noticePreferences, notifications, users} from '../collections';
import type {StoredNotice} from '../collections/documents';
import {retryOnConflict} from '../core/conflicts';
import type {PushGateway} from '../core/gateways';

/** How long a notice may stay unread before it is e-mailed. */
const USUAL_WAIT = 15 * MINUTE;
const OTHER_WAITS: Partial<Record<NoticeKind, number>> = {
  cancelled: 0,
  confirmedLate: 0,
  timeProposed: 0,
  keepAsked: 0,
  hourOpened: 0,
  planChargeFailed: 0,
  planChargeNeedsApproval: 0,
  awaited: 2 * MINUTE,
  reminderSoon: 5 * MINUTE,
  reminderDay: 2 * HOUR,
  lowAvailability: 6 * HOUR,
};

const BETWEEN_MAILS = HOUR;

type Mailable = Pick<StoredNotice, 'kind' | 'createdAt' | 'mailedAt'>;

const firstMailAt = ({kind, createdAt}: Mailable) =>
  createdAt + (OTHER_WAITS[kind] ?? USUAL_WAIT);

/**
 * A replaced notice names another time, so it is e-mailed again. A message's
 * notice is not, since its text would be the same.
 */
export const nextMailAt = (notice: Mailable): number | null =>
  notice.kind === 'message'
    ? null
    : Math.max(firstMailAt(notice), (notice.mailedAt ?? 0) + BETWEEN_MAILS);

type NoticeEvent = Pick<Notice, 'createdAt' | 'params'>;

/** Whether the first is of a later event than the second. */
export const isNewer = (one: NoticeEvent, other: NoticeEvent): boolean =>
  one.createdAt === other.createdAt
    ? !isDeepStrictEqual(one.params, other.params)
    : one.createdAt > other.createdAt;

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
      const {userId, kind} = notice;
      const id = noticeIdOf({userId, kind, occasion});
      const stored = await notifications(db).doc(id).get();
      const sent = stored.data();
      if (sent && !(renews && isNewer(notice, sent))) {
        return;
      }
      const recipient = await readRecipient(db, userId);
      if (!recipient || !wants(recipient.preferences, kind)) {
        return;
      }
      const due = sent
        ? (sent.mailAt ?? nextMailAt({...sent, ...notice}))
        : firstMailAt(notice);
      const mailAt = neverMail ? null : due;
      await (sent
        ? stored.ref.update(
            {...notice, read, mailAt},
            {lastUpdateTime: stored.updateTime},
          )
        : stored.ref.create({...notice, id, read, mailAt}));
    }),
});
