import {collection, limit, orderBy, query, where} from 'firebase/firestore';
import type {Notice} from '../../domain/notices/notice';
import {DAY} from '../../domain/time';
import {currentUserId} from './backend';
import type {Services} from './services';
import {watchQuery} from './watch';

export interface PushMessage {
  notice: Notice;
  /** `withheld` is a notice that the system may not show, which is left to the app. */
  event: 'shown' | 'withheld' | 'opened';
}

export interface PushGateway {
  /** Asks for permission, and gives null if it is denied. With no push vendor, the token is the account's id. */
  register(): Promise<string | null>;
  /** Delivers the signed-in person's notices until it is stopped. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}

/** Where a device shows notices. */
export interface NoticeTray {
  askPermission(): Promise<boolean>;
  /** False without permission. */
  show(notice: Notice): Promise<boolean>;
  onOpen(listener: (notice: Notice) => void): () => void;
  clear(): unknown;
}

const DELIVERED_KEY = 'deliveredNotices.v1';
const MOST_AT_ONCE = 20;

/** Brings each notice of the last day to a device's tray, once. */
export const createPushGateway = (
  {backend, storage}: Pick<Services, 'backend' | 'storage'>,
  tray: NoticeTray,
): PushGateway => ({
  register: async () =>
    (await tray.askPermission()) ? currentUserId(backend) : null,

  onMessage(listener) {
    const userId = currentUserId(backend);
    const isSignedIn = () => backend.auth.currentUser?.uid === userId;
    const remembered = storage
      .getItem(DELIVERED_KEY)
      .then(ids => new Set<string>(JSON.parse(ids ?? '[]')));

    async function deliver(newestFirst: Notice[]) {
      const delivered = await remembered;
      const fresh = newestFirst.filter(({id}) => !delivered.has(id)).reverse();
      if (fresh.length === 0 || !isSignedIn()) {
        return;
      }
      fresh.forEach(({id}) => delivered.add(id));
      await storage.setItem(
        DELIVERED_KEY,
        JSON.stringify(newestFirst.map(({id}) => id)),
      );
      for (const notice of fresh) {
        listener({
          notice,
          event: (await tray.show(notice)) ? 'shown' : 'withheld',
        });
      }
    }

    const stopWatching = watchQuery<Notice>(
      query(
        collection(backend.db, 'notifications'),
        where('userId', '==', userId),
        where('createdAt', '>', Date.now() - DAY),
        orderBy('createdAt', 'desc'),
        limit(MOST_AT_ONCE),
      ),
      // The SDK outlasts a lost connection by itself, so the listener fails only as the account signs out.
    )(deliver, () => {});
    const stopOpening = tray.onOpen(notice => {
      if (notice.userId === userId) {
        listener({notice, event: 'opened'});
      }
    });

    return () => {
      stopWatching();
      stopOpening();
      if (!isSignedIn()) {
        tray.clear();
      }
    };
  },
});
