import {skipToken} from '@reduxjs/toolkit/query';
import {endOf} from '../../domain/booking/booking';
import {overlaps} from '../../domain/scheduling/intervals';
import {
  useCalendarBusyTimeQuery,
  useCalendarLinkQuery,
} from '../store/scheduling';
import {useSide} from './useUser';

/** Tells whether a coming session would overlap an event in the viewer's linked calendar. A patient has none. */
export function useCalendarClash(now: number): (startAt: number) => boolean {
  const link = useCalendarLinkQuery(
    useSide() === 'therapist' ? undefined : skipToken,
  ).data;
  const {data} = useCalendarBusyTimeQuery(link?.lastSyncAt ?? skipToken);
  const events = (link && data) ?? [];

  return start =>
    start > now &&
    events.some(event => overlaps(event, {start, end: endOf(start)}));
}
