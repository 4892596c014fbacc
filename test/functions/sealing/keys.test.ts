import {base64} from '@scure/base';
import fc from 'fast-check';
import {carryKey} from '../../../domain/sealing/carriedKeys';
import {accountKeyOf, newSecret} from '../../../domain/sealing/keys';
import {JOURNAL, listIn} from '../../../domain/sealing/lists';
import {signOut} from '../../../src/services/account/signOut';
import {findLosses} from '../../../src/services/account/signOutLosses';
import {closeVault} from '../../../src/services/sealing/vault';
import {eventually, phonesIn} from '../../support/nodePhone';
import {worldPerTest} from '../../support/world';

const world = worldPerTest();
const newPhone = phonesIn(world);
let ana, first, firstKey;

async function newPatient() {
  const patient = await world.patient();
  await world.context.db.doc(`publicKeys/${patient.id}`).delete();
  return patient;
}

async function phoneWithoutKey() {
  const phone = await newPhone().start(ana);
  await phone.until({status: 'needsCode'});
  return phone;
}

async function startNewKey() {
  const phone = await phoneWithoutKey();
  await phone.vault.keyring.startNew();
  return [phone, phone.vault.keyring.current()];
}

const holds = (phone, {secret}) =>
  phone.contents().includes(base64.encode(secret));
const warningsOn = async ({services}) =>
  (await signOut(services, [])).map(({kind}) => kind);

/** Leaves the phone as version 1 would have. */
async function storeAsVersion1(phone, keys, record = {}) {
  await phone.stop();
  phone.stored.delete(`keys.v1/${ana.id}`);
  phone.keychain.entries.clear();
  phone.keychain.entries.set(
    ana.id,
    JSON.stringify({
      secrets: keys.map(({secret}) => base64.encode(secret)),
      published: (await world.read(`publicKeys/${ana.id}`)).keys,
      saved: [],
      ...record,
    }),
  );
}

beforeEach(async () => {
  ana = await newPatient();
  first = await newPhone().start(ana);
  await first.until({status: 'ready'});
  firstKey = first.vault.keyring.current();
});

test('no path erases a key without a warning', async () => {
  await first.vault.storage.write('cache/sessions', []);
  expect(await warningsOn(first)).toEqual(['unsavedCode']);

  // The sign-up and opening screens have no vault.
  closeVault(first.services);
  expect(await warningsOn(first)).toEqual(['unsavedCode']);

  for (const fault of ['null', 'throw']) {
    first.keychain.faults = Array(99).fill(fault);
    await first.start(ana);
    await first.until({status: 'needsCode', keychainFailed: true});
    expect(await warningsOn(first)).toEqual(['unreadKey']);
    first.keychain.faults = [];
    await first.vault.keyring.reload();
    expect(first.keys()).toMatchObject({status: 'ready'});
  }

  // Her sign-in expires, and someone else comes and goes.
  await first.start(null);
  const luz = await newPatient();
  await first.start(luz);
  await first.until({status: 'ready'});
  expect(await signOut(first.services, [{kind: 'unsavedCode'}])).toEqual([]);
  expect(first.contents()).not.toContain(luz.id);

  // She confirms her code, loses it, and starts a new key on another phone.
  await first.start(ana);
  await first.until({status: 'ready'});
  await first.vault.keyring.markSaved(firstKey);
  await startNewKey();
  await first.until({earlierKeys: [{number: 1, backup: 'unsaved'}]});
  expect(await warningsOn(first)).toEqual(['unsavedEarlierCode']);
  // A warning of something else is none.
  expect(await signOut(first.services, [{kind: 'unsavedCode'}])).toEqual([
    {kind: 'unsavedEarlierCode'},
  ]);

  await storeAsVersion1(first, [firstKey], {saved: [firstKey.publicKey]});
  first.keychain.faults = Array(99).fill('null');
  await first.start(ana);
  await first.until({status: 'needsCode'});
  expect(await warningsOn(first)).toEqual(['unreadKey']);
  first.keychain.faults = [];
  expect(await warningsOn(first)).toEqual(['unsavedEarlierCode']);
  expect(holds(first, firstKey)).toBe(true);

  await signOut(first.services, [{kind: 'unsavedEarlierCode'}]);
  expect(first.contents()).toBe('[]');
});

test('whatever the keychain answers, no entry in it is ever changed', async () => {
  await storeAsVersion1(first, [firstKey]);
  const starts = fc.sample(
    fc.record({
      faults: fc.array(fc.constantFrom('null', 'null', 'throw', 'fine')),
      failsToAdd: fc.boolean(),
      action: fc.constantFrom('startNew', 'markAsked', 'restore'),
    }),
    {seed: 13, numRuns: 10},
  );
  const silent = {faults: Array(99).fill('null'), action: 'startNew'};

  for (const {action, ...faults} of [silent, ...starts]) {
    const before = [...first.keychain.entries];
    await first.stop();
    Object.assign(first.keychain, faults);
    await first.start(ana);
    await first.until({status: expect.stringMatching(/ready|needsCode/)});
    await first.vault.keyring[action](firstKey.secret).catch(() => {});
    expect([...first.keychain.entries]).toEqual(expect.arrayContaining(before));
  }

  first.keychain.faults = [];
  await first.start(ana);
  await first.until({status: 'ready', lacksOldKey: false});
});

test('version 1’s record opens offline, unchanged, though the keychain first answers null', async () => {
  await storeAsVersion1(first, [firstKey], {
    saved: [firstKey.publicKey],
    asked: true,
  });
  const before = [...first.keychain.entries];
  first.keychain.faults = ['fine', 'null'];
  await first.start(ana, {offline: true});

  await first.until({status: 'ready', codeSaved: true, asked: true});
  expect([...first.keychain.entries]).toEqual(before);
  expect(await warningsOn(first)).toEqual([]);
  expect(first.contents()).toBe('[]');
});

test('signing out names unsent work and each withdrawal that still waits', async () => {
  const {queue, storage, keyring} = first.vault;
  const thread = {id: `sara_${ana.id}`, patientId: ana.id, therapistId: 'sara'};
  await keyring.markSaved(firstKey);
  await storage.write('drafts/entry', {text: 'A medias'});
  await queue.add({list: JOURNAL, at: 1, content: {text: 'Hoy'}});
  await queue.add({
    list: listIn('emergencyDetails', thread, ana.id),
    itemId: thread.id,
    at: 1,
    content: null,
  });
  first.stored.set(`profileDraft.v1.${ana.id}`, '{}');

  expect(await signOut(first.services, [{kind: 'unsent', count: 1}])).toEqual([
    {kind: 'unsent', count: 3},
    {kind: 'withdrawal', of: 'emergencyDetails'},
  ]);
});

test('the lock and an expired account’s work outlast another’s sign-out, and go together from behind the lock', async () => {
  await first.vault.queue.add({list: JOURNAL, at: 1, content: {text: 'Hoy'}});
  first.stored.set('phone.v1', '{"lockMinutes":1}');
  first.stored.set('invitation.v1', 'link');
  const before = first.contents();

  await first.start({id: 'newcomer'});
  expect(await warningsOn(first)).toEqual([]);
  expect(first.contents()).toBe(before);

  await first.start({id: 'newcomer'});
  await signOut(first.services, 'everything');
  expect(first.contents()).toBe('[["invitation.v1","link"]]');
});

describe('one code opens everything', () => {
  async function expectAllOpenWith({secret}) {
    // The emulator can lose a commit that coincides with the start of a listener.
    const {keys} = await world.read(`publicKeys/${ana.id}`);
    await eventually(async () => {
      const carried = await world.read(`carriedKeys/${ana.id}`);
      expect(carried.keys).toHaveLength(keys.length - 1);
    });
    const phone = await phoneWithoutKey();
    await phone.vault.keyring.restore(secret);
    await phone.until({status: 'ready', lacksOldKey: false});
    await phone.start(ana, {offline: true});
    await phone.until({status: 'ready', lacksOldKey: false});
    expect(await warningsOn(phone)).toEqual([]);
  }

  test('once the new code is entered on the old phone, through any number of keys', async () => {
    const [second, secondKey] = await startNewKey();
    await first.until({status: 'needsCode'});
    await first.vault.keyring.restore(secondKey.secret);
    await first.until({earlierKeys: [{backup: 'carried'}]});
    expect(await warningsOn(first)).toEqual([]);
    await second.until({lacksOldKey: false});

    const [, thirdKey] = await startNewKey();
    await second.until({status: 'needsCode'});
    await second.vault.keyring.restore(thirdKey.secret);
    await expectAllOpenWith(thirdKey);

    const {keys} = await world.read(`carriedKeys/${ana.id}`);
    expect(keys).toHaveLength(2);
    expect(keys.join()).not.toContain(base64.encode(firstKey.secret));
  });

  test('once an old code turns up', async () => {
    const [second, secondKey] = await startNewKey();
    await second.vault.keyring.restore(firstKey.secret);
    await expectAllOpenWith(secondKey);
    expect(await warningsOn(second)).toEqual(['unsavedCode']);
  });

  test('when version 1 held both keys, but not before the server has taken the old one', async () => {
    const [, secondKey] = await startNewKey();
    await storeAsVersion1(first, [firstKey, secondKey], {
      saved: [secondKey.publicKey],
    });
    // The rules refuse a closed account's write.
    const account = world.context.db.doc(`users/${ana.id}`);
    await account.update({deletedAt: 1});
    await first.start(ana);
    await eventually(() => expect(first.states.at(-1).user.deletedAt).toBe(1));
    expect(await findLosses(first.services, ana.id)).toEqual([
      {kind: 'unsavedEarlierCode'},
    ]);

    await first.stop();
    await account.set(ana);
    await first.start(ana);
    await expectAllOpenWith(secondKey);
  });

  test('and an old code can plant no newer key, nor anything malformed', async () => {
    const planted = accountKeyOf(newSecret());
    const {db} = world.context;
    const keys = [
      carryKey(ana.id, planted, firstKey),
      carryKey(ana.id, {secret: new Uint8Array(3)}, firstKey),
      '1.00ff.AAAA',
    ];
    await db.doc(`carriedKeys/${ana.id}`).set({keys});
    await db
      .doc(`publicKeys/${ana.id}`)
      .set({keys: [firstKey.publicKey, planted.publicKey]});

    await eventually(() => expect(first.contents()).toContain(keys[0]));
    expect(first.vault.keyring.held()).toEqual([firstKey]);
  });
});
