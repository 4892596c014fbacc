import {Refusal} from '../../../domain/refusal';
import {seal, unseal} from '../../../domain/sealing/envelope';
import type {SealingKey} from '../../../domain/sealing/keys';
import type {DeviceStorage} from '../device/storage';
import {createMutex} from '../core/mutex';
import type {StoredRow} from './sync/rows';

export const SEALED_PREFIX = 'sealed.v1/';

export const draftPath = (name: string): string => `drafts/${name}`;

/** One account's part of the device's storage, sealed with its owner's key. */
export function openSealedStorage(
  storage: DeviceStorage,
  keyring: {loaded: Promise<unknown>; held(): SealingKey[]},
  userId: string,
) {
  const prefix = `${SEALED_PREFIX}${userId}/`;
  const placeOf = (name: string) => ({path: prefix + name, senderId: userId});
  const runExclusive = createMutex();
  runExclusive(() => keyring.loaded);

  const get = (name: string) => storage.getItem(prefix + name);
  const open = (name: string, envelope: string) =>
    unseal(keyring.held(), placeOf(name), envelope);

  const write = (name: string, value: unknown, envelopes: string[] = []) =>
    runExclusive(async () => {
      const [key] = keyring.held().slice(-1);
      if (!key) {
        throw new Refusal('keyMissing');
      }
      const lines = [...envelopes, seal(key, placeOf(name), value)];
      await storage.setItem(prefix + name, lines.join('\n')).catch(() => {
        throw new Refusal('deviceStorageFailed');
      });
    });

  return {
    write: (name: string, value: unknown) => write(name, value),

    /** For a copy of what the server has, which is no loss if it cannot be written. */
    cache: (name: string, value: unknown) => write(name, value).catch(() => {}),

    read: <Value>(name: string) =>
      runExclusive(
        async () => open(name, (await get(name)) ?? '') as Value | null,
      ),

    /**
     * A line for each item's own envelope, which is not sealed twice, and then one that seals all
     * else about them. A row that is cut short therefore never opens.
     */
    writeRow: (name: string, items: {sealed?: string}[]) =>
      write(
        name,
        items.map(item => ({...item, sealed: undefined})),
        items.map(({sealed}) => sealed ?? ''),
      ),

    /** Until the phone has a key it has no rows, rather than damaged ones. */
    readRow: <Item>(name: string) =>
      runExclusive(async (): Promise<StoredRow<Item>> => {
        const lines = (await get(name))?.split('\n');
        if (!lines || keyring.held().length === 0) {
          return null;
        }
        const items = open(name, lines.pop() ?? '') as Item[] | null;
        return (
          items?.map((item, at) =>
            lines[at] ? {...item, sealed: lines[at]} : item,
          ) ?? 'damaged'
        );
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
