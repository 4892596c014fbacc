import {createApplicant} from '../../../dev/samples/applicants';
import {sessionStateOf} from '../../../domain/booking/proposal';
import {DAY, HOUR} from '../../../domain/core/time';
import {nextSessionOf} from '../../../domain/messages/nextSession';
import {shownStatusOf} from '../../../domain/plans/plan';
import {askToKeepTime} from '../../../functions/src/booking/proposals';
import {closeThread} from '../../../functions/src/messages/closeThread';
import {announceDecision} from '../../../functions/src/notices/decisions';
import {mailUnreadNotices} from '../../../functions/src/notices/mail';
import {announcePlan} from '../../../functions/src/notices/plans';
import {
  announceBooking,
  announceRefund,
} from '../../../functions/src/notices/sessions';
import {isStillTrue} from '../../../functions/src/notices/stillTrue';
import {acceptInvitation} from '../../../functions/src/record/patients/acceptInvitation';
import {checkAvailability} from '../../../functions/src/scheduling/slots/checkAvailability';
import {
  sweepWaitingList,
  waitForHour,
} from '../../../functions/src/scheduling/slots/waitingList';
import {submitProfile} from '../../../functions/src/verification/submit';
import {continuingIn} from '../../support/continuing';
import {invite} from '../../support/invitations';
import {payingIn} from '../../support/paying';
import {approve, reinstate, reject, suspend} from '../../support/suspension';
import {START, worldPerTest} from '../../support/world';

/** Thursday at 10:00 in Bogotá. */
const SLOT = START + 3 * DAY + 3 * HOUR;

const world = worldPerTest();
const pay = payingIn(world);
const care = continuingIn(world);
let ana, sara;
beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
});

const update = (path, fields) => world.context.db.doc(path).update(fields);
const unreadOf = async ({id}) =>
  (await world.list('notifications'))
    .filter(({userId, read}) => userId === id && !read)
    .map(({kind}) => kind);

/** The subjects that someone has been sent once every notice has waited its time. */
async function mailedTo({email}) {
  world.clock.now += 6 * HOUR;
  await mailUnreadNotices.run(world.context);
  return world.standIns.mail.state.inbox
    .filter(({to}) => to === email)
    .map(({subject}) => subject);
}

async function decide(verdict, therapist) {
  await verdict(world, therapist);
  for (const {id} of await world.context.db
    .collection('auditLog')
    .listDocuments()) {
    await announceDecision.run(world.context, id);
  }
}

/** Closes Sara's hours, and returns what opens them again. */
async function closeHours() {
  const {rules} = await world.read(`availability/${sara.id}`);
  await update(`availability/${sara.id}`, {rules: []});
  return () => update(`availability/${sara.id}`, {rules});
}

test('a rejection leaves the tray on sending again, and only the approval is mailed', async () => {
  const olga = await createApplicant(world.context, {
    displayName: 'Olga Serna',
  });
  await decide(reject, olga);
  expect(await unreadOf(olga)).toEqual(['profileRejected']);

  const {draft} = await world.read(`therapistProfiles/${olga.id}`);
  await world.call(submitProfile, olga, draft);
  expect(await unreadOf(olga)).toEqual([]);

  await decide(approve, olga);
  expect(await mailedTo(olga)).toEqual(['Verificamos tus credenciales']);
});

test('a suspension that was lifted is not mailed', async () => {
  await decide(suspend, sara);
  await decide(reinstate, sara);
  expect(await mailedTo(sara)).toEqual(['Tu perfil vuelve a mostrarse']);
});

/** Each sends its notice, and returns its reader and what overtakes it. */
const OVERTAKEN = {
  async lowAvailability() {
    const reopen = await closeHours();
    await checkAvailability.run(world.context);
    return [sara, reopen];
  },
  async hourOpened() {
    const reopen = await closeHours();
    await world.call(waitForHour, ana, {therapistId: sara.id, waiting: true});
    await reopen();
    world.clock.now += HOUR;
    await sweepWaitingList.run(world.context);
    return [ana, () => suspend(world, sara)];
  },
  async invitationAccepted() {
    await world.call(acceptInvitation, ana, {code: await invite(world, sara)});
    return [sara, () => world.call(closeThread, ana, {therapistId: sara.id})];
  },
  async refundFailed() {
    const {id} = await world.session(ana, sara, SLOT);
    const refund = (status, attempt) =>
      update(`payments/${id}`, {refund: {status, attempt}});
    await refund('failed', 1);
    await announceRefund.run(world.context, id);
    return [ana, () => refund('succeeded', 2)];
  },
  async planProposed() {
    await world.session(ana, sara, START + 2 * HOUR);
    const plan = await care.propose(sara, ana, SLOT);
    await announcePlan.run(world.context, plan.planId);
    return [ana, () => care.accept(ana, plan)];
  },
};

test.each(Object.entries(OVERTAKEN))(
  '%s is not mailed once it is overtaken, though no trigger has run',
  async (kind, send) => {
    const [reader, overtake] = await send();
    expect(await unreadOf(reader)).toEqual([kind]);
    const [notice] = await world.list('notifications');
    expect(await isStillTrue(world.context, notice)).toBe(true);

    await overtake();
    expect(await mailedTo(reader)).toEqual([]);
    expect(await unreadOf(reader)).toEqual([]);
  },
);

test('skipping a plan’s last date, with no room for another, says that it ended', async () => {
  await world.session(ana, sara, START + 2 * HOUR);
  const plan = await care.agree(sara, ana, SLOT, {sessions: 2});
  await closeHours();
  const told = [];
  for (const at of plan.starts) {
    world.clock.now += 1;
    await care.skip(sara, plan, at);
    await announcePlan.run(world.context, plan.planId);
    told.push([shownStatusOf(await care.plan(plan)), ...(await unreadOf(ana))]);
  }

  expect(told).toEqual([
    ['active', 'planSkipped'],
    ['ended', 'planLastSkipped'],
  ]);
  expect(await mailedTo(ana)).toEqual(['Un plan terminó']);
});

describe('a proposed time', () => {
  let session;
  const announce = () => announceBooking.run(world.context, session.bookingId);
  const askToKeep = () =>
    world.call(askToKeepTime, ana, session).then(announce);

  beforeEach(async () => {
    session = {bookingId: (await world.session(ana, sara, SLOT)).id};
    await care.proposeTime(sara, session, SLOT + DAY);
    await announce();
  });

  test('can be answered by asking to keep the old one, which rings once and gives up nothing', async () => {
    await askToKeep();
    await mailedTo(sara);
    await askToKeep();
    expect(await unreadOf(ana)).toEqual(['booked']);
    expect((await mailedTo(sara)).sort()).toEqual([
      'Sesión reservada',
      'Te piden mantener una hora',
    ]);
    expect(await pay.isFree(sara, SLOT + DAY)).toBe(false);

    await care.withdraw(sara, session);
    await announce();
    expect([await unreadOf(ana), await unreadOf(sara)]).toEqual([
      ['booked', 'timeKept'],
      ['booked'],
    ]);
  });

  test('leaves its session awaiting a time once the old one has passed', async () => {
    const booking = await pay.booking(session);
    expect(
      [SLOT, SLOT + HOUR, SLOT + DAY].map(at => sessionStateOf(booking, at)),
    ).toEqual(['confirmed', 'awaitingTime', 'over']);
    const [thread] = await world.list('threads');
    expect([SLOT, SLOT + HOUR].map(at => nextSessionOf(thread, at))).toEqual([
      SLOT,
      null,
    ]);

    world.clock.now = SLOT;
    await expect(askToKeep()).rejects.toThrow('sessionChanged');
  });
});
