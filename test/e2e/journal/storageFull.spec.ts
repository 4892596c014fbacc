import {FieldValue} from 'firebase-admin/firestore';
import {expect, test} from '../../support/browser';
import {card, expectStored, writeEntry} from '../../support/sealed';

test('an entry past the storage allowance says why, outlives a restart, and is sent once there is room', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient();
  const account = server.context.db.doc(`users/${patient.id}`);
  await account.update({storageFull: true});
  const phone = await newPhone(patient);
  await writeEntry(phone, 'Ya no cabe');
  await expect(phone.text('Tu cuenta llenó sus 2 GB')).toBeVisible();

  await phone.restart();
  await phone.tab('Diario').click();
  await expect(card(phone, 'Ya no cabe')).toBeVisible();
  await account.update({storageFull: FieldValue.delete()});
  await phone.button('Reintentar').click();
  await expectStored(server, 'journalEntries', patient, 1);
});
