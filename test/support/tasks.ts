import {DAY} from '../../domain/core/time';
import {expect} from './browser';
import {card} from './sealed';

export async function pairInCare(server, startAt = Date.now() + 2 * DAY) {
  const [patient, therapist] = await Promise.all([
    server.patient(),
    server.therapist(),
  ]);
  await server.session(patient, therapist, startAt);
  return {
    patient,
    therapist,
    pair: {patientId: patient.id, therapistId: therapist.id},
  };
}

export const rate = (phone, question, rating) =>
  phone.page
    .getByRole('radiogroup', {name: question})
    .getByRole('radio', {name: String(rating), exact: true})
    .click();

/** From the patient's page or the call's panel, with its tasks in sight. */
export async function assign(phone, choice, fillIn = async () => {}) {
  await phone.button('Asignar una tarea').click();
  await card(phone, choice).click();
  await fillIn();
  await phone.button(/^Asignar a /).click();
  await expect(phone.button('Asignar una tarea')).toBeVisible();
}

export async function sendAnswer(phone) {
  await phone.button(/^(Enviar a |Marcar como hecha)/).click();
  await expect(phone.text('aunque elimines tu cuenta')).toBeVisible();
  await phone.button('Enviar').click();
}
