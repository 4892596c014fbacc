import type {Currency} from '../core/money';
import {MINUTE} from '../core/time';
import type {Attendance} from './attendance';
import type {Proposal} from './proposal';

export const SESSION_MINUTES = 50;
export const JOIN_EARLY_MINUTES = 10;

export type BookingStatus =
  'held' | 'confirmed' | 'cancelled' | 'completed' | 'no_show' | 'refunded';

/** The statuses of a booking that was confirmed. Only these appear in a list of sessions. */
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
  /** A short, free meeting before any session. */
  firstMeeting?: true;
  createdAt: number;
}

/** When a slot ends. The session in it may be shorter. */
export const endOf = (startAt: number): number =>
  startAt + SESSION_MINUTES * MINUTE;

export type SessionTime = Pick<Booking, 'startAt'> &
  Partial<Pick<Booking, 'durationMin'>>;

export const sessionEndOf = ({
  startAt,
  durationMin = SESSION_MINUTES,
}: SessionTime): number => startAt + durationMin * MINUTE;

/** A free session takes no card. It ends as any other does, and no money follows. */
export const isFree = ({
  priceMinor,
}: Partial<Pick<Booking, 'priceMinor'>>): boolean => priceMinor === 0;

export const joinOpensAt = (startAt: number): number =>
  startAt - JOIN_EARLY_MINUTES * MINUTE;

export const canJoin = (
  session: SessionTime & Pick<Booking, 'status'>,
  now: number,
): boolean =>
  session.status === 'confirmed' &&
  now >= joinOpensAt(session.startAt) &&
  now < sessionEndOf(session);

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
