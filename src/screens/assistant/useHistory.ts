import {useEffect, useRef, useState} from 'react';
import {v4 as uuid} from 'uuid';
import type {ContentOf} from '../../../domain/sealing/lists';
import {useKeys} from '../../hooks/useKeys';
import {useClearListMutation} from '../../store/sealing';
import {useSealedList} from '../../hooks/useSealedList';
import {useVault} from '../../hooks/useVault';
import {serverNow} from '../../services/core/clock';

const list = {collection: 'assistantMessages'} as const;

export type Said = ContentOf<typeof list>;

interface Unsaved {
  id: string;
  at: number;
  content: Said;
}

/**
 * The sealed conversation, newest first. What cannot be sealed, for want of the
 * key or of room, waits in memory, so that neither keeps anyone from help.
 */
export function useHistory() {
  const {queue} = useVault();
  const hasKey = useKeys().status === 'ready';
  const {items, opened, query, more} = useSealedList(list);
  const [clearList] = useClearListMutation();
  const [unsaved, setUnsaved] = useState<Unsaved[]>([]);
  const retried = useRef(new Set<string>());
  const latest = useRef(0);
  latest.current = Math.max(latest.current, items[0]?.at ?? 0);

  useEffect(() => {
    for (const {id, at, content} of unsaved) {
      if (hasKey && !retried.current.has(id)) {
        retried.current.add(id);
        queue.add({list, id, at, content}).then(
          () => setUnsaved(all => all.filter(other => other.id !== id)),
          // It stays on the screen, marked as not saved.
          () => {},
        );
      }
    }
  }, [hasKey, unsaved, queue]);

  return {
    query,
    more,
    locked: hasKey ? items.length - opened.length : 0,
    lines: [
      ...unsaved
        .filter(({id}) => !items.some(item => item.id === id))
        .map(line => ({...line, saved: false})),
      ...opened.map(item => ({...item, saved: item.state !== 'refused'})),
    ].sort((a, b) => b.at - a.at),

    async add(content: Said, id: string = uuid()) {
      const at = Math.max(serverNow(), latest.current + 1);
      latest.current = at;
      const hold = () => setUnsaved(all => [...all, {id, at, content}]);
      await (hasKey ? queue.add({list, id, at, content}).catch(hold) : hold());
    },

    async clear() {
      await clearList(list).unwrap();
      setUnsaved([]);
    },
  };
}
