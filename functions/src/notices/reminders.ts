import {MINUTE} from '../../../domain/core/time';
import {
  REMINDER_KINDS,
  REMINDER_LEAD,
  occasionOf,
  remindersOf,
} from '../../../domain/notices/reminders';
import {bookings} from '../collections';
import type {Job} from '../core/area';
import {forEachDocument} from '../core/paging';

/** How long after its time a reminder is still sent, should some runs be missed. */
const GRACE = 20 * MINUTE;

/** The phone schedules its own. These are for the inbox, for e-mail, and for a phone without permission. */
export const sendReminders: Job = {
  name: 'sendReminders',
  schedule: 'every 1 minutes',
  async run({db, push, now}) {
    for (const kind of REMINDER_KINDS) {
      const latestStart = now() + REMINDER_LEAD[kind];
      await forEachDocument(
        bookings(db)
          .where('status', '==', 'confirmed')
          .where('startAt', '>', latestStart - GRACE)
          .where('startAt', '<=', latestStart)
          .orderBy('startAt'),
        document => {
          const booking = document.data();
          return Promise.all(
            [booking.patientId, booking.therapistId]
              .flatMap(userId => remindersOf(booking, userId))
              .filter(reminder => reminder.kind === kind)
              .map(reminder =>
                push.send({...reminder, occasion: occasionOf(booking)}),
              ),
          );
        },
      );
    }
  },
};
