import {EXPORT_SECTIONS} from '../../../domain/privacy/export';
import {DAY} from '../../../domain/core/time';
import {savePayoutDetails} from '../../../functions/src/payments/earnings/payoutDetails';
import {readExportPage} from '../../../functions/src/privacy/exportData';
import {saveAnswers} from '../../support/answers';
import {BANK_ACCOUNT} from '../../support/paying';
import {storeEntry, storeMessage, storeNote} from '../../support/rights';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
let ana, sara;

beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  await world.session(ana, sara, START + 2 * DAY);
});

const page = (user, source, after = null) =>
  world.call(readExportPage, user, {source, after});

async function exportOf(user) {
  const sections = {};
  for (const section of EXPORT_SECTIONS) {
    const {documents} = await page(user, {section});
    if (documents.length > 0) {
      sections[section] = documents;
    }
  }
  return sections;
}

test('a clinical note is absent from its patient’s export, and their journal and answers from the therapist’s', async () => {
  await storeNote(world.context, sara, ana, 'Duerme mal');
  await storeEntry(world.context, ana, 'Hoy salí');
  await saveAnswers(world.context, ana);
  await world.call(savePayoutDetails, sara, BANK_ACCOUNT);
  const [patient, therapist, stranger] = await Promise.all(
    [ana, sara, await world.patient()].map(exportOf),
  );

  expect(Object.keys(patient)).toEqual([
    'users',
    'consents',
    'publicKeys',
    'questionnaireResponses',
    'journalEntries',
    'threads',
    'bookings',
    'payments',
  ]);
  expect(therapist.clinicalNotes).toHaveLength(1);
  expect(therapist).not.toHaveProperty('journalEntries');
  expect(therapist).not.toHaveProperty('questionnaireResponses');
  expect(therapist.payoutDetails).toEqual([
    {id: sara.id, bounced: false, account: BANK_ACCOUNT},
  ]);
  expect(Object.keys(stranger)).toEqual(['users', 'consents', 'publicKeys']);
});

test('nobody exports another pair’s thread, or a collection that is not for export', async () => {
  await storeMessage(world.context, ana, sara, 'Hola');
  const source = {section: 'messages', threadId: `${sara.id}_${ana.id}`};

  expect((await page(sara, source)).documents).toMatchObject([
    {senderId: ana.id, sentAt: START},
  ]);
  await expect(page(await world.patient(), source)).rejects.toThrow('notFound');
  await expect(page(await world.account('verifier'), source)).rejects.toThrow(
    'notAllowed',
  );
  for (const section of ['calendarTokens', 'messages', 'directory']) {
    await expect(page(sara, {section})).rejects.toThrow('invalidInput');
  }
});
