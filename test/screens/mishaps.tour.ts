import {HOUR, MINUTE} from '../../domain/core/time';
import {matchTherapists} from '../../functions/src/directory/matchTherapists';
import {saveAnswers} from '../support/answers';
import {openLobby} from '../support/call';
import {inHours, payButton} from '../support/checkout';
import {continuingIn} from '../support/continuing';
import {reachCheckout} from '../support/finding';
import {
  applicantWithEdits,
  cancelLate,
  linkAndRevokeCalendar,
  pairOn,
} from '../support/mishaps';
import {payingIn} from '../support/paying';
import {toggle} from '../support/practice';
import {card} from '../support/sealed';
import {suspend} from '../support/suspension';
import {test} from './camera';

test('a suspension during a checkout', async ({newPhone, server}) => {
  const [patient, therapist] = await pairOn(server);
  await server.session(patient, therapist, inHours(72));
  const phone = await newPhone(patient);
  await reachCheckout(phone, therapist, inHours(48));
  await payButton(phone).waitFor();
  await suspend(server, therapist);
  await phone.shoot('therapistGone', 'No reservamos la sesión');
  await phone.tap('Buscar otro terapeuta');
  await phone.back();
  await card(phone, 'Con reembolso').click();
  await phone.shoot('byAmaina', 'Amaina canceló');
});

test('cancellations', async ({newPhone, server}) => {
  const [patient, therapist] = await pairOn(server);
  await cancelLate(server, patient, therapist);
  const {id} = await server.session(
    patient,
    therapist,
    Date.now() + 8 * MINUTE,
  );
  const hers = await newPhone(patient);
  await openLobby(hers);
  await payingIn(server).cancel(therapist, {bookingId: id});
  await hers.shoot('cancelledInLobby', 'La sesión se canceló');
  await hers.tap('Listo');
  await card(hers, 'Tus recibos y reembolsos').click();
  await hers.shoot('cancelledLate', 'Faltaban menos de');

  const theirs = await newPhone(therapist);
  await theirs.shoot('noPayoutAccount', 'Dinos a qué cuenta');
});

test('a revoked calendar', async ({newPhone, server}) => {
  const therapist = await server.therapist();
  const phone = await newPhone(therapist);
  await linkAndRevokeCalendar(phone, therapist);
  await phone.tap('Sincronizar ahora');
  await phone.text('Perdimos el acceso').waitFor();
  await toggle(phone, 'Google Calendar').click();
  await phone.shoot('disconnectRevoked', 'no podemos quitar');
  await phone.tap('Desconectar');
  await phone.shoot('eventsLeft', 'no nos dejó quitar');
});

test('a proposed time that does not suit', async ({newPhone, server}) => {
  const [patient, therapist] = await pairOn(server);
  const propose = async (from, to) =>
    continuingIn(server).proposeTime(
      therapist,
      {bookingId: (await server.session(patient, therapist, from)).id},
      to,
    );
  await propose(inHours(48), inHours(50));
  const hers = await newPhone(patient);
  await hers.shoot('canKeep', 'Pedir mantener mi hora');
  await hers.tap('Pedir mantener mi hora');
  await hers.shoot('keepAsked', 'Pediste mantener');

  const theirs = await newPhone(therapist);
  await theirs.tap(/^Avisos/);
  await card(theirs, 'Te piden mantener').first().click();
  await theirs.shoot('keepAsked', 'pide mantener la hora original');
  await theirs.tap('Mantener la hora original');
  await propose(Date.now() - 2 * HOUR, inHours(52));
  await hers.shoot('awaitingTime', 'Hora por acordar');
});

test('a plan’s last date is skipped', async ({newPhone, server}) => {
  const [patient, therapist] = await pairOn(server);
  const care = continuingIn(server);
  await server.session(patient, therapist, inHours(30));
  const plan = await care.agree(therapist, patient, inHours(72), {sessions: 2});
  await server.context.db
    .doc(`availability/${therapist.id}`)
    .update({rules: []});
  await care.skip(patient, plan, plan.starts[0]);
  const phone = await newPhone(patient);
  await card(phone, 'Tu plan con').click();
  await card(phone, 'Reservada').click();
  await phone.shoot('lastDate', 'Es la última fecha');
  await phone.tap('Saltar esta fecha');
  await phone.shoot('ranOut', 'Terminado');
});

test('edits after sending a profile', async ({newPhone, server}) => {
  const phone = await newPhone(await applicantWithEdits(server));
  await phone.shoot('unsentEdits', 'Siguen en tu borrador');
  await phone.tap('Ver lo que envié');
  await phone.shoot('unsentEdits', 'Lo que enviaste');
});

test('a retake that failed', async ({newPhone, server}) => {
  const [patient] = await pairOn(server);
  await saveAnswers(server.context, patient);
  await server.call(matchTherapists, patient);
  await saveAnswers(server.context, patient, {mainConcern: 'grief'});
  const phone = await newPhone(patient);
  await phone.tap(/^Terapeutas para ti/);
  await phone.shoot('fromEarlierAnswers', 'son las de antes');
});
