import {HOUR, MINUTE} from '../../../domain/core/time';
import {onBookingEnd} from '../../../functions/src/booking/onBookingEnd';
import {checkIn} from '../../../functions/src/call/checkIn';
import {MEETING, THERAPISTS_WAIT, attend} from '../../support/attending';
import {payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

jest.mock('firebase-functions/logger');

const world = worldPerTest();
const pay = payingIn(world);
const SLOT = START + 25 * HOUR;
const REFUNDED = {status: 'refunded', share: null};
const EARNED = {status: 'succeeded', share: 'owed'};

let ana, sara;
beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
});

async function bookInARow(count) {
  const sessions = [];
  while (sessions.length < count) {
    sessions.push(await pay.book(ana, sara, SLOT + sessions.length * HOUR));
  }
  return sessions;
}

async function endingAt(minute, session) {
  world.clock.now = session.startAt + minute * MINUTE;
  await Promise.all([1, 2].map(() => onBookingEnd.run(world.context)));
  const {status, share} = await pay.payment(session);
  return [(await pay.booking(session)).status, {status, share}];
}

test('a session that never met is refunded', async () => {
  const cases = Object.entries({
    'the therapist opens the room for seconds and leaves': [
      'no_show',
      ['therapist', 0, 0.1],
    ],
    'the same, and the patient comes later': [
      'refunded',
      ['therapist', 0, 0.1],
      ['patient', 2, 12],
    ],
    'they connect for seconds before the start': [
      'refunded',
      ['therapist', -5, -4.8],
      ['patient', -5, -4.8, -5],
    ],
    'they miss each other': [
      'refunded',
      ['patient', 0, 4],
      ['therapist', 6, 14],
    ],
    'the call never connects': [
      'refunded',
      ['therapist', 0, 12],
      ['patient', 1, 4],
    ],
    'both join at minute 46 for one minute': [
      'refunded',
      ['therapist', 46, 47],
      ['patient', 46, 47, 46],
    ],
  });
  const sessions = await bookInARow(cases.length);

  for (const [index, [story, [status, ...visits]]] of cases.entries()) {
    await attend(world, sessions[index].bookingId, ...visits);
    expect([story, ...(await endingAt(50, sessions[index]))]).toEqual([
      story,
      status,
      REFUNDED,
    ]);
  }
  expect(pay.refunds()).toHaveLength(cases.length);
});

test('a therapist earns by meeting or by waiting, and not before the end', async () => {
  const [met, missed] = await bookInARow(2);
  await attend(world, met.bookingId, MEETING);
  expect((await endingAt(49.99, met))[0]).toBe('confirmed');
  expect(await endingAt(50, met)).toEqual(['completed', EARNED]);

  await attend(world, missed.bookingId, THERAPISTS_WAIT);
  expect(await endingAt(50, missed)).toEqual(['no_show', EARNED]);
  expect((await pay.booking(missed)).attendance.times).toEqual({
    patient: {arrivedAt: null, totalMs: 0, waitedMs: 0},
    therapist: {
      arrivedAt: missed.startAt,
      totalMs: 10 * MINUTE,
      waitedMs: 10 * MINUTE,
    },
    connectedMs: 0,
    togetherMs: 0,
  });
});

test('a call that began late and runs over is given the time to count', async () => {
  const [session] = await bookInARow(1);
  const talk = (from, to) =>
    attend(
      world,
      session.bookingId,
      ['patient', from, to, from],
      ['therapist', from, to],
    );
  await talk(46, 51);
  expect((await endingAt(52, session))[0]).toBe('confirmed');
  await talk(52, 57);
  expect(await endingAt(57, session)).toEqual(['completed', EARNED]);
});

test('the booking is written when the call connects and when it has lasted, and by no other check-in', async () => {
  const [{bookingId, startAt}] = await bookInARow(1);
  const versions = new Set();
  for (let minute = -2; minute <= 14; minute += 2) {
    world.clock.now = startAt + minute * MINUTE;
    const connectedMs = Math.max(0, minute) * MINUTE;
    const report = {bookingId, visitId: 'one', connectedMs, present: true};
    await Promise.all([ana, sara].map(by => world.call(checkIn, by, report)));
    const stored = await world.context.db.doc(`bookings/${bookingId}`).get();
    versions.add(stored.updateTime.valueOf());
  }

  expect(versions.size).toBe(3);
  const whole = {start: startAt - 2 * MINUTE, end: startAt + 14 * MINUTE};
  expect((await world.read(`checkIns/${bookingId}`)).visits).toMatchObject([
    whole,
    whole,
  ]);
});

test('a check-in answers how long to stay and what then follows', async () => {
  const [{bookingId, startAt}] = await bookInARow(1);
  expect(await attend(world, bookingId, ['therapist', 3, 5])).toEqual({
    stayUntil: startAt + 13 * MINUTE,
    verdict: 'patientMissed',
  });
});

test('a session under way at the upgrade from version 1 ends by what that recorded', async () => {
  const cases = [
    [[0, 0, 1], 'completed', EARNED],
    [[null, 0, null], 'no_show', EARNED],
    [[0, 0, null], 'refunded', REFUNDED],
    [[46, 46, 46], 'refunded', REFUNDED],
    [[null, null, -5], 'no_show', REFUNDED],
    [[0, 0, null], 'completed', EARNED, ['patient', 20, 30, 20]],
  ];
  const sessions = await bookInARow(cases.length);

  for (const [index, [minutes, status, money, ...since]] of cases.entries()) {
    const {bookingId, startAt} = sessions[index];
    const [patientAt, therapistAt, connectedAt] = minutes.map(minute =>
      minute === null ? null : startAt + minute * MINUTE,
    );
    await world.context.db
      .doc(`bookings/${bookingId}`)
      .update({attendance: {patientAt, therapistAt, connectedAt}});
    await attend(world, bookingId, ...since);
    expect(await endingAt(54, sessions[index])).toEqual([status, money]);
  }
});
