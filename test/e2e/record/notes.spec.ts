import {sampleNote} from '../../../dev/samples/notes';
import {writeSealed} from '../../../dev/samples/sealed';
import {sampleLicense} from '../../../dev/samples/therapists';
import {DAY, MINUTE} from '../../../domain/core/time';
import {exportText} from '../../../domain/privacy/export';
import {notesOn} from '../../../domain/sealing/lists';
import {expect, test} from '../../support/browser';
import {dataIn, exportFrom} from '../../support/pdf';
import {
  addAddendum,
  addDiagnosis,
  beginTemplate,
  consentOf,
  finalEntries,
  goalOf,
  intakeOf,
  signNote,
  signedNote,
  storeRecord,
} from '../../support/record';
import {
  card,
  chooseTemplate,
  expectStored,
  openPatient,
} from '../../support/sealed';
import {lockSwitch, openSettings, unlock} from '../../support/settings';

async function practiceIn(server) {
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist(),
  ]);
  await server.session(patient, therapist, Date.now() - 20 * MINUTE);
  const write = (content, daysAgo) =>
    writeSealed(
      server.context.db,
      therapist.id,
      notesOn(patient.id),
      content,
      Date.now() - daysAgo * DAY,
    );
  return {patient, therapist, write};
}

test('a signed note cannot change', async ({newPhone, server}) => {
  const {patient, therapist, write} = await practiceIn(server);
  await write(sampleNote('progress', {brought: 'Sin ideación suicida'}), 60);
  const [phone, other] = await Promise.all([
    newPhone(therapist),
    newPhone(therapist),
  ]);
  const {
    docs: [{ref}],
  } = await server.context.db
    .collection('clinicalNotes')
    .where('patientId', '==', patient.id)
    .get();
  for (const one of [phone, other]) {
    await openPatient(one, patient);
    await card(one, /Sin firmar.*Sin ideación/).click();
    await one.airplaneMode(true);
  }

  await test.step('signing offline waits through a restart, and says so', async () => {
    await signNote(phone);
    await expect(card(phone, 'Sin ideación')).toContainText('Firma en espera');
    await phone.restart();
    await openPatient(phone, patient);
    await card(phone, 'Firma en espera').click();
    await expect(phone.text('La firma espera en este teléfono')).toBeVisible();
    await addAddendum(phone, 'Lo negó dos veces');
    expect(await server.read(ref.path)).not.toHaveProperty('lockedAt');
    await phone.airplaneMode(false);
    await expect(
      phone.text(`Sara Quintero · Lic. ${sampleLicense(therapist.id)} · `),
    ).toHaveCount(2);
  });
  const signed = await server.read(ref.path);
  expect(signed.lockedAt).toEqual(signed.changedAt);
  await expect(phone.page.locator('#root').getByRole('textbox')).toHaveCount(0);
  await expect(phone.button(/Eliminar|Guardar/)).toHaveCount(0);

  await test.step('another phone’s stale edit becomes a note of its own', async () => {
    await other.field('Lo que trajo').fill('Con ideación suicida');
    await other.button('Guardar').click();
    await other.radio('Historia').click();
    await other.airplaneMode(false);
    await expect(card(other, 'Sin ideación')).toContainText(
      /Firmada.*Lo negó dos veces/s,
    );
    await expect(card(other, 'Con ideación')).toContainText(
      /Sin firmar.*Editada el.*Otra versión/s,
    );
    await expectStored(server, 'clinicalNotes', patient, 3);
  });
  expect(await server.read(ref.path)).toEqual(signed);
});

test('a long record is summed up, searched and added to offline', async ({
  newPhone,
  server,
}) => {
  const {patient, therapist, write} = await practiceIn(server);
  const birthDate = new Date(Date.now() - 31.5 * 365 * DAY)
    .toISOString()
    .slice(0, 10);
  await Promise.all([
    write(intakeOf({birthDate, city: 'Cali'}), 90),
    write(consentOf('Elena Paz'), 89),
    write(goalOf('Dormir mejor'), 88),
    write(
      signedNote({
        worked: 'Discusión con su JEFA',
        signs: 'present',
        plan: 'Traer el registro',
      }),
      80,
    ),
    ...Array.from({length: 30}, (_, day) =>
      write(signedNote({brought: `Semana ${day}`}), day + 1),
    ),
  ]);
  const phone = await newPhone(therapist);
  await openPatient(phone, patient);
  await expect(phone.text('31 años · Cali')).toBeVisible();
  await phone.airplaneMode(true);
  await phone.restart();
  await openPatient(phone, patient);
  await expect(phone.text('Consentimiento aceptado')).toBeVisible();
  await expect(phone.text('Señales de riesgo')).toBeVisible();

  await test.step('a diagnosis is read as it is typed, and each change is dated', async () => {
    await addDiagnosis(phone, 'ansiedad', 'Ansiedad generalizada');
    await expect(phone.text('Escribe un solo código CIE')).toBeVisible();
    await phone.field('Código CIE').fill('f411');
    await phone.button('Firmar y guardar').click();
    await expect(card(phone, 'F41.1 · Ansiedad')).toContainText('Provisional');
    await card(phone, 'Dormir mejor').click();
    await phone.radio('Logrado').click();
    await phone.button('Firmar y guardar').click();
    await expect(card(phone, 'Dormir mejor')).toContainText('Logrado');
    await phone.button('Buscar en la historia').click();
    await phone.field('Buscar en la historia').fill('dormir');
    await expect(card(phone, 'Dormir mejor')).toHaveText([
      /Logrado/,
      /En curso/,
    ]);
  });

  await phone.field('Buscar en la historia').fill('jefa DISCUSION');
  await expect(phone.text('1 resultado')).toBeVisible();
  await expect(card(phone, 'Discusión con su JEFA')).toBeVisible();

  await test.step('a new note has the last plan, and an own template loses no word', async () => {
    await phone.button('Escribir nota').click();
    await expect(phone.text('Traer el registro')).toBeVisible();
    await phone.field('Lo que trajo').fill('Vino en pareja');
    await beginTemplate(phone, 'Pareja', 'Acuerdos');
    await phone.button('Guardar').click();
    await card(phone, 'Acuerdos').waitFor();
    await phone.button('Atrás').click();
    await chooseTemplate(phone, 'Pareja');
    await phone.field('Acuerdos').fill('Cenar sin pantallas');
    await phone.radio('Sin señales').click();
    await signNote(phone);
    await phone.radio('Resumen').click();
    await expect(phone.text('Señales de riesgo')).toBeHidden();
    await card(phone, 'Vino en pareja').click();
    await expect(phone.text('Cenar sin pantallas')).toBeVisible();
  });
});

test('the account’s export opens every kind of entry, and the templates', async ({
  newPhone,
  server,
}) => {
  const {patient, therapist} = await practiceIn(server);
  await storeRecord(server.context.db, therapist, patient, 'Duerme mal');
  const phone = await newPhone(therapist);
  await openSettings(phone);
  await card(phone, 'Exportar mis datos').click();
  const file = JSON.parse(dataIn(await exportFrom(phone)));

  expect(file.noteTemplates).toMatchObject([{content: {title: 'Duerme mal'}}]);
  const aDate = expect.stringMatching(/^\d{4}-/);
  for (const content of finalEntries('Duerme mal')) {
    expect(
      file.clinicalNotes.find(entry => entry.content.kind === content.kind),
    ).toMatchObject({
      content: JSON.parse(exportText(content)),
      lockedAt: aDate,
    });
  }
});

test('a therapist’s app lock starts on where the phone has a screen lock, and stays off once turned off', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone();
  await phone.fault('screenLock');
  await phone.signInDirectly(await server.therapist());
  await expect(phone.text('Activamos el bloqueo')).toBeVisible();
  await phone.restart();
  await unlock(phone);
  await openSettings(phone);
  await lockSwitch(phone).click();
  await phone.button('Recognise me').click();
  await expect(lockSwitch(phone)).not.toBeChecked();
  await phone.restart();
  await openSettings(phone);
  await expect(lockSwitch(phone)).not.toBeChecked();
});
