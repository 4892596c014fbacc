import {formatTime} from '../../../domain/core/formatTime';
import {DAY, HOUR} from '../../../domain/core/time';
import {responseOf} from '../../../domain/directory/matching/questionnaire';
import {ANSWERS} from '../../support/answers';
import {expect, test} from '../../support/browser';
import {deviceStorageOf} from '../../support/sealed';
import {openSettings, setInFront} from '../../support/settings';

const LIGHT_TEXT = 'rgb(255, 255, 255)';
const DARK_TEXT = 'rgb(44, 62, 80)';

test('times follow the phone as it travels, until a zone is chosen; country and theme last', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient();
  const startAt = Math.ceil(Date.now() / HOUR) * HOUR + 2 * DAY;
  await server.session(patient, await server.therapist(), startAt);
  const phone = await newPhone(null, {timezoneId: ''});
  const system = await phone.context.newCDPSession(phone.page);
  async function flyTo(timezoneId) {
    await setInFront(phone, false);
    await system.send('Emulation.setTimezoneOverride', {timezoneId});
    await setInFront(phone, true);
  }
  const account = () => server.read(`users/${patient.id}`);
  async function expectZone(timezone) {
    await expect(
      phone.text(`, ${formatTime(startAt, timezone)}`),
    ).toBeVisible();
    await expect.poll(account).toMatchObject({timezone});
  }
  await flyTo('America/Bogota');
  await phone.signIn(patient);
  await expectZone('America/Bogota');
  await flyTo('Europe/Madrid');
  await expectZone('Europe/Madrid');

  await openSettings(phone);
  await phone.button('Zona horaria: La del teléfono (Madrid)').click();
  await phone.field('Buscar').fill('santiago');
  await phone.radio('Santiago').click();
  await phone.button('País: Colombia').click();
  await phone.radio('Chile').click();
  await phone.button('Tema: El del teléfono').click();
  await phone.radio('Oscuro').click();
  await expect.poll(account).toMatchObject({country: 'CL'});

  await flyTo('America/Lima');
  await phone.restart();
  await expectZone('America/Santiago');
  await expect(phone.heading('Hola, Elena')).toHaveCSS('color', LIGHT_TEXT);
  await phone.button('Crisis').click();
  await expect(phone.button(/: Chile$/)).toBeVisible();
  await phone.button('Atrás').click();

  await openSettings(phone);
  await phone.button('Zona horaria: Santiago').click();
  await phone.radio('La del teléfono (Lima)').click();
  await phone.button('Tema: Oscuro').click();
  await phone.radio('El del teléfono').click();
  await phone.button('Atrás').click();
  await expectZone('America/Lima');
  await expect(phone.heading('Hola, Elena')).toHaveCSS('color', DARK_TEXT);
});

test('a patient corrects their name, and their therapist’s copies follow', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient();
  const therapist = await server.therapist();
  await server.session(patient, therapist, Date.now() + 2 * DAY);
  const phone = await newPhone(patient);
  await openSettings(phone);
  await phone.button('Nombre: Elena Paz').click();
  const name = phone.page.getByRole('dialog').getByRole('textbox');
  await name.fill(' ');
  await phone.button('Guardar').click();
  await expect(phone.text('Escribe tu nombre')).toBeVisible();

  await name.fill('Helena  Paz ');
  await phone.airplaneMode(true);
  await expect(phone.text('Lo que escribiste sigue aquí')).toBeVisible();
  await expect(phone.button('Guardar')).toBeDisabled();
  await phone.button('Cancelar').click();
  await phone.airplaneMode(false);
  await phone.button('Nombre: Elena Paz').click();
  await phone.button('Guardar').click();
  await expect(phone.text('Nombre guardado')).toBeVisible();
  await expect(phone.button('Nombre: Helena Paz')).toBeVisible();
  await expect
    .poll(() => server.read(`threads/${therapist.id}_${patient.id}`))
    .toMatchObject({patientName: 'Helena Paz'});
});

test('withdrawing a consent says what changes, erases the questionnaire, and can be undone by giving it again', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient();
  const answers = `questionnaireResponses/${patient.id}`;
  const phone = await newPhone(patient);
  const onPhone = expect.poll(() => deviceStorageOf(phone));
  await phone.button('Ayúdame a elegir').click();
  await phone.radio('Regular').click();
  await onPhone.toContain('drafts/questionnaire');
  await server.context.db.doc(answers).set(responseOf(patient.id, ANSWERS, 1));
  await phone.restart();
  await openSettings(phone);
  await phone.button('Tus permisos').click();
  const health = phone.page.getByRole('group', {name: 'Datos de salud'});

  await phone.button('Retirar permiso: Datos de salud').click();
  await expect(phone.text('Borraremos ahora tu cuestionario')).toBeVisible();
  await phone.airplaneMode(true);
  await phone.button('Retirar permiso').click();
  await expect(phone.text('No pudimos conectar')).toBeVisible();
  expect(await server.read(answers)).toBeDefined();

  await phone.airplaneMode(false);
  await phone.button('Retirar permiso').click();
  await expect(health).toContainText('Retirado');
  expect(await server.read(answers)).toBeUndefined();
  await onPhone.not.toContain('drafts/questionnaire');

  await phone.button('Dar permiso: Datos de salud').click();
  await phone.button('Dar permiso').click();
  await expect(health).toContainText('Dado');
});

test('staff have their own page on who sees what, and no rows that are not theirs', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone(await server.account('verifier'));
  await openSettings(phone);
  await expect(phone.button('Quién ve qué')).toBeVisible();
  await expect(
    phone.button(/Nombre|permisos|recuperación|Eliminar/),
  ).toHaveCount(0);
  await phone.button('Quién ve qué').click();
  await expect(phone.text('Nunca ves pacientes')).toBeVisible();
  await phone.button('Atrás').click();
  await phone.button('Cerrar sesión').click();
  await expect(phone.button('Continuar con Google')).toBeVisible();
});
