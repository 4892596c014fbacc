import {weekly} from '../../../dev/samples/therapists';
import {formatTime} from '../../../domain/core/formatTime';
import {DAY, HOUR, addDays, localDate} from '../../../domain/core/time';
import {withdrawListing} from '../../../functions/src/directory/rows';
import {expect, test} from '../../support/browser';
import {scrollToEnd} from '../../support/lists';
import {cardOf, cardsOn, openProfile, reply} from '../../support/finding';

test('a patient skips the questionnaire, then pages, searches and filters', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone(await server.patient());
  await phone.button('Ayúdame a elegir').click();
  await reply(phone, ['Mal']);
  await phone.button('Atrás').click();
  await phone.button('Prefiero buscar por mi cuenta').click();

  const seen = new Set();
  async function countSeen() {
    const ids = await cardsOn(phone).evaluateAll(cards =>
      cards.map(({dataset}) => dataset.testid),
    );
    ids.forEach(id => seen.add(id));
    return seen.size;
  }
  await expect.poll(countSeen).toBe(10);
  await expect
    .poll(() => scrollToEnd(phone).then(countSeen), {intervals: [100]})
    .toBeGreaterThan(14);

  await phone.field('Buscar por nombre').fill(' SALGADO  ines');
  await expect(cardsOn(phone)).toHaveText([/Inés Salgado/]);
  await phone.button('Precio').click();
  await phone.radio(/^Hasta 140\.000/).click();
  await expect(phone.heading('No encontramos a nadie')).toBeVisible();
  await phone.button('Quitar los filtros').click();
  await expect(phone.field('Buscar por nombre')).toHaveValue('');

  await phone.button('Especialidad').click();
  await phone.radio('Duelo').click();
  await phone.checkbox('Libre esta semana').click();
  await expect(phone.text('Inés Salgado')).toBeVisible();
  await expect(cardsOn(phone).filter({hasNotText: 'Duelo'})).toHaveCount(0);

  await phone.field('Buscar por nombre').fill('a'.repeat(81));
  await expect(phone.text('Usa 80 caracteres o menos.')).toBeVisible();

  await phone.button('Atrás').click();
  await expect(phone.radio('Mal')).toBeChecked();
  await phone.button('Atrás').click();
  await phone.button('Salir sin guardar').click();
  await expect(phone.heading('Hola, Elena')).toBeVisible();
});

test('a profile shows its slots in the viewer’s zone, and follows a full calendar and a suspension', async ({
  newPhone,
  server,
}) => {
  const therapist = await server.therapist({
    displayName: 'Olga Zuluaga',
    rules: weekly([0, 1, 2, 3, 4, 5, 6], 20, 21),
    listing: {bio: 'Atiendo de noche.', languages: ['es', 'en']},
  });
  const phone = await newPhone(await server.patient({country: 'ES'}), {
    timezoneId: 'Europe/Madrid',
  });
  await openProfile(phone, therapist);

  for (const fact of [
    'Atiendo de noche.',
    'Licencia verificada · Colombia',
    'Español · Inglés',
    'Ansiedad',
    /120\.000\sCOP/,
    '50 min',
    'Hora de Madrid',
  ]) {
    await expect(phone.text(fact)).toBeVisible();
  }
  // 20:00 in Bogotá is 01:00 UTC, and already the next day in Madrid.
  const date = addDays(localDate(Date.now(), 'Europe/Madrid'), 28);
  const startAt = Date.parse(date) + HOUR;
  await phone.button(/^Elegir hora · desde/).click();
  await expect(phone.page.getByTestId(/^slot-/)).toBeInViewport({ratio: 1});
  await phone.page.getByTestId(`day-${date}`).click();
  await phone.page.getByTestId(`slot-${startAt}`).click();
  await expect(phone.button(/^Reservar el /)).toContainText(
    `a las ${formatTime(startAt, 'Europe/Madrid')}`,
  );
  await phone.button('Día libre anterior').click();
  await expect(phone.page.getByTestId(`slot-${startAt - DAY}`)).toBeVisible();
  await expect(phone.button(/^Elegir hora/)).toBeVisible();

  await phone.button('Atrás').click();
  await server.context.db
    .doc(`availability/${therapist.id}`)
    .update({rules: []});
  await cardOf(phone, therapist).click();
  await expect(phone.heading('Sin horas libres')).toBeVisible();

  await withdrawListing(server.context, therapist.id);
  await expect(
    phone.heading('Este perfil ya no está disponible'),
  ).toBeVisible();
  await phone.button('Ver otros perfiles').click();
  await expect(phone.heading('No encontramos a nadie')).toBeVisible();
});
