import {MOST_HOLDS_A_DAY, MOST_RESCHEDULES} from '../../domain/booking/limits';
import {continuingIn} from '../support/continuing';
import {openProfile, reachCheckout, tapSlot} from '../support/finding';
import {dateIn, hourOn} from '../support/practice';
import {card, openPatient} from '../support/sealed';
import {test} from './camera';
import {LONG_NAME, heldSession} from './history';

const at = (daysAhead, hour) => hourOn(dateIn(daysAhead), hour);

test('a patient books again, moves and waits', async ({newPhone, server}) => {
  const patient = await server.patient({displayName: 'Lucía Mora'});
  const sara = await server.therapist();
  await heldSession(server, patient, sara, 2);
  const phone = await newPhone(patient);
  await phone.shoot('book-again', '17:00, con Sara');

  const {id: bookingId} = await server.session(patient, sara, at(5, 17));
  await phone.tap(/^Sara Quintero/);
  await phone.shootWaiting(phone.button('Cambiar la hora'));
  await tapSlot(phone, at(6, 9));
  await phone.shoot('patient', /^Cambiar al/);
  await phone.tap(/^Cambiar al/);
  await phone.shoot('moved', 'Antes era el');
  await phone.back();

  await continuingIn(server).proposeTime(sara, {bookingId}, at(7, 18));
  await phone.shoot('new-time', 'te propone otra hora');
  await phone.tap('Rechazar y pedir el reembolso');
  await phone.shoot('turning-down', 'Te devolveremos todo');
  await phone.tap('Sí, cancelarla');

  await openProfile(
    phone,
    await server.therapist({displayName: 'Olga Luna Prieto', rules: []}),
  );
  await phone.shoot('no-hours', 'Avísame si se abre');
  await phone.tap('Avísame si se abre una hora');
  await phone.shoot('waiting', 'Te avisaremos una sola vez');
});

test('a patient takes up a plan', async ({newPhone, server}) => {
  const patient = await server.patient({displayName: 'Lucía Mora'});
  // Over this many weeks, Madrid's clocks change and Bogotá's do not.
  const pilar = await server.therapist({
    displayName: LONG_NAME,
    country: 'ES',
    listing: {priceMinor: 5500},
  });
  await heldSession(server, patient, pilar, 2);
  await continuingIn(server).propose(pilar, patient, at(5, 10), {
    everyWeeks: 2,
    sessions: 18,
  });
  const phone = await newPhone(patient);
  await phone.shoot('plan-proposed', 'te propone un plan');
  await phone.tap('Ver la propuesta');
  await phone.shoot('proposed', 'Por el cambio de hora');
  await phone.tap('Aceptar el plan');
  await phone.shoot('active', '0 de 18 sesiones');
  await phone.shootOffline();
  await phone.tap(/Sin pagar/);
  await phone.shoot('hour', 'Si la saltas');
  await phone.tap('Saltar esta fecha');
  await phone.back();
  await phone.shoot('plan', 'Pagar la sesión del');
  await phone.tap(/^Pagar la sesión del/);
  await phone.shoot('plan', 'Te guardamos esta hora');
  await phone.back();
  await phone.tap(/^Tu plan con/);
  await phone.tap('Terminar el plan');
  await phone.shoot('ending', 'Las horas sin pagar');
  await phone.tap('Sí, terminarlo');
  await phone.shoot('ended', 'Terminado');
});

test('a patient meets their own hours and the limits', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient({displayName: 'Lucía Mora'});
  const sara = await server.therapist({displayName: 'Irene Solano Vidal'});
  const other = await server.therapist({displayName: LONG_NAME});
  const care = continuingIn(server);
  const {id: bookingId} = await server.session(patient, sara, at(3, 17));
  await server.session(patient, other, at(5, 9));
  await care.agree(other, patient, at(5, 10));
  await care.propose(sara, patient, at(12, 10), {sessions: 6});
  await care.proposeTime(sara, {bookingId}, at(5, 9));
  const phone = await newPhone(patient);
  await phone.shoot('new-time-clashes', 'Se cruza con tu sesión');
  await phone.tap('Elegir otra hora');
  await tapSlot(phone, at(5, 8));
  await phone.shoot('own-hours', 'Hora de tu plan');
  await phone.tap(/^Cambiar al/);
  await phone.tap('Ver la propuesta');
  await phone.shoot('clashes', 'Ya tienes esa hora ocupada');
  await phone.back();

  const {db} = server.context;
  await db
    .doc(`bookings/${bookingId}`)
    .update({'move.count': MOST_RESCHEDULES});
  await phone.tap(/^Irene Solano Vidal.*08:00/);
  await phone.shoot('moved-enough', 'puede cambiar de hora hasta');
  await phone.back();
  await db
    .doc(`bookingActivity/${patient.id}`)
    .update({holds: Array(MOST_HOLDS_A_DAY).fill({at: Date.now()})});
  await reachCheckout(phone, sara, at(6, 9));
  await phone.shoot('limit', 'que es el máximo');
});

test('a therapist proposes', async ({newPhone, server}) => {
  const [patient, sara] = [await server.patient(), await server.therapist()];
  await server.session(patient, sara, at(1, 11));
  await server.session(
    await server.patient({displayName: LONG_NAME}),
    sara,
    at(11, 17),
  );
  const phone = await newPhone();
  // The form would otherwise open at once, on Home's answer.
  await phone.page.route('**/listBusyTime', route => route.abort());
  await phone.signIn(sara);
  await phone.tap('Planes');
  await phone.shoot('empty', 'Aún no tienes planes');
  await phone.back();

  await openPatient(phone, patient);
  await phone.shootWaiting(phone.button('Proponer plan'));
  await phone.field(/^Precio por sesión/).fill('90 mil');
  await tapSlot(phone, at(4, 17));
  await phone.shoot('full', 'Saltamos');
  await phone.tap('Enviar la propuesta');
  await phone.shoot('plan', 'Plan de sesiones');
  const {docs} = await server.context.db
    .collection('carePlans')
    .where('patientId', '==', patient.id)
    .get();
  await continuingIn(server).accept(patient, {planId: docs[0].id});
  await phone.tap(/^Plan de sesiones/);
  await phone.shoot('therapist', '0 de 8 sesiones');
  await phone.tap('Proponer más sesiones');
  await phone.shoot('carried-on', 'Empezar otro día');
  for (const title of ['Plan de sesiones', 'Elena Paz', 'Pacientes']) {
    await phone.back();
    await phone.text(title).first().waitFor();
  }

  await phone.tab('Inicio').click();
  await phone.tap('Planes');
  await phone.shoot('full', '0 de 8 sesiones');
  await phone.back();
  await phone.tab('Agenda').click();
  await phone.shoot('plan', 'Sin pagar');
  await card(phone, /Elena Paz 11:00/).click();
  await phone.tap('Proponer otra hora');
  await tapSlot(phone, at(2, 9));
  await phone.shoot('therapist', /^Proponer el/);
  await phone.tap(/^Proponer el/);
  await phone.shoot('proposed', 'Retirar la propuesta');
});
