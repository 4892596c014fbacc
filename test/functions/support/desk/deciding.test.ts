import {DAY} from '../../../../domain/core/time';
import {figuresOf} from '../../../../domain/payments/earnings/ledger';
import {
  CASES_A_PAGE,
  listCases,
} from '../../../../functions/src/support/desk/listCases';
import {
  giveCaseBack,
  takeCase,
} from '../../../../functions/src/support/desk/takeCase';
import {askTeamAsVisitor} from '../../../../functions/src/support/cases/askForHelp';
import {answerCase} from '../../../../functions/src/support/cases/ownCases';
import {flagReply} from '../../../../functions/src/support/cases/reports';
import {deskIn, remedy} from '../../../support/desk';
import {overtakenBy} from '../../../support/interleave';
import {payingIn} from '../../../support/paying';
import {START, worldPerTest} from '../../../support/world';

jest.mock('firebase-functions/logger');

const world = worldPerTest();
const desk = deskIn(world);
const pay = payingIn(world);
const PRICE = 12_000_000;
const SHARE = 10_200_000;
let ana, sara, sol, teo, payment, caseId;

const list = (agent, name, after = null) =>
  world.call(listCases, agent, {list: name, after});
const logged = async action =>
  (await world.list('auditLog')).filter(entry => entry.action === action);

beforeEach(async () => {
  [ana, sara, sol, teo] = await Promise.all([
    world.patient(),
    world.therapist(),
    world.account('support', {displayName: 'Sol Aguirre'}),
    world.account('support', {displayName: 'Teo Vidal'}),
  ]);
  payment = await desk.endedSession(ana, sara, START - DAY, {
    patient: 12,
    therapist: 50,
  });
  caseId = await desk.report(ana, payment);
});

test('the queue comes oldest first, a page at a time, and holds no text', async () => {
  world.clock.now += 1;
  // These share an instant, so that a page ends between equals.
  await Promise.all(
    Array.from({length: CASES_A_PAGE + 1}, (_, index) =>
      world.call(flagReply, ana, {
        replyId: `r${index}`,
        reason: 'untrue',
        text: 'sertralina',
      }),
    ),
  );
  await world.call(takeCase, sol, {caseId, holderId: null});

  const first = await list(teo, 'open');
  const second = await list(teo, 'open', first.next);
  const rows = [...first.rows, ...second.rows];
  expect(first.totals).toEqual({
    open: CASES_A_PAGE + 2,
    mine: 0,
    oldestAt: START,
  });
  expect(second.next).toBeNull();
  expect(new Set(rows.map(({id}) => id)).size).toBe(CASES_A_PAGE + 2);
  expect(rows[0]).toMatchObject({
    id: caseId,
    opener: {displayName: 'Elena Paz'},
    takenBy: {name: 'Sol Aguirre'},
  });
  expect(rows[1].opener).toBe('unnamed');
  expect(JSON.stringify(rows)).not.toMatch(/sertralina|Se cortó/);
  expect((await list(sol, 'mine')).rows).toMatchObject([{id: caseId}]);

  await desk.decide(sol, caseId);
  expect((await list(sol, 'mine')).rows).toEqual([]);
  expect((await list(teo, 'closed')).rows).toMatchObject([{id: caseId}]);
});

test('a case is taken, given back by its holder alone, and taken over only knowingly', async () => {
  const holder = async () => (await desk.read(sol, caseId)).takenBy?.id;
  const take = (agent, holderId = null) =>
    world.call(takeCase, agent, {caseId, holderId});

  await take(sol);
  await take(sol);
  await expect(take(teo)).rejects.toThrow('caseTaken');
  await world.call(giveCaseBack, teo, {caseId});
  expect(await holder()).toBe(sol.id);

  await take(teo, sol.id);
  expect(await holder()).toBe(teo.id);
  await world.call(giveCaseBack, teo, {caseId});
  expect(await holder()).toBeUndefined();
  expect(await logged('caseTaken')).toHaveLength(2);
  expect(await logged('caseGivenBack')).toHaveLength(1);
});

test('a case shows its facts and both people’s other cases, and each reading and message is logged without its text', async () => {
  const earlier = await desk.endedSession(
    await world.patient(),
    sara,
    START - 2 * DAY,
  );
  const hers = await desk.report(sara, earlier);
  await desk.reply(sol, caseId, {
    party: 'other',
    purpose: 'ask',
    text: '¿Qué pasó?',
  });
  await desk.reply(sol, caseId, {
    party: 'other',
    purpose: 'ask',
    text: '¿Qué pasó?',
  });

  expect(await desk.read(teo, caseId)).toMatchObject({
    text: 'Se cortó la llamada.',
    takenBy: {id: sol.id},
    sides: {other: {isTold: true, messages: [{text: '¿Qué pasó?'}]}},
    session: {
      booking: {
        attendance: {
          times: {
            patient: {totalMs: 12 * 60_000},
            therapist: {totalMs: 50 * 60_000},
            connectedMs: 12 * 60_000,
          },
        },
      },
      payment: {amountMinor: PRICE, openCases: [caseId]},
    },
    otherCases: [{id: hers}],
  });
  expect(await logged('caseRead')).toMatchObject([
    {actorId: teo.id, subjectId: ana.id, details: {caseId}},
  ]);
  expect((await logged('caseReplied')).map(({details}) => details)).toEqual([
    {caseId, party: 'other', purpose: 'ask'},
  ]);
});

test('a visitor’s case names no account, and leads to the case that it carries on', async () => {
  const ask = (messageId, more = {}) =>
    world.call(askTeamAsVisitor, null, {
      secret: 'a'.repeat(64),
      messageId,
      reason: 'access',
      text: `Soy ${ana.email}`,
      ...more,
    });
  const first = await ask('first');
  await desk.decide(sol, first.caseId);
  const second = await ask('second', {followsId: first.caseId});

  expect(await desk.read(sol, second.caseId)).toMatchObject({
    sides: {opener: {who: 'visitor', canWrite: true}},
    otherCases: [{id: first.caseId}],
  });
});

test('a decision needs a reason, refunds a part, can keep the therapist whole, and may be repeated', async () => {
  const decision = {
    remedy: remedy({refundMinor: PRICE / 2, coverMinor: SHARE / 2}),
  };
  await expect(
    desk.decide(sol, caseId, {...decision, reason: ' \u200b'}),
  ).rejects.toThrow('invalidInput');
  await expect(
    desk.decide(sol, caseId, {remedy: remedy({refundMinor: PRICE + 1})}),
  ).rejects.toThrow('paymentChanged');

  await desk.decide(sol, caseId, decision);
  await desk.decide(sol, caseId, decision);
  await expect(desk.decide(sol, caseId)).rejects.toThrow('caseClosed');

  expect(pay.refunds()).toMatchObject([{amount: PRICE / 2}]);
  expect(figuresOf(await pay.payment(payment)).netMinor).toBe(SHARE);
  expect(await desk.read(teo, caseId)).toMatchObject({
    decidedBy: {name: 'Sol Aguirre'},
    note: 'La llamada duró poco.',
  });
  expect((await logged('caseDecided')).map(({details}) => details)).toEqual([
    {caseId, paymentId: payment.id, ...decision},
  ]);
});

test('of two who decide at once, one decides and the other is told so', async () => {
  const slow = deskIn(
    overtakenBy(world, () =>
      desk.decide(teo, caseId, {remedy: remedy({refundMinor: PRICE / 4})}),
    ),
  );

  await expect(
    slow.decide(sol, caseId, {remedy: remedy({refundMinor: PRICE})}),
  ).rejects.toThrow('caseClosed');
  expect(pay.refunds()).toMatchObject([{amount: PRICE / 4}]);
  expect(await logged('caseDecided')).toMatchObject([{actorId: teo.id}]);
});

test('no decision passes over a message that has come since the case was read', async () => {
  await world.call(answerCase, ana, {
    caseId,
    messageId: 'more',
    text: 'Y otra cosa.',
  });

  await expect(desk.decide(sol, caseId)).rejects.toThrow('caseChanged');
  await desk.decide(sol, caseId, {seenMessages: 1});
  expect((await desk.read(sol, caseId)).status).toBe('closed');
});

test('a refund that is decided and never sent is sent by the sweep', async () => {
  jest
    .spyOn(world.context.cards, 'refund')
    .mockRejectedValueOnce(new Error('down'));
  await desk.decide(sol, caseId, {remedy: remedy({refundMinor: PRICE})});
  expect(pay.refunds()).toEqual([]);

  await pay.sweep();
  expect(pay.refunds()).toMatchObject([{amount: PRICE}]);
  expect((await pay.payment(payment)).status).toBe('refunded');
});
