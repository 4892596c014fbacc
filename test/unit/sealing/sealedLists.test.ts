import {seal} from '../../../domain/sealing/envelope';
import {accountKeyOf, newSecret} from '../../../domain/sealing/keys';
import {notesOn} from '../../../domain/sealing/lists';
import {observable} from '../../../src/services/core/observable';
import {watchSealedList} from '../../../src/services/sealing/lists';
import {vaultOf} from '../../../src/services/sealing/vault';
import {watchQuery} from '../../../src/services/core/watch';

// A write's reply and the listener's snapshots travel apart, so the test delivers them in the order it wants.
jest.mock('firebase/firestore');
jest.mock('../../../src/services/core/watch');
jest.mock('../../../src/services/sealing/vault');

const key = accountKeyOf(newSecret());
const list = notesOn('ana');
const content = {text: 'Primera sesión', bookingId: null};
const saving = {id: 'a', itemId: 'a', base: null, at: 1, list, content};
const deleting = {...saving, id: 'b', base: 'a', content: null};
const stored = {
  id: 'a',
  at: 1,
  revisions: ['a'],
  sealed: seal(key, {path: 'clinicalNotes/a', senderId: 'me'}, content),
};

async function listening() {
  const phone = {lastSent: observable(null), keys: observable('ready')};
  vaultOf.mockReturnValue({
    userId: 'me',
    keyring: {held: () => [key], state: phone.keys},
    queue: {changes: observable([])},
    lastSent: phone.lastSent,
    storage: {read: async () => null, cache: (_, kept) => (phone.kept = kept)},
  });
  watchQuery.mockReturnValue(snapshot => (phone.snapshot = snapshot));
  watchSealedList(
    {backend: {}},
    {list, count: 30},
  )(({items}) => (phone.shown = items));
  await Promise.resolve();
  return phone;
}

const expectShownAndKept = ({shown, kept}, items) =>
  expect({shown, kept}).toMatchObject({shown: items, kept: items});

test('what was sent stays shown and kept when an older snapshot or a key comes after the reply', async () => {
  const phone = await listening();
  phone.lastSent.set(saving);
  phone.snapshot([]);
  expectShownAndKept(phone, [{content, state: 'sent'}]);
  phone.keys.set('ready');
  expectShownAndKept(phone, [{content}]);
});

test('once a snapshot has brought it back, another phone’s deletion removes it', async () => {
  const phone = await listening();
  phone.snapshot([]);
  phone.lastSent.set(saving);
  phone.snapshot([stored]);
  expectShownAndKept(phone, [{content}]);
  phone.snapshot([]);
  expectShownAndKept(phone, []);
});

test('an older snapshot does not bring back what was deleted', async () => {
  const phone = await listening();
  phone.lastSent.set(deleting);
  phone.snapshot([stored]);
  expectShownAndKept(phone, []);
});
