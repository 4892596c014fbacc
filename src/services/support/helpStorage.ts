import {bytesToHex} from '@noble/hashes/utils.js';
import {isBlank} from '../../../domain/core/text';
import {newSecret} from '../../../domain/sealing/keys';
import {signedInId} from '../core/backend';
import type {Services} from '../core/services';
import {PHONE} from '../sealing/keychain';
import {perVault, vaultOf} from '../sealing/vault';
import {openPhoneStorage} from './phoneStorage';

export const CASE_DRAFTS = 'caseDrafts';
const VISITOR_SECRET = 'visitorSecret';

export interface CaseDraft {
  messageId: string;
  text: string;
  reason?: string;
}

/** What Help keeps for one account, or for a visitor. */
function openHelpStorage(
  services: Services,
  ownerId: string,
  isOpen: () => boolean,
) {
  const {storage, loadKeys, runExclusive, openDrafts} = openPhoneStorage(
    services,
    ownerId,
    isOpen,
  );

  async function readSecret() {
    if ((await storage.namesIn(VISITOR_SECRET)).length === 0) {
      return null;
    }
    await loadKeys();
    return storage.read<string>(`${VISITOR_SECRET}/secret`);
  }

  return {
    ...openDrafts<CaseDraft>(CASE_DRAFTS, ({text}) => !isBlank(text)),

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
