import {unzipSync} from 'fflate';
import {DAY, HOUR} from '../../../domain/core/time';
import {SLICE_BYTES} from '../../../domain/core/files/chunks';
import {resentIdOf} from '../../../domain/messages/reading';
import {TASK_LIBRARY, messagesOf} from '../../../domain/sealing/lists';
import {measureStorage} from '../../../functions/src/account/measureStorage';
import {sweepFiles} from '../../../functions/src/sealing/sweepFiles';
import {purgeAccounts} from '../../../functions/src/privacy/purge';
import {signOut} from '../../../src/services/account/signOut';
import {zipOf} from '../../../src/services/core/documents/zip';
import {
  annexNameOf,
  annexesOf,
} from '../../../src/services/sealing/files/annexes';
import {pdfOfSize} from '../../support/files';
import {pickedFrom} from '../../support/fileStorage';
import {eventually, phonesIn} from '../../support/nodePhone';
import {startSyncing} from '../../support/syncing';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
const newPhone = phonesIn(world);
/** Three chunks. */
const PDF = pdfOfSize(17 * SLICE_BYTES);
let ana, sara, thread;

beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  await world.session(ana, sara, START + 2 * DAY);
  thread = world.context.db.doc(`threads/${sara.id}_${ana.id}`);
});

async function chatOf(user, phone = newPhone()) {
  await startSyncing(phone, user);
  const {files, queue} = phone.vault;
  const pair = {patientId: ana.id, therapistId: sara.id};
  const chat = phone.show(messagesOf(pair, user.id));
  const seal = () => files.seal(pickedFrom(PDF, 'Informe.pdf'), () => {});
  return {
    ...chat,
    phone,
    files,
    queue,
    seal,
    states: () => chat.items().map(({state}) => state),
    async sendFile() {
      const file = await seal();
      await chat.save({text: '', file}, undefined, {id: file.id});
      return file;
    },
    /** Holds the next upload before this chunk. Once it is there, it gives the function that lets it go on. */
    holdAt(index) {
      const {fileStorage} = phone.services;
      const {read} = fileStorage;
      return new Promise(reached => {
        fileStorage.read = async (folder, name) => {
          if (name.endsWith(`.${index}`)) {
            fileStorage.read = read;
            await new Promise(reached);
          }
          return read(folder, name);
        };
      });
    },
  };
}

async function bytesOf(pour) {
  const slices = [];
  await pour(async slice => slices.push(slice));
  return Buffer.concat(slices);
}

const opens = async ({files}, file) =>
  PDF.equals(await bytesOf(files.open(file)));
const stored = file => world.read(`files/${file.id}`);
const until = (file, fields) =>
  eventually(async () => expect(await stored(file)).toMatchObject(fields));
const chunksStored = async () =>
  (await world.context.db.collectionGroup('fileChunks').select().get()).size;

/** Files are stamped by the emulator's clock. */
function sweepIn(time) {
  world.clock.now = Date.now() + time;
  return sweepFiles.run(world.context);
}

test('a text overtakes an upload, which carries on after a kill, or starts again once swept', async () => {
  const hers = await chatOf(ana);
  const [, file] = await Promise.all([hers.holdAt(2), hers.sendFile()]);
  expect(await stored(file)).toMatchObject({chunks: 2, uses: 0});
  await hers.save({text: 'Ahí va'});
  await eventually(() => expect(hers.states()).toEqual(['queued', 'sent']));

  await hers.phone.stop();
  await sweepIn(DAY - HOUR);
  expect(await chunksStored()).toBe(2);
  await sweepIn(DAY + HOUR);
  expect([await stored(file), await chunksStored()]).toEqual([undefined, 0]);

  await Promise.all([hers.holdAt(1), chatOf(ana, hers.phone)]);
  expect(await chunksStored()).toBe(1);
  await chatOf(ana, hers.phone);
  await until(file, {uses: 1});
  const theirs = await chatOf(sara);
  await eventually(() => expect(theirs.texts()).toEqual(['', 'Ahí va']));
  await sweepIn(9 * DAY);
  expect(await opens(theirs, theirs.items()[0].content.file)).toBe(true);

  await theirs.phone.setOnline(false);
  expect(await opens(theirs, file)).toBe(true);
  await signOut(theirs.phone.services, 'everything');
  expect(theirs.phone.services.fileStorage.texts.size).toBe(0);
});

test('a cancelled upload sends nothing, and one that a block refuses can be tried again', async () => {
  const hers = await chatOf(ana);
  const [goOn, cancelled] = await Promise.all([
    hers.holdAt(1),
    hers.sendFile(),
  ]);
  await hers.queue.discard(cancelled.id);
  goOn();

  const [release, file] = await Promise.all([hers.holdAt(2), hers.sendFile()]);
  await thread.update({blockedAt: START});
  release();
  await eventually(() => expect(hers.states()).toEqual(['refused']));

  await thread.set({patientId: ana.id, therapistId: sara.id});
  await hers.queue.retry(file.id);
  await until(file, {chunks: 3, uses: 1});
  expect((await thread.collection('messages').get()).size).toBe(1);
  await sweepIn(2 * DAY);
  expect([await stored(cancelled), await chunksStored()]).toEqual([
    undefined,
    3,
  ]);
});

test('an upload outlasts a dropped connection, and a chunk that the server already has is no refusal', async () => {
  const hers = await chatOf(ana);
  const [release, file] = await Promise.all([hers.holdAt(1), hers.sendFile()]);
  await hers.files.upload(file, thread.id, () => {});
  await hers.phone.setOnline(false);
  release();
  await hers.phone.setOnline(true);

  await until(file, {chunks: 3, uses: 1});
});

test('sending again to a new key uploads nothing, even from a phone without the file', async () => {
  const hers = await chatOf(ana);
  const file = await hers.sendFile();
  await until(file, {uses: 1});
  const theirs = await chatOf(sara);
  await theirs.phone.vault.keyring.startNew();
  await hers.files.forget(file);

  await hers.save({text: '', file}, undefined, {id: resentIdOf(file.id)});
  await eventually(() => expect(theirs.items()).toHaveLength(2));
  const [again, first] = theirs.items();
  expect(again.keyId).not.toBe(first.keyId);
  expect(await opens(theirs, again.content.file)).toBe(true);
  expect([(await stored(file)).uses, await chunksStored()]).toEqual([2, 3]);
});

test('a file whose chunks the phone lost is refused, as is one of another audience', async () => {
  const theirs = await chatOf(sara);
  const [lost, own] = [await theirs.seal(), await theirs.seal()];
  await theirs.files.forget(lost);
  await theirs.files.upload(own, null, () => {});
  await theirs.save({text: '', file: lost});
  await theirs.save({text: '', file: own});

  await eventually(() =>
    expect(theirs.states()).toEqual(['refused', 'refused']),
  );
});

test('a library’s file goes with its last item, whose edits keep their order across lanes', async () => {
  const theirs = await chatOf(sara);
  const library = theirs.phone.show(TASK_LIBRARY);
  const item = {kind: 'file', title: 'Guía', text: '', questions: []};
  const file = await theirs.seal();
  const [release] = await Promise.all([
    theirs.holdAt(1),
    library.save({...item, file}),
  ]);
  await library.save({...item, text: 'Sin el PDF'}, library.items()[0]);
  release();

  await eventually(() => expect(theirs.queue.changes.get()).toEqual([]));
  await eventually(() => expect(library.texts()).toEqual(['Sin el PDF']));
  expect(await stored(file)).toMatchObject({chunks: 3, uses: 0});

  await library.save({...item, file}, library.items()[0]);
  await until(file, {uses: 1});
  await eventually(() => expect(theirs.queue.changes.get()).toEqual([]));
  await library.save(null, library.items()[0]);
  await until(file, {uses: 0});
  await sweepIn(2 * DAY);
  expect(await chunksStored()).toBe(0);
});

test('a patient’s purge takes their file and spares the therapist’s copy, and an archive names what is missing', async () => {
  const [hers, theirs] = [await chatOf(ana), await chatOf(sara)];
  const file = await hers.sendFile();
  await until(file, {uses: 1});
  const copy = await theirs.files.copy(file, () => {});
  await theirs.files.upload(copy, null, () => {});
  await Promise.all([file, copy].map(theirs.files.forget));
  await hers.phone.stop();

  await world.context.db.doc(`users/${ana.id}`).update({deletedAt: START});
  world.clock.now += 31 * DAY;
  await purgeAccounts.run(world.context);
  expect([await stored(file), await chunksStored()]).toEqual([undefined, 3]);

  const {entries, missing} = annexesOf(theirs.files, [file, copy, copy], {
    folder: 'files',
    missingList: 'missing.txt',
    online: true,
    onProgress() {},
  });
  const archive = unzipSync(await bytesOf(zipOf(entries, START)));
  const [kept, list] = Object.values(archive).map(bytes => Buffer.from(bytes));
  expect(Object.keys(archive)).toEqual([
    `files/${annexNameOf(copy)}`,
    'files/missing.txt',
  ]);
  expect(kept.equals(PDF)).toBe(true);
  expect([`${list}`, missing]).toEqual([
    `${annexNameOf(file)}\n`,
    [annexNameOf(file)],
  ]);
  expect(theirs.phone.services.fileStorage.texts.size).toBe(0);
});

test('files count toward their sender’s allowance', async () => {
  const {db, now} = world.context;
  const changedAt = new Date(now());
  await db.doc('files/all').set({ownerId: ana.id, size: 2e9, changedAt});
  await measureStorage.run(world.context);

  expect((await world.read(`users/${ana.id}`)).storageFull).toBe(true);
});

test('the sweep deletes the largest file, in several writes', async () => {
  const file = world.context.db.doc('files/largest');
  const batch = world.context.db.batch();
  for (let index = 0; index < 81; index++) {
    batch.set(file.collection('fileChunks').doc(`${index}`), {sealed: 'A'});
  }
  await batch.set(file, {chunks: 81, uses: 0, changedAt: new Date()}).commit();
  await sweepIn(2 * DAY);

  expect([await world.list('files'), await chunksStored()]).toEqual([[], 0]);
});
