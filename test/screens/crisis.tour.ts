import {HOUR} from '../../domain/core/time';
import {tellAssistant} from '../support/assistant';
import {DETAILS, patientWhoSaid, storeShared} from '../support/safety';
import {card, openThread, sendMessage, withOwnKey} from '../support/sealed';
import {expect, test} from './camera';
import {LONG_NAME} from './history';

const OFFER = 'Ver líneas de ayuda';
const MARK = 'Puede hablar de un riesgo';

const expectRead = (server, therapist, patient) =>
  expect
    .poll(() => server.read(`threads/${therapist.id}_${patient.id}`))
    .toHaveProperty('unread', {});

test('the offer of help', async ({newPhone, server}) => {
  const therapist = await server.therapist();
  const patient = await patientWhoSaid(server, therapist, {
    country: 'PE',
    texts: [],
  });
  const phone = await newPhone(await withOwnKey(server, patient));
  await phone.tap('Mal');
  await phone.field('¿Qué quieres contar?').fill('Ya no quiero vivir');
  await phone.shoot('offer', OFFER);
  await phone.tap('Guardar');
  await phone.shoot('offer', 'Hola, Elena');
  await openThread(phone, therapist);
  await sendMessage(phone, 'Pienso en suicidarme');
  await phone.shoot('offer', 'Enviado');
  await card(phone, OFFER).click();
  await phone.shoot('offered', 'Esta sugerencia');
  await phone.tap(/^Dónde estás/);
  await phone.radio('Guatemala').click();
  await phone.shoot('no-line', 'No conocemos');
  await phone.back();
  await phone.tap('Ahora no');
  await phone.shoot('code-reminder', 'Ver mi código');
  await phone.back();
  await phone.tab('Asistente').click();
  await tellAssistant(phone, 'ya no quiero vivir');
  await phone.button('Más ayuda u otro país').waitFor();
  await tellAssistant(phone, 'hola');
  await phone.shoot('consent-waits', 'si das tu permiso');
});

test('a therapist’s risk marks', async ({newPhone, server}) => {
  const therapist = await server.therapist({displayName: 'Camila Restrepo'});
  const [tomas, maria] = await Promise.all([
    patientWhoSaid(server, therapist, {
      displayName: 'Tomás Vidal',
      texts: ['Otra vez pienso en quitarme la vida.', 'Perdona la hora.'],
    }),
    patientWhoSaid(server, therapist, {
      displayName: LONG_NAME,
      texts: ['Ya no quiero vivir'],
      at: Date.now() - 50 * HOUR,
    }),
    patientWhoSaid(server, therapist, {texts: []}),
  ]);
  await storeShared(
    server.context,
    tomas,
    therapist,
    'emergencyDetails',
    DETAILS,
  );
  const phone = await newPhone(therapist);
  await phone.tap(/^Lee el mensaje de María/);
  await phone.button('Datos de emergencia').waitFor();
  await expectRead(server, therapist, maria);
  await phone.back();
  await phone.tap(/^Lee el mensaje de Tomás/);
  await phone.shoot('marked', 'Datos de emergencia');
  await expectRead(server, therapist, tomas);
  await phone.back();
  await expect(phone.tab('sin leer')).toBeHidden();
  await phone.shoot('marked', MARK);
  await phone.tab('Mensajes').click();
  await phone.shoot('marked', 'Elena Paz');
});
