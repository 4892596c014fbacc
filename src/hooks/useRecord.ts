import {useEffect} from 'react';
import {useServices} from '../context/ServicesContext';
import {recordsOf} from '../services/record/openRecord';
import {useObservable} from './useObservable';
import {useVault} from './useVault';
import {useView} from './useView';

/** The viewer's record of one patient, from the phone's copy and with what is queued. */
export function useRecord(patientId: string) {
  const record = recordsOf(useVault(), useServices())(patientId);
  useEffect(() => record.subscribe(), [record]);
  const {items, completeFrom, awaitsMore, queryOf} = useView(record);
  const {entries, summary, isOpening} = useObservable(record.state);
  const isWhole = completeFrom === -Infinity;
  const locked = items ? items.length - entries.length : 0;

  return {
    query: queryOf(items),
    entries,
    summary,
    isOpening,
    isWhole,
    /** Every entry is here and opens, so one that is not among them does not exist. */
    isAllOpen: isWhole && locked === 0,
    /** Older entries have yet to reach this phone. */
    awaitsMore: Boolean(awaitsMore && items),
    /** How many entries this phone has no key to. */
    locked,
  };
}
