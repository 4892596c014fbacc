import {DAY, localDate} from '../../../../domain/core/time';
import {LOW_AVAILABILITY_DAYS} from '../../../../domain/scheduling/busyTime';
import {listings, users} from '../../collections';
import type {Job} from '../../core/area';
import type {Context} from '../../core/context';
import {leftOfScan, scanResumably} from '../../core/paging';
import {
  freeSlots,
  readAvailability,
  type AvailabilitySnapshot,
} from './availability';

export const isFull = (availability: AvailabilitySnapshot, now: number) =>
  freeSlots(availability, now, now, now + LOW_AVAILABILITY_DAYS * DAY)
    .length === 0;

async function remindIfFull(context: Context, userId: string): Promise<void> {
  const {db, push} = context;
  const now = context.now();
  const availability = await readAvailability(db, userId);
  if (!isFull(availability, now)) {
    return;
  }
  const therapist = (await users(db).doc(userId).get()).data();
  if (therapist && !therapist.deletedAt) {
    await push.send({
      userId,
      kind: 'lowAvailability',
      params: {days: LOW_AVAILABILITY_DAYS},
      occasion: localDate(now, (availability.offered ?? therapist).timezone),
      createdAt: now,
    });
  }
}

export const checkAvailability: Job = {
  name: 'checkAvailability',
  // In UTC, which is daytime from Tijuana to Madrid.
  schedule: 'every day 16:00',
  backlog: ({db}) => leftOfScan(checkAvailability.name, listings(db)),
  // Only an approved therapist has a listing. `select` leaves its photo unread.
  run: context =>
    scanResumably(
      checkAvailability.name,
      listings(context.db).select(),
      ({id}) => remindIfFull(context, id),
    ),
};
