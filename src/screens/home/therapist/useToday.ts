import {sessionEndOf} from '../../../../domain/booking/booking';
import {roomRefusal} from '../../../../domain/call/room';
import {HOUR, addDays, startOfDate} from '../../../../domain/core/time';
import {useFormat} from '../../../hooks/useFormat';
import {MOST_SESSIONS_IN_DAY} from '../../../hooks/useTakenTime';
import {confirmedSessions} from '../../../services/booking/sessions';
import {useHomeSessionsQuery} from '../../../store/booking';

/** A therapist's sessions of today, around the next one. Once today has none left, that is a later day's. */
export function useToday(now: number) {
  const {dateOf, timeZone} = useFormat();
  const today = dateOf(now);
  const midnight = startOfDate(addDays(today, 1), timeZone);
  const query = useHomeSessionsQuery({
    // Wider than the day, because a session across midnight can be joined from either day.
    from: startOfDate(today, timeZone) - 2 * HOUR,
    to: midnight + HOUR,
    as: 'therapist',
    statuses: ['confirmed', 'completed', 'no_show'],
    order: 'asc',
    count: 2 * MOST_SESSIONS_IN_DAY,
  });
  const all = (query.data ?? []).filter(
    booking => dateOf(booking.startAt) === today || !roomRefusal(booking, now),
  );
  const coming = all.filter(
    booking => booking.status === 'confirmed' && now < sessionEndOf(booking),
  );
  const afterToday = useHomeSessionsQuery(
    confirmedSessions('therapist', {from: midnight, count: 1}),
    {skip: !query.currentData || coming.length > 0},
  );

  return {
    query,
    count: query.data && all.length,
    next: coming[0] ?? afterToday.currentData?.[0],
    later: coming.slice(1),
    earlier: all.filter(booking => !coming.includes(booking)).reverse(),
  };
}
