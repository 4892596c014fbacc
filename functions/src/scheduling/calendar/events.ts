import {createHash} from 'node:crypto';
import {
  SESSION_MINUTES,
  endOf,
  type Booking,
} from '../../../../domain/booking/booking';
import type {Language} from '../../../../domain/core/language';
import {MINUTE} from '../../../../domain/core/time';
import {bookings, users} from '../../collections';
import type {Context} from '../../core/context';
import type {CalendarAccount, CalendarEvent} from '../../core/gateways';
import {sessionTrigger} from '../../core/sessionTrigger';
import {adoptCalendar, withConnection, type Connection} from './links';

const CALENDAR_TITLE = 'Amaina';

/** All that an event says: a calendar is often shared, so it names no patient. */
const EVENT_TITLES: Record<Language, string> = {
  es: 'Sesión en Amaina',
  en: 'Amaina session',
  pt: 'Sessão na Amaina',
};

const eventOf = ({id, startAt}: Booking): CalendarEvent => ({
  id: createHash('sha256').update(id).digest('hex'),
  start: startAt,
  end: endOf(startAt),
});

/**
 * Returns a function that writes or deletes a booking's event in one calendar.
 */
async function mirrorInto(
  {db, now}: Context,
  therapistId: string,
  account: CalendarAccount,
  calendarId: string,
) {
  const therapist = (await users(db).doc(therapistId).get()).data();
  const title = EVENT_TITLES[therapist?.language ?? 'es'];

  return async function mirror(booking: Booking): Promise<void> {
    const event = eventOf(booking);
    await (booking.status === 'confirmed'
      ? account.putEvent(calendarId, event, title)
      : account.deleteEvent(calendarId, event.id));
    // A later cancellation or reschedule may have reached Google before this
    // write.
    const present = (await bookings(db).doc(booking.id).get()).data();
    if (
      present &&
      endOf(present.startAt) > now() &&
      (present.status !== booking.status || present.startAt !== booking.startAt)
    ) {
      await mirror(present);
    }
  };
}

/** Brings every upcoming event in line with the bookings, and makes the calendar if it is not there. */
export async function reconcileEvents(
  context: Context,
  connection: Connection,
  account: CalendarAccount,
): Promise<void> {
  const {therapistId} = connection;
  const now = context.now();
  let calendarId = connection.externalCalendarId;
  // Events first: one that is written between the two reads then cannot look like a leftover.
  let events = calendarId ? await account.listEvents(calendarId, now) : null;
  if (!calendarId || !events) {
    calendarId = await account.createCalendar(CALENDAR_TITLE);
    events = [];
    if (!(await adoptCalendar(context, connection, calendarId))) {
      return account.deleteCalendar(calendarId);
    }
  }
  const confirmed = await bookings(context.db)
    .where('therapistId', '==', therapistId)
    .where('status', '==', 'confirmed')
    .where('startAt', '>', now - SESSION_MINUTES * MINUTE)
    .get();

  const mirror = await mirrorInto(context, therapistId, account, calendarId);
  const leftOver = new Map(events.map(event => [event.id, event]));
  for (const booking of confirmed.docs.map(document => document.data())) {
    const {id, start, end} = eventOf(booking);
    const written = leftOver.get(id);
    leftOver.delete(id);
    if (written?.start !== start || written.end !== end) {
      await mirror(booking);
    }
  }
  for (const id of leftOver.keys()) {
    await account.deleteEvent(calendarId, id);
  }
}

/** A write that Google refuses is not tried again here: the next sync catches up. */
export const writeBookingToCalendar = sessionTrigger(
  async (context, booking) => {
    if (endOf(booking.startAt) <= context.now()) {
      return;
    }
    await withConnection(
      context,
      booking.therapistId,
      async ({therapistId, refreshToken, externalCalendarId}) => {
        if (externalCalendarId) {
          const mirror = await mirrorInto(
            context,
            therapistId,
            await context.calendar.open(refreshToken),
            externalCalendarId,
          );
          await mirror(booking);
        }
      },
    );
  },
);
