import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import type {Notice} from '../../../domain/notices/notice';
import {
  preferencesFrom,
  type NoticePreferences,
} from '../../../domain/notices/preferences';
import {hasWords} from '../../../domain/notices/words';
import {currentUserId} from '../core/backend';
import {queueEdit, withQueuedEdits} from '../core/queuedEdits';
import type {Services} from '../core/services';
import {watchDocument, watchQuery, type Watch} from '../core/watch';

type Connected = Pick<Services, 'backend' | 'storage'>;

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

const preferencesPath = ({backend}: Connected) =>
  `noticePreferences/${currentUserId(backend)}`;

export function watchNoticePreferences(services: Connected) {
  const path = preferencesPath(services);
  return withQueuedEdits<NoticePreferences>(
    services,
    path,
    (onValue, onFailure) =>
      watchDocument<NoticePreferences>(doc(services.backend.db, path))(
        stored => onValue(preferencesFrom(stored)),
        onFailure,
      ),
  );
}

export const saveNoticePreferences = (
  services: Connected,
  changes: Partial<NoticePreferences>,
): Promise<void> => queueEdit(services, preferencesPath(services), changes);
