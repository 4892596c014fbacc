import {endOf, type Booking} from '../booking/booking';
import type {Interval} from './intervals';

export interface TakenInterval extends Interval {
  bookingId: string;
  /** When a hold lapses. Null once the slot is pinned for a payment. */
  expiresAt: number | null;
}

/** `schedules/{therapistId}`: all of a therapist's upcoming taken time. No client reads it. */
export interface Schedule {
  taken: TakenInterval[];
  /** Busy time in their linked calendar, and when it was last read. */
  external?: {busy: Interval[]; checkedAt: number};
}

export const intervalOf = (
  {id, startAt}: Pick<Booking, 'id' | 'startAt'>,
  expiresAt: number | null,
): TakenInterval => ({
  bookingId: id,
  start: startAt,
  end: endOf(startAt),
  expiresAt,
});

/** A lapsed hold frees its slot by this comparison alone, with no job having run. */
export const isLive = ({expiresAt}: TakenInterval, now: number): boolean =>
  expiresAt === null || expiresAt >= now;

export const busyAt = (
  schedule: Schedule | undefined,
  now: number,
): Interval[] => [
  ...(schedule?.taken ?? []).filter(taken => isLive(taken, now)),
  ...(schedule?.external?.busy ?? []),
];
