import {FieldValue} from 'firebase-admin/firestore';
import {packRow, rowOf} from '../../../../domain/directory/row';
import {noticeHoursOf} from '../../../../domain/scheduling/availability';
import {isInMarket} from '../../account/market';
import {shardOf} from '../../collections/queries';
import {refreshUntilCurrent} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {logFailure} from '../../core/log';
import {
  readAvailability,
  unbookedSlots,
  type AvailabilitySnapshot,
} from './availability';
import {notifyWaitingList} from './waitingList';

const packedRowOf = (
  context: Context,
  availability: AvailabilitySnapshot,
  now: number,
) =>
  availability.listing &&
  isInMarket(context, availability.listing) &&
  !availability.offered?.notTakingNew
    ? packRow(
        rowOf(availability.listing, unbookedSlots(availability, now)),
        now,
        noticeHoursOf(availability.offered),
      )
    : null;

/**
 * Rewrites a therapist's directory row from their availability, which it
 * returns.
 */
export async function refreshDirectoryRow(
  context: Context,
  therapistId: string,
): Promise<AvailabilitySnapshot> {
  const {db, now} = context;
  const time = now();
  let availability = await readAvailability(db, therapistId);
  let written: string | null | undefined;
  await refreshUntilCurrent(async () => {
    const row = packedRowOf(context, availability, time);
    if (row === written) {
      return false;
    }
    await shardOf(db, therapistId).set(
      {[therapistId]: row ?? FieldValue.delete()},
      {merge: true},
    );
    availability = await readAvailability(db, therapistId);
    written = row;
    return true;
  });
  return availability;
}

/**
 * Call this when a therapist's free slots change. It updates the directory and
 * notifies the waiting list.
 */
export async function publishAvailability(
  context: Context,
  therapistId: string,
): Promise<void> {
  const availability = await refreshDirectoryRow(context, therapistId);
  // `sweepWaitingList` tries again, so one entry's failure is not the caller's.
  await notifyWaitingList(context, availability).catch(failure =>
    logFailure('notifyWaitingList', failure),
  );
}
