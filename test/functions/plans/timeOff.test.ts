import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {sendReminders} from '../../../functions/src/notices/reminders';
import {announceBooking} from '../../../functions/src/notices/sessions';
import {acceptInvitation} from '../../../functions/src/record/patients/acceptInvitation';
import {finishTimeOff} from '../../../functions/src/plans/settleTimeOff';
import {runWithFault} from '../../stress/faults';
import {continuingIn} from '../../support/continuing';
import {overtakenBy} from '../../support/interleave';
import {invite} from '../../support/invitations';
import {peopleIn} from '../../support/people';
import {ownBookIn} from '../../support/ownBook';
import {payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

jest.mock('firebase-functions/logger');

const world = worldPerTest();
const pay = payingIn(world);
const book = ownBookIn(world);
const refused = (work, code) => expect(work).rejects.toMatchObject({code});
const care = continuingIn(world);

let elena, sara;
beforeEach(async () => {
  [elena, sara] = await Promise.all([world.patient(), world.therapist()]);
  await world.call(acceptInvitation, elena, {code: await invite(world, sara)});
});

const WEEK = {from: '2027-02-08', to: '2027-02-14'};
/** A day of February, and an hour in Bogotá. */
const at = (day, hour) => START + (day - 1) * DAY + (hour - 7) * HOUR;
const schedule = () => world.read(`schedules/${sara.id}`);

async function fillWeek() {
  const inside = await pay.book(elena, sara, at(8, 10));
  const movingIn = await pay.book(elena, sara, at(5, 12));
  await care.proposeTime(sara, movingIn, at(9, 12));
  return {
    inside,
    movingIn,
    outside: await pay.book(elena, sara, at(15, 8)),
    plan: await care.agree(sara, elena, at(10, 16)),
    offer: await book.offer(sara, elena, at(11, 9)),
    unanswered: await care.propose(sara, elena, at(12, 18)),
    held: await pay.authorise(await world.patient(), sara, at(14, 19)),
  };
}

async function expectPlansSettled({plan, offer, unanswered, held, outside}) {
  expect((await care.plan(plan)).hours).toMatchObject([
    {at: at(10, 16), state: 'skipped', skippedBy: 'therapist'},
    ...[17, 24, 31].map(day => ({at: at(day, 16), state: 'reserved'})),
  ]);
  expect((await care.plan(offer)).status).toBe('ended');
  expect((await care.plan(unanswered)).status).toBe('ended');
  expect(await pay.booking(held)).toBeUndefined();
  expect((await pay.booking(outside)).status).toBe('confirmed');
  expect((await schedule()).timeOff).toBeUndefined();
}

test('it spends none of the therapist’s hourly limits but its own', async () => {
  const week = await fillWeek();
  const request = {...WEEK, sessions: 'propose'};
  const shown = await book.preview(sara, request);
  const counted = async () =>
    (await world.context.db.collection('callCounts').get()).docs
      .filter(({id}) => !id.includes('takeTimeOff'))
      .map(counter => [counter.id, counter.get('count')]);
  const before = await counted();

  await book.takeOff(sara, request, shown);

  await expectPlansSettled(week);
  expect((await pay.booking(week.inside)).proposal).toBeDefined();
  expect(await counted()).toEqual(before);
});

test('it proposes the times that it showed, and a repeat changes nothing', async () => {
  const week = await fillWeek();
  const request = {...WEEK, sessions: 'propose'};
  const shown = await book.preview(sara, request);
  expect(shown.map(({action, startAt, to}) => [action, startAt, to])).toEqual([
    // She already has a session on the 15th, and her plan on the 17th.
    ['propose', at(8, 10), at(18, 10)],
    ['propose', at(9, 12), at(16, 12)],
    ['skip', at(10, 16), undefined],
    ['withdrawOffer', at(11, 9), undefined],
    ['withdrawPlan', at(12, 18), undefined],
  ]);

  await Promise.all([
    book.takeOff(sara, request, shown),
    book.takeOff(sara, request, shown),
  ]);
  await book.takeOff(sara, request, shown);
  expect(await pay.booking(week.inside)).toMatchObject({
    proposal: {startAt: at(18, 10)},
    proposedAt: [START],
  });
  expect((await pay.booking(week.movingIn)).proposal.startAt).toBe(at(16, 12));
  await expectPlansSettled(week);
  expect(pay.refunds()).toEqual([]);
  await care.move(elena, week.inside, at(18, 10));
  expect(await pay.isFree(sara, at(8, 10))).toBe(false);
});

test.each([1, 3, 8])(
  'the job finishes a cancelling that crashed at step %i',
  async step => {
    const week = await fillWeek();
    const outcome = await runWithFault(
      world.context,
      {kind: 'crash', step},
      context =>
        ownBookIn(peopleIn(context)).takeOff(sara, {
          ...WEEK,
          sessions: 'cancel',
        }),
    );
    expect(outcome).toBe('crashed');
    await finishTimeOff.run(world.context);
    await pay.sweep();

    expect(await pay.booking(week.inside)).toMatchObject({
      status: 'refunded',
      cancellation: {by: 'therapist'},
    });
    expect(pay.refunds()).toHaveLength(1);
    expect(await pay.booking(week.movingIn)).toMatchObject({
      status: 'confirmed',
      proposal: {withdrawn: true},
    });
    await expectPlansSettled(week);
  },
);

test('a session that the therapist has not seen stops it', async () => {
  const request = {...WEEK, sessions: 'cancel'};
  const late = overtakenBy(world, () => pay.book(elena, sara, at(8, 10)));
  await refused(ownBookIn(late).takeOff(sara, request), 'timeOffChanged');
  expect(await pay.isFree(sara, at(9, 10))).toBe(true);
});

test('a hold that saw the days open fails', async () => {
  const late = overtakenBy(world, () =>
    book.takeOff(sara, {...WEEK, sessions: 'cancel'}),
  );
  await refused(payingIn(late).hold(elena, sara, at(8, 10)), 'slotTaken');
});

test('with no time left to propose, it says that the session is cancelled', async () => {
  await pay.book(elena, sara, at(8, 10));
  expect(
    await book.preview(sara, {...WEEK, to: '2027-04-01', sessions: 'propose'}),
  ).toMatchObject([{action: 'cancel'}]);
});

test('a session that already awaits an answer is listed, and left to it', async () => {
  const request = {...WEEK, sessions: 'propose'};
  const session = await pay.book(elena, sara, at(8, 10));
  await care.proposeTime(sara, session, at(20, 10));

  expect(await book.preview(sara, request)).toMatchObject([
    {action: 'awaitAnswer', startAt: at(8, 10), to: at(20, 10)},
  ]);
  await book.takeOff(sara, request);
  expect((await pay.booking(session)).proposal.startAt).toBe(at(20, 10));
  expect((await schedule()).timeOff).toBeUndefined();
});

test('a proposal that would lapse before its session is replaced by a later time', async () => {
  const session = await pay.book(elena, sara, at(8, 10));
  await care.proposeTime(sara, session, at(3, 10));
  await book.takeOff(sara, {...WEEK, sessions: 'propose'});

  expect((await pay.booking(session)).proposal.startAt).toBe(at(15, 10));
});

describe('a session whose new time is unanswered', () => {
  const SLOT = at(8, 10);
  let session;
  async function remindedAt(instant) {
    world.clock.now = instant;
    await announceBooking.run(world.context, session.bookingId);
    await sendReminders.run(world.context);
    return (await world.list('notifications'))
      .filter(({kind, read}) => kind.startsWith('reminder') && !read)
      .map(({kind}) => kind);
  }
  beforeEach(async () => {
    session = await pay.book(elena, sara, SLOT);
    expect(await remindedAt(SLOT - DAY)).toHaveLength(2);
    await book.takeOff(sara, {...WEEK, sessions: 'propose'});
    await announceBooking.run(world.context, session.bookingId);
  });

  test('reminds nobody of its old time', async () => {
    expect(await remindedAt(SLOT - 10 * MINUTE)).toEqual([]);
  });

  test('reminds both again once it keeps that time', async () => {
    await care.withdraw(sara, session);
    expect(await remindedAt(SLOT - 10 * MINUTE)).toEqual([
      'reminderSoon',
      'reminderSoon',
    ]);
  });
});

test('patients read the note, others see the dates, and both go with the days off', async () => {
  const note = 'Vuelvo el lunes.';
  await book.takeOff(sara, {...WEEK, note, sessions: 'cancel'});
  expect((await book.bookable(elena, sara)).away).toEqual({...WEEK, note});
  expect((await book.bookable(await world.patient(), sara)).away).toEqual({
    ...WEEK,
    note: '',
  });

  await book.setHours(sara, {exceptions: [{date: WEEK.from, blocked: true}]});
  expect((await book.bookable(elena, sara)).away.to).toBe(WEEK.from);
  await book.setHours(sara, {exceptions: []});
  expect((await book.bookable(elena, sara)).away).toBeUndefined();
});
