import {
  canJoin,
  joinOpensAt,
  sessionEndOf,
  type Booking,
  type SessionTime,
} from '../booking/booking';
import {bookingInput} from '../booking/checkout';
import {defineCall} from '../core/serverCall';
import {HOUR} from '../core/time';

export type CallRefusal = 'roomNotOpenYet' | 'roomClosed' | 'sessionCalledOff';

/** How long after its end a call that has connected can still reconnect. */
const OVERTIME = HOUR;

export const roomClosesAt = (session: SessionTime): number =>
  sessionEndOf(session) + OVERTIME;

type Session = SessionTime & Pick<Booking, 'status' | 'attendance'>;

/** Past a session's end, whether its call may still be going on. */
export const canRejoin = (session: Session, now: number): boolean =>
  now >= sessionEndOf(session) &&
  now < roomClosesAt(session) &&
  (session.status === 'confirmed' || session.status === 'completed') &&
  session.attendance.connectedAt !== null;

/** Why a booking's room cannot be entered now, or null when it can. */
export function roomRefusal(booking: Session, now: number): CallRefusal | null {
  const {status, startAt} = booking;
  if (canJoin(booking, now)) {
    return null;
  }
  if (
    now < sessionEndOf(booking) &&
    status !== 'completed' &&
    status !== 'no_show'
  ) {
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
  input: bookingInput,
  hourlyLimit: 120,
});
