import {useDeferredValue, useMemo} from 'react';
import {isBlank} from '../../../../domain/core/text';
import type {Entry} from '../../../../domain/record/entry';
import {searchBy, timelineOf} from '../../../../domain/record/timeline';
import {useEntryWords} from './useEntryWords';

/** A record's rows, or those that have every word of a search. Questions are not searched, since every note repeats them. */
export function useTimeline(entries: Entry[], typed = '') {
  const words = useEntryWords();
  const search = useDeferredValue(isBlank(typed) ? '' : typed);
  const all = useMemo(() => timelineOf(entries), [entries]);
  const find = useMemo(
    () =>
      searchBy(({content}) =>
        [
          words.title(content),
          ...words.lines(content).map(({text}) => text),
        ].join(' '),
      ),
    [words],
  );
  const rows = useMemo(
    () => (search ? find(all, search) : all),
    [all, find, search],
  );

  return {rows, search};
}
