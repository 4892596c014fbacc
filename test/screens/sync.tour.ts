import {writeSealed} from '../../dev/samples/sealed';
import {messagesOf} from '../../domain/sealing/lists';
import {patientWhoSaid} from '../support/safety';
import {card, openThread, writeEntry} from '../support/sealed';
import {expect, test} from './camera';

test('what two phones and two keys can cause', async ({newPhone, server}) => {
  const {db} = server.context;
  const therapist = await server.therapist({listing: {specialties: ['grief']}});
  const patient = await patientWhoSaid(server, therapist, {
    texts: ['¿Podemos hablar del trabajo el jueves?'],
  });
  const phone = await newPhone(patient);
  await writeEntry(phone, 'Hoy salí a caminar.');
  await writeEntry(phone, 'Dormí mejor que ayer.');
  await expect(card(phone, 'Dormí mejor')).toBeVisible();
  await expect(phone.text('Por sincronizar')).toHaveCount(0);

  await phone.airplaneMode(true);
  await card(phone, 'Dormí mejor').click();
  await phone.tap('Eliminar entrada');
  await phone.tap('Eliminar');
  await card(phone, 'Hoy salí').click();
  await phone.field('¿Qué quieres contar?').fill('Hoy salí a correr.');
  await phone.tap('Guardar');
  const entries = db
    .collection('journalEntries')
    .where('patientId', '==', patient.id);
  for (const {id, ref} of (await entries.get()).docs) {
    await ref.update({
      revisions: [id, 'another phone’s'],
      changedAt: new Date(),
    });
  }
  const pair = {patientId: patient.id, therapistId: therapist.id};
  const thread = db.doc(`threads/${therapist.id}_${patient.id}`);
  const [message] = (await thread.collection('messages').get()).docs;
  await thread
    .collection('readMarkers')
    .doc(therapist.id)
    .set({readUpTo: Date.now(), unopened: [message.id]});
  await writeSealed(db, therapist.id, messagesOf(pair, therapist.id), {
    text: 'Cambié de teléfono.',
  });
  await phone.airplaneMode(false);
  await phone.tab('sin leer').waitFor();
  await phone.button('Conservar').scrollIntoViewIfNeeded();
  await phone.shoot('conflicts', 'Otra versión');

  await openThread(phone, therapist);
  await phone.shoot('unopened', 'Enviar de nuevo');
});
