import {FieldValue} from 'firebase-admin/firestore';
import {packRow, rowOf} from '../../../../domain/directory/row';
import {noticeHoursOf} from '../../../../domain/scheduling/availability';
import {shardOf} from '../../collections/queries';
import {renewUntilCurrent} from '../../core/conflicts';
import type {Context} from '../../core/context';
import {readHours, unbookedSlots, type Hours} from './availability';
import {tellWhoWaits} from './waitingList';

const packedRowOf = (hours: Hours, now: number) =>
  hours.listing
    ? packRow(
        rowOf(hours.listing, unbookedSlots(hours, now)),
        now,
        noticeHoursOf(hours.offered),
      )
    : null;

/** Brings a therapist's row in line with their listing, hours and schedule, and gives those as it last read them. */
export async function refreshDirectoryRow(
  {db, now}: Context,
  therapistId: string,
): Promise<Hours> {
  const time = now();
  let hours = await readHours(db, therapistId);
  let written: string | null | undefined;
  await renewUntilCurrent(async () => {
    const row = packedRowOf(hours, time);
    if (row === written) {
      return false;
    }
    await shardOf(db, therapistId).set(
      {[therapistId]: row ?? FieldValue.delete()},
      {merge: true},
    );
    hours = await readHours(db, therapistId);
    written = row;
    return true;
  });
  return hours;
}

/** Makes a change in a therapist's free hours known: in search, and to the patients who wait for one. */
export async function publishHours(
  context: Context,
  therapistId: string,
): Promise<void> {
  await tellWhoWaits(context, await refreshDirectoryRow(context, therapistId));
}
