import {expect} from '@playwright/test';

export async function writeEntry(phone, text, mood = 'Bien') {
  await phone.tab('Diario').click();
  await phone.button('Nueva entrada').click();
  await phone.radio(mood).click();
  await phone.field('¿Qué quieres contar?').fill(text);
  await phone.button('Guardar').click();
}

export const card = (phone, text) =>
  phone.page.getByRole('button', {name: text});

export async function openThread(phone, {displayName}) {
  await phone.tab('Mensajes').click();
  await card(phone, displayName).click();
}

export async function sendMessage(phone, text) {
  await phone.field('Escribe un mensaje').fill(text);
  await phone.button('Enviar').click();
}

/** Newest first. */
export const bubbles = phone =>
  phone.page.getByTestId('bubble').filter({visible: true});

export async function openPatient(phone, {displayName}) {
  await phone.tab('Pacientes').click();
  await card(phone, displayName).click();
}

export async function chooseTemplate(phone, title) {
  await phone.button(/^Plantilla: /).click();
  await phone.radio(title).click();
}

export async function writeNote(phone, text) {
  await phone.button('Escribir nota').click();
  await chooseTemplate(phone, 'Texto libre');
  await phone.field('Nota').fill(text);
  await phone.button('Guardar').click();
}

/** Makes a sample account like a real one: its first phone makes a key that no other phone has. */
export const withOwnKey = async (server, person) => {
  await server.context.db.doc(`publicKeys/${person.id}`).delete();
  return person;
};

export async function saveCode(phone) {
  const code = await phone.page.getByTestId('recovery-code').innerText();
  await phone.button('Ya guardé mi código').click();
  return code;
}

export async function enterCode(phone, code) {
  await phone.field('Código de recuperación').fill(code);
  await phone.button('Desbloquear').click();
}

export const expectStored = (server, collection, patient, count) =>
  expect
    .poll(
      async () =>
        (
          await server.context.db
            .collection(collection)
            .where('patientId', '==', patient.id)
            .get()
        ).docs.filter(found => found.get('size') !== 0).length,
    )
    .toBe(count);

/** Every key and value in the browser's local storage and IndexedDB, which play the phone's storage and keychain. */
export const deviceStorageOf = phone =>
  phone.page.evaluate(async () => {
    const {indexedDB, localStorage} = globalThis;
    const resultOf = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const found = [Object.entries(localStorage)];
    for (const {name} of await indexedDB.databases()) {
      const database = await resultOf(indexedDB.open(name));
      for (const table of database.objectStoreNames) {
        const store = database.transaction(table).objectStore(table);
        found.push(
          await Promise.all([store.getAllKeys(), store.getAll()].map(resultOf)),
        );
      }
      database.close();
    }
    return JSON.stringify(found);
  });
