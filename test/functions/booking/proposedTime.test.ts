import {DAY, HOUR} from '../../../domain/core/time';
import {rescheduleBooking} from '../../../functions/src/booking/reschedule';
import {continuingIn} from '../../support/continuing';
import {payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

const PROPOSED = START + 3 * HOUR;
const OLD = PROPOSED + 2 * DAY;

const world = worldPerTest();
const pay = payingIn(world);
const care = continuingIn(world);
let ana, sara, session;
beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  session = await pay.book(ana, sara, OLD);
  await care.proposeTime(sara, session, PROPOSED);
});

const accept = () =>
  world.call(rescheduleBooking, ana, {
    bookingId: session.bookingId,
    from: OLD,
    to: PROPOSED,
    asProposed: true,
  });

test('a time that the therapist proposed stays refundable until it starts', async () => {
  await care.move(ana, session, PROPOSED);

  world.clock.now = PROPOSED;
  await expect(pay.cancel(ana, session)).rejects.toThrow('tooLateToCancel');
  world.clock.now = PROPOSED - 1;
  expect(await pay.cancel(ana, session)).toBe(session.priceMinor);
});

test('it does so too if it was withdrawn just before the patient accepted', async () => {
  await care.withdraw(sara, session);
  await accept();

  expect(await pay.cancel(ana, session)).toBe(session.priceMinor);
});

test('accepting a time that another proposal has replaced moves nothing', async () => {
  await care.proposeTime(sara, session, PROPOSED + HOUR);

  await expect(accept()).rejects.toThrow('sessionChanged');
  expect((await pay.booking(session)).startAt).toBe(OLD);
});

test('moving on from it brings back the usual terms', async () => {
  await accept();
  await care.move(ana, session, PROPOSED + HOUR);

  expect(await pay.cancel(ana, session)).toBe(0);
});
