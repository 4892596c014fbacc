import {sampleEnding} from '../../../dev/samples/attendance';
import {addDays, DAY, HOUR, localDate} from '../../../domain/core/time';
import {endSession} from '../../../functions/src/booking/endSession';
import {expect, test} from '../../support/browser';
import {sharedBy} from '../../support/pdf';
import {pick, zoneFarFromMidnight} from '../../support/practice';

async function openCancellation({newPhone, server}, hoursAhead) {
  const patient = await server.patient();
  const {id} = await server.session(
    patient,
    await server.therapist(),
    Date.now() + hoursAhead * HOUR,
  );
  const phone = await newPhone(patient);
  await phone.button(/^Sara Quintero/).click();
  await phone.button('Cancelar la sesión').click();

  const records = async () => {
    const {status, providerRef} = await server.read(`payments/${id}`);
    return {
      booking: (await server.read(`bookings/${id}`)).status,
      payment: status,
      refunds: await server.context.cards.readReversals(providerRef),
    };
  };
  return {phone, sheet: phone.page.getByRole('dialog'), records};
}

test('acceptance 4: cancelling 25 hours ahead refunds the booking and its payment', async ({
  newPhone,
  server,
}) => {
  const {phone, sheet, records} = await openCancellation(
    {newPhone, server},
    25,
  );
  await expect(sheet).toContainText(/Reembolso\s*120\.000\sCOP/);
  await phone.button('Sí, cancelarla').click();

  await expect(phone.text('Te devolvimos 120.000 COP')).toBeVisible();
  expect(await records()).toEqual({
    booking: 'refunded',
    payment: 'refunded',
    refunds: [{kind: 'ourRefund', amountMinor: 12_000_000, state: 'succeeded'}],
  });
});

test('acceptance 5: cancelling 2 hours ahead cancels the booking with no refund', async ({
  newPhone,
  server,
}) => {
  const {phone, sheet, records} = await openCancellation({newPhone, server}, 2);
  await expect(sheet).toContainText(/Reembolso\s*0\sCOP/);
  await phone.button('Sí, cancelarla').click();

  await expect(phone.text('Cancelaste esta sesión')).toBeVisible();
  expect(await records()).toEqual({
    booking: 'cancelled',
    payment: 'succeeded',
    refunds: [],
  });
});

test('a charge says why it was made, however many free sessions were missed since', async ({
  newPhone,
  server,
}) => {
  const {context} = server;
  const patient = await server.patient();
  const startAt = Date.now() - 40 * DAY;
  const {id} = await server.session(patient, await server.therapist(), startAt);
  await endSession(context, id, () =>
    sampleEnding(startAt, {patient: 0, therapist: 15}),
  );
  const missed = await server.read(`bookings/${id}`);
  const batch = context.db.batch();
  for (let day = 1; day <= 25; day++) {
    const free = {...missed, id: `${id}-${day}`, priceMinor: 0};
    batch.create(context.db.doc(`bookings/${free.id}`), {
      ...free,
      startAt: startAt + day * DAY,
    });
  }
  await batch.commit();

  const phone = await newPhone(patient);
  await phone.button(/^Pagos/).click();
  await expect(phone.button(/^120/)).toContainText('así que se cobró');
});

test('a therapist cancels a session, sees and exports their earnings, and enters a payout account', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist({timezone: zoneFarFromMidnight()});
  const patient = await server.patient();
  const startAt = Date.now();
  const {id} = await server.session(patient, therapist, startAt);
  await server.session(
    await server.patient({displayName: 'Iván Roca'}),
    therapist,
    startAt + 1,
  );
  const longAgo = startAt - 300 * DAY;
  await server.session(
    await server.patient({displayName: '=Ana; "Sol"'}),
    therapist,
    longAgo,
  );
  const phone = await newPhone(therapist, {timezoneId: therapist.timezone});

  await phone.button('Ver la sesión').click();
  await phone.button('Cancelar la sesión').click();
  await expect(phone.text('Le devolveremos todo a Elena Paz')).toBeVisible();
  await phone.button('Sí, cancelarla').click();
  await expect(phone.text('Cancelaste esta sesión')).toBeVisible();
  await phone.button('Atrás').click();

  await phone.button('Ingresos').click();
  await expect(phone.page.locator('#root')).toContainText(
    'Cobrado240.000 COPReembolsos−120.000 COPComisión de Amaina−18.000 COPNeto102.000 COP',
  );
  await expect
    .poll(() => server.read(`payments/${id}`))
    .toMatchObject({status: 'refunded'});
  const exported = async () =>
    String(await sharedBy(phone, () => phone.button('Crear CSV').click()));
  await phone.button('Exportar ingresos').click();
  const csv = await exported();
  expect(csv).toContain(localDate(startAt, therapist.timezone));
  expect(csv).toContain('COP;120000,00;120000,00;0,00;0,00;0,00;Reembolsado');
  expect(csv).toContain('COP;120000,00;0,00;18000,00;0,00;102000,00');
  expect(csv).not.toContain(patient.displayName);

  const first = localDate(longAgo, therapist.timezone);
  expect(csv).not.toContain(first);
  await phone.button('Exportar ingresos').click();
  await pick(phone, 'Desde', addDays(first, -70));
  await expect(phone.text('un año como máximo')).toBeVisible();
  await expect(phone.button('Crear CSV')).toBeDisabled();
  await pick(phone, 'Desde', first);
  await phone.checkbox(/^Incluir quién pagó/).click();
  expect(await exported()).toMatch(/;"'=Ana; ""Sol"""\r\n.*;Elena Paz/s);

  await phone.button('Añadir cuenta').click();
  await phone.field('Número de cuenta').fill('No. 031-123456-78');
  await phone.field('Banco').fill('Bancolombia');
  await phone.button('Guardar').click();
  await expect(phone.text('Escribe el número del documento')).toBeVisible();
  await phone.button('Atrás').click();
  await phone.button('Seguir editando').click();
  await phone
    .field('Documento de identidad o fiscal')
    .fill('C.C. 1.020.304.050');
  await phone.button(/^País del banco/).click();
  await phone.radio('España').click();
  await expect(phone.text('Este IBAN no es válido')).toBeVisible();
  await phone.button(/^País del banco/).click();
  await phone.radio('Colombia').click();
  await expect(phone.text('Este IBAN no es válido')).toBeHidden();
  await phone.button('Guardar').click();
  await expect(
    phone.page.getByRole('dialog', {name: '¿Está todo bien?'}),
  ).toContainText(/Número de cuenta03112345678.*Documento1020304050/);
  await phone.button('Sí, guardar').click();
  await expect(phone.text('Bancolombia · •••• 5678')).toBeVisible();
  await expect(phone.button('Añadir cuenta')).toBeHidden();
});
