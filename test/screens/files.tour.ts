import {seedFile, sleepGuide, sunrisePhoto} from '../../dev/samples/files';
import {writeSealed} from '../../dev/samples/sealed';
import {messagesOf} from '../../domain/sealing/lists';
import {confirmSending, holdChunk, pdfOfSize, pickFile} from '../support/files';
import {patientWhoSaid} from '../support/safety';
import {card, openThread} from '../support/sealed';
import {test} from './camera';

test('photos and PDFs, sent, seen and filed', async ({newPhone, server}) => {
  const {db} = server.context;
  const therapist = await server.therapist({listing: {specialties: ['grief']}});
  const patient = await patientWhoSaid(server, therapist, {
    texts: ['Hoy salí temprano a caminar.'],
  });
  const pair = {patientId: patient.id, therapistId: therapist.id};
  const threadId = `${therapist.id}_${patient.id}`;
  async function receive(name, bytes) {
    const audience = {ownerId: therapist.id, threadId};
    const file = await seedFile(db, audience, name, bytes);
    const list = messagesOf(pair, therapist.id);
    await writeSealed(db, therapist.id, list, {text: '', file});
    return file;
  }
  await receive('Dormir mejor', await sleepGuide());

  const hers = await newPhone(patient);
  await openThread(hers, therapist);
  await hers.tap('Adjuntar una foto o un PDF');
  await pickFile(hers, 'carta.docx', Buffer.from('PK'));
  await hers.shoot('refusedFile', 'Solo puedes enviar');
  await pickFile(hers, 'IMG_1.png', sunrisePhoto());
  await hers.page.getByRole('img', {name: 'Foto'}).first().waitFor();
  await hers.shoot('beforeSending', 'aunque elimines');
  await confirmSending(hers);
  await hers.tap('Foto');
  await hers.shoot('photo', 'Guardar o compartir');
  await hers.back();

  const release = await holdChunk(hers, 2);
  await hers.tap('Adjuntar una foto o un PDF');
  await pickFile(
    hers,
    'Resultados_del_laboratorio_de_enero_y_febrero.pdf',
    pdfOfSize(600_000),
  );
  await confirmSending(hers);
  await hers.shoot('uploading', 'Enviando… 40 %');
  release();
  await hers.button('Cancelar el envío').waitFor({state: 'hidden'});

  const gone = await seedFile(
    db,
    {ownerId: patient.id, threadId},
    '',
    sunrisePhoto(4, 3),
  );
  await db.doc(`files/${gone.id}`).delete();
  await writeSealed(db, patient.id, messagesOf(pair, patient.id), {
    text: '',
    file: gone,
  });

  const theirs = await newPhone(therapist);
  await openThread(theirs, patient);
  await theirs.page
    .getByTestId('file')
    .filter({has: theirs.page.getByRole('img', {name: 'Foto'})})
    .getByRole('button', {name: 'Guardar en la historia'})
    .click();
  await theirs.shoot('filing', 'Después no se puede quitar');
  await theirs.tap('Sí, guardar');
  await theirs.shoot('received', /^En la historia clínica/);
  await theirs.tap(/ya no está disponible/);
  await theirs.shoot('gone', 'No pudimos mostrar la foto');
  await theirs.back();
  await theirs.tap('Ver su ficha');
  await theirs.radio('Historia').click();
  await card(theirs, 'Envío de paciente').click();
  await theirs.button('Foto').waitFor();
  await theirs.shoot('annex', 'Envío de paciente');
});
