import {bytesToHex} from '@noble/hashes/utils.js';
import {base64} from '@scure/base';
import {isBlank} from '../../../domain/core/text';
import {Refusal} from '../../../domain/refusal';
import {
  derivationKeyOf,
  newSecret,
  type SealingKey,
} from '../../../domain/sealing/keys';
import {signedInId} from '../core/backend';
import {createMutex} from '../core/mutex';
import {observable} from '../core/observable';
import type {Services} from '../core/services';
import {reportTrouble} from '../core/troubles';
import {addSecret, entryNamesOf, PHONE, readEntry} from '../sealing/keychain';
import {openSealedStorage} from '../sealing/sealedStorage';
import {perVault, vaultOf} from '../sealing/vault';

export const CASE_DRAFTS = 'caseDrafts';
const VISITOR_SECRET = 'visitorSecret';

export interface CaseDraft {
  messageId: string;
  text: string;
  reason?: string;
}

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
 * What Help keeps for one account, or for a visitor. It is sealed with a key of
 * the phone's own, because whoever asks for help may have no other.
 */
function openHelpStorage(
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
  const drafts = observable<Record<string, CaseDraft> | undefined>(undefined);
  const runExclusive = createMutex();
  const pathOf = (name: string) => `${CASE_DRAFTS}/${name}`;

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

  runExclusive(async () => {
    const found: Record<string, CaseDraft> = {};
    try {
      for (const path of await storage.namesIn(CASE_DRAFTS)) {
        await loadKeys();
        const draft = await storage.read<CaseDraft>(path);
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
      if (draft && !isBlank(draft.text)) {
        await loadKeys({create: true});
        await storage.write(pathOf(name), draft);
      } else {
        await storage.remove(pathOf(name));
      }
    });

  async function readSecret() {
    if ((await storage.namesIn(VISITOR_SECRET)).length === 0) {
      return null;
    }
    await loadKeys();
    return storage.read<string>(`${VISITOR_SECRET}/secret`);
  }

  return {
    /** Undefined until they have been read. */
    drafts,

    setDraft(name: string, draft: CaseDraft | null): Promise<void> {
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

    /** Null until this phone has written to the team as a visitor. */
    findSecret: () => runExclusive(readSecret),

    /** Stored before it is used, or no answer could ever be read. */
    ensureSecret: () =>
      runExclusive(async () => {
        const known = await readSecret();
        if (known) {
          return known;
        }
        const secret = bytesToHex(newSecret());
        await loadKeys({create: true});
        await storage.write(`${VISITOR_SECRET}/secret`, secret);
        return secret;
      }),
  };
}

export type HelpStorage = ReturnType<typeof openHelpStorage>;

const ofAccount = perVault((vault, services: Services) =>
  openHelpStorage(services, vault.userId, vault.isOpen.get),
);
const ofVisitors = new WeakMap<Services, HelpStorage>();

/** That of whoever is signed in, or else the visitor's. */
export function helpStorageOf(services: Services): HelpStorage {
  if (signedInId(services.backend)) {
    return ofAccount(vaultOf(services), services);
  }
  const visitors =
    ofVisitors.get(services) ?? openHelpStorage(services, PHONE, () => true);
  ofVisitors.set(services, visitors);
  return visitors;
}
