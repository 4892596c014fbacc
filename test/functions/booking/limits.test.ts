import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {continuingIn} from '../../support/continuing';
import {payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

/** One a day at 10:00 in Bogotá, from Thursday. */
const slot = index => START + (3 + index) * DAY + 3 * HOUR;

const world = worldPerTest();
const pay = payingIn(world);
const care = continuingIn(world);
let ana, sara, first;
beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  first = await world.session(ana, sara, slot(0));
});

async function repeat(times, step) {
  for (let turn = 1; turn <= times; turn++) {
    await step(turn);
  }
}

/** Copies of a booking as it now stands, which cost no checkout. */
async function multiply(bookingId, copies) {
  const {db} = world.context;
  const booking = await pay.booking({bookingId});
  const batch = db.batch();
  await repeat(copies, copy => {
    const id = `${bookingId}-${copy}`;
    batch.create(db.doc(`bookings/${id}`), {...booking, id});
  });
  await batch.commit();
}

test('a sixteenth open session is refused until one has begun, and a plan’s is not', async () => {
  await multiply(first.id, 13);
  await pay.book(ana, sara, slot(1));
  await expect(pay.hold(ana, sara, slot(2))).rejects.toThrow('tooManySessions');

  await pay.book(
    ana,
    sara,
    slot(3),
    'accepted',
    await care.agree(sara, ana, slot(3)),
  );
  world.clock.now = slot(0);
  await pay.hold(ana, sara, slot(2));
});

test('twenty free cancellations stop further booking for 30 days, and never a refund', async () => {
  const kept = [
    await pay.book(ana, sara, slot(1)),
    await pay.book(ana, sara, slot(2)),
  ];
  await pay.cancel(ana, {bookingId: first.id});
  await multiply(first.id, 18);
  await pay.hold(ana, sara, slot(3));

  await pay.cancel(ana, kept[0]);
  await expect(pay.hold(ana, sara, slot(4))).rejects.toThrow(
    'tooManyCancellations',
  );
  expect(await pay.cancel(ana, kept[1])).toBe(kept[1].priceMinor);

  world.clock.now += 30 * DAY;
  await pay.hold(ana, sara, slot(30));
});

test('a cancellation that the therapist brought about counts against nobody', async () => {
  const proposed = await pay.book(ana, sara, slot(1));
  await care.proposeTime(sara, proposed, slot(2));
  await pay.cancel(ana, proposed);
  await pay.cancel(sara, {bookingId: first.id});
  await Promise.all([first.id, proposed.bookingId].map(id => multiply(id, 20)));

  expect(await pay.hold(ana, sara, slot(3))).toMatchObject({startAt: slot(3)});
});

test('a slot is held eight times in a day, by renewing or by alternating with another', async () => {
  await repeat(8, async () => {
    await pay.hold(ana, sara, slot(1));
    await pay.hold(ana, sara, slot(2));
    world.clock.now += 11 * MINUTE;
  });

  for (const startAt of [slot(2), slot(1)]) {
    await expect(pay.hold(ana, sara, startAt)).rejects.toThrow(
      'tooManyHoldsOfSlot',
    );
    expect(await pay.isFree(sara, startAt)).toBe(true);
  }
  await pay.hold(ana, sara, slot(3));
  world.clock.now = START + DAY;
  await pay.hold(ana, sara, slot(1));
});

test('a patient holds a hundred slots in a day', async () => {
  const holds = Array.from({length: 99}, (_, startAt) => ({
    therapistId: sara.id,
    startAt,
    at: START,
  }));
  await world.context.db
    .doc(`bookingActivity/${ana.id}`)
    .set({revision: 99, holds});

  await pay.hold(ana, sara, slot(1));
  await expect(pay.hold(ana, sara, slot(2))).rejects.toThrow('tooManyHolds');
});

test('a session moves six times, and after that only to answer a proposal', async () => {
  const session = {bookingId: first.id};
  await repeat(6, turn => care.move(ana, session, slot(turn)));
  await expect(care.move(ana, session, slot(7))).rejects.toThrow(
    'tooManyMoves',
  );

  await care.proposeTime(sara, session, slot(8));
  await care.move(ana, session, slot(7));
  expect(await pay.cancel(ana, session)).toBe(first.priceMinor);
});
