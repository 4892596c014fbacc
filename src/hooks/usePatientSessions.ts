import {sessionEndOf} from '../../domain/booking/booking';
import {canRejoin} from '../../domain/call/room';
import {DAY} from '../../domain/core/time';
import {useHomeSessionsQuery, useSessionsQuery} from '../store/booking';
import {usePaging} from './usePaging';

const MOST_UPCOMING = 100;

/** Starts at a point that moves once a day, so the clock sorts the rest with no new read. */
export const recentSessionsAt = (now: number) =>
  ({
    as: 'patient',
    from: (Math.floor(now / DAY) - 1) * DAY,
    order: 'asc',
    count: MOST_UPCOMING,
  }) as const;

/** A patient's sessions, split into those that may be running over, the next one, later ones, cancelled ones and past ones. */
export function usePatientSessions(now: number) {
  const {count, pageOf} = usePaging({first: 5});
  const range = recentSessionsAt(now);
  const cut = range.from;
  const query = useHomeSessionsQuery(range);
  const older = useSessionsQuery({
    as: 'patient',
    to: cut,
    order: 'desc',
    count,
  });

  const recent = query.data ?? [];
  const upcoming = recent.filter(booking => sessionEndOf(booking) > now);
  const confirmed = upcoming.filter(({status}) => status === 'confirmed');
  const overrunning = recent.filter(booking => canRejoin(booking, now));
  const past = [
    ...recent
      .filter(booking => booking.startAt >= cut && sessionEndOf(booking) <= now)
      .filter(booking => !overrunning.includes(booking))
      .reverse(),
    ...(older.data ?? []),
  ];

  return {
    query,
    recent,
    overrunning,
    next: confirmed[0],
    later: confirmed.slice(1),
    calledOff: upcoming.filter(booking => !confirmed.includes(booking)),
    past: pageOf({...older, data: past}),
  };
}
