import type {Services} from '../core/services';
import type {Watch} from '../core/watch';
import {vaultOf} from './vault';

/** Keeps a listener's last value sealed on the device, and starts from it, so that there is one offline. */
export const withOfflineCache =
  <Value>(
    services: Services,
    name: string,
    watch: Watch<Value>,
  ): Watch<Value> =>
  (onValue, onFailure) => {
    const {storage, keyring} = vaultOf(services);
    const path = `cache/${name}`;
    let answer: Value | undefined;
    let stopped = false;

    function keep() {
      if (answer !== undefined) {
        storage.cache(path, answer);
      }
    }

    storage.read<Value>(path).then(value => {
      if (!stopped && answer === undefined && value !== null) {
        onValue(value);
      }
    }, onFailure);
    const stops = [
      // An answer can come before the phone has a key to seal it with.
      keyring.state.watch(keep),
      watch(value => {
        answer = value;
        keep();
        onValue(value);
      }, onFailure),
    ];
    return () => {
      stopped = true;
      stops.forEach(stop => stop());
    };
  };
