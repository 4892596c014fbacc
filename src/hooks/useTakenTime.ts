import {skipToken} from '@reduxjs/toolkit/query';
import {DAY, HOUR} from '../../domain/core/time';
import {useBusyTimeQuery, useCalendarLinkQuery} from '../store/scheduling';
import {useSessionsQuery} from '../store/booking';
import {useKeptHours} from './useKeptHours';

/** Sessions cannot overlap, so no day holds more. */
export const MOST_SESSIONS_IN_DAY = 30;

/** A therapist's confirmed sessions of the coming days, the hours kept for their patients, and all their busy time. */
export function useTakenTime(now: number, days: number) {
  // The listener's range moves once a day.
  const from = Math.floor(now / DAY) * DAY;
  const sessions = useSessionsQuery({
    as: 'therapist',
    statuses: ['confirmed'],
    from,
    to: from + (days + 1) * DAY,
    order: 'asc',
    count: (days + 1) * MOST_SESSIONS_IN_DAY,
  });
  const link = useCalendarLinkQuery();
  const {kept, isLoading} = useKeptHours(now);
  // Asked for again after a change to a session or a kept hour, or a sync, and hourly for holds that lapse.
  const busy = useBusyTimeQuery(
    sessions.isLoading || link.isLoading || isLoading
      ? skipToken
      : [
          Math.floor(now / HOUR),
          link.data?.lastSyncAt,
          sessions.data?.map(({startAt}) => startAt),
          kept.reduce((sum, {startAt}) => sum + startAt, 0),
        ].join(),
  );

  return {
    taken: [...(sessions.data ?? []), ...kept],
    isLoading: isLoading || sessions.isLoading,
    busy,
  };
}
