import {DAY} from '../../domain/core/time';
import {savePayoutDetails} from '../../functions/src/payments/earnings/payoutDetails';
import {expect, test} from '../support/browser';
import {invite, openLink} from '../support/invitations';
import {BANK_ACCOUNT} from '../support/paying';
import {stallCall} from '../support/stall';

test('a late answer takes nobody away from Crisis', async ({
  newPhone,
  server,
}) => {
  const code = await invite(server, await server.therapist());
  const phone = await newPhone(await server.patient());
  await openLink(phone, code);
  const call = await stallCall(
    phone,
    'acceptInvitation',
    phone.button('Aceptar invitación'),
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
  const call = await stallCall(
    phone,
    'cancelBooking',
    phone.button('Sí, cancelarla'),
  );
  await expect(phone.button('Mantener la sesión')).toBeDisabled();
  await phone.button('Cerrar').click();
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);

  await call.abort();
  await expect(phone.text('No pudimos conectar')).toBeVisible();
  await phone.button('Cancelar la sesión').click();
  await expect(phone.button('Sí, cancelarla')).toBeEnabled();
});

test('what is typed during a slow save stays on screen, and the next save sends it', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist();
  await server.session(await server.patient(), therapist, Date.now() + DAY);
  await server.call(savePayoutDetails, therapist, BANK_ACCOUNT);
  const phone = await newPhone(therapist);
  await phone.button('Ingresos').click();
  await phone.button(/Bancolombia/).click();
  await phone.field('Banco').fill('Davi');
  const release = await phone.holdRequests('**/savePayoutDetails');
  await phone.button('Guardar').click();
  await phone.button('Sí, guardar').click();
  await expect(phone.button('Guardar')).toBeDisabled();
  await phone.field('Banco').fill('Davivienda');
  release();

  await expect(phone.button('Guardar')).toBeEnabled();
  await expect(phone.field('Banco')).toHaveValue('Davivienda');
  await phone.button('Guardar').click();
  await phone.button('Sí, guardar').click();
  await expect(phone.button(/Davivienda/)).toBeVisible();
});

test('a phone whose stream the server ends goes on hearing of changes', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient();
  const phone = await newPhone(patient);
  await expect(phone.text('No tienes sesiones')).toBeVisible();
  await phone.renewChannel();

  await server.session(patient, await server.therapist(), Date.now() + DAY);
  await expect(phone.text('Tu próxima sesión')).toBeVisible();
});
