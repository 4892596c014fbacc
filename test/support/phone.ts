import {phoneOptions} from './chromium';

/** One person's phone: a browser context with the app open, and the ways a person finds things on it. */
export async function openPhone(browser, options = {}) {
  const context = await browser.newContext({...phoneOptions, ...options});
  const page = await context.newPage();
  const crashes = [];
  page.on('pageerror', error => crashes.push(error.stack ?? error.message));
  await page.goto('/');

  const byRole = role => name => page.getByRole(role, {name, exact: true});
  const phone = {
    page,
    context,
    crashes,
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
      await phone.button(/^(Tu cuenta|Your account|Sua conta)$/).waitFor();
    },

    /** Makes a Google account, and stops at the choice of role. */
    async signUp(name, email = `${crypto.randomUUID()}@example.com`) {
      await page.getByRole('button', {name: /Google/}).click();
      await phone.field('Name').fill(name);
      await phone.field('E-mail').fill(email);
      await phone.button('Create account').click();
      return email;
    },

    airplaneMode: on => context.setOffline(on),

    /** Kills the app and opens it again. Its own files load even in airplane mode, as an installed app's do. */
    async restart() {
      const installed = url =>
        url.origin === phoneOptions.baseURL &&
        !url.pathname.startsWith('/stand-ins');
      await page.route(installed, async route =>
        route.fulfill({response: await route.fetch()}),
      );
      await page.reload();
      await page.getByRole('heading').first().waitFor();
      await page.unrouteAll({behavior: 'wait'});
    },
  };
  return phone;
}
