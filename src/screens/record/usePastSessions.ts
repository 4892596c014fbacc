import {useState} from 'react';
import {JOIN_EARLY_MINUTES} from '../../../domain/booking/booking';
import {MINUTE} from '../../../domain/core/time';
import {useSessionsQuery} from '../../store/booking';
import {serverNow} from '../../services/core/clock';

const MOST_OFFERED = 30;

/** The latest sessions with a patient that a note can be about. */
export function usePastSessions(patientId: string) {
  const [to] = useState(() => serverNow() + JOIN_EARLY_MINUTES * MINUTE);
  return (
    useSessionsQuery({
      as: 'therapist',
      patientId,
      to,
      order: 'desc',
      count: MOST_OFFERED,
    }).data ?? []
  );
}
