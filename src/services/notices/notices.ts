import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import type {Notice} from '../../../domain/notices/notice';
import {
  preferencesFrom,
  type NoticePreferences,
} from '../../../domain/notices/preferences';
import {hasWords} from '../../../domain/notices/words';
import {currentUserId} from '../core/backend';
import type {Services} from '../core/services';
import {onceRead, watchDocument, watchQuery, type Watch} from '../core/watch';

type Connected = Pick<Services, 'backend'>;

interface NoticeRange {
  count: number;
  since?: number;
  unreadOnly?: boolean;
}

/** The newest first. */
export const watchNotices =
  (
    {backend}: Connected,
    {count, since = 0, unreadOnly}: NoticeRange,
  ): Watch<Notice[]> =>
  (onValue, onFailure) =>
    watchQuery<Notice>(
      query(
        collection(backend.db, 'notifications'),
        where('userId', '==', currentUserId(backend)),
        ...(unreadOnly ? [where('read', '==', false)] : []),
        where('createdAt', '>', since),
        orderBy('createdAt', 'desc'),
        limit(count),
      ),
    )(notices => onValue(notices.filter(hasWords)), onFailure);

const ownPreferences = ({backend}: Connected) =>
  doc(backend.db, 'noticePreferences', currentUserId(backend));

export const watchNoticePreferences =
  (services: Connected): Watch<NoticePreferences> =>
  (onValue, onFailure) =>
    watchDocument<NoticePreferences>(ownPreferences(services))(
      stored => onValue(preferencesFrom(stored)),
      onFailure,
    );

export const saveNoticePreferences = (
  services: Connected,
  changes: Partial<NoticePreferences>,
): Promise<void> =>
  onceRead(ownPreferences(services), own =>
    setDoc(own, changes, {merge: true}),
  );
