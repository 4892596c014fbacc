import {withdrawListing} from '../../../functions/src/directory/rows';
import {expect, test} from '../../support/browser';
import {REPLIES, cardOf, cardsOn, reply} from '../../support/finding';
import {deviceStorageOf} from '../../support/sealed';

const replies = Object.values(REPLIES);
const DRAFT = 'drafts/questionnaire';

test('acceptance 1: a new patient answers the questionnaire and sees up to five approved therapists, sorted by score', async ({
  newPhone,
  server,
}) => {
  const listing = {
    specialties: ['eatingDisorders', 'career', 'anxiety'],
    gender: 'nonBinary',
  };
  const best = await server.therapist({displayName: 'Ariel Montoya', listing});
  const suspended = await server.therapist({
    displayName: 'Cris Beltrán',
    listing,
  });
  await withdrawListing(server.context, suspended.id);

  const phone = await newPhone();
  const email = await phone.signUp('Ana Torres');
  await phone.checkbox('Tengo 18 años o más').click();
  await phone.button('Continuar como paciente').click();

  await expect(phone.text('Pregunta 1 de 10')).toBeVisible();
  await expect(phone.button('Continuar')).toBeDisabled();
  await reply(
    phone,
    Object.values({
      ...REPLIES,
      mainConcern: 'Trastornos alimentarios',
      secondConcern: 'Orientación profesional',
      gender: 'Persona no binaria',
    }),
  );
  await phone.button('Atrás').click();
  await expect(phone.text('Pregunta 10 de 10')).toBeVisible();
  await phone.button('Atrás').click();
  await expect(phone.radio(REPLIES.budget)).toBeChecked();
  await phone.button('Continuar').click();
  await phone.button('Continuar').click();

  const {uid} = await server.context.auth.getUserByEmail(email);
  await phone.checkbox(/datos de salud/).click();
  await phone.button('Ver mis terapeutas').click();
  await expect(phone.text('marca los permisos')).toBeVisible();
  expect(await server.read(`questionnaireResponses/${uid}`)).toBeUndefined();
  await phone.checkbox(/atención a distancia/).click();
  await phone.button('Ver mis terapeutas').click();

  await expect(cardsOn(phone)).toHaveCount(5);
  await expect(cardsOn(phone).first()).toHaveText(
    /^AMAriel Montoya.*Trastornos alimentarios.*Afinidad del 100 %.*(Hoy|Mañana), \d\d:00120\.000\sCOP$/,
  );
  await expect(cardOf(phone, suspended)).toHaveCount(0);
  const scores = (await phone.text(/^Afinidad del/).allTextContents()).map(
    text => Number(/\d+/.exec(text)),
  );
  expect(scores).toHaveLength(5);
  expect(scores).toEqual([...scores].sort((a, b) => b - a));

  await phone.button('Atrás').click();
  await expect(phone.heading('Hola, Ana')).toBeVisible();
  await expect(phone.button('Terapeutas para ti')).toBeVisible();
  await phone.airplaneMode(true);
  await phone.restart();
  await expect(phone.button('Terapeutas para ti')).toBeVisible();
  expect(await deviceStorageOf(phone)).not.toContain(DRAFT);
  await phone.airplaneMode(false);
  await phone.page.route('**/reopenMatches', route => route.abort());
  await phone.button('Terapeutas para ti').click();
  await expect(phone.button('Reintentar')).toBeVisible();
  await expect(phone.button('Repetir el cuestionario')).toHaveCount(0);
  await phone.page.unroute('**/reopenMatches');
  await phone.button('Reintentar').click();
  await expect(cardOf(phone, best)).toContainText('100 %');

  await phone.button('Repetir el cuestionario').click();
  await expect(phone.button('Continuar')).toBeDisabled();
  await reply(phone, ['Muy mal', ...replies.slice(1, 4)]);
  for (let step = 5; step <= 10; step++) {
    await phone.button('Continuar').click();
  }
  await phone.button('Ver mis terapeutas').click();
  await expect(cardOf(phone, best)).toContainText('92 %');
  await phone.button('Atrás').click();
  await expect(phone.heading('Hola, Ana')).toBeVisible();
});

test('the self-harm answer shows the Crisis card offline, blocks nothing, and is sent and stored nowhere', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient();
  const phone = await newPhone(patient, {viewport: {width: 320, height: 568}});
  await expect.poll(() => deviceStorageOf(phone)).toContain('hasAnswered');
  await phone.button('Ayúdame a elegir').click();
  const sent = [];
  phone.page.on('request', request => sent.push(request.postData() ?? ''));
  await reply(phone, replies.slice(0, 3));

  await phone.airplaneMode(true);
  await phone.radio('Sí').click();
  await expect(
    phone.page.getByRole('alert').getByText('123').first(),
  ).toBeInViewport();

  await expect.poll(() => deviceStorageOf(phone)).toContain(DRAFT);
  await phone.restart();
  await phone.button('Ayúdame a elegir').click();
  for (const kept of replies.slice(0, 3)) {
    await expect(phone.radio(kept)).toBeChecked();
    await phone.button('Continuar').click();
  }
  await expect(phone.radio('Sí')).not.toBeChecked();
  await phone.radio('Sí').click();
  await phone.button('Continuar').click();
  await reply(phone, replies.slice(4));
  await expect(phone.text('Tus respuestas siguen aquí')).toBeVisible();
  await expect(phone.button('Ver mis terapeutas')).toBeDisabled();

  await phone.airplaneMode(false);
  await phone.page.route('**/matchTherapists', route => route.abort(), {
    times: 1,
  });
  await expect(phone.checkbox(/datos de salud/)).toBeHidden();
  await phone.button('Ver mis terapeutas').click();
  await expect(phone.text('No pudimos conectar')).toBeVisible();
  await phone.button('Ver mis terapeutas').click();
  await expect(cardsOn(phone)).toHaveCount(5);

  expect(await server.read(`questionnaireResponses/${patient.id}`)).toEqual({
    patientId: patient.id,
    moodScore: 3,
    primarySpecialty: 'anxiety',
    completedAt: expect.any(Number),
    answers: {
      mood: 3,
      anxiety: 4,
      sleep: 2,
      mainConcern: 'anxiety',
      secondConcern: 'workStress',
      gender: 'any',
      language: 'es',
      budget: 2,
      timeOfDay: 'afternoon',
    },
  });
  const stored = await phone.context.storageState({indexedDB: true});
  expect(sent.join()).toContain('mainConcern');
  expect(sent.join() + JSON.stringify(stored)).not.toMatch(
    /self.?harm|("|%22)yes\b/i,
  );
});
