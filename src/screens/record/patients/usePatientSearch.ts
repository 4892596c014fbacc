import {useMemo} from 'react';
import {searchForName} from '../../../../domain/core/search';
import {fold} from '../../../../domain/core/text';
import {useThreads} from '../../../hooks/useThreads';

/** A therapist's current patients by name, or their archived ones, the latest first. A search looks among both. */
export function usePatientSearch(search: string, archived: boolean) {
  const {queryOf, threads, isWhole} = useThreads();
  const isSearch = search.trim() !== '';
  const byName = useMemo(
    () =>
      threads
        .map(thread => ({thread, name: fold(thread.patientName)}))
        .sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name)),
    [threads],
  );

  const matches = searchForName(search);
  const patients = byName
    .filter(({thread, name}) =>
      isSearch ? matches(name) : Boolean(thread.archived) === archived,
    )
    .map(({thread}) => thread);
  if (archived && !isSearch) {
    patients.sort((a, b) => (b.filedAt ?? 0) - (a.filedAt ?? 0));
  }

  return {
    query: queryOf(isWhole || patients.length > 0 ? patients : undefined),
    isSearch,
    hasArchive: threads.some(({filedAt}) => filedAt),
    patients,
    more: {loadingMore: !isWhole && patients.length > 0},
  };
}
