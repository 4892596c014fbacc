import type {Timestamp, WriteBatch} from 'firebase-admin/firestore';
import {
  REQUIRED_CONSENTS,
  missingConsents,
} from '../../../../domain/account/consent';
import type {Booking} from '../../../../domain/booking/booking';
import type {CheckoutFailure} from '../../../../domain/booking/checkout';
import {REFUND_OWED, type Payment} from '../../../../domain/payments/payment';
import {clashOf} from '../../../../domain/plans/commitments';
import {agreedPlanId, type ChargeFailure} from '../../../../domain/plans/plan';
import {intervalOf} from '../../../../domain/scheduling/schedule';
import {
  bookings,
  carePlans,
  checkouts,
  consents,
  schedules,
} from '../../collections';
import {hasBlocked} from '../../core/blocking';
import {requireUnchanged} from '../../core/conflicts';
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
  stillAwaitsPayment,
  writeChargeFailure,
  writePlanHour,
} from '../../scheduling/slots/planHours';
import {
  canTake,
  takeInterval,
  writeInterval,
  writeReservations,
} from '../../scheduling/slots/takeInterval';
import {changePayment, type PaymentSnapshot} from './changePayment';
import {readSavedCard} from './settleCard';
import {writeOutcome} from './writeOutcome';

/**
 * Fails the payment and frees the slot. `settleAt` stays set until the charge
 * has been cancelled. The same write tells a plan the `bankAnswer` to its
 * automatic charge, so that the card is not tried again.
 */
export async function abandon(
  context: Context,
  read: PaymentSnapshot,
  failure: CheckoutFailure,
  bankAnswer?: ChargeFailure,
): Promise<void> {
  const {db, now} = context;
  const {bookingId, patientId, therapistId, plan, autoPay} = read.payment;
  const schedule = await schedules(db).doc(therapistId).get();
  const batch = changePayment(db, read, {
    status: 'failed',
    failure,
    settleAt: now(),
  });
  const reserved =
    autoPay && plan && bankAnswer
      ? await writeChargeFailure(context, batch, plan, bankAnswer)
      : {};
  writeInterval(batch, schedule, bookingId, null, now(), reserved);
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
  const {autoPay} = read.payment;
  const [availability, storedPlan, stored, own, blocked, saved] =
    await Promise.all([
      readAvailability(db, therapistId),
      planId ? readDocument(carePlans(db).doc(planId)) : undefined,
      readDocument(consents(db).doc(patientId)),
      readPatientSchedule(context, patientId),
      hasBlocked(db, read.payment),
      autoPay && readSavedCard(context, patientId),
    ]);
  const plan = storedPlan?.data();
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
  if (
    autoPay &&
    (autoPay.grantedAt !== plan?.autoPay?.grantedAt || !saved?.data()?.card)
  ) {
    return 'consentMissing';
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
  requireUnchanged(batch, stored, 'inForce');
  if (storedPlan && saved) {
    requireUnchanged(batch, storedPlan, 'id');
    requireUnchanged(batch, saved, 'customerRef');
  }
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
