import {DAY, HOUR} from '../../../domain/core/time';
import {rescheduleBooking} from '../../../functions/src/booking/reschedule';
import {quoteAccountClosure} from '../../../functions/src/privacy/accountClosureTerms';
import {applyAccountChanges} from '../../../functions/src/privacy/applyAccountChange';
import {closeAccount} from '../../../functions/src/privacy/closeAccount';
import {MEETING, attend} from '../../support/attending';
import {continuingIn} from '../../support/continuing';
import {payingIn} from '../../support/paying';
import {suspend} from '../../support/suspension';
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

describe('past its hour, with a later time still unanswered', () => {
  beforeEach(() => care.proposeTime(sara, session, OLD + 7 * DAY));

  test('a suspension cancels and refunds the session', async () => {
    world.clock.now = OLD + 3 * HOUR;
    await suspend(world, sara);

    expect(await pay.booking(session)).toMatchObject({
      status: 'refunded',
      cancellation: {by: 'operator'},
    });
    expect(pay.refunds()).toHaveLength(1);
  });

  test('closing the account lists it, refunds it and says so by mail', async () => {
    world.clock.now = OLD + 3 * HOUR;
    expect(await world.call(quoteAccountClosure, ana, {})).toMatchObject({
      sessions: [{id: session.bookingId, refunded: true}],
    });
    await world.call(closeAccount, ana, {forfeited: []});
    await applyAccountChanges.run(world.context);

    expect(pay.refunds()).toHaveLength(1);
    expect(await pay.isFree(sara, OLD + 7 * DAY)).toBe(true);
    expect(JSON.stringify(world.standIns.mail.state.inbox)).toContain(
      'se devuelve a tu tarjeta',
    );
  });

  test('a closing spares it if the two met after all', async () => {
    await attend(world, session.bookingId, MEETING);
    world.clock.now = OLD + 3 * HOUR;
    await world.call(closeAccount, sara, {forfeited: []});

    expect((await pay.booking(session)).status).toBe('confirmed');
    expect(pay.refunds()).toEqual([]);
  });
});
