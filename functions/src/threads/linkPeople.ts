import type {Firestore} from 'firebase-admin/firestore';
import {SESSION_STATUSES, type Booking} from '../../../domain/booking/booking';
import {fold} from '../../../domain/text';
import {nameKeysOf, threadIdOf} from '../../../domain/thread';
import {bookings} from '../booking/bookings';
import type {Follower} from '../core/area';
import {threads} from './threads';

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
    sortName: fold(patientName),
    nameKeys: nameKeysOf(patientName),
    sessionsCompleted: count.data().count,
    firstSessionAt: (first ?? next)?.startAt ?? null,
    lastSessionAt: last?.startAt ?? null,
    nextSessionAt: next?.startAt ?? null,
  };
}

export const linkPeople: Follower = {
  collection: 'bookings',
  async run({db, now}, bookingId) {
    const booking = (await bookings(db).doc(bookingId).get()).data();
    if (!booking || !SESSION_STATUSES.includes(booking.status)) {
      return;
    }
    const thread = threads(db).doc(threadIdOf(booking));
    await db.runTransaction(async transaction => {
      // The thread's lock puts summaries in order. Bookings are read outside it, so that no payment waits on one.
      const {exists} = await transaction.get(thread);
      const summary = await summarize(db, booking);
      if (exists) {
        transaction.update(thread, summary);
      } else {
        transaction.create(thread, {
          ...summary,
          id: thread.id,
          createdAt: now(),
          lastMessageAt: now(),
        });
      }
    });
  },
};
