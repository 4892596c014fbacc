import {useEffect} from 'react';
import {firstChartDay, moodByDay} from '../../domain/journal/entry';
import {JOURNAL} from '../../domain/sealing/lists';
import {useFormat} from './useFormat';
import {useSealedList} from './useSealedList';

/** The journal's newest entries, and the mood of each of the last 30 days once the phone has them all. */
export function useJournal(now: number) {
  const today = useFormat().dateOf(now);
  const journal = useSealedList(JOURNAL);
  const {opened, completeFrom, more} = journal;
  const {onMore} = more;
  const from = Date.parse(firstChartDay(today));
  const hasAllDays = completeFrom <= from;

  useEffect(() => {
    if (!hasAllDays) {
      onMore?.();
    }
  }, [hasAllDays, opened, onMore]);

  const entries = opened
    .filter(({at}) => at >= from)
    .map(({content}) => content);
  return {...journal, days: hasAllDays ? moodByDay(entries, today) : undefined};
}
