import {listIn, type SharedList} from '../../../../domain/sealing/lists';
import type {Thread} from '../../../../domain/messages/thread';
import {useUser} from '../../../hooks/useUser';
import {useIsOutdated} from '../../../hooks/useIsOutdated';
import {useSealedList} from '../../../hooks/useSealedList';

/** A thread and a booking both name these. */
export type Pair = Pick<
  Thread,
  'patientId' | 'patientName' | 'therapistId' | 'therapistName'
>;

/** What the patient has given the therapist, as either of them sees it. */
export function useShared<Name extends SharedList['collection']>(
  collection: Name,
  pair: Pair,
) {
  const list = listIn(collection, pair, useUser().id);
  const {query, items} = useSealedList(list);
  const [item] = items;

  return {
    list,
    query,
    item,
    /** The other person has started a new key since it was sealed. */
    outdated: useIsOutdated(list.peerId)(item),
  };
}
