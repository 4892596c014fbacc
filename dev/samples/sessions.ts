import type {Booking} from '../../domain/booking/booking';
import {DAY, MINUTE} from '../../domain/core/time';
import type {CarePlan} from '../../domain/plans/plan';
import {intervalOf} from '../../domain/scheduling/schedule';
import {draftBooking} from '../../functions/src/booking/draftBooking';
import {bookings, schedules, users} from '../../functions/src/collections';
import {retryOnConflict} from '../../functions/src/core/conflicts';
import type {Context} from '../../functions/src/core/context';
import {updateSessionSummary} from '../../functions/src/messages/sessionSummary';
import {createPayment} from '../../functions/src/payments/charges/changePayment';
import {issueReceipt} from '../../functions/src/payments/charges/receipts';
import {settlePayment} from '../../functions/src/payments/charges/settlePayment';
import {readAvailability} from '../../functions/src/scheduling/slots/availability';
import {writeInterval} from '../../functions/src/scheduling/slots/takeInterval';
import {presentCard, type TestCard} from '../standIns/cards/testCards';
import {asOf} from './clock';

type SampleSession = Pick<Booking, 'patientId' | 'therapistId' | 'startAt'> & {
  card?: TestCard;
  plan?: CarePlan;
};

/** A confirmed session at any time, on the therapist's grid or not, charged at the processor's stand-in. */
export async function bookSession(
  present: Context,
  {patientId, therapistId, startAt, plan, card = 'accepted'}: SampleSession,
): Promise<Booking> {
  const {db, cards, settings} = present;
  // A session that is starting or over was paid for beforehand. Its receipt is numbered and not mailed.
  const paidAt = startAt > present.now() ? present.now() : startAt - 2 * DAY;
  const context = asOf(present, paidAt);

  const [account, {listing, offered}] = await Promise.all([
    users(db).doc(patientId).get(),
    readAvailability(db, therapistId),
  ]);
  const patient = account.data();
  if (!patient || !listing) {
    throw new Error('A session needs a patient and an approved therapist');
  }
  const {booking, payment} = draftBooking(context, {
    patient,
    listing,
    timezone: offered?.timezone ?? patient.timezone,
    startAt,
    plan,
    expiresAt: present.now() + MINUTE,
  });
  const {id} = booking;

  const {ref, clientSecret} = await cards.open(payment);
  await presentCard(settings.STRIPE_API_URL, clientSecret, card, {quiet: true});
  await retryOnConflict(async () => {
    const batch = createPayment(
      db,
      {...payment, providerRef: ref, pinned: true},
      db.batch().create(bookings(db).doc(id), booking),
    );
    const schedule = await schedules(db).doc(therapistId).get();
    writeInterval(batch, schedule, id, intervalOf(booking, null), paidAt);
    await batch.commit();
  });
  // Captured here, since a sample need not pass the checks of a checkout.
  await cards.capture(ref);
  await settlePayment(context, id);
  await Promise.all([
    issueReceipt(context, id),
    updateSessionSummary.run(present, id),
  ]);
  return {...booking, status: 'confirmed', holdExpiresAt: null};
}
