import {DAY} from '../../domain/time';
import {expect, test} from '../support/browser';
import {invite, openLink} from '../support/invitations';

/** Keeps the next call of a function on its way. Resolves to the request, to let through or to cut. */
async function stall({page}, name, start) {
  let arrive;
  const call = new Promise(resolve => (arrive = resolve));
  await page.route(`**/${name}`, arrive);
  await start();
  return call;
}

test('a late answer takes nobody away from Crisis', async ({
  newPhone,
  server,
}) => {
  const code = await invite(server, await server.therapist());
  const phone = await newPhone(await server.patient());
  await openLink(phone, code);
  const call = await stall(phone, 'acceptInvitation', () =>
    phone.button('Aceptar invitación').click(),
  );
  await phone.button('Crisis').click();
  await expect(phone.heading('Ayuda ahora')).toBeVisible();

  await call.continue();
  await expect(
    phone.page.getByTestId('screen-TherapistProfile'),
  ).toBeAttached();
  await expect(phone.heading('Ayuda ahora')).toBeVisible();
  await phone.button('Atrás').click();
  await expect(phone.heading('Perfil')).toBeVisible();
});

test('a cancellation that fails after its sheet was closed says so', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient();
  await server.session(patient, await server.therapist(), Date.now() + 3 * DAY);
  const phone = await newPhone(patient);
  await phone.button(/^Sara Quintero/).click();
  await phone.button('Cancelar la sesión').click();
  const call = await stall(phone, 'cancelBooking', () =>
    phone.button('Sí, cancelarla').click(),
  );
  await expect(phone.button('Mantener la sesión')).toBeDisabled();
  await phone.button('Cerrar').click();
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);

  await call.abort();
  await expect(phone.text('No pudimos conectar')).toBeVisible();
  await phone.button('Cancelar la sesión').click();
  await expect(phone.button('Sí, cancelarla')).toBeEnabled();
});
