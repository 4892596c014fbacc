import {isDeepStrictEqual} from 'node:util';
import {withCheckIn} from '../../../domain/booking/attendance';
import {canJoin, sideOf} from '../../../domain/booking/booking';
import {checkInCall} from '../../../domain/call/room';
import {Refusal} from '../../../domain/refusal';
import {bookings} from '../booking/bookings';
import {retryOnConflict} from '../core/conflicts';
import {handle} from '../core/endpoint';

/** A check-in outside the session's window is accepted and counts for nothing. */
export const checkIn = handle(
  checkInCall,
  ({db, now}, caller, {bookingId, connected}) => {
    const reference = bookings(db).doc(bookingId);
    const arrivedAt = now();

    return retryOnConflict(async () => {
      const stored = await reference.get();
      const booking = stored.data();
      const side = booking && sideOf(booking, caller.id);
      if (!booking || !side) {
        throw new Refusal('notFound');
      }
      const attendance = withCheckIn(booking, {side, connected}, arrivedAt);
      if (
        canJoin(booking, arrivedAt) &&
        !isDeepStrictEqual(attendance, {...booking.attendance})
      ) {
        await reference.update(
          {attendance},
          {lastUpdateTime: stored.updateTime},
        );
      }
      return null;
    });
  },
);
