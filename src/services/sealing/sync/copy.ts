import type {Position} from '../../../../domain/core/order';
import {createMutex} from '../../core/mutex';
import {observable} from '../../core/observable';
import {openPagedList} from './pagedList';
import type {Rows} from './rows';

/** The name of a copy's list, where it has only one. */
export const ONLY_LIST = 'all';

/** How far a copy has followed the server. Without it, nothing is known to be complete. */
interface SyncProgress {
  /** The copy has every change up to this server time. */
  cursor: number;
  /** The server time of the latest change that was seen, and when this phone saw it. */
  latest: number;
  seenAt: number;
  /** The history is complete back to here, or whole when this is null. */
  reached: Position | null;
}

interface CopyRules<Item> {
  folder: string;
  listOf?(item: Item): string;
  /** Whether the copy may hold this item at another position. Ruling it out saves a search. */
  mayHaveMoved?(item: Item): boolean;
  isDeletion?(item: Item): boolean;
  onDamage?(): void;
}

/** Null when the copy was erased or damaged, or an update of it failed halfway. */
type Listener<Item> = (changed: Item[] | null) => unknown;

/** The phone's copy of some documents, as one or more lists. */
export function openCopy<Item extends Position>(
  rows: Rows,
  {
    folder,
    listOf = () => ONLY_LIST,
    mayHaveMoved = () => false,
    isDeletion = () => false,
    onDamage,
  }: CopyRules<Item>,
) {
  const progressRow = `${folder}/progress`;
  const runExclusive = createMutex();
  const lists = new Map<string, ReturnType<typeof openPagedList<Item>>>();
  const listeners = new Set<Listener<Item>>();
  /** So that an answer which was already on its way cannot bring an item back. */
  const deletions = new Map<string, Item>();
  let progress: SyncProgress | undefined;
  /** Counts the times that the copy lost its progress. */
  const restarts = observable(0);

  const tell = (changed: Item[] | null) =>
    Promise.all([...listeners].map(listener => listener(changed)));

  async function readProgress() {
    const row = progress ? null : await rows.read<SyncProgress>(progressRow);
    return (progress ??= Array.isArray(row) ? row[0] : undefined);
  }

  async function forgetProgress() {
    restarts.set(restarts.get() + 1);
    progress = undefined;
    await rows.remove(progressRow);
  }

  function listNamed(name: string) {
    const list =
      lists.get(name) ??
      openPagedList<Item>(rows, `${folder}/${name}`, async () => {
        await forgetProgress();
        tell(null);
        onDamage?.();
      });
    lists.set(name, list);
    return list;
  }

  async function update(
    items: Item[],
    keepsHeld: (held: Item, item: Item) => boolean,
  ) {
    function choose(item: Item, held: Item | undefined) {
      const known = held ?? deletions.get(item.id);
      if (known && keepsHeld(known, item)) {
        return held;
      }
      if (isDeletion(item)) {
        deletions.set(item.id, item);
        return undefined;
      }
      deletions.delete(item.id);
      return item;
    }
    const changed: Item[] = [];
    for (const name of new Set(items.map(listOf))) {
      const own = items.filter(item => listOf(item) === name);
      changed.push(
        ...(await listNamed(name).update(own, mayHaveMoved, choose)),
      );
    }
    return changed;
  }

  /** Its writes fail once the copy has been erased or damaged, since what they rest on is then gone. */
  function writer() {
    const began = restarts.get();
    const write = (task: () => Promise<Item[]>) =>
      runExclusive(async () => {
        if (began !== restarts.get()) {
          throw new Error('The copy has started again');
        }
        return task().catch(failure => {
          tell(null);
          throw failure;
        });
      }).then(tell);

    return {
      /** Resolves once every view shows the items. */
      put: (
        items: Item[],
        keepsHeld: (held: Item, item: Item) => boolean = () => false,
      ) => write(() => update(items, keepsHeld)),

      advance: (change: (before: SyncProgress) => Partial<SyncProgress>) =>
        write(async () => {
          const before = await readProgress();
          const from = before ?? {
            cursor: 0,
            latest: 0,
            seenAt: 0,
            reached: null,
          };
          const next = {...from, ...change(from)};
          if (JSON.stringify(next) !== JSON.stringify(before)) {
            await rows.write(progressRow, [(progress = next)]);
          }
          return [];
        }),
    };
  }

  async function clear() {
    await forgetProgress();
    lists.clear();
    await rows.removeFolder(folder);
  }

  return {
    listOf,
    isDeletion,
    restarts,
    writer,
    progress: () => runExclusive(readProgress),

    find: (list: string, id: string) =>
      runExclusive(() => listNamed(list).find(id)),

    read: (list: string, count: number, after?: Position) =>
      runExclusive(async () => ({
        items: await listNamed(list).read(count, after),
        progress: await readProgress(),
      })),

    erase: () => runExclusive(clear).finally(() => tell(null)),

    /** Replaces all that it holds, with no empty list shown in between. */
    startWith: (items: Item[], first: SyncProgress) =>
      runExclusive(async () => {
        await clear();
        await update(items, () => true);
        await rows.write(progressRow, [(progress = first)]);
      }).finally(() => tell(null)),

    watch(listener: Listener<Item>): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export type Copy<Item extends Position> = ReturnType<typeof openCopy<Item>>;
