import type {Firestore} from 'firebase-admin/firestore';
import type {Offer} from '../../../domain/directory/browse';
import {rowOf, type Row} from '../../../domain/directory/row';
import {freeSlots, readHours} from '../scheduling/hours';

export interface Current {
  offer: Offer;
  row: Row;
}

/** Packed rows only choose whom to show. What is shown comes from here, less anyone no longer approved. */
export async function readCurrent(
  db: Firestore,
  therapistIds: string[],
  now: number,
): Promise<Current[]> {
  const everyone = await Promise.all(therapistIds.map(id => readHours(db, id)));
  return everyone.flatMap(hours => {
    const {listing} = hours;
    if (!listing) {
      return [];
    }
    const slots = freeSlots(hours, now);
    return {
      offer: {listing, nextSlot: slots[0] ?? null},
      row: rowOf(listing, slots),
    };
  });
}
