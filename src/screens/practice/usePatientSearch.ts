import {useEffect, useState} from 'react';
import {searchKeysOf} from '../../../domain/thread';
import {usePatientsQuery} from '../../store/patients';

const PAGE = 20;
const TYPING_PAUSE = 250;

/** A therapist's patients by name, a page at a time. */
export function usePatientSearch(search: string) {
  const [{keys, shown}, setAsked] = useState({
    keys: [] as string[],
    shown: PAGE,
  });

  useEffect(() => {
    const typed = searchKeysOf(search);
    if (typed.join() === keys.join()) {
      return undefined;
    }
    const pause = setTimeout(
      () => setAsked({keys: typed, shown: PAGE}),
      TYPING_PAUSE,
    );
    return () => clearTimeout(pause);
  }, [search, keys]);

  // One more than is shown says whether there is another page.
  const query = usePatientsQuery({keys, count: shown + 1});
  const found = query.data ?? [];

  return {
    query,
    isSearch: keys.length > 0,
    patients: found
      .slice(0, shown)
      .sort(
        (a, b) =>
          Number(a.sortName > b.sortName) - Number(a.sortName < b.sortName),
      ),
    showMore:
      found.length > shown
        ? () => setAsked({keys, shown: shown + PAGE})
        : undefined,
  };
}
