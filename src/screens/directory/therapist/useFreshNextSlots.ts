import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import type {ListedTherapist} from '../../../../domain/directory/browse';
import {useOnReturn} from '../useOnReturn';

/** Reads the therapists again when one's next slot has passed, and on coming back to their list. */
export function useFreshNextSlots(
  therapists: Pick<ListedTherapist, 'nextSlot'>[],
  now: number,
  refetch: () => unknown,
): void {
  const focused = useIsFocused();
  const outdated = therapists.some(
    ({nextSlot}) => nextSlot !== null && nextSlot <= now,
  );

  useOnReturn(refetch);
  useEffect(() => {
    if (focused && outdated) {
      refetch();
    }
  }, [focused, outdated, now, refetch]);
}
