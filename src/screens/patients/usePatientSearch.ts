import {useEffect, useState} from 'react';
import {fold} from '../../../domain/core/text';
import {searchKeysOf} from '../../../domain/core/search';
import {type Thread} from '../../../domain/messages/thread';
import {usePatientsQuery} from '../../store/patients';
import {usePaging} from '../../hooks/usePaging';

const TYPING_PAUSE = 250;

function byName(a: Thread, b: Thread): number {
  const [first, second] = [fold(a.patientName), fold(b.patientName)];
  return Number(first > second) - Number(first < second);
}

/** A therapist's current or archived patients, a page at a time. A search looks among both. */
export function usePatientSearch(search: string, archived: boolean) {
  const [keys, setKeys] = useState<string[]>([]);
  const isSearch = keys.length > 0;

  useEffect(() => {
    const pause = setTimeout(() => setKeys(searchKeysOf(search)), TYPING_PAUSE);
    return () => clearTimeout(pause);
  }, [search]);

  const {count, isFirstPage, pageOf} = usePaging({
    listName: `${archived}/${keys.join()}`,
  });
  const asked = usePatientsQuery({keys, archived, count});
  // The last list stays while a search or a longer page loads, but its emptiness says nothing of the next.
  const keepsLast = (isSearch || !isFirstPage) && asked.data?.length;
  const query = {...asked, data: keepsLast ? asked.data : asked.currentData};
  const {items, more} = pageOf(query);

  return {
    query,
    isSearch,
    patients: isSearch ? items.sort(byName) : items,
    more,
  };
}
