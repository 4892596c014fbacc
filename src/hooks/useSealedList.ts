import {useEffect, useMemo, useRef} from 'react';
import {MOST_UNOPENED} from '../../domain/messages/reading';
import {isOpened, withChanges, type Item} from '../../domain/sealing/changes';
import type {ContentOf, SealedList} from '../../domain/sealing/lists';
import {useServices} from '../context/ServicesContext';
import {serverNow} from '../services/core/clock';
import {changesTo, openListView} from '../services/sealing/lists';
import {useObservable} from './useObservable';
import {useVault} from './useVault';
import {useView} from './useView';

/** The same object for as long as it names the same list. */
export function useSameList<List extends SealedList>(list: List): List {
  const json = JSON.stringify(list);
  return useMemo(() => JSON.parse(json), [json]);
}

/** `copy` does not listen, and leaves the list to the sync. With `nothing` it stays unopened. */
export type ReadMode = 'live' | 'copy' | 'nothing';

/** A sealed list from the phone's copy, newest first and a page at a time, with what is queued on top. */
export function useSealedList<List extends SealedList>(
  wanted: List,
  pageSize = 30,
  reading: ReadMode = 'live',
) {
  const services = useServices();
  const vault = useVault();
  const {queue, userId} = vault;
  const list = useSameList(wanted);
  const lastAdded = useRef(0);
  const view = useMemo(
    () => openListView(services, vault, list, pageSize, reading === 'live'),
    [services, vault, list, pageSize, reading],
  );
  useEffect(
    () => (reading === 'nothing' ? undefined : view.start()),
    [view, reading],
  );

  const {items: sent, completeFrom, awaitsMore, queryOf} = useView(view);
  const changes = useObservable(queue.changes);
  const items = useMemo(
    () => withChanges(sent ?? [], changesTo(list, changes), userId),
    [sent, list, changes, userId],
  ) as Item<ContentOf<List>>[];
  const opened = useMemo(() => items.filter(isOpened), [items]);
  const onMore = sent && completeFrom > -Infinity ? view.showMore : undefined;

  // Locked items take no room, so a page of them would never be scrolled past.
  const endsLocked = items[items.length - 1]?.content === null;
  useEffect(() => {
    if (endsLocked && items.length - opened.length < MOST_UNOPENED) {
      onMore?.();
    }
  }, [endsLocked, items, opened, onMore]);

  return {
    query: queryOf(sent || items.length > 0 ? items : undefined),
    items,
    /** The items that this phone has the key to. */
    opened,
    /** `items` holds all that there is from this time on. */
    completeFrom,
    /** For `ListScreen` and `Chat`. */
    more: {
      onMore,
      loadingMore: awaitsMore && items.length > 0,
    },
    /** Resolves once the item is safe on the device. It goes last, even if this phone's clock is behind. */
    add(content: ContentOf<List>, id?: string): Promise<void> {
      lastAdded.current = Math.max(
        serverNow(),
        lastAdded.current + 1,
        (items[0]?.at ?? 0) + 1,
      );
      return queue.add({id, list, content, at: lastAdded.current});
    },
  };
}

/** Has a list go on by itself until it holds all from a time on, and tells whether it does. */
export function useBackTo(
  {
    completeFrom,
    more: {onMore},
  }: {completeFrom: number; more: {onMore?(): void}},
  time: number,
): boolean {
  useEffect(() => {
    if (completeFrom > time) {
      onMore?.();
    }
  }, [completeFrom, time, onMore]);

  return completeFrom <= time;
}
