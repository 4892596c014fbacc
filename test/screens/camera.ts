import {basename} from 'node:path';
import {SECOND} from '../../domain/core/time';
import {test as base, expect} from '../support/browser';
import {widen} from '../support/desk';
import {ports} from '../support/environment';
import {ALBUM, LOOKS, WIDE_LOOKS, pictureOf} from './album';
import {
  barriersOn,
  isAppError,
  missingWordsOn,
  overflowOn,
  splitWordsOn,
} from './audit';
import {FRONT_SCREEN, hearEveryScheme, wear} from './looks';

export {expect};

const APP_ALONE = 'body > :not(#root) {display: none !important}';

const skeletonsOn = page =>
  page.getByRole('progressbar', {name: 'Cargando', exact: true});

async function capture({page}, state, looks = LOOKS) {
  const screen = page.locator(FRONT_SCREEN);
  const route = (await screen.getAttribute('data-testid')).replace(
    'screen-',
    '',
  );
  const shot = `${basename(test.info().file, '.tour.ts')}.${route}.${state}`;

  for (const look of looks) {
    const picture = pictureOf(shot, look);
    await wear(page, look);
    await page.screenshot({path: `${ALBUM}/${picture}`, style: APP_ALONE});
    const faults = await Promise.all([
      overflowOn(page),
      splitWordsOn(page),
      missingWordsOn(page),
      // Once for each scheme, where all of the content is in sight.
      [320, 1280].includes(look.width) ? barriersOn(page) : [],
    ]);
    expect.soft(faults.flat(), picture).toEqual([]);
  }
}

const isServer = url =>
  [ports.firestore, ports.functions].includes(Number(url.port));

/** Opens a screen while the server is silent, then fails, then is out of reach, and lets it recover. */
async function captureWaiting(
  phone,
  open,
  failure = phone.button('Reintentar'),
) {
  const {page} = phone;
  let cut;
  const silence = new Promise(resolve => (cut = resolve));
  await page.route(isServer, route => silence.then(() => route.abort()));
  await open();
  await expect(skeletonsOn(page).first()).toBeVisible();
  await capture(phone, 'loading');

  cut();
  await page.clock.fastForward(20 * SECOND);
  await expect(failure.first()).toBeVisible();
  await capture(phone, 'error');

  await phone.airplaneMode(true);
  await page.unrouteAll({behavior: 'ignoreErrors'});
  await expect(phone.text(/Sin conexión/).first()).toBeVisible();
  await capture(phone, 'offline');
  await phone.airplaneMode(false);
  await expect(phone.text(/Sin conexión/)).toHaveCount(0);
  await expect(phone.button('Reintentar')).toHaveCount(0);
}

/** Leaves the phone signed in and with its key, but with no copy of the account's data. */
async function closeAndForgetCopies(page) {
  await page.route('/closed', route =>
    route.fulfill({
      contentType: 'text/html',
      body: '<link rel="icon" href="data:,">',
    }),
  );
  await page.goto('/closed');
  await page.evaluate(async () => {
    const resultOf = request =>
      new Promise(done => (request.onsuccess = () => done(request.result)));
    const storage = await resultOf(
      window.indexedDB.open(window.sessionStorage.getItem('phone')),
    );
    const [items] = storage.objectStoreNames;
    const forgetting = storage.transaction(items, 'readwrite');
    forgetting
      .objectStore(items)
      .delete(window.IDBKeyRange.bound('sealed.', 'sealed/'));
    await new Promise(done => (forgetting.oncomplete = done));
  });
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
      await page.addInitScript(hearEveryScheme);
      await page.reload();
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
        /** Captures the screen on a wide window, after doing `there` what only that window allows. */
        async shootWide(state, there?) {
          await widen(page);
          await there?.();
          await expect(skeletonsOn(page)).toHaveCount(0);
          await capture(phone, state, WIDE_LOOKS);
          await wear(page, LOOKS.at(-1));
        },
        async shootOffline() {
          await phone.airplaneMode(true);
          await phone.shoot('offline', /Sin conexión/);
          await phone.airplaneMode(false);
        },
        shootAsItIs: state => capture(phone, state),
        async shootWaiting(opener) {
          await opener.waitFor();
          await expect(skeletonsOn(page)).toHaveCount(0);
          await captureWaiting(phone, () => opener.click());
        },
        async shootStarting(opener) {
          await expect(skeletonsOn(page)).toHaveCount(0);
          await closeAndForgetCopies(page);
          await captureWaiting(
            phone,
            async () => {
              await page.goto('/');
              await phone.button('Tu cuenta').waitFor();
              await opener?.click();
            },
            // A start that the server never answers counts as an offline one.
            phone.text(/Sin conexión/),
          );
        },
      });
    });
    expect(errors, 'console errors').toEqual([]);
  },
});
