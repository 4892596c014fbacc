import {weekly} from '../../../dev/samples/therapists';
import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {continuingIn} from '../../support/continuing';
import {overtakenBy} from '../../support/interleave';
import {payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

/** Thursdays at 10:00 in Bogotá. */
const week = index => START + 3 * DAY + 3 * HOUR + index * 7 * DAY;
const WANTED = week(1);

const world = worldPerTest();
const pay = payingIn(world);
const care = continuingIn(world);
let ana, sara, luis, withSara, withLuis;

// Their sessions are stored with no booking activity, as version 1 left them.
beforeEach(async () => {
  [ana, sara, luis] = await Promise.all([
    world.patient(),
    world.therapist(),
    world.therapist(),
  ]);
  withSara = {bookingId: (await world.session(ana, sara, START + 2 * DAY)).id};
  withLuis = {bookingId: (await world.session(ana, luis, START + 4 * DAY)).id};
});

const expectClash = taking =>
  expect(taking).rejects.toThrow('ownSessionOverlaps');
const reservedBy = async plan =>
  (await care.plan(plan)).hours.flatMap(({at, state}) =>
    state === 'reserved' ? at : [],
  );

/** Each prepares a way of taking the wanted hour, and gives its last step. */
const WAYS = {
  move: async (_, session) => within =>
    continuingIn(within).move(ana, session, WANTED),
  async proposal(therapist, session) {
    await care.proposeTime(therapist, session, WANTED);
    return WAYS.move(therapist, session);
  },
  async plan(therapist) {
    const plan = await care.propose(therapist, ana, week(0));
    return within => continuingIn(within).accept(ana, plan);
  },
  checkout: async therapist => within =>
    payingIn(within).book(ana, therapist, WANTED),
};

test.each([
  ['move', 'move'],
  ['move', 'plan'],
  ['proposal', 'checkout'],
  ['plan', 'move'],
  ['plan', 'plan'],
  ['checkout', 'move'],
  ['checkout', 'plan'],
])(
  'a %s loses an hour to a %s with another therapist, in a race and after it',
  async (loser, winner) => {
    const [lose, win] = await Promise.all([
      WAYS[loser](sara, withSara),
      WAYS[winner](luis, withLuis),
    ]);

    await expectClash(lose(overtakenBy(world, () => win(world))));
    await expectClash(lose(world));
    expect(
      pay.intents().filter(({status}) => status !== 'canceled'),
    ).toHaveLength(winner === 'checkout' ? 3 : 2);
  },
);

test('a hold keeps its hour from the patient’s own moves and plans, until it lapses', async () => {
  const plan = await care.propose(luis, ana, week(0));
  const hold = await pay.authorise(ana, sara, WANTED);
  await expectClash(care.accept(ana, plan));
  await care.end(ana, plan);
  await expectClash(care.move(ana, withLuis, WANTED));

  world.clock.now += 11 * MINUTE;
  await care.move(ana, withLuis, WANTED);
  await expect(pay.confirm(hold)).rejects.toThrow('holdExpired');
});

test('a lapsed hold whose card may have been charged still keeps its hour', async () => {
  const {bookingId} = await pay.authorise(ana, sara, WANTED);
  await world.context.db.doc(`payments/${bookingId}`).update({pinned: true});
  world.clock.now += 11 * MINUTE;

  await expectClash(care.move(ana, withLuis, WANTED));
});

test('twenty minutes in common are a clash, and the next hour is not', async () => {
  await world.context.db
    .doc(`availability/${luis.id}`)
    .update({rules: weekly([4], 9.5, 13)});
  await care.agree(sara, ana, week(0));

  await expectClash(care.move(ana, withLuis, WANTED - 30 * MINUTE));
  await expectClash(pay.hold(ana, luis, WANTED + 30 * MINUTE));
  await care.move(ana, withLuis, WANTED + 90 * MINUTE);
});

test('what a therapist only proposes takes none of the patient’s time, and tells them nothing of it', async () => {
  await care.propose(sara, ana, week(0));
  await pay.book(ana, luis, WANTED);
  const busy = await pay.book(ana, luis, WANTED + HOUR);

  await care.proposeTime(sara, withSara, busy.startAt);
  expect((await pay.booking(withSara)).proposal.startAt).toBe(busy.startAt);
});

test('a skipped or refunded week is made up where the patient is free too', async () => {
  const plan = await care.agree(sara, ana, week(0), {sessions: 2});
  const rival = () => care.move(ana, withLuis, week(2));
  await continuingIn(overtakenBy(world, rival)).skip(sara, plan, week(0));
  expect(await reservedBy(plan)).toEqual([week(1), week(3)]);

  await care.agree(luis, ana, week(4), {sessions: 2});
  await pay.cancel(ana, await pay.book(ana, sara, week(1), 'accepted', plan));
  expect(await reservedBy(plan)).toEqual([week(3), week(6)]);
});

test('of two plans that were stored with one hour, either can be paid for, and then not the other', async () => {
  const first = await care.agree(sara, ana, week(0));
  const second = await care.propose(luis, ana, week(0));
  await world.context.db
    .doc(`carePlans/${second.planId}`)
    .update({status: 'active', acceptedAt: START});

  await pay.book(ana, luis, WANTED, 'accepted', second);
  await expectClash(pay.hold(ana, sara, WANTED, first));
});
