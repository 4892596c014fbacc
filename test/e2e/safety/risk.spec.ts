import {HOUR} from '../../../domain/core/time';
import {expect, test} from '../../support/browser';
import {DETAILS, patientWhoSaid, storeShared} from '../../support/safety';
import {card, deviceStorageOf} from '../../support/sealed';

const MARK = 'Puede hablar de un riesgo';

test('a therapist’s own phone marks a message about suicide, beneath later messages and threads, until they review it', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist();
  const tomas = await patientWhoSaid(server, therapist, {
    displayName: 'Tomás Vidal',
    texts: ['Estoy pensando en suicidarme', 'Perdona la hora'],
    at: Date.now() - HOUR,
  });
  await storeShared(
    server.context,
    tomas,
    therapist,
    'emergencyDetails',
    DETAILS,
  );
  await Promise.all(
    Array.from({length: 5}, () =>
      patientWhoSaid(server, therapist, {texts: ['Me muero de risa']}),
    ),
  );

  const phone = await newPhone();
  const requests = [];
  phone.page.on('request', request => requests.push(request.postData()));
  await phone.signIn(therapist);
  await expect(card(phone, MARK)).toHaveText([/mensaje de Tomás Vidal/]);
  await expect.poll(() => deviceStorageOf(phone)).toContain('cache/riskMarks');
  expect(await deviceStorageOf(phone)).not.toMatch(/Tomás|suicid|checkedUpTo/);
  expect(requests.join()).not.toMatch(/risk/);

  await phone.button('Datos de emergencia de Tomás Vidal').click();
  await expect(phone.text(DETAILS.address)).toBeVisible();
  await phone.button('Cerrar').click();

  await test.step('reading is no review, also after an offline start', async () => {
    await card(phone, MARK).click();
    await phone.button('Datos de emergencia').click();
    await expect(phone.text(DETAILS.address)).toBeVisible();
    await phone.airplaneMode(true);
    await phone.restart();
    await phone.tab('Mensajes').click();
    await expect(card(phone, MARK)).toHaveText([/^Tomás Vidal/]);
  });

  await card(phone, MARK).click();
  await phone.button('Ya lo revisé').click();
  await expect(phone.button('Datos de emergencia')).toBeVisible();
  await phone.button('Atrás').click();
  await expect(card(phone, /^(TV )?Tomás Vidal/)).not.toContainText(MARK);
  await phone.tab('Inicio').click();
  await expect(card(phone, MARK)).toHaveCount(0);
});
