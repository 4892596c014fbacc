import {peopleIn} from './people';

const withMethods = (db, methods) =>
  new Proxy(db, {
    get: (real, name) =>
      Object.hasOwn(methods, name)
        ? methods[name]
        : typeof real[name] === 'function'
          ? real[name].bind(real)
          : real[name],
  });

/** A database whose batches pass through `alter` first. Every write that moves money or time is a batch. */
export const withBatches = (db, alter) =>
  withMethods(db, {batch: () => alter(db.batch())});

/** A database that hands each batch's commit, and each transaction, to `around` to run. */
export const aroundWrites = (db, around) =>
  withMethods(
    withBatches(db, batch => {
      const commit = batch.commit.bind(batch);
      return Object.assign(batch, {commit: () => around(commit)});
    }),
    {runTransaction: work => around(() => db.runTransaction(work))},
  );

/** The same world, except that its first write is held back until `rival` has run to its end. */
export function overtakenBy(world, rival) {
  let overtaking;
  const db = aroundWrites(world.context.db, write =>
    (overtaking ??= rival()).then(write),
  );
  return {...world, ...peopleIn({...world.context, db})};
}
