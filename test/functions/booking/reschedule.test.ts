import {weekly} from '../../../dev/samples/therapists';
import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {onBookingEnd} from '../../../functions/src/booking/onBookingEnd';
import {
  listNewTimes,
  rescheduleBooking,
} from '../../../functions/src/booking/reschedule';
import {sendReminders} from '../../../functions/src/notices/reminders';
import {announceBooking} from '../../../functions/src/notices/sessions';
import {MEETING, THERAPISTS_WAIT, attend} from '../../support/attending';
import {continuingIn} from '../../support/continuing';
import {payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

/** Wednesday at 10:00 in Bogotá, and Friday. */
const OLD = START + 2 * DAY + 3 * HOUR;
const NEW = OLD + 2 * DAY;

const world = worldPerTest();
const pay = payingIn(world);
const care = continuingIn(world);
let ana, sara, session;
beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  session = await pay.book(ana, sara, OLD);
});

const free = () => Promise.all([OLD, NEW].map(at => pay.isFree(sara, at)));
const visit = stay => attend(world, session.bookingId, stay);
async function statusAfterJobAt(instant) {
  world.clock.now = instant;
  await onBookingEnd.run(world.context);
  return (await pay.booking(session)).status;
}
async function unreadOf({id}) {
  await announceBooking.run(world.context, session.bookingId);
  return (await world.list('notifications'))
    .filter(({userId, read}) => userId === id && !read)
    .map(({kind, params}) => [kind, params.startAt]);
}

describe('a patient’s move', () => {
  test('trades the slots with no new charge, however often it is sent', async () => {
    const input = {bookingId: session.bookingId, from: OLD, to: NEW};
    await Promise.all(
      [1, 2, 3].map(() => world.call(rescheduleBooking, ana, input)),
    );

    expect(await free()).toEqual([true, false]);
    expect(await pay.booking(session)).toMatchObject({
      startAt: NEW,
      move: {from: OLD, count: 1},
    });
    expect([pay.intents().length, pay.refunds().length]).toEqual([1, 0]);

    await care.move(ana, session, NEW + HOUR);
    await expect(world.call(rescheduleBooking, ana, input)).rejects.toThrow(
      'sessionChanged',
    );
  });

  test('keeps the old slot when the new one is lost, and of rivals one wins', async () => {
    const eva = await world.patient();
    const hers = await pay.book(eva, sara, OLD + HOUR);
    const outcomes = await Promise.allSettled([
      care.move(ana, session, NEW),
      care.move(eva, hers, NEW),
    ]);

    expect(outcomes.map(({reason}) => reason?.code).sort()).toEqual([
      'slotTaken',
      undefined,
    ]);
    const loser = outcomes[0].reason ? session : hers;
    expect((await pay.booking(loser)).startAt).toBe(loser.startAt);
    expect(await pay.isFree(sara, loser.startAt)).toBe(false);
  });

  test('is allowed 24 hours before, and not a millisecond later', async () => {
    world.clock.now = OLD - DAY + 1;
    await expect(care.move(ana, session, NEW)).rejects.toThrow('tooLateToMove');
    world.clock.now = OLD - DAY;
    await care.move(ana, session, NEW);
    expect(await free()).toEqual([true, false]);
  });

  test('may overlap its own old time, but not another session of theirs', async () => {
    await pay.book(ana, await world.therapist(), NEW);
    await expect(care.move(ana, session, NEW)).rejects.toThrow(
      'ownSessionOverlaps',
    );
    await world.context.db
      .doc(`availability/${sara.id}`)
      .update({rules: weekly([3], 10.5, 11.5)});
    const {slots} = await world.call(listNewTimes, ana, {
      bookingId: session.bookingId,
    });
    await care.move(ana, session, slots[0]);
    expect((await pay.booking(session)).startAt).toBe(OLD + 30 * MINUTE);
  });

  test('takes its earnings into the new month', async () => {
    await care.move(ana, session, OLD + 26 * DAY);
    expect(await world.list('earnings')).toMatchObject([
      {month: '2027-02', sessions: 0, grossMinor: 0, upcomingMinor: 0},
      {month: '2027-03', sessions: 1, grossMinor: session.priceMinor},
    ]);
  });

  test('tells the therapist, and brings reminders of the new time only', async () => {
    world.clock.now = OLD - DAY;
    await sendReminders.run(world.context);
    expect(await unreadOf(ana)).toContainEqual(['reminderDay', OLD]);
    await care.move(ana, session, NEW);
    expect(await unreadOf(sara)).toEqual([['moved', NEW]]);

    for (const instant of [OLD - 10 * MINUTE, NEW - DAY]) {
      world.clock.now = instant;
      await sendReminders.run(world.context);
    }
    expect(await unreadOf(ana)).toEqual([['reminderDay', NEW]]);
  });
});

describe('a therapist’s proposal an hour before', () => {
  beforeEach(() => {
    world.clock.now = OLD - HOUR;
    return care.proposeTime(sara, session, NEW);
  });

  test('keeps both hours until it is accepted', async () => {
    expect(await free()).toEqual([false, false]);
    expect(await unreadOf(ana)).toContainEqual(['timeProposed', NEW]);
    await care.move(ana, session, NEW);
    expect(await free()).toEqual([true, false]);
    expect(await unreadOf(ana)).toEqual([]);
  });

  test('can be turned down for a full refund', async () => {
    expect(await pay.cancel(ana, session)).toBe(session.priceMinor);
    expect(await free()).toEqual([true, true]);
    expect(pay.refunds()).toHaveLength(1);
  });

  test('lets the patient choose another hour, which frees the proposed one', async () => {
    await care.move(ana, session, NEW + HOUR);
    expect(await free()).toEqual([true, true]);
  });

  test('can still be accepted after the old time, with attendance afresh', async () => {
    await visit(THERAPISTS_WAIT);
    expect(await statusAfterJobAt(OLD + 5 * HOUR)).toBe('confirmed');
    await care.move(ana, session, NEW);
    await statusAfterJobAt(NEW + HOUR);
    expect(pay.refunds()).toHaveLength(1);
  });

  test.each(['unanswered', 'withdrawn'])(
    'never makes a paid no-show of the patient when %s',
    async fate => {
      if (fate === 'withdrawn') {
        await care.withdraw(sara, session);
      }
      await visit(THERAPISTS_WAIT);
      expect(await statusAfterJobAt(OLD + DAY)).toBe('refunded');
      expect(await pay.isFree(sara, NEW)).toBe(true);
    },
  );

  test('once withdrawn, frees its hour and tells the patient', async () => {
    await unreadOf(ana);
    await care.withdraw(sara, session);
    expect(await free()).toEqual([false, true]);
    expect(await unreadOf(ana)).toEqual([
      ['booked', OLD],
      ['timeKept', OLD],
    ]);
  });

  test('still stands after a call too short to be the session', async () => {
    await visit(['patient', 0, 3, 0]);
    await care.move(ana, session, NEW);
    await visit(['patient', 0, 8, 0]);
    expect(await statusAfterJobAt(NEW + HOUR)).toBe('refunded');
  });

  test('counts for nothing if they meet after all', async () => {
    await visit(MEETING);
    await expect(pay.cancel(ana, session)).rejects.toThrow('tooLateToCancel');
    await expect(care.move(ana, session, NEW)).rejects.toThrow('tooLateToMove');
    expect(await statusAfterJobAt(OLD + HOUR)).toBe('completed');
    expect(await pay.isFree(sara, NEW)).toBe(true);
  });
});

describe('minimum notice', () => {
  const setNotice = noticeHours =>
    world.context.db.doc(`availability/${sara.id}`).update({noticeHours});

  test('is one hour unless set, and a checkout begun in time can finish', async () => {
    world.clock.now = NEW - HOUR + 1;
    await expect(pay.hold(ana, sara, NEW)).rejects.toThrow('tooSoon');
    world.clock.now = NEW - HOUR;
    const hold = await pay.authorise(ana, sara, NEW);
    world.clock.now += 5 * MINUTE;
    await pay.confirm(hold);
    expect((await pay.booking(hold)).status).toBe('confirmed');
  });

  test('binds a booking and a move, and not the therapist’s own proposal', async () => {
    await setNotice(48);
    const tomorrow = OLD - DAY;
    expect(await pay.isFree(sara, tomorrow)).toBe(false);
    await expect(care.move(ana, session, tomorrow)).rejects.toThrow('tooSoon');
    await care.proposeTime(sara, session, tomorrow);
    await care.move(ana, session, tomorrow);
    expect((await pay.booking(session)).startAt).toBe(tomorrow);
  });
});
