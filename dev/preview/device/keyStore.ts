import {base64} from '@scure/base';
import {doc, getDocFromServer} from 'firebase/firestore';
import type {Backend} from '../../../src/services/backend';
import type {KeyStore} from '../../../src/services/services';
import type {StoredKeys} from '../../../src/services/vault/keyring';
import {sampleKeyOf} from '../../samples/keys';

/** Stands in for the keychain. Every phone has the sample accounts' keys; an account made by hand needs its code. */
export function createKeyStore(phone: string, backend: Backend): KeyStore {
  const prefix = `keychain/${phone}/`;

  async function handInSampleKey(userId: string) {
    const {secret, publicKey} = sampleKeyOf(userId);
    const found = await getDocFromServer(doc(backend.db, 'publicKeys', userId));
    const published: string[] = found.data()?.keys ?? [];
    if (
      published.includes(publicKey) &&
      backend.auth.currentUser?.uid === userId
    ) {
      const keys: StoredKeys = {
        secrets: [base64.encode(secret)],
        published,
        saved: [publicKey],
      };
      localStorage.setItem(prefix + userId, JSON.stringify(keys));
    }
  }

  return {
    async read(userId) {
      if (!localStorage.getItem(prefix + userId)) {
        await handInSampleKey(userId);
      }
      return localStorage.getItem(prefix + userId);
    },
    write: async (userId, keys) => localStorage.setItem(prefix + userId, keys),
    clear: async () =>
      Object.keys(localStorage)
        .filter(name => name.startsWith(prefix))
        .forEach(name => localStorage.removeItem(name)),
  };
}
