import {
  busiestFirst,
  monthOf,
  type MonthEarnings,
} from '../../domain/payments/earnings/ledger';
import {localDate} from '../../domain/core/time';
import {useEarningsQuery} from '../store/payments';
import {useNow} from './useNow';
import {useTimeZone} from './useTimeZone';

export const useThisMonth = (): string =>
  monthOf(localDate(useNow(), useTimeZone()));

/** This month in the currency with the most sessions: null with none, undefined while it loads. */
export function useMonthEarnings(): MonthEarnings | null | undefined {
  const month = useThisMonth();
  const {currentData} = useEarningsQuery({from: month, to: month});
  return currentData && (busiestFirst(currentData)[0] ?? null);
}
