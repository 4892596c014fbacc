import {DAY} from '../../../domain/core/time';
import {readCase} from '../../../functions/src/support/desk/readCase';
import {ALL_CONSENTS, tellAssistant} from '../../support/assistant';
import {expect, test} from '../../support/browser';
import {chooseInThread} from '../../support/invitations';
import {bubbles, openThread} from '../../support/sealed';

/** The text of the person's one case, as support reads it. */
async function caseOf({context, call, account}, {id}) {
  const {docs} = await context.db
    .collection('supportCases')
    .where('userId', '==', id)
    .get();
  expect(docs).toHaveLength(1);
  const agent = await account('support');
  return (await call(readCase, agent, {caseId: docs[0].id})).text;
}

async function sendReport(phone, reason) {
  await phone.radio(reason).click();
  await phone.button('Enviar reporte').click();
  await expect(phone.radio(reason)).toBeHidden();
}

test('a flagged reply takes its text along only when the patient ticks it', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient({consents: ALL_CONSENTS});
  const phone = await newPhone(patient);
  await phone.tab('Asistente').click();
  await tellAssistant(phone, 'No puedo dormir desde el martes');

  await phone.button('Reportar esta respuesta').click();
  await sendReport(phone, 'Es ofensiva');
  expect(await caseOf(server, patient)).toBe('');

  await phone.button('Reportar esta respuesta').click();
  await phone.checkbox(/^Enviar también el texto/).click();
  await sendReport(phone, 'Es ofensiva');
  const text = await caseOf(server, patient);
  expect(text).not.toBe('');
  await expect(bubbles(phone).first()).toContainText(text);
});

test('a therapist reports, blocks and unblocks a patient, who loses no draft', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist(),
  ]);
  await server.session(patient, therapist, Date.now() + 2 * DAY);
  const [hers, theirs] = await Promise.all(
    [patient, therapist].map(user => newPhone(user)),
  );
  await openThread(hers, therapist);
  await hers.field('Escribe un mensaje').fill('a medias');
  await openThread(theirs, patient);
  const choose = async option => {
    await theirs.button('Reportar o bloquear').click();
    await theirs.button(option).click();
  };

  await choose('Reportar a esta persona');
  await theirs.field('¿Qué pasó? (opcional)').fill('Me insultó');
  await theirs.button('Cancelar').click();
  await choose('Reportar a esta persona');
  await sendReport(theirs, 'Acoso o insultos');
  expect(await caseOf(server, therapist)).toContain('Me insultó');

  await choose('Bloquear mensajes y reservas');
  await expect(theirs.text('siguen en tu agenda')).toBeVisible();
  await theirs.button('Sí, bloquear').click();
  await expect(hers.text('ya no recibe tus mensajes')).toBeVisible();
  await expect(hers.field('Escribe un mensaje')).toBeHidden();
  await expect(hers.button('Crisis')).toBeVisible();
  await chooseInThread(hers, /^Ver perfil/);
  await expect(hers.button('Reportar este perfil')).toBeVisible();
  await expect(hers.text('ya no recibe tus mensajes')).toBeVisible();
  await expect(hers.page.getByRole('radio')).toHaveCount(0);

  await theirs.button('Desbloquear').click();
  await expect(hers.page.getByRole('radio').first()).toBeVisible();
  await hers.button('Atrás').click();
  await hers.button('Enviar').click();
  await expect(bubbles(theirs)).toHaveText([/a medias/]);
});
