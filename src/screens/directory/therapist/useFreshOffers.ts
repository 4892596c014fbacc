import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Offer} from '../../../../domain/directory/browse';
import {useOnReturn} from '../useOnReturn';

/** Reads the offers again when one's next slot has passed, and on coming back to their list. */
export function useFreshOffers(
  offers: Pick<Offer, 'nextSlot'>[],
  now: number,
  refetch: () => unknown,
): void {
  const focused = useIsFocused();
  const outdated = offers.some(
    ({nextSlot}) => nextSlot !== null && nextSlot <= now,
  );

  useOnReturn(refetch);
  useEffect(() => {
    if (focused && outdated) {
      refetch();
    }
  }, [focused, outdated, now, refetch]);
}
