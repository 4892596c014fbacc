import {DocumentReference} from 'firebase-admin/firestore';
import {ENCRYPTED_FIELDS} from '../../functions/src/core/encryptedFields';
import {decrypt, encrypt} from '../../functions/src/core/encryption';
import {proveKey} from '../../functions/src/migrations/keyInUse';
import {rotateKey} from '../../functions/src/migrations/rotateKey';
import {markPayouts} from '../../functions/src/payments/earnings/markPayouts';
import {
  readPayoutDetails,
  savePayoutDetails,
} from '../../functions/src/payments/earnings/payoutDetails';
import {keepContact} from '../../functions/src/privacy/creditors';
import {BANK_ACCOUNT} from '../support/paying';
import {readReleased, restoreDatabase} from '../support/released';
import {filesIn, found, text} from '../support/sources';
import {worldPerTest} from '../support/world';

const {documents} = readReleased('v1/server');
const sara = documents['users/sara'];
const NEW_KEY = Buffer.alloc(32, 'new').toString('base64');

const world = worldPerTest();
const rotate = () => rotateKey.run(world.context);
let oldKey;

async function deploy(...keys) {
  world.context.settings.SERVER_KEY = keys;
  await proveKey.run(world.context);
}

/** Every ciphertext, found by its field's name and not by the table, in the clear. */
async function openEverything() {
  const opened = {};
  for (const path of [...Object.keys(documents), 'creditors/sara']) {
    const data = await world.read(path);
    const boundTo = path.startsWith('payouts/')
      ? `payoutDetails/${data.therapistId}`
      : path;
    for (const field of Object.keys(data).filter(name =>
      /^encrypted/.test(name),
    )) {
      const stored = Buffer.from(data[field], 'base64');
      const plain = decrypt(world.context.settings, boundTo, stored);
      opened[path] = [typeof data[field], plain.toString('hex')];
    }
  }
  return opened;
}

describe('on what version 1 stored', () => {
  beforeEach(async () => {
    [oldKey] = world.context.settings.SERVER_KEY;
    await restoreDatabase(world.context, documents);
    await keepContact(world.context, sara);
  });
  afterEach(() => jest.restoreAllMocks());

  test('a rotation that was cut short is finished by the next, and the old key can go', async () => {
    const before = await openEverything();
    expect(Object.keys(before).map(path => path.split('/').at(-2))).toEqual(
      expect.arrayContaining([
        'calendarTokens',
        'chunks',
        'creditors',
        'payoutDetails',
        'payouts',
      ]),
    );

    await deploy(NEW_KEY, oldKey);
    jest
      .spyOn(DocumentReference.prototype, 'update')
      .mockImplementation(async function (...change) {
        if (this.parent.id === 'payouts') {
          throw new Error('The network went');
        }
        return this.firestore
          .batch()
          .update(this, ...change)
          .commit();
      });
    await expect(rotate()).rejects.toThrow(/Keep the old key.*\npayouts\//);
    jest.restoreAllMocks();
    expect(await rotate()).toContain('Everything opens with the first key');

    await deploy(NEW_KEY);
    expect(await openEverything()).toEqual(before);
    expect(await rotate()).toContain('again: 0.');
  });

  test('nothing is encrypted under a key that the deployed server does not use', async () => {
    await deploy(oldKey);
    world.context.settings.SERVER_KEY = [NEW_KEY, oldKey];

    await expect(rotate()).rejects.toThrow('Nothing was changed');
    expect(await world.read('payoutDetails/sara')).toEqual(
      documents['payoutDetails/sara'],
    );
  });

  test('an account saved during the rotation is kept, and a record that no key opens stops no other', async () => {
    await deploy(NEW_KEY, oldKey);
    await world.context.db
      .doc('creditors/sara')
      .update({encryptedContact: Buffer.alloc(40, 1)});
    const account = {...BANK_ACCOUNT, holder: 'Sara Isabel Quintero'};
    jest
      .spyOn(DocumentReference.prototype, 'update')
      .mockImplementation(async function (...change) {
        if (this.path === 'payoutDetails/sara') {
          await world.call(savePayoutDetails, sara, account);
        }
        return this.firestore
          .batch()
          .update(this, ...change)
          .commit();
      });

    await expect(rotate()).rejects.toThrow(/left:\ncreditors\/sara: No key.*$/);
    await deploy(NEW_KEY);
    expect((await world.call(readPayoutDetails, sara)).account).toEqual(
      account,
    );
  });

  test('a transfer that bounces after a rotation still stops payouts to its account', async () => {
    await deploy(NEW_KEY, oldKey);
    await rotate();
    const [{batch, id, therapistId}] = await world.list('payouts');
    await markPayouts.run(world.context, [batch, 'bounced', id]);

    expect((await world.read(`payoutDetails/${therapistId}`)).bounced).toBe(
      true,
    );
  });
});

test('nothing can be encrypted that a rotation would miss', () => {
  expect(() =>
    encrypt(world.context.settings, 'users/ana', Buffer.from('text')),
  ).toThrow('Add users to ENCRYPTED_FIELDS');

  const named = ['functions/src', 'domain']
    .flatMap(folder => filesIn(folder, /\.ts$/))
    .flatMap(file => found(/\b(encrypted\w*)\??:/g, text(file)));
  expect(new Set(named)).toEqual(
    new Set(Object.values(ENCRYPTED_FIELDS).flatMap(({fields}) => fields)),
  );
});
