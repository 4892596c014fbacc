import {createHmac} from 'node:crypto';
import {parseSettings} from '../../../domain/core/settings';
import {HOUR, MINUTE} from '../../../domain/core/time';
import {checkIn} from '../../../functions/src/call/checkIn';
import {issueVideoToken} from '../../../functions/src/call/issueVideoToken';
import {clearRooms} from '../../../functions/src/call/rooms';
import {settingsSchema} from '../../../functions/src/core/settings';
import {iceSettings} from '../../../functions/src/call/turn';
import {START, worldPerTest} from '../../support/world';

const TURN_URLS = ['turn:relay.example:3478'];
const TURN_SECRET = 'a secret shared with coturn';
const world = worldPerTest({TURN_URLS, TURN_SECRET});
const startAt = START + HOUR;
const turnSettings = settingsSchema.pick({
  TURN_URLS: true,
  TURN_SECRET: true,
  TURN_RELAY_ONLY: true,
});

let patient, therapist, booking;
beforeEach(async () => {
  [patient, therapist] = await Promise.all([
    world.patient(),
    world.therapist(),
  ]);
  booking = await world.session(patient, therapist, startAt);
});

const atMinute = (minute, milliseconds = 0) => {
  world.clock.now = startAt + minute * MINUTE + milliseconds;
};
const tokenFor = (user, bookingId = booking.id) =>
  world.call(issueVideoToken, user, {bookingId});
const answerTo = user =>
  tokenFor(user).then(
    () => 'admitted',
    refusal => refusal.code,
  );
const checksIn = (user, connectedMs = 0) =>
  world.call(checkIn, user, {
    bookingId: booking.id,
    visitId: 'visit',
    connectedMs,
    present: true,
  });
const setStatus = status =>
  world.context.db.doc(`bookings/${booking.id}`).update({status});

test('only the booking’s two people get a video token or check in', async () => {
  atMinute(0);
  const stranger = await world.patient();

  expect(await answerTo(patient)).toBe('admitted');
  expect(await answerTo(therapist)).toBe('admitted');
  expect(await answerTo(stranger)).toBe('notFound');
  expect(await answerTo(await world.account('therapist'))).toBe('notFound');
  expect(await answerTo(await world.account('verifier'))).toBe('notAllowed');
  expect(await answerTo(undefined)).toBe('signedOut');
  await expect(checksIn(stranger)).rejects.toThrow('notFound');
});

test('a suspended therapist gets no token, even before the session is cancelled', async () => {
  atMinute(0);
  await world.context.db
    .doc(`therapistProfiles/${therapist.id}`)
    .set({status: 'suspended'}, {merge: true});
  expect(await answerTo(therapist)).toBe('suspended');
});

test('the room opens 10 minutes before and closes at minute 50, to the millisecond', async () => {
  for (const [minute, milliseconds, answer] of [
    [-10, -1, 'roomNotOpenYet'],
    [-10, 0, 'admitted'],
    [50, -1, 'admitted'],
    [50, 0, 'roomClosed'],
  ]) {
    atMinute(minute, milliseconds);
    expect(await answerTo(patient)).toBe(answer);
  }
});

test('a session that is unpaid or called off has no room and no attendance', async () => {
  atMinute(1);
  for (const status of ['held', 'cancelled', 'refunded']) {
    await setStatus(status);
    expect(await answerTo(patient)).toBe('sessionCalledOff');
    await checksIn(patient);
  }
  expect(await world.list('checkIns')).toEqual([]);
});

test('a call that connected can be rejoined for an hour after its booking is completed', async () => {
  atMinute(1);
  await checksIn(patient, 1);
  await setStatus('completed');

  atMinute(51);
  expect(await answerTo(therapist)).toBe('admitted');
  atMinute(110);
  expect(await answerTo(therapist)).toBe('roomClosed');
});

test('relay credentials are signed, expire when the room closes, and name nobody', async () => {
  atMinute(-5);
  const {roomName, issuedAt, iceServers} = await tokenFor(patient);
  const [{urls, username, credential}] = iceServers;

  expect({roomName, issuedAt, urls}).toEqual({
    roomName: booking.roomName,
    issuedAt: world.clock.now,
    urls: TURN_URLS,
  });
  expect(username.split(':')[0] * 1000).toBe(startAt + 110 * MINUTE);
  expect(username).not.toMatch(new RegExp(`${patient.id}|${booking.id}`));
  expect(credential).toBe(
    createHmac('sha1', TURN_SECRET).update(username).digest('base64'),
  );
});

test('relay addresses are read as typed, and a wrong one is named', () => {
  const read = urls =>
    parseSettings(turnSettings, {TURN_URLS: urls, TURN_SECRET});

  expect(
    read(' turn:a.example , turns:a.example:443?transport=tcp').TURN_URLS,
  ).toEqual(['turn:a.example', 'turns:a.example:443?transport=tcp']);
  for (const wrong of ['', 'a.example:3478', 'turn://a.example']) {
    expect(() => read(wrong)).toThrow('TURN_URLS');
  }
});

test('a call uses the relay wherever there is one, unless the operator says otherwise', () => {
  const policyWith = settings =>
    iceSettings(
      parseSettings(turnSettings, {TURN_SECRET, ...settings}),
      startAt,
    ).iceTransportPolicy;
  const relay = {TURN_URLS: TURN_URLS[0]};

  expect(policyWith(relay)).toBe('relay');
  expect(policyWith({...relay, TURN_RELAY_ONLY: 'false'})).toBe('all');
  expect(policyWith({TURN_URLS: 'none'})).toBe('all');
});

test('a check-in after the end counts for nothing', async () => {
  atMinute(50);
  await checksIn(therapist);
  expect(await world.list('checkIns')).toEqual([]);
});

test('signalling is deleted once its room has closed, and not before', async () => {
  atMinute(0);
  const room = `rooms/${(await tokenFor(patient)).roomName}`;
  await world.context.db.collection(`${room}/signals`).add({sealed: 'offer'});

  atMinute(109);
  await clearRooms.run(world.context);
  expect(await world.list(`${room}/signals`)).toHaveLength(1);

  atMinute(110);
  await clearRooms.run(world.context);
  expect(await world.list(`${room}/signals`)).toEqual([]);
  expect(await world.read(room)).toBeUndefined();
});
