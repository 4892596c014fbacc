import {DAY, HOUR, MINUTE} from '../../domain/core/time';
import {closeAccount} from '../../functions/src/privacy/closeAccount';
import {expect, test} from '../support/browser';
import {openDevices, openLobby} from '../support/call';
import {inHours, payAtCheckout, payButton} from '../support/checkout';
import {continuingIn} from '../support/continuing';
import {
  REPLIES,
  answerQuestionnaire,
  cardOf,
  cardsOn,
  chooseSlot,
  reachCheckout,
  reply,
  tapSlot,
} from '../support/finding';
import {
  applicantWithEdits,
  cancelLate,
  linkAndRevokeCalendar,
  loseReply,
  pairOn,
} from '../support/mishaps';
import {payingIn} from '../support/paying';
import {toggle} from '../support/practice';
import {card, deviceStorageOf} from '../support/sealed';
import {suspend} from '../support/suspension';

test('after a suspension, Checkout and the session say that the therapist is unavailable', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = await pairOn(server);
  await server.session(patient, therapist, inHours(72));
  const phone = await newPhone(patient);
  await reachCheckout(phone, therapist, inHours(48));
  await payButton(phone).waitFor();
  await suspend(server, therapist);

  await expect(phone.text('No reservamos la sesión ni te')).toBeVisible();
  await phone.button('Buscar otro terapeuta').click();
  await phone.button('Atrás').click();
  await card(phone, 'Con reembolso').click();
  await expect(phone.text('Amaina canceló esta sesión')).toBeVisible();
  await expect(card(phone, 'Buscar otro terapeuta')).toBeVisible();
  await expect(phone.text(/Ver su perfil|Reservar de nuevo/)).toHaveCount(0);
});

test('“See what I sent” shows what was sent, and mentions the rest', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone(await applicantWithEdits(server));
  await phone.button('Ver lo que envié').click();
  await expect(phone.heading('Lo que enviaste')).toBeVisible();
  await expect(phone.text('Olga')).toHaveText(['Olga Serna']);
  await expect(phone.text('Siguen en tu borrador')).toBeVisible();
  await phone.button('Revisar los cambios').click();
  await expect(phone.text('Olga Sin Enviar')).toBeVisible();
});

test('a cancellation ends the lobby, and rings', async ({newPhone, server}) => {
  const [patient, therapist] = await pairOn(server);
  const {id} = await server.session(
    patient,
    therapist,
    Date.now() + 8 * MINUTE,
  );
  const phone = await newPhone(patient);
  await openLobby(phone);
  await phone.button('Apagar la cámara').waitFor();
  await payingIn(server).cancel(therapist, {bookingId: id});

  await expect(phone.heading('La sesión se canceló')).toBeVisible();
  await expect.poll(() => openDevices(phone)).toEqual([]);
  await expect(phone.tray).toContainText('Sesión cancelada');
});

test('closing an account clears its reminders', async ({newPhone, server}) => {
  const [patient, therapist] = await pairOn(server);
  await server.session(patient, therapist, inHours(72));
  const phone = await newPhone(patient);
  await expect.poll(() => deviceStorageOf(phone)).toContain('_reminderSoon_');
  await server.call(closeAccount, patient, {forfeited: []});

  await expect(phone.heading('Tu cuenta está cerrada')).toBeVisible();
  await expect.poll(() => deviceStorageOf(phone)).not.toContain('_reminder');
});

test('a half-answered questionnaire does not stand between a payment and Home', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = await pairOn(server);
  const phone = await newPhone(patient);
  await phone.button(/^Ayúdame a elegir/).click();
  await reply(phone, ['Mal']);
  await phone.button('Atrás').click();
  await phone.button('Prefiero buscar por mi cuenta').click();
  await phone.field('Buscar por nombre').fill(therapist.displayName);
  await cardOf(phone, therapist).click();
  await chooseSlot(phone, inHours(48));
  await payAtCheckout(phone);
  await phone.button('Ver mis sesiones').click();

  await expect(phone.heading('Hola, Elena')).toBeVisible();
});

test('a late cancellation is explained in Payments, and its therapist is asked for an account', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = await pairOn(server);
  const [hers, theirs] = await Promise.all([
    newPhone(patient),
    newPhone(therapist),
  ]);
  await cancelLate(server, patient, therapist);

  await card(hers, 'Tus recibos y reembolsos').click();
  await expect(card(hers, 'Pagado')).toContainText(
    /Fecha de la sesión.+\d\d:\d\d.+Cancelaste.+\d\d:\d\d. Faltaban menos de 24 horas/,
  );
  await expect(theirs.text('Dinos a qué cuenta transferir')).toBeVisible();
});

test('a patient asks to keep their hour, and one that has passed is not called confirmed', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = await pairOn(server);
  const {proposeTime} = continuingIn(server);
  const {id} = await server.session(patient, therapist, inHours(48));
  await proposeTime(therapist, {bookingId: id}, inHours(50));
  const [hers, theirs] = await Promise.all([
    newPhone(patient),
    newPhone(therapist),
  ]);

  await hers.button('Pedir mantener mi hora').click();
  await expect(hers.text('Pediste mantener tu hora')).toBeVisible();
  await theirs.button(/^Avisos/).click();
  await card(theirs, 'Te piden mantener una hora').first().click();
  await theirs.button('Mantener la hora original').click();
  await expect(hers.text('te propone otra hora')).toHaveCount(0);

  const missed = await server.session(
    patient,
    therapist,
    Date.now() - 2 * HOUR,
  );
  await proposeTime(therapist, {bookingId: missed.id}, inHours(52));
  await expect(hers.text('ya pasó sin que hubiera sesión')).toBeVisible();
  await expect(hers.text('Hora por acordar')).toBeVisible();
  await expect(hers.text(/Confirmada|Pedir mantener/)).toHaveCount(0);
});

test('disconnecting a revoked calendar says how to remove its events', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist();
  const phone = await newPhone(therapist);
  await linkAndRevokeCalendar(phone, therapist);
  await phone.button('Sincronizar ahora').click();
  await phone.text('Perdimos el acceso').waitFor();
  await toggle(phone, 'Google Calendar').click();
  await expect(phone.text(/no podemos quitar.+elimina el/)).toBeVisible();
  await phone.button('Desconectar').click();
  await expect(phone.text(/no nos dejó quitar.+elimina el/)).toBeVisible();
});

test('“That slot is taken” goes with the next choice, and a cancellation whose reply is lost just succeeds', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = await pairOn(server);
  const startAt = inHours(48);
  await server.session(patient, therapist, startAt);
  const phone = await newPhone(patient);
  await card(phone, therapist.displayName).first().click();
  await phone.button('Cambiar la hora').click();
  await tapSlot(phone, startAt + DAY);
  await server.session(await server.patient(), therapist, startAt + DAY);
  await phone.button(/^Cambiar al /).click();
  await expect(phone.text('Esa hora ya está ocupada')).toBeVisible();
  await tapSlot(phone, startAt + 2 * DAY);
  await expect(phone.text('Esa hora ya está ocupada')).toHaveCount(0);

  await loseReply(phone, 'moveBooking');
  await phone.button(/^Cambiar al /).click();
  await expect(phone.text('Antes era el')).toBeVisible();

  const {lost} = await loseReply(phone, 'cancelBooking');
  await phone.button('Cancelar la sesión').click();
  await phone.button('Sí, cancelarla').click();
  await lost;
  await expect(phone.text('Te devolvimos')).toBeVisible();
  await expect(phone.button('Sí, cancelarla')).toHaveCount(0);
  expect(await phone.text('No pudimos conectar').count()).toBe(0);
});

test('an invitation that fails, and then loses its reply, is made once and shared', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone(await server.therapist());
  const codes = new Set();
  phone.page.on('request', request => {
    if (request.url().endsWith('/createInvitation') && request.postData()) {
      codes.add(request.postDataJSON().data.code);
    }
  });
  await phone.button(/^Invitar a un paciente/).click();
  await phone.button('Nueva invitación').click();
  await phone.page.route('**/createInvitation', route => route.abort(), {
    times: 1,
  });
  await phone.button('Crear y compartir').click();
  await expect(phone.text('No pudimos conectar')).toBeVisible();

  await loseReply(phone, 'createInvitation');
  await phone.button('Crear y compartir').click();
  await phone.button('Done').click();
  await expect(phone.text(/^\w{4}-\w{4}-\w{4}$/)).toHaveCount(1);
  await expect(phone.text('No pudimos conectar')).toHaveCount(0);
  expect(codes.size).toBe(1);
});

test('a failed retake keeps the old matches, and new ones open at the top', async ({
  newPhone,
  server,
}) => {
  const [patient] = await pairOn(server);
  const phone = await newPhone(patient);
  async function retake() {
    await phone.button('Repetir el cuestionario').click();
    await reply(phone, Object.values(REPLIES));
    await phone.button('Ver mis terapeutas').click();
  }
  await answerQuestionnaire(phone);
  await retake();
  await expect(cardsOn(phone).first()).toBeInViewport();

  await phone.page.route('**/matchTherapists', route => route.abort());
  await retake();
  await expect(phone.text('No pudimos conectar')).toBeVisible();
  await phone.restart();
  await phone.button(/^Terapeutas para ti/).click();
  await expect(phone.text('son las de antes')).toBeVisible();
  await expect(cardsOn(phone).first()).toBeVisible();
  await phone.button('Buscar de nuevo').click();
  await expect(phone.text('son las de antes')).toHaveCount(0);
});
