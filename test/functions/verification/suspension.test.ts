import {lostTherapist} from '../../../domain/messages/calls';
import {SHARES} from '../../../domain/sealing/collections';
import {isOpen, threadIdOf} from '../../../domain/messages/thread';
import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {changeName} from '../../../functions/src/account/names';
import {endpoints} from '../../../functions/src/areas';
import {runMigrations} from '../../../functions/src/migrations/runMigrations';
import {mailUnreadNotices} from '../../../functions/src/notices/mail';
import {
  closeAccount,
  restoreAccount,
} from '../../../functions/src/privacy/closeAccount';
import {readExportPage} from '../../../functions/src/privacy/exportData';
import {applyAccountChanges} from '../../../functions/src/privacy/applyAccountChange';
import {
  closeThread,
  reopenThread,
} from '../../../functions/src/messages/closeThread';
import {updateSessionSummary} from '../../../functions/src/messages/sessionSummary';
import {
  applyRevision,
  sweepProfiles,
} from '../../../functions/src/verification/applyRevision';
import {readReleased, restoreDatabase} from '../../support/released';
import {storeMessage, storeNote} from '../../support/rights';
import {DETAILS, storeShared} from '../../support/safety';
import {reinstate, suspend} from '../../support/suspension';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
let ana, sara, session, threadId;

beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  threadId = `${sara.id}_${ana.id}`;
  [session] = await Promise.all([
    world.session(ana, sara, START + 2 * DAY),
    storeShared(world.context, ana, sara, 'emergencyDetails', DETAILS),
    storeShared(world.context, ana, sara, 'moodSummaries', {days: []}),
  ]);
});

const thread = () => world.read(`threads/${threadId}`);
const shares = async () => (await Promise.all(SHARES.map(world.list))).flat();
const told = async () =>
  (await world.list('notifications')).filter(
    ({kind}) => kind === 'therapistUnavailable',
  );
const close = user => world.call(closeAccount, user, {forfeited: []});
const update = (path, fields) => world.context.db.doc(path).update(fields);
const exported = async (user, section, rest = {}) =>
  (
    await world.call(readExportPage, user, {
      source: {section, ...rest},
      after: null,
    })
  ).documents;

test('the calls left to a suspended therapist are about their own account', () => {
  expect(
    endpoints
      .filter(({call}) => call.whileSuspended)
      .map(({call}) => call.name)
      .sort(),
  ).toEqual(
    `answerCase archivePatient askTeam blockPatient closeAccount connectCalendar
    disconnectCalendar listBusyTime listOwnCases listSlots quoteClosing
    readAllNotices readDocumentChunk readExportPage readNotices readOwnCase
    readPayoutDetails readPlatformFee recordExport removeDocument reportPatient
    reportProblem restoreAccount restorePatient revertProfile
    savePayoutDetails submitProfile syncCalendar unblockPatient
    uploadDocumentChunk withdrawInvitation`.split(/\s+/),
  );
});

describe('before anything has followed the decision', () => {
  beforeEach(() =>
    update(`therapistProfiles/${sara.id}`, {status: 'suspended'}),
  );

  test('every call that reaches a patient is refused', async () => {
    const {id: bookingId, startAt} = session;
    const planId = 'plan';
    const inputs = {
      cancelBooking: {bookingId, refundMinor: session.priceMinor},
      proposeTime: {bookingId, from: startAt, to: startAt + HOUR},
      withdrawProposal: {bookingId},
      issueVideoToken: {bookingId},
      proposePlan: {
        planId: crypto.randomUUID(),
        patientId: ana.id,
        everyWeeks: 1,
        starts: [7, 14, 21].map(days => startAt + days * DAY),
        priceMinor: session.priceMinor,
        currency: session.currency,
      },
      skipPlanHour: {planId, at: startAt},
      endPlan: {planId},
      createInvitation: {label: '', code: '000000000000'},
    };
    for (const [name, input] of Object.entries(inputs)) {
      const endpoint = endpoints.find(({call}) => call.name === name);
      await expect(world.call(endpoint, sara, input)).rejects.toThrow(
        'suspended',
      );
    }
  });

  test('the export holds their notes, money and own words, and nothing that the patient sent', async () => {
    const {context} = world;
    await Promise.all([
      storeNote(context, sara, ana, 'Nota'),
      storeMessage(context, ana, sara, 'Hola'),
      storeMessage(context, sara, ana, 'Hola'),
      ...[ana, sara].map(({id}) =>
        context.db
          .doc(`threads/${threadId}/readMarkers/${id}`)
          .set({readUpTo: 1}),
      ),
    ]);

    for (const section of ['clinicalNotes', 'payments', 'threads']) {
      expect(await exported(sara, section)).toHaveLength(1);
    }
    for (const section of SHARES) {
      expect(await exported(sara, section)).toEqual([]);
    }
    expect(await exported(sara, 'messages', {threadId})).toMatchObject([
      {senderId: sara.id},
    ]);
    expect(await exported(sara, 'readMarkers', {threadId})).toMatchObject([
      {id: sara.id},
    ]);
    expect(await exported(ana, 'messages', {threadId})).toHaveLength(2);
  });
});

test('each patient is told once, by notice and e-mail, and never why', async () => {
  const bea = await world.patient();
  await world.session(bea, sara, START + 3 * DAY);
  const mail = jest.spyOn(world.context.mail, 'send');
  await suspend(world, sara);
  world.clock.now += 2 * DAY;
  await applyRevision(world.context, sara.id);
  await mailUnreadNotices.run(world.context);
  await close(sara);
  await mailUnreadNotices.run(world.context);

  expect((await told()).map(({userId}) => userId).sort()).toEqual(
    [ana.id, bea.id].sort(),
  );
  const mails = mail.mock.calls.flat();
  expect(mails.map(({to}) => to).sort()).toEqual([ana.email, bea.email].sort());
  expect(JSON.stringify([await told(), await thread(), mails])).not.toMatch(
    /suspen|acoso/i,
  );
});

describe.each([
  ['a suspension', () => suspend(world, sara), () => reinstate(world, sara), 1],
  [
    'the therapist’s closing',
    () => close(sara),
    () => world.call(restoreAccount, sara),
    1,
  ],
  [
    'the patient’s closing',
    () => close(ana),
    () => world.call(restoreAccount, ana),
    0,
  ],
  [
    'closing the conversation',
    () => world.call(closeThread, ana, {therapistId: sara.id}),
    () => world.call(reopenThread, ana, {therapistId: sara.id}),
    0,
  ],
])('%s', (_, end, undo, notices) => {
  test('withdraws the shares, and undoing it reopens the thread without them', async () => {
    await end();
    expect(isOpen(await thread())).toBe(false);
    expect(await shares()).toEqual([]);
    expect(await told()).toMatchObject(Array(notices).fill({read: false}));

    await undo();
    expect(isOpen(await thread())).toBe(true);
    expect(await thread()).not.toHaveProperty('therapistLeftAt');
    expect(await shares()).toEqual([]);
    expect(await told()).toMatchObject(Array(notices).fill({read: true}));
  });
});

test('a suspension whose notice fails is finished by the job', async () => {
  jest
    .spyOn(world.context.push, 'send')
    .mockRejectedValueOnce(new Error('Crashed'));
  await suspend(world, sara);
  expect(await told()).toEqual([]);

  await sweepProfiles.run(world.context);
  expect(await told()).toHaveLength(1);
  expect((await world.read(`bookings/${session.id}`)).status).toBe('refunded');
});

test('no share outlives a closing that was cut short and then undone', async () => {
  await update(`users/${ana.id}`, {deletedAt: START});
  await world.call(restoreAccount, ana);
  expect(await shares()).toEqual([]);
});

test('neither restoring the account nor the patient reopens a suspended therapist’s thread', async () => {
  const input = {therapistId: sara.id};
  await suspend(world, sara);
  await close(sara);
  await world.call(restoreAccount, sara);
  await applyAccountChanges.run(world.context);
  expect(isOpen(await thread())).toBe(false);

  await world.call(closeThread, ana, input);
  await expect(world.call(reopenThread, ana, input)).rejects.toThrow(
    'therapistUnavailable',
  );
  await reinstate(world, sara);
  expect(await thread()).toMatchObject({closedBy: [], endedAt: START});
});

test('closing again in a day rings nobody, and a suspension after that does', async () => {
  for (let round = 0; round < 2; round++) {
    await close(sara);
    expect(await told()).toMatchObject([{read: round > 0}]);
    await world.call(restoreAccount, sara);
    world.clock.now += MINUTE;
  }
  await suspend(world, sara);
  expect(await told()).toMatchObject([{read: false}]);
});

test('a new name passes neither way until the reinstatement', async () => {
  await suspend(world, sara);
  await world.call(changeName, ana, {displayName: 'Ana Nueva'});
  await update(`users/${sara.id}`, {displayName: 'Sara Llámame'});
  await applyRevision(world.context, sara.id);
  await updateSessionSummary.run(world.context, session.id);
  expect(await thread()).toMatchObject({
    patientName: ana.displayName,
    therapistName: sara.displayName,
  });

  await reinstate(world, sara);
  expect(await thread()).toMatchObject({
    patientName: 'Ana Nueva',
    therapistName: 'Sara Llámame',
  });
});

test('Home offers another therapist for 30 days, until one is found or the thread is closed', async () => {
  await suspend(world, sara);
  const left = await thread();

  expect(lostTherapist([left], START + 29 * DAY)).toBe(left);
  expect([
    lostTherapist([left], START + 30 * DAY),
    lostTherapist([left, {createdAt: START + 1}], START + DAY),
    lostTherapist([{...left, endedAt: START}], START + DAY),
  ]).toEqual([undefined, undefined, undefined]);
});

describe('as version 1 stored it', () => {
  const closed = user =>
    Promise.all([
      update(`users/${user.id}`, {deletedAt: START}),
      update(`threads/${threadId}`, {closedBy: [user.id]}),
    ]);
  const suspended = () =>
    update(`therapistProfiles/${sara.id}`, {status: 'suspended'});
  const ended = () => update(`threads/${threadId}`, {endedAt: START});

  test.each([
    ['a suspension', suspended, 1],
    ['a therapist’s closing', () => closed(sara), 1],
    ['a patient’s closing', () => closed(ana), 0],
    ['a closed conversation', ended, 0],
  ])('%s is brought up to date by the migration', async (_, store, notices) => {
    await store();
    await runMigrations.run(world.context);

    expect(isOpen(await thread())).toBe(false);
    expect(await shares()).toEqual([]);
    expect(await told()).toHaveLength(notices);
  });

  test.each([
    ['a patient’s closing', () => closed(ana)],
    ['a closed conversation', ended],
  ])('%s already keeps the shares out of an export', async (_, store) => {
    await store();
    expect(await exported(sara, 'emergencyDetails')).toEqual([]);
  });

  test('the released database keeps the shares of its open threads, and is migrated once', async () => {
    await restoreDatabase(world.context, readReleased('v1/server').documents);
    await runMigrations.run(world.context);
    await ended();
    await runMigrations.run(world.context);

    expect((await world.list('emergencyDetails')).map(threadIdOf)).toEqual([
      threadId,
      'sara_ana',
    ]);
    expect(await told()).toMatchObject([
      {userId: 'ana', params: {threadId: 'mateo_ana'}},
    ]);
  });
});
