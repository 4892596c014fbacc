import {DAY} from '../../domain/core/time';
import {useSessionsQuery} from '../store/booking';
import {useKeptHours} from './useKeptHours';

/** Sessions cannot overlap, so no day holds more. */
export const MOST_SESSIONS_IN_DAY = 30;

/** A therapist's confirmed sessions of the coming days, and the hours kept for their patients. */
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
  const {kept, isLoading} = useKeptHours(now);

  return {
    taken: [...(sessions.data ?? []), ...kept],
    isLoading: isLoading || sessions.isLoading,
  };
}
