import {JOIN_EARLY_MINUTES, endOf, type Booking} from '../booking/booking';
import {DAY, MINUTE} from '../time';
import {noticeIdOf, type Notice, type ReminderKind} from './notice';

export const REMINDER_KINDS: ReminderKind[] = ['reminderDay', 'reminderSoon'];

export const REMINDER_LEAD: Record<ReminderKind, number> = {
  reminderDay: DAY,
  reminderSoon: JOIN_EARLY_MINUTES * MINUTE,
};

/**
 * A session's reminders, each dated when it is due. The server and the phone both
 * build them here, which is how the phone knows one that it has already shown.
 */
export const remindersOf = (booking: Booking, userId: string): Notice[] =>
  REMINDER_KINDS.map(kind => ({
    id: noticeIdOf({userId, kind, occasion: booking.id}),
    userId,
    kind,
    params: {bookingId: booking.id, startAt: booking.startAt},
    createdAt: booking.startAt - REMINDER_LEAD[kind],
    read: false,
  })).filter(
    ({createdAt}) =>
      booking.status === 'confirmed' && createdAt >= booking.createdAt,
  );

/** The session that a notice says is coming, if it says so. */
export const sessionAnnouncedBy = ({kind, params}: Notice) =>
  kind === 'booked' || kind === 'reminderDay' || kind === 'reminderSoon'
    ? params
    : null;

export function isOutdated(notice: Notice, now: number): boolean {
  const session = sessionAnnouncedBy(notice);
  return session !== null && endOf(session.startAt) <= now;
}
