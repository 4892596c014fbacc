import type {User} from '../../domain/account/user';
import type {Booking} from '../../domain/booking/booking';
import type {Outcome} from '../../domain/booking/outcome';
import {DAY, HOUR} from '../../domain/core/time';
import {addMonths} from '../../domain/payments/earnings/ledger';
import {earnedShareOf} from '../../domain/payments/earnings/withheld';
import {receiptNumberOf} from '../../domain/payments/receiptNumber';
import type {CarePlan} from '../../domain/plans/plan';
import {cancellationBy} from '../../functions/src/booking/cancel';
import {draftBooking} from '../../functions/src/booking/draftBooking';
import {
  bookings,
  payments,
  receiptSeries,
} from '../../functions/src/collections';
import type {Context} from '../../functions/src/core/context';
import {changePayment} from '../../functions/src/payments/charges/changePayment';
import {gatherBatch} from '../../functions/src/payments/earnings/gatherPayouts';
import {markPayouts} from '../../functions/src/payments/earnings/markPayouts';
import {savePayoutDetails} from '../../functions/src/payments/earnings/payoutDetails';
import {readAvailability} from '../../functions/src/scheduling/slots/availability';
import {sendPastCharges} from '../standIns/cards/history';
import {failedEnding, sampleEnding} from './attendance';
import {THERAPIST} from './caseload';
import {asOf} from './clock';

export interface Visit {
  patient: User;
  startAt: number;
  plan?: CarePlan;
}

export interface EndedSession {
  booking: Booking;
  outcome: Outcome;
}

type Draft = ReturnType<typeof draftBooking>;

/** Of every 29 sessions, one is missed, one fails to connect, one is cancelled too late, and one is called off by each side. */
function endingOf(booking: Booking, turn: number) {
  const at = booking.startAt;
  switch (turn % 29) {
    case 5:
      return sampleEnding(at, {patient: 0, therapist: 15});
    case 8:
      return failedEnding(at);
    case 11:
      return cancellationBy('patient', booking, at - 3 * HOUR);
    case 18:
      return cancellationBy('patient', booking, at - 2 * DAY);
    case 26:
      return cancellationBy('therapist', booking, at - DAY);
    default:
      return sampleEnding(at);
  }
}

async function storeEnded(
  {db, settings}: Context,
  drafts: Draft[],
  receipts: Map<number, number>,
) {
  const drafting = db.batch();
  drafts.forEach(({payment}) =>
    drafting.create(payments(db).doc(payment.id), payment),
  );
  const outcomes = drafts.map(({booking}, turn) => endingOf(booking, turn));
  const [[written], refs] = await Promise.all([
    drafting.commit(),
    sendPastCharges(
      settings.STRIPE_API_URL,
      drafts.map(({payment: {id, amountMinor, currency}}, turn) => ({
        id,
        amountMinor,
        currency,
        refunded: Boolean(outcomes[turn]!.refund),
      })),
    ),
  ]);

  const batch = db.batch();
  const ended = drafts.map(({booking: held, payment}, turn) => {
    const outcome = outcomes[turn]!;
    const {refund, ...ending} = outcome;
    const booking = {...held, ...ending, holdExpiresAt: null};
    const year = new Date(payment.createdAt).getUTCFullYear();
    const last = (receipts.get(year) ?? 0) + 1;
    receipts.set(year, last);
    changePayment(
      db,
      {payment, lastUpdateTime: written!.writeTime},
      {
        providerRef: refs[turn]!,
        pinned: true,
        livemode: true,
        paidAt: payment.createdAt,
        receiptNumber: receiptNumberOf(String(year), last),
        settleAt: null,
        ...(refund
          ? {status: 'refunded', refund: {status: 'succeeded', attempt: 1}}
          : {
              status: 'succeeded',
              ...earnedShareOf(payment, settings.PAYOUT_DELAY_HOURS),
            }),
      },
      batch,
    ).create(bookings(db).doc(booking.id), booking);
    return {booking, outcome};
  });
  receipts.forEach((last, year) =>
    batch.set(receiptSeries(db).doc(String(year)), {last}),
  );
  await batch.commit();
  return ended;
}

/**
 * A project's first sessions, oldest first, with their receipts, earnings and a transfer for each month that is over.
 * They are written and charged a month at a time, since a checkout each would hold up the start.
 */
export async function storePastSessions(
  context: Context,
  visits: Visit[],
): Promise<EndedSession[]> {
  const {id, displayName, timezone} = THERAPIST;
  const [{listing}] = await Promise.all([
    readAvailability(context.db, id),
    savePayoutDetails.run(context, id, {
      country: 'CO',
      holder: displayName,
      taxId: '1020304050',
      bank: 'Bancolombia',
      kind: 'savings',
      number: '03100004821',
    }),
  ]);
  const drafts = visits.map(visit =>
    draftBooking(asOf(context, visit.startAt - 4 * DAY), {
      ...visit,
      listing: listing!,
      timezone,
      expiresAt: visit.startAt,
    }),
  );

  const ended: EndedSession[] = [];
  const receipts = new Map<number, number>();
  for (const month of new Set(drafts.map(({payment}) => payment.month))) {
    const ofMonth = drafts.filter(({payment}) => payment.month === month);
    ended.push(...(await storeEnded(context, ofMonth, receipts)));
    const payday = Date.parse(addMonths(month, 1)) + 4 * DAY;
    if (payday < context.now()) {
      await gatherBatch(asOf(context, payday), month);
      await markPayouts.run(asOf(context, payday), [month, 'paid']);
    }
  }
  return ended;
}
