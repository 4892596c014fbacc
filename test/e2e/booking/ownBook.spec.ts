import {randomUUID} from 'node:crypto';
import {addDays} from '../../../domain/core/time';
import {expect, test} from '../../support/browser';
import {ALWAYS_OPEN, inHours, payAtCheckout} from '../../support/checkout';
import {continuingIn} from '../../support/continuing';
import {chooseSlot, openProfile, tapSlot} from '../../support/finding';
import {payingIn} from '../../support/paying';
import {dateIn, hourOn, openAgenda, pick, toggle} from '../../support/practice';

test('a free first meeting', async ({newPhone, server}) => {
  const [elena, sara] = await Promise.all([
    server.patient(),
    server.therapist({displayName: `Sara ${randomUUID().slice(0, 8)}`}),
  ]);
  const [hers, theirs] = await Promise.all([newPhone(elena), newPhone(sara)]);
  await theirs.button('Horarios').click();
  await toggle(theirs, 'Ofrecer un primer encuentro gratis').click();
  await theirs.button('Guardar horarios').click();
  await openAgenda(theirs);

  await openProfile(hers, sara);
  await expect(hers.radio(/^Conocerse.*20 min.*Gratis/)).toBeChecked();
  await chooseSlot(hers, hourOn(dateIn(2), 10));
  await expect(hers.text('20 minutos por video')).toBeVisible();
  await expect(hers.text(/reembolso|pagas/)).toBeHidden();
  await hers.button('Confirmar la reserva').click();
  await expect(
    hers.heading('Tu primer encuentro está reservado'),
  ).toBeVisible();
  await expect(hers.text('recibo')).toBeHidden();
  await hers.button('Ver mis sesiones').click();
  await expect(
    theirs.button(/^Elena Paz 10:00–10:20 · primer encuentro/),
  ).toBeVisible();

  await hers.button(/10:00/).first().click();
  await expect(hers.text('Primer encuentro gratis')).toBeVisible();
  await expect(hers.heading('Tu pago')).toBeHidden();
  await hers.button('Ver su perfil y sus horas').click();
  await expect(hers.button('Siguiente día libre')).toBeVisible();
  await expect(hers.radio(/^Conocerse/)).toBeHidden();
});

test('time off settles its sessions in one step', async ({
  newPhone,
  server,
}) => {
  const [elena, tomas, sara] = await Promise.all([
    server.patient(),
    server.patient({displayName: 'Tomás Rey'}),
    server.therapist(),
  ]);
  const from = dateIn(3);
  const to = addDays(from, 1);
  await server.session(elena, sara, hourOn(from, 10));
  const his = await server.session(tomas, sara, hourOn(to, 12));
  const care = continuingIn(server);
  const plan = await care.agree(sara, tomas, hourOn(from, 16));
  const [hers, theirs] = await Promise.all([newPhone(elena), newPhone(sara)]);

  await openAgenda(theirs);
  await theirs.button('Tomar días libres').click();
  await pick(theirs, 'Primer día', from);
  await pick(theirs, 'Último día', to);
  await theirs.field(/^Nota para tus pacientes/).fill('Vuelvo pronto.');
  await expect(theirs.text('Se le propone el')).toHaveCount(2);
  await expect(theirs.text('Su plan salta esta fecha')).toBeVisible();
  await theirs.button('Guardar y avisar a mis pacientes').click();
  await expect(theirs.text(/^Día libre$/)).toHaveCount(2);
  expect((await server.read(`bookings/${his.id}`)).proposal.startAt).toBe(
    hourOn(addDays(to, 1), 12),
  );
  expect((await care.plan(plan)).hours[0].state).toBe('skipped');

  await theirs.button('19:00, libre. Bloquear').last().click();
  await expect(theirs.button('19:00, bloqueada. Liberar')).toBeVisible();
  // The Agenda's last day moves on at midnight.
  const {exceptions} = await server.read(`availability/${sara.id}`);
  const {date} = exceptions.find(({startMinute}) => startMinute === 19 * 60);
  expect([addDays(to, 2), addDays(to, 3)]).toContain(date);
  expect(await payingIn(server).isFree(sara, hourOn(date, 19))).toBe(false);
  await theirs.button('19:00, bloqueada. Liberar').click();
  await expect(theirs.button(/bloqueada/)).toBeHidden();

  await hers.button('Aceptar la nueva hora').click();
  await expect(hers.text('Tu sesión cambió de hora').first()).toBeVisible();
  await hers.tab('Mensajes').click();
  await hers.button(/Sara Quintero/).click();
  await expect(
    hers.text(/Sara Quintero no atiende del .*Vuelvo pronto/),
  ).toBeVisible();
});

test('a therapist offers a session for less, and gives part of a late cancellation back', async ({
  newPhone,
  server,
}) => {
  const [elena, sara] = await Promise.all([
    server.patient(),
    server.therapist({rules: ALWAYS_OPEN}),
  ]);
  const {id: bookingId} = await server.session(elena, sara, inHours(3));
  await payingIn(server).cancel(elena, {bookingId});
  const [hers, theirs] = await Promise.all([newPhone(elena), newPhone(sara)]);

  await openAgenda(theirs);
  await theirs.button(/^Elena Paz.*Cancelada/).click();
  await theirs.button('Devolver dinero').click();
  await theirs.radio('Una parte').click();
  await theirs.field('Importe en COP').fill('130.000');
  await expect(theirs.text('Escribe un importe de hasta')).toBeVisible();
  await theirs.field('Importe en COP').fill('30.000');
  await theirs.button(/^Devolver 30\.000/).click();
  await expect(theirs.text(/76\.500/)).toBeVisible();

  await theirs.button('Ofrecer una sesión').click();
  await theirs.radio('Rebajado').click();
  await theirs.field('Precio en COP').fill('60.000');
  await tapSlot(theirs, hourOn(dateIn(2), 10));
  await theirs.button(/^Ofrecer el /).click();

  await hers.button('Aceptar y pagar').click();
  await expect(hers.button(/^Pagar 60\.000/)).toBeVisible();
  await payAtCheckout(hers);
  await hers.button('Ver mis sesiones').click();
  await expect(hers.button(/10:00/).first()).toBeVisible();
  await expect(hers.button('Aceptar y pagar')).toBeHidden();
});
