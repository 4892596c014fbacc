import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {withdrawConsent} from '../../../functions/src/account/withdrawConsent';
import {blockPatient} from '../../../functions/src/record/patients/block';
import {advancePlans} from '../../../functions/src/plans/advancePlans';
import {closeAccount} from '../../../functions/src/privacy/closeAccount';
import {decideProfile} from '../../../functions/src/verification/review';
import {runWithFault} from '../../stress/faults';
import {continuingIn} from '../../support/continuing';
import {aroundWrites} from '../../support/interleave';
import {ownBookIn} from '../../support/ownBook';
import {payingIn} from '../../support/paying';
import {TERMS, savedCardsIn} from '../../support/savedCards';
import {START, worldPerTest} from '../../support/world';

jest.mock('firebase-functions/logger');

/** Fridays at 10:00 in Bogotá. */
const week = index => START + 4 * DAY + 3 * HOUR + index * 7 * DAY;
const before = (hours, index = 0) => week(index) - hours * HOUR;
const AGREED = 9_000_000;

const world = worldPerTest();
const pay = payingIn(world);
const care = continuingIn(world);
const cards = savedCardsIn(world);
let ana, sara, plan;
beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  await world.session(ana, sara, START + 2 * HOUR);
  plan = await care.agree(sara, ana, week(0), {
    priceMinor: AGREED,
    sessions: 12,
  });
});

async function turnOn(card?) {
  await cards.save(ana, card);
  await cards.startAutoPay(ana, plan);
}
async function runAt(instant) {
  world.clock.now = instant;
  await cards.runJob().finally(() => cards.announce(plan));
}
async function announced(card?) {
  await turnOn(card);
  await runAt(before(72));
}
const tries = () => pay.intents().filter(({amount}) => amount === AGREED);
const charges = () => tries().filter(one => one.amount_received).length;
const unread = async () =>
  (await world.list('notifications')).filter(
    ({userId, read}) => userId === ana.id && !read,
  );
const told = async () => (await unread()).map(({kind}) => kind);

test('it takes a card, an accepted plan and the present terms, and a saved card alone is never charged', async () => {
  await expect(cards.startAutoPay(ana, plan)).rejects.toThrow(
    'savedCardChanged',
  );
  await cards.save(ana);
  const offer = await ownBookIn(world).offer(sara, ana, week(0) + HOUR);
  await expect(cards.startAutoPay(ana, offer)).rejects.toThrow('planNotActive');
  await expect(
    cards.startAutoPay(ana, plan, {...TERMS, version: 0}),
  ).rejects.toThrow('consentOutdated');

  await runAt(before(72));
  await runAt(before(48));
  expect([await told(), tries()]).toEqual([['planPaymentDue'], []]);
});

test('an hour is announced, charged once under the recorded consent, and can still be cancelled for free', async () => {
  await announced('secureInPerson');
  expect(await unread()).toMatchObject([
    {kind: 'planChargeComing', params: {chargeAt: before(48)}},
  ]);
  await runAt(before(48) - 1);
  expect(tries()).toEqual([]);

  await Promise.all([runAt(before(48)), runAt(before(48))]);
  await runAt(before(47));
  const {session} = (await care.plan(plan)).hours[0];
  expect(await pay.payment(session)).toMatchObject({
    status: 'succeeded',
    autoPay: {...TERMS, grantedAt: START},
  });
  expect(await told()).toEqual([]);
  expect(await pay.cancel(ana, session)).toBe(AGREED);
  await runAt(before(46));
  expect(charges()).toBe(1);
});

test.each([
  ['declinedOnceSaved', 'planChargeFailed'],
  ['secure', 'planChargeNeedsApproval'],
])(
  'the %s card is tried once, the patient is told, and the hour waits until its deadline',
  async (card, kind) => {
    await announced(card);
    await runAt(before(48));
    await runAt(before(47));
    expect(tries()).toMatchObject([{status: 'canceled'}]);
    expect(await told()).toEqual([kind]);

    await runAt(before(24));
    expect(await pay.isFree(sara, week(0))).toBe(false);
    await pay.book(ana, sara, week(0), 'accepted', plan);
    await runAt(before(72, 1));
    expect(await told()).toEqual(['planChargeComing']);
  },
);

test('when jobs run late, a charge still comes 12 hours after its notice, or not at all', async () => {
  await turnOn();
  await runAt(before(50));
  await runAt(before(38) - 1);
  expect(charges()).toBe(0);
  await runAt(before(38));
  expect(charges()).toBe(1);

  await runAt(before(47, 1));
  await runAt(before(30, 1));
  expect(await told()).toEqual(['planPaymentDue']);

  // The job is on time, and the trigger that sends the notice is not.
  world.clock.now = before(72, 2);
  await cards.runJob();
  for (const hours of [48, 43, 41]) {
    await runAt(before(hours, 2));
  }
  expect([await told(), charges()]).toEqual([['planChargeFailed'], 1]);
});

test('an outage fails the job and delays the charge, and after six hours the patient is asked to pay', async () => {
  const {broken} = world.standIns;
  await turnOn();
  for (const [index, mendedAt] of [43, 41].entries()) {
    await runAt(before(72, index));
    broken.add('cardsDown');
    await expect(runAt(before(48, index))).rejects.toThrow(
      'paymentsUnavailable',
    );
    broken.clear();
    await runAt(before(mendedAt, index));
    expect(charges()).toBe(1);
  }
  expect(await told()).toEqual(['planChargeFailed']);
});

test('turning it off asks for payment, and turning it on again needs a new notice', async () => {
  await announced();
  await cards.endAutoPay(ana, plan);
  await runAt(before(49));
  expect(await told()).toEqual(['planPaymentDue']);

  await cards.startAutoPay(ana, plan);
  await runAt(before(49));
  await runAt(before(48));
  expect(await unread()).toMatchObject([{params: {chargeAt: before(37)}}]);
  expect(tries()).toEqual([]);
});

test('a replaced card takes over, and one saved after a removal does not', async () => {
  await announced('declinedOnceSaved');
  await cards.save(ana);
  await runAt(before(48));
  expect(charges()).toBe(1);

  await cards.remove(ana);
  await cards.save(ana);
  expect((await care.plan(plan)).autoPay).toBeNull();
});

const STOPS = {
  'turning it off': () => cards.endAutoPay(ana, plan),
  'a skip': () => care.skip(sara, plan, week(0)),
  'an ending': () => care.end(ana, plan),
  'a removed card': () => cards.remove(ana),
  'a withdrawn consent': () =>
    world.call(withdrawConsent, ana, {purpose: 'remoteCare'}),
  'a closed account': () => world.call(closeAccount, ana, {forfeited: []}),
  'a block': () => world.call(blockPatient, sara, {patientId: ana.id}),
  'a suspension': async () =>
    world.call(decideProfile, await world.account('verifier'), {
      therapistId: sara.id,
      revision: (await world.read(`therapistProfiles/${sara.id}`)).revision,
      verdict: 'suspend',
      reason: 'Quejas repetidas.',
    }),
  // These two are as a crash leaves them, after their first write.
  'time off that is not yet settled': () =>
    world.context.db.doc(`schedules/${sara.id}`).update({
      timeOff: {start: before(10), end: before(-14), sessions: 'cancel'},
    }),
  'a removal that has not yet reached the plan': () =>
    world.context.db
      .doc(`savedCards/${ana.id}`)
      .update({card: null, consent: null}),
};

/** Runs the job, and `rival` after the bank has said yes and the last checks have been read. */
async function overtakenBeforePin(rival) {
  let overtaking;
  const db = aroundWrites(world.context.db, async write => {
    if (tries().some(({status}) => status === 'requires_capture')) {
      await (overtaking ??= rival());
    }
    return write();
  });
  world.clock.now = before(48);
  await advancePlans.run({...world.context, db});
}

test.each(Object.entries(STOPS))(
  '%s cancels a charge at the last moment, and the card is not tried again',
  async (_, stop) => {
    await announced();
    await overtakenBeforePin(stop);
    await runAt(before(47));
    expect(tries()).toMatchObject([{status: 'canceled'}]);
  },
);

test('a withdrawn consent takes back the notice of a charge', async () => {
  await announced();
  await STOPS['a withdrawn consent']();
  await cards.announce(plan);
  expect(await told()).toEqual(['planPaymentDue']);
});

test('the patient’s own checkout goes first, whichever began first', async () => {
  await announced();
  await overtakenBeforePin(() =>
    pay.book(ana, sara, week(0), 'accepted', plan),
  );
  expect(tries()).toMatchObject([{status: 'canceled'}, {status: 'succeeded'}]);

  await runAt(before(72, 1));
  world.clock.now = before(48, 1);
  const other = await pay.authorise(ana, sara, week(1) + 2 * HOUR);
  await runAt(before(48, 1));
  await pay.confirm(other);
  expect(charges()).toBe(1);
  await runAt(before(48, 1) + 5 * MINUTE);
  expect(charges()).toBe(2);
});

test.each([
  ['crash', 5],
  ['lostReply', 15],
])(
  'a %s after any step charges once, with the next run %d minutes later',
  async (kind, minutes) => {
    await turnOn();
    let outcome;
    for (let index = 0; outcome !== 'done'; index++) {
      await runAt(before(72, index));
      world.clock.now = before(48, index);
      outcome = await runWithFault(
        world.context,
        {kind, step: index + 1},
        advancePlans.run,
      ).catch(({code}) => code);
      await runAt(world.clock.now + minutes * MINUTE);
      await pay.sweep();
      await runAt(world.clock.now + 5 * MINUTE);
      expect(charges()).toBe(index + 1);
    }
    expect(charges()).toBeGreaterThan(9);
    expect(tries().map(({status}) => status)).not.toContain('requires_capture');
  },
);
