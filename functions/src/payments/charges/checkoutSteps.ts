import type {Timestamp, WriteBatch} from 'firebase-admin/firestore';
import {
  REQUIRED_CONSENTS,
  missingConsents,
} from '../../../../domain/account/consent';
import type {Booking} from '../../../../domain/booking/booking';
import type {CheckoutFailure} from '../../../../domain/booking/checkout';
import {REFUND_OWED, type Payment} from '../../../../domain/payments/payment';
import {clashOf} from '../../../../domain/plans/commitments';
import {agreedPlanId} from '../../../../domain/plans/plan';
import {intervalOf} from '../../../../domain/scheduling/schedule';
import {bookings, checkouts, consents, schedules} from '../../collections';
import {hasBlocked} from '../../core/blocking';
import type {Context} from '../../core/context';
import type {Charge} from '../../core/gateways';
import {readDocument} from '../../core/readDocument';
import {readAvailability} from '../../scheduling/slots/availability';
import {refusalOfFirstMeeting} from '../../scheduling/slots/newPatients';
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

const writeConfirmed = (
  {db}: Context,
  batch: WriteBatch,
  {bookingId}: Payment,
  late = false,
) =>
  batch.update(bookings(db).doc(bookingId), {
    status: 'confirmed',
    holdExpiresAt: null,
    ...(late && {refundable: 'confirmedLate'}),
  });

const markSucceeded = (
  {db}: Context,
  read: PaymentSnapshot,
  rest: Partial<Payment>,
) =>
  changePayment(db, read, {status: 'succeeded', ...rest}).delete(
    checkouts(db).doc(read.payment.patientId),
  );

/**
 * Runs before every capture. It checks once more that the session can be
 * booked, and pins the slot: the hold can no longer expire. Returns why the
 * card must not be charged, or null. A concurrent release or consent withdrawal
 * makes its write fail. A free session has no capture to wait for, so the same
 * write confirms it.
 */
export async function pin(
  context: Context,
  read: PaymentSnapshot,
): Promise<CheckoutFailure | null> {
  const {db} = context;
  const {id, patientId, therapistId, startAt, pinned, firstMeeting} =
    read.payment;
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
  const wanted = {startAt, id, planId: plan && agreedPlanId(plan)};
  if (clashOf(own.commitments, wanted)) {
    return 'ownSessionOverlaps';
  }
  // Read after the patient's schedule, whose precondition then covers it.
  const refusal =
    firstMeeting && (await refusalOfFirstMeeting(context, read.payment));
  if (refusal) {
    return refusal;
  }

  const isFree = read.payment.amountMinor === 0;
  const batch = isFree
    ? writeConfirmed(
        context,
        markSucceeded(context, read, {pinned: true, settleAt: null}),
        read.payment,
      )
    : changePayment(db, read, {pinned: true});
  // A batch has preconditions only on what it writes, so the consents are
  // rewritten unchanged.
  batch.update(
    stored.ref,
    {inForce: given.inForce},
    {lastUpdateTime: stored.updateTime},
  );
  if (!pinned) {
    const reserved = isFree
      ? await writePlanHour(context, batch, availability, read.payment, 'paid')
      : {};
    takeInterval(batch, availability, interval, now, {planId, reserved});
    takePatientTime(batch, own, wanted);
  }
  await batch.commit();
  return null;
}

const markPaid = (
  context: Context,
  read: PaymentSnapshot,
  {livemode}: Charge,
  rest: Pick<Payment, 'refund' | 'settleAt'>,
) =>
  markSucceeded(context, read, {
    livemode,
    paidAt: context.now(),
    mailReceiptAt: context.now(),
    ...rest,
  });

export async function confirm(
  context: Context,
  read: PaymentSnapshot,
  charge: Charge,
  {late}: {late: boolean},
): Promise<void> {
  const {db} = context;
  const {therapistId, plan} = read.payment;
  const batch = markPaid(context, read, charge, {
    refund: null,
    settleAt: null,
  });
  writeConfirmed(context, batch, read.payment, late);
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
