import {skipToken} from '@reduxjs/toolkit/query';
import {useHomeSessionsQuery} from '../../store/homeSessions';
import {useBookingQuery} from '../../store/sessions';
import {useOnline, useSide} from '../../store/store';
import {recentSessionsAt} from '../../hooks/usePatientSessions';

/** One session. Offline, the copy that a patient's Home shows will do. */
export function useSession(bookingId: string, now: number) {
  const online = useOnline();
  const side = useSide();
  const query = useBookingQuery(bookingId);
  const listed = useHomeSessionsQuery(
    !online && side === 'patient' ? recentSessionsAt(now) : skipToken,
  ).currentData?.find(({id}) => id === bookingId);

  return listed && query.currentData === undefined
    ? {...query, data: listed, currentData: listed}
    : query;
}
