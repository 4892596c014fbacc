import type {Firestore} from 'firebase-admin/firestore';
import {
  readAllNoticesCall,
  readNoticesCall,
} from '../../../domain/notices/notice';
import {Refusal} from '../../../domain/refusal';
import {retryOnConflict} from '../booking/conflicts';
import {handle} from '../core/endpoint';
import {forEachDocument} from '../core/paging';
import {notifications} from '../gateways/push';

/** Passes over an id that is missing or someone else's. */
export const markRead = (db: Firestore, userId: string, ids: string[]) =>
  Promise.all(
    ids.map(id =>
      retryOnConflict(async () => {
        const reference = notifications(db).doc(id);
        const notice = (await reference.get()).data();
        if (notice?.userId === userId && !notice.read) {
          await reference.update({read: true});
        }
      }),
    ),
  );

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
      ({ref}) => ref.update({read: true}),
    );
    return null;
  },
);
