import {skipToken} from '@reduxjs/toolkit/query';
import {HOUR} from '../../domain/core/time';
import {useBusyTimeQuery, useCalendarLinkQuery} from '../store/scheduling';
import {useThreads} from './useThreads';

/** A hold tells no phone, so a screen that offers hours asks again if the answer is older than this. */
const FRESH_SECONDS = 60;

/**
 * A therapist's busy time, as one answer that all screens share. It is asked for again hourly, after a
 * sync, and when the threads tell of a change, so that it reads no session or plan.
 */
export function useBusyTime(now: number, {fresh = false} = {}) {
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
    {refetchOnMountOrArgChange: fresh && FRESH_SECONDS},
  );
}
