import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
} from 'firebase/firestore';
import {
  SESSION_STATUSES,
  type Booking,
  type BookingStatus,
} from '../../../domain/booking/booking';
import {currentUserId} from '../core/backend';
import type {Services} from '../core/services';
import {watchDocument, watchQuery} from '../core/watch';

/** A `count` for all of a year's, or of a patient's. */
export const MOST_SESSIONS_FETCHED = 10_000;

/** The viewer's sessions that start from `from` until `to`. */
export interface SessionRange {
  as: 'patient' | 'therapist';
  from?: number;
  to?: number;
  order: 'asc' | 'desc';
  count: number;
  statuses?: BookingStatus[];
  /** Narrows a therapist's sessions to one patient. */
  patientId?: string;
}

export const confirmedSessions = (
  as: SessionRange['as'],
  next: Pick<SessionRange, 'from' | 'count'>,
): SessionRange => ({as, statuses: ['confirmed'], order: 'asc', ...next});

export const sessionsIn = (
  db: Firestore,
  userId: string,
  {
    as,
    from = 0,
    to = Number.MAX_SAFE_INTEGER,
    order,
    count,
    statuses = SESSION_STATUSES,
    patientId,
  }: SessionRange,
) =>
  query(
    collection(db, 'bookings'),
    where(`${as}Id`, '==', userId),
    ...(patientId ? [where('patientId', '==', patientId)] : []),
    where('status', 'in', statuses),
    where('startAt', '>=', from),
    where('startAt', '<', to),
    orderBy('startAt', order),
    limit(count),
  );

export const watchSessions = (
  {backend}: Pick<Services, 'backend'>,
  range: SessionRange,
) => watchQuery<Booking>(sessionsIn(backend.db, currentUserId(backend), range));

export async function fetchSessions({backend}: Services, range: SessionRange) {
  const {docs} = await getDocsFromServer(
    sessionsIn(backend.db, currentUserId(backend), range),
  );
  return docs.map(found => found.data() as Booking);
}

export const watchBooking = ({backend}: Services, id: string) =>
  watchDocument<Booking>(doc(backend.db, 'bookings', id));
