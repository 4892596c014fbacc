import {DAY, MINUTE} from '../../../domain/core/time';
import {closeAccount} from '../../../functions/src/privacy/closeAccount';
import {expect, test} from '../../support/browser';
import {dataIn, exportFrom} from '../../support/pdf';
import {zoneFarFromMidnight} from '../../support/practice';
import {storeMessage, storeNote} from '../../support/rights';
import {DETAILS, storeShared} from '../../support/safety';
import {
  bubbles,
  card,
  deviceStorageOf,
  openPatient,
  openThread,
  sendMessage,
} from '../../support/sealed';
import {openSettings} from '../../support/settings';
import {REASON, reinstate, suspend} from '../../support/suspension';

const FROM_PATIENT = /copy\/pairs\/|readMarkers|\/queue\//;

async function pairWithHistory(server) {
  const {context} = server;
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist(),
  ]);
  await server.session(patient, therapist, Date.now() + 90 * MINUTE);
  await Promise.all([
    storeMessage(context, patient, therapist, 'Vivo sola desde enero'),
    storeShared(context, patient, therapist, 'emergencyDetails', DETAILS),
    storeShared(context, patient, therapist, 'moodSummaries', {days: []}),
  ]);
  return [patient, therapist];
}

async function phoneWithCopies(newPhone, therapist) {
  const phone = await newPhone(therapist, {timezoneId: zoneFarFromMidnight()});
  for (const copy of [
    /pairs\/emergencyDetails\/[^"]+\/pages/,
    /\/messages\/all\/pages/,
  ]) {
    await expect.poll(() => deviceStorageOf(phone)).toMatch(copy);
  }
  return phone;
}

test('a suspended therapist reaches no patient', async ({newPhone, server}) => {
  const [patient, therapist] = await pairWithHistory(server);
  await storeNote(server.context, therapist, patient, 'Duerme mejor');
  const [hers, theirs] = await Promise.all([
    newPhone(patient),
    phoneWithCopies(newPhone, therapist),
  ]);
  const unavailable = `${therapist.displayName} ya no está disponible`;

  await test.step('their phone is offline, with a message waiting', async () => {
    await openThread(theirs, patient);
    await expect(bubbles(theirs)).toHaveText([/Vivo sola/]);
    await theirs.airplaneMode(true);
    await sendMessage(theirs, 'Sé dónde vives');
    await expect(bubbles(theirs)).toHaveCount(2);
    await suspend(server, therapist);
  });

  await test.step('it drops its copies once it hears', async () => {
    await theirs.airplaneMode(false);
    await expect(theirs.text('no puedes leer ni enviar')).toBeVisible();
    await expect(bubbles(theirs)).toHaveCount(0);
    await expect.poll(() => deviceStorageOf(theirs)).not.toMatch(FROM_PATIENT);
  });

  await test.step('they keep their notes and export', async () => {
    await theirs.button('Ver mis pacientes y notas').click();
    await openPatient(theirs, patient);
    await expect(theirs.text('Duerme mejor')).toBeVisible();
    await expect(theirs.text('no puedes contactar a esta')).toBeVisible();
    await expect(theirs.button(/emergencia|mensaje|Proponer/i)).toHaveCount(0);
    await theirs.button('Atrás').click();
    await openSettings(theirs);
    await card(theirs, 'Exportar mis datos').click();
    const file = dataIn(await exportFrom(theirs));
    expect(file).toContain('Duerme mejor');
    expect(file).not.toMatch(/Vivo sola|Calle 45|moodSummaries/);
  });

  await test.step('the patient is told, but not why, and is offered another', async () => {
    await expect(hers.heading(unavailable)).toBeVisible();
    await hers.button(/^Avisos/).click();
    await card(hers, 'ya no está disponible').first().click();
    await expect(hers.text(`${unavailable} en Amaina`)).toBeVisible();
    await expect(hers.button('Buscar otro terapeuta')).toBeVisible();
    await expect(hers.field('Escribe un mensaje')).toBeHidden();
    await expect(hers.page.locator('#root')).not.toContainText(REASON);
  });

  await test.step('a reinstatement brings back the conversation alone', async () => {
    await reinstate(server, therapist);
    await sendMessage(hers, 'Hola de nuevo');
    await theirs.button('Atrás').click();
    await theirs.button('Atrás').click();
    await openThread(theirs, patient);
    for (const phone of [theirs, hers]) {
      await expect(bubbles(phone)).toHaveText([/Hola de nuevo/, /Vivo sola/]);
    }
    await theirs.button('Atrás').click();
    await openPatient(theirs, patient);
    await card(theirs, 'En una emergencia').click();
    await expect(theirs.text('Paz no ha compartido')).toBeVisible();
  });
});

test('a therapist’s phone drops its copies when the account is closed from another', async ({
  newPhone,
  server,
}) => {
  const [, therapist] = await pairWithHistory(server);
  const theirs = await phoneWithCopies(newPhone, therapist);
  await server.call(closeAccount, therapist, {forfeited: []});

  await expect(theirs.heading('Tu cuenta está cerrada')).toBeVisible();
  await expect.poll(() => deviceStorageOf(theirs)).not.toMatch(FROM_PATIENT);
});

test('an address that is withdrawn in the editor, offline, is named on signing out and never sent', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist(),
  ]);
  await server.session(patient, therapist, Date.now() + 3 * DAY);
  const hers = await newPhone(patient);
  const writes = [];
  hers.page.on('request', request => {
    if (request.url().includes(':commit')) {
      writes.push(request.postData());
    }
  });

  await card(hers, 'Compartir con tu terapeuta').click();
  await hers.button('Añadir mis datos').click();
  await hers.airplaneMode(true);
  await hers.field('Dirección').fill(DETAILS.address);
  await hers.button('Compartir').click();
  await hers.button('Cambiar mis datos').click();
  await hers.button('Retirar mis datos').click();
  await hers.button('Eliminar').click();
  await expect(hers.text('Se retirará en cuanto')).toBeVisible();

  await hers.restart();
  await hers.button('Tu cuenta').click();
  await hers.button('Cerrar sesión').click();
  await expect(
    hers.text('Dejaste de compartir tus datos de emergencia'),
  ).toBeVisible();
  await hers.button('Cancelar').click();

  await hers.airplaneMode(false);
  await expect.poll(() => deviceStorageOf(hers)).not.toContain('/queue/');
  expect(writes.join()).toContain('emergencyDetails');
  expect(writes.join()).not.toContain('sealed');
});
