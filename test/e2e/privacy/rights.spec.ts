import {readFile} from 'node:fs/promises';
import {addDocument} from '../../../dev/samples/applicants';
import {writeCourse} from '../../../dev/samples/scaleCourses';
import {DAY, HOUR} from '../../../domain/core/time';
import {saveAnswers} from '../../support/answers';
import {expect, test} from '../../support/browser';
import {dataIn} from '../../support/pdf';
import {
  storeEntry,
  storeMessage,
  storeNote,
  storeSealed,
} from '../../support/rights';
import {courseOf} from '../../support/scales';
import {
  bubbles,
  card,
  deviceStorageOf,
  expectStored,
  openPatient,
  openThread,
} from '../../support/sealed';
import {openSettings} from '../../support/settings';
import {pdfOf} from '../../support/verification';

/** A patient and a therapist with a session ahead, a conversation, a journal entry and a note. */
async function pairWithHistory(server) {
  const {context} = server;
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist(),
  ]);
  const session = await server.session(
    patient,
    therapist,
    Date.now() + 3 * DAY,
  );
  await storeMessage(context, patient, therapist, 'Hasta el lunes');
  await storeMessage(context, therapist, patient, 'Allí nos vemos');
  await storeEntry(context, patient, 'Salí a caminar 🌊');
  await storeNote(context, therapist, patient, 'Duerme mal');
  await writeCourse(
    context.db,
    {patientId: patient.id, therapistId: therapist.id},
    ['gad-7', [12]],
    Date.now(),
  );
  return {patient, therapist, session};
}

async function openFromSettings(phone, row) {
  await openSettings(phone);
  await card(phone, row).click();
}

async function takeExport(phone) {
  const release = await phone.holdRequests('**/readExportPage');
  const download = phone.page.waitForEvent('download');
  await phone.button('Crear archivo').click();
  await expect(
    phone.page.getByRole('progressbar', {name: 'Reuniendo tus datos'}),
  ).toBeVisible();
  release();
  return readFile(await (await download).path());
}

async function confirmDeletion(phone) {
  await phone.button('Eliminar mi cuenta').click();
  await phone.button('Sí, eliminar').click();
  await expect(phone.heading('Tu cuenta está cerrada')).toBeVisible();
}

/** Backdates the closing, on the server and on its owner's phone, and runs the job. */
async function purgeAfter(server, phone, {id}, days) {
  const deletedAt = Date.now() - days * DAY;
  await server.context.db.doc(`users/${id}`).update({deletedAt});
  await expect.poll(() => deviceStorageOf(phone)).toContain(`${deletedAt}`);
  await server.runJob('purgeAccounts');
}

async function expectConversationKept(phone, departed) {
  await openThread(phone, departed);
  await expect(bubbles(phone)).toHaveText([/Allí nos vemos/, /Hasta el lunes/]);
  const words =
    departed.role === 'patient' ? 'cerró su cuenta' : 'ya no está disponible';
  await expect(phone.text(`${departed.displayName} ${words}`)).toBeVisible();
  await expect(phone.field('Escribe un mensaje')).toBeHidden();
  await phone.button('Atrás').click();
}

const textsOf = items => items.map(({content}) => content?.text).sort();

test('export holds all my data', async ({newPhone, server}) => {
  const {context} = server;
  const {patient, therapist, session} = await pairWithHistory(server);
  // A hundred commits at once would hold up every other test's.
  const batch = context.db.batch();
  await Promise.all([
    saveAnswers(context, patient),
    storeSealed(context, patient, 'assistantMessages', {
      role: 'user',
      text: 'No descanso',
      crisisFlag: false,
    }),
    storeEntry(context, patient, '', {sealed: '1.00ff.AAAA'}),
    ...Array.from({length: 100}, (_, day) =>
      storeEntry({...context, batch}, patient, `Día ${day}`),
    ),
  ]);
  await batch.commit();
  const phone = await newPhone(patient);
  await openThread(phone, therapist);
  await phone.field('Escribe un mensaje').fill('Sin terminar');
  await phone.button('Atrás').click();

  await openFromSettings(phone, 'Exportar mis datos');
  await phone.page.route('**/readExportPage', route => route.abort(), {
    times: 1,
  });
  await phone.button('Crear archivo').click();
  await expect(phone.text('No pudimos conectar')).toBeVisible();
  const text = String(await takeExport(phone));
  await expect(phone.text('1 elemento sigue cifrado')).toBeVisible();

  const data = JSON.parse(text);
  expect(data).toMatchObject({
    users: [{email: patient.email}],
    consents: [{grants: [{purpose: 'healthData'}, {purpose: 'remoteCare'}]}],
    questionnaireResponses: [{answers: {mainConcern: 'anxiety'}}],
    assistantMessages: [{content: {text: 'No descanso'}}],
    bookings: [
      {id: session.id, startAt: new Date(session.startAt).toISOString()},
    ],
    payments: [{amountMinor: session.priceMinor, status: 'succeeded'}],
  });
  expect(data.journalEntries).toHaveLength(102);
  expect(textsOf(data.journalEntries)).toContain('Salí a caminar 🌊');
  expect(data.journalEntries.filter(({sealed}) => sealed)).toMatchObject([
    {content: null},
  ]);
  expect(textsOf(data.threads[0].messages)).toEqual([
    'Allí nos vemos',
    'Hasta el lunes',
  ]);
  expect(data.threads[0].taskAnswers).toContainEqual(
    expect.objectContaining({score: {total: 12, risk: false}}),
  );
  expect(JSON.stringify(data.threads[0].tasks)).toContain('gad-7');
  expect(JSON.stringify(data.onThisPhone.drafts)).toContain('Sin terminar');
  expect(text).not.toMatch(/clinicalNotes|Duerme mal/);
});

test(
  'deleted account is purged after 30 days',
  {lock: 'purgeAccounts'},
  async ({newPhone, server}) => {
    const {patient, therapist, session} = await pairWithHistory(server);
    await server.session(patient, therapist, Date.now() + 3 * HOUR);
    const phone = await newPhone(patient);

    await test.step('it says what will happen, then closes', async () => {
      await openFromSettings(phone, 'Eliminar cuenta');
      await expect(phone.text(/^(Con|Sin) reembolso$/)).toHaveText([
        'Sin reembolso',
        'Con reembolso',
      ]);
      await expect(phone.button('Exportar antes mis datos')).toBeVisible();
      await confirmDeletion(phone);
      await expect
        .poll(async () => (await server.read(`payments/${session.id}`)).status)
        .toBe('refunded');
      await phone.button('Crisis').click();
      await expect(phone.text('123')).toBeVisible();
      await phone.button('Atrás').click();
    });

    await test.step('signing in on day 29 offers to restore it', async () => {
      await purgeAfter(server, phone, patient, 29);
      const other = await newPhone();
      await other.button(/Google/).click();
      await card(other, patient.email).click();
      await other.button('Recuperar mi cuenta').click();
      await other.tab('Diario').click();
      await expect(card(other, 'Salí a caminar')).toBeVisible();
      await other.close();
    });

    await test.step('on day 30 it leaves the server and the phone', async () => {
      await expect(phone.heading('Hola, Elena')).toBeVisible();
      await openFromSettings(phone, 'Eliminar cuenta');
      await expect(phone.text('No tienes sesiones por cancelar')).toBeVisible();
      await confirmDeletion(phone);
      await purgeAfter(server, phone, patient, 30);
      expect(await server.read(`users/${patient.id}`)).toBeUndefined();
      await expect(server.context.auth.getUser(patient.id)).rejects.toThrow(
        'no user record',
      );
      await expectStored(server, 'journalEntries', patient, 0);
      await expectStored(server, 'payments', patient, 2);
      await expect(phone.button(/Google/)).toBeVisible();
      await expect.poll(() => deviceStorageOf(phone)).not.toContain(patient.id);
    });

    await test.step('the therapist keeps the conversation and the notes', async () => {
      const theirs = await newPhone(therapist);
      await expectConversationKept(theirs, patient);
      await openPatient(theirs, patient);
      await expect(card(theirs, 'Duerme mal')).toBeVisible();
      await expect(courseOf(theirs, 'GAD-7')).toContainText('Moderado');
    });
  },
);

test(
  'a therapist leaves only with their notes, and their patient’s screens keep working',
  {lock: 'purgeAccounts'},
  async ({newPhone, server}) => {
    const {patient, therapist} = await pairWithHistory(server);
    const pdf = pdfOf(600_000);
    await addDocument(server.context, therapist.id, 'máster.pdf', pdf);
    const phone = await newPhone(therapist);

    await openFromSettings(phone, 'Eliminar cuenta');
    await expect(
      phone.text('Tienes notas clínicas sin exportar'),
    ).toBeVisible();
    await expect(phone.button('Eliminar mi cuenta')).toBeDisabled();
    await phone.button('Exportar antes mis datos').click();
    const {clinicalNotes, credentialFiles} = JSON.parse(
      dataIn(await takeExport(phone)),
    );
    expect(
      clinicalNotes.sort((a, b) => a.at.localeCompare(b.at)),
    ).toMatchObject([
      {patientId: patient.id, content: {answers: {text: 'Duerme mal'}}},
      {content: {form: {scaleId: 'gad-7'}}, score: {total: 12}},
    ]);
    expect(
      credentialFiles.some(({base64}) => base64 === pdf.toString('base64')),
    ).toBe(true);
    await expect(phone.text('El archivo tiene todos tus datos')).toBeVisible();
    await phone.button('Atrás').click();
    await confirmDeletion(phone);
    expect(
      await server.read(`therapistListings/${therapist.id}`),
    ).toBeUndefined();

    await purgeAfter(server, phone, therapist, 30);
    await expectStored(server, 'clinicalNotes', patient, 0);
    const hers = await newPhone(patient);
    await card(hers, 'Con reembolso').click();
    await expect(hers.text('Amaina canceló esta sesión')).toBeVisible();
    await expect(card(hers, 'Ver su perfil')).toBeHidden();
    await hers.button('Atrás').click();
    await expectConversationKept(hers, therapist);
  },
);
