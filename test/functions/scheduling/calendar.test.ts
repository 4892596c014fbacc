import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {refreshBusyIfStale} from '../../../functions/src/scheduling/calendar/busy';
import {syncCalendar} from '../../../functions/src/scheduling/calendar/sync';
import {
  freeSlots,
  readAvailability,
} from '../../../functions/src/scheduling/slots/availability';
import {SLOT, calendarPerTest, moment} from '../../support/calendar';
import {continuingIn} from '../../support/continuing';
import {payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

// Google fails on purpose below.
jest.mock('firebase-functions/logger');

const world = worldPerTest();
const paying = payingIn(world);
const {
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
} = calendarPerTest(world);

const slotsBeforeHold = async (context = world.context) =>
  freeSlots(
    await refreshBusyIfStale(
      context,
      await readAvailability(world.context.db, sara.id),
    ),
    world.clock.now,
  );

async function cancel(booking) {
  await paying.cancel(booking.patient, booking);
  await follow(booking);
}

describe('busy time', () => {
  test('an all-day event marked Free blocks nothing; one marked Busy in Bogotá blocks 05:00Z to 05:00Z', async () => {
    const before = await slots();
    const allDay = {start: {date: '2027-02-03'}, end: {date: '2027-02-04'}};
    google().addEvent(sara.email, {...allDay, transparency: 'transparent'});
    await connect();
    expect(await slots()).toEqual(before);

    google().addEvent(sara.email, allDay);
    await sync();
    const from = Date.parse('2027-02-03T05:00:00Z');
    expect(await slots()).toEqual(
      before.filter(slot => slot < from || slot >= from + DAY),
    );
  });

  test('is read again before a hold only when it is stale, and never with no calendar', async () => {
    const clockOnly = {now: world.context.now};
    expect(await slotsBeforeHold(clockOnly)).toContain(SLOT);
    await connect();
    beBusyAt(SLOT);
    expect(await slotsBeforeHold(clockOnly)).toContain(SLOT);
    world.clock.now += 3 * MINUTE;
    await expect(
      paying.hold(await world.patient(), sara, SLOT),
    ).rejects.toThrow('slotTaken');
  });

  test.each(['calendarUnreadable', 'calendarDown'])(
    'is kept through %s, and the next good sync clears the error',
    async fault => {
      beBusyAt(SLOT);
      await connect();
      world.standIns.broken.add(fault);
      world.clock.now += HOUR;
      expect(await slotsBeforeHold()).not.toContain(SLOT);
      expect(await link()).toMatchObject({
        state: 'error',
        failure: {problem: 'outage'},
        lastSyncAt: START,
      });

      world.standIns.broken.clear();
      await world.call(syncCalendar, sara);
      expect(await link()).toMatchObject({
        state: 'ok',
        lastSyncAt: START + HOUR,
      });
    },
  );

  test('a rate limit is tried again, as 403 or 429', async () => {
    await connect();
    beBusyAt(SLOT);
    world.standIns.broken.add('calendarRateLimited');
    await sync();
    expect(await link()).toMatchObject({state: 'ok'});
    expect(await slots()).not.toContain(SLOT);
  });

  test('a Google that never answers is given up on', async () => {
    await connect();
    world.standIns.broken.add('calendarSilent');
    const account = await world.context.calendar.open(
      google().state.grants[0].refreshToken,
      50,
    );
    await expect(account.listBusy({start: START, end: SLOT})).rejects.toThrow(
      'outage',
    );
  });
});

describe('events', () => {
  test('book, sync three times, cancel: one nameless event, then none, and the slot is free', async () => {
    await connect();
    const booking = await book();
    await follow(booking);
    for (let round = 0; round < 3; round++) {
      await sync();
    }
    expect(written()).toEqual([
      {
        id: expect.stringMatching(/^[0-9a-f]{64}$/),
        summary: 'Sesión en Amaina',
        status: 'confirmed',
        start: moment(SLOT),
        end: moment(SLOT + 50 * MINUTE),
        extendedProperties: {private: {writer: 'amaina'}},
      },
    ]);

    await cancel(booking);
    await follow(booking);
    expect(written()).toEqual([]);
    expect(await link()).toMatchObject({state: 'ok'});
    expect(await slots()).toContain(SLOT);
  });

  test('a cancellation that reaches Google before its booking leaves no event', async () => {
    await connect();
    const booking = await paying.book(await world.patient(), sara, SLOT);
    await follow(
      booking,
      interrupting('putEvent', put => cancel(booking).then(put)),
    );
    expect(written()).toEqual([]);
  });

  test('a revoked token sets the error, keeps known busy time and stops no booking; reconnecting catches up', async () => {
    beBusyAt(SLOT + DAY);
    await connect();
    const cancelled = await book(SLOT + HOUR);
    google().revoke(sara.email);
    world.clock.now += HOUR;

    const booking = await book();
    await cancel(cancelled);
    await sync();
    expect(await paying.booking(booking)).toMatchObject({
      status: 'confirmed',
    });
    expect(await link()).toMatchObject({
      state: 'error',
      failure: {problem: 'accessLost'},
    });
    expect(await slots()).not.toContain(SLOT + DAY);

    await connect();
    expect(await link()).toMatchObject({state: 'ok', failure: null});
    expect(written()).toMatchObject([{start: moment(SLOT)}]);
  });
});

test('a moved session keeps its one event, at the new time', async () => {
  await connect();
  const session = await book();
  await continuingIn(world).move(session.patient, session, SLOT + DAY);
  await follow(session);
  expect(written().map(({start}) => Date.parse(start.dateTime))).toEqual([
    SLOT + DAY,
  ]);
});

test('two syncs that both find no calendar of ours leave one', async () => {
  await connect();
  await book();
  const {state} = google();
  const ours = () => state.calendars.filter(({id}) => id !== sara.email);
  state.calendars = state.calendars.filter(({id}) => id === sara.email);
  await Promise.all([1, 2].map(() => world.call(syncCalendar, sara)));

  expect(ours().map(({id}) => id)).toEqual([(await link()).externalCalendarId]);
  expect(written()).toHaveLength(1);
});
