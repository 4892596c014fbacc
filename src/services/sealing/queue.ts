import {v4 as uuid} from 'uuid';
import {withoutWithdrawn, type Change} from '../../../domain/sealing/changes';
import {nameOf, type SealedList} from '../../../domain/sealing/lists';
import {MINUTE, SECOND} from '../../../domain/core/time';
import {observable} from '../core/observable';
import {createMutex} from '../core/mutex';
import type {SealedStorage} from './sealedStorage';

type Queued = Change & {order: number};

type NewChange = Pick<Change, 'list' | 'at' | 'content'> &
  Partial<Pick<Change, 'itemId' | 'base'>>;

/** It throws when the change is worth trying again. Its last step before writing is `throwIfWithdrawn`. */
type Deliver = (
  change: Change,
  throwIfWithdrawn: () => void,
) => Promise<'sent' | 'refused'>;

const FIRST_RETRY = 2 * SECOND;

/** The one offline queue. A change is on the device before `add` returns, and leaves only once the server has it. */
export function openQueue(storage: SealedStorage, deliver: Deliver) {
  const changes = observable<Queued[]>([]);
  const editing = createMutex();
  const sending = createMutex();
  let running = false;
  let wait = FIRST_RETRY;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const find = (id: string | null) =>
    changes.get().find(change => change.id === id);
  const without = (id: string) =>
    changes.get().filter(change => change.id !== id);
  const write = (change: Queued) => storage.write(`queue/${change.id}`, change);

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
          return emptied ? write(emptied) : storage.remove(`queue/${id}`);
        }),
    );
  }

  async function put(change: Queued) {
    await write(change);
    await show([...without(change.id), change]);
  }

  async function discard(id: string) {
    await storage.remove(`queue/${id}`);
    changes.set(without(id));
  }

  const discardWhere = (test: (change: Change) => boolean) =>
    editing(() =>
      Promise.all(
        changes
          .get()
          .filter(test)
          .map(({id}) => discard(id)),
      ),
    );

  const load = () =>
    editing(async () => {
      const names = await storage.namesIn('queue');
      const stored = await Promise.all(
        names.map(name => storage.read<Queued>(name)),
      );
      await show(stored.filter(change => change !== null));
    });

  async function send(change: Queued) {
    const isWithdrawn = () => find(change.id) !== change;
    const outcome = await deliver(change, () => {
      if (isWithdrawn()) {
        throw new Error('Withdrawn on its way');
      }
    });
    await editing(async () => {
      if (outcome === 'sent') {
        await discard(change.id);
      } else if (!isWithdrawn()) {
        await put({...change, refused: true});
      }
    });
  }

  const flush = (): Promise<void> =>
    sending(async () => {
      clearTimeout(timer);
      // A list waits behind its own undelivered change, and behind no other list's.
      const stalled = new Set<string>();
      for (const {id} of changes.get()) {
        // As it is now, after the wait for those before it.
        const change = find(id);
        if (
          running &&
          change &&
          !change.refused &&
          !stalled.has(nameOf(change.list))
        ) {
          try {
            await send(change);
            wait = FIRST_RETRY;
          } catch {
            stalled.add(nameOf(change.list));
          }
        }
      }
      if (running && stalled.size > 0) {
        timer = setTimeout(flush, wait);
        wait = Math.min(2 * wait, MINUTE);
      }
    });

  return {
    changes,
    load,

    add: ({itemId, base = null, ...rest}: NewChange) =>
      editing(async () => {
        const id = uuid();
        const before = find(base);
        await put({
          ...rest,
          id,
          itemId: before?.itemId ?? itemId ?? id,
          copyId: before?.copyId ?? id,
          base: before?.refused ? before.base : base,
          order: Math.max(0, ...changes.get().map(({order}) => order)) + 1,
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
          await put({...change, refused: false});
          flush();
        }
      }),

    discard,
    discardWhere,

    /** Waits for the change that is on its way, so that none arrives afterwards. */
    discardList: (list: SealedList) =>
      sending(() =>
        discardWhere(change => nameOf(change.list) === nameOf(list)),
      ),

    /** It runs while there is a connection and a key to seal with. */
    setRunning(next: boolean): Promise<void> {
      running = next;
      wait = FIRST_RETRY;
      return flush();
    },
  };
}
