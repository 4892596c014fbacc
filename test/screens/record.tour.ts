import {writeNotes} from '../../dev/samples/notes';
import {writeSealed} from '../../dev/samples/sealed';
import {DAY} from '../../domain/core/time';
import {notesOn} from '../../domain/sealing/lists';
import {consentOf, intakeOf} from '../support/record';
import {card, chooseTemplate, openPatient} from '../support/sealed';
import {test} from './camera';
import {heldSession} from './history';

test('keeping a record', async ({newPhone, server}) => {
  const [patient, therapist] = [
    await server.patient(),
    await server.therapist(),
  ];
  const attended = [];
  for (const daysAgo of [14, 7]) {
    const id = await heldSession(server, patient, therapist, daysAgo);
    attended.push(await server.read(`bookings/${id}`));
  }
  await writeNotes(server.context, 'anxiety', attended);
  const sentAt = Date.now() - 15 * DAY;
  for (const filed of [
    intakeOf({birthDate: '1995-03-14', city: 'Bogotá'}),
    consentOf('Elena Paz'),
  ]) {
    await writeSealed(
      server.context.db,
      therapist.id,
      notesOn(patient.id),
      {...filed, sentAt},
      sentAt,
    );
  }
  const phone = await newPhone(therapist);
  await openPatient(phone, patient);
  await phone.shoot('summary', 'Sesión del');
  await phone.tap(/F41.1/);
  await phone.shoot('diagnosis', 'Código CIE');
  await phone.tap('Cancelar');
  await phone.radio('Sesiones').click();
  await phone.shoot('sessions', 'Nota firmada');

  await phone.tap('Escribir nota');
  await phone
    .field('Lo que trajo')
    .fill('Semana más tranquila. Durmió bien cinco noches.');
  await phone.shoot('progress', 'Último plan');
  await phone.tap('Tus plantillas');
  await phone.shoot('empty', 'Tus notas, a tu manera');
  await phone.tap('Nueva plantilla');
  await phone.tap('Añadir una pregunta');
  await phone.tap('Guardar');
  await phone.shoot('invalid', 'Ponle un nombre');
  await phone.back();
  await phone.text('Tus notas, a tu manera').waitFor();
  await phone.back();
  await phone.tap('Guardar');

  await phone.radio('Historia').click();
  await card(phone, 'Semana más tranquila').click();
  await chooseTemplate(phone, 'Valoración del riesgo');
  await phone.radio('Moderado').click();
  await phone.airplaneMode(true);
  await phone.tap('Firmar');
  await phone.shoot('signing', 'La firma espera');
  await phone.tap('Sí, firmar');
  await card(phone, 'Firma en espera').click();
  await phone.airplaneMode(false);
  await phone.tap('Añadir una adenda');
  await phone
    .field('Qué quieres añadir o corregir')
    .fill('Hablé con su hermana, con su permiso.');
  await phone.shoot('addendum', 'Queda junto al original');
  await phone.tap('Firmar la adenda');
  await phone.tap('Ver 1 edición');
  await phone.shoot('signed', /^Firmada$/);
  await phone.back();
  await phone.shoot('timeline', 'Riesgo moderado');
  await phone.field('Buscar en la historia').fill('mudanza');
  await phone.shoot('not-found', 'Nada con esas palabras');
});
