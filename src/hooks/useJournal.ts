import {useEffect} from 'react';
import {firstChartDay, moodByDay} from '../../domain/journal/entry';
import {JOURNAL} from '../../domain/sealing/lists';
import {useFormat} from './useFormat';
import {useSealedList} from './useSealedList';

/** The journal's newest entries, and the mood of each of the last 30 days. */
export function useJournal(now: number) {
  const today = useFormat().dateOf(now);
  const {query, items, showMore} = useSealedList(JOURNAL);

  // Thirty days can hold more than a page of entries, and the chart needs them all.
  const chartNeedsMore = items.every(
    ({at}) => at >= Date.parse(firstChartDay(today)),
  );
  useEffect(() => {
    if (chartNeedsMore) {
      showMore?.();
    }
  }, [chartNeedsMore, showMore]);

  const entries = items.flatMap(({content}) => content ?? []);
  return {query, items, showMore, days: moodByDay(entries, today)};
}
