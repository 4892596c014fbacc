import {DAY} from '../../../domain/core/time';
import {closeThread} from '../../../functions/src/messages/closeThread';
import {saveAnswers} from '../../support/answers';
import {expect, test} from '../../support/browser';
import {STEPS, giveConsent, goOn} from '../../support/intake';
import {exportFrom} from '../../support/pdf';
import {DETAILS, storeShared} from '../../support/safety';
import {
  card,
  deviceStorageOf,
  expectStored,
  openPatient,
} from '../../support/sealed';
import {openSettings} from '../../support/settings';

const TERMS = 'Atiendo solo con la cámara encendida.';

async function writeTerms(phone, text) {
  await phone.radio('Consentimiento').click();
  await expect(phone.text('no asesoría legal')).toBeVisible();
  await phone.field('Texto del consentimiento').fill(text);
  await phone.button('Guardar').click();
  await expect(phone.button('Guardar')).toBeHidden();
}

async function openOffer(phone) {
  await openSettings(phone);
  await card(phone, 'Ficha y consentimiento').click();
}

test('intake and consent reach the record', async ({newPhone, server}) => {
  const [patient, therapist] = [
    await server.patient(),
    await server.therapist(),
  ];
  const first = await newPhone(therapist);

  await test.step('the therapist adds a question and their own terms', async () => {
    await openOffer(first);
    await first.button('Añadir una pregunta').click();
    await first.field('Texto de la pregunta').fill('¿Con quién vives?');
    await writeTerms(first, TERMS);
    await first.close();
  });

  await saveAnswers(server.context, patient, {mainConcern: 'grief'});
  await server.session(patient, therapist, Date.now() + 2 * DAY);
  await storeShared(
    server.context,
    patient,
    therapist,
    'emergencyDetails',
    DETAILS,
  );
  const hers = await newPhone(patient);

  await test.step('the patient fills the intake in, across a restart', async () => {
    await card(hers, 'Ficha inicial').click();
    await hers.field('Fecha de nacimiento').fill('31/02/95');
    await hers.button('Continuar').click();
    await expect(hers.text('Escribe día, mes y año')).toBeVisible();
    const titles = Object.keys(STEPS);
    for (const [at, title] of titles.slice(0, -1).entries()) {
      await STEPS[title](hers, 'Desde que murió mi padre me quiero morir');
      await goOn(hers, titles[at + 1]);
    }
    await expect(hers.text('Ver líneas de ayuda')).toBeVisible();

    await hers.airplaneMode(true);
    await hers.restart();
    await card(hers, 'Sigue donde la dejaste').click();
    await expect(hers.field(/^Su teléfono/)).toHaveValue(
      DETAILS.contact.number,
    );
    await hers.airplaneMode(false);
    await goOn(hers, 'Preguntas de tu terapeuta');
    await hers.field('¿Con quién vives? (opcional)').fill('Con mi gata');
    await goOn(hers, 'Revisa las respuestas');
    await expect(hers.text('aunque elimines tu cuenta')).toBeVisible();
    await expect(hers.text('Duelo')).toBeHidden();
    await hers.checkbox(/^Añadir mi cuestionario/).click();
    await hers.button('Enviar la ficha').click();
  });

  await test.step('and consents to the therapist’s text', async () => {
    await expect(hers.text(TERMS)).toBeVisible();
    await hers.button('Aceptar y enviar').click();
    await expect(hers.text('marca la casilla')).toBeVisible();
    await giveConsent(hers, 'Elena Paz Ruiz');
    await expect(card(hers, 'Enviada el')).toBeVisible();
    await expect(card(hers, 'Aceptado el')).toBeVisible();
    await expectStored(server, 'clinicalNotes', patient, 0);
  });

  const theirs = await newPhone(therapist);
  const back = () => theirs.button('Atrás').click();

  await test.step('the therapist’s phone files both when it next opens', async () => {
    const news = card(theirs, 'Lee la ficha de Elena Paz');
    await expect(news).toContainText('Puede hablar de un riesgo');
    await news.click();
    for (const answer of [
      '1.020.456.789',
      '14 mar 1995',
      '+57 310 5551234',
      'Con mi gata',
      'Duelo',
    ]) {
      await expect(theirs.text(answer)).toBeVisible();
    }
    await back();
    await expect(theirs.tab('Pacientes')).toBeVisible();
    await expect(news).toBeHidden();
    await expectStored(server, 'clinicalNotes', patient, 2);
  });

  await test.step('the record keeps the accepted text after it is rewritten', async () => {
    await openOffer(theirs);
    await writeTerms(theirs, 'Otros términos');
    await back();
    await back();
    await openPatient(theirs, patient);
    await expect(theirs.text(/\d\d años · Manizales/)).toBeVisible();
    await card(theirs, 'Aceptado el').click();
    await expect(theirs.text(TERMS)).toBeVisible();
    await expect(theirs.text('Elena Paz Ruiz')).toBeVisible();
    await back();
  });

  await test.step('and a later withdrawal', async () => {
    await card(hers, 'Aceptado el').click();
    await expect(hers.text('cambió su texto')).toBeVisible();
    await hers.button('Retirar mi consentimiento').click();
    await hers.button('Sí, retirarlo').click();
    await expect(hers.text('Retiraste tu consentimiento')).toBeVisible();
    await expect(card(theirs, 'Retirado el')).toBeVisible();
    await expectStored(server, 'clinicalNotes', patient, 3);
  });

  await test.step('the patient’s export has all three, opened', async () => {
    await hers.button('Atrás').click();
    await openSettings(hers);
    await card(hers, 'Exportar mis datos').click();
    const {threads} = JSON.parse(String(await exportFrom(hers)));
    const sent = threads[0].submissions.sort((a, b) =>
      a.sentAt.localeCompare(b.sentAt),
    );
    expect(sent.map(({content}) => content)).toMatchObject([
      {answers: {birthDate: '1995-03-14'}},
      {form: {text: TERMS}},
      {kind: 'withdrawal'},
    ]);
  });
});

test('a therapist fills the intake in with the patient, who is then not asked for it', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = [
    await server.patient(),
    await server.therapist(),
  ];
  await server.session(patient, therapist, Date.now() + 2 * DAY);
  const [hers, theirs] = await Promise.all([
    newPhone(patient),
    newPhone(therapist),
  ]);

  await openPatient(theirs, patient);
  await theirs.button('Completar la ficha en consulta').click();
  await theirs.field('Fecha de nacimiento').fill('14 de marzo de 1995');
  for (const title of [
    ...Object.keys(STEPS).slice(1),
    'Revisa las respuestas',
  ]) {
    await goOn(theirs, title);
  }
  await theirs.button('Guardar en la historia').click();

  await expect(theirs.text(/^\d\d años/)).toBeVisible();
  await expect(card(hers, 'Ficha inicial')).toContainText(
    'Completada en consulta',
  );
  await expectStored(server, 'clinicalNotes', patient, 1);
});

test('an intake that can no longer be sent can be discarded', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = [
    await server.patient(),
    await server.therapist(),
  ];
  await server.session(patient, therapist, Date.now() + 2 * DAY);
  const hers = await newPhone(patient);
  const stored = () => deviceStorageOf(hers);
  await card(hers, 'Ficha inicial').click();
  await hers.field('Número de documento').fill('1.020.456.789');
  await expect.poll(stored).toContain('/drafts/intake/');

  await server.call(closeThread, patient, {therapistId: therapist.id});
  await hers.button('Descartar').click();
  await hers.page
    .getByRole('dialog')
    .getByRole('button', {name: 'Descartar', exact: true})
    .click();
  await expect(hers.field('Número de documento')).toBeHidden();
  await expect.poll(stored).not.toContain('/drafts/intake/');
});
