import type {Booking} from '../../../domain/booking/booking';
import {bookings} from '../collections';
import type {Trigger} from './area';
import type {Context} from './context';
import {readDocument} from './readDocument';

/**
 * A trigger on paid bookings. It skips holds, at the cost of one round trip
 * that all such triggers share.
 */
export const sessionTrigger = (
  work: (context: Context, booking: Booking) => Promise<void>,
): Trigger => ({
  collection: 'bookings',
  async run(context, id) {
    const booking = (await readDocument(bookings(context.db).doc(id))).data();
    if (booking && booking.status !== 'held') {
      await work(context, booking);
    }
  },
});
