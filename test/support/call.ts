import {expect} from '@playwright/test';
import {MINUTE} from '../../domain/core/time';
import {occasionOf} from '../../domain/notices/reminders';

/** Keeps every peer connection and captured track of a page, for a test to look at. It lasts until a restart. */
export const observeMedia = ({page}) =>
  page.evaluate(() => {
    window.connections = [];
    window.captured = [];
    window.callConnection = () =>
      window.connections.findLast(each => each.connectionState !== 'closed');
    window.RTCPeerConnection = new Proxy(window.RTCPeerConnection, {
      construct(Connection, args) {
        window.connections.push(new Connection(...args));
        return window.connections.at(-1);
      },
    });
    const devices = navigator.mediaDevices;
    devices.getUserMedia = new Proxy(devices.getUserMedia, {
      async apply(getUserMedia, _, args) {
        const stream = await getUserMedia.apply(devices, args);
        window.captured.push(...stream.getTracks());
        return stream;
      },
    });
  });

/** From Home or the Dashboard to the check before joining. */
export async function openLobby(phone) {
  await observeMedia(phone);
  await phone.button(/^Entrar a la sesión/).click();
}

export async function joinCall(phone) {
  await openLobby(phone);
  await phone.button('Entrar ahora').click();
}

/** Sends the therapist a session's reminder, and taps it, which opens the session over whatever is in front. */
export async function openReminder(phone, {context}, booking) {
  await context.push.send({
    userId: booking.therapistId,
    kind: 'reminderSoon',
    params: {bookingId: booking.id, startAt: booking.startAt},
    occasion: occasionOf(booking),
    createdAt: Date.now(),
    neverMail: true,
  });
  await phone.shade.click();
  await phone.tray
    .getByRole('button', {name: /^Tu sesión está por empezar/})
    .first()
    .click();
}

export const statistics = ({page}) =>
  page.evaluate(async () => [
    ...((await window.callConnection()?.getStats())?.values() ?? []),
  ]);

async function expectGrowing(phone, kind, field) {
  let last;
  // A new connection counts from zero, so a reading is compared only with the one before it.
  async function growth() {
    const before = last;
    last = (await statistics(phone)).find(
      entry => entry.type === 'inbound-rtp' && entry.kind === kind,
    );
    return last?.id === before?.id ? last?.[field] - before?.[field] : 0;
  }
  await expect.poll(growth, {timeout: 30_000}).toBeGreaterThan(0);
}

/** The other's picture is on screen, and new frames of it are being decoded. */
export async function expectVideo(phone, name) {
  const video = phone.page
    .getByRole('img', {name: `Imagen de ${name}`})
    .locator('video');
  await expect(video).toBeVisible({timeout: 60_000});
  await expect(video).not.toHaveJSProperty('videoWidth', 0, {timeout: 30_000});
  await expectGrowing(phone, 'video', 'framesDecoded');
}

export const expectSound = phone =>
  expectGrowing(phone, 'audio', 'totalAudioEnergy');

export const openDevices = ({page}) =>
  page.evaluate(() =>
    window.captured
      .filter(track => track.readyState === 'live')
      .map(track => track.kind),
  );

/** Elena, a patient, and Sara, her therapist, each signed in, with a session that starts in so many minutes. */
export async function sessionIn(minutes, {newPhone, server}, elenasPhone) {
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
    therapist,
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

export const barOn = phone => phone.button(/Volver a la sala$/);

export const linksOf = ({page}) =>
  page.evaluate(
    () =>
      window.connections.filter(
        each => each.connectionState !== 'closed' && each.remoteDescription,
      ).length,
  );
