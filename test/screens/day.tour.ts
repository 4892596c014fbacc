import {writeSealed} from '../../dev/samples/sealed';
import {DAY, MINUTE} from '../../domain/core/time';
import {notesOn} from '../../domain/sealing/lists';
import {joinCall} from '../support/call';
import {signedNote} from '../support/record';
import {sendMessage} from '../support/sealed';
import {test} from './camera';
import {LONG_NAME, LONG_TEXT, heldSession} from './history';

/** Kept out of the matches that the patient's tour shows. */
const listing = {specialties: ['grief']};

test('before a first session', async ({newPhone, server}) => {
  const patient = await server.patient();
  await server.session(
    patient,
    await server.therapist({listing}),
    Date.now() + 3 * DAY,
  );
  const phone = await newPhone(patient);
  await phone.shoot('first', 'Cómo será la primera vez');
  await phone.tap(/^Cómo será la primera vez/);
  await phone.shoot('guide', 'Es normal sentir nervios');
  await phone.tap('Probar cámara y sonido');
  await phone.tap('Probar el altavoz');
  await phone.shoot('tone', '¿Oyes el tono?');
  await phone.tap('No lo oigo');
  await phone.shoot('unheard', 'sube el volumen');
});

test('a therapist’s day', async ({newPhone, server}) => {
  const therapist = await server.therapist({listing});
  const patient = await server.patient({displayName: LONG_NAME});
  const note = signedNote({
    brought: LONG_TEXT,
    signs: 'present',
    plan: 'Revisar el plan de seguridad.',
  });
  await writeSealed(server.context.db, therapist.id, notesOn(patient.id), note);
  await heldSession(server, patient, therapist, 14);
  await heldSession(server, patient, therapist, 7);
  await server.session(patient, therapist, Date.now() + 8 * MINUTE);
  const phone = await newPhone(therapist);
  await phone.shoot('pending', '2 sesiones sin nota firmada');
  await phone.tap(/^2 sesiones sin nota firmada/);
  await phone.shoot('full', 'últimos 30 días');
  await phone.back();

  await joinCall(phone);
  await phone.tap('Nota');
  await phone.field('Lo que trajo').fill(LONG_TEXT);
  await phone.shoot('note', 'solo tú la ves');
  await phone.tap('Historia');
  await phone.shoot('record', 'Diagnósticos');
  await phone.tap('Chat');
  await sendMessage(phone, 'Te espero en la sala');
  await phone.tap('Avisar que ya estoy aquí');
  await phone.shoot('chat', 'Le enviamos un aviso');
  await phone.field('Escribe un mensaje').fill('Si no puedes');
  await phone.tap('Colgar');
  await phone.shoot('unfinished', 'Tu nota quedó guardada');
});
