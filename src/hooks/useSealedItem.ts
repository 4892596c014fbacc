import {useEffect, useState} from 'react';
import type {Item} from '../../domain/sealing/changes';
import type {OwnList} from '../../domain/sealing/lists';
import {createWorker} from '../services/core/worker';
import {readItem} from '../services/sealing/lists';
import {useSameList} from './useSealedList';
import {useVault} from './useVault';

/** An item as the phone has it. It is undefined while it is read, and null when there is none. */
export function useSealedItem<Content>(wanted: OwnList, id?: string) {
  const vault = useVault();
  const list = useSameList(wanted);
  const [found, setFound] = useState<{id: string; item: Item | null}>();

  useEffect(() => {
    let isWanted = true;
    const read = createWorker(async () => {
      if (id && isWanted) {
        setFound({id, item: await readItem(vault, list, id)});
      }
    });
    const readLater = () => {
      read();
    };
    const stops = [
      vault.queue.changes.watch(readLater),
      vault.feedOf(list).copy.watch(readLater),
    ];
    return () => {
      isWanted = false;
      stops.forEach(stop => stop());
    };
  }, [vault, list, id]);

  if (!id) {
    return null;
  }
  return found?.id === id ? (found.item as Item<Content> | null) : undefined;
}
