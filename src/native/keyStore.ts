import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {Refusal} from '../../domain/refusal';
import type {KeyStore} from '../services/services';

const PREFIX = 'app.amaina.keys.';

/** An entry per account, so that signing in after an expired session overwrites no one's only key. */
export const keyStore: KeyStore = {
  async read(userId) {
    const entry = await getGenericPassword({service: PREFIX + userId});
    return entry ? entry.password : null;
  },

  async write(userId, keys) {
    const stored = await setGenericPassword(userId, keys, {
      service: PREFIX + userId,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Refusal('deviceStorageFailed');
    }
  },

  async clear() {
    for (const service of await getAllGenericPasswordServices()) {
      if (service.startsWith(PREFIX)) {
        await resetGenericPassword({service});
      }
    }
  },
};
