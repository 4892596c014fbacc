import {sampleKeyOf} from '../../../dev/samples/keys';
import {seal} from '../../../domain/sealing/envelope';
import {DAY, addDays, localDate} from '../../../domain/core/time';
import {expect, test} from '../../support/browser';
import {scrollTo} from '../../support/lists';
import {card, expectStored, writeEntry} from '../../support/sealed';

const TEXT = '¿Qué quieres contar?';

test('acceptance 8: an entry written in airplane mode survives a restart and syncs once', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient();
  await server.session(patient, await server.therapist(), Date.now() + DAY);
  const phone = await newPhone(patient);
  await expect(phone.text('Sara Quintero')).toBeVisible();
  await writeEntry(phone, 'Antes de despegar');
  await expectStored(server, 'journalEntries', patient, 1);

  await phone.airplaneMode(true);
  await phone.tab('Sesiones').click();
  await phone.button('Mal').click();
  await expect(phone.radio('Mal')).toBeChecked();
  await phone.checkbox('Miedo').click();
  const tooLong = `${'a'.repeat(4999)}👩🏽‍⚕️`;
  await phone.field(TEXT).fill(tooLong);
  await phone.button('Guardar').click();
  await expect(phone.text('Sobran 4 caracteres').first()).toBeVisible();

  await phone.restart();
  await expect(phone.text('Sara Quintero')).toBeVisible();
  await expect(phone.text('Dejaste un borrador sin guardar')).toBeVisible();
  await phone.tab('Diario').click();
  await phone.button('Continuar').click();
  await expect(phone.field(TEXT)).toHaveValue(tooLong);
  await phone.field(TEXT).fill('Escrito en el aire');
  await phone.button('Guardar').click();
  await expect(card(phone, 'Escrito en el aire')).toContainText(
    'Por sincronizar',
  );

  await phone.restart();
  await phone.tab('Diario').click();
  await expect(card(phone, 'Escrito en el aire')).toContainText('Miedo');
  await expect(card(phone, 'Antes de despegar')).toBeVisible();
  await expectStored(server, 'journalEntries', patient, 1);

  await phone.airplaneMode(false);
  await expect(phone.text('Por sincronizar')).toHaveCount(0);
  await expectStored(server, 'journalEntries', patient, 2);
});

test('the journal pages, charts only days with entries, and keeps both phones’ edits', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient();
  const today = localDate(Date.now(), 'America/Bogota');
  const batch = server.context.db.batch();
  for (const ago of [0, 2, 3, ...Array.from({length: 30}, (_, n) => 40 + n)]) {
    const entry = server.context.db.collection('journalEntries').doc();
    const date = addDays(today, -ago);
    const key = sampleKeyOf(ago === 3 ? 'someone else' : patient.id);
    batch.set(entry, {
      patientId: patient.id,
      at: Date.parse(date),
      revisions: [entry.id],
      sealed: seal(
        key,
        {path: entry.path, senderId: patient.id},
        {date, mood: ago ? 3 : 5, tags: [], text: `Hace ${ago} días`},
      ),
    });
  }
  await batch.commit();
  const [phone, other] = await Promise.all([
    newPhone(patient),
    newPhone(patient),
  ]);

  await phone.tab('Diario').click();
  await expect(
    phone.text('2 días con entradas. Ánimo medio: bien.'),
  ).toBeVisible();
  await expect(
    phone.page.getByTestId('mood-chart').locator('circle'),
  ).toHaveCount(2);
  await expect(phone.text('1 texto que no se puede abrir')).toHaveCount(1);
  await expect(phone.text('Hace 69 días')).toBeHidden();
  await scrollTo(phone, phone.text('Hace 69 días'));

  await other.tab('Diario').click();
  await card(other, 'Hace 0 días').click();
  await card(phone, 'Hace 0 días').click();
  for (const [device, text] of [
    [phone, 'Desde casa'],
    [other, 'Desde el trabajo'],
  ]) {
    await device.field(TEXT).fill(text);
    await device.button('Guardar').click();
  }
  await expect(card(other, 'Desde casa')).toBeVisible();
  await expect(other.text('Otra versión')).toHaveCount(1);
  await expectStored(server, 'journalEntries', patient, 34);

  await card(phone, 'Desde el trabajo').click();
  await phone.button('Eliminar entrada').click();
  await phone.button('Eliminar').click();
  await expect(card(other, 'Desde el trabajo')).toBeHidden();
  await expectStored(server, 'journalEntries', patient, 33);
});
