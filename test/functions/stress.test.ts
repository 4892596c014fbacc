import {judgedIn} from '../stress/attendance';
import {runStress} from '../stress/stress';

jest.mock('firebase-functions/logger');
// A run is 175 operations and all of their triggers.
jest.setTimeout(180_000);

test('a short stress run leaves our books and the processor’s in agreement', async () => {
  // This seed's opening holds bookings, an automatic charge and a crash, however the rest interleaves. Later a day passes, and accounts close.
  // A change to the operations or their weights needs a new seed.
  const {violations, books, outcomes} = await runStress({
    seed: 936,
    operations: 175,
    inTurn: 25,
  });

  expect(violations).toEqual([]);
  expect(books.bookings.length).toBeGreaterThan(3);
  expect(books.carePlans.length).toBeGreaterThan(0);
  expect(books.payments.some(one => one.autoPay && one.paidAt)).toBe(true);
  expect(judgedIn(books).length).toBeGreaterThan(0);
  expect(outcomes.crashed).toBeGreaterThan(0);
});

test('the stress run fails when a booking is confirmed without pinning and capturing', async () => {
  const {violations} = await runStress({
    seed: 1,
    operations: 25,
    inTurn: 25,
    without: 'pinning',
  });

  expect(violations).toContainEqual(
    expect.stringMatching(/was not charged its price once/),
  );
});
