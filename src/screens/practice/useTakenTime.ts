import {skipToken} from '@reduxjs/toolkit/query';
import {DAY, HOUR} from '../../../domain/time';
import {useBusyTimeQuery} from '../../store/availability';
import {useCalendarLinkQuery} from '../../store/calendar';
import {useSessionsQuery} from '../../store/sessions';

/** Sessions cannot overlap, so no day holds more. */
export const MOST_SESSIONS_IN_DAY = 30;

/** A therapist's confirmed sessions of the coming days, and all their busy time. */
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
  // Asked for again after a booking, a cancellation or a sync, and hourly for holds that lapse.
  const busy = useBusyTimeQuery(
    sessions.isLoading || link.isLoading
      ? skipToken
      : [
          Math.floor(now / HOUR),
          link.data?.lastSyncAt,
          sessions.data?.map(({startAt}) => startAt),
        ].join(),
  );

  return {sessions, busy};
}
