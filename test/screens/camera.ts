import {basename} from 'node:path';
import {SECOND} from '../../domain/time';
import {test as base, expect} from '../support/browser';
import {ports} from '../support/environment';
import {ALBUM, LOOKS, pictureOf} from './album';
import {barriersOn, isAppError, missingWordsOn, overflowOn} from './audit';

export {expect};

const HEIGHTS = {320: 568, 390: 800};
const LONGEST = 2400;
const FRONT_SCREEN = '[data-testid^=screen-]:not([aria-hidden=true] *)';
const APP_ALONE = 'body > :not(#root) {display: none !important}';

const painted = page =>
  page.evaluate(
    () =>
      new Promise(done =>
        requestAnimationFrame(() =>
          setTimeout(() => requestAnimationFrame(done)),
        ),
      ),
  );

const belowTheFold = page =>
  page
    .locator(`${FRONT_SCREEN}, [role=dialog]`)
    .last()
    .evaluate(front =>
      Math.max(
        0,
        ...[front, ...front.querySelectorAll('div')]
          .filter(box => window.getComputedStyle(box).overflowY === 'auto')
          .map(box => box.scrollHeight - box.clientHeight),
      ),
    );

/** A wide picture is what a phone shows. A narrow one is unrolled to the end of its content. */
async function wear(page, {scheme, width, language}) {
  const height = HEIGHTS[width];
  // By itself, because a render that reads the scheme before its event has fired swallows the event.
  await page.emulateMedia({colorScheme: scheme});
  await painted(page);
  await Promise.all([
    page.setViewportSize({width, height}),
    page.evaluate(code => window.showLanguage(code), language),
  ]);
  await painted(page);
  const hidden = width === 320 ? await belowTheFold(page) : 0;
  if (hidden > 0) {
    await page.setViewportSize({
      width,
      height: Math.min(height + hidden, LONGEST),
    });
    await painted(page);
  }
}

const skeletonsOn = page =>
  page.getByRole('progressbar', {name: 'Cargando', exact: true});

async function capture({page}, state) {
  const screen = page.locator(FRONT_SCREEN);
  const route = (await screen.getAttribute('data-testid')).replace(
    'screen-',
    '',
  );
  const shot = `${basename(test.info().file, '.tour.ts')}.${route}.${state}`;

  for (const look of LOOKS) {
    const picture = pictureOf(shot, look);
    await wear(page, look);
    await page.screenshot({path: `${ALBUM}/${picture}`, style: APP_ALONE});
    const faults = await Promise.all([
      overflowOn(page),
      missingWordsOn(page),
      // Once for each scheme, where all of the content is in sight.
      look.width === 320 ? barriersOn(page) : [],
    ]);
    expect.soft(faults.flat(), picture).toEqual([]);
  }
}

const isServer = url =>
  [ports.firestore, ports.functions].includes(Number(url.port));

/** Opens a screen while the server is silent, then fails, then is out of reach, and lets it recover. */
async function captureWaiting(phone, open) {
  const {page} = phone;
  await open.waitFor();
  await expect(skeletonsOn(page)).toHaveCount(0);
  let cut;
  const silence = new Promise(resolve => (cut = resolve));
  await page.route(isServer, route => silence.then(() => route.abort()));
  await open.click();
  await expect(skeletonsOn(page).first()).toBeVisible();
  await capture(phone, 'loading');

  cut();
  await page.clock.fastForward(20 * SECOND);
  await expect(phone.button('Reintentar').first()).toBeVisible();
  await capture(phone, 'error');

  await phone.airplaneMode(true);
  await page.unrouteAll({behavior: 'ignoreErrors'});
  await expect(phone.text('Sin conexión').first()).toBeVisible();
  await capture(phone, 'offline');
  await phone.airplaneMode(false);
  await expect(phone.text('Sin conexión')).toHaveCount(0);
  await expect(phone.button('Reintentar')).toHaveCount(0);
}

export const test = base.extend({
  /** A phone that takes and audits its own pictures. */
  newPhone: async ({newPhone}, provide) => {
    const errors = [];
    await provide(async (user, options) => {
      const phone = await newPhone(null, {reducedMotion: 'reduce', ...options});
      const {page} = phone;
      page.on(
        'console',
        message => isAppError(message) && errors.push(message.text()),
      );
      await page.clock.install();
      if (user) {
        await phone.signIn(user);
      }
      return Object.assign(phone, {
        tap: name => phone.button(name).first().click(),
        back: () => phone.button('Atrás').click(),

        /** Captures the screen once it shows `words` and has finished loading. */
        async shoot(state, words) {
          await expect(phone.text(words).first()).toBeVisible();
          await expect(skeletonsOn(page)).toHaveCount(0);
          await capture(phone, state);
        },
        async shootOffline() {
          await phone.airplaneMode(true);
          await phone.shoot('offline', 'Sin conexión');
          await phone.airplaneMode(false);
        },
        shootAsItIs: state => capture(phone, state),
        shootWaiting: open => captureWaiting(phone, open),
      });
    });
    expect(errors, 'console errors').toEqual([]);
  },
});
