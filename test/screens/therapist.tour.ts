import {sampleEnding} from '../../dev/samples/attendance';
import {HOUR, MINUTE} from '../../domain/core/time';
import {endSession} from '../../functions/src/booking/endSession';
import {expectVideo, openLobby, openReminder} from '../support/call';
import {dateIn, hourOn, toggle} from '../support/practice';
import {card} from '../support/sealed';
import {addTraining, pdfOf, pickFile} from '../support/verification';
import {test} from './camera';
import {LONG_NAME, LONG_TEXT, heldSession} from './history';

/** Kept out of the matches that the patient's tour shows. */
const listing = {specialties: ['grief']};

test('applying', async ({newPhone, server}) => {
  const phone = await newPhone(
    await server.account('therapist', {displayName: LONG_NAME}),
  );
  await phone.shoot('new', 'Completa tu perfil');
  await phone.tap('Ver mi perfil');
  await phone.shoot('empty', 'Aún no hay nada que mostrar');
  await phone.back();
  await phone.tap('Completar mi perfil');
  await phone.tap('Continuar');
  await phone.shoot('1-invalid', 'Escribe unas líneas');
  await phone.field('Presentación').fill(LONG_TEXT);
  await phone.tap('Continuar');
  await phone.checkbox('Duelo').click();
  await phone.checkbox('Humanista').click();
  await phone.shoot('2-focus', 'Tu práctica');
  await phone.tap('Continuar');
  await phone.field(/^Precio por sesión/).fill('120000');
  await phone.shoot('3-price', 'Tú recibes');
  await phone.tap('Continuar');
  await phone.field('Número de licencia').fill('T.P. 20.481');
  await pickFile(
    phone,
    'Añadir documento',
    'tarjeta_profesional_escaneada_por_ambos_lados.pdf',
    pdfOf(),
  );
  await addTraining(phone, 'Maestría en Psicología Clínica');
  await phone.shoot('4-licence', 'PDF · ');
  await phone.tap('Continuar');
  await phone.shoot('5-summary', 'Revisa tu perfil');
  await phone.tap('Enviar a revisión');
  await phone.shoot('pending', 'Tu perfil está en revisión');
  await phone.tap('Ver mi perfil');
  await phone.shoot('hidden', 'Por ahora solo tú lo ves');
});

test('opening a practice', async ({newPhone, server}) => {
  const phone = await newPhone(await server.therapist({listing, rules: []}));
  await phone.shoot('no-hours', 'No tienes horas libres');
  await phone.shootStarting(phone.tab('Agenda'));
  await phone.shoot('empty', 'No hay sesiones en estos días');
  await phone.shootStarting(phone.tab('Pacientes'));
  await phone.shoot('empty', 'Aún no tienes pacientes');
  await phone.tab('Mensajes').click();
  await phone.shoot('empty', 'Aún no hay conversaciones');
});

test('hours and earnings', async ({newPhone, server}) => {
  const phone = await newPhone(await server.therapist({listing, rules: []}));
  await phone.shootWaiting(phone.button('Ingresos'));
  await phone.shoot('empty', 'Sin ingresos este mes');
  await phone.tap('Añadir cuenta');
  await phone.tap('Guardar');
  await phone.shoot('invalid', 'Escribe el nombre del banco');
  await phone.back();
  await phone.back();

  await phone.tap('Horarios');
  await phone.shoot('empty', 'Activa un día');
  await toggle(phone, 'Lunes').click();
  await phone.tap('09:00–17:00');
  await phone.shoot('block', 'Quitar estas horas');
  await phone.tap('Listo');
  await phone.tap('Días libres');
  await phone.shoot('days-off', 'Primer día');
  await phone.tap('Añadir');
  await toggle(phone, 'Google Calendar').click();
  await phone.tap('Allow');
  await phone.shoot('full', 'Última sincronización');
  await phone.back();
  await phone.shoot('unsaved', '¿Salir sin guardar?');
});

test('a working week', async ({newPhone, server}) => {
  const [therapist, ...patients] = await Promise.all([
    server.therapist({listing, displayName: 'Camila Restrepo'}),
    ...['Lucía Mora', 'Tomás Vidal', LONG_NAME].map(displayName =>
      server.patient({displayName}),
    ),
  ]);
  const thisHour = Math.floor((Date.now() + 10 * MINUTE) / HOUR) * HOUR;
  for (const [index, patient] of patients.entries()) {
    await heldSession(server, patient, therapist, 1 + index * 20);
    await server.session(
      patient,
      therapist,
      index < 2 ? thisHour + index * HOUR : hourOn(dateIn(2), 10),
    );
  }
  const phone = await newPhone(therapist);
  await phone.shoot('full', 'Lucía Mora');
  await phone.shootOffline();
  await phone.tap('Ingresos');
  await phone.shoot('full', 'Neto por mes');
  await phone.back();
  await phone.tab('Agenda').click();
  await phone.shoot('full', LONG_NAME);
  await card(phone, LONG_NAME).click();
  await phone.shoot('confirmed', 'Tu ingreso');
  await phone.back();
  await phone.tab('Pacientes').click();
  await phone.shoot('full', 'Próxima · ');
  await card(phone, LONG_NAME).click();
  for (const daysAgo of [48, 55, 62]) {
    await heldSession(server, patients[2], therapist, daysAgo);
  }
  await phone.radio('Sesiones').click();
  await phone.shoot('sessions', 'Sin nota firmada');
  await phone.radio('Resumen').click();
  await phone.tap('Escribir nota');
  await phone.field('Motivo de consulta').fill(LONG_TEXT);
  await phone.shoot('full', 'Nueva nota');
  await phone.tap('Guardar');
  await phone.shoot('full', 'Historia y certificados en PDF');
  await phone.tap('Enviar mensaje');
  await phone.shoot('empty', 'no es para emergencias');
});

test('a call, from both sides', async ({newPhone, server}) => {
  const patient = await server.patient({displayName: LONG_NAME});
  const therapist = await server.therapist({listing});
  const session = await server.session(patient, therapist, Date.now());
  const [phone, hers] = await Promise.all([
    newPhone(therapist),
    newPhone(patient, {permissions: ['microphone', 'local-network-access']}),
  ]);
  await openLobby(hers);
  await hers.shoot('patient-camera-denied', 'Falta el permiso de la cámara');
  await openLobby(phone);
  await phone.shoot('lobby', 'Entrar ahora');
  await hers.tap('Entrar solo con audio');
  await hers.shoot('patient-waiting', 'Espera hasta las');
  await hers.tap('Crisis');
  await hers.shoot('patient-room-open', 'sigue abierta');
  await phone.tap('Entrar ahora');
  await phone.shoot('on-hold', 'te deje entrar');
  await hers.shoot('patient-awaited', 'Te espera en la sala');
  await hers.tap(/Volver a la sala$/);
  await expectVideo(hers, therapist.displayName);
  await hers.shoot('patient-in-call', 'Quedan');
  await hers.tap('Colgar');
  await hers.shoot('patient-ended', 'puede cobrarse');
  await hers.tap('Volver a entrar');
  await hers.tap('Entrar solo con audio');
  await phone.shoot('letting-in', 'quiere volver a entrar');
  await phone.tap('Colgar');
  await phone.shoot('ended', 'Saliste de la llamada');

  await endSession(server.context, session.id, () =>
    sampleEnding(session.startAt, {patient: 3, therapist: 6}),
  );
  await hers.tap('Ver la sesión');
  await hers.shoot('never-met', 'Asistencia');
});

test('the next session, during a call', async ({newPhone, server}) => {
  const therapist = await server.therapist({listing});
  const phone = await newPhone(therapist);
  const now = Date.now();
  const sessionIn = async minutes =>
    server.session(await server.patient(), therapist, now + minutes * MINUTE);
  await sessionIn(-41);
  await openLobby(phone);
  await phone.tap('Entrar ahora');
  await phone.shoot('waiting', 'No hace falta que esperes');
  await openReminder(phone, server, await sessionIn(9.5));
  await phone.tap('Entrar a la sesión');
  await phone.shoot('in-another-call', 'una llamada a la vez');
});
