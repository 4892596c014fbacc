import {useState} from 'react';
import {endOf} from '../../../domain/booking/booking';
import {DAY} from '../../../domain/time';
import {useHomeSessionsQuery} from '../../store/homeSessions';
import {useSessionsQuery} from '../../store/sessions';

const MOST_UPCOMING = 100;
const PAST_PAGE = 5;

/** A patient's sessions, split into the next one, later ones and past ones. */
export function usePatientSessions(now: number) {
  const [pastCount, setPastCount] = useState(PAST_PAGE);
  // The two listeners meet at a point that moves once a day; the clock sorts the rest with no new read.
  const cut = (Math.floor(now / DAY) - 1) * DAY;
  const query = useHomeSessionsQuery({
    as: 'patient',
    from: cut,
    order: 'asc',
    count: MOST_UPCOMING,
  });
  const older = useSessionsQuery({
    as: 'patient',
    to: cut,
    order: 'desc',
    count: pastCount + 1,
  });

  const recent = query.data ?? [];
  const upcoming = recent.filter(({startAt}) => endOf(startAt) > now);
  const next = upcoming.find(({status}) => status === 'confirmed');
  const past = [
    ...recent
      .filter(({startAt}) => startAt >= cut && endOf(startAt) <= now)
      .reverse(),
    ...(older.data ?? []),
  ];

  return {
    query,
    next,
    later: upcoming.filter(booking => booking !== next),
    past: past.slice(0, pastCount),
    showMorePast:
      past.length > pastCount
        ? () => setPastCount(pastCount + 4 * PAST_PAGE)
        : undefined,
  };
}
