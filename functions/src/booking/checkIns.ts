import type {Firestore, Timestamp} from 'firebase-admin/firestore';
import type {Booking} from '../../../domain/booking/booking';
import {version1Visits, type Visit} from '../../../domain/call/visits';
import {defineCollection} from '../core/collection';
import {readDocument} from '../core/readDocument';

/** `checkIns/{bookingId}`, which no trigger follows. Firestore's TTL policy removes it after `discardAt`. */
interface CheckIns extends Pick<
  Booking,
  'patientId' | 'therapistId' | 'roomName'
> {
  visits: Visit[];
  discardAt: Timestamp;
}

const checkIns = defineCollection<CheckIns>('checkIns');

export const readCheckIns = (db: Firestore, bookingId: string) =>
  readDocument(checkIns(db).doc(bookingId));

/** A moved session has a new room, to which no visit carries over. */
export const visitsTo = (booking: Booking, stored?: CheckIns): Visit[] =>
  stored?.roomName === booking.roomName
    ? stored.visits
    : version1Visits(booking);
