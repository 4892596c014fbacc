import {MINUTE} from '../core/time';
import type {SessionTimes, TimeInRoom} from './attendance';
import type {Booking, BookingStatus} from './booking';
import {isExcused, type WithProposal} from './proposal';

/** Connected for so long in all, the two have had their session. */
export const LEAST_CONNECTED_MINUTES = 10;
/** Both in the room for so long with no connection, the call has failed. */
const FAILED_CALL_MINUTES = 2;
/** Someone who is there for `WAIT_MINUTES` of the first `GRACE_MINUTES` has kept the appointment. */
export const WAIT_MINUTES = 10;
export const GRACE_MINUTES = 15;

/** How a paid session ends. Without a refund, the therapist earns. */
export interface Outcome {
  status: Exclude<BookingStatus, 'held' | 'confirmed'>;
  refund: boolean;
}

export const OUTCOMES = {
  notAgreed: {status: 'refunded', refund: true},
  met: {status: 'completed', refund: false},
  callFailed: {status: 'refunded', refund: true},
  patientMissed: {status: 'no_show', refund: false},
  neverMet: {status: 'refunded', refund: true},
  bothMissed: {status: 'no_show', refund: true},
} satisfies Record<string, Outcome>;

export type Verdict = keyof typeof OUTCOMES;

export const isLongEnough = ({connectedMs}: SessionTimes): boolean =>
  connectedMs >= LEAST_CONNECTED_MINUTES * MINUTE;

/** True from the moment that the call has lasted long enough, whatever then becomes of the money. */
export const wasHeld = ({status, attendance}: Booking): boolean =>
  status === 'completed' || attendance.met === true;

export const waitLeft = ({waitedMs}: TimeInRoom): number =>
  Math.max(0, WAIT_MINUTES * MINUTE - waitedMs);

/** The first that fits decides. */
export function verdictOn(booking: WithProposal, times: SessionTimes): Verdict {
  const {patient, therapist, connectedMs, togetherMs} = times;
  if (isExcused(booking)) {
    return 'notAgreed';
  }
  if (isLongEnough(times)) {
    return 'met';
  }
  if (togetherMs - connectedMs >= FAILED_CALL_MINUTES * MINUTE) {
    return 'callFailed';
  }
  if (waitLeft(therapist) === 0 && waitLeft(patient) > 0) {
    return 'patientMissed';
  }
  return patient.arrivedAt === null ? 'bothMissed' : 'neverMet';
}

/** Why a session that nobody cancelled ended as it did. */
export function pastVerdict(booking: Booking): Verdict {
  const {status, startAt, attendance} = booking;
  if (attendance.times) {
    return verdictOn(booking, attendance.times);
  }
  // Version 1 ended it, and asked of a therapist only that they came in time.
  if (status === 'no_show') {
    const lateBy = (attendance.therapistAt ?? Infinity) - startAt;
    return lateBy <= GRACE_MINUTES * MINUTE ? 'patientMissed' : 'bothMissed';
  }
  if (status === 'completed') {
    return 'met';
  }
  return isExcused(booking) ? 'notAgreed' : 'neverMet';
}
