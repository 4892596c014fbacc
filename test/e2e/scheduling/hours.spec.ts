import {formatDate} from '../../../domain/core/formatTime';
import {expect, test} from '../../support/browser';
import {
  addCalendarEvent,
  calendarEvents,
  copyMondayToAll,
  dateIn,
  hourOn,
  pick,
  toggle,
} from '../../support/practice';

const previewOf = (phone, date) =>
  phone.page
    .getByRole('group', {name: formatDate(date, 'long', 'es')})
    .getByText(/^\d\d:\d\d$/);

test('a therapist reshapes their hours, is told which session falls outside, and loses no edit', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist({rules: []});
  const [extra, blocked, firstOff, lastOff] = [2, 3, 4, 5].map(days =>
    dateIn(days),
  );
  const booking = await server.session(
    await server.patient(),
    therapist,
    hourOn(firstOff, 9),
  );
  await server.session(
    await server.patient({displayName: 'Tomás Vidal'}),
    therapist,
    hourOn(extra, 9),
  );
  const phone = await newPhone(therapist);
  await phone.button('Abrir horas').click();

  await toggle(phone, 'Lunes').click();
  await phone.button('09:00–17:00').click();
  await pick(phone, 'Hasta', '08:00');
  await expect(phone.text('La hora final debe ser posterior')).toBeVisible();
  await pick(phone, 'Hasta', '12:00');
  await phone.button('Listo').click();
  await copyMondayToAll(phone);

  await phone.button('Horas extra').click();
  await pick(phone, 'Fecha', extra);
  await pick(phone, 'Desde', '23:00');
  await expect(phone.button('Hasta: 24:00')).toBeVisible();
  await pick(phone, 'Hasta', '00:00');
  // Save lies right under this button.
  await phone.button('Añadir').dblclick();
  await phone.button('Bloquear horas').click();
  await pick(phone, 'Fecha', blocked);
  await pick(phone, 'Desde', '10:30');
  await phone.button('Añadir').click();
  await phone.button('Días libres').click();
  await pick(phone, 'Primer día', firstOff);
  await pick(phone, 'Último día', lastOff);
  await phone.button('Añadir').click();

  await expect(previewOf(phone, extra)).toHaveText(['10:00', '11:00', '23:00']);
  await expect(previewOf(phone, blocked)).toHaveText(['09:00']);
  await expect(previewOf(phone, lastOff)).toHaveCount(0);

  await phone.button('Atrás').click();
  await phone.button('Seguir editando').click();
  await phone.airplaneMode(true);
  await expect(phone.button('Guardar horarios')).toBeDisabled();
  await phone.airplaneMode(false);
  await phone.button('Guardar horarios').click();
  const warning = phone.page.getByRole('dialog', {
    name: 'Una sesión queda fuera',
  });
  await expect(warning).toContainText('09:00 · Elena Paz');
  await phone.button('Entendido, guardar').click();

  await expect(phone.heading('Sesiones de hoy')).toBeVisible();
  await expect(phone.text('No tienes horas libres')).toBeHidden();
  const saved = await server.read(`availability/${therapist.id}`);
  expect(saved.rules).toHaveLength(7);
  expect(saved.exceptions).toEqual([
    {date: extra, blocked: false, startMinute: 1380, endMinute: 1440},
    {date: blocked, blocked: true, startMinute: 630, endMinute: 720},
    {date: firstOff, blocked: true},
    {date: lastOff, blocked: true},
  ]);
  expect(await server.read(`bookings/${booking.id}`)).toMatchObject({
    status: 'confirmed',
  });

  await phone.button('Horarios').click();
  await toggle(phone, 'Martes').click();
  await phone.button('Atrás').click();
  await phone.button('Salir sin guardar').click();
  await phone.button('Horarios').click();
  await expect(toggle(phone, 'Martes')).toBeChecked();
});

test('Google Calendar connects, asks to reconnect once revoked, catches up and disconnects', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist();
  const {email} = therapist;
  const date = dateIn(2);
  const phone = await newPhone(therapist);
  const titles = async () =>
    (await calendarEvents(phone, email)).map(({summary}) => summary);
  await addCalendarEvent(phone, email, {
    summary: 'Congreso',
    start: {dateTime: new Date(hourOn(date, 9))},
    end: {dateTime: new Date(hourOn(date, 19))},
  });

  await phone.button('Horarios').click();
  await toggle(phone, 'Google Calendar').click();
  await phone.checkbox('calendar.freebusy').uncheck();
  await phone.button('Allow').click();
  await expect(phone.text('Necesitamos los dos permisos')).toBeVisible();
  await toggle(phone, 'Google Calendar').click();
  await phone.button('Allow').click();
  await expect(phone.text('Última sincronización')).toBeVisible();
  await expect(previewOf(phone, date)).toHaveText(['08:00', '19:00']);

  await phone.page.request.delete(
    `/stand-ins/google/accounts/${email}/consent`,
  );
  await server.session(await server.patient(), therapist, hourOn(date, 8));
  await expect(phone.text('Perdimos el acceso a tu calendario')).toBeVisible();
  await expect(previewOf(phone, date)).toHaveText(['19:00']);
  await phone.button('Atrás').click();
  await phone.button('Revisar').click();
  await phone.button('Volver a conectar').click();
  await phone.button('Allow').click();
  await expect
    .poll(titles, {timeout: 30_000})
    .toEqual(['Congreso', 'Sesión en Amaina']);

  await toggle(phone, 'Google Calendar').click();
  await phone.button('Desconectar').click();
  await expect(toggle(phone, 'Google Calendar')).not.toBeChecked();
  await expect(previewOf(phone, date)).toHaveCount(11);
  expect(await titles()).toEqual(['Congreso']);
});
