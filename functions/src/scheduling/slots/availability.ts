import type {DocumentSnapshot, Firestore} from 'firebase-admin/firestore';
import type {Listing} from '../../../../domain/directory/listing';
import {
  availabilitySchema,
  type Availability,
} from '../../../../domain/scheduling/availability';
import {
  busyAt,
  withoutHolds,
  type Schedule,
} from '../../../../domain/scheduling/schedule';
import {listBookableSlots} from '../../../../domain/scheduling/slots';
import {availabilities, listings, schedules} from '../../collections';
import {readDocument} from '../../core/readDocument';

export interface AvailabilitySnapshot {
  /** Missing unless the therapist is approved. */
  listing: Listing | undefined;
  offered: Availability | undefined;
  /** Its `updateTime` is the precondition for taking a slot. */
  schedule: DocumentSnapshot<Schedule, Schedule>;
}

/**
 * Reads everything that decides when a therapist can be booked, in one round
 * trip.
 */
export async function readAvailability(
  db: Firestore,
  therapistId: string,
): Promise<AvailabilitySnapshot> {
  const [listing, offered, schedule] = await Promise.all([
    readDocument(listings(db).doc(therapistId)),
    readDocument(availabilities(db).doc(therapistId)),
    readDocument(schedules(db).doc(therapistId)),
  ]);
  return {
    listing: listing.data(),
    // Security rules cannot look inside a list, so what the owner wrote is checked here.
    offered: availabilitySchema.safeParse(offered.data()).data,
    schedule,
  };
}

/** The starts that can be booked, from `from` until `to`. */
export const freeSlots = (
  {offered, schedule}: AvailabilitySnapshot,
  now: number,
  from = now,
  to = Infinity,
  busy = busyAt(schedule.data(), now),
): number[] =>
  offered ? listBookableSlots({...offered, now, from, to, busy}) : [];

/** The free starts once every hold has lapsed. */
export const unbookedSlots = (
  availability: AvailabilitySnapshot,
  now: number,
): number[] =>
  freeSlots(
    availability,
    now,
    now,
    Infinity,
    busyAt(withoutHolds(availability.schedule.data()), now),
  );
