import {FieldValue} from 'firebase-admin/firestore';
import {sampleKeyOf} from '../../../dev/samples/keys';
import {DAY} from '../../../domain/core/time';
import {barriersOn} from '../../screens/audit';
import {expect, test} from '../../support/browser';
import {patientWhoSaid} from '../../support/safety';
import {
  bubbles,
  card,
  deviceStorageOf,
  openThread,
  sendMessage,
} from '../../support/sealed';

const BADGE = 'Mensajes, 1 conversación sin leer';

test('each side keeps its own unread mark', async ({newPhone, server}) => {
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist(),
  ]);
  await server.session(patient, therapist, Date.now() + 2 * DAY);
  const [hers, theirs] = await Promise.all([
    newPhone(patient),
    newPhone(therapist),
  ]);

  await test.step('messages that cross are unread on both sides', async () => {
    await openThread(hers, therapist);
    await hers.airplaneMode(true);
    await sendMessage(hers, 'Sin señal');
    await hers.button('Atrás').click();
    await openThread(theirs, patient);
    await sendMessage(theirs, 'Mientras tanto');
    await expect(bubbles(theirs)).toHaveText([/Enviado/]);
    await theirs.button('Atrás').click();

    await hers.airplaneMode(false);
    for (const phone of [theirs, hers]) {
      await expect(phone.tab(BADGE)).toBeVisible();
      await expect(card(phone, 'Sin leer')).toBeVisible();
    }
    expect(await barriersOn(hers.page)).toEqual([]);
  });

  await test.step('reading offline is kept, and reaches the sender later', async () => {
    const messages = `threads/${therapist.id}_${patient.id}/messages`;
    for (const message of (await server.context.db.collection(messages).get())
      .docs) {
      await expect
        .poll(() => deviceStorageOf(hers))
        .toContain(message.get('sealed'));
    }
    await hers.airplaneMode(true);
    await card(hers, 'Sin leer').click();
    await expect(bubbles(hers)).toHaveText([/Sin señal/, /Mientras tanto/]);
    await hers.button('Atrás').click();
    await expect(hers.tab(BADGE)).toBeHidden();
    await hers.restart();
    await hers.tab('Mensajes').click();
    await expect(card(hers, /Tú: Sin señal/)).not.toContainText('Sin leer');

    await hers.airplaneMode(false);
    await card(theirs, 'Sin leer').click();
    await expect(bubbles(theirs)).toHaveText([
      /Sin señal/,
      /Mientras tanto.*Leído/,
    ]);
  });
});

test('a message that its reader cannot open is not read, and can be sent again', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist();
  const patient = await patientWhoSaid(server, therapist, {texts: ['Hola']});
  // The therapist's first key is not on their new phone, which has only the second.
  const keys = server.context.db.doc(`publicKeys/${therapist.id}`);
  await keys.set({keys: [sampleKeyOf('lost').publicKey]});
  const hers = await newPhone(patient);
  await openThread(hers, therapist);
  await sendMessage(hers, 'Para la clave perdida');
  await expect(bubbles(hers).first()).toHaveText(/perdida.*Enviado/);
  await keys.update({
    keys: FieldValue.arrayUnion(sampleKeyOf(therapist.id).publicKey),
  });

  const theirs = await newPhone(therapist);
  await openThread(theirs, patient);
  await expect(bubbles(hers)).toHaveText([/No pudo abrirlo/, /Hola.*Leído/]);

  await hers.button('Enviar de nuevo').click();
  await expect(bubbles(theirs)).toHaveText([/Para la clave perdida/, /Hola/]);
  await expect(bubbles(hers).first()).toHaveText(/perdida.*Leído/);
  await expect(hers.button('Enviar de nuevo')).toBeHidden();
});
