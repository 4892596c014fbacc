import {tellAssistant} from '../../support/assistant';
import {expect, test} from '../../support/browser';
import {dial} from '../../support/dial';

async function switchCountry(phone, country) {
  await phone.button(/^Dónde estás/).click();
  await phone.radio(country).click();
}

test('crisis numbers dial before sign-in and offline', async ({newPhone}) => {
  const phone = await newPhone();
  await expect(phone.button('Continuar con Google')).toBeVisible();
  await phone.airplaneMode(true);
  await phone.button('Crisis').click();
  await expect(phone.button(/Línea 106, 106. Las 24 horas/)).toBeVisible();

  expect(await dial(phone, /Número de emergencias, 123/)).toBe('tel:123');
});

test('each country shows its hours, menu options and doubts, and an unlisted one gets general advice', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone(await server.patient({country: 'EC'}));
  await phone.button('Crisis').click();
  await expect(
    phone.text(/Elige la opción 6\s+Todos los días, 07:00–20:00/),
  ).toBeVisible();

  await switchCountry(phone, 'Chile');
  await expect(phone.text('*4141')).toBeVisible();
  await switchCountry(phone, 'Venezuela');
  await expect(phone.text('Número sin confirmar')).toBeVisible();
  await switchCountry(phone, 'Guatemala');
  await expect(phone.text('No conocemos una línea de apoyo')).toBeVisible();
  await switchCountry(phone, 'Otro país');
  await expect(phone.text('No tenemos números comprobados')).toBeVisible();
});

test('a visitor’s zone gives their country, and one that they pick is remembered', async ({
  newPhone,
}) => {
  const phone = await newPhone(null, {
    timezoneId: 'America/Monterrey',
    locale: 'es-419',
  });
  await phone.button('Crisis').click();
  await expect(phone.button(/Línea de la Vida/)).toBeVisible();

  await switchCountry(phone, 'Chile');
  await phone.restart();
  await phone.button('Crisis').click();
  await expect(phone.text('*4141')).toBeVisible();
  await phone.button('Atrás').click();
  await phone.signUp('Irene Bravo');
  await phone.button(/: Chile$/).click();
  await phone.radio('España').click();
  await phone.button('Crisis').click();
  await expect(phone.text('*4141')).toBeHidden();
});

test('on a small phone the card leads with a line that a mobile can dial, in view, and the consent sheet waits', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone(await server.patient({country: 'UY'}), {
    viewport: {width: 360, height: 640},
  });
  const card = phone.page.getByRole('alert', {name: 'Ayuda en una crisis'});
  const calls = card.getByRole('button', {name: /^Llamar a/});
  await phone.tab('Asistente').click();
  await tellAssistant(phone, 'me quiero morir');
  await expect(calls).toHaveText([/\*0767/, /911/]);
  await expect(card).toBeInViewport({ratio: 1});

  await phone.button('Más ayuda u otro país').click();
  await switchCountry(phone, 'Perú');
  await expect(phone.text(/^113$/)).toBeInViewport({ratio: 1});
  await phone.button('Atrás').click();
  await expect(calls).toHaveText([/113/, /105/, /106/, /116/]);
  await expect(card).toBeInViewport({ratio: 1});

  await test.step('one that does not fit shows its beginning', async () => {
    await phone.page.setViewportSize({width: 320, height: 480});
    await expect(phone.button('Más ayuda u otro país')).not.toBeInViewport({
      ratio: 1,
    });
    await expect(card.getByText('No tienes que')).toBeInViewport({ratio: 1});
    await expect(calls.first()).toBeInViewport({ratio: 1});
  });

  await tellAssistant(phone, 'hola');
  await expect(phone.text('si das tu permiso')).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await phone.button('Reintentar').click();
  await expect(phone.heading('Antes de responderte')).toBeVisible();
});
