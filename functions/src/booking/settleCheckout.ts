import type {CheckoutFailure} from '../../../domain/booking/refusals';
import {intervalOf} from '../../../domain/scheduling/schedule';
import type {Context} from '../core/context';
import {
  followInPlan,
  readPlan,
  stillAwaitsPayment,
} from '../plans/planSessions';
import {readHours, schedules} from '../scheduling/hours';
import {bookings} from './bookings';
import {changePayment, checkouts, type PaymentAsRead} from './payments';
import {
  canTake,
  takeInterval,
  writeInterval,
  writeReservations,
} from './takeInterval';

/** Frees the slot. The failed payment stays due until its charge is cancelled. */
async function abandon(
  {db, now}: Context,
  read: PaymentAsRead,
  failure: CheckoutFailure,
) {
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

/** Pinning and abandoning both change the payment, so only one of them can win. */
async function pin(context: Context, read: PaymentAsRead) {
  const {db} = context;
  const planId = read.payment.plan?.id;
  const [hours, plan] = await Promise.all([
    readHours(db, read.payment.therapistId),
    readPlan(context, planId),
  ]);
  const interval = intervalOf(read.payment, null);
  const now = context.now();
  if (!hours.listing) {
    return abandon(context, read, 'therapistUnavailable');
  }
  if (plan && !stillAwaitsPayment(plan, interval.start)) {
    return abandon(context, read, 'planHourGone');
  }
  if (!canTake(hours, interval, now, planId)) {
    return abandon(context, read, 'slotTaken');
  }
  const batch = changePayment(db, read, {pinned: true});
  takeInterval(batch, hours, interval, now, {planId});
  await batch.commit();
}

async function confirm(context: Context, read: PaymentAsRead) {
  const {db, now} = context;
  const {bookingId, patientId, therapistId, plan} = read.payment;
  const batch = changePayment(db, read, {
    status: 'succeeded',
    paidAt: now(),
    settleAt: null,
    mailReceiptAt: now(),
  })
    .update(bookings(db).doc(bookingId), {
      status: 'confirmed',
      holdExpiresAt: null,
    })
    .delete(checkouts(db).doc(patientId));
  if (plan) {
    const hours = await readHours(db, therapistId);
    writeReservations(
      batch,
      hours.schedule,
      await followInPlan(context, batch, hours, read.payment, 'paid'),
    );
  }
  await batch.commit();
}

async function hasLapsed({db, now}: Context, bookingId: string) {
  const booking = (await bookings(db).doc(bookingId).get()).data();
  return now() > (booking?.holdExpiresAt ?? Infinity);
}

/** Takes a pending payment one step along authorise, pin, capture, confirm. False when it has to wait. */
export async function advanceCheckout(
  context: Context,
  read: PaymentAsRead,
  release: boolean,
): Promise<boolean> {
  const {cards, now} = context;
  const {providerRef, pinned, startAt, bookingId} = read.payment;
  const charge = providerRef ? await cards.read(providerRef) : undefined;

  switch (charge?.state) {
    case 'authorised':
      if (!pinned) {
        await pin(context, read);
      } else if (now() <= startAt) {
        await cards.capture(charge.ref);
      } else {
        // An outage outlasted the start: nobody pays for a session that they could not join.
        await cards.cancel(charge.ref);
      }
      return true;
    case 'captured':
      await confirm(context, read);
      return true;
    case 'declined':
      await abandon(context, read, 'cardDeclined');
      return true;
    case 'cancelled':
      await abandon(context, read, 'holdExpired');
      return true;
    default:
      if (pinned || !(release || (await hasLapsed(context, bookingId)))) {
        return false;
      }
      await abandon(context, read, 'holdExpired');
      return true;
  }
}
