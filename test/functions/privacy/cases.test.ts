import {DAY, HOUR} from '../../../domain/core/time';
import {caseMessagesIn} from '../../../domain/support/desk/caseFile';
import {proveKey} from '../../../functions/src/migrations/keyInUse';
import {rotateKey} from '../../../functions/src/migrations/rotateKey';
import {readReceipt} from '../../../functions/src/payments/charges/readReceipt';
import {readExportPage} from '../../../functions/src/privacy/exportData';
import {purgeAccounts} from '../../../functions/src/privacy/purge';
import {
  askTeam,
  askTeamAsVisitor,
  reportProblem,
} from '../../../functions/src/support/cases/askForHelp';
import {
  answerCase,
  readOwnCase,
} from '../../../functions/src/support/cases/ownCases';
import {
  decryptText,
  encryptText,
  requireCase,
} from '../../../functions/src/support/cases/storedCase';
import {deskIn} from '../../support/desk';
import {SHORT_CALL, staffIn} from '../../support/help';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
const staff = staffIn(world);
const QUESTION = {reason: 'other', messageId: 'one', text: 'Una duda'};
let ana, sara, bookingId, caseId;

const wordsOf = async (user, id = caseId) =>
  (await world.call(readOwnCase, user, {caseId: id})).messages.map(
    ({text}) => text,
  );
const exportOf = async (user, section) =>
  (await world.call(readExportPage, user, {source: {section}, after: null}))
    .documents;
const close = ({id}) =>
  world.context.db.doc(`users/${id}`).update({deletedAt: world.clock.now});
function purgeAfter(time) {
  world.clock.now += time;
  return purgeAccounts.run(world.context);
}

beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  ({bookingId} = await deskIn(world).endedSession(
    ana,
    sara,
    START - 2 * HOUR,
    SHORT_CALL,
  ));
  ({caseId} = await world.call(reportProblem, ana, {
    bookingId,
    reason: 'callFailed',
    messageId: 'draft',
    text: 'De Ana',
  }));
  await staff.write(caseId, 'opener', 'Para Ana');
  await staff.write(caseId, 'other', 'Para Sara');
  await world.call(answerCase, sara, {caseId, messageId: 'a', text: 'De Sara'});
});

test('each export holds that person’s conversation, and nothing of the other’s or of staff', async () => {
  await staff.decide(caseId, {refundMinor: 1000, coverMinor: 500});
  const [hers, theirs] = await Promise.all(
    [ana, sara].map(async user => [
      ...(await exportOf(user, 'supportCases')),
      ...(await exportOf(user, 'caseMessages')),
    ]),
  );

  expect(hers.map(({text}) => text)).toEqual(['De Ana', 'Para Ana']);
  expect(hers[0].result).toMatchObject({refundMinor: 1000, coverMinor: 0});
  expect(theirs.map(({text}) => text).sort()).toEqual(['De Sara', 'Para Sara']);
  expect(JSON.stringify([hers, theirs])).not.toMatch(
    /Sol|staff-id|encrypted|conversations/,
  );
});

test('nothing that a patient can read of a payment tells of the therapist’s case or pay', async () => {
  await staff.decide(caseId, {refundMinor: 1000});
  const seenByPatient = async () => [
    await exportOf(ana, 'payments'),
    await world.call(readReceipt, ana, {bookingId}),
    await world.read(`patientPayments/${bookingId}`),
  ];
  const before = await seenByPatient();

  const theirs = await deskIn(world).report(sara, {bookingId});
  expect(await seenByPatient()).toEqual(before);
  await staff.decide(theirs, {coverMinor: 500});
  expect(await seenByPatient()).toEqual(before);

  expect(before.at(-1)).toMatchObject({refund: {upToMinor: 1000}});
  expect(JSON.stringify(before)).not.toMatch(/openCases|share|Fee|payableAt/);
  expect(await exportOf(sara, 'payments')).toMatchObject([{coveredMinor: 500}]);
});

test('a closed account can still answer, and its purge leaves a problem open, without its words, to be refunded', async () => {
  await close(ana);
  await world.call(answerCase, ana, {caseId, messageId: 'b', text: 'Sigo'});
  await world.call(askTeam, ana, QUESTION);
  await purgeAfter(30 * DAY);

  const [kept, ...others] = await world.list('supportCases');
  expect(others).toEqual([]);
  expect(kept).toMatchObject({status: 'open', shownTo: [sara.id]});
  expect(kept).not.toHaveProperty('encryptedText');
  expect(await wordsOf(sara)).toEqual(['Para Sara', 'De Sara']);
  expect((await world.read(`payments/${bookingId}`)).openCases).toEqual([
    caseId,
  ]);
  expect(await world.read(`creditors/${ana.id}`)).toBeDefined();
  await expect(staff.write(caseId, 'opener', 'Hola')).rejects.toThrow(
    'notFound',
  );

  await staff.decide(caseId, {refundMinor: 1000, reply: 'Listo'});
  expect(await world.read(`payments/${bookingId}`)).toMatchObject({
    openCases: [],
    refund: {upToMinor: 1000},
  });
  expect((await world.list('caseMessages')).map(({userId}) => userId)).toEqual([
    sara.id,
    sara.id,
  ]);
});

test.each(['opener', 'other'])(
  'the desk can decide a case once its %s is purged, and the next purge takes the reason',
  async party => {
    const desk = deskIn(world);
    const sol = await world.account('support');
    const [first, second] = party === 'opener' ? [ana, sara] : [sara, ana];
    await close(first);
    await purgeAfter(30 * DAY);

    const seenMessages = caseMessagesIn(await desk.read(sol, caseId)).length;
    await desk.decide(sol, caseId, {seenMessages});
    expect((await world.read(`payments/${bookingId}`)).openCases).toEqual([]);

    await close(second);
    await purgeAfter(30 * DAY);
    expect(await desk.read(sol, caseId)).toMatchObject({text: '', note: ''});
  },
);

test('the other side’s purge takes only their conversation, and a visitor’s case goes 30 days after it is closed', async () => {
  const [answered, waiting] = await Promise.all(
    ['a', 'b'].map(async digit => {
      const secret = digit.repeat(64);
      return (await world.call(askTeamAsVisitor, null, {...QUESTION, secret}))
        .caseId;
    }),
  );
  await staff.decide(answered, {reply: 'Así se hace'});
  await close(sara);
  await purgeAfter(30 * DAY - 1);
  expect(await world.list('caseMessages')).toHaveLength(4);

  await purgeAfter(1);
  expect((await world.list('supportCases')).map(({id}) => id).sort()).toEqual(
    [caseId, waiting].sort(),
  );
  expect(await world.list('caseMessages')).toHaveLength(1);
  expect(await wordsOf(ana)).toEqual(['De Ana', 'Para Ana']);
});

test('every text of a case outlasts a rotation of the key, also in a case stored before there were replies', async () => {
  const {context} = world;
  const earlier = context.db.doc('supportCases/earlier');
  await earlier.set({
    id: 'earlier',
    kind: 'reportedPatient',
    reason: 'spam',
    userId: sara.id,
    aboutId: ana.id,
    status: 'open',
    createdAt: START,
    closedAt: null,
    encryptedText: encryptText(context, earlier, 'De antes'),
    announced: true,
  });
  await staff.decide('earlier', {reply: 'Visto'});
  const key = Buffer.alloc(32, 'new').toString('base64');
  context.settings.SERVER_KEY = [key, ...context.settings.SERVER_KEY];
  await proveKey.run(context);
  await rotateKey.run(context);
  context.settings.SERVER_KEY = [key];

  expect(await wordsOf(ana)).toEqual(['De Ana', 'Para Ana']);
  expect(await wordsOf(sara, 'earlier')).toEqual(['De antes', 'Visto']);
  const {found, ref} = await requireCase(context, 'earlier');
  expect(decryptText(context, ref, found.encryptedNote)).toBe('Nota interna');
});
