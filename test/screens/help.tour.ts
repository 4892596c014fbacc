import {DAY, HOUR, MINUTE} from '../../domain/core/time';
import {reportProblem} from '../../functions/src/support/cases/askForHelp';
import {joinCall} from '../support/call';
import {deskIn} from '../support/desk';
import {
  letters,
  openHelp,
  SHORT_CALL,
  staffIn,
  tellTeam,
} from '../support/help';
import {expect, test} from './camera';

const WORDS =
  'A los diez minutos se congeló la imagen y no pudimos volver a conectar.';

test('a problem, from the session to its result', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = [
    await server.patient(),
    await server.therapist(),
  ];
  const {bookingId} = await deskIn(server).endedSession(
    patient,
    therapist,
    Date.now() - DAY,
    SHORT_CALL,
  );
  const staff = staffIn(server);
  const phone = await newPhone(patient);

  await phone.tap(/Realizada/);
  await phone.shoot('offered', 'fue muy corta');
  await phone.tap(/^Tuve un problema/);
  await phone.tap('Enviar al equipo');
  await phone.shoot('incomplete', 'Falta elegir un motivo');
  await tellTeam(phone, 'La llamada falló', WORDS);
  await phone.shoot('filled', 'no verá tus palabras');
  await phone.tap('Enviar al equipo');
  await phone.shoot('sent', 'Lo recibimos');

  const {caseId} = await server.call(reportProblem, patient, {
    bookingId,
    reason: 'callFailed',
    messageId: 'again',
    text: WORDS,
  });
  await staff.write(caseId, 'opener', 'Lo sentimos. ¿Usabas wifi o datos?');
  await phone.shoot('replied', 'Tu respuesta');
  await phone.back();
  await phone.shoot('open-case', 'Puedes responder');
  await phone.tap(/Puedes responder/);
  await phone.field('Tu respuesta').fill('Wifi, en casa.');
  await staff.decide(caseId, {refundMinor: 12_000_000});
  await phone.shoot('refunded', 'Esto quedó sin enviar');
  await phone.back();
  await phone.back();

  await openHelp(phone);
  await phone.tap('La llamada');
  await phone.shoot('answers', 'Amaina nunca graba');
  await phone.tap(/^Tus casos/);
  await phone.shoot('cases', 'Te devolvemos');
  await phone.shootWaiting(phone.button(/Te devolvemos/));
});

test('a therapist who is asked, and a call that ends early', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = [
    await server.patient(),
    await server.therapist(),
  ];
  const phone = await newPhone(therapist);
  await openHelp(phone);
  await phone.tap(/^Tus casos/);
  await phone.shoot('none', 'No tienes casos');
  await phone.back();

  const {bookingId} = await deskIn(server).endedSession(
    patient,
    therapist,
    Date.now() - 5 * HOUR,
    SHORT_CALL,
  );
  const {caseId} = await server.call(reportProblem, patient, {
    bookingId,
    reason: 'conduct',
    messageId: 'draft',
    text: WORDS,
  });
  await staffIn(server).write(
    caseId,
    'other',
    'Hola, Sara. Esta llamada duró 12 minutos. ¿Nos cuentas qué pasó?',
  );
  await phone.tap(/^Tus casos.*Sin leer/s);
  await phone.tap(/Consulta del equipo/);
  await phone.shoot('asked', 'duró 12 minutos');
  await phone.restart();

  await server.session(patient, therapist, Date.now() - 3 * MINUTE);
  await joinCall(phone);
  await phone.tap('Colgar');
  await phone.shoot('offered', 'fue muy corta');
});

test('a visitor', async ({newPhone}) => {
  const phone = await newPhone();
  await phone.shoot('help', 'Respuestas breves');
  await phone.tap(/^Ayuda/);
  await phone.shoot('visitor', 'Preguntas frecuentes');
  await phone.tap('Escribir al equipo');
  await tellTeam(phone, 'Mi cuenta o mi código', 'No me llega el código.');
  await phone.shoot('visitor', 'no podemos saber quién eres');
  await phone.tap('Enviar al equipo');
  await expect(letters(phone)).toHaveCount(1);
});
