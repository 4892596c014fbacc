import {DAY} from '../../domain/core/time';
import {expect, test} from '../support/browser';
import {bubbles, card, expectStored, openPatient} from '../support/sealed';

/** Two taps on one spot, with the phone's clock held between them. Whatever appears there gets the second. */
async function doubleTap({page}, target, appears) {
  await target.click({trial: true});
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  // Measured only now, since what loads above the target moves it.
  await target.hover();
  const {x, y, width, height} = await target.boundingBox();
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  await tap();
  await expect(appears).toBeVisible();
  await tap();
  await page.clock.resume();
}

test('a double tap neither answers a question nor skips a step', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = [
    await server.patient(),
    await server.therapist(),
  ];
  const {id} = await server.session(patient, therapist, Date.now() + 2 * DAY);
  const phone = await newPhone();
  await phone.page.clock.install();
  await phone.signIn(therapist);

  await openPatient(phone, patient);
  await phone.radio('Sesiones').click();
  await phone.button(/Confirmada/).click();
  // The payment arrives last, and moves what is under it.
  await phone.text('Neto').waitFor();
  await doubleTap(
    phone,
    phone.button('Cancelar la sesión'),
    phone.heading('¿Cancelar esta sesión?'),
  );
  await phone.button('Mantener la sesión').click();
  expect((await server.read(`bookings/${id}`)).status).toBe('confirmed');
  await phone.button('Atrás').click();

  await phone.radio('Resumen').click();
  await phone.button('Enviar mensaje').click();
  await phone.field('Escribe un mensaje').fill('Hola 👋🏽');
  await phone.button('Enviar').dblclick();
  await expect(bubbles(phone)).toHaveText([/Hola 👋🏽.*Enviado/u]);
  await phone.button('Atrás').click();
  await phone.button('Escribir nota').click();
  await phone.field('Motivo de consulta').fill('Duerme mejor');
  await phone.button('Guardar').dblclick();
  await expect(card(phone, 'Duerme mejor')).toHaveCount(1);
  await expectStored(server, 'clinicalNotes', patient, 1);
  await phone.button('Atrás').click();

  await phone.tab('Inicio').click();
  await phone.button('Ver mi perfil').click();
  await phone.button('Editar perfil').click();
  await phone.button(/^Tu precio/).click();
  await phone.field(/^Precio por sesión/).fill('13.500');
  await doubleTap(
    phone,
    phone.button('Continuar'),
    phone.button('Guardar cambios'),
  );
  await phone.button(/^Tu precio/).click();
  await phone.button('Atrás').click();
  await expect(phone.heading('Revisa tu perfil')).toBeVisible();
  expect(await server.read(`therapistListings/${therapist.id}`)).toMatchObject({
    priceMinor: 12_000_000,
  });
});
