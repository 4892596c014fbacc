import {MINUTE, SECOND} from '../../../domain/core/time';
import {expect, test} from '../../support/browser';

const setHidden = ({page}, hidden) =>
  page.evaluate(
    value => {
      const {document, Event} = globalThis;
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    hidden ? 'hidden' : 'visible',
  );

test('breathing and grounding work offline and signed out, and wait while out of sight', async ({
  newPhone,
}) => {
  const phone = await newPhone(null);
  const {page} = phone;
  await page.clock.install();
  await phone.airplaneMode(true);
  await phone.restart();
  const topOf = async part => (await part.boundingBox()).y;
  const sun = page.getByTestId('sun');
  const progress = page.getByRole('progressbar');
  // Far enough ahead that a busy machine cannot pass it first.
  const freeze = async () =>
    page.clock.pauseAt((await page.evaluate(() => Date.now())) + MINUTE);

  await phone.button('Crisis').click();
  const breathe = phone.button(/^Respirar despacio/);
  expect(await topOf(breathe)).toBeGreaterThan(
    await topOf(phone.button(/^Llamar a/).last()),
  );
  await breathe.click();
  await phone.radio('1 min').click();
  await freeze();

  await test.step('the sun is still with reduced motion, and moves without', async () => {
    await phone.button('Empezar').click();
    const resting = await topOf(sun);
    await page.clock.runFor(3 * SECOND);
    await expect(phone.heading('Toma aire')).toBeVisible();
    expect(await topOf(sun)).toBe(resting);
    await page.emulateMedia({reducedMotion: 'no-preference'});
    await page.clock.runFor(2 * SECOND);
    await expect(phone.heading('Suéltalo despacio')).toBeVisible();
    await page.clock.runFor(4.5 * SECOND);
    expect(await topOf(sun)).toBeGreaterThan(resting);
    await page.emulateMedia({reducedMotion: 'reduce'});
    await page.clock.runFor(3 * SECOND);
  });

  await test.step('another app or another screen pauses it at the start of a breath', async () => {
    await setHidden(phone, true);
    await page.clock.fastForward(10 * MINUTE);
    await setHidden(phone, false);
    await expect(phone.heading('En pausa')).toBeVisible();
    await expect(progress).toHaveAttribute('aria-valuenow', '10');

    await page.clock.resume();
    await phone.button('Seguir').click();
    await phone.button('Crisis').click();
    await expect(phone.heading('Emergencias')).toBeVisible();
    await page.clock.fastForward(10 * MINUTE);
    await phone.button('Atrás').click();
    await phone.button('Seguir').click();
    await page.clock.fastForward(MINUTE);
    await expect(phone.heading('Vuelve a tu ritmo')).toBeVisible();
  });

  await test.step('grounding goes at its own pace, and leads back to the numbers', async () => {
    await phone.button(/^Volver al presente/).click();
    await phone.button('Empezar').click();
    for (const things of [5, 4, 3, 2, 1]) {
      await expect(phone.heading(new RegExp(`^${things} `))).toBeVisible();
      await phone.button('Siguiente').click();
    }
    await phone.button('Terminar').click();
    await expect(phone.heading('Emergencias')).toBeVisible();
  });
});
