import {MINUTE} from '../../domain/core/time';
import {saveAnswers} from '../support/answers';
import {tellAssistant} from '../support/assistant';
import {chooseCard, payButton} from '../support/checkout';
import {REPLIES, cardOf, reply} from '../support/finding';
import {dateIn, hourOn} from '../support/practice';
import {card, sendMessage} from '../support/sealed';
import {test} from './camera';
import {LONG_NAME, LONG_TEXT, fillJournal, heldSession} from './history';

const CAMILA = {id: 'camila-restrepo'};

test('finding a therapist', async ({newPhone, server}) => {
  const phone = await newPhone(await server.patient());
  const replies = Object.values({...REPLIES, language: 'Inglés'});
  await phone.shoot('empty', 'No tienes sesiones');
  await phone.tap('Ayúdame a elegir');
  await phone.shoot('first', 'Pregunta 1 de 10');
  await reply(phone, replies.slice(0, 3));
  await phone.radio('Sí').click();
  await phone.shoot('crisis', 'Gracias por decirlo');
  await phone.tap('Continuar');
  await reply(phone, replies.slice(4));
  await phone.checkbox(/asistente de IA/).click();
  await phone.shoot('consents', 'Último paso');
  await phone.tap('Ver mis terapeutas');
  await phone.shoot('full', '100 %');
  await phone.shootWaiting(cardOf(phone, CAMILA));
  await phone.tap('Siguiente día libre');
  await phone.page
    .getByTestId(/^slot-/)
    .first()
    .click();
  await phone.shoot('full', /^Reservar /);
});

test('booking and paying', async ({newPhone, server}) => {
  const therapist = await server.therapist({
    displayName: LONG_NAME,
    listing: {
      bio: LONG_TEXT,
      specialties: ['eatingDisorders', 'career', 'personalGrowth', 'couples'],
      languages: ['es', 'en', 'pt'],
      priceMinor: 99_000_000,
    },
  });
  const phone = await newPhone(await server.patient());
  await phone.shootWaiting(phone.button('Buscar terapeuta'));
  await phone.field('Buscar por nombre').fill('zzz');
  await phone.shoot('empty', 'No encontramos a nadie');
  await phone.field('Buscar por nombre').fill('echeverria');
  await phone.shoot('long-name', LONG_NAME);
  await cardOf(phone, therapist).click();
  await phone.tap('Siguiente día libre');
  await phone.page
    .getByTestId(/^slot-/)
    .last()
    .click();
  await phone.shoot('long-name', /^Reservar /);
  await phone.tap(/^Reservar /);
  await phone.shoot('held', 'Te guardamos esta hora');
  await phone.shootOffline();
  await payButton(phone).click();
  await chooseCard(phone, 'declined');
  await phone.shoot('declined', 'Tu banco no aceptó el pago');
  await phone.tap('Probar con otra tarjeta');
  await chooseCard(phone);
  await phone.shoot('confirmed', 'Tu sesión está reservada');
});

test('sessions and payments', async ({newPhone, server}) => {
  const patient = await server.patient({displayName: 'Lucía Mora'});
  await heldSession(server, patient, CAMILA, 7);
  await server.session(patient, CAMILA, hourOn(dateIn(7), 17));
  await server.session(
    patient,
    CAMILA,
    (Math.floor(Date.now() / (5 * MINUTE)) + 2) * 5 * MINUTE,
  );
  await saveAnswers(server.context, patient, {
    secondConcern: 'workStress',
    timeOfDay: 'evening',
  });
  const phone = await newPhone(patient);
  await phone.shoot('full', 'Sesiones anteriores');
  await phone.shootOffline();
  await phone.button(/Confirmada/).click();
  await phone.shoot('confirmed', 'Cancelar la sesión');
  await phone.tap('Cancelar la sesión');
  await phone.shoot('cancelling', 'Te devolveremos todo');
  await phone.tap('Sí, cancelarla');
  await phone.shoot('refunded', 'Te devolvimos');
  await phone.back();
  await phone.shootWaiting(phone.button(/^Pagos/));
  await phone.shoot('full', 'Reembolsado');
  await phone.back();
  await phone.shootWaiting(phone.button(/^Terapeutas para ti/));
  await phone.shoot('empty', 'Aún no tenemos a quién sugerirte');
  await phone.tap('Buscar de nuevo');
  await phone.shoot('by-formula', '100 %');
});

test('journal and messages', async ({newPhone, server}) => {
  const patient = await server.patient({displayName: 'Lucía Mora'});
  const phone = await newPhone(patient);
  await phone.tab('Diario').click();
  await phone.shoot('empty', 'Tu diario empieza aquí');
  await fillJournal(server, patient);
  await phone.shoot('full', 'Ánimo medio');
  await phone.tap('Nueva entrada');
  await phone.field('¿Qué quieres contar?').fill(LONG_TEXT);
  await phone.tap('Guardar');
  await phone.shoot('invalid', 'Elige cómo te sientes');
  await phone.radio('Bien').click();
  await phone.airplaneMode(true);
  await phone.tap('Guardar');
  await phone.shoot('offline', 'Por sincronizar');
  await phone.airplaneMode(false);

  await phone.tab('Mensajes').click();
  await phone.shoot('empty', 'Aún no hay conversaciones');
  await server.session(patient, CAMILA, hourOn(dateIn(8), 15));
  await phone.shoot('full', 'Escribe el primer mensaje');
  await card(phone, 'Camila Restrepo').click();
  await phone.shoot('empty', 'no es para emergencias');
  await sendMessage(phone, LONG_TEXT);
  await phone.shoot('full', 'Enviado');
  await phone.airplaneMode(true);
  await sendMessage(phone, '¿Nos vemos el jueves?');
  await phone.shoot('offline', 'En espera');
});

test('the assistant', async ({newPhone, server}) => {
  const phone = await newPhone(await server.patient());
  await phone.tab('Asistente').click();
  await phone.shoot('empty', 'No puedo dormir');
  await phone.tap('No puedo dormir');
  await phone.checkbox(/asistente de IA/).click();
  await phone.shoot('consent', 'Antes de responderte');
  await phone.page.route('**/assistantReply', route => route.abort(), {
    times: 1,
  });
  await phone.tap('Aceptar y enviar');
  await phone.shoot('error', 'No pudimos conectar');
  await phone.tap('Reintentar');
  await phone.shoot('full', 'Orientación automática');
  await phone.airplaneMode(true);
  await tellAssistant(phone, 'ya no quiero vivir');
  await phone.shoot('crisis-offline', '123');
});
