import {v4 as uuid} from 'uuid';
import {fileIn} from '../../../domain/core/files/file';
import {withoutWithdrawn, type Change} from '../../../domain/sealing/changes';
import {
  sealedCollection,
  sealedNames,
  type SealedName,
} from '../../../domain/sealing/collections';
import {nameOf, type SealedList} from '../../../domain/sealing/lists';
import {serverNow} from '../core/clock';
import {createMutex} from '../core/mutex';
import {observable} from '../core/observable';
import {createWorker} from '../core/worker';
import type {SealedStorage} from './sealedStorage';

type Queued = Change & {order: number};

type NewChange = Pick<Change, 'list' | 'at' | 'content'> &
  Partial<Pick<Change, 'id' | 'itemId' | 'base'>>;

/** `editedAs` is the revision of another phone's that a deletion found in its way. */
export type SendResult = 'sent' | 'refused' | {editedAs: string | null};

/** It throws when the change is worth trying again. Its last step before writing is `throwIfWithdrawn`. */
type Deliver = (
  change: Change,
  throwIfWithdrawn: () => void,
) => Promise<SendResult>;

/** Each lane sends by itself, so a slow change holds up no other kind, and a file no text. */
type Lane = SealedName | 'files';

const laneOf = ({list, content}: Change): Lane =>
  fileIn(content) ? 'files' : list.collection;

const rowOf = (id: string) => `queue/${id}`;

/** An earlier version may have queued content in a shape that its collection has since outgrown. */
function inPresentShape(change: Queued): Queued {
  const {schema} = sealedCollection(change.list.collection);
  const {data = change.content} = schema.safeParse(change.content);
  return {...change, content: data};
}

/** The one offline queue. A change is on the device before `add` returns, and leaves only once the server has it. */
export function openQueue(storage: SealedStorage, deliver: Deliver) {
  const changes = observable<Queued[]>([]);
  /** The rows that are there and cannot be read. */
  const unreadable = observable<string[]>([]);
  const editing = createMutex();
  const onTheirWay = new Map<
    Lane,
    {change: Change; delivery: Promise<unknown>}
  >();
  let running = false;

  const find = (id: string | null) =>
    changes.get().find(change => change.id === id);
  const without = (id: string) =>
    changes.get().filter(change => change.id !== id);
  const write = (change: Queued) => storage.write(rowOf(change.id), change);

  /** A withdrawn change leaves the queue at once, and the disk after that. */
  async function show(all: Queued[]) {
    const left = withoutWithdrawn(all.sort((a, b) => a.order - b.order));
    const untouched = new Set(left);
    changes.set(left);
    await Promise.all(
      all
        .filter(change => !untouched.has(change))
        .map(({id}) => {
          const emptied = find(id);
          return emptied ? write(emptied) : storage.remove(rowOf(id));
        }),
    );
  }

  async function put(change: Queued) {
    await write(change);
    await show([...without(change.id), change]);
  }

  async function discard(id: string) {
    await storage.remove(rowOf(id));
    changes.set(without(id));
  }

  const discardWhere = (test: (change: Change) => unknown) =>
    editing(() =>
      Promise.all(
        changes
          .get()
          .filter(test)
          .map(({id}) => discard(id)),
      ),
    );

  async function send(change: Queued) {
    const isWithdrawn = () => find(change.id) !== change;
    const delivery = deliver(change, () => {
      if (isWithdrawn()) {
        throw new Error('Withdrawn on its way');
      }
    });
    onTheirWay.set(laneOf(change), {change, delivery});
    const outcome = await delivery;
    await editing(async () => {
      const next =
        outcome === 'refused' &&
        changes.get().find(({base}) => base === change.id);
      if (next) {
        // It was made from the refused change, and so takes its place.
        await put({...next, base: change.base});
      }
      if (outcome === 'sent' || next) {
        await discard(change.id);
      } else if (!isWithdrawn()) {
        await put({
          ...change,
          refused: true,
          ...(outcome !== 'refused' && {
            outdated: true,
            base: outcome.editedAs,
          }),
        });
      }
    });
  }

  /** An edit can change an item's lane, and must still follow the change that it was made from or withdrew. */
  function waitsForOtherLane(change: Change) {
    const before = find(change.base);
    return (
      (before && !before.refused && laneOf(before) !== laneOf(change)) ||
      [...onTheirWay.values()].some(sent => sent.change.id === change.id)
    );
  }

  async function sendAllOf(lane: Lane) {
    // A list waits behind its own undelivered change, and behind no other list's.
    const stalled = new Set<string>();
    const waiting = new Set<string | null>();
    for (const {id, list} of changes
      .get()
      .filter(one => laneOf(one) === lane)) {
      // As it is now, after the wait for those before it.
      const change = running && find(id);
      if (!change || change.refused || stalled.has(nameOf(list))) {
        continue;
      }
      if (
        laneOf(change) !== lane ||
        waiting.has(change.base) ||
        waitsForOtherLane(change)
      ) {
        waiting.add(id);
        continue;
      }
      await send(change).catch(() => stalled.add(nameOf(list)));
      onTheirWay.delete(lane);
      changes
        .get()
        .filter(next => [next.id, next.base].includes(id))
        .filter(next => laneOf(next) !== lane)
        .forEach(next => senders.get(laneOf(next))?.());
    }
    if (running && stalled.size > 0) {
      throw new Error('Some changes are still to be sent');
    }
  }

  const senders = new Map<Lane, () => Promise<void>>(
    [...sealedNames(), 'files' as const].map(lane => [
      lane,
      createWorker(() => sendAllOf(lane)),
    ]),
  );
  const flush = () =>
    Promise.all([...senders.values()].map(sendAll => sendAll()));

  return {
    changes,
    unreadable,

    /** Safe to repeat: it reads the rows that it does not have yet. */
    load: () =>
      editing(async () => {
        const known = new Set(changes.get().map(({id}) => rowOf(id)));
        const names = (await storage.namesIn('queue')).filter(
          name => !known.has(name),
        );
        const found = await Promise.all(
          names.map(name => storage.read<Queued>(name).catch(() => null)),
        );
        unreadable.set(names.filter((_, at) => !found[at]));
        await show([
          ...changes.get(),
          ...found.filter(row => row !== null).map(inPresentShape),
        ]);
        flush();
      }),

    /** Adding the same `id` again does nothing, also once that change has been sent. */
    add: ({id = uuid(), itemId = id, base = null, ...rest}: NewChange) =>
      editing(async () => {
        if (find(id)) {
          return;
        }
        const before = find(base);
        const orders = changes.get().map(({order}) => order + 1);
        await put({
          ...rest,
          id,
          itemId: before?.itemId ?? itemId,
          copyId: before?.copyId ?? id,
          base: before?.refused ? before.base : base,
          ownOnly: rest.content === null && before && before.itemId !== itemId,
          // By the clock too, so that it follows a row which could not be read.
          order: Math.max(serverNow(), ...orders.slice(-1)),
        });
        if (before?.refused) {
          await discard(before.id);
        }
        flush();
      }),

    retry: (id: string) =>
      editing(async () => {
        const change = find(id);
        if (change) {
          await put({...change, refused: false, outdated: false});
          flush();
        }
      }),

    discard,
    discardWhere,

    discardUnreadable: () =>
      editing(async () => {
        await Promise.all(unreadable.get().map(storage.remove));
        unreadable.set([]);
      }),

    /** Waits for the change that is on its way, so that none arrives afterwards. */
    async discardList(list: SealedList) {
      await discardWhere(change => nameOf(change.list) === nameOf(list));
      await Promise.allSettled(
        [...onTheirWay.values()]
          .filter(({change}) => change.list.collection === list.collection)
          .map(({delivery}) => delivery),
      );
    },

    /** It runs while there is a connection and a key to seal with. */
    setRunning(next: boolean) {
      running = next;
      return flush();
    },
  };
}
