import {expect, test} from '../support/browser';
import {readReleased, restoreDatabase, restorePhone} from '../support/released';
import {
  bubbles,
  card,
  enterCode,
  expectStored,
  openPatient,
  openThread,
} from '../support/sealed';
import {unlock} from '../support/settings';

const ADDRESS = 'Calle Almendros 7, Cali';

async function expectJournal(phone) {
  for (const text of ['enviada 🌊', 'corregida', 'en cola']) {
    await expect(card(phone, `Entrada ${text}`)).toBeVisible();
  }
  await expect(card(phone, /Entrada por (corregir|borrar)/)).toHaveCount(0);
}

async function expectUnsent(phone, name) {
  await expect(bubbles(phone)).toHaveText([
    new RegExp(`${name}, en cola.*En espera`),
    /Olga, enviado/,
    /Irene, enviado/,
  ]);
  await expect(phone.field('Escribe un mensaje')).toHaveValue(
    `${name}, a medias`,
  );
}

test('data stored by version 1 opens whole', async ({newPhone, server}) => {
  const {documents, phones} = readReleased('v1/phones');
  const patient = documents['users/v1-patient'];
  const therapist = documents['users/v1-therapist'];
  await restoreDatabase(server.context, documents);
  const [hers, theirs] = await Promise.all(
    [patient, therapist].map(async ({id}) => {
      const phone = await newPhone();
      await restorePhone(phone, phones[id]);
      return phone;
    }),
  );

  await test.step('the patient’s phone, with no network', async () => {
    await expect(hers.text(therapist.displayName).first()).toBeVisible();
    await hers.button('Crisis').click();
    await expect(hers.text('Dejo de contestar')).toBeVisible();
    await expect(hers.button(/^Llamar a Ana.*300 1234567/)).toBeVisible();
    await hers.button('Atrás').click();
    await card(hers, 'Compartir con tu terapeuta').click();
    await expect(hers.text(ADDRESS)).toBeVisible();
    await hers.button('Atrás').click();

    await hers.tab('Asistente').click();
    await expect(hers.text('Pregunta al asistente')).toBeVisible();
    await expect(hers.field('Escribe al asistente')).toHaveValue(
      'Pregunta a medias',
    );

    await hers.tab('Diario').click();
    await expectJournal(hers);
    await hers.button('Continuar').click();
    await expect(hers.field('¿Qué quieres contar?')).toHaveValue(
      'Entrada a medias',
    );
    await hers.button('Atrás').click();
    await openThread(hers, therapist);
    await expectUnsent(hers, 'Irene');
  });

  await test.step('the therapist’s, behind its lock', async () => {
    await unlock(theirs);
    await openThread(theirs, patient);
    await expectUnsent(theirs, 'Olga');
  });

  await test.step('both queues are sent, once', async () => {
    await Promise.all([hers, theirs].map(phone => phone.airplaneMode(false)));
    for (const phone of [hers, theirs]) {
      await expect(bubbles(phone)).toHaveText(
        ['en cola', 'en cola', 'enviado', 'enviado'].map(
          text => new RegExp(`, ${text}(?!.*En espera)`),
        ),
      );
    }
    await expectStored(server, 'clinicalNotes', patient, 2);
  });

  await test.step('the notes, and what the patient shared', async () => {
    await theirs.restart();
    await unlock(theirs);
    await openPatient(theirs, patient);
    await theirs.radio('Historia').click();
    await expect(card(theirs, 'Nota enviada')).toContainText(
      /Texto libre.*Sin firmar/,
    );
    await expect(card(theirs, 'Nota en cola')).toBeVisible();
    await theirs.radio('Resumen').click();
    await expect(theirs.text('1 día con entradas')).toBeVisible();
    await card(theirs, 'En una emergencia').click();
    await expect(theirs.text(ADDRESS)).toBeVisible();
    await theirs.button('Cerrar').click();
    await theirs.button('Continuar').click();
    await expect(theirs.field('Nota')).toHaveValue('Nota a medias');
  });

  await test.step('its recovery code opens a new phone', async () => {
    const next = await newPhone(patient);
    await next.tab('Diario').click();
    await enterCode(next, phones[patient.id].recoveryCode);
    await expectJournal(next);
  });
});
