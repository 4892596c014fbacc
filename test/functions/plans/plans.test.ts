import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {cancelFutureSessions} from '../../../functions/src/plans/endPlans';
import {onBookingEnd} from '../../../functions/src/booking/onBookingEnd';
import {announcePlan} from '../../../functions/src/notices/plans';
import {advancePlans} from '../../../functions/src/plans/advancePlans';
import {proposePlan} from '../../../functions/src/plans/proposePlan';
import {MEETING, attend} from '../../support/attending';
import {continuingIn} from '../../support/continuing';
import {payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

/** Thursdays at 10:00 in Bogotá. */
const week = index => START + 3 * DAY + 3 * HOUR + index * 7 * DAY;
const AGREED = 9_000_000;

const world = worldPerTest();
const pay = payingIn(world);
const care = continuingIn(world);
let ana, sara;
beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  await world.session(ana, sara, START + 2 * HOUR);
});

const agree = () => care.agree(sara, ana, week(0), {priceMinor: AGREED});
const statesOf = async plan =>
  (await care.plan(plan)).hours.map(({state}) => state);
const freeWeeks = async () =>
  (
    await Promise.all([0, 1, 2, 3].map(index => pay.isFree(sara, week(index))))
  ).flatMap((free, index) => (free ? index : []));
async function runJobAt(instant, {planId}) {
  world.clock.now = instant;
  await advancePlans.run(world.context);
  await Promise.all([1, 2].map(() => announcePlan.run(world.context, planId)));
}
const unreadOf = async ({id}) =>
  (await world.list('notifications'))
    .filter(({userId, read}) => userId === id && !read)
    .map(({kind}) => kind);

test('a proposal stamps the thread that counts it, so that phones fetch the change', async () => {
  const [before] = await world.list('threads');
  await care.propose(sara, ana, week(0));
  const [after] = await world.list('threads');
  expect(after.plansProposedAt).toHaveLength(1);
  expect(after.changedAt).not.toEqual(before.changedAt);
});

test('its hours are the patient’s alone, and each is charged at the agreed price', async () => {
  const plan = await agree();
  const eva = await world.patient();
  expect(await freeWeeks()).toEqual([3]);
  await expect(pay.hold(eva, sara, week(1))).rejects.toThrow('slotTaken');
  await expect(pay.hold(eva, sara, week(1), plan)).rejects.toThrow('notFound');
  await expect(pay.hold(ana, sara, week(3), plan)).rejects.toThrow(
    'planHourGone',
  );

  await pay.book(ana, sara, week(0), 'accepted', plan);
  expect(pay.intents().at(-1).amount_received).toBe(AGREED);
  expect(await statesOf(plan)).toEqual(['paid', 'reserved', 'reserved']);
  await expect(pay.hold(ana, sara, week(0), plan)).rejects.toThrow(
    'planHourPaid',
  );
});

test('a declined card or a lapsed hold does not lose the hour', async () => {
  const plan = await agree();
  await expect(pay.book(ana, sara, week(0), 'declined', plan)).rejects.toThrow(
    'cardDeclined',
  );
  await pay.hold(ana, sara, week(1), plan);
  world.clock.now += HOUR;
  await pay.sweep();
  expect(await freeWeeks()).toEqual([3]);
});

test('a proposal passes over a taken week, is made once, and must match the calendar and the price', async () => {
  const stale = await care.draft(sara, ana, week(0));
  await pay.book(await world.patient(), sara, week(1));
  const draft = await care.draft(sara, ana, week(0));
  const propose = input => world.call(proposePlan, sara, input);

  await expect(propose(stale)).rejects.toThrow('planHoursChanged');
  for (const price of [
    {priceMinor: draft.priceMinor + 1},
    {priceMinor: 1},
    {currency: 'CLP'},
  ]) {
    await expect(propose({...draft, ...price})).rejects.toThrow(
      'planPriceChanged',
    );
  }
  await Promise.all([propose(draft), propose(draft)]);
  await expect(propose({...draft, priceMinor: AGREED})).rejects.toThrow(
    'planAlreadySent',
  );
  expect(await world.list('carePlans')).toMatchObject([
    {hours: [0, 2, 3].map(index => ({at: week(index)}))},
  ]);
  await expect(pay.hold(ana, sara, week(0), draft)).rejects.toThrow(
    'planHourGone',
  );
});

test('a pair has at most four open plans, and none in a closed thread', async () => {
  for (const hour of [0, 1, 2, 3]) {
    await care.propose(sara, ana, week(0) + hour * HOUR);
  }
  const fifth = () => care.propose(sara, ana, week(0) + DAY);
  await expect(fifth()).rejects.toThrow('tooManyPlans');
  await world.context.db
    .doc(`threads/${sara.id}_${ana.id}`)
    .update({endedAt: START});
  await expect(fifth()).rejects.toThrow('planNeedsThread');
});

test('an unanswered proposal frees its hours with no job, and can no longer be accepted', async () => {
  const plan = await care.propose(sara, ana, week(0));
  await runJobAt(START, plan);
  expect(await unreadOf(ana)).toEqual(['planProposed']);

  world.clock.now = week(0) - DAY + 1;
  expect(await freeWeeks()).toEqual([0, 1, 2, 3]);
  await expect(care.accept(ana, plan)).rejects.toThrow('planClosed');
  await runJobAt(week(0) - 23 * HOUR, plan);
  expect([await unreadOf(ana), await unreadOf(sara)]).toEqual([
    [],
    ['planLapsed'],
  ]);
});

test('an hour unpaid 24 hours before is released, after a reminder', async () => {
  const plan = await agree();
  expect((await care.plan(plan)).dueAt).toBe(week(0) - 3 * DAY);
  await runJobAt(week(0) - 3 * DAY, plan);
  expect(await unreadOf(ana)).toEqual(['planPaymentDue']);

  world.clock.now = week(0) - DAY;
  expect(await freeWeeks()).toEqual([3]);
  world.clock.now += 1;
  expect(await freeWeeks()).toEqual([0, 3]);
  await expect(pay.hold(ana, sara, week(0), plan)).rejects.toThrow(
    'planHourGone',
  );

  await runJobAt(week(0) - 23 * HOUR, plan);
  expect(await statesOf(plan)).toEqual(['released', 'reserved', 'reserved']);
  expect(await unreadOf(ana)).toEqual(['planHourReleased']);
  expect(await unreadOf(sara)).toContain('planHourReleased');
});

test('a checkout begun just before the deadline keeps the hour', async () => {
  const plan = await agree();
  world.clock.now = week(0) - DAY;
  const hold = await pay.authorise(ana, sara, week(0), 'accepted', plan);
  await runJobAt(week(0) - DAY + 9 * MINUTE, plan);
  await pay.confirm(hold);
  expect(await statesOf(plan)).toEqual(['paid', 'reserved', 'reserved']);
  expect(await unreadOf(ana)).toEqual([]);
});

test('a skipped week is freed and made up at the end, once, and a card presented meanwhile is not charged', async () => {
  const plan = await agree();
  const hold = await pay.authorise(ana, sara, week(1), 'accepted', plan);
  await Promise.all([1, 2].map(() => care.skip(sara, plan, week(1))));
  await expect(pay.confirm(hold)).rejects.toThrow('planHourGone');

  expect(pay.intents().at(-1).status).toBe('canceled');
  expect(await freeWeeks()).toEqual([1]);
  expect(await statesOf(plan)).toHaveLength(4);
  await runJobAt(START, plan);
  expect(await unreadOf(ana)).toEqual(['planSkipped']);
});

test('a paid week moves, is refunded or takes place as any session, and the plan follows to its finish', async () => {
  const plan = await care.agree(sara, ana, week(0), {sessions: 2});
  const book = index => pay.book(ana, sara, week(index), 'accepted', plan);
  const [first, second] = [await book(0), await book(1)];
  await expect(care.skip(ana, plan, week(0))).rejects.toThrow('planHourPaid');
  await care.move(ana, first, week(0) + HOUR);
  await expect(book(0)).rejects.toThrow('planHourPaid');
  await pay.cancel(ana, second);
  expect(await freeWeeks()).toEqual([0, 1, 3]);

  for (const {bookingId} of [first, await book(2)]) {
    await attend(world, bookingId, MEETING);
    world.clock.now += HOUR;
    await onBookingEnd.run(world.context);
  }
  expect(await statesOf(plan)).toEqual(['done', 'skipped', 'done']);
  expect(await care.plan(plan)).toMatchObject({
    status: 'finished',
    dueAt: null,
  });
  expect((await world.read(`schedules/${sara.id}`)).reserved).toEqual({});
});

test('ending frees the unpaid hours, keeps the paid session and tells the other', async () => {
  const plan = await agree();
  const paid = await pay.book(ana, sara, week(0), 'accepted', plan);
  await care.end(ana, plan);
  await runJobAt(START, plan);

  expect(await freeWeeks()).toEqual([1, 2, 3]);
  expect(await unreadOf(sara)).toEqual(['planEnded']);
  await pay.cancel(ana, paid);
  expect(await freeWeeks()).toEqual([0, 1, 2, 3]);
});

test('a suspension or a closed account ends the plan', async () => {
  const plan = await agree();
  await pay.book(ana, sara, week(0), 'accepted', plan);
  await cancelFutureSessions(world.context, ana.id);
  expect(await statesOf(plan)).toEqual(['skipped', 'dropped', 'dropped']);
  expect(await freeWeeks()).toEqual([0, 1, 2, 3]);
});

test('the hour keeps the therapist’s wall clock, and a patient elsewhere is told when theirs moves', async () => {
  const pilar = await world.therapist({country: 'ES'});
  const neighbour = await world.patient({country: 'ES'});
  const at = time => Date.parse(`2027-${time}:00Z`);
  const plans = [];
  for (const [patient, first] of [
    [ana, at('03-18T16')],
    [neighbour, at('03-18T17')],
  ]) {
    await world.session(patient, pilar, first - 30 * DAY);
    plans.push(await care.agree(pilar, patient, first, {everyWeeks: 2}));
  }
  expect(plans[0].starts).toEqual(['03-18T16', '04-01T15', '04-15T15'].map(at));
  await expect(pay.hold(ana, pilar, at('03-18T16'), plans[0])).rejects.toThrow(
    'planHourTooFar',
  );

  for (const plan of plans) {
    await runJobAt(at('03-26T17'), plan);
  }
  expect(await unreadOf(ana)).toEqual(['planClockChange']);
  expect(await unreadOf(neighbour)).toEqual([]);
});
