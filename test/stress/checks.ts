import {DAY, MINUTE} from '../../domain/core/time';
import {checkOutcomes} from './attendance';
import {checkAutoPay, checkSavedCards} from './autoPay';
import {CASE_CHECKS, readCaseBooks} from './caseChecks';
import {checkEndings, readStanding} from './endings';
import {MONEY_CHECKS} from './moneyChecks';
import {checkFirstMeetings, checkTimeOff} from './ownBook';
import {checkPlans, checkReservations} from './planChecks';
import {checkTriggers} from './triggers';

function* checkOverlaps({bookings, carePlans, now}) {
  const kept = [
    ...bookings.filter(({cancellation}) => !cancellation),
    ...carePlans
      .filter(({status}) => status === 'active')
      .flatMap(plan =>
        plan.hours
          .filter(({at, state}) => state === 'reserved' && at >= now + DAY)
          .map(({at}) => ({...plan, startAt: at})),
      ),
  ];
  for (const a of kept) {
    for (const b of kept) {
      const side = ['therapist', 'patient'].find(
        one => a[`${one}Id`] === b[`${one}Id`],
      );
      if (
        a.id < b.id &&
        side &&
        Math.abs(a.startAt - b.startAt) < 50 * MINUTE
      ) {
        yield `${a.id} and ${b.id} overlap for their ${side}`;
      }
    }
  }
}

/** For the middle of a run, before a cancellation hides an overlap. A reading can straddle a write, so it takes two to prove one. */
export async function failOnOverlap(world) {
  const read = async () => [...checkOverlaps(await readStanding(world))];
  const [first, second] = [await read(), await read()];
  const overlap = first.find(one => second.includes(one));
  if (overlap) {
    throw new Error(overlap);
  }
}

function* checkSchedules({bookings, schedules, holds, checkouts, now}) {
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
export async function readBooks(
  world,
  {visits, abandonedCaptures, stoppedCaptures, givenBack, therapists},
) {
  const {intents, refunds, disputes, methods} = world.standIns.cards.state;
  const books = {
    intents: Object.values(intents),
    refunds,
    disputes,
    methods,
    savedCards: (
      await world.context.db.collection('savedCards').get()
    ).docs.map(saved => ({id: saved.id, ...saved.data()})),
    stoppedCaptures,
    abandonedCaptures,
    givenBack,
    therapists: await Promise.all(
      therapists.map(async ({id}) => ({
        id,
        hours: await world.read(`availability/${id}`),
        schedule: await world.read(`schedules/${id}`),
      })),
    ),
    visits: new Map(
      await Promise.all(
        [...visits].map(async ([room, played]) => [room, await played]),
      ),
    ),
    ...(await readCaseBooks(world)),
    now: world.clock.now,
  };
  for (const name of [
    'bookings',
    'schedules',
    'holds',
    'checkouts',
    'payments',
    'patientPayments',
    'earnings',
    'carePlans',
    'threads',
    'users',
    'therapistProfiles',
    'notifications',
  ]) {
    books[name] = await world.list(name);
  }
  return books;
}

export const violationsIn = books =>
  [
    checkOverlaps,
    checkSchedules,
    ...MONEY_CHECKS,
    ...CASE_CHECKS,
    checkPlans,
    checkReservations,
    checkAutoPay,
    checkSavedCards,
    checkFirstMeetings,
    checkTimeOff,
    checkOutcomes,
    checkEndings,
    checkTriggers,
  ].flatMap(check => [...check(books)]);
