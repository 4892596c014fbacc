import {weekly} from '../../dev/samples/therapists';
import {MINUTE} from '../../domain/core/time';
import {releaseHold} from '../../functions/src/booking/holds';
import {advancePlans} from '../../functions/src/plans/advancePlans';
import {TERMS} from '../support/savedCards';
import {ATTENDANCE} from './attendance';
import {autoPayOperations} from './autoPay';
import {ENDINGS, endThread} from './endings';
import {OUTSIDE} from './outside';
import {OWN_BOOK} from './ownBook';
import {PAYOUTS} from './payouts';
import {any, atOnce, recent, slotOf} from './picks';
import {TRIGGERS} from './triggers';
import {wantOneHourTwice} from './wantOneHourTwice';

/** Few enough for patients to fight over, on both sides of the 24-hour line, and where plans begin. */
const PLAN_HOURS = [49, 50, 51];
const HOURS_AHEAD = [2, 3, 4, 5, 6, 7, 24, 25, 26, ...PLAN_HOURS];

/** Open all day, with starts on the hour or on the half hour. */
export const allDay = shifted =>
  weekly([0, 1, 2, 3, 4, 5, 6], shifted ? 0.5 : 0, 24);

async function hold(stage, {picks: [who, whom, when]}) {
  const {pay, scene} = stage;
  const therapist = any(scene.therapists, whom);
  const held = await pay.hold(
    any(scene.patients, who),
    therapist,
    slotOf(stage, therapist, any(HOURS_AHEAD, when)),
  );
  scene.holds.push(held);
  return held;
}

async function payFor({world, pay, scene}, held, {card, coin, picks}) {
  const savedRef = (await world.read(`savedCards/${held.patient.id}`))?.card
    ?.ref;
  const saved = savedRef && {savedRef};
  const choice = any(
    [undefined, {saveUnder: TERMS}, saved, saved, saved],
    picks[2],
  );
  const secret = await pay.start(held, choice);
  if (
    secret &&
    (choice?.savedRef ||
      (await pay.present(secret, card)) === 'requires_action')
  ) {
    await pay.challenge(secret, coin);
  }
  scene.sessions.push(held);
}

async function book(stage, choices) {
  const held = await hold(stage, choices);
  await payFor(stage, held, choices);
  await stage.pay.confirm(held);
}

/** Runs on one of the latest holds or sessions, once there is one. */
const onRecent = (list, act) => async (stage, choices) => {
  const chosen = recent(stage.scene[list], choices.picks[0]);
  return chosen && act(stage, chosen, choices);
};

/** Runs on one of the sessions that still stand. */
const onStanding = act => async (stage, choices) => {
  const {docs} = await stage.world.context.db
    .collection('bookings')
    .where('status', '==', 'confirmed')
    .select()
    .get();
  const id = any(docs, choices.picks[0])?.id;
  const chosen = stage.scene.holds.find(({bookingId}) => bookingId === id);
  return chosen && act(stage, chosen, choices);
};

function newTimeFor(stage, {therapistId}, {picks}) {
  const therapist = stage.scene.therapists.find(({id}) => id === therapistId);
  return slotOf(stage, therapist, any(HOURS_AHEAD, picks[1]));
}

const MOVES = {
  move: [
    10,
    onStanding(async (stage, session, choices) => {
      const proposed = (await stage.pay.booking(session))?.proposal?.startAt;
      const to =
        (choices.coin && proposed) || newTimeFor(stage, session, choices);
      await stage.care.move(session.patient, session, to);
    }),
  ],
  proposeTime: [
    6,
    onStanding((stage, session, choices) =>
      stage.care.proposeTime(
        {id: session.therapistId},
        session,
        newTimeFor(stage, session, choices),
      ),
    ),
  ],
  withdrawProposal: [
    1,
    onStanding(({care}, session) =>
      care.withdraw({id: session.therapistId}, session),
    ),
  ],
};

async function proposePlan(stage, {picks: [who, whom, when], coin}) {
  const {care, scene} = stage;
  const patient = any(scene.patients, who);
  const therapist = any(scene.therapists, whom);
  const firstAt = slotOf(stage, therapist, any(PLAN_HOURS, when));
  const plan = {
    ...(await care.propose(therapist, patient, firstAt, therapist.planPrice)),
    patient,
    therapist,
  };
  scene.plans.push(plan);
  await (coin && care.accept(patient, plan));
  return plan;
}

async function payHour(stage, plan, at, choices) {
  const held = await stage.pay.hold(plan.patient, plan.therapist, at, plan);
  stage.scene.holds.push(held);
  await payFor(stage, held, choices);
  await stage.pay.confirm(held);
}

const PLANS = {
  proposePlan: [4, proposePlan],
  acceptPlan: [
    3,
    onRecent('plans', ({care}, plan) => care.accept(plan.patient, plan)),
  ],
  payPlanHour: [
    10,
    onRecent('plans', (stage, plan, choices) =>
      payHour(stage, plan, any(plan.starts, choices.picks[1]), choices),
    ),
  ],
  skipPlanHour: [
    3,
    onRecent('plans', ({care}, plan, {picks, coin}) =>
      care.skip(
        coin ? plan.patient : plan.therapist,
        plan,
        any(plan.starts, picks[1]),
      ),
    ),
  ],
  endPlan: [
    1,
    onRecent('plans', ({care}, plan, {coin}) =>
      care.end(coin ? plan.patient : plan.therapist, plan),
    ),
  ],
  advancePlans: [1, ({world}) => advancePlans.run(world.context)],
};

/** Pairs that chance would seldom bring together. */
const RACES = {
  wantOneHourTwice: [4, wantOneHourTwice],
  endWhileProposing: [
    1,
    (stage, choices) =>
      atOnce(proposePlan(stage, choices), endThread(stage, choices)),
  ],
};

/** Each operation with its weight. */
export const OPERATIONS = {
  ...MOVES,
  ...PLANS,
  ...autoPayOperations({proposePlan, payHour}),
  ...OWN_BOOK,
  ...OUTSIDE,
  ...ATTENDANCE,
  ...ENDINGS,
  ...TRIGGERS,
  ...RACES,
  hold: [8, hold],
  book: [30, book],
  payAndVanish: [8, onRecent('holds', payFor)],
  confirm: [6, onRecent('holds', ({pay}, held) => pay.confirm(held))],
  release: [
    5,
    onRecent('holds', async ({world}, held) => {
      await world.call(releaseHold, held.patient, {bookingId: held.bookingId});
      held.released = true;
    }),
  ],
  cancel: [
    12,
    onRecent('sessions', ({pay}, session, {coin}) =>
      pay.cancel(coin ? session.patient : {id: session.therapistId}, session),
    ),
  ],
  webhook: [
    12,
    async ({pay, world}, {picks: [pick], coin}) => {
      const event = (coin ? any : recent)(world.standIns.cards.outbox, pick);
      return event && pay.deliver(event);
    },
  ],
  // A checkout does not survive a long jump, so those are few.
  clockJump: [
    3,
    async ({world}, {picks: [pick]}) => {
      world.clock.now += any([1, 4, 4, 11, 130, 500], pick) * MINUTE;
    },
  ],
  moveHours: [
    2,
    async ({scene, world}, {picks: [pick], coin}) => {
      const therapist = any(scene.therapists, pick);
      therapist.shifted = coin;
      await world.context.db
        .doc(`availability/${therapist.id}`)
        .update({rules: allDay(coin)});
    },
  ],
  banksAnswer: [2, async ({world}) => world.standIns.cards.finishRefunds()],
  sweep: [2, ({pay}) => pay.sweep()],
  ...PAYOUTS,
};
