import {doc, getDocFromServer} from 'firebase/firestore';
import {DAY} from '../../../domain/core/time';
import {blankForm} from '../../../domain/verification/form';
import {
  closeAccount,
  restoreAccount,
} from '../../../functions/src/privacy/closeAccount';
import {purgeAccounts} from '../../../functions/src/privacy/purge';
import {runMigrations} from '../../../functions/src/migrations/runMigrations';
import {savePreferences} from '../../../src/services/account/preferences';
import {
  saveDraft,
  watchOwnProfile,
} from '../../../src/services/verification/profile';
import {watchDocument} from '../../../src/services/core/watch';
import {eventually, phonesIn} from '../../support/nodePhone';
import {filesIn, found, text} from '../../support/sources';
import {worldPerTest} from '../../support/world';

const world = worldPerTest();
const newPhone = phonesIn(world);
let ana, phone;

const statuses = () => [...new Set(phone.states.map(({status}) => status))];
const expectErased = () =>
  eventually(() => expect(phone.contents()).not.toContain(ana.id));

async function signInWithOwnKey(user) {
  await world.context.db.doc(`publicKeys/${user.id}`).delete();
  await phone.start(user);
  await phone.until({status: 'ready'});
  await phone.vault.storage.write('drafts/entry', {text: 'A medias'});
  return user;
}

async function closeAndPurge() {
  await world.call(closeAccount, ana, {forfeited: []});
  world.clock.now += 30 * DAY;
  await purgeAccounts.run(world.context);
}

beforeEach(async () => {
  phone = newPhone();
  ana = await signInWithOwnKey(await world.patient());
});

describe('only the server’s word leads to sign-up', () => {
  test('a preference saved at an offline start never does', async () => {
    // The write races the listener, so it is tried several times.
    for (let offset = 1; offset <= 10; offset++) {
      const timezone = `Etc/GMT+${offset}`;
      await phone.start(ana, {offline: true});
      const seen = [];
      const stop = watchDocument(
        doc(phone.services.backend.db, 'users', ana.id),
      )(user => seen.push(user));
      const saving = savePreferences(phone.services, {timezone});
      await phone.reconnect();
      await saving;
      await eventually(async () =>
        expect(await world.read(`users/${ana.id}`)).toEqual({...ana, timezone}),
      );
      expect(phone.states.at(-1).user).toEqual({...ana, timezone});
      stop();
      expect(seen).not.toContain(null);
      expect(statuses()).toEqual(['ready']);
    }
  });

  test('someone with no account is taken there', async () => {
    await phone.start({id: 'newcomer'});
    await eventually(() =>
      expect(statuses()).toEqual(['loading', 'needsRole']),
    );
  });

  test('nor does a draft saved at an offline start hide a profile’s approval', async () => {
    const sara = await world.therapist();
    const seen = [];
    await phone.start(sara, {offline: true});
    const saving = saveDraft(phone.services, blankForm(sara));
    const stop = watchOwnProfile(phone.services)(({status}) =>
      seen.push(status),
    );
    await phone.reconnect();
    await saving;
    await eventually(() => expect(seen).toContain('approved'));
    stop();
    expect(new Set(seen)).toEqual(new Set(['approved']));
  });

  test('every write of part of a document waits for the whole', () => {
    const count = (pattern, file) => found(pattern, text(file)).length;
    expect(
      filesIn('src', /\.tsx?$/).filter(
        file =>
          count(/(updateDoc\(|merge: true)/g, file) >
          count(/(onceRead\()/g, file),
      ),
    ).toEqual([]);
  });
});

describe('a phone that never heard of the closing', () => {
  beforeEach(() => phone.start(ana, {offline: true}));

  test('clears the account as it reconnects after the purge', async () => {
    await closeAndPurge();
    await phone.reconnect();
    await expectErased();
    expect(statuses()).toEqual(['ready', 'signedOut']);
  });

  test('clears it with no sign-in, also when version 1 purged it', async () => {
    await closeAndPurge();
    await world.context.db.doc(`purgedAccounts/${ana.id}`).delete();
    await phone.start(null);
    await runMigrations.run(world.context);
    await expectErased();
  });

  test('clears it under someone else’s sign-in, and nothing of theirs', async () => {
    const luz = await signInWithOwnKey(await world.patient());
    phone.stored.set(`paymentAttempt.v1/${ana.id}`, '{}');
    phone.stored.set('phone.v1', '{"theme":"dark"}');
    await closeAndPurge();
    await expectErased();

    expect(phone.stored.has('phone.v1')).toBe(true);
    await phone.start(luz, {offline: true});
    await phone.until({status: 'ready'});
    expect(await phone.vault.storage.read('drafts/entry')).not.toBeNull();
  });
});

test('a phone that heard of the closing and not of the restoring keeps its key, long after its sign-in has expired', async () => {
  world.clock.now = Date.now() - 40 * DAY;
  await world.call(closeAccount, ana, {forfeited: []});
  await eventually(() => expect(phone.contents()).toContain('deletedAt'));
  await phone.stop();
  await world.call(restoreAccount, ana);
  const before = phone.contents();

  await phone.start(null);
  for (const id of [ana.id, 'a-later-answer']) {
    await getDocFromServer(
      doc(phone.services.backend.db, 'purgedAccounts', id),
    );
  }
  expect(phone.contents()).toBe(before);
});
