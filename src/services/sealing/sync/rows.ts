import {createMutex} from '../../core/mutex';

export const COPY_FOLDER = 'copy';

/** Null when there is no such row. */
export type StoredRow<Item> = Item[] | 'damaged' | null;

interface RowStorage {
  readRow<Item>(name: string): Promise<StoredRow<Item>>;
  writeRow(name: string, items: object[]): Promise<void>;
  remove(name: string): Promise<void>;
  namesIn(folder: string): Promise<string[]>;
}

const pathOf = (name: string) => `${COPY_FOLDER}/${name}`;

/**
 * The rows that hold the phone's copy. With no key or no room, writes wait in memory and in order,
 * so the app works meanwhile and the disk never holds a cursor without what came before it.
 */
export function openRows(storage: RowStorage) {
  const runExclusive = createMutex();
  let unwritten: {path: string; items: object[]}[] = [];
  /** Listed once, because the device can only list everything that it holds. */
  let onDisk: Set<string> | undefined;

  const flush = () =>
    runExclusive(async () => {
      for (let row = unwritten[0]; row; row = unwritten[0]) {
        onDisk?.add(row.path);
        await storage.writeRow(row.path, row.items);
        unwritten.shift();
      }
    }).catch(() => {});

  async function removePath(path: string) {
    unwritten = unwritten.filter(row => row.path !== path);
    await storage.remove(path);
    onDisk?.delete(path);
  }

  return {
    flush,

    async read<Item>(name: string): Promise<StoredRow<Item>> {
      const waiting = unwritten.filter(row => row.path === pathOf(name)).pop();
      return waiting
        ? (waiting.items as Item[])
        : storage.readRow<Item>(pathOf(name));
    },

    write(name: string, items: object[]) {
      unwritten.push({path: pathOf(name), items});
      return flush();
    },

    remove: (name: string) => runExclusive(() => removePath(pathOf(name))),

    /** Outer rows go first, so a kill leaves none that vouches for what is gone. */
    removeFolder: (folder: string, except: string[] = []) =>
      runExclusive(async () => {
        onDisk ??= new Set(await storage.namesIn(COPY_FOLDER));
        const [inside, kept] = [
          pathOf(`${folder}/`),
          new Set(except.map(pathOf)),
        ];
        const paths = [...onDisk, ...unwritten.map(row => row.path)]
          .filter(path => path.startsWith(inside) && !kept.has(path))
          .sort((a, b) => a.split('/').length - b.split('/').length);
        for (const path of paths) {
          await removePath(path);
        }
      }),
  };
}

export type Rows = ReturnType<typeof openRows>;
