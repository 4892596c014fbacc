import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {MOST_OPEN_FROM_VISITORS} from '../../../domain/support/cases/calls';
import {MOST_MESSAGES} from '../../../domain/support/cases/caseMessage';
import {announceCase} from '../../../functions/src/notices/cases';
import {mailUnreadNotices} from '../../../functions/src/notices/mail';
import {
  askTeam,
  askTeamAsVisitor,
  reportProblem,
} from '../../../functions/src/support/cases/askForHelp';
import {openSystemCase} from '../../../functions/src/support/cases/openCase';
import {
  answerCase,
  answerCaseAsVisitor,
  listOwnCases,
  listOwnCasesAsVisitor,
  readOwnCase,
  readOwnCaseAsVisitor,
} from '../../../functions/src/support/cases/ownCases';
import {reportPatient} from '../../../functions/src/support/cases/reports';
import {deskIn} from '../../support/desk';
import {SHORT_CALL, staffIn} from '../../support/help';
import {collectionsNaming} from '../../support/rights';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
const staff = staffIn(world);
const STARTED = START - 2 * HOUR;
let ana, sara, bookingId;

const report = (user, text = 'Se cortó', messageId = 'draft') =>
  world.call(reportProblem, user, {
    bookingId,
    reason: 'callFailed',
    messageId,
    text,
  });
const ask = (user, messageId, more = {}) =>
  world.call(askTeam, user, {
    reason: 'other',
    messageId,
    text: 'Hola',
    ...more,
  });
const answer = (user, caseId, text) =>
  world.call(answerCase, user, {caseId, messageId: 'answer', text});
const pageOf = (user, caseId) => world.call(readOwnCase, user, {caseId});
const wordsOf = async (user, caseId) =>
  (await pageOf(user, caseId)).messages.map(({text}) => text);
const casesOf = user => world.call(listOwnCases, user, {count: 20});
const openCases = async () =>
  (await world.read(`payments/${bookingId}`)).openCases;

describe('with an account', () => {
  beforeEach(async () => {
    [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
    ({bookingId} = await deskIn(world).endedSession(
      ana,
      sara,
      STARTED,
      SHORT_CALL,
    ));
  });

  test('retries and a second phone make one case, which withholds the share until it is decided', async () => {
    const [{caseId}, ...others] = await Promise.all([
      report(ana),
      report(ana),
      report(ana, 'Y no volvió', 'other-phone'),
    ]);

    expect(others).toEqual([{caseId}, {caseId}]);
    expect((await wordsOf(ana, caseId)).sort()).toEqual([
      'Se cortó',
      'Y no volvió',
    ]);
    expect(await openCases()).toEqual([caseId]);

    await staff.decide(caseId);
    expect(await report(ana)).toEqual({caseId});
    expect(await report(ana, 'Y no volvió', 'other-phone')).toEqual({caseId});
    expect(await openCases()).toEqual([]);
    await expect(answer(ana, caseId, 'Una cosa más')).rejects.toThrow(
      'caseClosed',
    );
  });

  test('a session is reported for seven days and three times, by a suspended therapist too', async () => {
    await world.context.db
      .doc(`therapistProfiles/${sara.id}`)
      .update({status: 'suspended'});
    world.clock.now = STARTED + 50 * MINUTE + 7 * DAY;
    for (const text of ['Uno', 'Dos', 'Tres']) {
      await staff.decide((await report(sara, text)).caseId);
    }
    await expect(report(sara, 'Cuatro')).rejects.toThrow('reportedTooOften');
    const {caseId} = await report(ana);

    world.clock.now += 1;
    expect(await report(ana)).toEqual({caseId});
    await staff.decide(caseId);
    await expect(report(ana, 'Otra')).rejects.toThrow('tooLateToReport');
  });

  test('each side talks with staff apart, and no stored document, notice or mail holds a word of it', async () => {
    const {caseId} = await report(ana, 'secreto de Ana');
    const announce = () => announceCase.run(world.context, caseId);
    const unread = async () =>
      (await world.list('notifications'))
        .filter(({read, params}) => !read && params.caseId)
        .map(
          ({userId, kind}) => `${userId === ana.id ? 'ana' : 'sara'} ${kind}`,
        )
        .sort();
    expect(await casesOf(sara)).toEqual([]);
    await expect(pageOf(sara, caseId)).rejects.toThrow('notFound');

    await staff.write(caseId, 'other', 'secreto para Sara');
    await staff.write(caseId, 'opener', 'secreto para Ana');
    await announce();
    await announce();
    expect(await unread()).toEqual(['ana caseReplied', 'sara caseAsked']);

    const {messages, ...theirs} = await answer(sara, caseId, 'secreto de Sara');
    await answer(sara, caseId, 'secreto de Sara');
    await announce();
    expect(theirs).toMatchObject({kind: 'asked', reason: null});
    expect(JSON.stringify(messages)).not.toMatch(/Ana|Sol|staff-id/);
    expect(await wordsOf(sara, caseId)).toEqual([
      'secreto para Sara',
      'secreto de Sara',
    ]);
    expect(await unread()).toEqual(['ana caseReplied']);

    world.clock.now += 15 * MINUTE;
    await mailUnreadNotices.run(world.context);
    const mail = world.standIns.mail.state.inbox.filter(({subject}) =>
      subject.includes('equipo'),
    );
    expect(mail.map(({to}) => to)).toEqual([ana.email]);
    expect(JSON.stringify(mail)).not.toMatch(/secreto|Sara/);
    expect(await collectionsNaming(world.context.db, 'secreto')).toEqual([]);
    for (const {encryptedText} of await world.list('caseMessages')) {
      expect(encryptedText.includes('secreto')).toBe(false);
    }

    await staff.decide(caseId, {refundMinor: 1000, coverMinor: 500});
    await announce();
    expect(await unread()).toEqual(['ana caseClosed', 'sara caseClosed']);
    expect(await casesOf(ana)).toMatchObject([
      {unread: true, result: {refundMinor: 1000, coverMinor: 0}},
    ]);
    expect(await wordsOf(ana, caseId)).toEqual([
      'secreto de Ana',
      'secreto para Ana',
    ]);
    expect(await casesOf(ana)).toMatchObject([{unread: false}]);
    expect((await pageOf(sara, caseId)).result.coverMinor).toBe(500);
  });

  test('a reported patient cannot be written to, and a system case shows once staff write', async () => {
    await world.call(reportPatient, sara, {
      reportId: 'report',
      patientId: ana.id,
      reason: 'spam',
      text: '',
    });
    const [reported] = await casesOf(sara);
    const caseId = await openSystemCase(world.context, {
      userId: ana.id,
      occasion: 'once',
      subject: {kind: 'dispute', reason: null, aboutId: sara.id, bookingId},
    });

    await expect(staff.write(reported.id, 'other', 'Hola')).rejects.toThrow(
      'notFound',
    );
    expect(await casesOf(ana)).toEqual([]);
    await staff.write(caseId, 'opener', '¿Fuiste tú?');
    expect(await wordsOf(ana, caseId)).toEqual(['¿Fuiste tú?']);
  });

  test('open questions and a conversation’s length are limited, and only one’s own case can be followed', async () => {
    const {caseId} = await ask(ana, 'one');
    const [own, strangers] = await Promise.all(
      [ana, sara].map(async user => {
        const sent = await ask(user, 'two', {followsId: caseId});
        return world.read(`supportCases/${sent.caseId}`);
      }),
    );
    await ask(ana, 'three');
    await world.context.db
      .doc(`supportCases/${caseId}`)
      .update({'conversations.opener': {count: MOST_MESSAGES, startedAt: 1}});

    expect([own.followsId, strangers.followsId]).toEqual([caseId, undefined]);
    await expect(ask(ana, 'four')).rejects.toThrow('tooManyCases');
    expect(await ask(ana, 'one')).toEqual({caseId});
    await expect(answer(ana, caseId, 'Más')).rejects.toThrow('caseFull');
    await staff.write(caseId, 'opener', 'Lo leímos');
  });
});

test('a visitor is answered through their secret alone, is mailed nothing, and shares a limit with their network', async () => {
  const secretOf = number => String(number).padStart(64, '0');
  const call = (endpoint, visitor, input, network = '203.0.113.7') =>
    world.call(
      endpoint,
      null,
      {...input, secret: secretOf(visitor)},
      {network},
    );
  const words = {reason: 'access', messageId: 'one', text: 'ana@example.com'};
  const {caseId} = await call(askTeamAsVisitor, 0, words);
  await staff.write(caseId, 'opener', 'Mira en correo no deseado');
  await announceCase.run(world.context, caseId);

  expect(await call(listOwnCasesAsVisitor, 0, {count: 5})).toMatchObject([
    {id: caseId, unread: true},
  ]);
  const reply = {caseId, messageId: 'two', text: 'Gracias'};
  expect((await call(answerCaseAsVisitor, 0, reply)).messages).toHaveLength(3);
  expect(await call(listOwnCasesAsVisitor, 1, {count: 5})).toEqual([]);
  await expect(call(readOwnCaseAsVisitor, 1, {caseId})).rejects.toThrow(
    'notFound',
  );
  expect(await collectionsNaming(world.context.db, secretOf(0))).toEqual([]);
  expect(await world.list('notifications')).toEqual([]);
  expect(world.standIns.mail.state.inbox).toEqual([]);

  for (let visitor = 1; visitor < 10; visitor++) {
    await call(askTeamAsVisitor, visitor, words);
  }
  await expect(call(askTeamAsVisitor, 10, words)).rejects.toThrow(
    'tooManyRequests',
  );
  await call(askTeamAsVisitor, 10, words, '203.0.113.8');
});

test('visitors from any network stop at an overall limit, which spares accounts and open cases', async () => {
  const {db} = world.context;
  const secret = 'a'.repeat(64);
  const visit = messageId =>
    world.call(askTeamAsVisitor, null, {
      secret,
      messageId,
      reason: 'access',
      text: 'Hola',
    });
  const flood = db.batch();
  for (let at = 1; at < MOST_OPEN_FROM_VISITORS; at++) {
    flood.set(db.doc(`supportCases/${at}`), {userId: null, status: 'open'});
  }
  await flood.commit();
  const {caseId} = await visit('last');

  await expect(visit('more')).rejects.toThrow('tooManyVisitors');
  expect(await visit('last')).toEqual({caseId});
  await world.call(answerCaseAsVisitor, null, {
    secret,
    caseId,
    messageId: 'answer',
    text: 'Sigo aquí',
  });
  await ask(await world.patient(), 'hers');

  await staff.decide(caseId);
  expect((await visit('more')).caseId).not.toBe(caseId);
});
