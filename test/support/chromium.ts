import {HOST} from '../../dev/addresses';
import {findChromium} from '../../dev/stack/prerequisites';
import {ports} from './environment';

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    '--allow-loopback-in-peer-connection',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-gpu',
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
