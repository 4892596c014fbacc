import {randomUUID} from 'node:crypto';
import {expect, test} from '../../support/browser';
import {payAtCheckout, payButton} from '../../support/checkout';
import {
  REPLIES,
  cardOf,
  cardsOn,
  chooseSlot,
  reply,
} from '../../support/finding';
import {deviceStorageOf} from '../../support/sealed';
import {askForCode} from '../../support/signIn';

const IN_MEXICO = {timezoneId: 'America/Mexico_City'};
const ESTIMATE = /≈\s560\sMXN/;

const newTherapist = server =>
  server.therapist({
    displayName: `Olga ${randomUUID().slice(0, 6)}`,
    listing: {specialties: ['other']},
  });

async function find(phone, therapist, wayIn) {
  await phone.button(wayIn).click();
  await phone.field('Buscar por nombre').fill(therapist.displayName);
  await expect(cardsOn(phone)).toHaveCount(1);
  return cardOf(phone, therapist);
}

/** From Welcome to the offer to sign in. Returns the start. */
async function chooseAsVisitor(phone, therapist) {
  await (await find(phone, therapist, /^Ver terapeutas/)).click();
  const startAt = await chooseSlot(phone);
  await expect(phone.text('todavía no está reservada')).toBeVisible();
  return startAt;
}

test('prices show in my currency', async ({newPhone, server}) => {
  const therapist = await newTherapist(server);
  const phone = await newPhone(
    await server.patient({country: 'MX'}),
    IN_MEXICO,
  );
  const card = await find(phone, therapist, /^Buscar terapeuta/);
  await expect(card).toContainText(/Colombia.*120\.000\sCOP≈\s560\sMXN$/);
  await card.click();
  await expect(phone.text(/^50 min · 120\.000\sCOP$/)).toBeVisible();
  await expect(phone.text(ESTIMATE)).toBeVisible();

  await chooseSlot(phone);
  await expect(
    phone.text(/Se cobra en COP.*Tu banco lo convierte.*comisión/),
  ).toBeVisible();
  await expect(phone.text(ESTIMATE)).toBeVisible();
  await expect(phone.button(/^Pagar 120\.000\sCOP/)).toBeVisible();

  await phone.button('Atrás').click();
  await phone.button('Atrás').click();
  await phone.field('Buscar por nombre').fill('');
  await phone.button('País').click();
  await phone.radio('México').click();
  await phone.button('Enfoque').click();
  await phone.radio(/^Sistémico/).click();
  await expect(cardsOn(phone)).toHaveText([/^Rodrigo Núñez.*\d950\sMXN$/]);
});

test('Welcome to Matches takes at most 18 taps, and a match that misses the language or budget says so', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await phone.page.evaluate(() => {
    globalThis.taps = 0;
    globalThis.addEventListener('pointerdown', () => globalThis.taps++, true);
  });
  await phone.signUp('Ana Torres');
  await phone.checkbox('Tengo 18 años o más').click();
  await phone.button('Continuar como paciente').click();
  await reply(
    phone,
    Object.values({
      ...REPLIES,
      mainConcern: 'Duelo',
      secondConcern: 'Trauma',
      language: 'Inglés',
    }),
  );
  await phone.checkbox(/datos de salud/).click();
  await phone.checkbox(/atención a distancia/).click();
  await phone.button('Ver mis terapeutas').click();

  await expect(cardsOn(phone)).toHaveCount(5);
  expect(await phone.page.evaluate(() => globalThis.taps)).toBe(18);
  await expect(cardOf(phone, {id: 'ines-salgado'})).toContainText(
    'Afinidad del 73 %No atiende en inglésSupera tu presupuestoTrabaja lo que buscas: duelo, trauma, ansiedad',
  );
});

test('a double tap answers one question, and none moves on after self-harm or under a screen reader', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone(await server.patient());
  async function staysAfter(label, step) {
    await phone.radio(label).click();
    // Three times the pause before a question moves on.
    await phone.page.waitForTimeout(900);
    await expect(phone.text(`Pregunta ${step} de 10`)).toBeVisible();
    await phone.button('Continuar').click();
  }
  await phone.button('Ayúdame a elegir').click();
  await phone.radio('Mal').dblclick();
  await expect(phone.text('Pregunta 2 de 10')).toBeVisible();
  await expect(phone.button('Continuar')).toBeDisabled();

  await reply(phone, ['Poca', 'Bien']);
  await staysAfter('No', 4);
  await phone.fault('screenReader');
  await staysAfter('Duelo', 5);
});

test('a visitor keeps their hour through a restart and a sign-up by mailed code', async ({
  newPhone,
  server,
}) => {
  const therapist = await newTherapist(server);
  const phone = await newPhone(null, IN_MEXICO);
  const startAt = await chooseAsVisitor(phone, therapist);
  await phone.button('Crisis').click();
  await expect(phone.text('911').first()).toBeVisible();

  await phone.restart();
  await expect(phone.text(`con ${therapist.displayName}`)).toBeVisible();
  const code = await askForCode(phone, server, `${randomUUID()}@example.com`);
  await phone.field('Código').fill(code);
  await phone.field('Tu nombre').fill('Ana Paz');
  await phone.checkbox('Tengo 18 años o más').click();
  await phone.button('Continuar como paciente').click();
  await phone.checkbox(/datos de salud/).click();
  await phone.checkbox(/atención a distancia/).click();
  await phone.button('Continuar').click();
  await expect(payButton(phone)).toBeVisible();
  await payAtCheckout(phone);

  expect((await server.read(`schedules/${therapist.id}`)).taken).toMatchObject([
    {start: startAt, expiresAt: null},
  ]);
  expect(await deviceStorageOf(phone)).not.toContain('chosenHour');
});

test('a visitor is told that their hour went meanwhile, or that their account cannot book', async ({
  newPhone,
  server,
}) => {
  const therapist = await newTherapist(server);
  const late = await newPhone();
  const startAt = await chooseAsVisitor(late, therapist);
  await server.session(await server.patient(), therapist, startAt);
  await late.signUp('Elena Paz', (await server.patient()).email);
  await expect(late.text('Esa hora ya está ocupada')).toBeVisible();
  await late.button('Elegir otra hora').click();
  await expect(late.button(/^Elegir hora/)).toBeVisible();

  const colleague = await newPhone();
  await chooseAsVisitor(colleague, therapist);
  await colleague.signUp('Noa Ríos', (await server.account('therapist')).email);
  await expect(colleague.text('No reservamos la hora')).toBeVisible();
});
