import {FieldValue, type Firestore} from 'firebase-admin/firestore';
import type {ListedTherapist} from '../../../domain/directory/browse';
import {
  rowOf,
  unpackRow,
  type DirectoryRow,
} from '../../../domain/directory/row';
import {isInMarket} from '../account/market';
import {directoryShards, listings} from '../collections';
import {shardOf} from '../collections/queries';
import type {Context} from '../core/context';
import {unlessDamaged} from '../core/failures';
import {freeSlots, readAvailability} from '../scheduling/slots/availability';

/** Filtering and ranking go over everyone's rows at once, so one of another shape must not reach them. */
function checked(row: DirectoryRow): DirectoryRow {
  const {foldedName, specialties, languages, approaches} = row;
  if (
    typeof foldedName !== 'string' ||
    ![specialties, languages, approaches].every(Array.isArray)
  ) {
    throw new TypeError('Not a directory row');
  }
  return row;
}

/** Every approved therapist's row. A slot that is only on hold counts as free here. */
export async function readRows(
  db: Firestore,
  now: number,
): Promise<DirectoryRow[]> {
  const {docs} = await directoryShards(db).get();
  return docs.flatMap(shard =>
    Object.entries(shard.data()).flatMap(([id, text]) =>
      unlessDamaged(`directory/${shard.id}/${id}`, () =>
        checked(unpackRow(id, text, now)),
      ),
    ),
  );
}

/**
 * Deletes the listing and its row together, since `renewDirectory` visits only
 * rows that have a listing.
 */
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

interface CurrentTherapist {
  therapist: ListedTherapist;
  row: DirectoryRow;
}

/**
 * Rows can be stale, so they only choose whom to show. This reads those
 * therapists' current data, and drops any who are no longer approved, are
 * outside the market, take no new patients, or cannot be read.
 */
export async function readCurrentTherapists(
  context: Context,
  therapistIds: string[],
  now: number,
): Promise<CurrentTherapist[]> {
  const everyone = await Promise.all(
    therapistIds.map(id => readAvailability(context.db, id)),
  );
  return everyone.flatMap(availability => {
    const {listing, offered} = availability;
    if (!listing || !isInMarket(context, listing) || offered?.notTakingNew) {
      return [];
    }
    return unlessDamaged(
      `therapistListings/${availability.schedule.id}`,
      () => {
        const slots = freeSlots(availability, now);
        return {
          therapist: {
            listing,
            nextSlot: slots[0] ?? null,
            ...(offered?.firstMeeting && {firstMeeting: true}),
          },
          row: checked(rowOf(listing, slots)),
        };
      },
    );
  });
}
