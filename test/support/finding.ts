import {expect} from '@playwright/test';

export const cardsOn = phone =>
  phone.page.getByTestId(/^therapist-/).filter({visible: true});

export const cardOf = (phone, therapist) =>
  phone.page.getByTestId(`therapist-${therapist.id}`).filter({visible: true});

/** From Home to a therapist's profile. Fewer than ten others may share the name. */
export async function openProfile(phone, therapist) {
  await phone.button(/^Buscar terapeuta/).click();
  await phone.field('Buscar por nombre').fill(therapist.displayName);
  await expect(cardOf(phone, therapist)).toBeVisible();
  await expect(
    cardsOn(phone).filter({hasNotText: therapist.displayName}),
  ).toHaveCount(0);
  await cardOf(phone, therapist).click();
}

const inView = (phone, id) =>
  phone.page.getByTestId(id).filter({visible: true});

/** Picks an hour in any calendar of slots. */
export async function tapSlot(phone, startAt) {
  const date = await phone.page.evaluate(
    at => new Date(at).toLocaleDateString('sv'),
    startAt,
  );
  await inView(phone, `day-${date}`).click();
  await inView(phone, `slot-${startAt}`).click();
}

/** From a profile to Checkout, at `startAt` or else the first hour of the second free day. Returns the start. */
export async function chooseSlot(phone, startAt?) {
  if (!startAt) {
    await phone.button('Siguiente día libre').click();
    const id = await inView(phone, /^slot-/)
      .first()
      .getAttribute('data-testid');
    return chooseSlot(phone, Number(id.slice(5)));
  }
  await tapSlot(phone, startAt);
  await phone.button(/^Reservar /).click();
  return startAt;
}

/** From Home to Checkout. Returns the start. */
export async function reachCheckout(phone, therapist, startAt?) {
  await openProfile(phone, therapist);
  return chooseSlot(phone, startAt);
}

/** The label to tap at each of the ten steps. */
export const REPLIES = {
  mood: 'Regular',
  anxiety: 'Bastante',
  sleep: 'Mal',
  selfHarm: 'No',
  mainConcern: 'Ansiedad',
  secondConcern: 'Estrés laboral',
  gender: 'Me da igual',
  language: 'Español',
  budget: /^Hasta 140\.000/,
  timeOfDay: 'Por la tarde',
};

/** Answers one question after another, and ends on whatever follows the last. */
export async function reply(phone, labels) {
  for (const label of labels) {
    const step = await phone.text(/^Pregunta \d+ de 10$/).textContent();
    await phone.radio(label).click();
    if (step === 'Pregunta 4 de 10') {
      await phone.button('Continuar').click();
    }
    await (step === 'Pregunta 10 de 10'
      ? phone.button('Ver mis terapeutas').waitFor()
      : phone.text(step).waitFor({state: 'hidden'}));
  }
}

/** From Home to Matches, for a patient who has the required consents and not yet the assistant's. */
export async function answerQuestionnaire(
  phone,
  {assistant = false, ...replies} = {},
) {
  await phone.button(/^Ayúdame a elegir/).click();
  await reply(phone, Object.values({...REPLIES, ...replies}));
  if (assistant) {
    await phone.checkbox(/asistente de IA/).click();
  }
  await phone.button('Ver mis terapeutas').click();
  await expect(cardsOn(phone).first()).toBeVisible();
}
