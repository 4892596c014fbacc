import {useBookingQuery, useKeptSessionQuery} from '../store/booking';

/** One session. Until the server answers, the phone's copy will do. */
export function useBooking(bookingId: string) {
  const query = useBookingQuery(bookingId);
  const kept = useKeptSessionQuery({id: bookingId}).currentData;

  return kept && query.currentData === undefined
    ? {...query, data: kept, currentData: kept}
    : query;
}
