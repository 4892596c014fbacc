import type {Firestore, Query} from 'firebase-admin/firestore';
import {SESSION_STATUSES} from '../../../../domain/booking/booking';
import {HOUR} from '../../../../domain/core/time';
import {
  addPayment,
  boundsOf,
  isFailedCall,
  type Money,
  type Totals,
} from '../../../../domain/support/health/weeks';
import {bookings, payments} from '../../collections';
import type {Context} from '../../core/context';
import {forEachDocument} from '../../core/paging';
import {countSignUps} from './signUps';

type Time = 'createdAt' | 'startAt' | 'paidAt';

const forEachIn = <Shape>(
  week: string,
  query: Query<Shape>,
  time: Time,
  work: (document: Shape) => unknown,
) =>
  forEachDocument(
    query
      .where(time, '>=', boundsOf(week).start)
      .where(time, '<', boundsOf(week).end),
    async stored => work(stored.data()),
    {atOnce: 100},
  );

const hasAnyBefore = async (query: Query<unknown>, time: Time, at: number) =>
  !(await query.where(time, '<', at).select().limit(1).get()).empty;

async function countFirstBookings(db: Firestore, week: string) {
  const booked = bookings(db).where('status', 'in', SESSION_STATUSES);
  const patients = new Set<string>();
  let firstBookings = 0;
  await forEachIn(week, booked, 'createdAt', async ({patientId}) => {
    if (!patients.has(patientId)) {
      patients.add(patientId);
      const own = booked.where('patientId', '==', patientId);
      if (!(await hasAnyBefore(own, 'createdAt', boundsOf(week).start))) {
        firstBookings++;
      }
    }
  });
  return firstBookings;
}

async function countSessions(db: Firestore, week: string) {
  const held = bookings(db).where('status', '==', 'completed');
  const patients = new Set<string>();
  const counts = {sessionsHeld: 0, patientsBack: 0, failedCalls: 0};
  await forEachIn(week, held, 'startAt', async ({patientId}) => {
    counts.sessionsHeld++;
    if (!patients.has(patientId)) {
      patients.add(patientId);
      const own = held.where('patientId', '==', patientId);
      if (await hasAnyBefore(own, 'startAt', boundsOf(week).start)) {
        counts.patientsBack++;
      }
    }
  });
  await forEachIn(
    week,
    bookings(db).where('status', '==', 'refunded'),
    'startAt',
    booking => isFailedCall(booking) && counts.failedCalls++,
  );
  return {...counts, patientsSeen: patients.size};
}

async function sumMoney(db: Firestore, week: string) {
  let money: Money[] = [];
  await forEachIn(week, payments(db), 'paidAt', payment => {
    money = addPayment(money, payment);
  });
  return money;
}

/** Counts a week afresh from its records, so the order in which things happened makes no difference. */
export const totalsOf = async (
  db: Firestore,
  week: string,
): Promise<Totals> => ({
  signUps: await countSignUps(db, week),
  firstBookings: await countFirstBookings(db, week),
  ...(await countSessions(db, week)),
  money: await sumMoney(db, week),
});

/**
 * Whether only its money can still change. An earlier week's checkout or session
 * counts too, since it decides whose booking is a first and who has come back.
 */
export async function isSettled({db, now}: Context, week: string) {
  const {end} = boundsOf(week);
  const withStatus = (status: string) =>
    bookings(db).where('status', '==', status);
  return (
    // A write that was timed within the week may still be on its way.
    now() > end + HOUR &&
    !(await hasAnyBefore(withStatus('held'), 'createdAt', end)) &&
    !(await hasAnyBefore(withStatus('confirmed'), 'startAt', end))
  );
}
