import {skipToken} from '@reduxjs/toolkit/query';
import {commitmentsOf, type Commitment} from '../../domain/plans/commitments';
import {useOpenPlansQuery} from '../store/plans';
import {useSessionsQuery} from '../store/booking';
import {recentSessionsAt} from './usePatientSessions';
import {useOptionalUser} from './useUser';

/** The patient's own sessions, hold and plan hours, as far as they have loaded. A therapist or a visitor has none here. */
export function useCommitments(now: number): Commitment[] {
  const isPatient = useOptionalUser()?.role === 'patient';
  const {data: plans = []} = useOpenPlansQuery(
    isPatient ? 'patient' : skipToken,
  );
  const {data: bookings = []} = useSessionsQuery(
    isPatient
      ? {...recentSessionsAt(now), statuses: ['held', 'confirmed']}
      : skipToken,
  );
  return commitmentsOf({bookings, plans}, now);
}
