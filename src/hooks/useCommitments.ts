import {skipToken} from '@reduxjs/toolkit/query';
import {commitmentsOf, type Commitment} from '../../domain/plans/commitments';
import {DAY} from '../../domain/core/time';
import {useOpenPlansQuery} from '../store/plans';
import {useSessionsQuery} from '../store/booking';
import {useSide} from './useUser';

const MOST_UPCOMING = 100;

/** The patient's own sessions, hold and plan hours, as far as they have loaded. A therapist has none here. */
export function useCommitments(now: number): Commitment[] {
  const isPatient = useSide() === 'patient';
  const {data: plans = []} = useOpenPlansQuery(
    isPatient ? 'patient' : skipToken,
  );
  const {data: bookings = []} = useSessionsQuery(
    isPatient
      ? {
          as: 'patient',
          statuses: ['held', 'confirmed'],
          from: (Math.floor(now / DAY) - 1) * DAY,
          order: 'asc',
          count: MOST_UPCOMING,
        }
      : skipToken,
  );
  return commitmentsOf({bookings, plans}, now);
}
