import {skipToken} from '@reduxjs/toolkit/query';
import {HOUR} from '../../../../domain/core/time';
import {useThreads} from '../../../hooks/useThreads';
import {
  useBusyTimeQuery,
  useCalendarLinkQuery,
} from '../../../store/scheduling';

/** A therapist's busy time, asked for again when the threads tell of a change, so that it reads no session or plan. */
export function useBusyTime(now: number) {
  const {query, threads} = useThreads();
  const link = useCalendarLinkQuery();
  const changes = threads.reduce(
    (sum, {activity: {bookings = 0, carePlans = 0} = {}}) =>
      sum + bookings + carePlans,
    // A new thread counts too: the booking that made it came before there was anywhere to count it.
    threads.length,
  );
  return useBusyTimeQuery(
    query.isLoading || link.isLoading
      ? skipToken
      : [Math.floor(now / HOUR), link.data?.lastSyncAt, changes].join(),
  );
}
