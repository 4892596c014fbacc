import {sessionEndOf} from '../../../domain/booking/booking';
import {useUnsignedSessionsQuery} from '../../store/record/record';

/** The held sessions whose time is up and that have no signed note, oldest first. */
export const useUnsignedSessions = (now: number) =>
  (useUnsignedSessionsQuery().data ?? []).filter(
    session => sessionEndOf(session) <= now,
  );
