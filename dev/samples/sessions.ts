import {NO_ATTENDANCE} from '../../domain/booking/attendance';
import {SESSION_MINUTES, type Booking} from '../../domain/booking/booking';
import {users} from '../../functions/src/account/users';
import {bookings} from '../../functions/src/booking/bookings';
import type {Context} from '../../functions/src/core/context';
import {listings} from '../../functions/src/directory/listings';
import {linkPeople} from '../../functions/src/threads/linkPeople';

/** A confirmed session at any time, on the therapist's grid or not. */
export async function bookSession(
  context: Context,
  session: Pick<Booking, 'patientId' | 'therapistId' | 'startAt'>,
): Promise<Booking> {
  const {db, now} = context;
  const patient = (await users(db).doc(session.patientId).get()).data();
  const listing = (await listings(db).doc(session.therapistId).get()).data();
  if (!patient || !listing) {
    throw new Error('A session needs a patient and an approved therapist');
  }
  const reference = bookings(db).doc();
  const booking: Booking = {
    ...session,
    id: reference.id,
    patientName: patient.displayName,
    therapistName: listing.name,
    durationMin: SESSION_MINUTES,
    status: 'confirmed',
    priceMinor: listing.priceMinor,
    currency: listing.currency,
    paymentId: null,
    roomName: reference.id,
    holdExpiresAt: null,
    attendance: NO_ATTENDANCE,
    createdAt: now(),
  };
  await reference.set(booking);
  await linkPeople.run(context, booking.id);
  return booking;
}
