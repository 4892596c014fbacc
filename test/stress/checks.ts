import {MINUTE} from '../../domain/time';
import {MONEY_CHECKS} from './moneyChecks';
import {checkPlans, checkReservations} from './planChecks';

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

/** Our records beside the processor's own. */
export async function readBooks(world) {
  const {intents, refunds, disputes} = world.standIns.cards.state;
  const books = {
    intents: Object.values(intents),
    refunds,
    disputes,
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
  [checkTime, ...MONEY_CHECKS, checkPlans, checkReservations].flatMap(check => [
    ...check(books),
  ]);
