import {MINUTE} from '../../domain/time';
import {checkPlans, checkReservations} from './planChecks';

const sum = (list, amountOf) =>
  list.reduce((total, item) => total + amountOf(item), 0);
const netOf = ({amountMinor, platformFeeMinor}) =>
  amountMinor - platformFeeMinor;
const keyOf = ({therapistId, month, currency}) =>
  `${therapistId} ${month} ${currency}`;

function* checkTime({bookings, schedules, holds, checkouts, now}) {
  const kept = bookings.filter(({cancellation}) => !cancellation);
  for (const a of kept) {
    for (const b of kept) {
      if (
        a.id < b.id &&
        a.therapistId === b.therapistId &&
        Math.abs(a.startAt - b.startAt) < 50 * MINUTE
      ) {
        yield `Bookings ${a.id} and ${b.id} overlap`;
      }
    }
  }
  const taken = new Set(
    schedules.flatMap(schedule =>
      schedule.taken.map(({bookingId}) => bookingId),
    ),
  );
  for (const {id, status, startAt, proposal} of bookings) {
    // Its time is over, and it stays open for the answer to a proposal.
    const lingers = startAt + 50 * MINUTE <= now && proposal?.expiresAt > now;
    if (taken.delete(id) !== (status === 'confirmed') && !lingers) {
      yield `Booking ${id} is ${status}, and its schedule disagrees`;
    }
  }
  if (taken.size + holds.length + checkouts.length > 0) {
    yield 'A hold outlived the sweep';
  }
}

function* checkCharges({bookings, payments, intents, refunds}) {
  for (const intent of intents) {
    const payment = payments.find(({providerRef}) => providerRef === intent.id);
    const booked = bookings.some(({id}) => id === payment?.id);
    if (intent.amount_received > 0 && !booked) {
      yield `Charge ${intent.id} has no booking`;
    }
    if (
      intent.status === 'requires_capture' ||
      (payment && !booked && intent.status !== 'canceled')
    ) {
      yield `Charge ${intent.id} was left ${intent.status}`;
    }
  }

  for (const {id, status, startAt, priceMinor, currency} of bookings) {
    const payment = payments.find(({bookingId}) => bookingId === id);
    const charges = intents.filter(
      intent => intent.metadata.paymentId === id && intent.amount_received > 0,
    );
    const [charge] = charges;
    if (
      charges.length !== 1 ||
      charge.amount_received !== priceMinor ||
      charge.currency !== currency.toLowerCase()
    ) {
      yield `Booking ${id} is ${status} and was not charged its price once`;
      continue;
    }
    if (payment.startAt !== startAt) {
      yield `Booking ${id} moved without its payment`;
    }
    const made = refunds.filter(refund => refund.payment_intent === charge.id);
    const due =
      status === 'refunded' || (status === 'no_show' && !payment.share);
    if (made.length !== Number(due)) {
      yield `Booking ${id} is ${status} with ${made.length} refunds`;
    }
    if (made[0]?.status !== payment.refund?.status) {
      yield `The refund of ${id} is ${made[0]?.status}, and we have it as ${payment.refund?.status}`;
    }
    if (Boolean(payment.share) !== (status !== 'confirmed' && !due)) {
      yield `Booking ${id} is ${status}, and its therapist's share is ${payment.share}`;
    }
  }
}

function* checkLedger({payments, earnings, intents, refunds}) {
  const charged = payments.filter(({paidAt}) => paidAt);
  for (const key of new Set([...charged, ...earnings].map(keyOf))) {
    const month = earnings.find(row => keyOf(row) === key);
    const own = charged.filter(payment => keyOf(payment) === key);
    const refs = own.map(({providerRef}) => providerRef);
    const kept = own.filter(({refund}) => !refund);
    const netWhere = (...shares) =>
      sum(
        kept.filter(({share}) => shares.includes(share)),
        netOf,
      );
    const grossMinor = sum(
      intents.filter(({id}) => refs.includes(id)),
      intent => intent.amount_received,
    );
    const refundsMinor = sum(
      refunds.filter(refund => refs.includes(refund.payment_intent)),
      ({amount}) => amount,
    );
    const feeMinor = sum(kept, ({platformFeeMinor}) => platformFeeMinor);

    for (const [name, expected] of Object.entries({
      grossMinor,
      refundsMinor,
      feeMinor,
      netMinor: grossMinor - refundsMinor - feeMinor,
      upcomingMinor: netWhere(null),
      owedMinor: netWhere('owed', 'batched'),
      paidOutMinor: netWhere('paid'),
    })) {
      if (month?.[name] !== expected) {
        yield `Earnings of ${key}: ${name} is ${month?.[name]}, not ${expected}`;
      }
    }
  }
}

function* checkPayouts({payments, payouts}) {
  for (const {id, share} of payments) {
    const sent = payouts
      .filter(
        ({status, paymentIds}) =>
          status !== 'bounced' && paymentIds.includes(id),
      )
      .map(({status}) => status);
    if (sent.join() !== ({batched: 'pending', paid: 'paid'}[share] ?? '')) {
      yield `The share of ${id} is ${share}, and its transfers are [${sent}]`;
    }
  }
  for (const {id, amountMinor, paymentIds} of payouts) {
    if (
      amountMinor !==
      sum(
        payments.filter(payment => paymentIds.includes(payment.id)),
        netOf,
      )
    ) {
      yield `Transfer ${id} is not the sum of its sessions`;
    }
  }
}

function* checkReceipts({payments}) {
  const numbers = payments
    .filter(({paidAt}) => paidAt)
    .map(({receiptNumber}) => receiptNumber)
    .sort();
  if (
    numbers.some((number, index) => Number(number?.slice(-6)) !== index + 1)
  ) {
    yield 'Receipt numbers repeat or have a gap';
  }
}

/** Our records beside the processor's own. */
export async function readBooks(world) {
  const {intents, refunds} = world.standIns.cards.state;
  const books = {
    intents: Object.values(intents),
    refunds,
    now: world.clock.now,
  };
  for (const name of [
    'bookings',
    'schedules',
    'holds',
    'checkouts',
    'payments',
    'earnings',
    'payouts',
    'carePlans',
  ]) {
    books[name] = await world.list(name);
  }
  return books;
}

export const violationsIn = books =>
  [
    checkTime,
    checkCharges,
    checkLedger,
    checkPayouts,
    checkReceipts,
    checkPlans,
    checkReservations,
  ].flatMap(check => [...check(books)]);
