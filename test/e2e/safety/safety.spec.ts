import {DAY} from '../../../domain/core/time';
import {expect, test} from '../../support/browser';
import {dial} from '../../support/dial';
import {storePlan} from '../../support/safety';
import {
  bubbles,
  card,
  deviceStorageOf,
  expectStored,
  openThread,
} from '../../support/sealed';
import {turnLockOn, unlock} from '../../support/settings';

const EMERGENCY = /Número de emergencias, 123/;
const CALL_ANA = 'Llamar a Ana, mi hermana, +57 300 1234567';

const expectOnPhone = (phone, name) =>
  expect.poll(() => deviceStorageOf(phone)).toContain(name);

async function expectPublicOnly(phone) {
  await phone.button(/crisis/i).click();
  await expect(phone.button(EMERGENCY)).toBeVisible();
  await expect(phone.page.getByTestId('screen-Crisis')).not.toContainText(
    /plan de seguridad|Ana/,
  );
  await phone.button('Atrás').click();
}

test('safety plan opens offline', async ({newPhone, server}) => {
  const patient = await server.patient();
  const phone = await newPhone(patient);
  await expectOnPhone(phone, 'safetyPlans/progress');
  await turnLockOn(phone);
  await phone.airplaneMode(true);

  await test.step('written offline, through Back and a wrong number', async () => {
    await card(phone, 'Tu plan de seguridad').click();
    await phone.field('Mis señales de alerta').fill('Dejo de contestar');
    await phone.button('Atrás').click();
    await expectOnPhone(phone, 'drafts/safetyPlans');
    await phone.button('Crisis').click();
    await phone.button('Continuar').click();
    await expect(phone.text('Recuperamos lo que estabas')).toBeVisible();
    await phone.field('Lo que me ayuda').fill('Caminar\nUna ducha');
    await phone.field('Nombre').fill('Ana, mi hermana');
    await phone.field('Teléfono').fill('300 123');
    await phone.button('Guardar').click();
    await expect(phone.text('Faltan cifras')).toBeVisible();
    await phone.field('Teléfono').fill('\u202a(300) 123‑45.67\u202c');
    await phone.button('Guardar').click();
    await expect(phone.text('Por sincronizar')).toBeVisible();
  });

  await test.step('after a restart, but never behind the lock', async () => {
    await phone.restart();
    await expectPublicOnly(phone);
    await unlock(phone);
    await phone.button('Crisis').click();
    await expect(phone.button(CALL_ANA)).toBeVisible();
    await expect(phone.text('Dejo de contestar')).toBeVisible();
    await phone.airplaneMode(false);
    await expectStored(server, 'safetyPlans', patient, 1);
  });

  await test.step('on a second phone that never opened it, once signed in', async () => {
    const second = await newPhone();
    await expectPublicOnly(second);
    await second.signIn(patient);
    await expectOnPhone(second, 'safetyPlans/all/index');
    await second.airplaneMode(true);
    await second.restart();
    await second.button('Crisis').click();
    await expect(second.text('Una ducha')).toBeVisible();
    await expect(second.button(/^Llamar a/).first()).toHaveAccessibleName(
      EMERGENCY,
    );
    expect(await dial(second, CALL_ANA)).toBe('tel:+573001234567');
  });
});

test('two phones edit the safety plan at once, and nothing is lost', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient();
  await storePlan(server.context, patient);
  const [one, other] = await Promise.all([
    newPhone(patient),
    newPhone(patient),
  ]);
  const helps = phone => phone.field('Lo que me ayuda');
  for (const phone of [one, other]) {
    await phone.button('Crisis').click();
    await phone.button('Editar mi plan').click();
    await expect(helps(phone)).toHaveValue(/Caminar/);
    await helps(phone).fill(phone === one ? 'Pintar' : 'Cocinar');
  }
  await one.button('Guardar').click();
  await other.button('Guardar').click();
  await expect(one.text(/^(Pintar|Cocinar)$/)).toHaveCount(2);
  await expect(one.button(CALL_ANA)).toHaveCount(1);

  await one.button('Editar mi plan').click();
  await expect(one.text('juntamos las dos versiones')).toBeVisible();
  await helps(one).fill('Pintar o cocinar');
  await one.button('Guardar').click();
  await expect(other.text(/pintar|cocinar/i)).toHaveText(['Pintar o cocinar']);
  await expectStored(server, 'safetyPlans', patient, 1);
});

test('words of danger in a message bring the crisis offer, which blocks nothing', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist(),
  ]);
  await server.session(patient, therapist, Date.now() + 2 * DAY);
  const phone = await newPhone(patient);
  await openThread(phone, therapist);
  await phone.field('Escribe un mensaje').fill('ya no quiero vivir');
  await card(phone, 'Ver líneas de ayuda').click();
  await expect(phone.button(EMERGENCY)).toBeVisible();
  await phone.button('Atrás').click();
  await phone.button('Enviar').click();
  await expect(bubbles(phone)).toHaveText([/ya no quiero vivir.*Enviado/]);
});
