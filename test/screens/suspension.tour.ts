import {DAY} from '../../domain/core/time';
import {chooseInThread} from '../support/invitations';
import {storeMessage, storeNote} from '../support/rights';
import {card, openPatient} from '../support/sealed';
import {suspend} from '../support/suspension';
import {test} from './camera';

test('a suspension', async ({newPhone, server}) => {
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist({displayName: 'María de los Ángeles Echeverría'}),
  ]);
  await server.session(patient, therapist, Date.now() + 2 * DAY);
  await storeMessage(server.context, patient, therapist, 'Hasta el lunes.');
  await storeNote(server.context, therapist, patient, 'Duerme mejor.');
  await suspend(server, therapist);

  const hers = await newPhone(patient);
  await hers.shoot('therapistLeft', 'Lo sentimos');
  await hers.button(/^Avisos/).click();
  await hers.shoot('therapistLeft', 'ya no está disponible');
  await card(hers, 'ya no está disponible').first().click();
  await hers.shoot('therapistLeft', 'Hasta el lunes');
  await chooseInThread(hers, 'Lo que compartes');
  await hers.shoot('therapistLeft', 'no puede ver nada');

  const theirs = await newPhone(therapist);
  await theirs.shoot('suspended', 'Conservas tus notas');
  await theirs.tab('Mensajes').click();
  await theirs.shoot('suspended', 'no puedes leer ni enviar');
  await openPatient(theirs, patient);
  await theirs.shoot('suspended', 'Duerme mejor');
});
