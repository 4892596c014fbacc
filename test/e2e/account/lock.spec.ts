import {noticeIdOf} from '../../../domain/notices/notice';
import {DAY, MINUTE, SECOND} from '../../../domain/core/time';
import {expect, test} from '../../support/browser';
import {openDevices, openLobby} from '../../support/call';
import {
  bubbles,
  deviceStorageOf,
  openThread,
  sendMessage,
} from '../../support/sealed';
import {
  leaveIdle,
  lockSwitch,
  openSettings,
  setInFront,
  turnLockOn,
  unlock,
} from '../../support/settings';

const lockHeading = phone => phone.heading('Amaina está bloqueada');

async function expectLocked(phone) {
  const app = phone.page.locator('#root');
  await expect(app.getByRole('heading')).toHaveText(['Amaina está bloqueada']);
  await expect(app.getByTestId('lockable')).toHaveCSS('opacity', '0');
  expect(await app.ariaSnapshot()).not.toMatch(/Elena|secreto|dialog|textbox/);
}

test('the lock hides everything but crisis help, after idle time and at a start, and loses nothing typed and no notice', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient();
  const phone = await newPhone(patient);
  await phone.fault('notificationsDenied');
  await turnLockOn(phone);
  await phone.tab('Asistente').click();
  const composer = phone.page.locator('#root').getByRole('textbox');
  await composer.click();
  for (const word of ['Un ', 'secreto']) {
    await phone.page.keyboard.type(word);
    await leaveIdle(phone, 35 * SECOND);
  }
  await phone.button('Tu cuenta').click();

  await setInFront(phone, false);
  await expect(phone.page.getByTestId('cover')).toBeVisible();
  await leaveIdle(phone, MINUTE);
  await expectLocked(phone);

  await phone.page
    .getByRole('button', {name: 'Cerrar', exact: true, includeHidden: true})
    .press('Enter');
  await phone.page
    .getByRole('textbox', {includeHidden: true})
    .first()
    .press('Backspace');

  await phone.button('Ayuda en crisis').click();
  await expect(phone.button(/123/).first()).toBeVisible();
  await phone.button(/: Colombia$/).click();
  await phone.radio('España').click();
  await expect(phone.button(/024/)).toBeVisible();
  await phone.button('Atrás').click();

  await unlock(phone, 'Cancel');
  await unlock(phone, 'Too many wrong tries');
  await expect(phone.text('Hubo demasiados intentos')).toBeVisible();

  const {id} = await server.session(
    patient,
    await server.therapist(),
    Date.now() + 2 * DAY,
  );
  await expect
    .poll(() => deviceStorageOf(phone))
    .toContain(noticeIdOf({userId: patient.id, kind: 'booked', occasion: id}));
  await expect(phone.page.locator('#root')).not.toContainText(
    'Sesión reservada',
  );
  await expectLocked(phone);
  await unlock(phone);
  await expect(phone.text('Sesión reservada')).toBeVisible();
  await phone.button('Cerrar').click();
  await expect(composer).toHaveValue('Un secreto');

  await phone.airplaneMode(true);
  await phone.restart();
  await expectLocked(phone);
  await unlock(phone, 'This phone has no code');
  await phone.button('Quitar el bloqueo y entrar').click();
  await openSettings(phone);
  await lockSwitch(phone).click();
  await phone.button('This phone has no code').click();
  await expect(phone.text('Primero activa un código')).toBeVisible();
  await expect(lockSwitch(phone)).not.toBeChecked();
});

test('someone who cannot unlock signs out after a warning, and gets back in', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist();
  const phone = await newPhone(therapist);
  await turnLockOn(phone);
  await leaveIdle(phone, MINUTE);

  await phone.button('No puedo desbloquear').click();
  await expect(phone.button('Cerrar sesión')).toBeDisabled();
  await phone.checkbox('Entiendo lo que se borra').click();
  await phone.button('Cerrar sesión').click();
  await phone.signIn(therapist);
  await expect(lockHeading(phone)).toHaveCount(0);
});

test('a call is never locked, and a message is not read behind the lock', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist(),
  ]);
  await server.session(patient, therapist, Date.now() + MINUTE);
  const [elena, sara] = await Promise.all([
    newPhone(patient),
    newPhone(therapist),
  ]);
  await turnLockOn(elena);
  await openThread(elena, therapist);
  await leaveIdle(elena, MINUTE);
  await openThread(sara, patient);
  await sendMessage(sara, 'Un secreto');
  await expect(elena.page.getByTestId('lockable')).toContainText('Un secreto');
  await expectLocked(elena);
  await sendMessage(sara, 'Te espero');
  await expect(bubbles(sara)).toHaveText([/Enviado/, /Enviado/]);
  await unlock(elena);
  await expect(bubbles(sara)).toHaveText([/Leído/, /Leído/]);

  await elena.button('Atrás').click();
  await elena.tab('Sesiones').click();
  await openLobby(elena);
  await elena.button('Apagar la cámara').waitFor();
  await leaveIdle(elena, MINUTE);
  await expectLocked(elena);
  expect(await openDevices(elena)).toEqual([]);
  await unlock(elena);
  await elena.button('Entrar ahora').click();
  await elena.button('Colgar').waitFor();
  await leaveIdle(elena, 10 * MINUTE);
  expect(await openDevices(elena)).toContain('audio');
  await elena.button('Colgar').click();
  await expect.poll(() => openDevices(elena)).toEqual([]);
  await leaveIdle(elena, MINUTE);
  await expectLocked(elena);
});
