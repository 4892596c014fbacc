import {createHash} from 'node:crypto';
import {Refusal} from '../../domain/refusal';
import {onBookingEnd} from '../../functions/src/booking/onBookingEnd';
import {checkIn} from '../../functions/src/call/checkIn';
import {checkInsOf} from '../support/checkIns';
import {hasEarned} from './moneyChecks';
import {any} from './picks';

/** When someone comes and goes, in minutes from the start. Null is never. */
const STAYS = [
  null,
  null,
  [-4, 12],
  [0, 12],
  [0, 12],
  [0, 12],
  [-4, -2],
  [0, 0.1],
  [0, 8],
  [4, 16],
  [8, 20],
  [46, 47],
];

const overlapOf = (a, b) => [Math.max(a[0], b[0]), Math.min(a[1], b[1])];
function minutesInBoth(a, b) {
  const [from, to] = a && b ? overlapOf(a, b) : [0, 0];
  return Math.max(0, to - from);
}

/** Sends a room's check-ins, each at its own time. Gives what took place, or null if the server turned some away. */
async function play({undisturbed: context, seed}, booking) {
  const picks = createHash('sha256')
    .update(`${seed} ${booking.startAt} ${booking.currency}`)
    .digest();
  const [patient, therapist] = [any(STAYS, picks[0]), any(STAYS, picks[1])];
  const connects = picks[2] % 4 > 0 && minutesInBoth(patient, therapist) > 0;
  const call = connects ? overlapOf(patient, therapist) : [];
  const visits = Object.entries({patient, therapist}).flatMap(([side, stay]) =>
    stay ? [[side, ...stay, ...call]] : [],
  );

  try {
    for (const {after, side, ...report} of checkInsOf(visits, 2)) {
      const then = {...context, now: () => booking.startAt + after};
      const input = {bookingId: booking.id, ...report};
      if (!(await checkIn.run(then, booking[`${side}Id`], input))) {
        return null;
      }
    }
  } catch (failure) {
    if (failure instanceof Refusal) {
      return null;
    }
    throw failure;
  }
  return {patient, therapist, connects};
}

/** Each session that has begun is attended once. Gives the time up to which that is so. */
async function attend({scene}) {
  const {undisturbed, visits} = scene;
  const now = undisturbed.now();
  const {docs} = await undisturbed.db
    .collection('bookings')
    .where('status', '==', 'confirmed')
    .where('startAt', '<=', now)
    .get();
  for (const booking of docs.map(begun => begun.data())) {
    if (!visits.has(booking.roomName)) {
      visits.set(booking.roomName, play(scene, booking));
    }
  }
  await Promise.all(visits.values());
  return now;
}

export async function endSessions(stage) {
  const now = await attend(stage);
  await onBookingEnd.run({...stage.world.context, now: () => now});
}

export const ATTENDANCE = {attend: [2, attend], endSessions: [3, endSessions]};

/** The table of docs/call.md, stated apart from the server's code. */
function endingOf({patient, therapist, connects}, {proposal, attendance}) {
  const together = minutesInBoth(patient, therapist);
  const met = connects && together >= 10;
  const proposedInCall =
    !proposal?.withdrawn && proposal?.at >= attendance.connectedAt;
  if (proposal && (!met || proposedInCall)) {
    return 'refunded, with a refund';
  }
  if (met) {
    return 'completed, and earned';
  }
  if (!connects && together >= 2) {
    return 'refunded, with a refund';
  }
  if (
    minutesInBoth(therapist, [0, 15]) >= 10 &&
    minutesInBoth(patient, [0, together > 0 ? 50 : 15]) < 10
  ) {
    return 'no_show, and earned';
  }
  return `${patient ? 'refunded' : 'no_show'}, with a refund`;
}

/** The sessions that the job ended, and whose check-ins all arrived. */
export const judgedIn = ({bookings, visits}) =>
  bookings.filter(
    ({status, cancellation, roomName}) =>
      status !== 'confirmed' && !cancellation && visits.get(roomName),
  );

export function* checkOutcomes(books) {
  for (const booking of judgedIn(books)) {
    const {id, status, roomName, priceMinor} = booking;
    const visits = books.visits.get(roomName);
    const payment = books.payments.find(one => one.id === id);
    const money = hasEarned(payment) ? 'and earned' : 'with a refund';
    const ending = `${status}, ${priceMinor > 0 ? money : ''}`;
    if (!endingOf(visits, booking).startsWith(ending)) {
      yield `Booking ${id} is ${ending}, after ${JSON.stringify(visits)}`;
    }
  }
}
