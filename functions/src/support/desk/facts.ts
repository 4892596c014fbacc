import type {Side} from '../../../../domain/booking/booking';
import {tally} from '../../../../domain/call/visits';
import type {
  SessionOverview,
  TransferFacts,
} from '../../../../domain/support/desk/caseFile';
import type {Payout} from '../../../../domain/payments/earnings/payout';
import {mergeIntervals} from '../../../../domain/scheduling/intervals';
import {readCheckIns, visitsTo} from '../../booking/checkIns';
import {bookings, payoutDetails, payouts} from '../../collections';
import type {Context} from '../../core/context';
import {readDocument} from '../../core/readDocument';
import {readPayment} from '../../payments/charges/changePayment';
import {isTherapistGone} from '../../payments/earnings/payees';
import {payoutStatusOf} from '../../payments/earnings/payoutDetails';

const MOST_TRANSFERS = 5;

/** Null for a hold, which is no session yet. */
export async function readSessionOverview(
  context: Context,
  bookingId: string,
): Promise<SessionOverview | null> {
  const {db} = context;
  const [stored, checkIns, read] = await Promise.all([
    readDocument(bookings(db).doc(bookingId)),
    readCheckIns(db, bookingId),
    readPayment(db, bookingId),
  ]);
  const booking = stored.data();
  if (!booking || booking.status === 'held') {
    return null;
  }
  const visits = visitsTo(booking, checkIns.data());
  const times =
    booking.status === 'confirmed' && visits.length > 0
      ? tally(booking, visits).times
      : booking.attendance.times;
  // Version 1 kept no departures, so it has no true stretches to show.
  const stretchesOf = (side: Side) =>
    mergeIntervals(
      checkIns.exists ? visits.filter(visit => visit.side === side) : [],
    ).map(({start, end}) => ({start, end}));
  return {
    booking: {
      ...booking,
      attendance: {...booking.attendance, ...(times && {times})},
    },
    payment: read?.payment ?? null,
    visits: {
      patient: stretchesOf('patient'),
      therapist: stretchesOf('therapist'),
    },
    therapistGone: await isTherapistGone(context, booking.therapistId),
  };
}

export async function readAccountProblem(
  context: Context,
  therapistId: string,
) {
  const details = await readDocument(
    payoutDetails(context.db).doc(therapistId),
  );
  return payoutStatusOf(context, therapistId, details.data()).problem;
}

const withoutAccount = ({encryptedAccount: _, ...transfer}: Payout) => transfer;

/** A therapist's latest transfers, or only the one that is named. */
export async function readTransferFacts(
  context: Context,
  therapistId: string,
  payoutId?: string,
): Promise<TransferFacts> {
  const all = payouts(context.db);
  const stored = payoutId
    ? [await all.doc(payoutId).get()]
    : (
        await all
          .where('therapistId', '==', therapistId)
          .orderBy('createdAt', 'desc')
          .limit(MOST_TRANSFERS)
          .get()
      ).docs;
  return {
    transfers: stored.flatMap(one => one.data() ?? []).map(withoutAccount),
    accountProblem: await readAccountProblem(context, therapistId),
  };
}
