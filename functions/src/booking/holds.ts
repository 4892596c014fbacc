import type {WriteBatch} from 'firebase-admin/firestore';
import {REQUIRED_CONSENTS} from '../../../domain/account/consent';
import type {User} from '../../../domain/account/user';
import {
  createHoldCall,
  holdExpiry,
  releaseHoldCall,
  type Hold,
  type WantedSlot,
} from '../../../domain/booking/checkout';
import {isChargeDue} from '../../../domain/plans/autoPay';
import {agreedPlanId, hourAt, type CarePlan} from '../../../domain/plans/plan';
import {Refusal} from '../../../domain/refusal';
import {intervalOf} from '../../../domain/scheduling/schedule';
import {requireConsents} from '../account/consents';
import {requireInMarket} from '../account/market';
import {bookings, checkouts} from '../collections';
import {requireUnblocked} from '../core/blocking';
import {retryOnConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import {handle} from '../core/endpoint';
import {once} from '../core/once';
import {readDocument} from '../core/readDocument';
import {createPayment, readPayment} from '../payments/charges/changePayment';
import {settlePayment} from '../payments/charges/settlePayment';
import {refreshBusyIfStale} from '../scheduling/calendar/busy';
import {
  readAvailability,
  type AvailabilitySnapshot,
} from '../scheduling/slots/availability';
import {refusalOfFirstMeeting} from '../scheduling/slots/newPatients';
import {
  readActivity,
  readPatientBookings,
} from '../scheduling/slots/patientSchedule';
import {readPlan, requirePayable} from '../scheduling/slots/planHours';
import {takeInterval} from '../scheduling/slots/takeInterval';
import {draftBooking} from './draftBooking';
import {enforceHoldLimits} from './limits';

async function writeHold(
  context: Context,
  batch: WriteBatch,
  patient: User,
  slot: WantedSlot,
  availability: AvailabilitySnapshot,
  plan: CarePlan | undefined,
): Promise<Hold> {
  const {db, now} = context;
  const {startAt, planId, firstMeeting, autoPay} = slot;
  const {listing, offered} = availability;
  if (!listing || !offered) {
    throw new Refusal(listing ? 'slotTaken' : 'therapistUnavailable');
  }
  if (planId) {
    requirePayable(plan, {...slot, patientId: patient.id}, now());
  }
  if (autoPay && plan && !isChargeDue(plan, startAt, now())) {
    throw new Refusal('planHourGone');
  }
  if (firstMeeting && (plan || !offered.firstMeeting)) {
    throw new Refusal('firstMeetingNotOffered');
  }
  requireInMarket(context, {
    patientCountry: patient.country,
    licenseCountry: listing.licenseCountry,
    currency: (plan ?? listing).currency,
  });
  const expiresAt = holdExpiry(startAt, now());
  const {booking, payment} = draftBooking(context, {
    patient,
    listing,
    timezone: offered.timezone,
    startAt,
    expiresAt,
    plan,
    firstMeeting,
    autoPay,
  });
  const {id, priceMinor, currency} = booking;
  const hold = {...slot, bookingId: id, priceMinor, currency, expiresAt};

  takeInterval(batch, availability, intervalOf(booking, expiresAt), now(), {
    planId,
  });
  await createPayment(db, payment, batch)
    .create(checkouts(db).doc(patient.id), hold)
    .create(bookings(db).doc(id), booking)
    .commit();
  return hold;
}

export function holdSlot(
  context: Context,
  patient: User,
  slot: WantedSlot,
): Promise<Hold> {
  const {db, now} = context;
  const {therapistId, startAt, planId, firstMeeting, autoPay} = slot;
  const pair = {therapistId, patientId: patient.id};
  // Another patient's hold changes none of these, so a retry reuses them.
  const checkPatient = once(() =>
    Promise.all([
      readPatientBookings(context, patient.id),
      requireUnblocked(db, pair),
      firstMeeting && refusalOfFirstMeeting(context, pair),
      requireConsents(context, patient.id, REQUIRED_CONSENTS),
    ]),
  );

  return retryOnConflict(async () => {
    const [availability, plan, checkout, activity, [own, thread, refusal]] =
      await Promise.all([
        readAvailability(db, therapistId),
        readPlan(context, planId),
        readDocument(checkouts(db).doc(patient.id)),
        readActivity(context, patient.id),
        checkPatient(),
      ]);

    const earlier = checkout.data();
    if (earlier) {
      const isSame =
        earlier.therapistId === therapistId &&
        earlier.startAt === startAt &&
        earlier.planId === planId &&
        earlier.firstMeeting === firstMeeting &&
        earlier.autoPay?.grantedAt === autoPay?.grantedAt;
      const isLive = earlier.expiresAt > now();
      if (isSame && isLive) {
        return earlier;
      }
      // A plan waits for its patient's own checkout, and never ends it.
      if (autoPay && isLive) {
        throw new Refusal('paymentInProgress');
      }
      const left = await settlePayment(context, earlier.bookingId, {
        release: true,
      });
      if (left?.status === 'pending') {
        throw new Refusal('paymentInProgress');
      }
      return holdSlot(context, patient, slot);
    }

    if (availability.offered?.notTakingNew && !thread) {
      throw new Refusal('notTakingNewPatients');
    }
    if (refusal) {
      throw new Refusal(refusal);
    }
    // Its plan may just have paid for it, which the limits would call a clash.
    if (
      plan?.patientId === patient.id &&
      hourAt(plan, startAt)?.state === 'paid'
    ) {
      throw new Refusal('planHourPaid');
    }
    const batch = db.batch();
    enforceHoldLimits(
      batch,
      {own, activity},
      {...slot, planId: plan ? agreedPlanId(plan) : planId},
      now(),
    );
    return writeHold(
      context,
      batch,
      patient,
      slot,
      await refreshBusyIfStale(context, availability),
      plan,
    );
  });
}

/**
 * Asking again for the same slot returns the same hold, with the same expiry.
 * Asking for another slot releases the first.
 */
export const createHold = handle(
  createHoldCall,
  async (context, patient, slot) => ({
    ...(await holdSlot(context, patient, slot)),
    serverNow: context.now(),
  }),
);

/**
 * After this the card is not captured. If it already was, the hold becomes a
 * session that is free to cancel.
 */
export const releaseHold = handle(
  releaseHoldCall,
  async (context, patient, {bookingId}) => {
    // A released hold may leave no payment behind, and releasing it again succeeds.
    const read = await readPayment(context.db, bookingId);
    if (read && read.payment.patientId !== patient.id) {
      throw new Refusal('notFound');
    }
    await settlePayment(context, bookingId, {release: true});
    return null;
  },
);
