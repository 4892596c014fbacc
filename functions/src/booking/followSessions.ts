import type {Booking} from '../../../domain/booking/booking';
import type {Follower} from '../core/area';
import type {Context} from '../core/context';
import {readDocument} from '../core/readDocument';
import {bookings} from './bookings';

/** Follows the bookings that were paid for. A hold costs all such followers one round trip between them. */
export const followSessions = (
  follow: (context: Context, booking: Booking) => Promise<void>,
): Follower => ({
  collection: 'bookings',
  async run(context, id) {
    const booking = (await readDocument(bookings(context.db).doc(id))).data();
    if (booking && booking.status !== 'held') {
      await follow(context, booking);
    }
  },
});
