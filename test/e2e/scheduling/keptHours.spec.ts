import {addDays} from '../../../domain/core/time';
import {expect, test} from '../../support/browser';
import {coverKeptHours, keepHours} from '../../support/keptHours';
import {dateIn, openAgenda, pick} from '../../support/practice';

test('a day off or a calendar event over a kept hour shows the clash', async ({
  newPhone,
  server,
}) => {
  const kept = await keepHours(server);
  const phone = await newPhone(kept.therapist);
  await phone.button('Horarios').click();
  await phone.button('Días libres').click();
  await pick(phone, 'Primer día', kept.date);
  await phone.button('Añadir').click();
  await phone.button('Guardar horarios').click();
  await expect(
    phone.page.getByRole('dialog', {name: '2 sesiones quedan fuera'}),
  ).toContainText(/10:00 · Elena Paz.*12:00 · Elena Paz · Hora propuesta/);
  await phone.restart();

  await coverKeptHours(phone, kept);
  await expect(
    phone.text(/guardas a Elena Paz.*10:00.*un cruce más/),
  ).toBeVisible();
  await openAgenda(phone);
  await expect(
    phone.button(/^Elena Paz 10:00.*se cruza con tu calendario/),
  ).toBeVisible();
  await phone.button(/^Elena Paz 12:00.*se cruza.*Hora propuesta/).click();
  await phone.button('Retirar la propuesta').click();
  await expect(phone.text('La otra hora ya no está en pie')).toBeVisible();
  await phone.button('Atrás').click();
  await phone.tab('Inicio').click();
  await expect(phone.text(/guardas a Elena Paz.*10:00\.$/)).toBeVisible();
  await phone.button('Resolver').click();
  await expect(phone.button(/Se cruza con tu calendario/)).toHaveCount(1);
});

test('extra hours keep the usual starts, and a day off from another phone stays', async ({
  newPhone,
  server,
}) => {
  const sara = await server.therapist();
  const date = dateIn(2);
  const phone = await newPhone(sara);
  await phone.button('Horarios').click();
  await phone.button('Horas extra').click();
  await pick(phone, 'Fecha', date);
  await pick(phone, 'Desde', '06:30');
  await pick(phone, 'Hasta', '08:00');
  await expect(phone.text('las 08:30 en lugar de las 08:00')).toBeVisible();
  await phone.button('07:00–08:00').click();
  await expect(phone.text('en lugar de las 08:00')).toBeHidden();
  await phone.button('Añadir').click();

  const dayOff = {date: addDays(date, 1), blocked: true};
  await server.context.db
    .doc(`availability/${sara.id}`)
    .update({exceptions: [dayOff]});
  await expect(phone.button(/^Eliminar: No atiendes/)).toBeVisible();
  await phone.button('Guardar horarios').click();
  await expect(phone.heading('Sesiones de hoy')).toBeVisible();
  expect((await server.read(`availability/${sara.id}`)).exceptions).toEqual([
    dayOff,
    {date, blocked: false, startMinute: 420, endMinute: 480},
  ]);
});
