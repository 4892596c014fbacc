import {randomUUID} from 'node:crypto';
import type {Query} from 'firebase-admin/firestore';
import {HOUR, WEEK} from '../../../../domain/core/time';
import {
  listWeeksCall,
  WEEKS_A_PAGE,
} from '../../../../domain/support/health/calls';
import {boundsOf, weekOf} from '../../../../domain/support/health/weeks';
import {
  bookings,
  payments,
  purgedSignUps,
  users,
  weeklyTotals,
} from '../../collections';
import type {Job, Trigger} from '../../core/area';
import {ignoreConflict, retryOnConflict} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {handle} from '../../core/endpoint';
import {forEachDocument} from '../../core/paging';
import {readDocument} from '../../core/readDocument';
import {isSettled, totalsOf} from './totals';

const firstOf = async (query: Query<unknown>) =>
  (await query.limit(1).get()).docs[0];

/** When the service's oldest record was made. */
async function readBeginning({db, now}: Context): Promise<number> {
  const [user, booking, purged] = await Promise.all(
    [
      users(db).orderBy('createdAt'),
      bookings(db).orderBy('createdAt'),
      purgedSignUps(db),
    ].map(firstOf),
  );
  return Math.min(
    user?.get('createdAt') ?? now(),
    booking?.get('createdAt') ?? now(),
    purged ? boundsOf(purged.id).start : now(),
  );
}

/** In order, so that a run that is cut short leaves no gap. */
async function addMissingWeeks(context: Context) {
  const {db, now} = context;
  const latest = await firstOf(weeklyTotals(db).orderBy('week', 'desc'));
  const from = latest
    ? boundsOf(latest.id).end
    : boundsOf(weekOf(await readBeginning(context))).start;
  for (let start = from; start <= now(); start += WEEK) {
    const week = weekOf(start);
    await weeklyTotals(db)
      .doc(week)
      .create({week, totals: null, countedAt: null, stale: true, countId: null})
      .catch(ignoreConflict);
  }
}

/** The week stays stale if it can still change, or if a payment or another run has taken away this count's id. */
async function countWeek(context: Context, week: string) {
  const {db, now} = context;
  const reference = weeklyTotals(db).doc(week);
  const countId = randomUUID();
  const countedAt = now();
  await reference.update({stale: true, countId});
  const settled = await isSettled(context, week);
  const totals = await totalsOf(db, week);
  await retryOnConflict(async () => {
    const stored = await reference.get();
    if (stored.data()?.stale) {
      await reference.update(
        {
          totals,
          countedAt,
          stale: !settled || stored.data()?.countId !== countId,
        },
        {lastUpdateTime: stored.updateTime},
      );
    }
  });
}

const staleWeeks = ({db}: Context) =>
  weeklyTotals(db).where('stale', '==', true);

/** The present week is always stale, so a week waits only once its last count is as old as the job's interval. */
async function countDueWeeks(context: Context) {
  const {docs} = await staleWeeks(context).select('countedAt').get();
  const lastRunAt = context.now() - HOUR;
  return docs.filter(week => (week.get('countedAt') ?? 0) < lastRunAt).length;
}

export const countWeeks: Job = {
  name: 'countWeeks',
  schedule: 'every 60 minutes',
  backlog: countDueWeeks,
  async run(context) {
    await addMissingWeeks(context);
    await forEachDocument(
      staleWeeks(context).select(),
      ({id}) => countWeek(context, id),
      {atOnce: 1},
    );
  },
};

/** However many payments change, a week is written about once between two counts. */
export const markWeekStale: Trigger = {
  collection: 'payments',
  async run({db}, id) {
    const paidAt = (await readDocument(payments(db).doc(id))).data()?.paidAt;
    if (paidAt) {
      const stored = await readDocument(weeklyTotals(db).doc(weekOf(paidAt)));
      if (stored.data()?.countId) {
        await stored.ref.update({stale: true, countId: null});
      }
    }
  },
};

export async function readWeeks(
  {db, now}: Context,
  most: number,
  upTo = weekOf(now()),
) {
  const {docs} = await weeklyTotals(db)
    .where('week', '<=', upTo)
    .orderBy('week', 'desc')
    .limit(most)
    .get();
  return docs.map(stored => {
    const {week, totals, countedAt} = stored.data();
    return {week, totals, countedAt};
  });
}

export const listWeeks = handle(listWeeksCall, (context, _staff, {upTo}) =>
  readWeeks(context, WEEKS_A_PAGE + 1, upTo),
);
