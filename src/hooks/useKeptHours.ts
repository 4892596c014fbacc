import {useMemo} from 'react';
import {openProposal} from '../../domain/booking/proposal';
import {useProposalsQuery} from '../store/scheduling';
import {useOpenPlans, type ReservedHour} from './useOpenPlans';

/** A session's proposed time, shaped to stand in a list of sessions. */
export interface ProposedHour {
  id: string;
  startAt: number;
  durationMin: number;
  patientName: string;
  bookingId: string;
}

export type KeptHour = ReservedHour | ProposedHour;

/** The hours that a patient can still turn into a session with this therapist, soonest first. */
export function useKeptHours(now: number) {
  const {query: plans, reserved} = useOpenPlans(now);
  const {data: bookings, isLoading} = useProposalsQuery();

  const kept = useMemo((): KeptHour[] => {
    const proposed = (bookings ?? []).flatMap(booking => {
      const {id, patientName, durationMin} = booking;
      const startAt = openProposal(booking, now)?.startAt;
      return startAt
        ? {
            id: `${id}_${startAt}`,
            startAt,
            durationMin,
            patientName,
            bookingId: id,
          }
        : [];
    });
    return [...reserved, ...proposed].sort((a, b) => a.startAt - b.startAt);
  }, [reserved, bookings, now]);

  return {kept, isLoading: isLoading || plans.isLoading};
}
