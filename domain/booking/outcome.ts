import {MINUTE} from '../time';
import type {Booking, BookingStatus} from './booking';
import {isExcused} from './proposal';

export const THERAPIST_GRACE_MINUTES = 15;

/** How a paid session closes. Without a refund, the therapist earns. */
export interface Outcome {
  status: Exclude<BookingStatus, 'held' | 'confirmed'>;
  refund: boolean;
}

type Attended = Pick<Booking, 'attendance' | 'startAt' | 'proposal'>;

export function whoJoined({attendance, startAt}: Attended) {
  const {patientAt, therapistAt, connectedAt} = attendance;
  const inTime =
    therapistAt !== null &&
    therapistAt <= startAt + THERAPIST_GRACE_MINUTES * MINUTE;
  return {
    patient: connectedAt !== null || patientAt !== null,
    therapist: connectedAt !== null || inTime,
  };
}

export function outcomeAtEnd(booking: Attended): Outcome {
  if (isExcused(booking)) {
    return {status: 'refunded', refund: true};
  }
  const {patient, therapist} = whoJoined(booking);
  if (!patient) {
    return {status: 'no_show', refund: !therapist};
  }
  return {status: therapist ? 'completed' : 'refunded', refund: !therapist};
}
