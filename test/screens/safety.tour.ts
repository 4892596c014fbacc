import {MINUTE} from '../../domain/core/time';
import {closeThread} from '../../functions/src/messages/closeThread';
import {ANA, DETAILS, PLAN, storePlan} from '../support/safety';
import {card, openPatient} from '../support/sealed';
import {test} from './camera';
import {LONG_NAME, LONG_TEXT, fillJournal} from './history';

test('the safety plan', async ({newPhone, server}) => {
  const patient = await server.patient({displayName: 'Lucía Mora'});
  const phone = await newPhone(patient);
  await phone.tap('Crisis');
  await phone.shoot('no-plan', 'Escribir mi plan');
  await phone.tap('Escribir mi plan');
  await phone.shoot('empty', 'Mis señales de alerta');
  await phone.field('Mis señales de alerta').fill(PLAN.signs);
  await phone.field('Lo que me ayuda').fill(PLAN.helps);
  await phone.field('Teléfono').fill('300 123');
  await phone.tap('Guardar');
  await phone.shoot('invalid', 'Faltan cifras');
  await phone.field('Nombre').fill(ANA.name);
  await phone.field('Teléfono').fill('300 123 4567');
  await phone.airplaneMode(true);
  await phone.tap('Guardar');
  await phone.shoot('offline', 'Por sincronizar');
  await phone.airplaneMode(false);

  await storePlan(server.context, patient, {
    signs: '',
    helps: LONG_TEXT,
    people: [{name: LONG_NAME, number: '+54 11 2345 6789'}],
  });
  await phone.shoot('long-plan', LONG_NAME);
  await phone.tap('Editar mi plan');
  await phone.shoot('two-phones', 'juntamos las dos versiones');
  await phone.tap('Eliminar mi plan');
  await phone.shoot('deleting', 'No se puede deshacer');
});

test('sharing', async ({newPhone, server}) => {
  const [patient, therapist] = await Promise.all([
    server.patient({displayName: 'Lucía Mora'}),
    server.therapist({displayName: 'Camila Restrepo'}),
  ]);
  await server.session(patient, therapist, Date.now() + 5 * MINUTE);
  await fillJournal(server, patient);
  const [hers, theirs] = await Promise.all([
    newPhone(patient),
    newPhone(therapist),
  ]);
  await theirs.tap(/^Entrar a la sesión/);
  await theirs.tap('Entrar ahora');
  await theirs.button('Colgar').waitFor();
  await theirs.tap('Emergencia');
  await theirs.shoot('nothing-shared', 'no ha compartido');

  await card(hers, 'Compartir con tu terapeuta').click();
  await hers.shoot('empty', 'Preparar un resumen');
  await hers.tap('Añadir mis datos');
  await storePlan(server.context, patient);
  await hers.field('Dirección').fill(DETAILS.address);
  await hers.tap(ANA.name);
  await hers.shoot('full', 'Se marcará');
  await hers.tap('Compartir');
  await hers.tap('Preparar un resumen');
  await hers.shoot('preview', 'Ánimo medio');
  await hers.tap('Enviar resumen');
  await hers.shoot('full', 'Retirar el resumen');

  await theirs.shoot('emergency', DETAILS.address);
  await theirs.tap(/^País donde está ahora/);
  await theirs.radio('Chile').click();
  await theirs.shoot('emergency-abroad', 'Solo funciona dentro de Chile');
  await theirs.tap('Cerrar');
  await theirs.shoot('shared', 'Colombia · 123');
  await theirs.tap('Colgar');
  await theirs.shoot('ended', 'Colombia · 123');
  await theirs.tap('Listo');
  await openPatient(theirs, patient);
  await theirs.shoot('shared', 'Ánimo medio');

  await hers.tap('Retirar el resumen');
  await hers.shoot('withdrawing', 'dejará de verlo');
  await hers.airplaneMode(true);
  await hers.tap('Sí, retirar');
  await hers.shoot('withdrawn-offline', 'Se retirará en cuanto');
  await hers.airplaneMode(false);
  await hers.back();
  await hers.tap(/^Entrar a la sesión/);
  await hers.shoot('patient-lobby', DETAILS.address);
  await card(hers, 'Datos de emergencia').click();
  await server.call(closeThread, patient, {therapistId: therapist.id});
  await hers.shoot('closed', 'Lo que compartiste se retiró');
});
