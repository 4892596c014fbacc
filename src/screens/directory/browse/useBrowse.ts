import {useEffect, useState} from 'react';
import {currencyOf} from '../../../../domain/core/places';
import {searchSchema, type Filters} from '../../../../domain/directory/browse';
import {useHomeCountry} from '../../../hooks/useHomeCountry';
import {useBrowseInfiniteQuery} from '../../../store/directory';

const TYPING_PAUSE = 300;

export function useBrowse() {
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const {data: search, error} = searchSchema.safeParse(typed);
  const currency = currencyOf(useHomeCountry());
  const query = useBrowseInfiniteQuery({...filters, currency});

  useEffect(() => {
    if (search === undefined) {
      return;
    }
    const pause = setTimeout(
      () => setFilters(before => ({...before, search: search || undefined})),
      TYPING_PAUSE,
    );
    return () => clearTimeout(pause);
  }, [search]);

  // Never the results of other filters. A booking between two pages can move someone from one to the next.
  const therapists = new Map(
    query.currentData?.pages
      .flatMap(page => page.offers)
      .map(therapist => [therapist.listing.id, therapist]),
  );

  return {
    query,
    therapists: [...therapists].map(([id, therapist]) => ({id, ...therapist})),
    search: {
      value: typed,
      onChangeText: setTyped,
      error: error?.issues[0]?.message,
    },
    filters,
    isFiltered: Object.values(filters).some(Boolean),
    filter: (change: Filters) => setFilters(before => ({...before, ...change})),
    clear() {
      setTyped('');
      setFilters({});
    },
  };
}
