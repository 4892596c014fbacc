import type {Firestore} from 'firebase-admin/firestore';
import {
  readAllNoticesCall,
  readNoticesCall,
  type Notice,
  type NoticeKind,
} from '../../../domain/notices/notice';
import {Refusal} from '../../../domain/refusal';
import {notifications} from '../collections';
import {ignoreConflict, retryOnConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import {handle} from '../core/endpoint';
import {forEachDocument} from '../core/paging';
import {isNewer} from '../gateways/push';
import {isStillTrue} from './stillTrue';

const markReadIf = (
  db: Firestore,
  id: string,
  test: (notice: Notice) => boolean,
) =>
  retryOnConflict(async () => {
    const stored = await notifications(db).doc(id).get();
    const notice = stored.data();
    if (notice && !notice.read && test(notice)) {
      await stored.ref.update(
        {read: true},
        {lastUpdateTime: stored.updateTime},
      );
    }
  });

/** Passes over an id that is missing or someone else's. */
const markRead = (db: Firestore, userId: string, ids: string[]) =>
  Promise.all(
    ids.map(id => markReadIf(db, id, notice => notice.userId === userId)),
  );

/** Takes a notice out of the tray and the unread count, unless a later event has renewed it. */
const retire = (db: Firestore, untrue: Notice) =>
  markReadIf(db, untrue.id, notice => !isNewer(notice, untrue));

/** Whether a notice is still true. One that is not is retired. */
export async function confirmNotice(context: Context, notice: Notice) {
  const isTrue = await isStillTrue(context, notice);
  if (!isTrue) {
    await retire(context.db, notice);
  }
  return isTrue;
}

export async function retireUntrue(
  context: Context,
  userId: string,
  kinds: NoticeKind[],
): Promise<void> {
  const {docs} = await notifications(context.db)
    .where('userId', '==', userId)
    .where('kind', 'in', kinds)
    .where('read', '==', false)
    .get();
  await Promise.all(docs.map(notice => confirmNotice(context, notice.data())));
}

/**
 * Reads the unread notices about a session or a plan. `retire` then marks the
 * outdated ones as read. Call this before reading the session or plan, so that
 * no notice is compared with a state older than itself.
 */
export async function noticesAbout(
  db: Firestore,
  subject: 'bookingId' | 'planId',
  id: string,
) {
  const {docs} = await notifications(db)
    .where(`params.${subject}`, '==', id)
    .where('read', '==', false)
    .get();
  return {
    retire: (isUntrue: (notice: Notice) => boolean) =>
      Promise.all(
        docs
          .map(notice => notice.data())
          .filter(isUntrue)
          .map(untrue => retire(db, untrue)),
      ),
  };
}

export const readNotices = handle(
  readNoticesCall,
  async ({db}, caller, {ids}) => {
    if (!ids.every(id => id.startsWith(`${caller.id}_`))) {
      throw new Refusal('notAllowed');
    }
    await markRead(db, caller.id, ids);
    return null;
  },
);

export const readAllNotices = handle(
  readAllNoticesCall,
  async ({db}, caller, {upTo}) => {
    await forEachDocument(
      notifications(db)
        .where('userId', '==', caller.id)
        .where('read', '==', false)
        .where('createdAt', '<=', upTo)
        .orderBy('createdAt', 'desc'),
      ({ref}) => ref.update({read: true}).catch(ignoreConflict),
    );
    return null;
  },
);
