import {Refusal} from '../../../domain/refusal';
import {seal, unseal} from '../../../domain/sealing/envelope';
import type {DeviceStorage} from '../device/storage';
import {createMutex} from '../core/mutex';
import type {Keyring} from './keyring';

export const SEALED_PREFIX = 'sealed.v1/';

export const draftPath = (name: string): string => `drafts/${name}`;

/** One account's part of the device's storage, sealed with its owner's key. */
export function openSealedStorage(
  storage: DeviceStorage,
  keyring: Pick<Keyring, 'loaded' | 'held'>,
  userId: string,
) {
  const prefix = `${SEALED_PREFIX}${userId}/`;
  const placeOf = (name: string) => ({path: prefix + name, senderId: userId});
  const runExclusive = createMutex();
  runExclusive(() => keyring.loaded);

  const write = (name: string, value: unknown) =>
    runExclusive(async () => {
      const [key] = keyring.held().slice(-1);
      if (!key) {
        throw new Refusal('keyMissing');
      }
      await storage
        .setItem(prefix + name, seal(key, placeOf(name), value))
        .catch(() => {
          throw new Refusal('deviceStorageFailed');
        });
    });

  return {
    write,

    /** For a copy of what the server has, which is no loss if it cannot be written. */
    cache: (name: string, value: unknown) => write(name, value).catch(() => {}),

    read: <Value>(name: string) =>
      runExclusive(async () => {
        const envelope = (await storage.getItem(prefix + name)) ?? '';
        return unseal(keyring.held(), placeOf(name), envelope) as Value | null;
      }),

    remove: (name: string) =>
      runExclusive(() => storage.removeItem(prefix + name)),

    namesIn: (folder: string) =>
      runExclusive(async () =>
        (await storage.getAllKeys())
          .filter(key => key.startsWith(`${prefix}${folder}/`))
          .map(key => key.slice(prefix.length)),
      ),
  };
}

export type SealedStorage = ReturnType<typeof openSealedStorage>;
