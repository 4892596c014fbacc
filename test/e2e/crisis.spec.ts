import {expect, test} from '../support/browser';
import {dial} from '../support/dial';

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
