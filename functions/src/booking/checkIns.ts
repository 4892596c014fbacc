import type {Firestore} from 'firebase-admin/firestore';
import type {Booking} from '../../../domain/booking/booking';
import {version1Visits, type Visit} from '../../../domain/call/visits';
import {checkIns} from '../collections';
import type {CheckIns} from '../collections/documents';
import {readDocument} from '../core/readDocument';

export const readCheckIns = (db: Firestore, bookingId: string) =>
  readDocument(checkIns(db).doc(bookingId));

/** A rescheduled session has a new room, so earlier check-ins do not count. */
export const visitsTo = (booking: Booking, stored?: CheckIns): Visit[] =>
  stored?.roomName === booking.roomName
    ? stored.visits
    : version1Visits(booking);
