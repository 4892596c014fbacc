import {z} from 'zod';
import {canJoin, endOf, joinOpensAt, type Booking} from '../booking/booking';
import {idSchema} from '../core/id';
import {defineCall} from '../core/serverCall';
import {HOUR} from '../core/time';

export type CallRefusal = 'roomNotOpenYet' | 'roomClosed' | 'sessionCalledOff';

/** How long after its end a call that has connected can still reconnect. */
const OVERTIME = HOUR;

export const roomClosesAt = (startAt: number): number =>
  endOf(startAt) + OVERTIME;

type Session = Pick<Booking, 'status' | 'startAt' | 'attendance'>;

/** Past minute 50, whether its call may still be going on. */
export const canRejoin = (
  {status, startAt, attendance}: Session,
  now: number,
): boolean =>
  now >= endOf(startAt) &&
  now < roomClosesAt(startAt) &&
  (status === 'confirmed' || status === 'completed') &&
  attendance.connectedAt !== null;

/** Why a booking's room cannot be entered now, or null when it can. */
export function roomRefusal(booking: Session, now: number): CallRefusal | null {
  const {status, startAt} = booking;
  if (canJoin(booking, now)) {
    return null;
  }
  if (now < endOf(startAt) && status !== 'completed' && status !== 'no_show') {
    return status === 'confirmed' && now < joinOpensAt(startAt)
      ? 'roomNotOpenYet'
      : 'sessionCalledOff';
  }
  return canRejoin(booking, now) ? null : 'roomClosed';
}

export interface IceSettings {
  iceServers: {urls: string[]; username: string; credential: string}[];
  iceTransportPolicy: 'all' | 'relay';
}

export interface VideoToken extends IceSettings {
  roomName: string;
  /** The server's time, which a phone with a wrong clock goes by. */
  issuedAt: number;
}

export const issueVideoTokenCall = defineCall<VideoToken>()({
  name: 'issueVideoToken',
  roles: ['patient', 'therapist'],
  input: z.strictObject({bookingId: idSchema}),
  hourlyLimit: 120,
});
