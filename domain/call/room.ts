import {z} from 'zod';
import {canJoin, endOf, joinOpensAt, type Booking} from '../booking/booking';
import {idSchema} from '../id';
import {defineCall} from '../serverCall';
import {HOUR} from '../time';
import type {CallRefusal} from './refusals';

/** How long after its end a call that has connected can still reconnect. */
const OVERTIME = HOUR;

export const roomClosesAt = (startAt: number): number =>
  endOf(startAt) + OVERTIME;

/** Why a booking's room cannot be entered now, or null when it can. */
export function roomRefusal(
  booking: Pick<Booking, 'status' | 'startAt' | 'attendance'>,
  now: number,
): CallRefusal | null {
  const {status, startAt, attendance} = booking;
  if (canJoin(booking, now)) {
    return null;
  }
  if (now < endOf(startAt)) {
    return status === 'confirmed' && now < joinOpensAt(startAt)
      ? 'roomNotOpenYet'
      : 'sessionCalledOff';
  }
  const ranOver =
    (status === 'confirmed' || status === 'completed') &&
    attendance.connectedAt !== null;
  return ranOver && now < roomClosesAt(startAt) ? null : 'roomClosed';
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

export const checkInCall = defineCall()({
  name: 'checkIn',
  roles: ['patient', 'therapist'],
  input: z.strictObject({bookingId: idSchema, connected: z.boolean()}),
  hourlyLimit: 600,
});
