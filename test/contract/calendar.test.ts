import {randomBytes} from 'node:crypto';
import {DAY, HOUR} from '../../domain/core/time';
import {googleCalendar} from '../../functions/src/gateways/googleCalendar';
import {settingsUnderTest} from './underTest';

const settings = settingsUnderTest(async ({calendar}) => {
  const code = calendar.consent('contract@example.com');
  return {GOOGLE_REFRESH_TOKEN: (await google().redeem(code)).refreshToken};
});
const google = (changes = {}) => googleCalendar({...settings, ...changes});
const openAccount = () => google().open(settings.GOOGLE_REFRESH_TOKEN);

const tomorrow = Math.ceil(Date.now() / DAY) * DAY;
const range = {start: tomorrow, end: tomorrow + 45 * DAY};
const eventAt = start => ({
  id: randomBytes(32).toString('hex'),
  start,
  end: start + HOUR,
});

test('a wrong code is lost access, and a wrong client a refusal', async () => {
  await expect(google().redeem('contract')).rejects.toMatchObject({
    problem: 'accessLost',
    type: 'invalid_grant',
  });
  await expect(
    google({GOOGLE_CLIENT_SECRET: 'another'}).redeem('contract'),
  ).rejects.toMatchObject({problem: 'refused', type: 'invalid_client'});
});

test('a dead token is lost access, and can be revoked again', async () => {
  const account = await google().open('dead');
  await expect(account.listBusy(range)).rejects.toMatchObject({
    problem: 'accessLost',
  });
  await expect(google().revoke('dead')).resolves.toBeUndefined();
});

test('a calendar that the account does not have lists as null', async () => {
  const account = await openAccount();
  const unknown = `${randomBytes(32).toString('hex')}@group.calendar.google.com`;
  expect(await account.listEvents(unknown, tomorrow)).toBeNull();
});

describe('in a calendar of our own', () => {
  let account, calendarId;
  // Google allows an account only a few new calendars at a time.
  beforeAll(async () => {
    calendarId = await (
      await openAccount()
    ).createCalendar('Amaina contract test');
  });
  beforeEach(async () => {
    account = await openAccount();
  });
  afterAll(async () => (await openAccount()).deleteCalendar(calendarId));

  const put = event => account.putEvent(calendarId, event, 'Sesión');

  test('an event is written, moved, deleted and brought back under one id', async () => {
    const first = eventAt(tomorrow + 10 * DAY);
    const moved = {...eventAt(first.end), id: first.id};
    const listed = () => account.listEvents(calendarId, first.start);
    await put(first);
    await put(moved);
    expect(await listed()).toEqual([moved]);

    await account.deleteEvent(calendarId, first.id);
    await account.deleteEvent(calendarId, first.id);
    expect(await listed()).toEqual([]);

    await put(first);
    expect(await listed()).toEqual([first]);
  });

  test('an event is listed until it ends, and is no busy time of the main calendar', async () => {
    const busy = await account.listBusy(range);
    const event = eventAt(tomorrow + DAY);
    await put(event);

    expect(
      await account.listEvents(calendarId, event.start + HOUR / 2),
    ).toContainEqual(event);
    expect(await account.listEvents(calendarId, event.end)).not.toContainEqual(
      event,
    );
    expect(await account.listBusy(range)).toEqual(busy);
  });
});
