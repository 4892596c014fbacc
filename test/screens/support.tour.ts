import {DAY} from '../../domain/core/time';
import {ALL_CONSENTS, tellAssistant} from '../support/assistant';
import {chooseInThread} from '../support/invitations';
import {openThread} from '../support/sealed';
import {test} from './camera';

test('reporting and blocking', async ({newPhone, server}) => {
  const patient = await server.patient({consents: ALL_CONSENTS});
  const therapist = await server.therapist();
  await server.session(patient, therapist, Date.now() + 2 * DAY);

  const theirs = await newPhone(therapist);
  await openThread(theirs, patient);
  await theirs.tap('Reportar o bloquear');
  await theirs.tap('Reportar a esta persona');
  await theirs.shoot('report', 'Acoso o insultos');
  await theirs.tap('Cancelar');
  await theirs.tap('Reportar o bloquear');
  await theirs.tap('Bloquear mensajes y reservas');
  await theirs.shoot('block', 'Sí, bloquear');
  await theirs.tap('Sí, bloquear');
  await theirs.button('Sí, bloquear').waitFor({state: 'hidden'});
  await theirs.shoot('blocking', 'Desbloquear');

  const hers = await newPhone(patient);
  await hers.tab('Asistente').click();
  await tellAssistant(hers, 'No puedo dormir');
  await hers.tap('Reportar esta respuesta');
  await hers.shoot('flag', 'Podría hacer daño');
  await hers.tap('Cancelar');
  await openThread(hers, therapist);
  await hers.shoot('blocked', 'ya no recibe tus mensajes');
  await chooseInThread(hers, /^Ver perfil/);
  await hers.shoot('blocked', 'Reportar este perfil');
});
