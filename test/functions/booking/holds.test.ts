import {DAY, HOUR, MINUTE, SECOND} from '../../../domain/core/time';
import {createHold, releaseHold} from '../../../functions/src/booking/holds';
import {payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
const pay = payingIn(world);
/** 08:00 in Bogotá. */
const SLOT = START + 2 * DAY + HOUR;
let ana, ben, sara;

beforeEach(async () => {
  [ana, ben, sara] = await Promise.all([
    world.patient(),
    world.patient(),
    world.therapist(),
  ]);
});

test('of ten holds at once on one slot, one wins and nine hear that it is taken', async () => {
  const rivals = await Promise.all(
    Array.from({length: 10}, () => world.patient()),
  );
  const outcomes = await Promise.allSettled(
    rivals.map(rival => pay.hold(rival, sara, SLOT)),
  );

  expect(outcomes.map(({reason}) => reason?.code ?? 'held').sort()).toEqual([
    'held',
    ...Array(9).fill('slotTaken'),
  ]);
  const [booking, ...others] = await world.list('bookings');
  expect(others).toEqual([]);
  expect(await world.read(`holds/${sara.id}_${SLOT}`)).toMatchObject({
    bookingId: booking.id,
    expiresAt: START + 10 * MINUTE,
  });
});

test('with 08:00 booked and the window moved to 07:30, neither 07:30 nor 08:30 can be held', async () => {
  await pay.book(ana, sara, SLOT);
  await world.context.db
    .doc(`availability/${sara.id}`)
    .update({rules: [{weekday: 3, startMinute: 450, endMinute: 720}]});

  await expect(pay.hold(ben, sara, SLOT - 30 * MINUTE)).rejects.toThrow(
    'slotTaken',
  );
  await expect(pay.hold(ben, sara, SLOT + 30 * MINUTE)).rejects.toThrow(
    'slotTaken',
  );
  await pay.hold(ben, sara, SLOT + 90 * MINUTE);
});

test('a hold abandoned at 12:00 is free at 12:10:01 with no job having run, and its clean-up spares the next hold', async () => {
  const abandoned = await pay.hold(ana, sara, SLOT);
  world.clock.now += 10 * MINUTE;
  expect(await pay.isFree(sara, SLOT)).toBe(false);
  world.clock.now += SECOND;
  expect(await pay.isFree(sara, SLOT)).toBe(true);

  const {bookingId} = await pay.hold(ben, sara, SLOT);
  await pay.sweep();
  expect(await pay.booking(abandoned)).toBeUndefined();
  expect(await pay.payment(abandoned)).toBeUndefined();
  expect(await world.list('holds')).toMatchObject([{bookingId}]);
  expect(await pay.isFree(sara, SLOT)).toBe(false);
});

test('a patient has one hold: asking again adds no time, and other slots replace it', async () => {
  const {bookingId, expiresAt} = await pay.hold(ana, sara, SLOT);
  world.clock.now += MINUTE;
  expect(await pay.hold(ana, sara, SLOT)).toMatchObject({bookingId, expiresAt});

  const other = await world.therapist();
  await Promise.all([
    pay.hold(ana, sara, SLOT + HOUR),
    pay.hold(ana, other, SLOT),
  ]);
  expect(await world.list('holds')).toHaveLength(1);
  expect(await pay.isFree(sara, SLOT)).toBe(true);
});

test('only its patient can release or pay a hold, and a released one cannot be charged', async () => {
  const hold = await pay.hold(ana, sara, SLOT);
  const secret = await pay.start(hold);
  const {bookingId} = hold;

  await expect(world.call(releaseHold, ben, {bookingId})).rejects.toMatchObject(
    {code: 'notFound'},
  );
  await expect(pay.start({bookingId, patient: ben})).rejects.toThrow(
    'holdExpired',
  );
  expect(await pay.isFree(sara, SLOT)).toBe(false);

  await world.call(releaseHold, ana, {bookingId});
  await pay.present(secret);
  expect(await pay.isFree(sara, SLOT)).toBe(true);
  expect(pay.intents()).toMatchObject([{status: 'canceled'}]);
});

test('a hold needs the consents, a listed therapist and an offered hour that the patient has free', async () => {
  const undecided = await world.patient({consents: ['healthData']});
  await pay.book(ana, await world.therapist(), SLOT);

  await expect(pay.hold(undecided, sara, SLOT)).rejects.toThrow(
    'consentMissing',
  );
  await expect(
    pay.hold(ben, await world.account('therapist'), SLOT),
  ).rejects.toThrow('therapistUnavailable');
  await expect(pay.hold(ana, sara, SLOT)).rejects.toThrow('ownSessionOverlaps');
  await expect(pay.hold(ben, sara, SLOT - 3 * DAY)).rejects.toThrow('tooSoon');
  for (const startAt of [SLOT + MINUTE, SLOT + 30 * DAY]) {
    await expect(pay.hold(ben, sara, startAt)).rejects.toThrow('slotTaken');
  }
  await expect(
    world.call(createHold, ben, {
      therapistId: sara.id,
      startAt: SLOT,
      priceMinor: 1,
    }),
  ).rejects.toThrow('invalidInput');
});

test('busy time from the calendar blocks a hold, and outlives booking and cancelling', async () => {
  const external = {busy: [{start: SLOT, end: SLOT + HOUR}], checkedAt: START};
  await world.context.db.doc(`schedules/${sara.id}`).set({taken: [], external});

  await expect(pay.hold(ana, sara, SLOT)).rejects.toThrow('slotTaken');
  await pay.cancel(ana, await pay.book(ana, sara, SLOT + HOUR));
  expect(await world.read(`schedules/${sara.id}`)).toEqual({
    taken: [],
    external,
  });
});

test('a hold that never reached a card can be released, and released again', async () => {
  const {bookingId} = await pay.hold(ana, sara, SLOT);

  await world.call(releaseHold, ana, {bookingId});
  await world.call(releaseHold, ana, {bookingId});

  expect(await pay.isFree(sara, SLOT)).toBe(true);
});
