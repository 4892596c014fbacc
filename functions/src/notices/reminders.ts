import {
  SESSION_MINUTES,
  sessionEndOf,
  type Booking,
} from '../../../domain/booking/booking';
import {MINUTE} from '../../../domain/core/time';
import type {ReminderKind} from '../../../domain/notices/notice';
import {
  REMINDER_KINDS,
  REMINDER_LEAD,
  occasionOf,
  remindersOf,
} from '../../../domain/notices/reminders';
import {bookings} from '../collections';
import type {Job} from '../core/area';
import {countAll} from '../core/backlog';
import type {Context} from '../core/context';
import {tryAll} from '../core/failures';
import {forEachDocument, lastSuccessOf, sinceLastSuccess} from '../core/paging';

/** Runs overlap by this much, for a session that was still being paid when its reminder fell due. */
const OVERLAP = 20 * MINUTE;

/** A late reminder is sent until this long before the start: one until the next is due, and that one while Join is open. */
const LEAST_LEAD: Record<ReminderKind, number> = {
  reminderDay: REMINDER_LEAD.reminderSoon,
  reminderSoon: -SESSION_MINUTES * MINUTE,
};

const remind = ({push, now}: Context, booking: Booking, kind: ReminderKind) =>
  tryAll(
    ...[booking.patientId, booking.therapistId]
      .flatMap(userId => remindersOf(booking, userId))
      .filter(
        reminder =>
          reminder.kind === kind &&
          !booking.attendance.connectedAt &&
          now() < sessionEndOf(booking),
      )
      .map(
        reminder => () =>
          push.send({...reminder, occasion: occasionOf(booking)}),
      ),
  );

/** The sessions whose reminder has fallen due since then, and is still true. */
function dueSince(context: Context, kind: ReminderKind, since: number) {
  const now = context.now();
  const lead = REMINDER_LEAD[kind];
  return bookings(context.db)
    .where('status', '==', 'confirmed')
    .where('startAt', '>', Math.max(since + lead, now + LEAST_LEAD[kind]))
    .where('startAt', '<=', now + lead)
    .orderBy('startAt');
}

const sendDue = (context: Context, kind: ReminderKind, since: number) =>
  forEachDocument(dueSince(context, kind, since - OVERLAP), booking =>
    remind(context, booking.data(), kind),
  );

/** The phone schedules its own. These are for the inbox, for e-mail, and for a phone without permission. */
export const sendReminders: Job = {
  name: 'sendReminders',
  schedule: 'every 1 minutes',
  async backlog(context) {
    const since = await lastSuccessOf(context, sendReminders.name);
    return countAll(
      ...REMINDER_KINDS.map(kind => dueSince(context, kind, since)),
    );
  },
  run: context =>
    sinceLastSuccess(context, sendReminders.name, since =>
      tryAll(
        ...REMINDER_KINDS.map(kind => () => sendDue(context, kind, since)),
      ),
    ),
};
