import type {Firestore} from 'firebase-admin/firestore';
import {SESSION_STATUSES, type Booking} from '../../../domain/booking/booking';
import {threadIdOf, type Thread} from '../../../domain/thread';
import {bookings} from '../booking/bookings';
import {payments} from '../booking/payments';
import type {Follower} from '../core/area';
import {indexed, newThread, resumed, threads} from './threads';

/** Four reads, however long the two have worked together. */
async function summarize(db: Firestore, booking: Booking) {
  const {patientId, therapistId} = booking;
  const shared = bookings(db)
    .where('therapistId', '==', therapistId)
    .where('patientId', '==', patientId);
  const completed = shared.where('status', '==', 'completed');
  const [count, next, first, last] = await Promise.all([
    completed.count().get(),
    ...[
      shared.where('status', '==', 'confirmed').orderBy('startAt'),
      completed.orderBy('startAt'),
      completed.orderBy('startAt', 'desc'),
    ].map(async query => (await query.limit(1).get()).docs[0]?.data()),
  ]);
  const {patientName, therapistName} = next ?? last ?? booking;
  return {
    patientId,
    patientName,
    therapistId,
    therapistName,
    sessionsCompleted: count.data().count,
    firstSessionAt: (first ?? next)?.startAt ?? null,
    lastSessionAt: last?.startAt ?? null,
    nextSessionAt: next?.startAt ?? null,
  };
}

/** By when it was paid, because this also follows every later change to an old session. */
async function resumeIfBooked(db: Firestore, thread: Thread, booking: Booking) {
  if (booking.status !== 'confirmed' || !(thread.archived || thread.endedAt)) {
    return thread;
  }
  const payment = await payments(db).doc(booking.id).get();
  return resumed(thread, payment.data()?.paidAt ?? 0);
}

export const linkPeople: Follower = {
  collection: 'bookings',
  async run({db, now}, bookingId) {
    const booking = (await bookings(db).doc(bookingId).get()).data();
    if (!booking || !SESSION_STATUSES.includes(booking.status)) {
      return;
    }
    const reference = threads(db).doc(threadIdOf(booking));
    await db.runTransaction(async transaction => {
      // The thread's lock puts summaries in order. Bookings are read outside it, so that no payment waits on one.
      const before = (await transaction.get(reference)).data();
      const summary = await summarize(db, booking);
      transaction.set(
        reference,
        before
          ? await resumeIfBooked(db, indexed({...before, ...summary}), booking)
          : newThread(summary, now()),
      );
    });
  },
};
