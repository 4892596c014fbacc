import {expect} from '@playwright/test';
import {card} from './sealed';

/** Goes on to the step with this title. */
export async function goOn(phone, title) {
  await phone.button('Continuar').click();
  await expect(phone.heading(title)).toBeVisible();
}

/** The required answers of each step, as a person types them. */
export const STEPS = {
  async 'Quién eres'(phone) {
    await phone.radio('Cédula, DNI o CURP').click();
    await phone.field('Número de documento').fill('1.020.456.789');
    await phone.field('Fecha de nacimiento').fill('14-3-95');
    await phone.radio('Femenino').click();
  },
  async 'Dónde vives y a qué te dedicas'(phone) {
    await phone.field('Ciudad').fill('Manizales');
    await phone.field('Tu teléfono').fill('(310) 555 1234');
  },
  'Qué te trae': (phone, reason) =>
    phone.field('Motivo de consulta').fill(reason),
  'Tu salud': phone =>
    phone.page
      .getByRole('radiogroup', {name: '¿Tomas algún medicamento?'})
      .getByRole('radio', {name: 'No'})
      .click(),
  'Contacto de emergencia'() {},
};

/** From Home to the review, for a therapist with no questions of their own. */
export async function fillIntake(
  phone,
  reason,
  afterStep = async _title => {},
) {
  const titles = [...Object.keys(STEPS), 'Revisa las respuestas'];
  await card(phone, 'Ficha inicial').click();
  for (const [at, fill] of Object.values(STEPS).entries()) {
    await fill(phone, reason);
    await afterStep(titles[at]);
    await goOn(phone, titles[at + 1]);
  }
}

export async function giveConsent(phone, name) {
  await phone.checkbox(/^Leí este texto/).click();
  await phone.field('Nombre completo').fill(name);
  await phone.button('Aceptar y enviar').click();
}
