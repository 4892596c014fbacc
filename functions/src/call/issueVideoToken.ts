import {sideOf} from '../../../domain/booking/booking';
import {
  issueVideoTokenCall,
  roomClosesAt,
  roomRefusal,
} from '../../../domain/call/room';
import {Refusal} from '../../../domain/refusal';
import {bookings, rooms} from '../collections';
import {handle} from '../core/endpoint';
import {iceSettings} from './turn';

export const issueVideoToken = handle(
  issueVideoTokenCall,
  async (context, caller, {bookingId}) => {
    const {db, now, settings} = context;
    const booking = (await bookings(db).doc(bookingId).get()).data();
    if (!booking || !sideOf(booking, caller.id)) {
      throw new Refusal('notFound');
    }
    const refusal = roomRefusal(booking, now());
    if (refusal) {
      throw new Refusal(refusal);
    }

    const {roomName, patientId, therapistId} = booking;
    const closesAt = roomClosesAt(booking);
    await rooms(db)
      .doc(roomName)
      .set({patientId, therapistId, closesAt}, {merge: true});
    return {roomName, issuedAt: now(), ...iceSettings(settings, closesAt)};
  },
);
