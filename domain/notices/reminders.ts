import {
  JOIN_EARLY_MINUTES,
  SESSION_MINUTES,
  sessionEndOf,
  type Booking,
} from '../booking/booking';
import {isAskedToKeep, openProposal} from '../booking/proposal';
import {DAY, MINUTE} from '../core/time';
import {
  noticeIdOf,
  type Notice,
  type NoticeKind,
  type ReminderKind,
} from './notice';

export const REMINDER_KINDS: ReminderKind[] = ['reminderDay', 'reminderSoon'];

export const REMINDER_LEAD: Record<ReminderKind, number> = {
  reminderDay: DAY,
  reminderSoon: JOIN_EARLY_MINUTES * MINUTE,
};

/**
 * Each reschedule makes a session a new occasion, with reminders of its own.
 */
export const occasionOf = ({id, move}: Booking): string =>
  move ? `${id}_${move.count}` : id;

/** What a notice says of its session. A length that is left out is the usual one. */
export const paramsOf = ({id, startAt, durationMin}: Booking) => ({
  bookingId: id,
  startAt,
  ...(durationMin !== SESSION_MINUTES && {durationMin}),
});

/**
 * A session's reminders, each dated when it is due. The server and the phone both
 * build them here, which is how the phone knows one that it has already shown.
 */
export const remindersOf = (booking: Booking, userId: string): Notice[] =>
  REMINDER_KINDS.map(kind => ({
    id: noticeIdOf({userId, kind, occasion: occasionOf(booking)}),
    userId,
    kind,
    params: paramsOf(booking),
    createdAt: booking.startAt - REMINDER_LEAD[kind],
    read: false,
  })).filter(
    ({createdAt}) =>
      booking.status === 'confirmed' &&
      createdAt >= (booking.move?.at ?? booking.createdAt) &&
      // A therapist who asks for another time is not expected at this one.
      !openProposal(booking, createdAt),
  );

/** The kinds that an open proposal makes untrue. */
const AT_ITS_TIME: NoticeKind[] = ['timeKept', ...REMINDER_KINDS];

/** The kinds that say that a session is coming at their `startAt`. */
const ANNOUNCING: NoticeKind[] = [
  'booked',
  'confirmedLate',
  'moved',
  'awaited',
  ...AT_ITS_TIME,
];

export const isOutdated = ({kind, params}: Notice, now: number): boolean =>
  ANNOUNCING.includes(kind) &&
  'startAt' in params &&
  sessionEndOf(params) <= now;

/** Whether a notice names a time that its session no longer has, or asks what was answered. */
export function isSuperseded(
  {kind, params}: Notice,
  booking: Booking,
  now: number,
): boolean {
  const startAt = 'startAt' in params && params.startAt;
  const proposal = openProposal(booking, now);
  if (kind === 'timeProposed') {
    return proposal?.startAt !== startAt || isAskedToKeep(booking, now);
  }
  if (kind === 'keepAsked') {
    return !isAskedToKeep(booking, now);
  }
  return (
    ANNOUNCING.includes(kind) &&
    (booking.status !== 'confirmed' ||
      booking.startAt !== startAt ||
      (AT_ITS_TIME.includes(kind) && proposal !== null))
  );
}
