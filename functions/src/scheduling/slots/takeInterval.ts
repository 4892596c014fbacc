import {FieldValue, type WriteBatch} from 'firebase-admin/firestore';
import {Refusal} from '../../../../domain/refusal';
import {bookableFrom} from '../../../../domain/scheduling/availability';
import {overlaps} from '../../../../domain/scheduling/intervals';
import {
  busyAt,
  isLive,
  keptBy,
  type Reservations,
  type TakenInterval,
} from '../../../../domain/scheduling/schedule';
import {holds} from '../../collections';
import {freeSlots, type AvailabilitySnapshot} from './availability';

const heldIn = (taken: TakenInterval[]) =>
  taken.filter(({expiresAt}) => expiresAt !== null);

/**
 * Sets the reservations of these plans or bookings. It adds a precondition on
 * the schedule, so call it at most once for a batch.
 */
export function writeReservations(
  batch: WriteBatch,
  schedule: AvailabilitySnapshot['schedule'],
  reserved: Reservations,
  taken?: TakenInterval[],
): void {
  const kept = Object.fromEntries(
    Object.entries(reserved).filter(([, starts]) => Object.keys(starts).length),
  );
  if (!schedule.exists) {
    batch.create(schedule.ref, {taken: taken ?? [], reserved: kept});
    return;
  }
  const fields = Object.keys(reserved).map(id => [
    `reserved.${id}`,
    kept[id] ?? FieldValue.delete(),
  ]);
  batch.update(
    schedule.ref,
    {...(taken && {taken}), ...Object.fromEntries(fields)},
    {lastUpdateTime: schedule.updateTime},
  );
}

/** Sets the time that a booking occupies, or frees it with null, and drops what has lapsed or ended. */
export function writeInterval(
  batch: WriteBatch,
  schedule: AvailabilitySnapshot['schedule'],
  bookingId: string,
  interval: TakenInterval | null,
  now: number,
  reserved: Reservations = {},
): void {
  const before = schedule.data()?.taken ?? [];
  const kept = before.filter(
    other =>
      other.bookingId !== bookingId && other.end > now && isLive(other, now),
  );
  const taken = interval ? [...kept, interval] : kept;
  writeReservations(batch, schedule, {...reserved, [bookingId]: {}}, taken);

  const holdAt = (start: number) =>
    holds(schedule.ref.firestore).doc(`${schedule.id}_${start}`);
  const dropped = new Set(
    heldIn(before)
      .filter(hold => !kept.includes(hold))
      .map(({start}) => start),
  );
  if (interval && interval.expiresAt !== null) {
    if (dropped.delete(interval.start)) {
      batch.set(holdAt(interval.start), interval);
    } else {
      batch.create(holdAt(interval.start), interval);
    }
  }
  dropped.forEach(start => batch.delete(holdAt(start)));
}

/**
 * Whether a slot is free, already held by this booking, or reserved for it or
 * its plan.
 */
export function canTake(
  availability: AvailabilitySnapshot,
  wanted: TakenInterval,
  now: number,
  planId?: string,
): boolean {
  const {bookingId, start} = wanted;
  const schedule = availability.schedule.data();
  const inTheWay = (schedule?.taken ?? []).filter(
    taken => isLive(taken, now) && overlaps(taken, wanted),
  );
  // Until time off is settled, its hours still look reserved or held.
  const {start: from = 0, end: until = 0} = schedule?.timeOff ?? {};
  if (
    (start >= from && start < until) ||
    inTheWay.some(taken => taken.bookingId !== bookingId)
  ) {
    return false;
  }
  return (
    inTheWay.some(own => own.start === start) ||
    keptBy(schedule?.reserved?.[planId ?? bookingId], now).includes(start) ||
    freeSlots(
      availability,
      now,
      start,
      start + 1,
      busyAt(schedule, now, bookingId),
    ).length > 0
  );
}

/** Gives a slot to a booking, in place of any that it had. Every way of getting a therapist's time goes through here. */
export function takeInterval(
  batch: WriteBatch,
  availability: AvailabilitySnapshot,
  interval: TakenInterval,
  now: number,
  {planId, reserved}: {planId?: string; reserved?: Reservations} = {},
): void {
  const {bookingId, start} = interval;
  if (!canTake(availability, interval, now, planId)) {
    throw new Refusal(
      start < bookableFrom(availability.offered, now) ? 'tooSoon' : 'slotTaken',
    );
  }
  writeInterval(
    batch,
    availability.schedule,
    bookingId,
    interval,
    now,
    reserved,
  );
}
