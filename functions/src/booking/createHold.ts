import type {WriteBatch} from 'firebase-admin/firestore';
import {REQUIRED_CONSENTS} from '../../../domain/account/consent';
import type {User} from '../../../domain/account/user';
import {
  createHoldCall,
  holdExpiry,
  type Hold,
} from '../../../domain/booking/checkout';
import {limitOnBooking, limitOnHolding} from '../../../domain/booking/limits';
import {clashOf, commitmentsOf} from '../../../domain/plans/commitments';
import type {CarePlan} from '../../../domain/plans/plan';
import {Refusal} from '../../../domain/refusal';
import {intervalOf} from '../../../domain/scheduling/schedule';
import {DAY} from '../../../domain/core/time';
import {requireConsents} from '../account/consents';
import {refreshBusyIfStale} from '../scheduling/calendar/busy';
import {commitUnlessRivalled, retryOnConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import {handle} from '../core/endpoint';
import {once} from '../core/once';
import {readDocument} from '../core/readDocument';
import {readPlan, requirePayable} from '../plans/planSessions';
import {readHours, type Hours} from '../scheduling/hours';
import {bookings} from './bookings';
import {draftBooking} from './draftBooking';
import {
  listOwn,
  readActivity,
  writeActivity,
  type ActivityAsRead,
} from './patientSchedule';
import {checkouts, payments} from '../payments/payments';
import {settlePayment} from './settlePayment';
import {takeInterval} from '../scheduling/takeInterval';

type Slot = Pick<Hold, 'therapistId' | 'startAt' | 'planId'>;

type Own = Awaited<ReturnType<typeof listOwn>>;

/**
 * Refuses a hold that the patient has no time or allowance for, and counts it. A move
 * or a plan that slips in beside it is caught when it is pinned, before any charge.
 */
export function admitHold(
  batch: WriteBatch,
  {own, activity}: {own: Own; activity: ActivityAsRead},
  {therapistId, startAt, planId}: Slot,
  now: number,
): void {
  if (clashOf(commitmentsOf(own, now), {startAt, planId})) {
    throw new Refusal('ownSessionOverlaps');
  }
  // A plan keeps its hour anyway, so holding it takes nothing from anyone.
  if (!planId) {
    const hold = {therapistId, startAt, at: now};
    const lastDay =
      activity.data()?.holds.filter(({at}) => at > now - DAY) ?? [];
    const limit =
      limitOnBooking(own.bookings, now) ?? limitOnHolding(lastDay, hold);
    if (limit) {
      throw new Refusal(limit);
    }
    writeActivity(batch, activity, [...lastDay, hold]);
  }
}

async function writeHold(
  context: Context,
  batch: WriteBatch,
  patient: User,
  slot: Slot,
  hours: Hours,
  plan: CarePlan | undefined,
): Promise<Hold> {
  const {db, now} = context;
  const {startAt, planId} = slot;
  const {listing, offered} = hours;
  if (!listing || !offered) {
    throw new Refusal(listing ? 'slotTaken' : 'therapistUnavailable');
  }
  if (planId) {
    requirePayable(plan, {...slot, patientId: patient.id}, now());
  }
  const expiresAt = holdExpiry(startAt, now());
  const {booking, payment} = draftBooking(context, {
    patient,
    listing,
    timezone: offered.timezone,
    startAt,
    expiresAt,
    plan,
  });
  const {id, priceMinor, currency} = booking;
  const hold = {...slot, bookingId: id, priceMinor, currency, expiresAt};

  takeInterval(batch, hours, intervalOf(booking, expiresAt), now(), {planId});
  batch
    .create(checkouts(db).doc(patient.id), hold)
    .create(bookings(db).doc(id), booking)
    .create(payments(db).doc(id), payment);
  await commitUnlessRivalled(db, hours.schedule.ref, batch);
  return hold;
}

function holdSlot(context: Context, patient: User, slot: Slot): Promise<Hold> {
  const {db, now} = context;
  const {therapistId, startAt, planId} = slot;
  // A rival's write changes neither of these, so a conflict does not repeat them.
  const checkPatient = once(() =>
    Promise.all([
      listOwn(context, patient.id),
      requireConsents(context, patient.id, REQUIRED_CONSENTS),
    ]),
  );

  return retryOnConflict(async () => {
    const [hours, plan, checkout, activity, [own]] = await Promise.all([
      readHours(db, therapistId),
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
        earlier.planId === planId;
      if (isSame && earlier.expiresAt > now()) {
        return earlier;
      }
      const left = await settlePayment(context, earlier.bookingId, {
        release: true,
      });
      if (left?.status === 'pending') {
        throw new Refusal('paymentInProgress');
      }
      return holdSlot(context, patient, slot);
    }

    const batch = db.batch();
    admitHold(batch, {own, activity}, slot, now());
    return writeHold(
      context,
      batch,
      patient,
      slot,
      await refreshBusyIfStale(context, hours),
      plan,
    );
  });
}

/** Asking again for the same slot gives the same hold, with no more time. Asking for another gives up the first. */
export const createHold = handle(
  createHoldCall,
  async (context, patient, slot) => ({
    ...(await holdSlot(context, patient, slot)),
    serverNow: context.now(),
  }),
);
