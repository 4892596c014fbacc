import {FieldValue} from 'firebase-admin/firestore';
import {NO_ATTENDANCE} from '../../../domain/booking/attendance';
import {sideOf, type Booking, type Side} from '../../../domain/booking/booking';
import {
  limitOnRescheduling,
  proposalTimesOf,
} from '../../../domain/booking/limits';
import {lastAnswerAt, openProposal} from '../../../domain/booking/proposal';
import {
  canReschedule,
  listNewTimesCall,
  proposeTimeCall,
  rescheduleBookingCall,
  termsAfterReschedule,
  withdrawProposalCall,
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
import {
  takeInterval,
  writeReservations,
} from '../scheduling/slots/takeInterval';
import {enforceProposalLimit} from './limits';

async function readOwnSession({db}: Context, userId: string, id: string) {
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

function requireReschedulable(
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
function newTimesFor(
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
      serverNow: context.now(),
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

/** The session keeps its slot, and the proposed slot is reserved as well. */
export const proposeTime = handle(
  proposeTimeCall,
  (context, therapist, {bookingId, from, to: startAt}) =>
    retryOnConflict(async () => {
      const session = await readOwnSession(context, therapist.id, bookingId);
      const {ref, precondition, booking, side} = session;
      if (openProposal(booking, context.now())?.startAt === startAt) {
        return null;
      }
      requireReschedulable(session, from, context.now());
      const availability = await refreshBusyIfStale(
        context,
        session.availability,
      );
      await enforceProposalLimit(context, booking);
      const at = context.now();
      if (!newTimesFor(booking, side, availability, at).includes(startAt)) {
        throw new Refusal('slotTaken');
      }

      const expiresAt = Math.min(startAt, lastAnswerAt(from));
      const proposal = {startAt, at, expiresAt, withdrawn: false};
      const proposedAt = [...proposalTimesOf(booking), at];
      const batch = context.db
        .batch()
        .update(ref, {proposal, proposedAt}, precondition);
      writeReservations(batch, availability.schedule, {
        [bookingId]: {[startAt]: expiresAt},
      });
      await batch.commit();
      return null;
    }),
);

export const withdrawProposal = handle(
  withdrawProposalCall,
  (context, therapist, {bookingId}) =>
    retryOnConflict(async () => {
      const {ref, precondition, booking, availability} = await readOwnSession(
        context,
        therapist.id,
        bookingId,
      );
      if (!booking.proposal || booking.status !== 'confirmed') {
        throw new Refusal('sessionChanged');
      }
      const proposal = {
        withdrawnAt: context.now(),
        ...booking.proposal,
        withdrawn: true,
      };
      const batch = context.db.batch().update(ref, {proposal}, precondition);
      writeReservations(batch, availability.schedule, {[bookingId]: {}});
      await batch.commit();
      return null;
    }),
);
