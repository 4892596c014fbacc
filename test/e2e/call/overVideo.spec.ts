import {writeSealed} from '../../../dev/samples/sealed';
import {DAY, MINUTE} from '../../../domain/core/time';
import {notesOn} from '../../../domain/sealing/lists';
import {expect, test} from '../../support/browser';
import {
  expectVideo,
  joinCall,
  observeMedia,
  openDevices,
} from '../../support/call';
import {payingIn} from '../../support/paying';
import {signedNote} from '../../support/record';
import {bubbles, card, expectStored, sendMessage} from '../../support/sealed';

const PLAN = 'Retomar la prevención de recaídas y revisar el registro.';
const BROUGHT = 'Semana más tranquila. Durmió bien cinco noches.';

async function pairWithSessionIn(minutes, server) {
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist(),
  ]);
  const startAt = Date.now() + minutes * MINUTE;
  return {
    patient,
    therapist,
    session: await server.session(patient, therapist, startAt),
  };
}

test('a note is written during the call', async ({newPhone, server}) => {
  test.slow(true, 'It waits for video four times');
  const {patient, therapist} = await pairWithSessionIn(-1, server);
  const {db} = server.context;
  const last = signedNote({
    brought: 'Habló con su jefa.',
    worked: 'Señales tempranas',
    plan: PLAN,
  });
  await writeSealed(
    db,
    therapist.id,
    notesOn(patient.id),
    last,
    Date.now() - 7 * DAY,
  );
  const [elena, sara] = await Promise.all([
    newPhone(patient),
    newPhone(therapist),
  ]);

  await test.step('whoever waits can write, and call the other in', async () => {
    await expect(sara.text(PLAN)).toBeVisible();
    await joinCall(elena);
    await elena.button('Chat').click();
    await sendMessage(elena, 'Ya llegué a casa');
    await elena.button('Avisar que ya estoy aquí').click();
    await expect(elena.text('Le enviamos un aviso')).toBeVisible();
    await expect(elena.button('Crisis')).toBeVisible();

    await expect(sara.tray).toContainText('Te esperan en la sala');
    await expect(sara.tray).toContainText('Tienes un mensaje nuevo');
    await expect(sara.tray).not.toContainText(/Elena|casa/);
    await observeMedia(sara);
    await sara.shade.click();
    await sara.button(/^Te esperan en la sala/).click();
    await expect(sara.text(/Elena Paz avisó a las/)).toBeVisible();
    await sara.button('Entrar ahora').click();
    await expectVideo(sara, 'Elena Paz');
    await sara.button('Chat, Sin leer').click();
    await expect(bubbles(sara)).toHaveText([/Ya llegué a casa/]);
    await expect(bubbles(elena)).toHaveText([/Leído/]);
  });

  await test.step('the note and the record open over the video', async () => {
    await sara.button('Nota').click();
    await sara.field('Lo que trajo').fill(BROUGHT);
    await expectVideo(sara, 'Elena Paz');
    await sara.button('Historia').click();
    await sara.page.getByPlaceholder('Buscar en la historia').fill('JEFA');
    await card(sara, 'Habló con su jefa').click();
    await expect(sara.text('Señales tempranas')).toBeVisible();
    await expectVideo(elena, 'Sara Quintero');
    await sara.button('Nota').click();
    await expect(sara.field('Lo que trajo')).toHaveValue(BROUGHT);
  });

  await test.step('in what a small phone’s keyboard leaves, both stay in sight', async () => {
    const whole = sara.page.viewportSize();
    await sara.page.setViewportSize({width: 320, height: 320});
    await sara.field('Plan').click();
    await expect(sara.field('Plan')).toBeInViewport({ratio: 0.9});
    await expect(sara.button('Colgar')).toBeInViewport({ratio: 0.9});
    await expectVideo(sara, 'Elena Paz');
    await sara.page.setViewportSize(whole);
  });

  await test.step('writing goes on through a drop, and three taps sign it', async () => {
    await sara.airplaneMode(true);
    await expect(sara.text('Reconectando…')).toBeVisible();
    await sara.field('Plan').fill('Diario de sueño.');
    await sara.button('Colgar').click();
    await expect(sara.heading('Saliste de la llamada')).toBeVisible();

    await sara.page.evaluate(() => {
      window.taps = 0;
      window.addEventListener('pointerdown', () => window.taps++, true);
    });
    await sara.button('Revisar y firmar la nota').click();
    await expect(sara.field('Lo que trajo')).toHaveValue(BROUGHT);
    await expect(sara.field('Plan')).toHaveValue('Diario de sueño.');
    await sara.button('Firmar').click();
    await sara.button('Sí, firmar').click();
    await expect(sara.button('Tu cuenta')).toBeVisible();
    expect(await sara.page.evaluate(() => window.taps)).toBe(3);

    await sara.airplaneMode(false);
    const notes = db
      .collection('clinicalNotes')
      .where('patientId', '==', patient.id);
    await expect
      .poll(async () =>
        (await notes.get()).docs.map(note => !!note.get('lockedAt')),
      )
      .toEqual([true, true]);
  });

  await test.step('a message that was not sent is kept', async () => {
    await elena.field('Escribe un mensaje').fill('Gracias por');
    await elena.button('Colgar').click();
    await expect(elena.text('Guardamos el mensaje')).toBeVisible();
  });
});

test('once the two have met, the patient is offered the next session until one is booked', async ({
  newPhone,
  server,
}) => {
  const {patient, therapist, session} = await pairWithSessionIn(-20, server);
  const elena = await newPhone(patient);
  await joinCall(elena);
  const checkIns = `checkIns/${session.id}`;
  await expect.poll(() => server.read(checkIns)).toBeDefined();
  const [start, connectedMs] = [session.startAt, 15 * MINUTE];
  const end = start + connectedMs;
  await server.context.db.doc(checkIns).update({
    visits: [{id: 'earlier', side: 'patient', start, end, connectedMs}],
  });
  await elena.button('Colgar').click();

  const offer = card(elena, 'Reserva tu próxima sesión');
  await expect(offer).toBeVisible();
  await server.session(patient, therapist, Date.now() + 7 * DAY);
  await expect(offer).toBeHidden();
});

test('a call that ends under an open note loses none of it', async ({
  newPhone,
  server,
}) => {
  const {patient, therapist, session} = await pairWithSessionIn(8, server);
  const sara = await newPhone(therapist);
  await joinCall(sara);
  await sara.button('Nota').click();
  await sara.field('Motivo de consulta').fill(BROUGHT);
  await payingIn(server).cancel(patient, {bookingId: session.id});

  await expect(sara.heading('La sesión se canceló')).toBeVisible();
  await expectStored(server, 'clinicalNotes', patient, 1);
  await sara.button('Revisar y firmar la nota').click();
  await expect(sara.field('Motivo de consulta')).toHaveValue(BROUGHT);
});

test('before Join opens, Home tests the devices, which is no attendance', async ({
  newPhone,
  server,
}) => {
  const {patient, session} = await pairWithSessionIn(3 * 24 * 60, server);
  const elena = await newPhone(patient);
  await observeMedia(elena);
  await card(elena, 'Cómo será la primera vez').click();
  await expect(elena.text('Busca un lugar tranquilo')).toBeVisible();
  await elena.button('Atrás').click();

  await elena.button('Probar cámara y sonido').click();
  await expect(elena.text('Tu micrófono funciona.')).toBeVisible();
  expect(await openDevices(elena)).toEqual(['audio', 'video']);
  await elena.button('Probar el altavoz').click();
  await elena.button('Sí, lo oigo').click();
  await expect(elena.text('Tu sonido funciona.')).toBeVisible();

  await elena.button('Crisis').click();
  await expect.poll(() => openDevices(elena)).toEqual([]);
  await elena.button('Atrás').click();
  await expect.poll(() => openDevices(elena)).toEqual(['audio', 'video']);
  await elena.button('Listo').click();
  await expect.poll(() => openDevices(elena)).toEqual([]);
  expect(await server.read(`checkIns/${session.id}`)).toBeUndefined();
  expect(await server.read(`rooms/${session.roomName}`)).toBeUndefined();
});
