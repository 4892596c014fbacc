import type {Item} from '../../../domain/sealing/changes';
import type {SealingKey} from '../../../domain/sealing/keys';
import type {SealedList} from '../../../domain/sealing/lists';
import {openItem, type StoredItem} from '../../../domain/sealing/storedItem';
import {nextTurn} from '../core/nextTurn';

/** In characters of envelope, and no item counts for less than `LEAST_WORK`. */
const OPENED_IN_A_TURN = 40_000;
const LEAST_WORK = 1000;

/** Opens items in slices, between which the screen draws. */
export async function openItems(
  keys: SealingKey[],
  list: SealedList,
  stored: StoredItem[],
): Promise<Item[]> {
  const items: Item[] = [];
  let work = 0;
  for (const item of stored) {
    const size = Math.max(LEAST_WORK, item.sealed?.length ?? 0);
    if (work > 0 && work + size > OPENED_IN_A_TURN) {
      await nextTurn();
      work = 0;
    }
    work += size;
    items.push(openItem(keys, list, item));
  }
  return items;
}
