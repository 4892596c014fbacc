import {expect, test} from '../support/browser';
import {openReminder} from '../support/call';
import {dateIn, hourOn, toggle} from '../support/practice';

test('a form that is closed from a screen above it asks nothing, and has its edits when it opens again', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist({rules: []});
  const phone = await newPhone(therapist);

  async function goHomeFromAbove(revision) {
    const patient = await server.patient();
    const startAt = hourOn(dateIn(revision + 2), 9);
    const booking = await server.session(patient, therapist, startAt);
    await openReminder(phone, server, booking);
    await expect(phone.button('Cancelar la sesión')).toBeVisible();
    await server.context.push.send({
      userId: therapist.id,
      kind: 'profileApproved',
      params: {revision},
      occasion: String(revision),
      createdAt: Date.now(),
      neverMail: true,
    });
    await phone.shade.click();
    await phone.tray.getByRole('button', {name: /^Verificamos/}).click();
    await expect(phone.tab('Agenda')).toBeVisible();
  }

  await phone.button('Abrir horas').click();
  await toggle(phone, 'Lunes').click();
  await goHomeFromAbove(1);
  await phone.button('Abrir horas').click();
  await expect(phone.text('los cambios que dejaste sin guardar')).toBeVisible();
  await expect(toggle(phone, 'Lunes')).toBeChecked();
  await phone.button('Atrás').click();
  await phone.button('Salir sin guardar').click();
  await phone.button('Abrir horas').click();
  await expect(toggle(phone, 'Lunes')).not.toBeChecked();
  await phone.button('Atrás').click();

  async function openAccount() {
    await phone.button('Ingresos').click();
    await phone.button('Añadir cuenta').click();
  }
  await openAccount();
  await phone.field('Banco').fill('Bancolombia');
  await goHomeFromAbove(2);
  await openAccount();
  await expect(phone.field('Banco')).toHaveValue('Bancolombia');
  await phone.button('Atrás').click();
  await expect(phone.button('Seguir editando')).toBeVisible();
});
