import {accountKeyOf, newSecret} from '../../domain/sealing/keys';
import {MINUTE} from '../../domain/time';
import {expect, test} from '../support/browser';
import {
  expectSound,
  expectVideo,
  joinCall,
  observeMedia,
  openDevices,
  openLobby,
  statistics,
} from '../support/call';

// One at a time: a call encodes and decodes two pictures with no GPU, and several would starve each other.
test.describe.configure({mode: 'default'});

/** Elena, a patient, and Sara, her therapist, each signed in, with a session that starts in so many minutes. */
async function sessionIn(minutes, {newPhone, server}, elenasPhone) {
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist(),
  ]);
  const [elena, sara] = await Promise.all([
    newPhone(patient, elenasPhone),
    newPhone(therapist),
  ]);
  const {id, roomName} = await server.session(
    patient,
    therapist,
    Date.now() + minutes * MINUTE,
  );
  return {
    patient,
    roomName,
    elena,
    sara,
    booking: server.context.db.doc(`bookings/${id}`),
    attendance: async () => (await server.read(`bookings/${id}`)).attendance,
    expectBothSee: () =>
      Promise.all([
        expectVideo(elena, 'Sara Quintero'),
        expectVideo(sara, 'Elena Paz'),
      ]),
  };
}

test('acceptance 6: nine minutes before a session, Join is enabled and each person sees the other’s video', async ({
  newPhone,
  server,
}) => {
  const {elena, sara, roomName, expectBothSee} = await sessionIn(9, {
    newPhone,
    server,
  });

  await openLobby(elena);
  await expect(elena.page.getByRole('img', {name: 'Tu imagen'})).toBeVisible();
  await expect(elena.text('Tu micrófono funciona.')).toBeVisible();
  // The check has its token already, and has sent nothing to the room.
  const room = server.context.db.doc(`rooms/${roomName}`);
  await expect.poll(() => server.read(room.path)).toBeDefined();
  expect((await room.collection('signals').get()).size).toBe(0);
  await elena.button('Entrar ahora').click();
  await expect(elena.text('Esperando a Sara Quintero')).toBeVisible();
  await expect(elena.text(/Empieza en \d min/)).toBeVisible();
  // Sara presses Join before her token has come, so nothing was got ready.
  const admit = await sara.holdRequests(/issueVideoToken/);
  await joinCall(sara);
  await expect(sara.button('Entrar ahora')).toHaveAttribute(
    'aria-busy',
    'true',
  );
  admit();
  await expectBothSee();

  await test.step('each is told of the other’s microphone and camera', async () => {
    await elena.button('Silenciar el micrófono').click();
    await elena.button('Apagar la cámara').click();
    await expect(sara.text('Elena Paz silenció su micrófono')).toBeVisible();
    await expect(sara.text('Elena Paz tiene la cámara apagada')).toBeVisible();
    expect(await openDevices(elena)).toEqual(['audio']);
    await elena.button('Activar el micrófono').click();
    await elena.button('Encender la cámara').click();
    await elena.button('Girar la cámara').click();
    await expectVideo(sara, 'Elena Paz');
  });

  await test.step('Crisis opens over the call, which goes on', async () => {
    await elena.button('Crisis').click();
    await expect(elena.text('123').first()).toBeVisible();
    await Promise.all([expectSound(elena), expectSound(sara)]);
    await elena.button('Atrás').click();
    await expectVideo(elena, 'Sara Quintero');
  });

  await test.step('leaving releases the devices, and offers the therapist a note', async () => {
    await elena.button('Atrás').click();
    await elena.button('Salir de la llamada').click();
    await expect(sara.text('Elena Paz salió de la llamada')).toBeVisible();
    await sara.button('Colgar').click();
    for (const phone of [elena, sara]) {
      await expect(phone.heading('Saliste de la llamada')).toBeVisible();
      await expect.poll(() => openDevices(phone)).toEqual([]);
    }
    await expect(elena.button('Escribir una nota')).toBeHidden();
    await sara.button('Escribir una nota').click();
    await expect(sara.field('Nota')).toBeVisible();
  });
});

test('acceptance 7: with the camera denied, Join explains how to allow it and offers audio only', async ({
  newPhone,
  server,
}) => {
  const {elena, sara} = await sessionIn(
    9,
    {newPhone, server},
    {permissions: ['local-network-access']},
  );

  await openLobby(elena);
  await expect(elena.heading('Falta el permiso del micrófono')).toBeVisible();
  await expect(elena.button('Entrar solo con audio')).toBeHidden();
  await elena.context.grantPermissions(['microphone']);
  await elena.button('Volver a comprobar').click();

  await expect(elena.heading('Falta el permiso de la cámara')).toBeVisible();
  await expect(elena.button('Abrir ajustes')).toBeVisible();
  await joinCall(sara);
  await expect(sara.text('Esperando a Elena Paz')).toBeVisible();
  await elena.button('Entrar solo con audio').click();
  await expect(sara.text('Elena Paz tiene la cámara apagada')).toBeVisible();
  await Promise.all([expectSound(sara), expectVideo(elena, 'Sara Quintero')]);

  await elena.button('Encender la cámara').click();
  await expect(elena.text('Falta el permiso de la cámara')).toBeVisible();
  await elena.context.grantPermissions(['camera']);
  await elena.button('Encender la cámara').click();
  await expectVideo(sara, 'Elena Paz');
});

test('a call survives a killed app, a poor connection, and a dropped one after minute 50', async ({
  newPhone,
  server,
}) => {
  test.slow(true, 'It waits for video five times');
  const {elena, sara, booking, attendance, expectBothSee} = await sessionIn(
    -5,
    {newPhone, server},
  );
  const devTools = await elena.context.newCDPSession(elena.page);
  const losePackets = packetLoss =>
    devTools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 1,
      downloadThroughput: -1,
      uploadThroughput: -1,
      packetLoss,
    });
  await devTools.send('Network.enable');
  // Chromium shapes only the sockets that open after this.
  await losePackets(0);

  await test.step('both join at once, and the server times it', async () => {
    await Promise.all([joinCall(elena), joinCall(sara)]);
    await expectBothSee();
    await expect(elena.text(/Quedan 4\d min/)).toBeVisible();
    await expect.poll(attendance).toEqual({
      connectedAt: expect.any(Number),
      met: false,
    });
  });

  await test.step('the therapist’s app is killed, and she joins again', async () => {
    await sara.restart();
    await joinCall(sara);
    await expectBothSee();
  });

  await test.step('lost packets bring the offer of audio only', async () => {
    await losePackets(25);
    await elena.button('Usar solo audio').click();
    await losePackets(0);
    await expect(sara.text('Elena Paz pasó a solo audio')).toBeVisible();
    const sent = ({page}) =>
      page.evaluate(() =>
        window
          .callConnection()
          .getSenders()
          .flatMap(({track}) => track?.kind ?? []),
      );
    await expect.poll(() => sent(sara)).toEqual(['audio']);
    await expect.poll(() => sent(elena)).toEqual(['audio']);
    await elena.button('Volver al video').click();
    await expectBothSee();
  });

  await test.step('the session is completed, the network drops, and ICE restarts', async () => {
    await booking.update({
      startAt: Date.now() - 51 * MINUTE,
      status: 'completed',
    });
    await expect(elena.text('Tiempo cumplido')).toBeVisible();
    const transport = async () =>
      (await statistics(sara)).find(({type}) => type === 'transport');
    const before = await transport();

    await losePackets(100);
    await elena.airplaneMode(true);
    await expect(elena.text('Reconectando…')).toBeVisible();
    await expect(sara.text('Reconectando…')).toBeVisible();
    await expect
      .poll(async () => (await transport()).iceLocalUsernameFragment)
      .not.toBe(before.iceLocalUsernameFragment);
    await elena.airplaneMode(false);
    await losePackets(0);

    await expectBothSee();
    expect((await transport()).localCertificateId).toBe(
      before.localCertificateId,
    );
  });

  await test.step('the patient’s app is killed past minute 50, and Home leads her back', async () => {
    await elena.restart();
    await observeMedia(elena);
    await elena.button('Volver a la sesión con Sara Quintero').click();
    await elena.button('Entrar ahora').click();
    await expectBothSee();
  });
});

test('someone without their key starts a new one while the other waits, and the signalling stays sealed', async ({
  newPhone,
  server,
}) => {
  const {patient, roomName, elena, sara, expectBothSee} = await sessionIn(2, {
    newPhone,
    server,
  });
  const {db} = server.context;
  const published = `publicKeys/${patient.id}`;
  const {keys} = await server.read(published);
  await db
    .doc(published)
    .set({keys: [...keys, accountKeyOf(newSecret()).publicKey]});
  const signals = async () =>
    (await db.collection(`rooms/${roomName}/signals`).get()).docs;

  await joinCall(sara);
  await expect.poll(async () => (await signals()).length).toBeGreaterThan(0);
  await sara.button('Entendido').click();
  await expect(sara.text('La clave de Elena Paz cambió')).toBeHidden();

  await openLobby(elena);
  await elena.button('Perdí mi código').click();
  await elena.button('Crear clave nueva').click();
  await elena.button('Entrar ahora').click();

  await expectBothSee();
  await expect(sara.text('La clave de Elena Paz cambió')).toBeVisible();
  for (const signal of await signals()) {
    const sealed = signal.get('sealed');
    const decoded = Buffer.from(sealed.split('.').at(-1), 'base64');
    expect(`${sealed} ${decoded}`).not.toMatch(
      /fingerprint|candidate|presence/,
    );
  }
});
