import {base64} from '@scure/base';
import {doc, getDocFromServer} from 'firebase/firestore';
import type {Backend} from '../../../src/services/core/backend';
import type {KeyStore} from '../../../src/services/device/storage';
import type {KeychainEntry} from '../../../src/services/sealing/keychain';
import {sampleKeyOf} from '../../samples/keys';

/** Stands in for the keychain. Every phone has the sample accounts' keys; an account made by hand needs its code. */
export function createKeyStore(phone: string, backend: Backend): KeyStore {
  const prefix = `keychain/${phone}/`;
  const names = () =>
    Object.keys(localStorage)
      .filter(name => name.startsWith(prefix))
      .map(name => name.slice(prefix.length));

  async function handInSampleKey(userId: string) {
    const {secret, publicKey} = sampleKeyOf(userId);
    const found = await getDocFromServer(doc(backend.db, 'publicKeys', userId));
    const published: string[] = found.data()?.keys ?? [];
    if (
      published.includes(publicKey) &&
      backend.auth.currentUser?.uid === userId
    ) {
      const keys: KeychainEntry = {
        secrets: [base64.encode(secret)],
        published,
        saved: [publicKey],
      };
      localStorage.setItem(prefix + userId, JSON.stringify(keys));
    }
  }

  return {
    names: async () => names(),
    async read(name) {
      if (
        name === backend.auth.currentUser?.uid &&
        !names().some(held => held.startsWith(name))
      ) {
        await handInSampleKey(name).catch(() => {});
      }
      return localStorage.getItem(prefix + name);
    },
    write: async (name, text) => localStorage.setItem(prefix + name, text),
    remove: async name => localStorage.removeItem(prefix + name),
  };
}
