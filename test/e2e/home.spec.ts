import {DAY, MINUTE} from '../../domain/time';
import {expect, test} from '../support/browser';

const inMinutes = minutes =>
  (Math.floor(Date.now() / MINUTE) + minutes) * MINUTE;

test('Join opens 10 minutes before and the session then moves to the past, with no reload', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = [
    await server.patient(),
    await server.therapist(),
  ];
  const phone = await newPhone();
  await phone.page.clock.install();
  await phone.signIn(patient);
  await expect(phone.text('No tienes sesiones reservadas')).toBeVisible();

  await server.session(patient, therapist, inMinutes(15));
  await expect(phone.button('Entrar a la sesión')).toBeDisabled();
  await phone.page.clock.fastForward(6 * MINUTE);
  await expect(phone.button('Entrar a la sesión')).toBeEnabled();
  await phone.page.clock.fastForward(60 * MINUTE);
  await expect(phone.heading('Sesiones anteriores')).toBeVisible();
  await expect(phone.button('Entrar a la sesión')).toBeHidden();
});

test('the next account on a phone sees none of the last one’s sessions', async ({
  newPhone,
  server,
}) => {
  const [first, second] = [await server.patient(), await server.patient()];
  await server.session(first, await server.therapist(), inMinutes(0) + 2 * DAY);
  const phone = await newPhone(first);
  await expect(phone.text('Sara Quintero')).toBeVisible();

  await phone.button('Tu cuenta').click();
  await phone.button('Cerrar sesión').click();
  await phone.signIn(second);

  await expect(phone.text('No tienes sesiones reservadas')).toBeVisible();
  await expect(phone.text('Sara Quintero')).toBeHidden();
});
