import {accountKeyOf, newSecret} from '../../../domain/sealing/keys';
import {HOUR, MINUTE} from '../../../domain/core/time';
import {expect, test} from '../../support/browser';
import {
  barOn,
  expectSound,
  expectVideo,
  joinCall,
  linksOf,
  observeMedia,
  openDevices,
  openLobby,
  openReminder,
  sessionIn,
  statistics,
} from '../../support/call';
import {suspend} from '../../support/suspension';

// One at a time: a call encodes and decodes two pictures with no GPU, and several would starve each other.
test.describe.configure({mode: 'default'});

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
    await expect(sara.field('Motivo de consulta')).toBeVisible();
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

test('a phone holds one call', async ({newPhone, server}) => {
  test.slow(true, 'It waits for video three times');
  const {therapist, elena, sara, expectBothSee} = await sessionIn(-41, {
    newPhone,
    server,
  });
  await Promise.all([joinCall(elena), joinCall(sara)]);
  await expectBothSee();
  const nextPatient = await server.patient({displayName: 'Marta Gil'});
  const next = await server.session(
    nextPatient,
    therapist,
    Date.now() + 9.5 * MINUTE,
  );
  const marta = await newPhone(nextPatient);
  const rejoin = async phone => {
    await phone.button('Volver a entrar').click();
    await phone.button('Entrar ahora').click();
  };
  const expectElenaOnHold = async () => {
    await expect(elena.text('Sara Quintero te deje entrar')).toBeVisible();
    expect([await linksOf(elena), await linksOf(sara)]).toEqual([0, 0]);
  };

  await test.step('whoever hung up can be turned away, or let back in', async () => {
    await elena.button('Colgar').click();
    await rejoin(elena);
    await expectElenaOnHold();
    await sara.button('Ahora no').click();
    await expect(elena.text('no puede retomar la llamada')).toBeVisible();
    expect(await openDevices(elena)).toEqual([]);
    await rejoin(elena);
    await sara.button('Dejar entrar').click();
    await expectBothSee();
  });

  await test.step('over the room, a bar says what is live and who waits', async () => {
    await openReminder(sara, server, next);
    await expect(barOn(sara)).toHaveText(
      /En llamada con Elena Paz.*Cámara y micrófono encendidos/,
    );
    await elena.button('Colgar').click();
    await rejoin(elena);
    await expectElenaOnHold();
    await expect(barOn(sara)).toContainText('Te espera en la sala Elena Paz');
  });

  await test.step('joining the next session asks, then ends the first call', async () => {
    await sara.button('Entrar a la sesión').click();
    await expect(sara.text('una llamada a la vez')).toBeVisible();
    expect(await openDevices(sara)).toEqual(['audio', 'video']);
    await sara.button('Colgar y continuar').click();
    await sara.button('Entrar ahora').click();
    await joinCall(marta);
    await expectVideo(marta, 'Sara Quintero');
    await expect(elena.text('Sara Quintero salió de la llamada')).toBeVisible();
    expect([await linksOf(elena), await linksOf(sara)]).toEqual([0, 1]);
    expect(await openDevices(sara)).toEqual(['audio', 'video']);

    await sara.button('Colgar').click();
    await expect.poll(() => openDevices(sara)).toEqual([]);
    expect(await linksOf(sara)).toBe(0);
  });
});

test('a room behind Crisis lets nobody in, and a suspension ends its call without closing the help', async ({
  newPhone,
  server,
}) => {
  const {therapist, elena, sara, expectBothSee} = await sessionIn(0, {
    newPhone,
    server,
  });
  await openLobby(elena);
  await elena.button('Apagar la cámara').waitFor();
  await elena.button('Crisis').click();
  await expect(barOn(elena)).toContainText('Cámara y micrófono encendidos');
  await barOn(elena).click();
  await elena.button('Entrar ahora').click();
  await expect(elena.text(/Espera hasta las \d.*se reembolsa/)).toBeVisible();

  await elena.button('Crisis').click();
  await joinCall(sara);
  await expect(sara.text('Elena Paz te deje entrar')).toBeVisible();
  await expect(sara.text(/Espera hasta las \d.*cobrarás/)).toBeVisible();
  await barOn(elena).click();
  await expectBothSee();

  await elena.button('Crisis').click();
  await suspend(server, therapist);
  for (const phone of [elena, sara]) {
    await expect.poll(() => openDevices(phone)).toEqual([]);
  }
  await expect(barOn(elena)).toBeHidden();
  await expect(elena.text('123').first()).toBeVisible();
  await elena.button('Atrás').click();
  await expect(elena.heading('La sesión se canceló')).toBeVisible();
});

test('a call outlives its screen, and not a sign-out', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist();
  const sessionAt = async startAt =>
    server.session(await server.patient(), therapist, startAt);
  await sessionAt(Date.now());
  const sara = await newPhone(therapist);
  async function goHomeByNotice(revision) {
    await sara.button('Colgar').waitFor();
    await openReminder(
      sara,
      server,
      await sessionAt(Date.now() + revision * HOUR),
    );
    await server.context.push.send({
      userId: therapist.id,
      kind: 'profileApproved',
      params: {revision},
      occasion: `again${revision}`,
      createdAt: Date.now(),
      neverMail: true,
    });
    await sara.shade.click();
    await sara
      .button(/^Verificamos tus credenciales/)
      .first()
      .click();
    await sara.button('Tu cuenta').waitFor();
  }

  await joinCall(sara);
  await goHomeByNotice(1);
  await barOn(sara).click();
  await goHomeByNotice(2);
  expect(await openDevices(sara)).toEqual(['audio', 'video']);
  await sara.button('Tu cuenta').click();
  await sara.button('Cerrar sesión').click();
  await expect.poll(() => openDevices(sara)).toEqual([]);
});
