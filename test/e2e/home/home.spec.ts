import {DAY, MINUTE} from '../../../domain/core/time';
import {acceptInvitation} from '../../../functions/src/record/patients/acceptInvitation';
import {expect, test} from '../../support/browser';
import {continuingIn} from '../../support/continuing';
import {invite} from '../../support/invitations';
import {payingIn} from '../../support/paying';
import {dateIn, hourOn} from '../../support/practice';
import {openSettings} from '../../support/settings';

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
  await expect(phone.button('Probar cámara y sonido')).toBeVisible();
  await expect(phone.button('Entrar a la sesión')).toBeHidden();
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

  await test.step('a session on Home opens without a connection', async () => {
    await phone.airplaneMode(true);
    await expect(phone.text(/Sin conexión/).first()).toBeVisible();
    await phone.button(/^Sara Quintero/).click();
    await expect(phone.text(/^Cancelación gratuita hasta/)).toBeVisible();
    await phone.airplaneMode(false);
    await expect(phone.text('Total pagado')).toBeVisible();
    await phone.button('Atrás').click();
  });

  await phone.button('Tu cuenta').click();
  await phone.button('Cerrar sesión').click();
  await phone.signIn(second);

  await expect(phone.text('No tienes sesiones reservadas')).toBeVisible();
  await expect(phone.text('Sara Quintero')).toBeHidden();
});

test('Home sets a cancelled session apart and gives a plan one next step, and closing the account warns that the plan ends', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = [
    await server.patient(),
    await server.therapist(),
  ];
  const {id} = await server.session(
    patient,
    await server.therapist(),
    hourOn(dateIn(3), 10),
  );
  await payingIn(server).cancel(patient, {bookingId: id});
  await server.call(acceptInvitation, patient, {
    code: await invite(server, therapist),
  });
  const phone = await newPhone(patient);
  await expect(phone.heading('Ya no se realizarán')).toBeVisible();
  await expect(phone.heading('Más adelante')).toHaveCount(0);

  await expect(phone.button('Reservar una sesión')).toBeVisible();
  await continuingIn(server).agree(therapist, patient, hourOn(dateIn(5), 10));
  await expect(phone.button(/^Pagar la sesión/)).toBeVisible();
  await expect(phone.button('Reservar una sesión')).toHaveCount(0);

  await openSettings(phone);
  await phone.button('Eliminar cuenta').click();
  await expect(phone.text(/^Tu plan de sesiones termina/)).toBeVisible();
});
