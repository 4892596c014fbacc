import {newestFirst, type Position} from '../../../../domain/core/order';
import type {Rows} from './rows';

/** In characters of JSON. Only a single item makes a larger page. */
const PAGE_SIZE = 32_000;

/** A page, with the oldest position that belongs in it. The last page also takes all that is older. */
type Page = Position & {number: number};

interface Whereabouts {
  at?: number;
  orAnywhere: boolean;
}

interface Edit<Item> {
  from: Item | undefined;
  to: Item | undefined;
}

function inPages<Item>(items: Item[]): Item[][] {
  if (items.length <= 1 || JSON.stringify(items).length <= PAGE_SIZE) {
    return items.length > 0 ? [items] : [];
  }
  const half = Math.ceil(items.length / 2);
  return [...inPages(items.slice(0, half)), ...inPages(items.slice(half))];
}

const pageFor = (pages: Page[], position: Position) =>
  pages.find(page => newestFirst(position, page) <= 0) ??
  pages[pages.length - 1];

/**
 * A list on the phone, newest first: small pages, and an index of where each one ends. A change
 * rewrites one page. Its caller runs one operation at a time.
 */
export function openPagedList<Item extends Position>(
  rows: Rows,
  folder: string,
  onDamage: () => Promise<void>,
) {
  const indexRow = `${folder}/index`;
  const rowOf = ({number}: Page) => `${folder}/pages/${number}`;
  /** Where each item is, of the pages that were `seen` since the app started. */
  const times = new Map<string, number>();
  const seen = new Set<Page>();
  let index: Page[] | null = null;

  async function readRow<Value>(name: string): Promise<Value[] | null> {
    const row = await rows.read<Value>(name);
    if (row === 'damaged' || (!row && name !== indexRow)) {
      await onDamage();
      await rows.write(name, []);
      return [];
    }
    return row;
  }

  const readIndex = async () => (index ??= await readRow(indexRow)) ?? [];

  function note(page: Page, items: Item[]) {
    seen.add(page);
    items.forEach(({id, at}) => times.set(id, at));
    return items;
  }

  /** For one operation, which then reads each page once. */
  function pageReader() {
    const read = new Map<Page, Item[]>();
    return async (page: Page | undefined) => {
      if (page && !read.has(page)) {
        read.set(page, note(page, (await readRow<Item>(rowOf(page))) ?? []));
      }
      return (page && read.get(page)) ?? [];
    };
  }
  type PageReader = ReturnType<typeof pageReader>;

  /** A page that splits or empties is replaced by writing the index, so a kill leaves one version or the other. */
  async function writePage(page: Page | undefined, items: Item[]) {
    const parts = inPages(items.sort(newestFirst));
    if (page && parts.length === 1) {
      return rows.write(rowOf(page), note(page, items));
    }
    const before = await readIndex();
    let number = Math.max(0, ...before.map(other => other.number));
    const added: Page[] = [];
    for (const part of parts) {
      const {id, at} = part[part.length - 1] as Item;
      const next = {id, at, number: ++number};
      added.push(next);
      await rows.write(rowOf(next), note(next, part));
    }
    index = [...before.filter(other => other !== page), ...added];
    await rows.write(indexRow, index.sort(newestFirst));
    await rows.removeFolder(`${folder}/pages`, index.map(rowOf));
  }

  async function find(readPage: PageReader, id: string, where: Whereabouts) {
    const pages = await readIndex();
    if (where.at !== undefined) {
      await readPage(pageFor(pages, {id, at: where.at}));
    }
    for (const page of where.orAnywhere ? pages : []) {
      if (!times.has(id) && !seen.has(page)) {
        await pageReader()(page);
      }
    }
    const at = times.get(id);
    const page = at === undefined ? undefined : pageFor(pages, {id, at});
    return (await readPage(page)).find(item => item.id === id);
  }

  async function write(readPage: PageReader, edits: Edit<Item>[]) {
    const before = await readIndex();
    const pageOf = (item?: Item) => item && pageFor(before, item);
    const leaving = edits.flatMap(({from, to}) =>
      from && pageOf(from) !== pageOf(to) ? [from] : [],
    );
    const added = edits.flatMap(({to}) => (to ? [to] : []));
    const without = async (page: Page | undefined, items: Item[]) =>
      (await readPage(page)).filter(
        ({id}) => !items.some(item => item.id === id),
      );

    // Removals come first: an item that a kill leaves out is fetched again, but one left twice would stay so.
    for (const page of new Set(leaving.map(pageOf))) {
      await writePage(page, await without(page, leaving));
    }
    const pages = await readIndex();
    for (const page of new Set(added.map(item => pageFor(pages, item)))) {
      await writePage(page, [
        ...(await without(page, [...leaving, ...added])),
        ...added.filter(item => pageFor(pages, item) === page),
      ]);
    }
  }

  return {
    find: (id: string) => find(pageReader(), id, {orAnywhere: true}),

    /** Up to `count` items, from the newest or from the one that follows `after`. */
    async read(count: number, after?: Position): Promise<Item[]> {
      const pages = await readIndex();
      const first = after && pageFor(pages, after);
      const found: Item[] = [];
      for (const page of pages.slice(first ? pages.indexOf(first) : 0)) {
        if (found.length >= count) {
          break;
        }
        const items = await pageReader()(page);
        found.push(
          ...items.filter(item => !after || newestFirst(after, item) < 0),
        );
      }
      return found.slice(0, count);
    },

    /**
     * Lets `choose` decide, for each item and the one held under its id, which stays. It may
     * choose neither. Gives the items that changed the list.
     */
    async update(
      items: Item[],
      mayHaveMoved: (item: Item) => boolean,
      choose: (item: Item, held: Item | undefined) => Item | undefined,
    ): Promise<Item[]> {
      const readPage = pageReader();
      const edits = new Map<Item, Edit<Item>>();
      for (const item of items) {
        const where = {at: item.at, orAnywhere: mayHaveMoved(item)};
        const from = await find(readPage, item.id, where);
        const to = choose(item, from);
        if (JSON.stringify(to) !== JSON.stringify(from)) {
          edits.set(item, {from, to});
        }
      }
      await write(readPage, [...edits.values()]);
      return [...edits.keys()];
    },
  };
}
