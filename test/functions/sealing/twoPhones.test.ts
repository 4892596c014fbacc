import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {sampleKeyOf} from '../../../dev/samples/keys';
import {JOURNAL} from '../../../domain/sealing/lists';
import {openItem, storedItemOf} from '../../../domain/sealing/storedItem';
import {eventually, phonesIn} from '../../support/nodePhone';
import {entryOf, startSyncing} from '../../support/syncing';
import {worldPerTest} from '../../support/world';

const world = worldPerTest();
const newPhone = phonesIn(world);

/** Three of these fill a page, so that pages split and empty. */
const PADDING = ' '.repeat(7000);
const ACTIONS = {
  add: 4,
  edit: 4,
  delete: 2,
  kill: 2,
  failReads: 1,
  drop: 2,
  reconnect: 3,
  restart: 1,
};
const steps = fc.array(
  fc.record({
    action: fc.oneof(
      ...Object.entries(ACTIONS).map(([action, weight]) => ({
        arbitrary: fc.constant(action),
        weight,
      })),
    ),
    which: fc.nat(1),
    pick: fc.nat(99),
    pause: fc.nat(40),
  }),
  {minLength: 60, maxLength: 60},
);

/** One run of the app, on a disk whose reads can fail and on which it can die in mid-write. */
async function launch(phone, user, offline = false) {
  const {stored} = phone;
  const run = {phone, writesLeft: Infinity, failingReads: 0};
  const death = new Promise(die => (run.die = die));
  const read = get => async key => {
    if (run.failingReads-- > 0) {
      throw new Error('The disk is busy');
    }
    return get(key);
  };
  const write =
    change =>
    async (...row) => {
      if (run.writesLeft-- > 0) {
        return change(...row);
      }
      run.die();
      return new Promise(() => {});
    };
  phone.services.storage = {
    getItem: read(key => stored.get(key) ?? null),
    getAllKeys: read(() => [...stored.keys()]),
    setItem: write((key, value) => stored.set(key, value)),
    removeItem: write(key => stored.delete(key)),
  };
  await startSyncing(phone, user, {offline});
  const journal = phone.show(JOURNAL);
  await Promise.all([journal.refresh(), phone.vault.queue.load()]);

  return Object.assign(run, {
    journal,
    /** Says whether the change reached the disk. */
    async save(content, item, at) {
      const id = randomUUID();
      const saving = journal.save(content, item, {id, at}).then(() => true);
      const onDisk = () => stored.has(`sealed.v1/${user.id}/queue/${id}`);
      return Promise.race([saving, death.then(onDisk)]);
    },
    relaunch(isOffline = !phone.isOnline) {
      run.writesLeft = 0;
      return launch(phone, user, isOffline);
    },
  });
}

async function onServer({id}) {
  const entries = world.context.db.collection('journalEntries');
  const {docs} = await entries.orderBy('at', 'desc').get();
  return docs.map(entry =>
    openItem(
      [sampleKeyOf(id)],
      JOURNAL,
      storedItemOf('journalEntries', {...entry.data(), id: entry.id}),
    ),
  );
}

const wordOf = item => item?.content.text.trim();
const summaryOf = items =>
  items.map(item => [item.id, item.state, wordOf(item)]);

test.each([1, 2, 3])(
  'two phones end equal to the server and lose nothing, through edits, deletions, kills, failed reads and dropped connections (seed %i)',
  async seed => {
    const ana = await world.patient();
    const runs = [await launch(newPhone(), ana), await launch(newPhone(), ana)];
    /** Every text that was saved, and that nobody who saw it has replaced or deleted. */
    const standing = new Set();
    const [plan] = fc.sample(steps, {seed, numRuns: 1, unbiased: true});

    for (const [turn, {action, which, pick, pause}] of plan.entries()) {
      if (action === 'restart' || runs[which].writesLeft < 0) {
        runs[which] = await runs[which].relaunch();
      }
      const run = runs[which];
      const shown = run.journal.items();
      const item = action === 'add' ? undefined : shown[pick % shown.length];
      if (action === 'add' || action === 'edit') {
        if (await run.save(entryOf(`w${turn}${PADDING}`), item, pick)) {
          standing.add(`w${turn}`).delete(wordOf(item));
        }
      } else if (action === 'delete' && item) {
        if (await run.save(null, item, item.at)) {
          standing.delete(wordOf(item));
        }
      } else if (action === 'kill') {
        run.writesLeft = pick % 8;
      } else if (action === 'failReads') {
        run.failingReads = 1 + (pick % 2);
      } else if (action === 'drop' || action === 'reconnect') {
        await run.phone.setOnline(action === 'reconnect');
      }
      await sleep(pause);
    }

    for (const [which, run] of runs.entries()) {
      runs[which] = run.writesLeft < 0 ? await run.relaunch() : run;
      Object.assign(runs[which], {writesLeft: Infinity, failingReads: 0});
      await runs[which].phone.setOnline(true);
    }
    await eventually(async () => {
      for (const {phone} of runs) {
        // Whoever is told that the other phone edited what they deleted keeps it.
        await phone.vault.queue.discardWhere(({outdated}) => outdated);
        // By id, since printing their texts at every try would starve the queue.
        expect(phone.vault.queue.changes.get().map(({id}) => id)).toEqual([]);
      }
      const stored = await onServer(ana);
      expect(stored.map(wordOf).sort()).toEqual([...standing].sort());
      for (const {journal} of runs) {
        expect(summaryOf(journal.items())).toEqual(summaryOf(stored));
        expect(journal.isWhole()).toBe(true);
      }
    });

    for (const run of runs) {
      const {journal} = await run.relaunch(true);
      expect(summaryOf(journal.items())).toEqual(
        summaryOf(await onServer(ana)),
      );
    }
  },
);
