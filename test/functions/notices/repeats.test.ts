import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {noticesAbout} from '../../../functions/src/notices/inbox';
import {mailUnreadNotices} from '../../../functions/src/notices/mail';
import {announcePlan} from '../../../functions/src/notices/plans';
import {announceBooking} from '../../../functions/src/notices/sessions';
import {closeThread} from '../../../functions/src/messages/closeThread';
import {continuingIn} from '../../support/continuing';
import {START, worldPerTest} from '../../support/world';

/** One a day at 10:00 in Bogotá, from 11 February. */
const slot = index => START + (10 + index) * DAY + 3 * HOUR;

const world = worldPerTest();
const care = continuingIn(world);
let ana, sara, session;
beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  session = await sessionAt(slot(0));
});

const sessionAt = async startAt => ({
  bookingId: (await world.session(ana, sara, startAt)).id,
});
const announce = () => announceBooking.run(world.context, session.bookingId);
async function wait(minutes) {
  await mailUnreadNotices.run(world.context);
  world.clock.now += minutes * MINUTE;
  await mailUnreadNotices.run(world.context);
}
const noticesOf = async ({id}) =>
  (await world.list('notifications'))
    .filter(({userId, kind}) => userId === id && kind !== 'booked')
    .map(({kind, params, read}) => [
      kind,
      params.startAt,
      read ? 'read' : 'unread',
    ]);
const mailTo = ({email}) =>
  world.standIns.mail.state.inbox
    .filter(({to, text}) => to === email && !text.includes('AM-2027'))
    .map(({text}) => text.match(/\d+ de febrero/)?.[0]);

test('a session takes five proposals, in a closed conversation too, with one notice and one e-mail an hour', async () => {
  await world.call(closeThread, ana, {therapistId: sara.id});
  for (const turn of [1, 2, 3, 4, 5]) {
    await care.proposeTime(sara, session, slot(turn));
    await Promise.all([announce(), announce()]);
    await wait(1);
  }
  await expect(care.proposeTime(sara, session, slot(6))).rejects.toThrow(
    'tooManyProposalsOfSession',
  );

  expect(await noticesOf(ana)).toEqual([['timeProposed', slot(5), 'unread']]);
  expect(mailTo(ana)).toEqual(['12 de febrero']);
  await wait(60);
  expect(mailTo(ana)).toEqual(['12 de febrero', '16 de febrero']);
});

test('neither withdrawing nor a move starts the count again, or adds a notice', async () => {
  for (const turn of [1, 2, 3, 4, 5]) {
    await care.proposeTime(sara, session, slot(1));
    await announce();
    expect(await noticesOf(ana)).toContainEqual([
      'timeProposed',
      slot(1),
      'unread',
    ]);
    await care.withdraw(sara, session);
    await announce();
    world.clock.now += MINUTE;
    await care.move(ana, session, slot(1 + turn));
    await announce();
  }

  await expect(care.proposeTime(sara, session, slot(1))).rejects.toThrow(
    'tooManyProposalsOfSession',
  );
  expect(await noticesOf(ana)).toHaveLength(3);
  expect(await noticesOf(sara)).toEqual([['moved', slot(6), 'unread']]);
});

test('a pair takes fifteen proposed times in a week, even sent at once', async () => {
  const others = [await sessionAt(slot(1)), await sessionAt(slot(2))];
  await world.context.db
    .doc(`bookings/${session.bookingId}`)
    .update({proposedAt: Array(14).fill(START)});
  const proposeBoth = async () =>
    (
      await Promise.allSettled(
        others.map((other, index) =>
          care.proposeTime(sara, other, slot(3 + index)),
        ),
      )
    ).flatMap(({reason}) => reason?.code ?? []);

  expect(await proposeBoth()).toEqual(['tooManyProposals']);
  world.clock.now += 7 * DAY;
  expect(await proposeBoth()).toEqual([]);
});

test('a pair takes eight proposed plans in a week, which share a notice', async () => {
  for (let turn = 1; turn <= 8; turn++) {
    const plan = await care.propose(sara, ana, slot(0) + turn * HOUR);
    await announcePlan.run(world.context, plan.planId);
    await wait(1);
    if (turn < 8) {
      await care.end(sara, plan);
      await announcePlan.run(world.context, plan.planId);
    }
  }
  await expect(care.propose(sara, ana, slot(1))).rejects.toThrow(
    'tooManyPlanProposals',
  );

  // A trigger of an earlier plan can come last.
  for (const {id} of await world.list('carePlans')) {
    await announcePlan.run(world.context, id);
  }
  await wait(60);
  expect(await noticesOf(ana)).toEqual([
    ['planLapsed', slot(0) + 7 * HOUR, 'unread'],
    ['planProposed', slot(0) + 8 * HOUR, 'unread'],
  ]);
  expect(mailTo(ana)).toHaveLength(2);

  world.clock.now = START + 7 * DAY;
  await care.propose(sara, ana, slot(1));
});

test('skipped weeks share a notice, which names the latest', async () => {
  const plan = await care.agree(sara, ana, slot(1));
  for (const at of [...plan.starts].reverse()) {
    world.clock.now += MINUTE;
    await care.skip(sara, plan, at);
    await announcePlan.run(world.context, plan.planId);
  }

  expect(await noticesOf(ana)).toEqual([['planSkipped', slot(1), 'unread']]);
});

test('a notice that is renewed while it is being retired or e-mailed loses neither its ring nor its e-mail', async () => {
  const propose = async to => {
    world.clock.now += MINUTE;
    await care.proposeTime(sara, session, to);
    await announce();
  };
  await propose(slot(1));
  const earlier = await noticesAbout(
    world.context.db,
    'bookingId',
    session.bookingId,
  );
  await mailUnreadNotices.run({
    ...world.context,
    mail: {send: () => propose(slot(2))},
  });
  await earlier.retire(() => true);
  await wait(60);

  expect(await noticesOf(ana)).toEqual([['timeProposed', slot(2), 'unread']]);
  expect(mailTo(ana)).toEqual(['13 de febrero']);
});
