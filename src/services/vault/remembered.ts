import type {Services} from '../services';
import type {Watch} from '../watch';
import {vaultOf} from './vault';

/** A listener that starts from its last answer, sealed on the device, so that it has one offline. */
export const remembered =
  <Value>(
    services: Services,
    name: string,
    watch: Watch<Value>,
  ): Watch<Value> =>
  (onValue, onFailure) => {
    const {storage} = vaultOf(services);
    let waiting = true;
    storage.read<Value>(`cache/${name}`).then(value => {
      if (waiting && value !== null) {
        onValue(value);
      }
    }, onFailure);
    const stop = watch(value => {
      waiting = false;
      storage.cache(`cache/${name}`, value);
      onValue(value);
    }, onFailure);
    return () => {
      waiting = false;
      stop();
    };
  };
