import {DAY} from '../core/time';
import {hasMet} from './attendance';
import {sessionEndOf, type Booking, type BookingStatus} from './booking';

/**
 * A therapist's request to reschedule a session. The new slot is reserved until
 * `expiresAt`.
 */
export interface Proposal {
  startAt: number;
  at: number;
  expiresAt: number;
  withdrawn: boolean;
  withdrawnAt?: number;
  /** When the patient asked to keep the session's own time. */
  keepAskedAt?: number;
}

export type WithProposal = Pick<Booking, 'proposal' | 'attendance'>;

/**
 * The deadline is after the session, so that a last-minute proposal can still
 * be answered.
 */
export const lastAnswerAt = (startAt: number): number => startAt + DAY;

/**
 * Once a therapist has asked to reschedule a session, its patient pays for it
 * only if they meet after all.
 */
export function isExcused({proposal, attendance}: WithProposal): boolean {
  if (!proposal) {
    return false;
  }
  const cameInCall = (attendance.connectedAt ?? Infinity) <= proposal.at;
  return !hasMet(attendance) || (cameInCall && !proposal.withdrawn);
}

/** The proposal that still waits for the patient's answer. */
export function openProposal(booking: Booking, now: number): Proposal | null {
  const {status, proposal} = booking;
  return status === 'confirmed' &&
    proposal &&
    !proposal.withdrawn &&
    now < proposal.expiresAt &&
    isExcused(booking)
    ? proposal
    : null;
}

/** Whether the patient can still ask for a session's own time in place of the proposed one. */
export const canKeepTime = (booking: Booking, now: number): boolean =>
  openProposal(booking, now) !== null && now < booking.startAt;

export const isAskedToKeep = (booking: Booking, now: number): boolean =>
  canKeepTime(booking, now) && booking.proposal?.keepAskedAt !== undefined;

export type SessionState = BookingStatus | 'awaitingTime' | 'over';

/** A booking stays `confirmed` past its hour until it is judged, or while a new time awaits an answer. */
export function sessionStateOf(booking: Booking, now: number): SessionState {
  if (booking.status !== 'confirmed' || now < sessionEndOf(booking)) {
    return booking.status;
  }
  return openProposal(booking, now) ? 'awaitingTime' : 'over';
}
