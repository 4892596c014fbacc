import type {Timestamp} from 'firebase-admin/firestore';
import {
  REQUIRED_CONSENTS,
  missingConsents,
} from '../../../../domain/account/consent';
import type {Booking} from '../../../../domain/booking/booking';
import type {CheckoutFailure} from '../../../../domain/booking/checkout';
import {REFUND_OWED, type Payment} from '../../../../domain/payments/payment';
import {clashOf} from '../../../../domain/plans/commitments';
import {intervalOf} from '../../../../domain/scheduling/schedule';
import {bookings, checkouts, consents, schedules} from '../../collections';
import {hasBlocked} from '../../core/blocking';
import type {Context} from '../../core/context';
import type {Charge} from '../../core/gateways';
import {readDocument} from '../../core/readDocument';
import {readAvailability} from '../../scheduling/slots/availability';
import {
  readPatientSchedule,
  takePatientTime,
} from '../../scheduling/slots/patientSchedule';
import {
  readPlan,
  stillAwaitsPayment,
  writePlanHour,
} from '../../scheduling/slots/planHours';
import {
  canTake,
  takeInterval,
  writeInterval,
  writeReservations,
} from '../../scheduling/slots/takeInterval';
import {changePayment, type PaymentSnapshot} from './changePayment';
import {writeOutcome} from './writeOutcome';

/**
 * Fails the payment and frees the slot. `settleAt` stays set until the charge
 * has been cancelled.
 */
export async function abandon(
  {db, now}: Context,
  read: PaymentSnapshot,
  failure: CheckoutFailure,
): Promise<void> {
  const {bookingId, patientId, therapistId} = read.payment;
  const schedule = await schedules(db).doc(therapistId).get();
  const batch = changePayment(db, read, {
    status: 'failed',
    failure,
    settleAt: now(),
  });
  writeInterval(batch, schedule, bookingId, null, now());
  await batch
    .delete(bookings(db).doc(bookingId))
    .delete(checkouts(db).doc(patientId))
    .commit();
}

/**
 * Runs before every capture. It checks once more that the session can be
 * booked, and pins the slot: the hold can no longer expire. Returns why the
 * card must not be charged, or null. A concurrent release or consent withdrawal
 * makes its write fail.
 */
export async function pin(
  context: Context,
  read: PaymentSnapshot,
): Promise<CheckoutFailure | null> {
  const {db} = context;
  const {id, patientId, therapistId, startAt, pinned} = read.payment;
  const planId = read.payment.plan?.id;
  const [availability, plan, stored, own, blocked] = await Promise.all([
    readAvailability(db, therapistId),
    readPlan(context, planId),
    readDocument(consents(db).doc(patientId)),
    readPatientSchedule(context, patientId),
    hasBlocked(db, read.payment),
  ]);
  const given = stored.data();
  const interval = intervalOf(read.payment, null);
  const now = context.now();
  if (!given || missingConsents(given, REQUIRED_CONSENTS).length > 0) {
    return 'consentMissing';
  }
  if (!availability.listing) {
    return 'therapistUnavailable';
  }
  if (blocked) {
    return 'blockedByTherapist';
  }
  if (plan && !stillAwaitsPayment(plan, interval.start)) {
    return 'planHourGone';
  }
  if (!canTake(availability, interval, now, planId)) {
    return 'slotTaken';
  }
  const wanted = {startAt, id, planId};
  if (clashOf(own.commitments, wanted)) {
    return 'ownSessionOverlaps';
  }
  // A batch has preconditions only on what it writes, so the consents are
  // rewritten unchanged.
  const batch = changePayment(db, read, {pinned: true}).update(
    stored.ref,
    {inForce: given.inForce},
    {lastUpdateTime: stored.updateTime},
  );
  if (!pinned) {
    takeInterval(batch, availability, interval, now, {planId});
    takePatientTime(batch, own, wanted);
  }
  await batch.commit();
  return null;
}

const markPaid = (
  {db, now}: Context,
  read: PaymentSnapshot,
  {livemode}: Charge,
  rest: Pick<Payment, 'refund' | 'settleAt'>,
) =>
  changePayment(db, read, {
    status: 'succeeded',
    livemode,
    paidAt: now(),
    mailReceiptAt: now(),
    ...rest,
  }).delete(checkouts(db).doc(read.payment.patientId));

export async function confirm(
  context: Context,
  read: PaymentSnapshot,
  charge: Charge,
  {late}: {late: boolean},
): Promise<void> {
  const {db} = context;
  const {bookingId, therapistId, plan} = read.payment;
  const batch = markPaid(context, read, charge, {
    refund: null,
    settleAt: null,
  }).update(bookings(db).doc(bookingId), {
    status: 'confirmed',
    holdExpiresAt: null,
    ...(late && {refundable: 'confirmedLate'}),
  });
  if (plan) {
    const availability = await readAvailability(db, therapistId);
    writeReservations(
      batch,
      availability.schedule,
      await writePlanHour(context, batch, availability, read.payment, 'paid'),
    );
  }
  await batch.commit();
}

/**
 * Records the charge and its refund in one write, so that the session is never
 * confirmed.
 */
export async function refundUnconfirmed(
  context: Context,
  read: PaymentSnapshot,
  charge: Charge,
  held: {booking: Booking; lastUpdateTime?: Timestamp},
): Promise<void> {
  const at = context.now();
  const batch = markPaid(context, read, charge, {
    refund: REFUND_OWED,
    settleAt: at,
  });
  await writeOutcome(context, batch, held, {
    status: 'refunded',
    refund: true,
    cancellation: {by: 'processor', at},
  });
  await batch.commit();
}
