import {readFile} from 'node:fs/promises';
import {HOST, PROJECT_ID} from '../../../dev/addresses';
import {samplePdf} from '../../../dev/samples/documents';
import {emulatorLog} from '../../../dev/stack/emulators';
import {DAY, MINUTE} from '../../../domain/core/time';
import {ALL_CONSENTS, tellAssistant} from '../../support/assistant';
import {expect, test} from '../../support/browser';
import {ports} from '../../support/environment';
import {filesOn, sendFile} from '../../support/files';
import {fillIntake, giveConsent} from '../../support/intake';
import {wholeDatabase, withDecodings} from '../../support/operator';
import {pdfFrom, textOfPdf} from '../../support/pdf';
import {
  addAddendum,
  addDiagnosis,
  addGoal,
  beginTemplate,
  signNote,
} from '../../support/record';
import {answerScale} from '../../support/scales';
import {
  bubbles,
  card,
  deviceStorageOf,
  expectStored,
  openPatient,
  openThread,
  sendMessage,
  withOwnKey,
  writeEntry,
  writeNote,
} from '../../support/sealed';
import {assign, sendAnswer} from '../../support/tasks';

test('operator sees no clinical text', async ({newPhone, server, request}) => {
  const MARK = 'zarzamora';
  const marked = where => `${MARK} en ${where}`;
  const [patient, therapist] = [
    await server.patient({consents: ALL_CONSENTS}),
    await server.therapist(),
  ];
  await server.session(patient, therapist, Date.now() + 2 * DAY);
  const [hers, theirs] = await Promise.all([
    newPhone(patient),
    newPhone(therapist),
  ]);

  await test.step('in the journal', async () => {
    await writeEntry(hers, marked('el diario'));
    await expectStored(server, 'journalEntries', patient, 1);
  });
  await test.step('to the assistant', async () => {
    await hers.tab('Asistente').click();
    await tellAssistant(hers, marked('el asistente'));
    await expectStored(server, 'assistantMessages', patient, 2);
  });
  await test.step('in a note', async () => {
    await openPatient(theirs, patient);
    await writeNote(theirs, marked('una nota'));
    await expectStored(server, 'clinicalNotes', patient, 1);
  });
  await test.step('in the rest of the record, and a template', async () => {
    await addDiagnosis(theirs, 'F41.1', marked('un diagnóstico'));
    await addGoal(theirs, marked('un objetivo'));
    await card(theirs, marked('una nota')).click();
    await beginTemplate(theirs, marked('una plantilla'), marked('su pregunta'));
    await theirs.button('Guardar').click();
    await card(theirs, marked('una plantilla')).waitFor();
    await theirs.button('Atrás').click();
    await theirs.field('Apuntes privados').fill(marked('un apunte'));
    await signNote(theirs);
    await card(theirs, marked('una nota')).click();
    await addAddendum(theirs, marked('una adenda'));
    await expectStored(server, 'clinicalNotes', patient, 4);
  });
  await test.step('in an intake, a consent and their filed copies', async () => {
    await hers.tab('Sesiones').click();
    await fillIntake(hers, marked('la ficha'));
    await hers.button('Enviar la ficha').click();
    await giveConsent(hers, marked('el consentimiento'));
    await expectStored(server, 'clinicalNotes', patient, 6);
  });
  await test.step('in a task, the library and an answer, and which scale was given', async () => {
    await theirs.restart();
    await openPatient(theirs, patient);
    await theirs.radio('Tareas').click();
    await assign(theirs, 'Escribir una indicación', async () => {
      await theirs.field('Título').fill(marked('una tarea'));
      await theirs.checkbox('Guardar también en mi biblioteca').click();
    });
    await card(hers, marked('una tarea')).click();
    await hers.field(/^¿Quieres contar/).fill(marked('una respuesta'));
    await sendAnswer(hers);
    await expect(card(theirs, marked('una respuesta'))).toBeVisible();
    await assign(theirs, 'GAD-7');
    await assign(theirs, 'PHQ-9');
    // Opening a task starts a listener, which on the emulator would miss a commit that is under way.
    await card(hers, 'Ánimo (muestra)').waitFor();
    for (const [title, places] of [
      ['Tensión (muestra)', [0]],
      ['Ánimo (muestra)', Array(9).fill(3)],
    ]) {
      await card(hers, title).click();
      await answerScale(hers, places);
      await sendAnswer(hers);
      await hers.button('Cerrar').click();
    }
    await expect(theirs.text(/^Respuesta de riesgo · /)).toBeVisible();
    const thread = `threads/${therapist.id}_${patient.id}`;
    for (const part of ['tasks', 'taskAnswers']) {
      const {docs} = await server.context.db
        .collection(`${thread}/${part}`)
        .get();
      expect(new Set(docs.map(one => one.get('sealed').length)).size).toBe(1);
    }
  });
  await test.step('in a message, a file and its name, the queue and a draft', async () => {
    await openThread(hers, therapist);
    await sendMessage(hers, marked('un mensaje'));
    await expect(bubbles(hers)).toHaveText([/Enviado/]);
    await sendFile(
      hers,
      `${marked('un nombre')}.pdf`,
      samplePdf(marked('un PDF')),
    );
    await expect(bubbles(hers)).toHaveText([/PDF.*Enviado/, /Enviado/]);
    await hers.airplaneMode(true);
    await sendFile(hers, `${marked('otro')}.pdf`, samplePdf(marked('la cola')));
    await sendMessage(hers, marked('la cola'));
    await hers.field('Escribe un mensaje').fill(marked('un borrador'));
    await expect
      .poll(() => deviceStorageOf(hers))
      .toMatch(/\/cache\/.*\/drafts\/.*\/queue\//);
  });

  const places = {
    // The catalogue names every scale, and nobody.
    database: JSON.stringify(
      JSON.parse(await wholeDatabase(request)).filter(
        ({document}) => !document?.name.includes('/documents/scales/'),
      ),
    ),
    logs: await readFile(emulatorLog(ports), 'utf8'),
    patientPhone: await deviceStorageOf(hers),
    patientFiles: JSON.stringify(await filesOn(hers)),
    therapistPhone: await deviceStorageOf(theirs),
    control: `x${Buffer.from(marked('claro')).toString('base64')}`,
  };
  expect(places.database.includes(`${patient.id}/messages/`)).toBe(true);
  expect(places.database.includes('/fileChunks/0')).toBe(true);
  expect(JSON.parse(places.patientFiles)).toHaveLength(2);
  expect(
    Object.keys(places).filter(place =>
      new RegExp(`${MARK}|phq-9|\\(muestra\\)`).test(
        withDecodings(places[place]),
      ),
    ),
  ).toEqual(['control']);
});

test('acceptance 12: a note is its author’s to edit, export and delete, and is denied to another therapist', async ({
  newPhone,
  server,
  request,
}) => {
  const patient = await server.patient();
  const [author, colleague] = [
    await server.therapist(),
    await server.therapist(),
  ];
  await server.session(patient, author, Date.now() - 20 * MINUTE);
  await server.session(patient, colleague, Date.now() + 2 * DAY);
  const [authors, colleagues] = await Promise.all([
    newPhone(author),
    newPhone(colleague),
  ]);

  await openPatient(authors, patient);
  await writeNote(authors, 'Duerme mal');
  await card(authors, 'Duerme mal').click();
  await authors.field('Nota').fill('Duerme mejor');
  await authors.button(/^Sesión: /).click();
  await authors.radio(/^(Hoy|Ayer), /).click();
  await authors.button('Guardar').click();
  await expect(card(authors, 'Duerme mejor')).toContainText('Sesión del');
  await expectStored(server, 'clinicalNotes', patient, 1);

  await openPatient(colleagues, patient);
  await expect(colleagues.text('Aún no hay notas')).toBeVisible();
  // No screen leads to another's note, so it is asked for with the sign-in that each phone holds.
  const {docs} = await server.context.db
    .collection('clinicalNotes')
    .where('patientId', '==', patient.id)
    .get();
  const statusFor = async phone => {
    const [, token] = (await deviceStorageOf(phone)).match(
      /accessToken\W+([\w.-]+)/,
    );
    const url = `http://${HOST}:${ports.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents/${docs[0].ref.path}`;
    return (
      await request.get(url, {headers: {authorization: `Bearer ${token}`}})
    ).status();
  };
  expect([await statusFor(authors), await statusFor(colleagues)]).toEqual([
    200, 403,
  ]);

  await authors.button('Documentos').click();
  expect(textOfPdf(await pdfFrom(authors))).toMatch(
    /Elena Paz.*Sesión del .*Duerme mejor.*Sin firmar.*Antes decía: Nota Duerme mal.*Confirmada/,
  );
  await authors.button('Atrás').click();

  await card(authors, 'Duerme mejor').click();
  await authors.button('Eliminar nota').click();
  await authors.button('Eliminar').click();
  await expectStored(server, 'clinicalNotes', patient, 0);
});

test('signing out warns of what would be lost, then leaves nothing on the phone', async ({
  newPhone,
  server,
}) => {
  const patient = await withOwnKey(server, await server.patient());
  const phone = await newPhone(patient);
  await phone.tab('Diario').click();
  await expect(phone.text('Tu diario empieza aquí')).toBeVisible();
  await phone.airplaneMode(true);
  await writeEntry(phone, 'Sin enviar');
  await expect(phone.button('Ver mi código')).toBeVisible();

  await phone.button('Tu cuenta').click();
  await phone.button('Ajustes').click();
  // This write waits in Firestore's own memory.
  await phone.button('Idioma: Español').click();
  await phone.radio('English').click();
  await phone.button('Sign out').click();
  await expect(phone.text('You have 1 unsent or unsaved text')).toBeVisible();
  await expect(
    phone.text('You haven’t saved your recovery code'),
  ).toBeVisible();
  await phone.button('Sign out anyway').click();
  await expect.poll(() => deviceStorageOf(phone)).not.toContain(patient.id);

  await phone.airplaneMode(false);
  await phone.signIn(patient);
  await phone.tab('Diario').click();
  await expect(phone.heading('Este teléfono necesita tu código')).toBeVisible();
  expect((await server.read(`users/${patient.id}`)).language).toBe('es');
  await expectStored(server, 'journalEntries', patient, 0);
});
