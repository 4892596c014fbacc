import {v4 as uuid} from 'uuid';
import type {KeyStore} from '../device/storage';
import {createMutex} from '../core/mutex';

/** A keychain entry, as JSON. Only version 1's, which is named by the bare user id, has the optional fields. */
export interface KeychainEntry {
  secrets: string[];
  published?: string[];
  saved?: string[];
  asked?: boolean;
}

/** So that an entry which is being written does not outlive its account's erasure. */
const runExclusive = createMutex();

/** Stands where an account's id would, for what the phone keeps for itself. No sign-out erases that. */
export const PHONE = 'phone';

const ownerOf = (name: string) => name.replace(/\..*/, '');

/**
 * The only write to the keychain, and always under a new name. iOS replaces an entry by deleting
 * it and adding another, so even a write that kept every secret could lose them halfway.
 */
export const addSecret = (keyStore: KeyStore, userId: string, secret: string) =>
  runExclusive(async () => {
    const name = `${userId}.${uuid()}`;
    const entry: KeychainEntry = {secrets: [secret]};
    await keyStore.write(name, JSON.stringify(entry));
    return name;
  });

export const readEntry = async (
  keyStore: KeyStore,
  name: string,
): Promise<KeychainEntry | null> =>
  JSON.parse((await keyStore.read(name)) ?? 'null');

export const entryNamesOf = async (keyStore: KeyStore, userId: string) =>
  (await keyStore.names()).filter(name => ownerOf(name) === userId);

export const accountsInKeychain = async (keyStore: KeyStore) =>
  (await keyStore.names()).map(ownerOf);

/** An entry that cannot be removed spares no other. */
export const eraseSecrets = (keyStore: KeyStore, userId: string) =>
  runExclusive(async () => {
    const names = await entryNamesOf(keyStore, userId);
    await Promise.all(names.map(name => keyStore.remove(name)));
  });
