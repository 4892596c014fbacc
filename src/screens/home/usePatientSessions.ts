import {endOf} from '../../../domain/booking/booking';
import {canRejoin} from '../../../domain/call/room';
import {DAY} from '../../../domain/time';
import {useHomeSessionsQuery} from '../../store/homeSessions';
import {useSessionsQuery} from '../../store/sessions';
import {usePaging} from '../../utils/usePaging';

const MOST_UPCOMING = 100;

/** A patient's sessions, split into those that may be running over, the next one, later ones and past ones. */
export function usePatientSessions(now: number) {
  const {count, pageOf} = usePaging({first: 5});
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
    count,
  });

  const recent = query.data ?? [];
  const upcoming = recent.filter(({startAt}) => endOf(startAt) > now);
  const next = upcoming.find(({status}) => status === 'confirmed');
  const overrunning = recent.filter(booking => canRejoin(booking, now));
  const past = [
    ...recent
      .filter(({startAt}) => startAt >= cut && endOf(startAt) <= now)
      .filter(booking => !overrunning.includes(booking))
      .reverse(),
    ...(older.data ?? []),
  ];

  return {
    query,
    recent,
    overrunning,
    next,
    later: upcoming.filter(booking => booking !== next),
    past: pageOf({...older, data: past}),
  };
}
