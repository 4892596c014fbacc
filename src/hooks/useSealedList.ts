import {useRef, useState} from 'react';
import type {ContentOf, SealedList} from '../../domain/sealing/lists';
import type {Page} from '../services/sealing/lists';
import {useSealedListQuery} from '../store/sealing';
import {useVault} from './useVault';
import {serverNow} from '../services/core/clock';

const NOTHING: Page = {items: [], hasMore: false};

/** A sealed list, newest first and a page at a time. It reads and adds offline too. */
export function useSealedList<List extends SealedList>(
  list: List,
  pageSize = 30,
) {
  const {queue} = useVault();
  const [count, setCount] = useState(pageSize);
  const lastAdded = useRef(0);
  const query = useSealedListQuery({list, count});
  const {items, hasMore} = (query.data ?? NOTHING) as Page<ContentOf<List>>;

  return {
    query,
    items,
    showMore:
      hasMore && query.currentData
        ? () => setCount(count + pageSize)
        : undefined,
    /** Resolves once the item is safe on the device. It goes last, even if this phone's clock is behind. */
    add(content: ContentOf<List>): Promise<void> {
      lastAdded.current = Math.max(
        serverNow(),
        lastAdded.current + 1,
        (items[0]?.at ?? 0) + 1,
      );
      return queue.add({list, content, at: lastAdded.current});
    },
  };
}
