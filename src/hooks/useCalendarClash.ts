import {skipToken} from '@reduxjs/toolkit/query';
import type {SessionTime} from '../../domain/booking/booking';
import {isBusyDuring} from '../../domain/scheduling/busyTime';
import type {Interval} from '../../domain/scheduling/intervals';
import {
  useCalendarBusyTimeQuery,
  useCalendarLinkQuery,
} from '../store/scheduling';
import {useSide} from './useUser';

/** When the viewer's linked calendar is busy. A patient has none. */
export function useCalendarEvents(): Interval[] {
  const link = useCalendarLinkQuery(
    useSide() === 'therapist' ? undefined : skipToken,
  ).data;
  const {data} = useCalendarBusyTimeQuery(link?.lastSyncAt ?? skipToken);
  return (link && data) ?? [];
}

/** Tells whether a coming session would overlap an event in that calendar. */
export function useCalendarClash(
  now: number,
): (session: SessionTime) => boolean {
  const events = useCalendarEvents();

  return session => session.startAt > now && isBusyDuring(events, session);
}
