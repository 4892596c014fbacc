import {isShared, nameOf, type SealedList} from './lists';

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
  state: 'queued' | 'refused' | 'sent';
  /** The key that the server's copy is sealed with, once that copy has been read. */
  keyId?: string;
}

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
  refused?: boolean;
}

type Stored = Pick<Item, 'id' | 'revisions'>;

const REVISIONS_KEPT = 50;

export const revisionOf = ({revisions}: Stored): string | null =>
  revisions[revisions.length - 1] ?? null;

/** The ids under which a change may end up, in order of preference. */
export const placesOf = ({list, itemId, copyId, id}: Change): string[] =>
  isShared(list) ? [itemId] : [...new Set([itemId, copyId, id])];

/**
 * The item that a change writes or deletes, or null when there is nothing to
 * do. A change replaces only the revision that its author saw, so replaying it
 * does nothing. For a share the latest change always wins, so that a withdrawal
 * never fails.
 */
export function targetOf(change: Change, stored: Stored[]): Stored | null {
  const ids = placesOf(change);
  const found = stored.filter(({id}) => ids.includes(id));
  if (found.some(({revisions}) => revisions.includes(change.id))) {
    return null;
  }
  const edited = found.find(
    item => isShared(change.list) || revisionOf(item) === change.base,
  );
  if (edited) {
    return {
      id: edited.id,
      revisions: [...edited.revisions, change.id].slice(-REVISIONS_KEPT),
    };
  }
  const free = ids.find(id => !found.some(item => item.id === id));
  return change.content === null || !free
    ? null
    : {id: free, revisions: [change.id]};
}

/**
 * A queue, oldest first, without the content that a later change in it deletes.
 * Only the latest change to a share is kept. The saves before a deletion become
 * deletions too, because any of them may have reached the server with its reply
 * lost.
 */
export function withoutWithdrawn<Queued extends Change>(
  queue: Queued[],
): Queued[] {
  const deleted = new Set<string | null>();
  const sharedLater = new Set<string>();
  const left: Queued[] = [];
  for (const change of [...queue].reverse()) {
    const {id, list, base, content} = change;
    if (isShared(list)) {
      if (!sharedLater.has(nameOf(list))) {
        left.push(change);
      }
      sharedLater.add(nameOf(list));
    } else if (content === null || deleted.has(id)) {
      deleted.add(base);
      left.push(
        content === null ? change : {...change, content: null, refused: false},
      );
    } else {
      left.push(change);
    }
  }
  return left.reverse();
}

/** A list as it will be once the server has the change. */
export function applyChange(
  items: Item[],
  change: Change,
  mark: Pick<Item, 'authorId' | 'state'>,
): Item[] {
  const target = targetOf(change, items);
  if (!target) {
    return items;
  }
  const {at, content} = change;
  const others = items.filter(({id}) => id !== target.id);
  if (content !== null) {
    return [{...target, ...mark, at, content}, ...others].sort(
      (a, b) => b.at - a.at,
    );
  }
  return mark.state === 'refused'
    ? items.map(item =>
        item.id === target.id ? {...item, ...target, ...mark} : item,
      )
    : others;
}
