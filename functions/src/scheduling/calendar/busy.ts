import {isDeepStrictEqual} from 'node:util';
import {DAY, MINUTE, SECOND} from '../../../../domain/core/time';
import {mergeIntervals} from '../../../../domain/scheduling/intervals';
import {BOOKABLE_DAYS} from '../../../../domain/scheduling/slots';
import {schedules} from '../../collections';
import type {Context} from '../../core/context';
import type {CalendarAccount} from '../../core/gateways';
import type {AvailabilitySnapshot} from '../slots/availability';
import {publishAvailability} from '../slots/publish';
import {
  withConnection,
  writeIfStillConnected,
  type CalendarConnection,
} from './links';

const STALE_AFTER = 2 * MINUTE;
const TIMEOUT_BEFORE_HOLD = 5 * SECOND;
/**
 * Longer than the bookable days, so that stored busy time covers two weeks of
 * lost access.
 */
export const DAYS_READ = BOOKABLE_DAYS + 15;

export async function refreshBusy(
  context: Context,
  connection: CalendarConnection,
  account: CalendarAccount,
): Promise<void> {
  const askedAt = context.now();
  // Google cuts busy time at the range's edges. Whole days keep an unchanged calendar's answer the same.
  const start = Math.floor(askedAt / DAY) * DAY;
  const busy = mergeIntervals(
    await account.listBusy({start, end: start + DAYS_READ * DAY}),
  );
  const schedule = schedules(context.db).doc(connection.therapistId);
  const known = (await schedule.get()).data()?.external;
  const changed = !isDeepStrictEqual(known?.busy, busy);
  // A write to the schedule makes concurrent holds retry, so skip one that adds
  // nothing.
  if (!changed && known && known.checkedAt >= askedAt) {
    return;
  }
  await writeIfStillConnected(context, connection, transaction =>
    transaction.update(schedule, {external: {busy, checkedAt: context.now()}}),
  );
  if (changed) {
    await publishAvailability(context, connection.therapistId);
  }
}

/**
 * Returns the availability with fresh busy time, or with the stored busy time
 * if Google fails. With no linked calendar it reads nothing.
 */
export async function refreshBusyIfStale(
  context: Context,
  availability: AvailabilitySnapshot,
): Promise<AvailabilitySnapshot> {
  const isStale = (at: number) => context.now() - at > STALE_AFTER;
  const external = availability.schedule.data()?.external;
  if (!external || !isStale(external.checkedAt)) {
    return availability;
  }
  await withConnection(context, availability.schedule.id, async connection => {
    // After a recent failure, skip Google so that not every patient waits for a
    // timeout.
    if (!connection.failure || isStale(connection.failure.at)) {
      const account = await context.calendar.open(
        connection.refreshToken,
        TIMEOUT_BEFORE_HOLD,
      );
      await refreshBusy(context, connection, account);
    }
  });
  return {...availability, schedule: await availability.schedule.ref.get()};
}
