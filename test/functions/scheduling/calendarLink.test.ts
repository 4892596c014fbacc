import {CALENDAR_SCOPES} from '../../../domain/scheduling/calendar/link';
import {DAY} from '../../../domain/core/time';
import {
  connectCalendar,
  disconnectCalendar,
} from '../../../functions/src/scheduling/calendar/connect';
import {syncCalendars} from '../../../functions/src/scheduling/calendar/sync';
import {CalendarFailure} from '../../../functions/src/core/gateways';
import {SLOT, calendarPerTest} from '../../support/calendar';
import {START, worldPerTest} from '../../support/world';

// Google fails on purpose below.
jest.mock('firebase-functions/logger');

const world = worldPerTest();
const {
  sara,
  google,
  connect,
  link,
  slots,
  written,
  beBusyAt,
  book,
  interrupting,
} = calendarPerTest(world);

describe('linking', () => {
  test('keeps the refresh token encrypted and takes a code once', async () => {
    const serverAuthCode = google().consent(sara.email);
    await world.call(connectCalendar, sara, {serverAuthCode});

    expect(await link()).toMatchObject({state: 'ok', lastSyncAt: START});
    const {encrypted} = await world.read((await link()).refreshTokenRef);
    expect(encrypted.includes(google().state.grants[0].refreshToken)).toBe(
      false,
    );
    await expect(
      world.call(connectCalendar, sara, {serverAuthCode}),
    ).rejects.toThrow('calendarNotGranted');
  });

  test('refuses a consent that withholds a scope', async () => {
    await expect(connect(sara.email, CALENDAR_SCOPES.slice(1))).rejects.toThrow(
      'calendarScopesMissing',
    );
    expect(await world.list('calendarTokens')).toEqual([]);
  });

  test('disconnecting revokes the token and undoes the sync; connecting again reuses the calendar', async () => {
    beBusyAt(SLOT + DAY);
    await connect();
    await book();
    const {externalCalendarId} = await link();
    expect(await world.call(disconnectCalendar, sara)).toEqual({
      eventsLeft: false,
    });

    expect(google().state.grants).toEqual([]);
    expect(await link()).toBeUndefined();
    expect(await world.read(`calendarTokens/${sara.id}`)).not.toHaveProperty(
      'encrypted',
    );
    expect(written()).toEqual([]);
    expect(await slots()).toContain(SLOT + DAY);

    await connect();
    expect(await link()).toMatchObject({externalCalendarId});
    expect(written()).toHaveLength(1);
  });

  test('disconnecting a revoked calendar says that its events are left', async () => {
    await connect();
    await book();
    google().revoke(sara.email);

    expect(await world.call(disconnectCalendar, sara)).toEqual({
      eventsLeft: true,
    });
    expect([await link(), written().length]).toEqual([undefined, 1]);
  });

  test('stays connected when Google cannot remove the events, or cannot revoke the token', async () => {
    await connect();
    await book();
    const failing = interrupting('deleteEvent', () =>
      Promise.reject(new CalendarFailure('outage')),
    );
    await expect(disconnectCalendar.run(failing, sara.id, {})).rejects.toThrow(
      'calendarUnreachable',
    );
    jest
      .spyOn(world.context.calendar, 'revoke')
      .mockRejectedValueOnce(new CalendarFailure('outage'));
    await expect(world.call(disconnectCalendar, sara)).rejects.toThrow(
      'calendarUnreachable',
    );
    expect(await link()).toBeDefined();
    expect(google().state.grants).toHaveLength(1);
  });

  test('a sync that a disconnection overtakes leaves no busy time behind', async () => {
    await connect();
    beBusyAt(SLOT);
    await syncCalendars.run(
      interrupting('listBusy', ask =>
        ask().finally(() => world.call(disconnectCalendar, sara)),
      ),
    );
    expect(await slots()).toContain(SLOT);
    expect(await link()).toBeUndefined();
  });
});

describe('reconnecting', () => {
  const OTHER = 'consulta@example.com';
  const granted = () => google().state.grants.map(({email}) => email);

  beforeEach(async () => {
    beBusyAt(SLOT + DAY);
    await connect();
    await book();
  });

  test('with another account moves the sessions there, and lets go of the first', async () => {
    await connect(OTHER);

    expect(written()).toEqual([]);
    expect(written(OTHER)).toHaveLength(1);
    expect(granted()).toEqual([OTHER]);
    expect(await link()).toMatchObject({state: 'ok'});
    expect(await slots()).toContain(SLOT + DAY);
  });

  test('with another account waits out an outage of the first, but not its lost access', async () => {
    const before = await link();
    jest
      .spyOn(world.context.calendar, 'revoke')
      .mockRejectedValueOnce(new CalendarFailure('outage'));
    await expect(connect(OTHER)).rejects.toThrow('calendarUnreachable');
    expect(await link()).toEqual(before);

    google().revoke(sara.email);
    await connect(OTHER);
    expect(written(OTHER)).toHaveLength(1);
  });

  test('with the same account revokes nothing, even after our calendar was deleted', async () => {
    await connect();
    google().state.calendars = [];
    await connect();

    expect(granted()).toHaveLength(3);
    expect(written()).toHaveLength(1);
  });
});
