import type {Side} from './booking';

/** Who came to a session, by the server's clock. Each instant is written once. */
export interface Attendance {
  /** Each side's first check-in at or after the start. */
  patientAt: number | null;
  therapistAt: number | null;
  /**
   * When the patient's room first reported the call connected. The therapist's
   * report is not taken, because it would let an absent one claim the fee.
   */
  connectedAt: number | null;
}

export const NO_ATTENDANCE: Attendance = {
  patientAt: null,
  therapistAt: null,
  connectedAt: null,
};

/** A booking's attendance after one more check-in. */
export function withCheckIn(
  {attendance, startAt}: {attendance: Attendance; startAt: number},
  {side, connected}: {side: Side; connected: boolean},
  now: number,
): Attendance {
  const next = {...attendance};
  if (now >= startAt) {
    next[`${side}At`] ??= now;
  }
  if (connected && side === 'patient') {
    next.connectedAt ??= now;
  }
  return next;
}
