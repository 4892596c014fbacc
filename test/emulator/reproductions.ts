import {setTimeout as sleep} from 'node:timers/promises';
import {SECOND} from '../../domain/core/time';

const range = length => [...Array(length).keys()];

async function medianCommit(db) {
  const times = [];
  for (const n of range(21)) {
    const start = performance.now();
    await db.doc('items/0').set({n});
    times.push(performance.now() - start);
  }
  return Math.round(times.sort((a, b) => a - b)[10]);
}

async function deadListeners({db, openPage}) {
  const batch = db.batch();
  range(200).forEach(n => batch.set(db.doc(`items/${n}`), {n}));
  await batch.commit();
  const before = await medianCommit(db);

  const page = await openPage();
  await page.ask('listenToQueries', 300);
  await page.close();
  const dead = await medianCommit(db);
  await page.removeListeners();
  const removed = await medianCommit(db);

  return {
    seen: dead > 3 * Math.max(before, removed),
    detail: `a commit took ${before} ms at first, ${dead} ms after a page with 300 listeners closed, and ${removed} ms once they were removed`,
  };
}

async function stillUnheard(page, wanted) {
  const end = Date.now() + 10 * SECOND;
  while ((await page.ask('unheard', wanted)) > 0 && Date.now() < end) {
    await sleep(20);
  }
  return page.ask('unheard', wanted);
}

/** Writes documents while their listeners start. A reconnect brings a missed commit, and never a dropped document. */
const race =
  ({existing, isFault}) =>
  async ({db, openPage, seconds}) => {
    const page = await openPage();
    const end = Date.now() + seconds * SECOND;
    let writes = 0;
    let seen = false;
    while (!seen && Date.now() < end) {
      const paths = range(10).map(() => `items/${writes++}`);
      if (existing) {
        await Promise.all(paths.map(path => db.doc(path).set({n: 0})));
      }
      await Promise.all([
        page.ask('listenTo', paths),
        ...paths.map(path =>
          sleep(Math.random() * 50).then(() => db.doc(path).set({n: 1})),
        ),
      ]);
      const missed = await stillUnheard(page, {paths, n: 1});
      if (missed > 0) {
        await page.ask('reconnect');
        const dropped = await stillUnheard(page, {paths, n: 1});
        seen = isFault({missed, dropped});
      }
      await page.ask('stop');
    }
    await page.close();
    return {seen, detail: `in ${writes} writes`};
  };

export const reproductions = {
  deadListeners,
  missedCommit: race({
    existing: true,
    isFault: ({missed, dropped}) => dropped < missed,
  }),
  lateDocument: race({existing: false, isFault: ({dropped}) => dropped > 0}),
};
