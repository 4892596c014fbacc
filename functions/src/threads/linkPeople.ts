import {SESSION_STATUSES} from '../../../domain/booking/booking';
import {threadIdOf} from '../../../domain/thread';
import {bookings} from '../booking/bookings';
import type {Follower} from '../core/area';
import {threads} from './threads';

export const linkPeople: Follower = {
  collection: 'bookings',
  async run({db, now}, bookingId) {
    const booking = (await bookings(db).doc(bookingId).get()).data();
    if (!booking || !SESSION_STATUSES.includes(booking.status)) {
      return;
    }
    const {patientId, patientName, therapistId, therapistName} = booking;
    const thread = threads(db).doc(threadIdOf(booking));
    await db.runTransaction(async transaction => {
      if (!(await transaction.get(thread)).exists) {
        transaction.create(thread, {
          id: thread.id,
          patientId,
          patientName,
          therapistId,
          therapistName,
          createdAt: now(),
          lastMessageAt: now(),
        });
      }
    });
  },
};
