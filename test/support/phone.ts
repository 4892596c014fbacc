import {phoneOptions} from './chromium';
import {KEEP_CHANNELS, trackChannel} from './listenChannels';

/** A finger stays with what it touched. A mouse would miss whatever moves between its press and its release. */
function pressLikeAFinger() {
  globalThis.addEventListener(
    'pointerdown',
    ({target, pointerId}) => target.setPointerCapture(pointerId),
    {capture: true},
  );
}

/** The app starts each read or write of its storage as the one before ends, so a count of zero means that none waits. */
function countStorageWork() {
  const {prototype} = globalThis.IDBDatabase;
  const {transaction} = prototype;
  globalThis.storageWork = 0;
  prototype.transaction = function (...args) {
    const work = transaction.apply(this, args);
    globalThis.storageWork++;
    for (const end of ['complete', 'abort']) {
      work.addEventListener(end, () => globalThis.storageWork--);
    }
    return work;
  };
}

/** One person's phone: a browser context with the app open, and the ways a person finds things on it. */
export async function openPhone(browser, options = {}, initScripts = []) {
  const context = await browser.newContext({...phoneOptions, ...options});
  for (const script of [
    ...initScripts,
    pressLikeAFinger,
    countStorageWork,
    KEEP_CHANNELS,
  ]) {
    await context.addInitScript(script);
  }
  const page = await context.newPage();
  const crashes = [];
  page.on('pageerror', error => crashes.push(error.stack ?? error.message));
  const channel = trackChannel(page);
  await page.goto('/');

  const byRole = role => name => page.getByRole(role, {name, exact: true});
  const signedIn = () =>
    byRole('button')(/^(Tu cuenta|Your account|Sua conta)$/).waitFor();
  let isOffline = false;
  const phone = {
    page,
    context,
    crashes,
    renewChannel: channel.renew,
    close: () => context.close().then(channel.clear),
    button: byRole('button'),
    radio: byRole('radio'),
    checkbox: byRole('checkbox'),
    field: byRole('textbox'),
    heading: byRole('heading'),
    tab: name => page.getByRole('tab', {name}),
    // Screens further down the stack stay in the page, hidden.
    text: words =>
      page.locator('#root').getByText(words).filter({visible: true}),
    /** The system's notifications, and the tab that pulls them down. */
    tray: page.locator('#tray'),
    shade: page.locator('#tray summary'),

    async signIn({email}) {
      await page.getByRole('button', {name: /Google/}).click();
      await page.getByRole('button', {name: email}).click();
      await signedIn();
    },

    async signInDirectly({email, displayName: name}) {
      await page.waitForFunction(() => 'signInAs' in globalThis);
      await page.evaluate(person => globalThis.signInAs(person), {email, name});
      await signedIn();
    },

    /** Makes a Google account, and stops at the choice of role. */
    async signUp(name, email = `${crypto.randomUUID()}@example.com`) {
      await page.getByRole('button', {name: /Google/}).click();
      await phone.field('Name').fill(name);
      await phone.field('E-mail').fill(email);
      await phone.button('Create account').click();
      return email;
    },

    airplaneMode: on => context.setOffline((isOffline = on)),
    isOffline: () => isOffline,

    /** Keeps back the requests to `url` whose body has this text, until the returned function is called. */
    async holdRequests(url, text = '') {
      let release;
      const released = new Promise(resolve => (release = resolve));
      await page.route(url, async route => {
        if ((route.request().postData() ?? '').includes(text)) {
          await released;
        }
        await route.fallback();
      });
      return release;
    },

    /** Switches a fault of the device, such as `notificationsDenied`, on this phone only. */
    fault: (name, on = true) =>
      context.addCookies([
        {name, value: on ? 'on' : 'off', url: phoneOptions.baseURL},
      ]),

    /** Kills the app and opens it again. Its own files load even in airplane mode, as an installed app's do. */
    async restart() {
      // No person kills an app within milliseconds of their last tap.
      await page.waitForFunction(() => globalThis.storageWork === 0);
      const installed = url =>
        url.origin === phoneOptions.baseURL &&
        !url.pathname.startsWith('/stand-ins');
      if (isOffline) {
        await page.route(installed, async route =>
          route.fulfill({response: await route.fetch()}),
        );
      }
      await page.reload();
      await page.getByRole('heading').first().waitFor();
      await page.unrouteAll({behavior: 'wait'});
    },
  };
  return phone;
}
