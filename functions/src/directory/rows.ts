import {FieldValue, type Firestore} from 'firebase-admin/firestore';
import type {Offer} from '../../../domain/directory/browse';
import {rowOf, unpackRow, type Row} from '../../../domain/directory/row';
import {directoryShards, listings} from '../collections';
import {shardOf} from '../collections/queries';
import type {Context} from '../core/context';
import {freeSlots, readAvailability} from '../scheduling/slots/availability';

/** Every approved therapist's row. A slot that is only on hold counts as free here. */
export async function readRows(db: Firestore, now: number): Promise<Row[]> {
  const {docs} = await directoryShards(db).get();
  return docs.flatMap(shard =>
    Object.entries(shard.data()).map(([id, text]) => unpackRow(id, text, now)),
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

interface CurrentOffer {
  offer: Offer;
  row: Row;
}

/**
 * Rows can be stale, so they only choose whom to show. This reads those
 * therapists' current data, and drops any who are no longer approved.
 */
export async function readCurrentOffers(
  db: Firestore,
  therapistIds: string[],
  now: number,
): Promise<CurrentOffer[]> {
  const everyone = await Promise.all(
    therapistIds.map(id => readAvailability(db, id)),
  );
  return everyone.flatMap(availability => {
    const {listing} = availability;
    if (!listing) {
      return [];
    }
    const slots = freeSlots(availability, now);
    return {
      offer: {listing, nextSlot: slots[0] ?? null},
      row: rowOf(listing, slots),
    };
  });
}
