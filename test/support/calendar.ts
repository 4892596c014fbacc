import {weekly} from '../../dev/samples/therapists';
import {CALENDAR_SCOPES} from '../../domain/scheduling/calendar/link';
import {HOUR} from '../../domain/core/time';
import {connectCalendar} from '../../functions/src/scheduling/calendar/connect';
import {writeBookingToCalendar} from '../../functions/src/scheduling/calendar/events';
import {syncCalendars} from '../../functions/src/scheduling/calendar/sync';
import {listSlots} from '../../functions/src/scheduling/slots/listSlots';
import {payingIn} from './paying';

/** Wednesday at 10:00 in Bogotá. */
export const SLOT = Date.parse('2027-02-03T15:00:00Z');

export const moment = instant => ({dateTime: new Date(instant).toISOString()});

/** Gives each test Sara, a therapist who is always open, and the steps between her practice and Google. */
export function calendarPerTest(world) {
  const paying = payingIn(world);
  const sara = {};
  beforeEach(async () => {
    const rules = weekly([0, 1, 2, 3, 4, 5, 6], 0, 24);
    Object.assign(sara, await world.therapist({rules}));
  });

  const google = () => world.standIns.calendar;
  const connect = (email = sara.email, scopes = CALENDAR_SCOPES) =>
    world.call(connectCalendar, sara, {
      serverAuthCode: google().consent(email, scopes),
    });
  const sync = () => syncCalendars.run(world.context);
  const follow = ({bookingId}, context = world.context) =>
    writeBookingToCalendar.run(context, bookingId);
  const link = () => world.read(`calendarLinks/${sara.id}`);
  const slots = async () =>
    (await world.call(listSlots, sara, {therapistId: sara.id})).slots;
  const written = (email = sara.email) =>
    google()
      .eventsOf(email)
      .filter(event => event.extendedProperties);
  const beBusyAt = start =>
    google().addEvent(sara.email, {
      start: moment(start),
      end: moment(start + HOUR),
    });

  async function book(startAt = SLOT) {
    const booking = await paying.book(await world.patient(), sara, startAt);
    await follow(booking);
    return booking;
  }

  /** A context in which something else happens just before Google takes one kind of request. */
  const interrupting = (method, interruption) => ({
    ...world.context,
    calendar: {
      ...world.context.calendar,
      async open(token) {
        const account = await world.context.calendar.open(token);
        return {
          ...account,
          [method]: (...request) =>
            interruption(() => account[method](...request)),
        };
      },
    },
  });

  return {
    sara,
    google,
    connect,
    sync,
    follow,
    link,
    slots,
    written,
    beBusyAt,
    book,
    interrupting,
  };
}
