import {HOST} from '../../dev/addresses';
import {findChromium} from '../../dev/stack/prerequisites';
import {ports} from './environment';

// Chromium reads only the last such list, so this one repeats those of Playwright's that matter here.
const DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
  // Each phone is a window, which would start processes for its address bar and for a next page.
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
];

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    '--allow-loopback-in-peer-connection',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-gpu',
    `--disable-features=${DISABLED_FEATURES}`,
    `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
  ],
};

export const phoneOptions = {
  baseURL: `http://${HOST}:${ports.preview}`,
  viewport: {width: 390, height: 800},
  locale: 'es-CO',
  timezoneId: 'America/Bogota',
  // The third lets a page that `restart` served reach the emulators.
  permissions: ['camera', 'microphone', 'local-network-access'],
};
