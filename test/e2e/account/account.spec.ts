import {expect, test} from '../../support/browser';

test('a newcomer chooses a role, must be an adult, and stays signed in after a restart', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone();
  const email = await phone.signUp('Ana Torres');

  await phone.radio(/Soy terapeuta/).click();
  await phone.button('Continuar como terapeuta').click();
  await expect(
    phone.text('Amaina es solo para personas adultas'),
  ).toBeVisible();

  await phone.radio(/Busco terapia/).click();
  await phone.button('País: Colombia').click();
  await phone.field('Buscar').fill(' PERU');
  await phone.radio('Perú').click();
  await phone.checkbox('Tengo 18 años o más').click();
  await phone.button('Continuar como paciente').click();
  await expect(phone.heading('Cuestionario')).toBeVisible();

  const {uid} = await server.context.auth.getUserByEmail(email);
  expect(await server.read(`users/${uid}`)).toMatchObject({
    role: 'patient',
    country: 'PE',
    timezone: 'America/Bogota',
  });

  await phone.airplaneMode(true);
  await phone.restart();
  await expect(phone.heading('Hola, Ana')).toBeVisible();
  await expect(phone.text(/Sin conexión/).first()).toBeVisible();
  await phone.airplaneMode(false);
  await expect(phone.text('No tienes sesiones reservadas')).toBeVisible();
  await expect(phone.text(/Sin conexión/)).toHaveCount(0);
});

test('a refused sign-in offers a retry and signs no one in', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone();
  await phone.fault('signInRefused');
  const email = await phone.signUp('Ana Torres');

  await expect(phone.text('No pudimos entrar con Google')).toBeVisible();
  await expect(server.context.auth.getUserByEmail(email)).rejects.toThrow(
    'no user record',
  );

  await phone.fault('signInRefused', false);
  await phone.signUp('Ana Torres', email);
  await expect(phone.heading('Te damos la bienvenida')).toBeVisible();
});

test('the language follows the phone, then the account, and can be changed', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient({language: 'en'});
  const phone = await newPhone(null, {locale: 'pt-BR'});
  await expect(phone.heading('Toda tempestade amaina')).toBeVisible();

  await phone.signIn(patient);
  await phone.button('Your account').click();
  await phone.button('Settings').click();
  await phone.button('Language: English').click();
  await phone.radio('Español').click();

  await phone.button('Atrás').click();
  await expect(phone.text('Hola, Elena')).toBeVisible();
  await expect
    .poll(async () => (await server.read(`users/${patient.id}`)).language)
    .toBe('es');
});
