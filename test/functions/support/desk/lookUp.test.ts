import {DAY} from '../../../../domain/core/time';
import {endpoints} from '../../../../functions/src/areas';
import {
  lookUp,
  lookUpSession,
} from '../../../../functions/src/support/desk/lookUp';
import {startCase} from '../../../../functions/src/support/desk/startCase';
import {listOwnCases} from '../../../../functions/src/support/cases/ownCases';
import {flagReply} from '../../../../functions/src/support/cases/reports';
import {deskIn, remedy} from '../../../support/desk';
import {payingIn} from '../../../support/paying';
import {START, worldPerTest} from '../../../support/world';

const world = worldPerTest();
const desk = deskIn(world);
let ana, sara, sol, payment;

const find = search => world.call(lookUp, sol, {search});

beforeEach(async () => {
  [ana, sara, sol] = await Promise.all([
    world.patient(),
    world.therapist(),
    world.account('support'),
  ]);
  payment = await desk.endedSession(ana, sara, START - 20 * DAY);
});

test('a receipt or a whole address finds its session or account, and every look-up is logged', async () => {
  await world.call(flagReply, ana, {replyId: 'r', reason: 'untrue', text: ''});

  expect(await find(' am 2027/1 ')).toMatchObject({
    session: {payment: {receiptNumber: 'AM-2027-000001'}},
    people: {patient: {email: ana.email}, therapist: {email: sara.email}},
  });
  expect(await find(ana.email.toUpperCase())).toMatchObject({
    person: {id: ana.id, accountStatus: 'active'},
    sessions: [{id: payment.id}],
    // It would tell whose the flagged reply is.
    cases: [],
  });
  expect((await find(sara.email)).payouts).toEqual({
    transfers: [],
    accountProblem: 'missing',
  });
  await world.call(lookUpSession, sol, {bookingId: payment.id});
  for (const nobody of ['nadie@example.com', sol.email, 'AM-2027-2']) {
    expect(await find(nobody)).toBeNull();
  }
  await expect(find('Elena Paz')).rejects.toThrow('invalidInput');

  const log = await world.list('auditLog');
  expect(
    log.map(entry => `${entry.details.by} ${entry.subjectId}`).sort(),
  ).toEqual(
    [
      `receipt ${ana.id}`,
      `email ${ana.id}`,
      `email ${sara.id}`,
      `session ${ana.id}`,
      'email nobody',
      'email nobody',
      'receipt nobody',
    ].sort(),
  );
  expect(JSON.stringify(log)).not.toContain('@');
});

test('recent flagged replies hide no earlier case', async () => {
  const {id} = await world.session(ana, sara, START + DAY);
  const caseId = await desk.report(ana, {bookingId: id});
  world.clock.now += 1;
  await Promise.all(
    [...'abcdefghij'].map(replyId =>
      world.call(flagReply, ana, {replyId, reason: 'untrue', text: ''}),
    ),
  );

  expect((await find(ana.email)).cases).toMatchObject([{id: caseId}]);
});

test('staff open one case on what they found, and refund a session that is too old to report', async () => {
  const request = {
    requestId: 'request',
    personId: ana.id,
    bookingId: payment.id,
  };
  const {caseId} = await world.call(startCase, sol, request);
  await world.call(startCase, sol, request);
  expect(await world.list('supportCases')).toMatchObject([
    {kind: 'review', aboutId: sara.id, takenBy: {id: sol.id}},
  ]);
  expect(await world.call(listOwnCases, ana, {count: 5})).toEqual([]);

  await desk.decide(sol, caseId, {
    remedy: remedy({refundMinor: 1_000_000}),
    reply: 'Te devolvemos una parte.',
  });
  expect(payingIn(world).refunds()).toMatchObject([{amount: 1_000_000}]);
  expect(await world.call(listOwnCases, ana, {count: 5})).toMatchObject([
    {id: caseId},
  ]);
});

test('support can make no call but those of the desk and Health', () => {
  expect(
    endpoints
      .filter(({call}) => call.roles.includes('support'))
      .map(({call}) => call.name)
      .sort(),
  ).toEqual([
    'decideCase',
    'findOpenCases',
    'giveCaseBack',
    'listCases',
    'listWeeks',
    'lookUp',
    'lookUpSession',
    'readCase',
    'readHealth',
    'replyToCase',
    'startCase',
    'takeCase',
  ]);
});
