import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  setDoc,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import type {Role} from '../../../domain/core/role';
import type {ReadMarker, Thread} from '../../../domain/messages/thread';
import {currentUserId} from '../core/backend';
import type {Services} from '../core/services';
import {whileAllowed} from '../sealing/threadAccess';
import {withOfflineCache} from '../sealing/offlineCache';
import {watchDocument, watchQuery} from '../core/watch';

const MOST_UNREAD = 99;

const watchOwn = (
  {backend}: Services,
  role: Role,
  ...constraints: QueryConstraint[]
) =>
  watchQuery<Thread>(
    query(
      collection(backend.db, 'threads'),
      where(`${role}Id`, '==', currentUserId(backend)),
      ...constraints,
    ),
  );

export const watchThreads = (
  services: Services,
  {role, count}: {role: Role; count: number},
) =>
  withOfflineCache(
    services,
    'threads',
    watchOwn(services, role, orderBy('lastMessageAt', 'desc'), limit(count)),
  );

export const watchUnread = (services: Services, role: Role) =>
  withOfflineCache(
    services,
    'unread',
    watchOwn(
      services,
      role,
      where('unreadBy', '==', currentUserId(services.backend)),
      limit(MOST_UNREAD),
    ),
  );

export function watchThread(services: Services, threadId: string) {
  const thread = doc(services.backend.db, 'threads', threadId);
  return withOfflineCache(services, thread.path, watchDocument<Thread>(thread));
}

const markersOf = ({backend}: Services, threadId: string) =>
  collection(backend.db, 'threads', threadId, 'readMarkers');

export function watchReadMarkers(services: Services, threadId: string) {
  const markers = markersOf(services, threadId);
  return withOfflineCache(
    services,
    markers.path,
    whileAllowed(services, threadId, watchQuery<ReadMarker>(markers)),
  );
}

export const markRead = (
  services: Services,
  {threadId, readUpTo}: {threadId: string; readUpTo: number},
) =>
  setDoc(doc(markersOf(services, threadId), currentUserId(services.backend)), {
    readUpTo,
  });
