import {savePreferences} from '../../../src/services/account/preferences';
import {signOut} from '../../../src/services/account/signOut';
import {readPaymentAttempt} from '../../../src/services/booking/paymentAttempt';
import {withRereads} from '../../../src/services/core/stored';
import {troubles} from '../../../src/services/core/troubles';
import {saveNoticePreferences} from '../../../src/services/notices/notices';
import {eventually, phonesIn} from '../../support/nodePhone';
import {worldPerTest} from '../../support/world';

const DEAD_NETWORK = {offline: true, authHangs: true};

const world = worldPerTest();
const newPhone = phonesIn(world);
let ana, phone;

const expectState = state =>
  eventually(() => expect(phone.states.at(-1)).toMatchObject(state));
const statuses = () => phone.states.map(({status}) => status);

beforeEach(async () => {
  troubles.set([]);
  ana = await world.patient();
  await world.context.db.doc(`publicKeys/${ana.id}`).delete();
  phone = await newPhone().start(ana);
  await phone.until({status: 'ready'});
});

test('the account and its key open before Auth answers, though every read fails once', async () => {
  const {storage} = phone.services;
  const failed = new Set();
  phone.services.storage = withRereads({
    ...storage,
    getItem: key =>
      failed.has(key)
        ? storage.getItem(key)
        : Promise.reject(failed.add(key) && new Error('Busy')),
  });
  await phone.start(ana, DEAD_NETWORK);

  await expectState({status: 'ready', user: ana});
  await phone.until({status: 'ready'});
  expect(troubles.get()).toEqual([]);
});

test.each([null, {id: 'newcomer'}])(
  'an account whose sign-in gave way to %j is not opened again',
  async next => {
    await phone.start(next, DEAD_NETWORK);
    await phone.answerAuth();
    await phone.start(next, DEAD_NETWORK);
    await new Promise(setImmediate);
    await phone.answerAuth();

    expect(statuses()).not.toContain('ready');
  },
);

test('signing out does not wait for Auth, and holds through a restart', async () => {
  await phone.start(ana, DEAD_NETWORK);
  await phone.until({status: 'ready'});
  await signOut(phone.services, 'everything');
  expect(statuses().at(-1)).toBe('signedOut');
  expect(phone.keychain.entries.size).toBe(0);

  await phone.start(ana);
  await eventually(() => expect(phone.contents()).toBe('[]'));
  expect(phone.services.backend.auth.currentUser).toBeNull();
  expect(statuses()).not.toContain('ready');
});

test.each(['{"id":"cut sho', '{}', 'null', ''])(
  'a stored account of %j is told of, and replaced by the server’s',
  async damaged => {
    for (const key of [
      'account.v1',
      `keys.v1/${ana.id}`,
      `paymentAttempt.v1/${ana.id}`,
    ]) {
      phone.stored.set(key, damaged);
    }
    await phone.start(ana, {offline: true});
    await expectState({status: 'loading', unreadable: true});

    await phone.reconnect();
    await phone.until({status: 'ready'});
    expect(JSON.parse(phone.stored.get('account.v1'))).toEqual(ana);
    expect(await readPaymentAttempt(phone.services)).toBeNull();
    expect(troubles.get()).toEqual(['payment']);
  },
);

describe('settings changed on a dead network', () => {
  const zone = {timezone: 'America/Lima', chosenTimezone: 'America/Lima'};
  const expectSent = () =>
    eventually(() => expect(phone.contents()).not.toContain('edits.v1'));

  beforeEach(async () => {
    await phone.start(ana, DEAD_NETWORK);
    await expectState({status: 'ready'});
    for (const change of [{country: 'CL'}, zone, {country: 'PE'}]) {
      await savePreferences(phone.services, change);
    }
    await saveNoticePreferences(phone.services, {mail: false});
  });

  test('show at once, survive a restart and reach the server in order', async () => {
    const user = {...ana, ...zone, country: 'PE'};
    expect(phone.states.at(-1).user).toEqual(user);

    await phone.start(ana);
    await expectSent();
    expect(phone.states.map(state => state.user)).toEqual(
      phone.states.map(() => user),
    );
    expect(await world.read(`users/${ana.id}`)).toEqual(user);
    expect(await world.read(`noticePreferences/${ana.id}`)).toEqual({
      mail: false,
    });
  });

  test('are undone and told of if the server refuses them', async () => {
    await world.context.db.doc(`users/${ana.id}`).update({deletedAt: 1});
    await phone.start(ana);
    await expectSent();

    await expectState({user: {country: ana.country}});
    expect(troubles.get()).toEqual(['editRefused']);
  });
});
