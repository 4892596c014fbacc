import {DAY, MINUTE} from '../../../domain/core/time';
import {
  closeThread,
  reopenThread,
} from '../../../functions/src/messages/closeThread';
import {expect, test} from '../../support/browser';
import {joinCall, openLobby} from '../../support/call';
import {dial} from '../../support/dial';
import {wholeDatabase, withDecodings} from '../../support/operator';
import {exportFrom} from '../../support/pdf';
import {zoneFarFromMidnight} from '../../support/practice';
import {DETAILS, PLAN, storePlan, storeShared} from '../../support/safety';
import {
  card,
  deviceStorageOf,
  expectStored,
  openPatient,
  writeEntry,
} from '../../support/sealed';
import {openSettings} from '../../support/settings';

const COPY = /emergencyDetails\/[^"]+\/pages/;

test('a patient shares emergency details and a mood summary, which only their therapist reads', async ({
  newPhone,
  server,
  request,
}) => {
  const ADDRESS = 'Calle Guayacanes 12, Medellín';
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist({country: 'ES', listing: {priceMinor: 5000}}),
  ]);
  await server.session(patient, therapist, Date.now() + 5 * MINUTE);
  await storePlan(server.context, patient);
  const [hers, theirs] = await Promise.all([
    newPhone(patient, {timezoneId: zoneFarFromMidnight()}),
    newPhone(therapist),
  ]);

  await test.step('the call says when nothing is shared', async () => {
    await joinCall(theirs);
    await expect(theirs.button('Colgar')).toBeVisible();
    await theirs.button('Emergencia').click();
    await expect(theirs.text('no ha compartido su ubicación')).toBeVisible();
  });

  await test.step('the details reach the call as they are given', async () => {
    await card(hers, 'Compartir con tu terapeuta').click();
    await hers.button('Añadir mis datos').click();
    await hers.field('Dirección').fill(ADDRESS);
    await hers.field('Teléfono').fill('322 123 4567');
    for (const [country, code] of [
      ['México', '+52'],
      ['Colombia', '+57'],
    ]) {
      await hers.button(/^País/).click();
      await hers.radio(country).click();
      await expect(hers.text(`Se marcará ${code} 322`)).toBeVisible();
    }
    await hers.button('Ana, mi hermana').click();
    await hers.button('Compartir').click();
    await expect(theirs.text(ADDRESS)).toBeVisible();
    await expect(theirs.text('Solo funciona dentro de Colombia')).toBeVisible();
    await expect(theirs.button(/^Llamar a/)).toHaveText([/Ana, mi hermana/]);
    await theirs.button(/^País donde está ahora/).click();
    await theirs.radio('España').click();
    await expect(theirs.button(/^Llamar a .*112/)).toBeVisible();
    await theirs.button('Cerrar').click();
    await theirs.button('Colgar').click();
    await theirs.button('Listo').click();
  });

  await test.step('a summary is previewed, announced and withdrawn', async () => {
    await hers.button('Atrás').click();
    await writeEntry(hers, 'Vi guayacanes en flor');
    await card(hers, 'Compartir un resumen').click();
    await hers.button('Preparar un resumen').click();
    const chart = '1 día con entradas. Ánimo medio: bien.';
    await expect(hers.page.getByRole('dialog')).toContainText(chart);
    await hers.button('Enviar resumen').click();

    await theirs.button(/^Avisos/).click();
    await card(theirs, 'Compartieron algo contigo').first().click();
    await expect(theirs.text(chart)).toBeVisible();
    await card(theirs, 'En una emergencia').click();
    await expect(theirs.text(ADDRESS)).toBeVisible();
    await theirs.button('Cerrar').click();

    const database = await wholeDatabase(request);
    expect(database).toContain(`moodSummaries/${therapist.id}_${patient.id}`);
    const phones = await Promise.all([hers, theirs].map(deviceStorageOf));
    expect(
      withDecodings([database, ...phones].join()).match(
        /guayacanes|mi hermana|300 1234567|ducha larga/i,
      ),
    ).toBeNull();

    await hers.button('Atrás').click();
    await openSettings(hers);
    await card(hers, 'Exportar mis datos').click();
    const file = JSON.parse(String(await exportFrom(hers)));
    expect(file.safetyPlans).toMatchObject([{content: PLAN}]);
    expect(file.emergencyDetails).toMatchObject([
      {content: {address: ADDRESS}},
    ]);
    expect(file.moodSummaries[0].content).toEqual({
      days: [...Array(29).fill(null), 4].map(mood => ({
        date: expect.any(String),
        mood,
      })),
    });

    await hers.airplaneMode(true);
    await hers.restart();
    await card(hers, 'Compartir con tu terapeuta').click();
    await hers.button('Retirar el resumen').click();
    await hers.button('Sí, retirar').click();
    await expect(
      hers.text('Se retirará en cuanto haya conexión'),
    ).toBeVisible();
    await hers.airplaneMode(false);
    await expect(theirs.text(chart)).toBeHidden();
    await expectStored(server, 'moodSummaries', patient, 0);
  });

  await test.step('the therapist has the details after a restart with no network', async () => {
    await theirs.airplaneMode(true);
    await theirs.restart();
    await openLobby(theirs);
    await theirs.button('Emergencia: Colombia · 123').click();
    await expect(theirs.text(ADDRESS)).toBeVisible();
    expect(await dial(theirs, /^Llamar a Ana/)).toBe('tel:+573001234567');
  });
});

/** Empties the keychain of its secrets, as on a new phone whose owner has no code. */
async function loseKey(phone) {
  await expect.poll(() => deviceStorageOf(phone)).toContain('keychain/');
  await phone.page.evaluate(() => {
    const name = Object.keys(localStorage).find(key => /^keychain/.test(key));
    const keys = JSON.parse(localStorage[name]);
    localStorage[name] = JSON.stringify({...keys, secrets: []});
  });
  await phone.restart();
}

async function startNewKey(phone) {
  await phone.button('Perdí mi código').click();
  await phone.button('Crear clave nueva').click();
}

test('what is shared outlasts either side’s new key, and is withdrawn by closing the thread', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist(),
  ]);
  await server.session(patient, therapist, Date.now() + 3 * DAY);
  await storeShared(
    server.context,
    patient,
    therapist,
    'emergencyDetails',
    DETAILS,
  );
  const [hers, theirs] = await Promise.all([
    newPhone(patient),
    newPhone(therapist),
  ]);
  await loseKey(theirs);
  await openPatient(theirs, patient);
  await theirs.button('Escribir código').click();
  await startNewKey(theirs);
  await theirs.button('Ya guardé mi código').click();
  await card(theirs, 'En una emergencia').click();
  await expect(theirs.text('que lo comparta de nuevo')).toBeVisible();

  await card(hers, 'Compartir con tu terapeuta').click();
  await hers.button('Compartir de nuevo').click();
  await expect(theirs.text(DETAILS.address)).toBeVisible();

  await expect(hers.text('Por sincronizar')).toBeHidden();
  await loseKey(hers);
  await card(hers, 'Compartir con tu terapeuta').click();
  await startNewKey(hers);
  await expect(hers.text('clave que este teléfono no tiene')).toBeVisible();
  await expect(theirs.text(DETAILS.address)).toBeVisible();

  await server.call(closeThread, patient, {therapistId: therapist.id});
  await expect(hers.text('Esta conversación está cerrada')).toBeVisible();
  await expect(hers.button(/mis datos$/)).toBeHidden();
  await expect(theirs.text('Paz no ha compartido')).toBeVisible();

  await server.call(reopenThread, patient, {therapistId: therapist.id});
  await hers.button('Añadir mis datos').click();
  await hers.field('Dirección').fill('Carrera 7');
  await hers.button('Compartir').click();
  await expect(theirs.text('Carrera 7')).toBeVisible();
  await theirs.button('Cerrar').click();
  await theirs.button('Atrás').click();
  await expect.poll(() => deviceStorageOf(theirs)).toMatch(COPY);
  await hers.button('Retirar mis datos').click();
  await hers.button('Sí, retirar').click();
  await expect.poll(() => deviceStorageOf(theirs)).not.toMatch(COPY);
});
