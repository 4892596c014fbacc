import {phoneOptions} from './chromium';

const isServer = url => url.origin !== phoneOptions.baseURL;

/**
 * Kills the app and opens it on a network that is connected and answers nothing, as with used-up
 * prepaid data. The returned function fails what is waiting and lets later requests through.
 */
export async function restartOnDeadNetwork({page}) {
  const waiting = [];
  await page.waitForFunction(() => globalThis.storageWork === 0);
  await page.route(isServer, route => waiting.push(route));
  await page.reload();
  return async () => {
    await page.route(isServer, route => route.continue());
    await Promise.all(waiting.map(route => route.abort().catch(() => {})));
  };
}
