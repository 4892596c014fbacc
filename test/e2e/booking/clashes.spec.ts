import {expect, test} from '../../support/browser';
import {continuingIn} from '../../support/continuing';
import {openProfile, tapSlot} from '../../support/finding';
import {dateIn, hourOn} from '../../support/practice';

const at = (daysAhead, hour) => hourOn(dateIn(daysAhead), hour);

test('a patient sees a clash before choosing, and can clear it', async ({
  newPhone,
  server,
}) => {
  const ana = await server.patient();
  const irene = await server.therapist({displayName: 'Irene Cruzado'});
  const sara = await server.therapist();
  const care = continuingIn(server);
  const {id: bookingId} = await server.session(ana, irene, at(3, 17));
  await server.session(ana, sara, at(5, 9));
  const phone = await newPhone(ana);

  await openProfile(phone, irene);
  await tapSlot(phone, at(5, 10));
  await expect(
    phone.page.getByRole('radio', {name: /^09:00.*Ya tienes sesión/}),
  ).toBeDisabled();
  // On another phone, she books the hour that is chosen on this one.
  await server.session(ana, sara, at(5, 10));
  await expect(phone.button(/^Reservar /)).toHaveCount(0);
  await phone.restart();

  await care.proposeTime(irene, {bookingId}, at(5, 9));
  await expect(phone.text(/Se cruza con tu sesión.*09:00/)).toBeVisible();
  await expect(phone.button('Aceptar la nueva hora')).toBeDisabled();

  const plan = await care.propose(irene, ana, at(5, 10));
  await phone.button('Ver la propuesta').click();
  await expect(phone.button('Aceptar el plan')).toBeDisabled();
  await phone.button('Verla').click();
  await phone.button('Cambiar la hora').click();
  await tapSlot(phone, at(5, 11));
  await phone.button(/^Cambiar al/).click();
  await expect(phone.text(/^Antes era el/)).toBeVisible();
  await phone.button('Atrás').click();
  await phone.button('Aceptar el plan').click();
  await expect(phone.text('Esas horas ya son tuyas')).toBeVisible();
  expect((await care.plan(plan)).status).toBe('active');
});
