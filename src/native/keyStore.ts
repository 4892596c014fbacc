import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {Refusal} from '../../domain/refusal';
import type {KeyStore} from '../services/device/storage';

const PREFIX = 'app.amaina.keys.';

export const keyStore: KeyStore = {
  async names() {
    // Otherwise iOS would prompt for the app lock's guarded entry.
    return (await getAllGenericPasswordServices({skipUIAuth: true}))
      .filter(service => service.startsWith(PREFIX))
      .map(service => service.slice(PREFIX.length));
  },

  async read(name) {
    const entry = await getGenericPassword({service: PREFIX + name});
    return entry ? entry.password : null;
  },

  async write(name, text) {
    const stored = await setGenericPassword(name, text, {
      service: PREFIX + name,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Refusal('deviceStorageFailed');
    }
  },

  async remove(name) {
    await resetGenericPassword({service: PREFIX + name});
  },
};
