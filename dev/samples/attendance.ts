import {NO_ATTENDANCE} from '../../domain/booking/attendance';
import type {Side} from '../../domain/booking/booking';
import {outcomeAtEnd, type Visit} from '../../domain/call/visits';
import {MINUTE} from '../../domain/core/time';

/** Each came at the start and stayed for so many minutes, connected while both were there. */
export const sampleVisits = (
  start: number,
  minutes = {patient: 50, therapist: 50},
): Visit[] =>
  (['patient', 'therapist'] as const)
    .filter(side => minutes[side] > 0)
    .map(side => ({
      id: side,
      side,
      start,
      end: start + minutes[side] * MINUTE,
      connectedMs:
        side === 'patient'
          ? Math.min(minutes.patient, minutes.therapist) * MINUTE
          : 0,
    }));

/** How the server ends a session after those visits. */
export const sampleEnding = (startAt: number, minutes?: Record<Side, number>) =>
  outcomeAtEnd(
    {startAt, attendance: NO_ATTENDANCE},
    sampleVisits(startAt, minutes),
  );

/** Both tried for six minutes, and never connected. */
export const failedEnding = (startAt: number) =>
  outcomeAtEnd(
    {startAt, attendance: NO_ATTENDANCE},
    sampleVisits(startAt, {patient: 6, therapist: 6}).map(visit => ({
      ...visit,
      connectedMs: 0,
    })),
  );
