import type {DocumentSnapshot} from 'firebase-admin/firestore';
import type {Command} from '../core/area';
import {retryOnConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import {ENCRYPTED_FIELDS, type EncryptedFields} from '../core/encryptedFields';
import {decrypt, decryptWith, encrypt} from '../core/encryption';
import {forEachDocument} from '../core/paging';
import type {Settings} from '../core/settings';
import {isKeyInUse} from './keyInUse';

/** New values for the fields that are not under the first key yet, or null if there are none. */
function renewal(
  settings: Settings,
  document: DocumentSnapshot,
  {fields, copiedFrom}: EncryptedFields,
) {
  const data = document.data() ?? {};
  const renewed = fields.flatMap(field => {
    const value: Buffer | string | null | undefined = data[field];
    if (!value) {
      return [];
    }
    const path = copiedFrom?.(data) ?? document.ref.path;
    const isText = typeof value === 'string';
    const stored = isText ? Buffer.from(value, 'base64') : value;
    if (decryptWith(settings.SERVER_KEY[0], path, stored)) {
      return [];
    }
    const fresh = encrypt(settings, path, decrypt(settings, path, stored));
    return [[field, isText ? fresh.toString('base64') : fresh] as const];
  });
  return renewed.length > 0 ? Object.fromEntries(renewed) : null;
}

async function renewEverything({db, settings}: Context) {
  const pass = {renewed: 0, failures: [] as string[]};
  for (const [collection, kept] of Object.entries(ENCRYPTED_FIELDS)) {
    await forEachDocument(db.collectionGroup(collection), async listed => {
      try {
        if (!renewal(settings, listed, kept)) {
          return;
        }
        // Whatever the service writes or deletes meanwhile wins.
        await retryOnConflict(async () => {
          const present = await listed.ref.get();
          const change = renewal(settings, present, kept);
          if (change) {
            await listed.ref.update(change, {
              lastUpdateTime: present.updateTime,
            });
            pass.renewed++;
          }
        });
      } catch (failure) {
        pass.failures.push(`${listed.ref.path}: ${Object(failure).message}`);
      }
    });
  }
  return pass;
}

/** It skips what is done, so a run that was cut short is simply started again. */
export const rotateKey: Command = {
  name: 'rotate-key',
  usage: '',
  async run(context) {
    if (!(await isKeyInUse(context))) {
      throw new Error(
        'The deployed server does not encrypt with the first key in this shell’s SERVER_KEY. Deploy it with the same value, and wait 5 minutes. Nothing was changed.',
      );
    }
    // A batch of payouts can copy an old ciphertext behind a pass, so only one that finds nothing is the last.
    for (let total = 0; ;) {
      const {renewed, failures} = await renewEverything(context);
      total += renewed;
      if (renewed > 0) {
        continue;
      }
      const done = `Documents encrypted again: ${total}.`;
      if (failures.length > 0) {
        throw new Error(
          [
            `${done} Keep the old key, because these are left:`,
            ...failures,
          ].join('\n'),
        );
      }
      return `${done} Everything opens with the first key alone.`;
    }
  },
};
