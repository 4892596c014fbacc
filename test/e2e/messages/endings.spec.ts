import {randomUUID} from 'node:crypto';
import {DAY} from '../../../domain/core/time';
import {expect, test} from '../../support/browser';
import {chooseInThread} from '../../support/invitations';
import {storeMessage} from '../../support/rights';
import {
  bubbles,
  card,
  openPatient,
  openThread,
  sendMessage,
} from '../../support/sealed';

test('a thread is closed and reopened with no word lost, a patient archived and restored, and a report dismissed', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist, verifier] = await Promise.all([
    server.patient(),
    server.therapist({displayName: `Olga ${randomUUID().slice(0, 8)}`}),
    server.account('verifier'),
  ]);
  await server.session(patient, therapist, Date.now() + 2 * DAY);
  await storeMessage(server.context, patient, therapist, 'Gracias');
  const [hers, theirs, staff] = await Promise.all(
    [patient, therapist, verifier].map(user => newPhone(user)),
  );
  await openThread(theirs, patient);
  await expect(bubbles(theirs)).toHaveText([/Gracias/]);
  await theirs.airplaneMode(true);
  await sendMessage(theirs, 'Nos vemos');
  await expect(bubbles(theirs).first()).toHaveText(/En espera/);
  await theirs.field('Escribe un mensaje').fill('a medias');

  await openThread(hers, therapist);
  await chooseInThread(hers, 'Cerrar conversación');
  await expect(hers.text('Tus sesiones pagadas siguen en pie')).toBeVisible();
  await hers.button('Sí, cerrar').click();
  await expect(hers.button('Buscar otro terapeuta')).toBeVisible();
  await expect(hers.field('Escribe un mensaje')).toBeHidden();

  await theirs.airplaneMode(false);
  await expect(theirs.text('Elena Paz cerró la conversación')).toBeVisible();
  await expect(bubbles(theirs)).toHaveText([
    /Nos vemos.*No enviado/,
    /Gracias/,
  ]);
  await expect(theirs.field('Tu borrador, sin enviar')).toHaveValue('a medias');

  await chooseInThread(hers, 'Reportar este perfil');
  await hers.radio('Falta o llega tarde').click();
  await hers.button('Enviar reporte').click();
  await expect(hers.text('Recibimos tu reporte')).toBeVisible();
  await expect(bubbles(hers)).toHaveText([/Gracias/]);
  await hers.button('Reabrir').click();
  await expect(theirs.field('Escribe un mensaje')).toHaveValue('a medias');
  await theirs.button('Reintentar').click();
  await expect(bubbles(hers)).toHaveText([/Nos vemos/, /Gracias/]);

  await theirs.button('Atrás').click();
  await openPatient(theirs, patient);
  await theirs.button('Archivar paciente').click();
  await expect(theirs.text('siguen en tu agenda')).toBeVisible();
  await theirs.button('Sí, archivar').click();
  await expect(theirs.text('Está en Archivados')).toBeVisible();
  await theirs.button('Atrás').click();
  await expect(theirs.heading('No tienes pacientes actuales')).toBeVisible();
  await theirs.radio('Archivados').click();
  await theirs.tab('Inicio').click();
  await expect(theirs.text(/^0\s*pacientes$/)).toBeVisible();
  await openPatient(theirs, patient);
  await theirs.button('Restaurar').click();
  await theirs.button('Atrás').click();
  await expect(theirs.heading('No hay nadie en Archivados')).toBeVisible();

  await staff.radio('Reportes').click();
  await card(staff, therapist.displayName).click();
  await expect(staff.text('De alguien que es su paciente')).toBeVisible();
  await staff.button('Suspender').click();
  await expect(staff.text('delate a quien reportó')).toBeVisible();
  await staff.button('Cancelar').click();
  await staff.button('Descartar el reporte').click();
  await staff.button('Sí, descartar').click();
  await expect(staff.radio('Reportes')).toBeChecked();
  await expect(card(staff, therapist.displayName)).toBeHidden();
});
