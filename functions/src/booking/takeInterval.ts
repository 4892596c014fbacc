import type {WriteBatch} from 'firebase-admin/firestore';
import {Refusal} from '../../../domain/refusal';
import {isLive, type TakenInterval} from '../../../domain/scheduling/schedule';
import {defineCollection} from '../core/collection';
import {freeSlots, type Hours} from '../scheduling/hours';

/** `holds/{therapistId}_{startAt}` exists for as long as the schedule lists that interval with an expiry. */
const holds = defineCollection<TakenInterval>('holds');

const heldIn = (taken: TakenInterval[]) =>
  taken.filter(({expiresAt}) => expiresAt !== null);

/**
 * Sets the time that a booking occupies, or frees it with null, and drops what
 * has lapsed or ended. The batch commits only if the schedule is still as read.
 */
export function writeInterval(
  batch: WriteBatch,
  schedule: Hours['schedule'],
  bookingId: string,
  interval: TakenInterval | null,
  now: number,
): void {
  const before = schedule.data()?.taken ?? [];
  const kept = before.filter(
    other =>
      other.bookingId !== bookingId && other.end > now && isLive(other, now),
  );
  const taken = interval ? [...kept, interval] : kept;
  if (schedule.exists) {
    batch.update(schedule.ref, {taken}, {lastUpdateTime: schedule.updateTime});
  } else {
    batch.create(schedule.ref, {taken});
  }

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

/** Whether a booking may have a slot: it is free, or that booking holds it already. */
export const canTake = (
  hours: Hours,
  {bookingId, start}: TakenInterval,
  now: number,
): boolean =>
  hours.schedule
    .data()
    ?.taken.some(
      own =>
        own.bookingId === bookingId && own.start === start && isLive(own, now),
    ) || freeSlots(hours, now, start, start + 1).length > 0;

/** Gives a slot to a booking, in place of any that it had. Every way of getting a therapist's time goes through here. */
export function takeInterval(
  batch: WriteBatch,
  hours: Hours,
  interval: TakenInterval,
  now: number,
): void {
  if (!canTake(hours, interval, now)) {
    throw new Refusal('slotTaken');
  }
  writeInterval(batch, hours.schedule, interval.bookingId, interval, now);
}
