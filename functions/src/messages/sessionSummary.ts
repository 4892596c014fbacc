import {isDeepStrictEqual} from 'node:util';
import {FieldValue, type Firestore} from 'firebase-admin/firestore';
import {SESSION_MINUTES, type Booking} from '../../../domain/booking/booking';
import {newThread, resumed} from '../../../domain/messages/lifecycle';
import {
  hasTherapistLeft,
  threadIdOf,
  type Thread,
} from '../../../domain/messages/thread';
import {bookings, payments, threads, users} from '../collections';
import {stamped} from '../collections/stamped';
import {refreshUntilCurrent} from '../core/conflicts';
import type {Context} from '../core/context';
import {readDocument} from '../core/readDocument';
import {firstKeysOf} from './firstKeys';
import {sessionTrigger} from '../core/sessionTrigger';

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
  return {
    patientId,
    therapistId,
    sessionsCompleted: count.data().count,
    firstSessionAt: (first ?? next)?.startAt ?? null,
    lastSessionAt: last?.startAt ?? null,
    nextSessionAt: next?.startAt ?? null,
    nextSessionMin: next?.durationMin ?? SESSION_MINUTES,
  };
}

/**
 * Read from the accounts, because a past session keeps the names it was booked
 * with. A purged account keeps its last known name.
 */
async function currentNames(db: Firestore, known: Thread | Booking) {
  const [patient, therapist] = await Promise.all(
    [known.patientId, known.therapistId].map(async id =>
      (await readDocument(users(db).doc(id))).data(),
    ),
  );
  return {
    patientName: patient?.displayName ?? known.patientName,
    therapistName: therapist?.displayName ?? known.therapistName,
  };
}

/**
 * A new booking reopens a thread. The time of payment decides, because the
 * trigger also fires on later changes to an old session.
 */
async function resumeIfBooked(db: Firestore, thread: Thread, booking: Booking) {
  if (booking.status !== 'confirmed' || !(thread.archived || thread.endedAt)) {
    return thread;
  }
  const payment = await payments(db).doc(booking.id).get();
  return resumed(thread, payment.data()?.paidAt ?? booking.createdAt);
}

/** False when the thread was up to date. */
async function refreshThread({db, now}: Context, booking: Booking) {
  const stored = await threads(db).doc(threadIdOf(booking)).get();
  const before = stored.data();
  const [sessions, names, firstKeys] = await Promise.all([
    summarize(db, booking),
    currentNames(db, before ?? booking),
    before ? [] : firstKeysOf(db, booking),
  ]);
  if (!before) {
    await stored.ref.create(
      stamped({...newThread({...sessions, ...names}, now()), firstKeys}),
    );
    return true;
  }
  const after = await resumeIfBooked(
    db,
    {
      ...before,
      ...sessions,
      ...(!hasTherapistLeft(before) && names),
    },
    booking,
  );
  if (isDeepStrictEqual(after, {...before})) {
    return false;
  }
  await stored.ref.update(stamped({endedAt: FieldValue.delete(), ...after}), {
    lastUpdateTime: stored.updateTime,
  });
  return true;
}

export const updateSessionSummary = sessionTrigger((context, booking) =>
  refreshUntilCurrent(() => refreshThread(context, booking)),
);
