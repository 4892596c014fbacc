import {Timestamp} from 'firebase-admin/firestore';
import {hasMet} from '../../../domain/booking/attendance';
import {sideOf} from '../../../domain/booking/booking';
import {checkInCall} from '../../../domain/call/checkIn';
import {waitAdviceFor} from '../../../domain/call/waitAdvice';
import {roomRefusal} from '../../../domain/call/room';
import {tally, withCheckIn} from '../../../domain/call/visits';
import {DAY} from '../../../domain/core/time';
import {Refusal} from '../../../domain/refusal';
import {readCheckIns, visitsTo} from '../booking/checkIns';
import {bookings} from '../collections';
import {retryOnConflict} from '../core/conflicts';
import {handle} from '../core/endpoint';
import {readDocument} from '../core/readDocument';

const KEPT_FOR = 30 * DAY;

/** A check-in to a room that is not open is accepted and counts for nothing. */
export const checkIn = handle(
  checkInCall,
  ({db, now}, caller, {bookingId, ...report}) => {
    const arrivedAt = now();

    return retryOnConflict(async () => {
      const [session, log] = await Promise.all([
        readDocument(bookings(db).doc(bookingId)),
        readCheckIns(db, bookingId),
      ]);
      const booking = session.data();
      const side = booking && sideOf(booking, caller.id);
      if (!booking || !side) {
        throw new Refusal('notFound');
      }
      if (roomRefusal(booking, arrivedAt)) {
        return null;
      }

      const {patientId, therapistId, roomName, startAt} = booking;
      const visits = withCheckIn(
        booking,
        visitsTo(booking, log.data()),
        {...report, side},
        arrivedAt,
      );
      const discardAt = Timestamp.fromMillis(startAt + KEPT_FOR);
      const record = {patientId, therapistId, roomName, visits, discardAt};
      const batch = log.exists
        ? db.batch().update(log.ref, record, {lastUpdateTime: log.updateTime})
        : db.batch().create(log.ref, record);

      const {attendance} = tally(booking, visits);
      if (
        attendance.connectedAt !== booking.attendance.connectedAt ||
        hasMet(attendance) !== hasMet(booking.attendance)
      ) {
        const precondition = {lastUpdateTime: session.updateTime};
        batch.update(session.ref, {attendance}, precondition);
      }
      await batch.commit();
      return waitAdviceFor(side, booking, visits, arrivedAt);
    });
  },
);
