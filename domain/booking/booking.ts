import type {Currency} from '../core/money';
import {MINUTE} from '../core/time';
import type {Attendance} from './attendance';
import type {Proposal} from './proposal';

export const SESSION_MINUTES = 50;
export const JOIN_EARLY_MINUTES = 10;

export type BookingStatus =
  'held' | 'confirmed' | 'cancelled' | 'completed' | 'no_show' | 'refunded';

/** The statuses of a booking that was paid for. Only these appear in a list of sessions. */
export const SESSION_STATUSES: BookingStatus[] = [
  'confirmed',
  'cancelled',
  'completed',
  'no_show',
  'refunded',
];

export type Side = 'patient' | 'therapist';

/** `bookings/{id}`. A hold that is never paid is deleted, so `cancelled` always means a paid session. */
export interface Booking {
  id: string;
  patientId: string;
  patientName: string;
  therapistId: string;
  therapistName: string;
  startAt: number;
  durationMin: number;
  status: BookingStatus;
  priceMinor: number;
  currency: Currency;
  paymentId: string | null;
  roomName: string;
  holdExpiresAt: number | null;
  attendance: Attendance;
  /**
   * By the `processor` when the payment was refunded or disputed there, and by
   * the `operator` when the therapist was suspended or closed their account.
   */
  cancellation?: {by: Side | 'processor' | 'operator'; at: number};
  proposal?: Proposal;
  /** When each of its proposals was made, the earlier ones too. */
  proposedAt?: number[];
  /** Why its patient can cancel it at no cost right up to its start. */
  refundable?: 'confirmedLate' | 'proposedTime';
  /** Its latest reschedule, and how many it has had. */
  move?: {from: number; at: number; count: number};
  /** The care plan, and the hour of it, that it was booked for. */
  plan?: {id: string; at: number};
  createdAt: number;
}

export const endOf = (startAt: number): number =>
  startAt + SESSION_MINUTES * MINUTE;

export const joinOpensAt = (startAt: number): number =>
  startAt - JOIN_EARLY_MINUTES * MINUTE;

export const canJoin = (
  {status, startAt}: Pick<Booking, 'status' | 'startAt'>,
  now: number,
): boolean =>
  status === 'confirmed' && now >= joinOpensAt(startAt) && now < endOf(startAt);

/** Which side of a booking someone is on, or null for anyone else. */
export function sideOf(
  booking: Pick<Booking, 'patientId' | 'therapistId'>,
  userId: string,
): Side | null {
  if (booking.patientId === userId) {
    return 'patient';
  }
  return booking.therapistId === userId ? 'therapist' : null;
}

export const otherParty = (
  booking: Pick<Booking, `${'patient' | 'therapist'}${'Id' | 'Name'}`>,
  userId: string,
): {id: string; name: string} =>
  booking.patientId === userId
    ? {id: booking.therapistId, name: booking.therapistName}
    : {id: booking.patientId, name: booking.patientName};
