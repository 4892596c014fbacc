import type {User} from '../../../domain/account/user';
import {NO_ATTENDANCE} from '../../../domain/booking/attendance';
import {SESSION_MINUTES, type Booking} from '../../../domain/booking/booking';
import {percentOf} from '../../../domain/core/money';
import {localDate} from '../../../domain/core/time';
import type {Listing} from '../../../domain/directory/listing';
import {monthOf} from '../../../domain/payments/earnings/ledger';
import type {Payment} from '../../../domain/payments/payment';
import type {CarePlan} from '../../../domain/plans/plan';
import {bookings} from '../collections';
import type {Context} from '../core/context';

interface Terms {
  patient: User;
  listing: Listing;
  /** The therapist's. */
  timezone: string;
  startAt: number;
  expiresAt: number;
  plan?: CarePlan;
}

/** A held booking and its unpaid payment, at its plan's price or the listed one. Nothing is written. */
export function draftBooking(
  {db, now, settings}: Context,
  {patient, listing, timezone, startAt, expiresAt, plan}: Terms,
): {booking: Booking; payment: Payment} {
  const {id} = bookings(db).doc();
  const {priceMinor, currency} = plan ?? listing;
  const shared = {
    id,
    patientId: patient.id,
    therapistId: listing.id,
    therapistName: listing.name,
    startAt,
    currency,
    createdAt: now(),
    ...(plan && {plan: {id: plan.id, at: startAt}}),
  };
  return {
    booking: {
      ...shared,
      patientName: patient.displayName,
      durationMin: SESSION_MINUTES,
      status: 'held',
      priceMinor,
      paymentId: id,
      roomName: id,
      holdExpiresAt: expiresAt,
      attendance: NO_ATTENDANCE,
    },
    payment: {
      ...shared,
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
