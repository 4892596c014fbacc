import type {Firestore} from 'firebase-admin/firestore';
import type {Booking} from '../../../domain/booking/booking';
import {version1Visits, type Visit} from '../../../domain/call/visits';
import {checkIns} from '../collections';
import type {CheckIns} from '../collections/documents';
import {readDocument} from '../core/readDocument';

export const readCheckIns = (db: Firestore, bookingId: string) =>
  readDocument(checkIns(db).doc(bookingId));

/** A moved session has a new room, to which no visit carries over. */
export const visitsTo = (booking: Booking, stored?: CheckIns): Visit[] =>
  stored?.roomName === booking.roomName
    ? stored.visits
    : version1Visits(booking);
