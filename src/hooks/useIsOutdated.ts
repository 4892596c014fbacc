import type {Item} from '../../domain/sealing/changes';
import {keyIdOf} from '../../domain/sealing/keys';
import {usePeerKeysQuery} from '../store/sealing';

/** Tells whether the other person has started a new key since an item was sealed for them. */
export function useIsOutdated(peerId: string, options?: {skip: boolean}) {
  const [newest] =
    usePeerKeysQuery(peerId, options).currentData?.keys.slice(-1) ?? [];

  return (item?: Item): boolean =>
    Boolean(newest && item?.keyId && !item.keyId.includes(keyIdOf(newest)));
}
