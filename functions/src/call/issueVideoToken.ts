import {issueVideoTokenCall, roomClosesAt} from '../../../domain/call/room';
import {rooms} from '../collections';
import {handle} from '../core/endpoint';
import {requireOpenRoom} from './requireOpenRoom';
import {iceSettings} from './turn';

export const issueVideoToken = handle(
  issueVideoTokenCall,
  async (context, caller, {bookingId}) => {
    const {db, now, settings} = context;
    const booking = await requireOpenRoom(context, bookingId, caller.id);

    const {roomName, patientId, therapistId} = booking;
    const closesAt = roomClosesAt(booking);
    await rooms(db)
      .doc(roomName)
      .set({patientId, therapistId, closesAt}, {merge: true});
    return {roomName, issuedAt: now(), ...iceSettings(settings, closesAt)};
  },
);
