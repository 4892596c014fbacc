import {sealedDocument, writeSealed} from '../../../dev/samples/sealed';
import {DAY, MINUTE} from '../../../domain/core/time';
import {revisionOf} from '../../../domain/sealing/changes';
import {
  JOURNAL,
  listIn,
  messagesOf,
  notesOn,
} from '../../../domain/sealing/lists';
import {triggers} from '../../../functions/src/areas';
import {closeThread} from '../../../functions/src/messages/closeThread';
import {keptSessionsOf} from '../../../src/services/booking/keptSessions';
import {clearList, readItem} from '../../../src/services/sealing/lists';
import {setAccessRevoked} from '../../../src/services/verification/suspension';
import {storeAll} from '../../bench/store';
import {eventually, phonesIn} from '../../support/nodePhone';
import {DETAILS, storeShared} from '../../support/safety';
import {entryOf, startSyncing} from '../../support/syncing';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
const newPhone = phonesIn(world);
let ana;

beforeEach(async () => {
  ana = await world.patient();
});

const phoneOf = user => startSyncing(newPhone(), user);
const restartOffline = (phone, user) =>
  startSyncing(phone, user, {offline: true});
const expectTexts = (list, texts) =>
  eventually(() => expect(list.texts()).toEqual(texts));
const expectSent = ({vault}) =>
  eventually(() => expect(vault.queue.changes.get()).toEqual([]));
const rowsOf = (phone, part) =>
  [...phone.stored.keys()].filter(key => key.includes(part));

/** Entries as version 1 stored them, with no server time. Gives their texts, newest first. */
async function storeOldEntries(count, length = 0) {
  const texts = Array.from({length: count}, (_, n) => `${n}`.padEnd(length));
  await storeAll(
    world.context.db,
    texts.map((text, n) => {
      const [path, fields] = sealedDocument(
        ana.id,
        JOURNAL,
        entryOf(text),
        count - n,
      );
      delete fields.changedAt;
      return [path, fields];
    }),
  );
  return texts;
}

const filledIn = (phone, list) =>
  eventually(async () =>
    expect(await phone.vault.feedOf(list).copy.progress()).toMatchObject({
      reached: null,
    }),
  );

test('history fills in by itself, in small rows, and a list opens only what it shows', async () => {
  const texts = await storeOldEntries(120, 1000);
  const phone = await phoneOf(ana);
  await filledIn(phone, JOURNAL);

  const journal = (await restartOffline(phone, ana)).show(JOURNAL, 70);
  await expectTexts(journal, texts.slice(0, 70));
  expect(journal.state.get().completeFrom).toBe(52);
  journal.showMore();
  await expectTexts(journal, texts);
  expect(journal.isWhole()).toBe(true);
  const sizes = [...phone.stored.values()].map(row => row.length);
  expect(Math.max(...sizes)).toBeLessThan(45_000);
});

test('a change rewrites one page, and a phone that was away gets edits and deletions', async () => {
  const [, , ...rest] = await storeOldEntries(120, 1000);
  const [phone, away] = [await phoneOf(ana), await phoneOf(ana)];
  await Promise.all([phone, away].map(one => filledIn(one, JOURNAL)));
  await away.stop();
  const journal = phone.show(JOURNAL);
  await eventually(() => expect(journal.isWhole()).toBe(true));
  const [first, second] = journal.items();
  const before = new Map(phone.stored);

  await journal.save(null, first);
  await expectSent(phone);
  expect(
    rowsOf(phone, '/pages/').filter(
      row => phone.stored.get(row) !== before.get(row),
    ),
  ).toHaveLength(1);
  await journal.save(entryOf('Al final'), second, {at: 0});
  await expectSent(phone);

  await startSyncing(away, ana);
  await expectTexts(away.show(JOURNAL), [...rest, 'Al final']);
  expect(await readItem(away.vault, JOURNAL, second.id)).toMatchObject({at: 0});
  expect(await world.read(`journalEntries/${first.id}`)).not.toHaveProperty(
    'sealed',
  );
});

test('a refresh that finds nothing new tells no listener, which might ask for another', async () => {
  await storeOldEntries(1);
  const journal = (await phoneOf(ana)).show(JOURNAL);
  await expectTexts(journal, ['0']);
  const before = journal.state.get();

  await journal.refresh();
  expect(journal.state.get()).toBe(before);
});

test('a write that is committed after a later one is not missed', async () => {
  const store = (text, changedAt) => {
    const [path, fields] = sealedDocument(
      ana.id,
      JOURNAL,
      entryOf(text),
      changedAt,
    );
    return world.context.db
      .doc(path)
      .set({...fields, changedAt: new Date(changedAt)});
  };
  await store('Rápida', START);
  const phone = await phoneOf(ana);
  await expectTexts(phone.show(JOURNAL), ['Rápida']);
  await phone.stop();
  await store('Lenta', START - 500);

  await startSyncing(phone, ana);
  await expectTexts(phone.show(JOURNAL), ['Rápida', 'Lenta']);
});

test('a damaged page makes the copy say that it is incomplete, until it is fetched again', async () => {
  const texts = await storeOldEntries(60, 1000);
  const phone = await phoneOf(ana);
  await filledIn(phone, JOURNAL);
  await phone.stop();
  const [page] = rowsOf(phone, 'journalEntries/all/pages/');
  phone.stored.set(page, phone.stored.get(page).slice(0, -40));

  const journal = (await restartOffline(phone, ana)).show(JOURNAL);
  await eventually(() => expect(journal.texts().length).toBeGreaterThan(0));
  expect(journal.texts().length).toBeLessThan(60);
  expect(journal.state.get()).toMatchObject({
    completeFrom: Infinity,
    awaitsMore: true,
  });

  await phone.setOnline(true);
  await expectTexts(journal, texts);
});

test('with a full disk lists still show, and nothing is taken as kept', async () => {
  const phone = await phoneOf(ana);
  await filledIn(phone, JOURNAL);
  const {storage} = phone.services;
  const {setItem} = storage;
  storage.setItem = () => Promise.reject(new Error('Full'));
  await writeSealed(world.context.db, ana.id, JOURNAL, entryOf('Nueva'));
  await expectTexts(phone.show(JOURNAL), ['Nueva']);

  await phone.stop();
  storage.setItem = setItem;
  await startSyncing(phone, ana);
  await expectTexts(phone.show(JOURNAL), ['Nueva']);
});

describe('an entry that another phone edited', () => {
  let late, journal, entry;

  beforeEach(async () => {
    await storeOldEntries(1);
    const early = await phoneOf(ana);
    late = await phoneOf(ana);
    journal = late.show(JOURNAL);
    await expectTexts(journal, ['0']);
    [entry] = journal.items();
    await late.setOnline(false);
    await early.show(JOURNAL).save(entryOf('Editada'), entry);
    await expectSent(early);
  });

  test('is not deleted until its author has been told', async () => {
    await journal.save(null, entry);
    await late.setOnline(true);
    await eventually(() =>
      expect(journal.items()).toMatchObject([
        {state: 'undeleted', content: {text: 'Editada'}},
      ]),
    );

    await late.vault.queue.retry(revisionOf(journal.items()[0]));
    await expectSent(late);
    expect(journal.items()).toEqual([]);
  });

  test('is kept twice, and the second is labelled until it is edited', async () => {
    await journal.save(entryOf('También'), entry, {at: 0});
    await late.setOnline(true);
    await expectSent(late);
    expect(journal.items().map(({copyOf}) => copyOf)).toEqual([
      undefined,
      entry.id,
    ]);

    await journal.save(entryOf('Revisada'), journal.items()[1]);
    await expectSent(late);
    expect(journal.items()).toMatchObject([
      {content: {text: 'Editada'}},
      {content: {text: 'Revisada'}, copyOf: undefined},
    ]);
  });
});

test('clearing a conversation clears it from the other phone too', async () => {
  const list = {collection: 'assistantMessages'};
  const said = {role: 'user', text: 'Hola', crisisFlag: false};
  await writeSealed(world.context.db, ana.id, list, said);
  const [phone, other] = [await phoneOf(ana), await phoneOf(ana)];
  const shown = other.show(list);
  await expectTexts(shown, ['Hola']);

  await clearList(phone.services, list);
  await expectTexts(shown, []);
  expect(rowsOf(other, 'assistantMessages/all/pages')).toEqual([]);
});

describe('a therapist’s phone', () => {
  let sara, pair, threadId, session, phone;
  const fire = (collection, id) =>
    Promise.all(
      triggers
        .filter(trigger => trigger.collection === collection)
        .map(trigger => trigger.run(world.context, id)),
    );
  const pagesIn = folder =>
    rowsOf(phone, folder).filter(row => row.includes('/pages/'));
  const expectPages = (folder, count) =>
    eventually(() => expect(pagesIn(folder)).toHaveLength(count));

  beforeEach(async () => {
    const {db} = world.context;
    world.clock.now = Date.now();
    sara = await world.therapist();
    pair = {patientId: ana.id, therapistId: sara.id};
    threadId = `${sara.id}_${ana.id}`;
    session = await world.session(ana, sara, Date.now() + 3 * DAY);
    await Promise.all([
      storeShared(world.context, ana, sara, 'emergencyDetails', DETAILS),
      writeSealed(db, ana.id, messagesOf(pair, ana.id), {text: 'Hola'}),
      writeSealed(db, sara.id, notesOn(ana.id), {
        text: 'Nota',
        bookingId: null,
      }),
    ]);
    phone = await phoneOf(sara);
    await expectPages('/pulled/', 1);
    await filledIn(phone, notesOn(ana.id));
  });

  test('has, offline, all that it never opened', async () => {
    await restartOffline(phone, sara);
    await expectTexts(phone.show(notesOn(ana.id)), ['Nota']);
    await expectTexts(phone.show(messagesOf(pair, sara.id)), ['Hola']);
    const details = phone.show(listIn('emergencyDetails', pair, sara.id));
    await eventually(() =>
      expect(details.items()).toMatchObject([{content: DETAILS}]),
    );

    const sessions = keptSessionsOf(phone.vault);
    for (const scope of [{from: Date.now() - MINUTE}, {patientId: ana.id}]) {
      const range = {as: 'therapist', order: 'asc', count: 9, ...scope};
      expect(await sessions.read(range)).toMatchObject([{id: session.id}]);
      expect(await sessions.freshnessOf(range)).toEqual({
        isHeld: true,
        isCurrent: true,
      });
    }
  });

  test('drops what is withdrawn, with no screen open on it', async () => {
    await expectPages('/emergencyDetails/', 1);
    await world.context.db.doc(`emergencyDetails/${threadId}`).delete();
    await fire('emergencyDetails', threadId);
    await expectPages('/emergencyDetails/', 0);
  });

  test('drops the shares of a thread that closed while it was away', async () => {
    await phone.stop();
    await world.call(closeThread, ana, {therapistId: sara.id});
    await startSyncing(phone, sara);
    await expectPages('/emergencyDetails/', 0);
    expect(pagesIn('/messages/')).toHaveLength(1);
  });

  test('keeps only its notes while suspended, and gets the rest back afterwards', async () => {
    await setAccessRevoked(phone.services, true);
    await eventually(() => expect(rowsOf(phone, '/pairs/')).toEqual([]));
    expect(pagesIn('/clinicalNotes/')).toHaveLength(1);

    await setAccessRevoked(phone.services, false);
    await expectPages('/messages/', 1);
  });
});
