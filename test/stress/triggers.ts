import {triggers} from '../../functions/src/areas';
import {withBatches} from '../support/interleave';
import {any, atOnce} from './picks';

const triggersOf = name =>
  triggers.filter(({collection}) => collection === name);

/** Notes in `events` each watched document that a batch has written, with a mark of that write. */
export const recordEvents = (context, events) => ({
  ...context,
  db: withBatches(context.db, batch => {
    const written = [];
    for (const method of ['create', 'set', 'update', 'delete']) {
      const write = batch[method].bind(batch);
      batch[method] = (document, ...rest) => {
        written.push(document);
        return write(document, ...rest);
      };
    }
    const commit = batch.commit.bind(batch);
    batch.commit = async () => {
      const results = await commit();
      written
        .filter(({parent}) => triggersOf(parent.id).length > 0)
        .forEach(({path}) => events.set(path, results));
      return results;
    };
    return batch;
  }),
});

function fire({context}, path) {
  const [name, id] = path.split('/');
  return atOnce(...triggersOf(name).map(({run}) => run(context, id)));
}

/** An event stays until its triggers have finished with its latest write, and now and then comes again anyway. */
async function deliver({world, scene: {events}}, path, comesAgain = false) {
  const write = events.get(path);
  await fire(world, path);
  if (!comesAgain && events.get(path) === write) {
    events.delete(path);
  }
}

export async function deliverAll(stage) {
  const {world, scene} = stage;
  // The audit log is written in transactions, which leave no event here.
  for (const {path} of await world.context.db
    .collection('auditLog')
    .listDocuments()) {
    await fire(world, path);
  }
  while (scene.events.size > 0) {
    const newest = [...scene.events.keys()].slice(-8);
    await atOnce(...newest.map(path => deliver(stage, path)));
  }
}

export const TRIGGERS = {
  triggers: [
    16,
    (stage, {picks}) => {
      const waiting = [...stage.scene.events.keys()];
      return atOnce(
        ...picks
          .slice(0, waiting.length)
          .map(pick => deliver(stage, any(waiting, pick), pick % 5 === 0)),
      );
    },
  ],
};

/** In whatever order they ran, the triggers have left threads and notices true. */
export function* checkTriggers({bookings, threads, notifications}) {
  for (const {id, sessionsCompleted, nextSessionAt} of threads) {
    const startsOf = wanted =>
      bookings
        .filter(
          ({therapistId, patientId, status}) =>
            id === `${therapistId}_${patientId}` && status === wanted,
        )
        .map(({startAt}) => startAt);
    if (
      sessionsCompleted !== startsOf('completed').length ||
      (nextSessionAt ?? Infinity) !== Math.min(...startsOf('confirmed'))
    ) {
      yield `Thread ${id} is behind its sessions`;
    }
  }
  for (const {id, status, patientId, proposal} of bookings) {
    const proposed = notifications.filter(
      ({kind, userId, params}) =>
        kind === 'timeProposed' &&
        userId === patientId &&
        params.bookingId === id,
    );
    if (proposed.length > 1) {
      yield `Booking ${id} has ${proposed.length} notices of a proposed time`;
    }
    const offered =
      status === 'confirmed' && !proposal?.withdrawn && proposal?.startAt;
    if (
      proposed.some(({read, params}) => !read && params.startAt !== offered)
    ) {
      yield `Booking ${id} has an unread notice of a time that is not on offer`;
    }
  }
}
