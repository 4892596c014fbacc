import {DAY} from '../../../domain/core/time';
import {expect, test} from '../../support/browser';
import {joinCall} from '../../support/call';
import {payAtCheckout} from '../../support/checkout';
import {continuingIn} from '../../support/continuing';
import {openProfile, tapSlot} from '../../support/finding';
import {payingIn} from '../../support/paying';
import {dateIn, hourOn} from '../../support/practice';
import {card, openPatient} from '../../support/sealed';
import {stallCall} from '../../support/stall';

const at = (daysAhead, hour) => hourOn(dateIn(daysAhead), hour);

const storedFor = async (
  {context: {db}},
  collection,
  {id},
  field = 'patientId',
) =>
  (await db.collection(collection).where(field, '==', id).get()).docs.map(
    document => document.data(),
  );

test('reschedule keeps one charge', async ({newPhone, server}) => {
  const [ana, sara] = [await server.patient(), await server.therapist()];
  const [first, lost, won, proposed] = [9, 10, 11, 16].map(hour => at(4, hour));
  const {id} = await server.session(ana, sara, first);
  const charge = await server.read(`payments/${id}`);
  const [hers, theirs] = await Promise.all([newPhone(ana), newPhone(sara)]);

  await hers.button(/^Sara Quintero/).click();
  await hers.button('Cambiar la hora').click();
  await tapSlot(hers, lost);
  await server.session(
    await server.patient({displayName: 'Rita Vela'}),
    sara,
    lost,
  );
  await hers.button(/^Cambiar al .*10:00$/).click();
  await expect(hers.text('Esa hora ya está ocupada')).toBeVisible();
  expect((await server.read(`bookings/${id}`)).startAt).toBe(first);

  await tapSlot(hers, won);
  await hers.button(/^Cambiar al .*11:00$/).click();
  await expect(hers.text(/^Antes era el .*09:00/)).toBeVisible();
  expect(await payingIn(server).isFree(sara, first)).toBe(true);
  await hers.button('Atrás').click();

  await theirs.tab('Agenda').click();
  await card(theirs, /Elena Paz.*11:00/).click();
  await theirs.button('Proponer otra hora').click();
  await tapSlot(theirs, proposed);
  const proposal = await stallCall(
    theirs,
    'proposeTime',
    theirs.button(/^Proponer el .*16:00$/),
  );
  await theirs.button('Atrás').click();
  await expect(theirs.page.getByTestId('screen-Reschedule')).toHaveCount(0);
  await proposal.abort();
  await expect(theirs.text('quedó sin confirmar')).toBeVisible();
  await theirs.button('Proponer otra hora').click();
  await tapSlot(theirs, proposed);
  await theirs.button(/^Proponer el .*16:00$/).click();
  await expect(theirs.button('Retirar la propuesta')).toBeVisible();
  await hers.button('Aceptar la nueva hora').click();
  await expect(theirs.text('16:00–16:50')).toBeVisible();

  expect(await storedFor(server, 'payments', ana)).toMatchObject([
    {providerRef: charge.providerRef, status: 'succeeded', startAt: proposed},
  ]);
  expect(await server.context.cards.readReversals(charge.providerRef)).toEqual(
    [],
  );

  await hers.button(/^Sara Quintero.*16:00/).click();
  await hers.button(/^Reservar de nuevo.*16:00/).click();
  await expect(hers.text('Te guardamos esta hora')).toBeVisible();
  expect((await server.read(`checkouts/${ana.id}`)).startAt).toBe(
    proposed + 7 * DAY,
  );
});

test('someone waiting in the room hears of a proposed time, and is let go once the session moves', async ({
  newPhone,
  server,
}) => {
  const [ana, sara] = [await server.patient(), await server.therapist()];
  const {id: bookingId} = await server.session(ana, sara, Date.now());
  const phone = await newPhone(ana);
  await joinCall(phone);
  await phone.button('Colgar').waitFor();

  await continuingIn(server).proposeTime(sara, {bookingId}, at(2, 9));
  await expect(phone.tray).toContainText('Te proponen otra hora');
  await continuingIn(server).move(ana, {bookingId}, at(2, 9));
  await expect(phone.heading('La sesión cambió de hora')).toBeVisible();
});

test('care plan keeps the hour', async ({newPhone, server}) => {
  const [ana, sara] = [await server.patient(), await server.therapist()];
  await server.session(ana, sara, at(2, 9));
  const weeks = [4, 11, 18, 25].map(days => at(days, 17));
  const pay = payingIn(server);
  const free = () => Promise.all(weeks.map(week => pay.isFree(sara, week)));
  const [hers, theirs] = await Promise.all([newPhone(ana), newPhone(sara)]);
  const progress = phone =>
    phone.page.getByRole('progressbar', {name: '0 de 3 sesiones'});

  await openPatient(theirs, ana);
  await theirs.button('Proponer plan').click();
  await theirs.button(/^Número de sesiones/).click();
  await theirs.radio('3 sesiones').click();
  await theirs.field(/^Precio por sesión/).fill('150 mil');
  await tapSlot(theirs, weeks[0]);
  await theirs.button('Enviar la propuesta').click();
  await expect(theirs.text('No puede superar tu precio')).toBeVisible();
  await theirs.field(/^Precio por sesión/).fill('$ 90.000');
  await theirs.button('Enviar la propuesta').click();

  await hers.button('Ver la propuesta').click();
  await expect(hers.text(/90\.000\sCOP por sesión/)).toBeVisible();
  await hers.button('Aceptar el plan').click();
  await expect(progress(hers)).toBeVisible();
  await expect(progress(theirs)).toBeVisible();
  expect(await free()).toEqual([false, false, false, true]);
  await expect(
    pay.hold(await server.patient(), sara, weeks[1]),
  ).rejects.toThrow('slotTaken');

  await hers.button('Atrás').click();
  await hers.button(/^Pagar la sesión del/).click();
  await payAtCheckout(hers);
  await expect(hers.text(/^90\.000\sCOP/)).toBeVisible();
  await hers.button('Ver mis sesiones').click();

  await card(theirs, /Plan de sesiones.*Pagada/).click();
  await card(theirs, /Reservada/)
    .first()
    .click();
  await theirs.button('Saltar esta fecha').click();
  await card(hers, 'Tu plan con Sara Quintero').click();
  await expect(hers.text(/^Sin sesión$/)).toBeVisible();
  expect(await free()).toEqual([false, true, false, false]);

  await hers.button('Terminar el plan').click();
  const ending = await stallCall(
    hers,
    'endPlan',
    hers.button('Sí, terminarlo'),
  );
  await hers.button('Cerrar').click();
  await hers.button('Atrás').click();
  await expect(hers.page.getByTestId('screen-CarePlan')).toHaveCount(0);
  await ending.abort();
  await expect(hers.text('No pudimos conectar')).toBeVisible();

  await card(hers, 'Tu plan con Sara Quintero').click();
  await hers.button('Terminar el plan').click();
  const retry = await stallCall(hers, 'endPlan', hers.button('Sí, terminarlo'));
  await retry.abort();
  const failure = hers.page.getByRole('dialog').getByRole('alert');
  await expect(failure).toBeVisible();
  await hers.button('Ahora no').click();
  await hers.button('Terminar el plan').click();
  await expect(hers.button('Sí, terminarlo')).toBeVisible();
  await expect(failure).toBeHidden();
  await hers.button('Sí, terminarlo').click();
  await expect(theirs.text('Terminado')).toBeVisible();
  await expect(theirs.text('Sin sesiones realizadas')).toBeVisible();
  expect(await free()).toEqual([false, true, true, true]);
  await theirs.button('Ver su ficha').click();
  await expect(theirs.button('Proponer plan')).toBeVisible();
});

test('a patient waits on a full profile, and is told when a shorter minimum notice opens an hour', async ({
  newPhone,
  server,
}) => {
  const ana = await server.patient();
  const olga = await server.therapist({
    displayName: 'Olga Esperanza Luna',
    rules: [],
    exceptions: [
      {date: dateIn(2), blocked: false, startMinute: 600, endMinute: 660},
    ],
  });
  await server.context.db
    .doc(`availability/${olga.id}`)
    .update({noticeHours: 72});
  const [hers, theirs] = await Promise.all([newPhone(ana), newPhone(olga)]);

  await openProfile(hers, olga);
  await hers.button('Avísame si se abre una hora').click();
  await expect(hers.text('Te avisaremos una sola vez')).toBeVisible();

  await theirs.button('Horarios').click();
  await theirs.button('Antelación mínima: 3 días').click();
  await theirs.radio('12 horas').click();
  await theirs.button('Guardar horarios').click();

  await expect(hers.radio('10:00–10:50')).toBeVisible();
  expect(await storedFor(server, 'notifications', ana, 'userId')).toMatchObject(
    [{kind: 'hourOpened'}],
  );
});
