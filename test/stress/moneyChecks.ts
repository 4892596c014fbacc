import {isDeepStrictEqual} from 'node:util';
import {patientPaymentOf} from '../../domain/payments/payment';
import {remediesOf} from './caseChecks';
import {sum} from './picks';

/** Whether the session itself earned a share. One that the rules refunded has a share only if staff covered it. */
export const hasEarned = ({share, coveredMinor, refund}) =>
  Boolean(share) && !(coveredMinor && refund && !refund.upToMinor);

const keyOf = ({therapistId, month, currency}) =>
  `${therapistId} ${month} ${currency}`;

/** Each charged payment, with what the processor and the transfers say of it. */
const accountsIn = ({bookings, payments, refunds, disputes, payouts}) =>
  payments
    .filter(({paidAt}) => paidAt)
    .map(payment => {
      const {id, amountMinor, platformFeeMinor, providerRef} = payment;
      const earned = hasEarned(payment);
      const own = list =>
        list.filter(one => one.payment_intent === providerRef);
      const standing = own([...refunds, ...disputes]).filter(
        ({status}) => !['failed', 'won'].includes(status),
      );
      const returned = Math.min(
        amountMinor,
        sum(standing, ({amount}) => amount),
      );
      const booked = bookings.find(booking => booking.id === id)?.status;
      const isDue = booked === 'refunded' || (booked === 'no_show' && !earned);
      const due = isDue ? amountMinor : (payment.refund?.upToMinor ?? 0);
      const kept = amountMinor - Math.max(due, returned);
      const fee = Math.floor((platformFeeMinor * kept) / amountMinor);
      const lost = amountMinor - platformFeeMinor - (kept - fee);
      const covered = Math.min(lost, payment.coveredMinor ?? 0);
      const inTransfers = status =>
        sum(
          payouts.filter(transfer => transfer.status === status),
          ({partsMinor, paymentIds}) => partsMinor[paymentIds.indexOf(id)] ?? 0,
        );
      return {
        ...payment,
        booked,
        earned,
        isDue,
        due,
        returned,
        returnedByUs: sum(
          standing.filter(({metadata}) => metadata.paymentId),
          ({amount}) => amount,
        ),
        isWhole: returned === amountMinor,
        states: standing.map(({status}) => status),
        requests: own(refunds).filter(({metadata}) => metadata.paymentId)
          .length,
        kept,
        fee,
        covered,
        net: kept - fee + covered,
        pending: inTransfers('pending'),
        paid: inTransfers('paid'),
      };
    });

function* checkCharges({bookings, payments, intents}) {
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
    if (priceMinor === 0) {
      if (
        payment.providerRef ||
        payment.paidAt ||
        payment.refund ||
        payment.share
      ) {
        yield `Booking ${id} is free, and has money`;
      }
    } else if (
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
  }
}

function* checkAbandoned({bookings, payments, abandonedCaptures}) {
  for (const id of abandonedCaptures) {
    yield `Payment ${id} was captured after its checkout was abandoned`;
  }
  for (const {id, status, move, refundable} of bookings) {
    const {released} = payments.find(({bookingId}) => bookingId === id);
    if (released && status === 'confirmed' && !move && !refundable) {
      yield `Booking ${id} was confirmed after its patient left, and is not free to cancel`;
    }
  }
}

function refundStatusOf({due, returned, states, requests}) {
  if (!due) {
    return undefined;
  }
  if (states.includes('needs_response')) {
    return 'owed';
  }
  if (returned < due) {
    return requests > 0 ? 'failed' : 'never requested';
  }
  return states.includes('pending') ? 'pending' : 'succeeded';
}

function* checkRefunds(books) {
  for (const account of accountsIn(books)) {
    const {id, booked, isDue, isWhole, requests, refund, earned} = account;
    const retries = remediesOf(books, account).filter(one => one.retryRefund);
    if (earned && refund && !books.givenBack.includes(`${id} ${account.due}`)) {
      yield `Nobody asked to give back ${account.due} of ${id}`;
    }
    if (account.returnedByUs > account.due) {
      yield `We refunded ${account.returnedByUs} of ${id}, and owed ${account.due}`;
    }
    if (requests > (earned ? (refund?.attempt ?? 0) : isDue + retries.length)) {
      yield `Booking ${id} is ${booked} with ${requests} refunds`;
    }
    if (booked === 'confirmed' && isWhole) {
      yield `Booking ${id} is confirmed, and its money has gone back`;
    }
    if (refundStatusOf(account) !== refund?.status) {
      yield `The refund of ${id} is ${refundStatusOf(account)}, and we have it as ${refund?.status}`;
    }
    if (earned !== (booked !== 'confirmed' && !isDue)) {
      yield `Booking ${id} is ${booked}, and its therapist's share is ${account.share}`;
    }
  }
}

function* checkLedger(books) {
  const accounts = accountsIn(books);
  for (const key of new Set([...accounts, ...books.earnings].map(keyOf))) {
    const month = books.earnings.find(row => keyOf(row) === key);
    const own = accounts.filter(account => keyOf(account) === key);
    for (const [name, amountOf] of Object.entries({
      grossMinor: ({providerRef}) =>
        books.intents.find(({id}) => id === providerRef).amount_received,
      refundsMinor: ({amountMinor, kept}) => amountMinor - kept,
      feeMinor: ({fee}) => fee,
      coveredMinor: ({covered}) => covered,
      netMinor: ({net}) => net,
      upcomingMinor: ({share, net}) => (share ? 0 : net),
      owedMinor: ({share, net, paid}) => (share ? net - paid : 0),
      paidOutMinor: ({paid}) => paid,
    })) {
      if (month?.[name] !== sum(own, amountOf)) {
        yield `Earnings of ${key}: ${name} is ${month?.[name]}, not ${sum(own, amountOf)}`;
      }
    }
  }
}

function* checkPayouts(books) {
  for (const {id, share, net, pending, paid} of accountsIn(books)) {
    const balance = net - pending - paid;
    const agrees = {
      null: pending === 0 && paid === 0,
      owed: balance !== 0 || net === 0,
      batched: balance === 0 && pending !== 0,
      paid: balance === 0 && pending === 0,
    }[share];
    if (!agrees) {
      yield `The share of ${id} is ${share}: of ${net}, ${pending} is on its way and ${paid} paid`;
    }
  }
  for (const {id, amountMinor, partsMinor} of books.payouts) {
    if (amountMinor <= 0 || amountMinor !== sum(partsMinor, part => part)) {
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

function* checkPatientPayments({payments, patientPayments}) {
  // Through JSON, since Jest and the SDK make their objects in different realms.
  const plain = list => JSON.parse(JSON.stringify(list));
  if (
    !isDeepStrictEqual(
      plain(patientPayments),
      plain(payments.map(patientPaymentOf)),
    )
  ) {
    yield 'A patient’s copy differs from its payment';
  }
}

export const MONEY_CHECKS = [
  checkCharges,
  checkAbandoned,
  checkRefunds,
  checkLedger,
  checkPayouts,
  checkReceipts,
  checkPatientPayments,
];
