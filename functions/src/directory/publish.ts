import {FieldValue} from 'firebase-admin/firestore';
import {packRow, rowOf} from '../../../domain/directory/row';
import {noticeHoursOf} from '../../../domain/scheduling/availability';
import type {Context} from '../core/context';
import {readHours, unbookedSlots, type Hours} from '../scheduling/hours';
import {tellWhoWaits} from '../waiting/waitingList';
import {listings} from './listings';
import {shardOf} from './shards';

const packedRowOf = (hours: Hours, now: number) =>
  hours.listing
    ? packRow(
        rowOf(hours.listing, unbookedSlots(hours, now)),
        now,
        noticeHoursOf(hours.offered),
      )
    : null;

/**
 * Brings a therapist's row and waiting list in line with their listing, hours and
 * schedule. It reads again after writing, so that of two racing refreshes the later
 * writer ends on the present state. A transaction would lock the schedule against holds.
 */
export async function refreshDirectoryRow(
  context: Context,
  therapistId: string,
): Promise<void> {
  const {db} = context;
  const time = context.now();
  for (let written: string | null | undefined; ;) {
    const hours = await readHours(db, therapistId);
    const row = packedRowOf(hours, time);
    if (row === written) {
      return tellWhoWaits(context, hours);
    }
    await shardOf(db, therapistId).set(
      {[therapistId]: row ?? FieldValue.delete()},
      {merge: true},
    );
    written = row;
  }
}

/** In one write, since the daily renewal visits only the rows that have a listing. */
export async function withdrawListing(
  {db}: Context,
  therapistId: string,
): Promise<void> {
  await db
    .batch()
    .delete(listings(db).doc(therapistId))
    .set(
      shardOf(db, therapistId),
      {[therapistId]: FieldValue.delete()},
      {merge: true},
    )
    .commit();
}
