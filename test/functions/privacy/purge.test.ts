import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {DocumentReference} from 'firebase-admin/firestore';
import {addDocument} from '../../../dev/samples/applicants';
import {samplePdf} from '../../../dev/samples/documents';
import {seedFile} from '../../../dev/samples/files';
import {CALENDAR_SCOPES} from '../../../domain/scheduling/calendar/link';
import {DAY, HOUR} from '../../../domain/core/time';
import {retryRefund} from '../../../functions/src/payments/charges/failedRefunds';
import {connectCalendar} from '../../../functions/src/scheduling/calendar/connect';
import {gatherBatch} from '../../../functions/src/payments/earnings/gatherPayouts';
import {markPayouts} from '../../../functions/src/payments/earnings/markPayouts';
import {savePayoutDetails} from '../../../functions/src/payments/earnings/payoutDetails';
import {matchTherapists} from '../../../functions/src/directory/matchTherapists';
import {
  closeAccount,
  restoreAccount,
} from '../../../functions/src/privacy/closeAccount';
import {
  listCreditors,
  setCreditorAccount,
} from '../../../functions/src/privacy/creditors';
import {purgeAccounts} from '../../../functions/src/privacy/purge';
import {saveAnswers} from '../../support/answers';
import {BANK_ACCOUNT, payingIn} from '../../support/paying';
import {storeRecord} from '../../support/record';
import {
  collectionsNaming,
  storeEntry,
  storeMessage,
  storeNote,
  storeSealed,
} from '../../support/rights';
import {START, worldPerTest} from '../../support/world';

// The failures that these tests cause would fill the output.
jest.mock('../../../functions/src/core/log');

const world = worldPerTest();
const pay = payingIn(world);
const folder = mkdtempSync(join(tmpdir(), 'amaina-creditor-'));
let ana, sara;

beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => rmSync(folder, {recursive: true}));

const close = user => world.call(closeAccount, user, {forfeited: []});
const naming = words => collectionsNaming(world.context.db, words);
const creditors = () => listCreditors.run(world.context, []);
function purgeAfter(time) {
  world.clock.now += time;
  return purgeAccounts.run(world.context);
}

async function workTogether() {
  const {context} = world;
  const {db} = context;
  await saveAnswers(context, ana);
  await world.session(ana, sara, START + 2 * DAY);
  await Promise.all([
    world.call(matchTherapists, ana),
    world.call(savePayoutDetails, sara, BANK_ACCOUNT),
    world.call(connectCalendar, sara, {
      serverAuthCode: world.standIns.calendar.consent(
        sara.email,
        CALENDAR_SCOPES,
      ),
    }),
    addDocument(context, sara.id, 'título.pdf', samplePdf('Título')),
    storeEntry(context, ana, 'Hoy salí'),
    storeSealed(context, ana, 'assistantMessages', {text: 'Hola'}),
    storeNote(context, sara, ana, 'Duerme mal'),
    storeRecord(db, sara, ana, 'Duerme mal'),
    storeMessage(context, ana, sara, 'Gracias'),
    seedFile(
      db,
      {ownerId: ana.id, threadId: `${sara.id}_${ana.id}`},
      'Informe',
      samplePdf('Informe'),
    ),
    seedFile(db, {ownerId: sara.id, threadId: null}, 'Guía', samplePdf('Guía')),
    db
      .doc(`threads/${sara.id}_${ana.id}/readMarkers/${sara.id}`)
      .set({readUpTo: START}),
    db.doc(`carriedKeys/${ana.id}`).set({keys: ['1.00ff.AAAA']}),
    db.doc('rooms/one').set({patientId: ana.id, therapistId: sara.id}),
    db.doc('rooms/one/signals/one').set({senderId: ana.id}),
    ...[ana, sara].map(({id}) =>
      db.doc(`notifications/${id}_one`).set({userId: id}),
    ),
  ]);
}

const KEPT = [
  'auditLog',
  'bookings',
  'patientPayments',
  'payments',
  'publicKeys',
  'purgedAccounts',
];
const CONVERSATION = ['threads', 'messages', 'readMarkers'];

test('a patient’s purge spares notes, consents, billing and the conversation, which goes with the therapist’s', async () => {
  await workTogether();
  const record = await world.list('clinicalNotes');
  await close(ana);
  await purgeAfter(30 * DAY - 1);
  expect(await naming(ana.id)).toEqual(
    expect.arrayContaining(['users', 'journalEntries', 'matches']),
  );

  await purgeAfter(1);
  expect(await naming(ana.id)).toEqual(
    [...KEPT, ...CONVERSATION, 'clinicalNotes', 'consents'].sort(),
  );
  expect(await world.list('clinicalNotes')).toEqual(record);
  expect(await world.list('files')).toMatchObject([{ownerId: sara.id}]);
  expect(await naming(ana.email)).toEqual([]);
  await expect(world.context.auth.getUser(ana.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });

  await world.context.db
    .doc(`users/${sara.id}`)
    .update({deletedAt: world.clock.now});
  await purgeAfter(30 * DAY);
  expect(await naming(ana.id)).toEqual([...KEPT, 'consents'].sort());
  expect(await naming('fileChunks')).toEqual([]);
});

test('a therapist’s purge that crashes again and again still ends with nothing but what is kept', async () => {
  await workTogether();
  await world.context.db.doc(`users/${sara.id}`).update({deletedAt: START});
  const {delete: erase} = DocumentReference.prototype;
  const crashesAt = new Set([
    'clinicalNotes',
    'credentialFiles',
    'calendarTokens',
    'payoutDetails',
  ]);
  jest
    .spyOn(DocumentReference.prototype, 'delete')
    .mockImplementation(function () {
      return crashesAt.delete(this.parent.id)
        ? Promise.reject(new Error('crash'))
        : erase.call(this);
    });

  for (let left = crashesAt.size; left > 0; left--) {
    await purgeAfter(30 * DAY).catch(({message}) =>
      expect(message).toBe('crash'),
    );
    expect(await world.read(`users/${sara.id}`)).toBeDefined();
  }
  await purgeAfter(HOUR);
  await purgeAfter(HOUR);

  // The patient's own matches, notices and files hold the id alone.
  expect(await naming(sara.id)).toEqual(
    [
      ...KEPT,
      ...CONVERSATION,
      'earnings',
      'files',
      'matches',
      'notifications',
    ].sort(),
  );
  expect(
    (await world.list('auditLog')).filter(
      ({action}) => action === 'accountPurged',
    ),
  ).toHaveLength(1);
  expect(await world.list('journalEntries')).toHaveLength(1);
});

test('more than a page is purged, and a restored account loses nothing', async () => {
  const noa = await world.patient();
  await Promise.all(
    [noa, ...Array(101).fill(ana)].map(author =>
      storeEntry(world.context, author, 'Hoy'),
    ),
  );
  await Promise.all([close(ana), close(noa)]);
  await world.call(restoreAccount, noa);
  await purgeAfter(31 * DAY);

  expect(await world.list('journalEntries')).toMatchObject([
    {patientId: noa.id},
  ]);
});

test('a purged therapist is still paid, even after a bounce, and only then are their details erased', async () => {
  const {context} = world;
  const file = join(folder, 'account.json');
  writeFileSync(file, JSON.stringify({...BANK_ACCOUNT, number: '03199999999'}));
  await pay.cancel(ana, await pay.book(ana, sara, START + HOUR));
  await world.call(savePayoutDetails, sara, BANK_ACCOUNT);
  await expect(
    setCreditorAccount.run(context, [sara.id, file]),
  ).rejects.toThrow('that creditors lists');
  await close(sara);
  await purgeAfter(30 * DAY);
  expect(await naming(sara.email)).toEqual([]);

  await gatherBatch(context, 'first');
  await markPayouts.run(context, ['first', 'paid']);
  await purgeAfter(5 * DAY);
  await markPayouts.run(context, [
    'first',
    'bounced',
    (await world.list('payouts'))[0].id,
  ]);
  await purgeAfter(90 * DAY);
  expect(await creditors()).toContain(sara.email);

  await setCreditorAccount.run(context, [sara.id, file]);
  expect(await gatherBatch(context, 'second')).toEqual([]);
  await markPayouts.run(context, ['second', 'paid']);
  await purgeAfter(30 * DAY);
  const [{netMinor, paidOutMinor}] = await world.list('earnings');
  expect([netMinor > 0, paidOutMinor]).toEqual([true, netMinor]);
  expect(await world.list('payoutDetails')).toEqual([]);
  expect(await creditors()).toBe('No purged account is owed money.');
});

test('a purged patient can be reached until their failed refund goes through', async () => {
  const session = await pay.book(ana, sara, START + 2 * DAY + HOUR);
  world.standIns.broken.add('cardsDown');
  await close(ana);
  world.standIns.broken.clear();
  await world.context.db
    .doc(`payments/${session.bookingId}`)
    .update({refund: {status: 'failed', attempt: 0}, settleAt: null});
  await purgeAfter(30 * DAY);
  expect(await creditors()).toContain(ana.email);

  await retryRefund.run(world.context, [session.bookingId]);
  await purgeAfter(HOUR);
  expect((await pay.payment(session)).status).toBe('refunded');
  expect(await world.list('creditors')).toEqual([]);
});
