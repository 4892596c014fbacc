import {DAY} from '../../domain/core/time';
import {saveAnswers} from '../support/answers';
import {fillIntake, giveConsent} from '../support/intake';
import {card, openPatient} from '../support/sealed';
import {test} from './camera';

const STEP_NAMES = ['identity', 'home', 'reason', 'health', 'contact'];

test('an intake and a consent, from both sides', async ({newPhone, server}) => {
  const [patient, therapist] = [
    await server.patient(),
    await server.therapist(),
  ];
  await saveAnswers(server.context, patient);
  await server.session(patient, therapist, Date.now() + 2 * DAY);

  const hers = await newPhone(patient);
  const names = [...STEP_NAMES];
  await hers.shoot('asked', 'Para esta semana');
  await fillIntake(hers, 'Duermo mal desde que cambié de trabajo.', title =>
    hers.shoot(names.shift(), title),
  );
  await hers.shoot('review', 'Añadir mi cuestionario');
  await hers.tap('Enviar la ficha');
  await hers.shoot('asked', 'La confidencialidad y sus límites');
  await giveConsent(hers, 'Elena Paz Ruiz');
  await hers.shoot('sent', 'Aceptado el');
  await card(hers, 'Enviada el').click();
  await hers.shoot('sent', 'Actualizar mis datos');
  await hers.back();
  await card(hers, 'Aceptado el').click();
  await hers.shoot('given', 'Diste tu consentimiento');

  const theirs = await newPhone(therapist);
  await theirs.shoot('arrived', 'Lee la ficha');
  await openPatient(theirs, patient);
  await theirs.shoot('filed', 'Aceptado el');
  await theirs.tap('Actualizar la ficha');
  await theirs.shoot('identity', 'Anota lo que responda');
});

test('a therapist’s own questions and terms', async ({newPhone, server}) => {
  const phone = await newPhone(await server.therapist());
  await phone.tap('Tu cuenta');
  await phone.tap('Ajustes');
  await card(phone, 'Ficha y consentimiento').click();
  await phone.tap('Añadir una pregunta');
  await phone.field('Texto de la pregunta').fill('¿Con quién vives?');
  await phone.tap('Tipo de respuesta: Texto largo');
  await phone.radio('Una opción').click();
  await phone.tap('Guardar');
  await phone.shoot('questions', 'al menos dos opciones');
  await phone.radio('Consentimiento').click();
  await phone.shoot('consent', 'no asesoría legal');
});
