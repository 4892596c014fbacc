import {expect, test} from '../../../support/browser';
import {enterInvitation, invite, openLink} from '../../../support/invitations';
import {bubbles, card, saveCode, sendMessage} from '../../../support/sealed';

test('invitation links a patient', async ({newPhone, server}) => {
  const therapist = await server.therapist();
  const [theirs, hers] = await Promise.all([newPhone(therapist), newPhone()]);
  await theirs.button(/^Invitar a un paciente/).click();
  await theirs.button('Nueva invitación').click();
  await theirs.field(/^¿Para quién es\?/).fill('I. B.');
  await theirs.button('Crear y compartir').click();
  const message = await theirs.page.locator('dialog pre').innerText();
  const [link] = /http\S+\/pages\/invite\/\S+/.exec(message);
  expect(message).not.toContain('I. B.');
  await theirs.button('Done').click();
  await expect(theirs.text('I. B.')).toBeVisible();

  await theirs.page.goto(`/#${link}`);
  await expect(
    theirs.heading('Las invitaciones son para pacientes'),
  ).toBeVisible();
  await theirs.button('Listo').click();

  // The link starts the app, and outlives a change of account and a restart.
  await hers.page.goto('about:blank');
  await hers.page.goto(`/#${link}`);
  await expect(hers.text('Guardamos tu invitación')).toBeVisible();
  await hers.signUp('Cuenta del trabajo');
  await hers.button('Usar otra cuenta').click();
  const email = await hers.signUp('Irene Bravo');
  await hers.checkbox('Tengo 18 años o más').waitFor();
  await hers.restart();
  await expect(hers.radio(/Busco terapia/)).toBeChecked();
  await hers.checkbox('Tengo 18 años o más').click();
  await hers.button('Continuar como paciente').click();

  await expect(hers.heading(therapist.displayName)).toBeVisible();
  await hers.button('Aceptar invitación').click();
  await expect(hers.text('marca los permisos')).toBeVisible();
  const {uid} = await server.context.auth.getUserByEmail(email);
  expect(await server.read(`threads/${therapist.id}_${uid}`)).toBeUndefined();
  await hers.checkbox(/datos de salud/).click();
  await hers.checkbox(/atención a distancia/).click();
  await hers.button('Aceptar invitación').click();
  await expect(hers.heading('Perfil')).toBeVisible();
  await expect(hers.heading(therapist.displayName)).toBeVisible();
  await card(hers, 'Tu conversación').click();
  await sendMessage(hers, 'Ya llegué');
  await hers.button('Ver mi código').click();
  await saveCode(hers);
  await expect(bubbles(hers)).toHaveText([/Ya llegué.*Enviado/]);
  await hers.button('Atrás').click();
  await expect(hers.heading('Perfil')).toBeVisible();
  await hers.button('Atrás').click();
  await expect(hers.heading('Hola, Irene')).toBeVisible();
  await expect(hers.button('Reservar una sesión')).toBeVisible();

  await expect(theirs.heading('Trae a quienes ya atiendes')).toBeVisible();
  await theirs.button('Atrás').click();
  await theirs.button(/^Avisos/).click();
  await theirs.page
    .getByTestId('screen-Notices')
    .getByText('Aceptaron tu invitación')
    .click();
  await expect(theirs.heading('Irene Bravo')).toBeVisible();
  await expect(theirs.text('Aún no hay notas')).toBeVisible();
  await theirs.button('Enviar mensaje').click();
  await expect(bubbles(theirs)).toHaveText([/Ya llegué/]);
});

test('a patient who has an account is told of a typo and of a withdrawn code, and accepts a pasted message', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist(),
  ]);
  const [withdrawn, code] = [
    await invite(server, therapist),
    await invite(server, therapist),
  ];
  await server.context.db
    .doc(`invitations/${withdrawn}`)
    .update({status: 'withdrawn'});
  const phone = await newPhone(patient);

  await phone.page.goto('about:blank');
  await openLink(phone, withdrawn);
  await expect(phone.text('retiró esta invitación')).toBeVisible();
  await phone.button('Escribir otro código').click();
  await enterInvitation(phone, code.slice(1));
  await expect(phone.text('12 caracteres y escribiste 11')).toBeVisible();
  await enterInvitation(
    phone,
    `Escribe el código: ${code.toLowerCase().match(/..../g).join('-')}. Es solo para ti.`,
  );
  await phone.button('Aceptar invitación').click();
  await expect(card(phone, 'Tu conversación')).toBeVisible();

  await phone.button('Atrás').click();
  await phone.button('Tengo una invitación').click();
  await enterInvitation(phone, code);
  await expect(phone.text('Ya aceptaste esta invitación')).toBeVisible();
});
