import {sampleKeyOf} from '../../../dev/samples/keys';
import {seal} from '../../../domain/sealing/envelope';
import {pairKeyOf} from '../../../domain/sealing/keys';
import {DAY} from '../../../domain/core/time';
import {expect, test} from '../../support/browser';
import {scrollTo} from '../../support/lists';
import {
  bubbles,
  card,
  deviceStorageOf,
  openThread,
  sendMessage,
} from '../../support/sealed';

test('messages are queued, sent once and in order, and read; a refused one holds up nothing', async ({
  newPhone,
  server,
}) => {
  const [patient, therapist] = [
    await server.patient(),
    await server.therapist(),
  ];
  await server.session(patient, therapist, Date.now() + 2 * DAY);
  const [hers, theirs] = await Promise.all([
    newPhone(patient),
    newPhone(therapist),
  ]);
  await openThread(hers, therapist);
  await expect(hers.text('no es para emergencias')).toBeVisible();
  await sendMessage(hers, 'uno');
  await expect(bubbles(hers)).toHaveText([/uno.*Enviado/]);

  await hers.airplaneMode(true);
  await sendMessage(hers, 'dos');
  await sendMessage(hers, 'tres');
  await hers.field('Escribe un mensaje').fill('a medias');
  await hers.button('Atrás').click();
  await hers.restart();
  await openThread(hers, therapist);
  await expect(bubbles(hers)).toHaveText([
    /tres.*En espera/,
    /dos.*En espera/,
    /uno.*Enviado/,
  ]);
  await expect(hers.field('Escribe un mensaje')).toHaveValue('a medias');

  await hers.airplaneMode(false);
  await theirs.tab('Mensajes, 1 conversación sin leer').click();
  await card(theirs, 'Sin leer').click();
  await expect(bubbles(theirs)).toHaveText([/tres/, /dos/, /uno/]);
  await expect(bubbles(hers)).toHaveText([
    /tres.*Leído/,
    /dos.*Leído/,
    /uno.*Leído/,
  ]);
  await theirs.button('Atrás').click();
  await expect(theirs.tab('sin leer')).toBeHidden();

  const published = server.context.db.doc(`publicKeys/${therapist.id}`);
  const {keys} = await server.read(published.path);
  const unusable = Buffer.alloc(32).toString('base64');
  await published.set({keys: [...keys, unusable]});
  await sendMessage(hers, 'rechazado');
  await expect(bubbles(hers).first()).toHaveText(/rechazado.*No enviado/);
  await published.set({keys: [...keys, unusable, ...keys]});
  await sendMessage(hers, 'cuatro');
  await expect(bubbles(hers).first()).toHaveText(/cuatro.*Enviado/);
  await hers.button('Reintentar').click();
  await expect(bubbles(hers)).toHaveText([
    /rechazado.*Enviado/,
    /cuatro/,
    /tres/,
    /dos/,
    /uno/,
  ]);
});

// Alone, because each of its messages fires a trigger that other tests' triggers would wait behind.
test(
  'a thread that was never opened is there offline, and its earlier pages load online',
  {tag: '@alone'},
  async ({newPhone, server}) => {
    const [patient, therapist] = [
      await server.patient(),
      await server.therapist(),
    ];
    await server.session(patient, therapist, Date.now() + 2 * DAY);
    const {db} = server.context;
    const messages = db.collection(
      `threads/${therapist.id}_${patient.id}/messages`,
    );
    const key = pairKeyOf(
      sampleKeyOf(therapist.id),
      sampleKeyOf(patient.id).publicKey,
    );
    const batch = db.batch();
    for (let n = 1; n <= 51; n++) {
      const place = {path: messages.doc().path, senderId: therapist.id};
      batch.set(db.doc(place.path), {
        senderId: therapist.id,
        sentAt: new Date(n * DAY),
        sealed: seal(key, place, {text: `Mensaje ${n}.`}),
      });
    }
    await batch.commit();
    const phone = await newPhone(patient);
    await expect.poll(() => deviceStorageOf(phone)).toContain('/pulled/');

    await phone.airplaneMode(true);
    await phone.restart();
    await openThread(phone, therapist);
    await expect(phone.text('Mensaje 51.')).toBeVisible();
    await scrollTo(phone, phone.text(/^Hay más\. Lo cargaremos/));
    await expect(phone.text('Mensaje 1.')).toBeHidden();
    await phone.airplaneMode(false);
    await scrollTo(phone, phone.text('Mensaje 1.'));
  },
);
