import {FieldValue} from 'firebase-admin/firestore';
import {NO_ATTENDANCE} from '../../../domain/booking/attendance';
import {sideOf, type Booking, type Side} from '../../../domain/booking/booking';
import {limitOnRescheduling} from '../../../domain/booking/limits';
import {
  canReschedule,
  listNewTimesCall,
  rescheduleBookingCall,
  termsAfterReschedule,
} from '../../../domain/booking/reschedule';
import {localDate} from '../../../domain/core/time';
import {monthOf} from '../../../domain/payments/earnings/ledger';
import {Refusal} from '../../../domain/refusal';
import {busyAt, intervalOf} from '../../../domain/scheduling/schedule';
import {bookings} from '../collections';
import {retryOnConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import {handle} from '../core/endpoint';
import {readDocument} from '../core/readDocument';
import {changePayment, readPayment} from '../payments/charges/changePayment';
import {refreshBusyIfStale} from '../scheduling/calendar/busy';
import {
  freeSlots,
  readAvailability,
  type AvailabilitySnapshot,
} from '../scheduling/slots/availability';
import {
  readPatientSchedule,
  takePatientTime,
} from '../scheduling/slots/patientSchedule';
import {writePlanHour} from '../scheduling/slots/planHours';
import {takeInterval} from '../scheduling/slots/takeInterval';

export async function readOwnSession(
  {db}: Context,
  userId: string,
  id: string,
) {
  const [stored, paid] = await Promise.all([
    readDocument(bookings(db).doc(id)),
    readPayment(db, id),
  ]);
  const booking = stored.data();
  const side = booking && sideOf(booking, userId);
  if (!side || !paid || booking.status === 'held') {
    throw new Refusal('notFound');
  }
  const availability = await readAvailability(db, booking.therapistId);
  const precondition = {lastUpdateTime: stored.updateTime};
  return {ref: stored.ref, precondition, booking, paid, side, availability};
}

export function requireReschedulable(
  {
    booking,
    side,
    availability,
  }: {booking: Booking; side: Side; availability: AvailabilitySnapshot},
  from: number,
  now: number,
) {
  if (booking.startAt !== from || booking.status !== 'confirmed') {
    throw new Refusal('sessionChanged');
  }
  if (!canReschedule(booking, side, now)) {
    throw new Refusal('tooLateToMove');
  }
  const limit = limitOnRescheduling(booking, side);
  if (limit) {
    throw new Refusal(limit);
  }
  if (!availability.listing || !availability.offered) {
    throw new Refusal('therapistUnavailable');
  }
  return availability.offered;
}

/** The minimum notice protects the therapist, so it does not bind them. */
export function newTimesFor(
  booking: Booking,
  by: Side,
  availability: AvailabilitySnapshot,
  now: number,
) {
  const {offered, schedule} = availability;
  return freeSlots(
    by === 'therapist' && offered
      ? {...availability, offered: {...offered, noticeHours: 0}}
      : availability,
    now,
    now,
    Infinity,
    busyAt(schedule.data(), now, booking.id),
  ).filter(slot => slot !== booking.startAt);
}

export const listNewTimes = handle(
  listNewTimesCall,
  async (context, caller, {bookingId}) => {
    const {booking, side, availability} = await readOwnSession(
      context,
      caller.id,
      bookingId,
    );
    return {
      slots: availability.listing
        ? newTimesFor(booking, side, availability, context.now())
        : [],
    };
  },
);

/**
 * Swaps the old slot for the new one in one write, so a failure leaves the
 * session as it was. The charge is not touched.
 */
export const rescheduleBooking = handle(
  rescheduleBookingCall,
  (context, patient, {bookingId, from, to: startAt, asProposed}) =>
    retryOnConflict(async () => {
      const {db, now} = context;
      const [session, own] = await Promise.all([
        readOwnSession(context, patient.id, bookingId),
        readPatientSchedule(context, patient.id),
      ]);
      const {ref, precondition, booking, paid} = session;
      if (booking.status === 'confirmed' && booking.startAt === startAt) {
        return null;
      }
      const {timezone} = requireReschedulable(session, from, now());
      const {refundable} = termsAfterReschedule(booking, startAt);
      if (asProposed && !refundable) {
        throw new Refusal('sessionChanged');
      }

      const availability = await refreshBusyIfStale(
        context,
        session.availability,
      );
      const count = (booking.move?.count ?? 0) + 1;
      const batch = changePayment(db, paid, {
        startAt,
        month: monthOf(localDate(startAt, timezone)),
      }).update(
        ref,
        {
          startAt,
          move: {from, at: now(), count},
          proposal: FieldValue.delete(),
          refundable: refundable ?? FieldValue.delete(),
          // A session can be rescheduled after it began, so its attendance and
          // room are reset.
          attendance: NO_ATTENDANCE,
          roomName: `${bookingId}_${count}`,
        },
        precondition,
      );
      takePatientTime(batch, own, {startAt, id: bookingId});
      const rescheduled = {...booking, startAt};
      takeInterval(batch, availability, intervalOf(rescheduled, null), now(), {
        reserved: await writePlanHour(
          context,
          batch,
          availability,
          rescheduled,
          'paid',
        ),
      });
      await batch.commit();
      return null;
    }),
);
