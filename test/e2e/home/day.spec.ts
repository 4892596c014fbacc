import {sampleNote} from '../../../dev/samples/notes';
import {writeSealed} from '../../../dev/samples/sealed';
import {DAY, HOUR, MINUTE, localDate} from '../../../domain/core/time';
import {notesOn} from '../../../domain/sealing/lists';
import {heldSession} from '../../screens/history';
import {expect, test} from '../../support/browser';
import {signNote, signedNote} from '../../support/record';
import {patientWhoSaid} from '../../support/safety';
import {card} from '../../support/sealed';

const PLAN = 'Retomar la prevención de recaídas y revisar el registro.';

test('a therapist’s Home leads with the next patient and what is pending, offline too', async ({
  newPhone,
  server,
}) => {
  const timezone = ['America/Bogota', 'Europe/Madrid'].find(
    zone =>
      localDate(Date.now(), zone) === localDate(Date.now() + 3 * HOUR, zone),
  );
  const [sara, elena, renata] = await Promise.all([
    server.therapist({timezone}),
    server.patient(),
    server.patient({displayName: 'Renata Villalobos'}),
  ]);
  const write = (note, daysAgo) =>
    writeSealed(
      server.context.db,
      sara.id,
      notesOn(elena.id),
      note,
      Date.now() - daysAgo * DAY,
    );
  const held = daysAgo => heldSession(server, elena, sara, daysAgo);
  await write(signedNote({plan: 'Caminar'}, {bookingId: await held(21)}), 20);
  await held(14);
  await write(
    sampleNote(
      'progress',
      {brought: 'Mejor', plan: PLAN},
      {bookingId: await held(7)},
    ),
    6,
  );
  await server.session(elena, sara, Date.now() + 30 * MINUTE);
  await server.session(renata, sara, Date.now() + 2 * HOUR);
  await patientWhoSaid(server, sara, {
    displayName: 'Tomás Vidal',
    texts: ['Estoy pensando en suicidarme'],
  });

  const phone = await newPhone(sara, {timezoneId: timezone});
  const next = phone.page.getByRole('group', {name: 'Siguiente paciente'});
  async function expectTheDay() {
    await expect(next).toContainText(/Elena Paz.*minutos · sesión 4/);
    await expect(next).toContainText(PLAN);
    await expect(phone.button('Probar cámara y sonido')).toBeVisible();
    await expect(phone.text('2 sesiones · 2 notas pendientes')).toBeVisible();
    await expect(
      card(phone, /Lee el mensaje|sin nota firmada|Renata/),
    ).toHaveText([/Tomás/, /^2 sesiones/, /primera sesión/]);
  }
  await expectTheDay();
  await phone.airplaneMode(true);
  await phone.restart();
  await expectTheDay();

  await test.step('a signature takes its session off the list at once', async () => {
    await card(phone, '2 sesiones sin nota firmada').click();
    await expect(phone.heading('Notas pendientes')).toBeVisible();
    await card(phone, 'Elena Paz').last().click();
    await expect(phone.field('Plan')).toHaveValue(PLAN);
    await signNote(phone);
    await expect(phone.heading('Notas pendientes')).toBeVisible();
    await expect(card(phone, 'Elena Paz')).toHaveCount(1);
    await phone.button('Atrás').click();
    await expect(card(phone, '1 sesión sin nota firmada')).toBeVisible();
  });

  await test.step('a session’s page and a thread lead to their patient', async () => {
    for (const [opener, name] of [
      ['Ver la sesión', 'Elena Paz'],
      ['Lee el mensaje', 'Tomás Vidal'],
    ]) {
      await card(phone, opener).click();
      await phone.button('Ver su ficha').click();
      await expect(phone.radio('Resumen')).toBeVisible();
      await expect(phone.heading(name)).toBeVisible();
      await phone.button('Atrás').click();
      await phone.button('Atrás').click();
    }
  });
});
