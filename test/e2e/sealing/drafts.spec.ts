import {writeSealed} from '../../../dev/samples/sealed';
import {SAFETY_PLAN, notesOn} from '../../../domain/sealing/lists';
import {expect, test} from '../../support/browser';
import {PLAN, patientWhoSaid} from '../../support/safety';
import {card, expectStored, openPatient} from '../../support/sealed';

const TEXT = '¿Qué quieres contar?';
const HELPS = 'Lo que me ayuda';
const offers = phone => phone.text('Dejaste un borrador sin guardar');
const confirm = (phone, name) =>
  phone.page
    .getByRole('dialog')
    .getByRole('button', {name, exact: true})
    .click();

test('a draft is offered and never imposed, and an empty one is dropped', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient();
  const phone = await newPhone(patient);
  await phone.button('Mal').click();
  await phone.field(TEXT).fill('Nada');
  await phone.radio('Regular').click();
  await phone.field(TEXT).fill('');
  await phone.button('Atrás').click();
  await phone.button('Mal').click();
  await phone.field(TEXT).fill('De aquel día');
  await expect(offers(phone)).toHaveCount(0);
  await phone.restart();

  await phone.button('Bien').click();
  await expect(phone.radio('Bien')).toBeChecked();
  await expect(phone.field(TEXT)).toHaveValue('');
  await expect(offers(phone)).toHaveCount(1);
  await phone.field(TEXT).fill('De hoy');
  await phone.button('Guardar').click();
  await expect(phone.field(TEXT)).toBeHidden();

  await phone.button('Continuar').click();
  await expect(phone.radio('Mal')).toBeChecked();
  await expect(phone.field(TEXT)).toHaveValue('De aquel día');
  await phone.button('Guardar').click();
  await expectStored(server, 'journalEntries', patient, 2);
  await expect(offers(phone)).toHaveCount(0);
});

test('discarding an older note’s draft shows the note, which can then be deleted', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist();
  const patient = await patientWhoSaid(server, therapist, {texts: ['Hola']});
  const write = (text, at) =>
    writeSealed(
      server.context.db,
      therapist.id,
      notesOn(patient.id),
      {text, bookingId: null},
      at,
    );
  await write('La primera', Date.now() - 1000);
  const phone = await newPhone(therapist);
  await openPatient(phone, patient);
  await card(phone, 'La primera').click();
  await phone.field('Nota').fill('La primera, a medias');
  await Promise.all(
    Array.from({length: 35}, (_, number) =>
      write(`Nota ${number}`, Date.now() + number),
    ),
  );
  await phone.restart();

  await openPatient(phone, patient);
  await expect(card(phone, 'Nota 34')).toBeVisible();
  await phone.button('Continuar').click();
  await expect(phone.field('Nota')).toHaveValue('La primera, a medias');
  await phone.button('Descartar').click();
  await confirm(phone, 'Descartar');
  await expect(phone.field('Nota')).toHaveValue('La primera');
  await phone.button('Eliminar nota').click();
  await confirm(phone, 'Eliminar');
  await expectStored(server, 'clinicalNotes', patient, 35);
});

test('a plan opened twice keeps what was removed, and one that another phone edited can be deleted', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient();
  await writeSealed(server.context.db, patient.id, SAFETY_PLAN, PLAN);
  const [phone, other] = await Promise.all([
    newPhone(patient),
    newPhone(patient),
  ]);
  await card(phone, 'Tu plan de seguridad').click();
  await phone.field(HELPS).fill('Caminar\nUna copa');
  await phone.button('Crisis').click();
  await phone.button(/^Editar mi plan/).click();
  await expect(phone.field(HELPS)).toHaveValue('Caminar\nUna copa');
  await phone.field(HELPS).fill('Caminar');
  await phone.button('Guardar').click();
  await expect(phone.field(HELPS)).toBeHidden();
  await phone.button('Atrás').click();
  await expect(phone.field(HELPS)).toHaveValue('Caminar');

  await phone.field(HELPS).fill('Caminar despacio');
  await card(other, 'Tu plan de seguridad').click();
  await expect(other.field(HELPS)).toHaveValue('Caminar');
  await other.field(HELPS).fill('Nadar');
  await other.button('Guardar').click();
  await expect(phone.text('Se guardó otra versión')).toBeVisible();
  await phone.button(/^Eliminar/).click();
  await expect(phone.text('También se elimina la versión')).toBeVisible();
  await confirm(phone, 'Eliminar');
  await expectStored(server, 'safetyPlans', patient, 0);
});
