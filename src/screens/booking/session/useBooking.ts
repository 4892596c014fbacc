import {skipToken} from '@reduxjs/toolkit/query';
import {useBookingQuery, useHomeSessionsQuery} from '../../../store/booking';
import {useSide} from '../../../hooks/useUser';
import {useOnline} from '../../../hooks/useOnline';
import {recentSessionsAt} from '../../../hooks/usePatientSessions';

/** One session. Offline, the copy that a patient's Home shows will do. */
export function useBooking(bookingId: string, now: number) {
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
