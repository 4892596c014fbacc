import {expect, test} from '../../support/browser';
import {
  card,
  deviceStorageOf,
  expectStored,
  writeEntry,
} from '../../support/sealed';

/** Runs in the page. That write is rolled back, and from then on nothing reaches the storage or the network. */
function dieDuring({operation, folder}) {
  const {prototype} = globalThis.IDBObjectStore;
  for (const name of ['put', 'delete']) {
    const write = prototype[name];
    prototype[name] = function (...args) {
      const request = write.apply(this, args);
      globalThis.isDead ||= name === operation && args.at(-1).includes(folder);
      if (globalThis.isDead) {
        this.transaction.abort();
        globalThis.fetch = () => new Promise(() => {});
        globalThis.XMLHttpRequest.prototype.send = () => {};
        globalThis.onunhandledrejection = event => event.preventDefault();
      }
      return request;
    };
  }
}

test('an app that is killed during any write of a save loses nothing, and sends the entry once', async ({
  newPhone,
  server,
}) => {
  const patient = await server.patient();
  const phone = await newPhone(patient);
  async function saveUntilKilled(text, write) {
    await phone.page.evaluate(dieDuring, write);
    await writeEntry(phone, text);
    await phone.page.waitForFunction(() => globalThis.isDead);
  }
  async function expectSynced(text, entries) {
    await phone.tab('Diario').click();
    await expect.poll(() => deviceStorageOf(phone)).not.toContain('/queue/');
    await expect(card(phone, text)).toHaveCount(1);
    await expectStored(server, 'journalEntries', patient, entries);
  }

  await test.step('while the entry joins the queue, its draft is kept', async () => {
    await saveUntilKilled('Primera', {operation: 'put', folder: '/queue/'});
    await phone.restart();
    await expectStored(server, 'journalEntries', patient, 0);
    await phone.tab('Diario').click();
    await phone.button('Continuar').click();
    await expect(phone.field('¿Qué quieres contar?')).toHaveValue('Primera');
    await phone.button('Guardar').click();
    await expectSynced('Primera', 1);
  });

  await test.step('while a delivered entry leaves the queue, it is not stored twice', async () => {
    await saveUntilKilled('Segunda', {operation: 'delete', folder: '/queue/'});
    await expectStored(server, 'journalEntries', patient, 2);
    expect(await deviceStorageOf(phone)).toContain('/queue/');
    await phone.restart();
    await expectSynced('Segunda', 2);
  });

  await test.step('while its draft is cleared, the queued entry is sent at the next start', async () => {
    await saveUntilKilled('Tercera', {operation: 'delete', folder: '/drafts/'});
    await expectStored(server, 'journalEntries', patient, 2);
    await phone.restart();
    await expectSynced('Tercera', 3);
    await expect(phone.text('Dejaste un borrador')).toHaveCount(0);
  });
});
