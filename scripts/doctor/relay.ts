import {MINUTE} from '../../domain/core/time';
import {iceSettings} from '../../functions/src/call/turn';
import {Fault, type Check} from './check';
import {UNAUTHORISED, allocate} from './turnClient';

export const relay: Check = {
  name: 'Relay',
  remedy:
    'Check that coturn runs at each address in TURN_URLS, that its firewall lets that port in, and its certificate for `turns:`.',
  async run({settings, now}) {
    const [server] = iceSettings(settings, now() + 10 * MINUTE).iceServers;
    if (!server) {
      return 'none is set, so a call needs a direct path';
    }
    for (const url of server.urls) {
      const outcome = await allocate(url, server).catch(({message}) =>
        Promise.reject(new Error(`${url} gave no answer: ${message}`)),
      );
      if (outcome === 'grantedToAnyone') {
        throw new Fault(
          `${url} relays for anyone.`,
          'Turn on `use-auth-secret` in coturn.',
        );
      }
      if (outcome !== 'granted') {
        throw new Fault(
          `${url} refused a call with ${outcome}.`,
          outcome === UNAUTHORISED
            ? 'Set TURN_SECRET to coturn’s `static-auth-secret`, and check the relay’s clock.'
            : 'Read coturn’s log, and check its quotas and its range of ports.',
        );
      }
    }
    return `our credentials work at ${server.urls.join(', ')}`;
  },
};
