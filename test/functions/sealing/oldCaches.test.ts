import {JOURNAL} from '../../../domain/sealing/lists';
import {keepInSync} from '../../../src/services/account/keepInSync';
import {openListView} from '../../../src/services/sealing/lists';
import {eventually, phonesIn} from '../../support/nodePhone';
import {entryOf, keychainEntryOf} from '../../support/syncing';
import {worldPerTest} from '../../support/world';

const world = worldPerTest();
const newPhone = phonesIn(world);

test('version 1’s cache waits for a keychain that answers late', async () => {
  const ana = await world.patient();
  const phone = newPhone();
  phone.keychain.entries.set(ana.id, keychainEntryOf(ana.id));
  await phone.start(ana);
  await phone.until({status: 'ready'});
  const entry = {id: 'a', at: 1, authorId: ana.id, revisions: ['a']};
  await phone.vault.storage.write('cache/journalEntries', [
    {...entry, content: entryOf('De antes'), state: 'sent'},
  ]);
  const isCached = () => phone.contents().includes('cache/journalEntries');

  phone.keychain.faults = Array(99).fill('throw');
  await phone.start(ana, {offline: true});
  await phone.until({keychainFailed: true});
  const {vault, services} = phone;
  const reads = jest.spyOn(vault.storage, 'read');
  const view = openListView(services, vault, JOURNAL, 10);
  const stops = [keepInSync(vault, 'patient'), view.start()];
  await eventually(() =>
    expect(reads).toHaveBeenCalledWith('cache/journalEntries'),
  );
  // The storage works in order, so any removal is done after this.
  await vault.storage.namesIn('cache');
  await vault.storage.namesIn('cache');
  expect(isCached()).toBe(true);

  phone.keychain.faults = [];
  await vault.keyring.reload();
  await eventually(() => {
    expect(view.state.get().items).toMatchObject([
      {content: {text: 'De antes'}},
    ]);
    expect(isCached()).toBe(false);
  });
  stops.forEach(stop => stop());
});
