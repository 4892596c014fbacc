import type {Firestore} from 'firebase-admin/firestore';
import {
  patientPaymentOf,
  type Payment,
} from '../../../../domain/payments/payment';
import {readReceiptCall} from '../../../../domain/payments/receipt';
import {Refusal} from '../../../../domain/refusal';
import {awaitsLicenseChoice} from '../../../../domain/verification/profile';
import {bookings, payments, listings, profiles} from '../../collections';
import {handle} from '../../core/endpoint';

/** The licence that a verifier last approved, until the profile is purged. One that was promised to stay private waits for its owner's choice. */
export async function approvedLicenseOf(
  db: Firestore,
  therapistId: string,
): Promise<Payment['license']> {
  const profile = (await profiles(db).doc(therapistId).get()).data();
  const approved = profile?.approved;
  return approved && !awaitsLicenseChoice(profile)
    ? {
        licenseNumber: approved.licenseNumber,
        licenseCountry: approved.licenseCountry,
      }
    : undefined;
}

export const readReceipt = handle(
  readReceiptCall,
  async ({db}, caller, {bookingId}) => {
    const [payment, booking] = await Promise.all([
      payments(db)
        .doc(bookingId)
        .get()
        .then(found => found.data()),
      bookings(db)
        .doc(bookingId)
        .get()
        .then(found => found.data()),
    ]);
    if (payment?.patientId !== caller.id || !payment.paidAt || !booking) {
      throw new Refusal('notFound');
    }
    const [license = payment.license, listing] = await Promise.all([
      approvedLicenseOf(db, payment.therapistId),
      listings(db).doc(payment.therapistId).get(),
    ]);
    return {
      payment: {...patientPaymentOf(payment), ...(license && {license})},
      booking,
      therapistLeft: !listing.exists,
    };
  },
);
