import {DAY, HOUR} from '../../domain/core/time';
import {createFunctions} from '../../functions/src/createFunctions';
import {browseTherapists} from '../../functions/src/directory/browseTherapists';
import {mailUnreadNotices} from '../../functions/src/notices/mail';
import {announcePlan} from '../../functions/src/notices/plans';
import {markPayouts} from '../../functions/src/payments/earnings/markPayouts';
import {
  readPayoutDetails,
  savePayoutDetails,
} from '../../functions/src/payments/earnings/payoutDetails';
import {
  keepContact,
  listCreditors,
} from '../../functions/src/privacy/creditors';
import {readExportPage} from '../../functions/src/privacy/exportData';
import {disconnectCalendar} from '../../functions/src/scheduling/calendar/connect';
import {publishAvailability} from '../../functions/src/scheduling/slots/publish';
import {sweepWaitingList} from '../../functions/src/scheduling/slots/waitingList';
import {sweepProfiles} from '../../functions/src/verification/applyRevision';
import {calendarPerTest} from '../support/calendar';
import {continuingIn} from '../support/continuing';
import {BANK_ACCOUNT, payingIn} from '../support/paying';
import {gatherOnPayday} from '../support/payouts';
import {suspend} from '../support/suspension';
import {START, worldPerTest} from '../support/world';

jest.mock('firebase-functions/logger');

const world = worldPerTest();
const pay = payingIn(world);
const {sara, ...calendar} = calendarPerTest(world);
const damage = (path, fields) =>
  world.context.db.doc(path).set(fields, {merge: true});
let ana, noa;

beforeEach(async () => {
  [ana, noa] = await Promise.all([
    world.patient(),
    world.therapist({displayName: 'Noa Ríos'}),
  ]);
});

describe('a bank account that cannot be decrypted', () => {
  const DAMAGED = {encryptedAccount: 'AQID'};
  beforeEach(async () => {
    for (const therapist of [sara, noa]) {
      await world.call(savePayoutDetails, therapist, {
        ...BANK_ACCOUNT,
        holder: therapist.displayName,
      });
      await pay.cancel(ana, await pay.book(ana, therapist, START + HOUR));
    }
  });

  test('stops no other payout, and its owner can export, replace it and be paid', async () => {
    await damage(`payoutDetails/${sara.id}`, DAMAGED);
    expect(await gatherOnPayday(world, 'a')).toMatchObject({
      rows: [{holder: 'Noa Ríos'}],
      printed: expect.stringMatching(/Sara Quintero .* SERVER_KEY/),
    });

    expect(await world.call(readPayoutDetails, sara)).toEqual({
      account: null,
      problem: 'unreadable',
    });
    expect(
      await world.call(readExportPage, sara, {
        source: {section: 'payoutDetails'},
        after: null,
      }),
    ).toMatchObject({documents: [{account: null}]});
    await world.call(savePayoutDetails, sara, BANK_ACCOUNT);
    expect((await gatherOnPayday(world, 'b')).rows).toMatchObject([
      {holder: 'Sara Quintero'},
    ]);
  });

  test('in a gathered transfer is left out of the file, and so is not marked paid with the rest', async () => {
    const [lost, kept] = (await gatherOnPayday(world, 'a')).rows;
    await damage(`payouts/${lost.reference}`, DAMAGED);

    expect(await gatherOnPayday(world, 'a')).toMatchObject({
      rows: [kept],
      printed: expect.stringMatching(`${lost.reference} .* not in the file`),
    });
    await markPayouts.run(world.context, ['a', 'paid']);
    expect(await world.list('payouts')).toMatchObject([
      {status: 'pending'},
      {status: 'paid'},
    ]);
  });

  test('is like any damaged transfer: the others are marked', async () => {
    const [broken] = (await gatherOnPayday(world, 'a')).rows;
    await damage(`payouts/${broken.reference}`, {paymentIds: null});

    await expect(markPayouts.run(world.context, ['a', 'paid'])).rejects.toThrow(
      /could not be marked.\n.* is marked paid/,
    );
    expect(await world.list('payouts')).toMatchObject([
      {status: 'pending'},
      {status: 'paid'},
    ]);
  });
});

test('a creditor who cannot be decrypted hides no other', async () => {
  await keepContact(world.context, ana);
  await damage('creditors/a', {
    role: 'patient',
    encryptedContact: Buffer.of(1),
  });
  expect(await listCreditors.run(world.context, [])).toContain(ana.email);
});

test('Browse passes over damaged rows, listings and schedules', async () => {
  const browse = async () =>
    (
      await world.call(browseTherapists, ana, {specialty: 'anxiety'})
    ).offers.map(({listing}) => listing.id);
  await damage('directory/0', {
    cutShort: '["ana',
    reshaped: '["ana",null,null,null,1,[],0]',
    notText: 7,
  });
  expect(await browse()).toHaveLength(2);

  await damage(`therapistListings/${sara.id}`, {specialties: null});
  expect(await browse()).toEqual([noa.id]);
  await damage(`schedules/${noa.id}`, {taken: 'damaged'});
  expect(await browse()).toEqual([]);
});

test('a deployed job serves everyone else, then fails without quoting the record', async () => {
  await damage(`schedules/${sara.id}`, {taken: 'damaged'});
  await world.context.db.recursiveDelete(
    world.context.db.collection('directory'),
  );

  await expect(
    createFunctions(() => world.context).renewDirectory.run({}),
  ).rejects.toThrow(/^The job renewDirectory left work undone$/);
  expect((await world.list('directory')).flatMap(Object.keys)).toEqual([
    noa.id,
  ]);
  expect(await world.list('jobCursors')).toEqual([]);
});

test.each(['Mars/Olympus', 'constructor'])(
  'someone whose zone is %s gets their receipt and notices, in a zone that is named truly',
  async timezone => {
    await damage(`users/${ana.id}`, {timezone});
    await world.session(ana, sara, START + DAY + HOUR);
    const {planId} = await continuingIn(world).propose(
      sara,
      ana,
      START + 7 * DAY + HOUR,
    );
    await announcePlan.run(world.context, planId);
    await pay.book(ana, sara, START + 2 * DAY + HOUR);
    await pay.sweep();
    world.clock.now += HOUR;
    await mailUnreadNotices.run(world.context);

    const {inbox} = world.standIns.mail.state;
    expect(inbox).toMatchObject([{to: ana.email}, {to: ana.email}]);
    expect(inbox.map(({text}) => text).join()).toMatch(/13:00 \((UTC|GMT)/);
  },
);

test('a suspension refunds every other patient past a damaged session and thread, and stays unfinished', async () => {
  const broken = await world.session(ana, sara, START + DAY);
  const sound = await world.session(
    await world.patient(),
    sara,
    START + 2 * DAY,
  );
  await world.context.db.doc(`payments/${broken.id}`).delete();
  await damage(`threads/${sara.id}_${ana.id}`, {closedBy: 7});
  await suspend(world, sara);

  expect((await world.read(`payments/${sound.id}`)).status).toBe('refunded');
  await expect(sweepProfiles.run(world.context)).rejects.toThrow();
});

test('a waiting patient who could not be told fails no booking, and is told by the sweep', async () => {
  await damage(`waitingList/${sara.id}_${ana.id}`, {
    patientId: ana.id,
    therapistId: sara.id,
    createdAt: START,
    dueAt: START + DAY,
  });
  jest
    .spyOn(world.context.push, 'send')
    .mockRejectedValueOnce(new Error('outage'));
  await publishAvailability(world.context, sara.id);

  await sweepWaitingList.run(world.context);
  expect(await world.list('notifications')).toMatchObject([
    {kind: 'hourOpened'},
  ]);
});

describe('a calendar token that cannot be decrypted', () => {
  beforeEach(async () => {
    await calendar.connect();
    await damage(`calendarTokens/${sara.id}`, {encrypted: Buffer.of(1)});
    world.clock.now += HOUR;
  });

  test('fails the job but no booking or trigger, until it is replaced', async () => {
    expect((await pay.booking(await calendar.book())).status).toBe('confirmed');
    await expect(calendar.sync()).rejects.toMatchObject({
      type: 'undecryptable',
    });
    expect((await calendar.link()).state).toBe('error');

    await calendar.connect();
    expect(calendar.written()).toHaveLength(1);
  });

  test('can be disconnected', async () => {
    expect(await world.call(disconnectCalendar, sara)).toEqual({
      eventsLeft: true,
    });
    expect(await calendar.link()).toBeUndefined();
  });
});
