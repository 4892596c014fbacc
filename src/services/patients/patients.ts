import {
  FieldPath,
  collection,
  getCountFromServer,
  limit,
  orderBy,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import type {Thread} from '../../../domain/messages/thread';
import {currentUserId} from '../core/backend';
import type {Services} from '../core/services';
import {watchQuery} from '../core/watch';

const ownPatients = ({backend}: Services, ...constraints: QueryConstraint[]) =>
  query(
    collection(backend.db, 'threads'),
    where('therapistId', '==', currentUserId(backend)),
    ...constraints,
  );

const watchOwn = (services: Services, ...constraints: QueryConstraint[]) =>
  watchQuery<Thread>(ownPatients(services, ...constraints));

const CURRENT = [where('sortName', '>=', ''), orderBy('sortName')];
const ARCHIVED = [where('archived', '==', true), orderBy('filedAt', 'desc')];

/** A search comes back in no order: Firestore joins any equalities with no index of ours, but cannot also sort them. */
export function watchPatients(
  services: Services,
  {keys, archived, count}: {keys: string[]; archived: boolean; count: number},
) {
  const shelved = archived ? ARCHIVED : CURRENT;
  const searched = keys.map(key =>
    where(new FieldPath('nameKeys', key), '==', true),
  );
  return watchOwn(
    services,
    ...(keys.length > 0 ? searched : shelved),
    limit(count),
  );
}

/** A list of one or none, because the rules refuse to get a thread that does not exist yet. */
export const watchPatient = (services: Services, patientId: string) =>
  watchOwn(services, where('patientId', '==', patientId));

export const watchFirstSessions = (
  services: Services,
  {from, to}: {from: number; to: number},
) =>
  watchOwn(
    services,
    where('firstSessionAt', '>=', from),
    where('firstSessionAt', '<', to),
  );

export const watchNewestPatient = (services: Services) =>
  watchOwn(services, orderBy('createdAt', 'desc'), limit(1));

/** Whoever last went into the archive or came out. */
export const watchLastFiled = (services: Services) =>
  watchOwn(services, orderBy('filedAt', 'desc'), limit(1));

/** A count cannot be listened to, so it is asked for again whenever the list changes. */
export const countPatients = async (services: Services, _lastChange: string) =>
  (await getCountFromServer(ownPatients(services, ...CURRENT))).data().count;
