import type {User} from '../../../domain/account/user';
import {NO_ATTENDANCE} from '../../../domain/booking/attendance';
import type {Booking} from '../../../domain/booking/booking';
import type {Hold} from '../../../domain/booking/checkout';
import {durationOf} from '../../../domain/booking/firstMeeting';
import {percentOf} from '../../../domain/core/money';
import {localDate} from '../../../domain/core/time';
import type {Listing} from '../../../domain/directory/listing';
import {monthOf} from '../../../domain/payments/earnings/ledger';
import type {Payment} from '../../../domain/payments/payment';
import {isOffer, type CarePlan} from '../../../domain/plans/plan';
import {bookings} from '../collections';
import type {Context} from '../core/context';

interface Terms extends Pick<Hold, 'firstMeeting' | 'autoPay'> {
  patient: User;
  listing: Listing;
  /** The therapist's. */
  timezone: string;
  startAt: number;
  expiresAt: number;
  plan?: CarePlan;
}

/** A held booking and its unpaid payment, at its plan's price, the listed one or none. Nothing is written. */
export function draftBooking(
  {db, now, settings}: Context,
  {
    patient,
    listing,
    timezone,
    startAt,
    expiresAt,
    plan,
    firstMeeting,
    autoPay,
  }: Terms,
): {booking: Booking; payment: Payment} {
  const {id} = bookings(db).doc();
  const {currency} = plan ?? listing;
  const priceMinor = firstMeeting ? 0 : (plan ?? listing).priceMinor;
  const ofPlan = plan && {plan: {id: plan.id, at: startAt}};
  const shared = {
    id,
    patientId: patient.id,
    therapistId: listing.id,
    therapistName: listing.name,
    startAt,
    currency,
    createdAt: now(),
    ...(firstMeeting && {firstMeeting}),
  };
  return {
    booking: {
      ...shared,
      // An offer ends once it is accepted, and leaves an ordinary session.
      ...(plan && !isOffer(plan) && ofPlan),
      patientName: patient.displayName,
      durationMin: durationOf({firstMeeting}),
      status: 'held',
      priceMinor,
      paymentId: id,
      roomName: id,
      holdExpiresAt: expiresAt,
      attendance: NO_ATTENDANCE,
    },
    payment: {
      ...shared,
      ...ofPlan,
      ...(autoPay && {autoPay}),
      bookingId: id,
      month: monthOf(localDate(startAt, timezone)),
      amountMinor: priceMinor,
      platformFeeMinor: percentOf(priceMinor, settings.PLATFORM_FEE_PERCENT),
      status: 'pending',
      failure: null,
      providerRef: null,
      pinned: false,
      paidAt: null,
      refund: null,
      share: null,
      receiptNumber: null,
      settleAt: expiresAt,
      mailReceiptAt: null,
    },
  };
}
