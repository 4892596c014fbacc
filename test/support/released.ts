import {Timestamp} from 'firebase-admin/firestore';
import {readFileSync} from 'node:fs';
import {createAccount} from '../../dev/samples/accounts';

function revive(_field, value) {
  if (value?.$timestamp) {
    return new Timestamp(...value.$timestamp);
  }
  return value?.$bytes ? Buffer.from(value.$bytes, 'base64') : value;
}

/** What a release stored, from `test/cases/`. */
export const readReleased = name =>
  JSON.parse(readFileSync(`test/cases/${name}.json`, 'utf8'), revive);

/** Stores documents by path, and gives each user among them a sign-in. */
export async function restoreDatabase(context, documents) {
  const batch = context.db.batch();
  for (const [path, data] of Object.entries(documents)) {
    if (path.startsWith('users/')) {
      await createAccount(context, data);
    }
    batch.set(context.db.doc(path), data);
  }
  await batch.commit();
}

/** Gives a new phone another's keychain, sign-in and storage, and starts it in airplane mode. */
export async function restorePhone(phone, {local, storage}) {
  // A page of the app's origin on which the app does not run.
  await phone.page.goto('/stand-ins/panel');
  await phone.page.evaluate(
    async kept => {
      for (const [name, value] of Object.entries(kept.local)) {
        // Its ID token has run out, on whatever day this runs.
        localStorage[name] = value.replace(/(?<="expirationTime":)\d+/, '1');
      }
      const opening = globalThis.indexedDB.open('phone-1', 1);
      opening.onupgradeneeded = () =>
        opening.result.createObjectStore('entries');
      await new Promise(resolve => (opening.onsuccess = resolve));
      const writing = opening.result.transaction('entries', 'readwrite');
      for (const [name, value] of Object.entries(kept.storage)) {
        writing.objectStore('entries').put(value, name);
      }
      await new Promise(resolve => (writing.oncomplete = resolve));
      globalThis.history.replaceState(null, '', '/');
    },
    {local, storage},
  );
  await phone.airplaneMode(true);
  await phone.restart();
}
