import type {Services} from '../core/services';
import type {Watch} from '../core/watch';
import {vaultOf} from './vault';

/** A listener that starts from its last answer, sealed on the device, so that it has one offline. */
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
