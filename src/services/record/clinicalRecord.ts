import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';
import {SESSION_STATUSES, type Booking} from '../../../domain/booking/booking';
import {notesOn} from '../../../domain/sealing/lists';
import {threadIdOf, type Thread} from '../../../domain/messages/thread';
import {currentUserId} from '../core/backend';
import type {Services} from '../core/services';
import {readWholeList} from '../sealing/lists';

/** All that a therapist holds on one patient, oldest first. Offline it fails, so a record is never partial. */
export async function readRecord(services: Services, patientId: string) {
  const {db} = services.backend;
  const therapistId = currentUserId(services.backend);
  const [thread, bookings, notes] = await Promise.all([
    getDocFromServer(doc(db, 'threads', threadIdOf({therapistId, patientId}))),
    getDocsFromServer(
      query(
        collection(db, 'bookings'),
        where('therapistId', '==', therapistId),
        where('patientId', '==', patientId),
      ),
    ),
    readWholeList(services, notesOn(patientId)),
  ]);
  return {
    thread: thread.data() as Thread,
    sessions: bookings.docs
      .map(booking => booking.data() as Booking)
      .filter(({status}) => SESSION_STATUSES.includes(status))
      .sort((a, b) => a.startAt - b.startAt),
    notes: notes.reverse(),
  };
}
