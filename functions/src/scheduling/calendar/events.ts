import {createHash} from 'node:crypto';
import {
  SESSION_MINUTES,
  sessionEndOf,
  type Booking,
  type SessionTime,
} from '../../../../domain/booking/booking';
import {proposalTimesOf} from '../../../../domain/booking/limits';
import type {Language} from '../../../../domain/core/language';
import {DAY, MINUTE} from '../../../../domain/core/time';
import {keptBy} from '../../../../domain/scheduling/schedule';
import {bookings, schedules, users} from '../../collections';
import type {Trigger} from '../../core/area';
import type {Context} from '../../core/context';
import type {CalendarAccount, CalendarEvent} from '../../core/gateways';
import {sessionTrigger} from '../../core/sessionTrigger';
import {readPlan} from '../slots/planHours';
import {DAYS_READ} from './busy';
import {adoptCalendar, withConnection, type CalendarConnection} from './links';

const CALENDAR_TITLE = 'Amaina';
/** Google takes them one by one, so any more wait for the next sync. */
const MOST_KEPT_HOURS_WRITTEN = 30;
/** How often `syncCalendars` brings every event in line. */
export const SYNC_MINUTES = 15;

/** All that an event says: a calendar is often shared, so it names no patient. */
const EVENT_TITLES: Record<Language, {session: string; kept: string}> = {
  es: {session: 'Sesión en Amaina', kept: 'Hora reservada en Amaina'},
  en: {session: 'Amaina session', kept: 'Hour reserved in Amaina'},
  pt: {session: 'Sessão na Amaina', kept: 'Horário reservado na Amaina'},
};

const titlesFor = async ({db}: Context, therapistId: string) =>
  EVENT_TITLES[
    (await users(db).doc(therapistId).get()).data()?.language ?? 'es'
  ];

const eventOf = ({id, ...time}: SessionTime & {id: string}): CalendarEvent => ({
  id: createHash('sha256').update(id).digest('hex'),
  start: time.startAt,
  end: sessionEndOf(time),
});

/** The unpaid hours of plans and the proposed times, soonest first, as far ahead as busy time is read. */
async function keptEventsOf(
  {db, now}: Context,
  therapistId: string,
): Promise<CalendarEvent[]> {
  const schedule = (await schedules(db).doc(therapistId).get()).data();
  return Object.entries(schedule?.reserved ?? {})
    .flatMap(([id, reservation]) =>
      keptBy(reservation, now()).map(startAt =>
        eventOf({id: `${id}/${startAt}`, startAt}),
      ),
    )
    .filter(({start}) => start < now() + DAYS_READ * DAY)
    .sort((a, b) => a.start - b.start);
}

/**
 * Returns a function that writes or deletes a booking's event in one calendar.
 */
function mirrorInto(
  {db, now}: Context,
  account: CalendarAccount,
  calendarId: string,
  title: string,
) {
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
      sessionEndOf(present) > now() &&
      (present.status !== booking.status || present.startAt !== booking.startAt)
    ) {
      await mirror(present);
    }
  };
}

/** Brings every upcoming event in line with the bookings and kept hours, and makes the calendar if it is not there. */
export async function reconcileEvents(
  context: Context,
  connection: CalendarConnection,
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
  const [confirmed, kept, titles] = await Promise.all([
    bookings(context.db)
      .where('therapistId', '==', therapistId)
      .where('status', '==', 'confirmed')
      .where('startAt', '>', now - SESSION_MINUTES * MINUTE)
      .get(),
    keptEventsOf(context, therapistId),
    titlesFor(context, therapistId),
  ]);

  const mirror = mirrorInto(context, account, calendarId, titles.session);
  const leftOver = new Map(events.map(event => [event.id, event]));
  for (const booking of confirmed.docs.map(document => document.data())) {
    const {id, start, end} = eventOf(booking);
    const written = leftOver.get(id);
    leftOver.delete(id);
    if (written?.start !== start || written.end !== end) {
      await mirror(booking);
    }
  }
  const unwritten = kept.filter(({id}) => !leftOver.has(id));
  kept.forEach(({id}) => leftOver.delete(id));
  for (const id of leftOver.keys()) {
    await account.deleteEvent(calendarId, id);
  }
  for (const event of unwritten.slice(0, MOST_KEPT_HOURS_WRITTEN)) {
    await account.putEvent(calendarId, event, titles.kept);
  }
}

/** A write that Google refuses is not tried again here: the next sync catches up. */
const writeToCalendar = (
  context: Context,
  therapistId: string,
  write: (
    account: CalendarAccount,
    calendarId: string,
    connection: CalendarConnection,
  ) => Promise<void>,
) =>
  withConnection(context, therapistId, async connection => {
    const {externalCalendarId, refreshToken} = connection;
    if (externalCalendarId) {
      await write(
        await context.calendar.open(refreshToken),
        externalCalendarId,
        connection,
      );
    }
  });

const writeAllEvents = (context: Context, therapistId: string) =>
  writeToCalendar(context, therapistId, (account, _, connection) =>
    reconcileEvents(context, connection, account),
  );

/** Whether a write of this booking can have kept or freed a proposed hour that no sync has seen to since. */
function concernsProposedHour(booking: Booking, now: number): boolean {
  const {proposal, move} = booking;
  if (proposal && !proposal.withdrawn) {
    return true;
  }
  const freedAt = (proposal ? proposal.withdrawnAt : move?.at) ?? -Infinity;
  return (
    proposalTimesOf(booking).length > 0 && now - freedAt < SYNC_MINUTES * MINUTE
  );
}

export const writeBookingToCalendar = sessionTrigger(
  async (context, booking) => {
    const {therapistId} = booking;
    // An answered proposal no longer says which hour it kept.
    if (concernsProposedHour(booking, context.now())) {
      await writeAllEvents(context, therapistId);
    } else if (sessionEndOf(booking) > context.now()) {
      await writeToCalendar(
        context,
        therapistId,
        async (account, calendarId) => {
          const {session} = await titlesFor(context, therapistId);
          await mirrorInto(context, account, calendarId, session)(booking);
        },
      );
    }
  },
);

export const writePlanToCalendar: Trigger = {
  collection: 'carePlans',
  async run(context, id) {
    const plan = await readPlan(context, id);
    if (plan) {
      await writeAllEvents(context, plan.therapistId);
    }
  },
};
