import {newestFirst} from '../core/order';
import {sealedCollection} from './collections';
import {nameOf, type SealedList} from './lists';

/** An entry, a note or a message, as a screen sees it. */
export interface Item<Content = unknown> {
  id: string;
  /** Its place in the list, which runs from newest to oldest. */
  at: number;
  authorId: string;
  /** The ids of the latest changes that made it, oldest first. */
  revisions: string[];
  /** Null when no key on this phone opens it. */
  content: Content | null;
  /** `undeleted` is an item that this phone tried to delete after another had edited it. */
  state: 'queued' | 'refused' | 'undeleted' | 'sent';
  /** The item that it is a second version of, because two phones edited that one. */
  copyOf?: string;
  /** The server's time of the write after which it can no longer change. */
  lockedAt?: number;
  /** The key that the server's copy is sealed with, once that copy has been read. */
  keyId?: string;
}

export type OpenedItem<Content> = Item<Content> & {content: Content};

export const isOpened = <Content>(
  item: Item<Content>,
): item is OpenedItem<Content> => item.content !== null;

/** A save or a deletion that waits in the queue. */
export interface Change {
  id: string;
  list: SealedList;
  itemId: string;
  /** Where the text goes if another phone changed the item first. */
  copyId: string;
  /** The revision that was edited, or null for a new item. */
  base: string | null;
  at: number;
  /** Null deletes. */
  content: unknown;
  /** A deletion that only takes back this phone's own edit, and is not meant for another phone's. */
  ownOnly?: boolean;
  refused?: boolean;
  /** It was refused because it would have deleted an edit that its author had not seen. */
  outdated?: boolean;
}

type Revised = Pick<Item, 'id' | 'revisions'>;

/** An item, or the mark that its deletion left. */
type Stored = Revised & Pick<Item, 'lockedAt'> & {deleted?: boolean};

const REVISIONS_KEPT = 50;

export const revisionOf = ({revisions}: Revised): string | null =>
  revisions[revisions.length - 1] ?? null;

/** Whether `item` is `other`, or was made from it. */
export const descendsFrom = (item: Revised, other: Revised): boolean =>
  item.revisions.includes(revisionOf(other) ?? '');

const conflictRuleOf = ({list}: Change) =>
  sealedCollection(list.collection).conflict;

/** The ids under which a change may end up, in order of preference. */
export function placesOf(change: Change): string[] {
  const {itemId, copyId, id} = change;
  switch (conflictRuleOf(change)) {
    case 'keepBoth':
      return [...new Set([itemId, copyId, id])];
    case 'immutable':
      return [id];
    default:
      return [itemId];
  }
}

/**
 * The item that a change writes or deletes. A change replaces only the revision that its author
 * saw, so a replay finds it `done`, and a deletion finds an item that was edited since `outdated`.
 * Nothing replaces a locked item. Where the latest wins, a withdrawal never fails.
 */
export function targetOf(
  change: Change,
  find: (id: string) => Stored | undefined,
): Pick<Item, 'id' | 'revisions' | 'copyOf'> | 'done' | 'outdated' {
  const places = placesOf(change).map(
    (id): Stored => find(id) ?? {id, revisions: [], deleted: true},
  );
  if (places.some(({revisions}) => revisions.includes(change.id))) {
    return 'done';
  }
  const edited = places.find(
    place =>
      !place.deleted &&
      !place.lockedAt &&
      (conflictRuleOf(change) === 'latestWins' ||
        revisionOf(place) === change.base),
  );
  if (!edited && change.content === null) {
    return places[0]?.deleted || change.ownOnly ? 'done' : 'outdated';
  }
  const target = edited ?? places.find(({deleted}) => deleted);
  return target
    ? {
        id: target.id,
        revisions: [...target.revisions, change.id].slice(-REVISIONS_KEPT),
        ...(target.id !== change.itemId && {copyOf: change.itemId}),
      }
    : 'done';
}

/**
 * A queue, oldest first, without the content that a later change in it deletes or, where the latest
 * wins, replaces. The saves before a deletion become deletions too, because any of them may have
 * reached the server with its reply lost.
 */
export function withoutWithdrawn<Queued extends Change>(
  queue: Queued[],
): Queued[] {
  const deleted = new Set<string | null>();
  const replaced = new Set<string>();
  const left: Queued[] = [];
  for (const change of [...queue].reverse()) {
    const {id, list, itemId, base, content, ownOnly} = change;
    if (conflictRuleOf(change) === 'latestWins') {
      const item = `${nameOf(list)}/${itemId}`;
      if (!replaced.has(item)) {
        left.push(change);
      }
      replaced.add(item);
      continue;
    }
    if (content === null || deleted.has(id)) {
      deleted.add(base);
    }
    left.push(
      deleted.has(id) && !ownOnly
        ? {...change, content: null, ownOnly: true, refused: false}
        : change,
    );
  }
  return left.reverse();
}

/** A list as it will be once the server has these changes. A deletion that cannot be done leaves its item, marked. */
export function withChanges(
  items: Item[],
  changes: Change[],
  authorId: string,
): Item[] {
  if (changes.length === 0) {
    return items;
  }
  const byId = new Map(items.map(item => [item.id, item]));
  let newest = items[0]?.at ?? 0;
  for (const change of changes) {
    const {content, refused, outdated} = change;
    const target = targetOf(change, id => byId.get(id));
    if (target === 'done') {
      continue;
    }
    const held = byId.get(target === 'outdated' ? change.itemId : target.id);
    if (target !== 'outdated' && content !== null) {
      const goesLast = conflictRuleOf(change) === 'immutable' && !refused;
      const at = goesLast
        ? (newest = Math.max(change.at, newest + 1))
        : change.at;
      const state = refused ? 'refused' : 'queued';
      byId.set(target.id, {...target, at, content, authorId, state});
    } else if (held && refused) {
      byId.set(held.id, {
        ...held,
        revisions: [...held.revisions, change.id],
        state: outdated ? 'undeleted' : 'refused',
      });
    } else if (target !== 'outdated') {
      byId.delete(target.id);
    }
  }
  return [...byId.values()].sort(newestFirst);
}
