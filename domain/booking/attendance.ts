import type {Side} from './booking';

export interface TimeInRoom {
  arrivedAt: number | null;
  totalMs: number;
  /** The part that counts towards having kept the appointment. */
  waitedMs: number;
}

export interface SessionTimes extends Record<Side, TimeInRoom> {
  connectedMs: number;
  /** How long both were in the room, connected or not. */
  togetherMs: number;
}

/** What a booking keeps of its check-ins, by the server's clock. It changes at most three times, since each write fires triggers. */
export interface Attendance {
  /** When the patient's room first reported a connection. */
  connectedAt: number | null;
  /** Whether the call has lasted long enough to be a session. */
  met?: boolean;
  /** Written when the session ends. */
  times?: SessionTimes;
  /** Version 1 kept only each side's first check-in from the start on, and `connectedAt`. */
  patientAt?: number | null;
  therapistAt?: number | null;
}

export const NO_ATTENDANCE: Attendance = {connectedAt: null};

/** In version 1 any connection was a meeting. */
export const hasMet = ({met, connectedAt}: Attendance): boolean =>
  met ?? connectedAt !== null;
