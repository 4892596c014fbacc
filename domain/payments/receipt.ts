import type {Booking} from '../booking/booking';
import {bookingInput} from '../booking/checkout';
import {wasHeld} from '../booking/outcome';
import {defineCall} from '../core/serverCall';
import type {PatientPayment, Payment} from './payment';

export interface ReceiptFacts {
  /** With its therapist's `license`, wherever one is on record. */
  payment: PatientPayment & Pick<Payment, 'license'>;
  booking: Booking;
  therapistLeft: boolean;
}

/** What a receipt for an insurer states. The payer's name and document never leave the phone. */
export const readReceiptCall = defineCall<ReceiptFacts>()({
  name: 'readReceipt',
  roles: ['patient'],
  input: bookingInput,
});

/** Whether the service that was paid for was given. */
export function serviceOutcomeOf(booking: Booking) {
  if (wasHeld(booking)) {
    return 'held';
  }
  if (booking.status === 'confirmed') {
    return 'coming';
  }
  if (booking.cancellation) {
    return 'cancelled';
  }
  return booking.status === 'no_show' ? 'missed' : 'notHeld';
}
