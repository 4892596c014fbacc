import {endOf, type Booking} from '../booking/booking';
import type {Interval} from './intervals';

export interface TakenInterval extends Interval {
  bookingId: string;
  /** When a hold lapses. Null once the slot is pinned for a payment. */
  expiresAt: number | null;
}

/** Hours that are kept for someone who has not paid for them: each start, and when it lapses. */
export type Reservation = Record<number, number>;

/** By the id of the care plan, or of the booking that was proposed a new time. */
export type Reservations = Record<string, Reservation>;

/** Days off, and what is to become of the sessions in them. */
export interface TimeOff extends Interval {
  sessions: 'propose' | 'cancel';
}

/** `schedules/{therapistId}`: all of a therapist's upcoming taken time. No client reads it. */
export interface Schedule {
  taken: TakenInterval[];
  reserved?: Reservations;
  /** Busy time in their linked calendar, and when it was last read. */
  external?: {busy: Interval[]; checkedAt: number};
  /** Set until everything inside it is settled. */
  timeOff?: TimeOff;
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

/** The starts that a reservation still keeps. It lapses as a hold does. */
export const keptBy = (
  reservation: Reservation | undefined,
  now: number,
): number[] =>
  Object.entries(reservation ?? {}).flatMap(([start, expiresAt]) =>
    expiresAt >= now ? Number(start) : [],
  );

/** All busy time, less what is one booking's own. */
export const busyAt = (
  schedule: Schedule | undefined,
  now: number,
  ownId?: string,
): Interval[] => [
  ...(schedule?.taken ?? []).filter(
    taken => taken.bookingId !== ownId && isLive(taken, now),
  ),
  ...Object.entries(schedule?.reserved ?? {})
    .flatMap(([id, reservation]) =>
      id === ownId ? [] : keptBy(reservation, now),
    )
    .map(start => ({start, end: endOf(start)})),
  ...(schedule?.external?.busy ?? []),
];

export const withoutHolds = (schedule: Schedule | undefined): Schedule => ({
  ...schedule,
  taken: (schedule?.taken ?? []).filter(({expiresAt}) => expiresAt === null),
});
