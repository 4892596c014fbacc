import {accountKeyOf, newSecret} from '../../../domain/sealing/keys';
import {recoveryCodeOf} from '../../../domain/sealing/recoveryCode';
import {DAY} from '../../../domain/core/time';
import {ALL_CONSENTS} from '../../support/assistant';
import {expect, test} from '../../support/browser';
import {
  bubbles,
  card,
  deviceStorageOf,
  enterCode,
  expectStored,
  openPatient,
  openThread,
  saveCode,
  sendMessage,
  withOwnKey,
  writeEntry,
} from '../../support/sealed';

/** A patient who has written an entry and a message with a key of their own. */
async function patientWhoWrote({newPhone, server}, therapist) {
  const patient = await withOwnKey(server, await server.patient());
  await server.session(patient, therapist, Date.now() + 2 * DAY);
  const phone = await newPhone(patient);
  await writeEntry(phone, 'Mi entrada');
  await phone.button('Ver mi código').click();
  const code = await saveCode(phone);
  await openThread(phone, therapist);
  await sendMessage(phone, 'Mi mensaje');
  await expect(bubbles(phone)).toHaveText([/Enviado/]);
  await expectStored(server, 'journalEntries', patient, 1);
  return {patient, phone, code};
}

test('recovery code restores a new phone', async ({newPhone, server}) => {
  const therapist = await withOwnKey(server, await server.therapist());
  const office = await newPhone(therapist);
  // A message to someone with no key yet is refused.
  await expect
    .poll(() => server.read(`publicKeys/${therapist.id}`))
    .toBeDefined();
  const {patient, code} = await patientWhoWrote({newPhone, server}, therapist);
  await openPatient(office, patient);
  await office.button('Escribir nota').click();
  await expect(office.text('Antes de tu primera nota')).toBeVisible();
  const officeCode = await saveCode(office);
  await office.field('Motivo de consulta').fill('Mi nota');
  await office.button('Guardar').click();
  await expectStored(server, 'clinicalNotes', patient, 1);

  const [hers, theirs] = await Promise.all([
    newPhone(patient),
    newPhone(therapist),
  ]);
  await expect(hers.text('Sara Quintero')).toBeVisible();
  await hers.tab('Diario').click();
  await enterCode(
    hers,
    code.slice(0, 20) + (code[20] === '7' ? '8' : '7') + code.slice(21),
  );
  await expect(hers.text('Hay un error en el grupo 3')).toBeVisible();
  await enterCode(hers, recoveryCodeOf(newSecret()).join(''));
  await expect(hers.text('es de otra cuenta')).toBeVisible();
  await enterCode(hers, ` ${code.toLowerCase().replace(/\s/g, ' - ')}`);
  await expect(card(hers, 'Mi entrada')).toBeVisible();
  await openThread(hers, therapist);
  await expect(bubbles(hers)).toHaveText([/Mi mensaje/]);

  // Home can show no plan, risk mark or new intake yet, and says why.
  await expect(theirs.text('una clave que aún no está aquí')).toBeVisible();
  await openPatient(theirs, patient);
  await theirs.button('Escribir código').click();
  await enterCode(theirs, officeCode);
  await expect(card(theirs, 'Mi nota')).toBeVisible();
});

test('what a phone heard and what was typed on it before its key came is there at an offline start', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient({consents: ALL_CONSENTS});
  const {secret, publicKey} = accountKeyOf(newSecret());
  await server.context.db
    .doc(`publicKeys/${patient.id}`)
    .set({keys: [publicKey]});
  await server.session(patient, await server.therapist(), Date.now() + 2 * DAY);
  const phone = await newPhone(patient);
  const composer = phone.page.getByPlaceholder('Escribe al asistente');
  await expect(phone.text('Sara Quintero')).toBeVisible();
  await phone.airplaneMode(true);
  await phone.button(/^Sara Quintero/).click();
  await expect(phone.text(/^Cancelación gratuita hasta/)).toBeVisible();
  await phone.button('Atrás').click();
  await phone.airplaneMode(false);
  await phone.tab('Asistente').click();
  await composer.fill('A medio escribir');
  await phone.tab('Diario').click();
  await enterCode(phone, recoveryCodeOf(secret).join(''));
  // Before the connection goes, because losing it makes each listener answer again.
  for (const kept of ['agenda/all/index', 'drafts/assistant']) {
    await expect.poll(() => deviceStorageOf(phone)).toContain(kept);
  }

  await phone.airplaneMode(true);
  await phone.restart();
  await expect(phone.text('Sara Quintero')).toBeVisible();
  await phone.tab('Asistente').click();
  await expect(composer).toHaveValue('A medio escribir');
});

test('a new key keeps old data, tells the other party, and stops the old phone writing', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist();
  const {
    patient,
    phone: old,
    code,
  } = await patientWhoWrote({newPhone, server}, therapist);
  const [fresh, office] = await Promise.all([
    newPhone(patient),
    newPhone(therapist),
  ]);

  await openThread(fresh, therapist);
  await fresh.button('Perdí mi código').click();
  await fresh.button('Crear clave nueva').click();
  await sendMessage(fresh, 'Con clave nueva');
  await fresh.button('Ver mi código').click();
  const newCode = await saveCode(fresh);
  await expect(bubbles(fresh)).toHaveText([/Con clave nueva/]);

  await openThread(office, patient);
  await expect(bubbles(office)).toHaveText([/Con clave nueva/, /Mi mensaje/]);
  await office.button('Entendido').click();
  await expect(office.text('La clave de Elena Paz cambió')).toBeHidden();

  await fresh.button('Atrás').click();
  await fresh.tab('Diario').click();
  await fresh.button('Tu cuenta').click();
  await fresh.button('Ajustes').click();
  await fresh.button('Código de recuperación').click();
  await fresh.button('Encontré un código anterior').click();
  await enterCode(fresh, code);
  await fresh.button('Atrás').click();
  await fresh.button('Atrás').click();
  await expect(card(fresh, 'Mi entrada')).toBeVisible();

  await expect(bubbles(old)).toHaveText([/Mi mensaje/]);
  await expect(old.field('Escribe un mensaje')).toBeHidden();
  await old.button('Escribir código').last().click();
  await enterCode(old, newCode);
  await expect(old.field('Escribe un mensaje')).toBeVisible();
  await expect(bubbles(old)).toHaveText([/Con clave nueva/, /Mi mensaje/]);
});
