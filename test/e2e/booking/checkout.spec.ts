import {MINUTE} from '../../../domain/core/time';
import {withdrawConsent} from '../../../functions/src/account/withdrawConsent';
import {expect, test} from '../../support/browser';
import {
  chooseCard,
  leaveCheckout,
  openCardSheet,
  payAtCheckout,
  payButton,
  payUnheard,
  statusesIn,
} from '../../support/checkout';
import {chooseSlot, reachCheckout} from '../../support/finding';

test('a patient gives the consents, is declined, passes 3-D Secure with another card and gets a receipt', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient({consents: []});
  const therapist = await server.therapist({
    displayName: 'Berta Cobranza',
    country: 'CL',
    listing: {priceMinor: 35_000},
  });
  const phone = await newPhone(patient);
  await reachCheckout(phone, therapist);

  await phone.checkbox(/datos de salud/).click();
  await expect(phone.button('Continuar')).toBeDisabled();
  await phone.checkbox(/a distancia/).click();
  await phone.button('Continuar').click();
  await phone.button('Pagar 35.000 CLP').click();
  await chooseCard(phone, 'declined');
  await expect(phone.text('Tu banco no aceptó el pago')).toBeVisible();
  expect(await statusesIn(server, 'bookings', therapist)).toEqual([]);

  await phone.button('Probar con otra tarjeta').click();
  await chooseCard(phone, 'secure');
  await phone.button('Approve').click();
  await expect(phone.heading('Tu sesión está reservada')).toBeVisible();

  await expect.poll(() => server.mailTo(patient)).toHaveLength(1);
  const [{subject}] = await server.mailTo(patient);
  await phone.button('Ver mis sesiones').click();
  await phone.button(/^Pagos/).click();
  await expect(phone.button(/35\.000\sCLP/)).toContainText(
    subject.split(' ').pop(),
  );
});

test('a hold counts down, waits out being offline, ends on leaving, and is confirmed by the webhook when the phone’s request is lost', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist({displayName: 'Nuria Espera'});
  const phone = await newPhone();
  await phone.page.clock.install();
  await phone.signIn(await server.patient());
  const startAt = await reachCheckout(phone, therapist);
  const countdown = phone.page.getByRole('timer');
  await expect(countdown).toContainText(/ [89]:\d\d/);

  await phone.airplaneMode(true);
  await expect(
    phone.text('Necesitas conexión para reservar y pagar'),
  ).toBeVisible();
  await expect(payButton(phone)).toBeDisabled();
  await phone.page.clock.fastForward(11 * MINUTE);
  await phone.airplaneMode(false);
  await expect(phone.text('Se acabó el tiempo para pagar')).toBeVisible();
  await phone.button('Apartarla de nuevo').click();
  // The phone's clock is now eleven minutes fast.
  await expect(countdown).toContainText(/ [7-9]:\d\d/);

  await phone.button('Atrás').click();
  await expect
    .poll(() => statusesIn(server, 'bookings', therapist))
    .toEqual([]);

  await chooseSlot(phone, startAt);
  await phone.page.route('**/confirmBooking', route => route.abort());
  await payAtCheckout(phone);
  expect(await statusesIn(server, 'payments', therapist)).toEqual([
    'succeeded',
  ]);
});

test('a phone that loses its signal after the card says that the payment is being confirmed, and its leaving outlives a restart', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist({displayName: 'Inés Incierta'});
  const phone = await newPhone();
  await phone.page.clock.install();
  await phone.signIn(await server.patient());
  await reachCheckout(phone, therapist);
  await payUnheard(phone);
  await phone.airplaneMode(true);
  await phone.page.clock.fastForward(11 * MINUTE);
  await expect(phone.text('en cuanto vuelva la señal: no hace')).toBeVisible();
  await expect(phone.text(/Se acabó el tiempo|no te cobramos/i)).toHaveCount(0);

  await leaveCheckout(phone);
  await expect(phone.text('Estamos confirmando tu')).toBeVisible();
  await expect(phone.text('No tienes sesiones reservadas')).toHaveCount(0);
  await phone.restart();
  await expect(phone.text('Estamos confirmando tu')).toBeVisible();

  await phone.airplaneMode(false);
  await expect(phone.text('no te cobramos nada')).toBeVisible();
  expect(await statusesIn(server, 'payments', therapist)).toEqual(['failed']);
  await phone.button('Entendido').click();
  await expect(phone.text('no te cobramos nada')).toHaveCount(0);
});

test('a patient who waits out the processor is told on both phones, and can cancel free @alone', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist({displayName: 'Rosa Tardía'});
  const patient = await server.patient();
  const phone = await newPhone(patient);
  await reachCheckout(phone, therapist);
  await openCardSheet(phone);
  const mend = await server.fault('cardsDown');
  await chooseCard(phone);
  await expect(phone.text('Estamos confirmando tu pago')).toBeVisible();
  const other = await newPhone(patient);
  await expect(other.text('Estamos confirmando tu pago')).toBeVisible();

  await mend();
  await server.runJob('sweepPayments');
  await expect(
    phone.text('puedes cancelar gratis hasta que empiece la sesión'),
  ).toBeVisible();
  await expect(other.text('Tu próxima sesión')).toBeVisible();
  await expect(other.text('Estamos confirmando')).toHaveCount(0);
});

test('a consent that is withdrawn while the card sheet is open stops the charge until it is given again', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist({displayName: 'Paz Permiso'});
  const patient = await server.patient();
  const phone = await newPhone(patient);
  await reachCheckout(phone, therapist);
  await openCardSheet(phone);
  await server.call(withdrawConsent, patient, {purpose: 'remoteCare'});
  await chooseCard(phone);
  await expect(phone.text('ni te cobramos nada')).toBeVisible();

  await payAtCheckout(phone);
  expect(await statusesIn(server, 'payments', therapist)).toEqual([
    'failed',
    'succeeded',
  ]);
});
