import {base64} from '@scure/base';
import {Refusal} from '../../../domain/refusal';
import {
  derivationKeyOf,
  newSecret,
  type SealingKey,
} from '../../../domain/sealing/keys';
import {createMutex} from '../core/mutex';
import {observable} from '../core/observable';
import type {Services} from '../core/services';
import {reportTrouble} from '../core/troubles';
import {addSecret, entryNamesOf, PHONE, readEntry} from '../sealing/keychain';
import {openSealedStorage} from '../sealing/sealedStorage';

async function readPhoneKeys({keyStore}: Services): Promise<SealingKey[]> {
  const names = await entryNamesOf(keyStore, PHONE);
  const entries = await Promise.all(
    names.map(name => readEntry(keyStore, name)),
  );
  return entries
    .flatMap(entry => entry?.secrets ?? [])
    .map(secret => derivationKeyOf(base64.decode(secret)));
}

/**
 * An account's or a visitor's storage, sealed with a key of the phone's own.
 * Staff have no other key, and whoever asks for help may have lost theirs.
 */
export function openPhoneStorage(
  services: Services,
  ownerId: string,
  isOpen: () => boolean,
) {
  let keys: SealingKey[] = [];
  const storage = openSealedStorage(
    services.storage,
    {loaded: Promise.resolve(), held: () => (isOpen() ? keys : [])},
    ownerId,
  );
  const runExclusive = createMutex();

  async function loadKeys({create = false} = {}) {
    try {
      keys = keys.length > 0 ? keys : await readPhoneKeys(services);
      if (create && keys.length === 0) {
        const secret = newSecret();
        await addSecret(services.keyStore, PHONE, base64.encode(secret));
        keys = [derivationKeyOf(secret)];
      }
    } catch {
      throw new Refusal('deviceStorageFailed');
    }
  }

  function openDrafts<Draft>(
    folder: string,
    hasWords: (draft: Draft) => boolean,
  ) {
    const drafts = observable<Record<string, Draft> | undefined>(undefined);
    const pathOf = (name: string) => `${folder}/${name}`;

    runExclusive(async () => {
      const found: Record<string, Draft> = {};
      try {
        for (const path of await storage.namesIn(folder)) {
          await loadKeys();
          const draft = await storage.read<Draft>(path);
          if (draft) {
            found[path.slice(pathOf('').length)] = draft;
          } else {
            reportTrouble('draft');
            await storage.remove(path);
          }
        }
      } catch {
        reportTrouble('draft');
      }
      drafts.set(found);
    });

    /** Always the newest text, so a slow phone skips keystrokes. */
    const unwritten = new Set<string>();
    const persist = (name: string) =>
      runExclusive(async () => {
        const draft = drafts.get()?.[name];
        if (!unwritten.delete(name) || !isOpen()) {
          return;
        }
        if (draft && hasWords(draft)) {
          await loadKeys({create: true});
          await storage.write(pathOf(name), draft);
        } else {
          await storage.remove(pathOf(name));
        }
      });

    return {
      /** Undefined until they have been read. */
      drafts,

      setDraft(name: string, draft: Draft | null): Promise<void> {
        const next = {...drafts.get()};
        if (draft) {
          next[name] = draft;
        } else {
          delete next[name];
        }
        drafts.set(next);
        unwritten.add(name);
        return persist(name);
      },
    };
  }

  return {storage, loadKeys, runExclusive, openDrafts};
}
