import type {Attendance, SessionTimes} from '../booking/attendance';
import {
  endOf,
  joinOpensAt,
  sessionEndOf,
  type Booking,
  type SessionTime,
  type Side,
} from '../booking/booking';
import {
  GRACE_MINUTES,
  OUTCOMES,
  isLongEnough,
  verdictOn,
} from '../booking/outcome';
import {mergeIntervals, overlaps, type Interval} from '../scheduling/intervals';
import {MINUTE} from '../core/time';
import {CHECK_IN_INTERVAL, type CheckIn} from './checkIn';

/** One lost check-in does not break a visit. */
const LONGEST_SILENCE = 2.5 * CHECK_IN_INTERVAL;

/** An unbroken stretch in the room, from its first check-in to its last. */
export interface Visit extends Interval {
  /** Chosen by the phone. The stretches on either side of a silence share it. */
  id: string;
  side: Side;
  connectedMs: number;
}

export type Attended = SessionTime & Pick<Booking, 'attendance' | 'proposal'>;

const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);

const connectedIn = (visits: Visit[]) =>
  sum(visits.map(({connectedMs}) => connectedMs));

const timeWithin = (intervals: Interval[], from: number, to: number) =>
  sum(
    intervals.map(({start, end}) =>
      Math.max(0, Math.min(end, to) - Math.max(start, from)),
    ),
  );

/** No call began before the room opened, or long before anybody checked in. */
function longestCall(startAt: number, visits: Visit[], now: number) {
  const firstSeen = Math.min(now, ...visits.map(({start}) => start));
  return now - Math.max(joinOpensAt(startAt), firstSeen - LONGEST_SILENCE);
}

/** Only the patient's room vouches for a connection, since a therapist would gain by claiming one. */
export function withCheckIn(
  {startAt}: Pick<Booking, 'startAt'>,
  visits: Visit[],
  {side, visitId: id, connectedMs, present}: CheckIn & {side: Side},
  now: number,
): Visit[] {
  const own = visits.filter(visit => visit.side === side && visit.id === id);
  const believed = Math.min(
    connectedMs - connectedIn(own),
    longestCall(startAt, visits, now) - connectedIn(visits),
  );
  const gained = side === 'patient' ? Math.max(0, believed) : 0;

  const [last] = own.slice(-1);
  if (!last || (present && now - last.end > LONGEST_SILENCE)) {
    return [...visits, {id, side, start: now, end: now, connectedMs: gained}];
  }
  const end = present ? Math.max(last.end, now) : last.end;
  return visits.map(visit =>
    visit === last
      ? {...last, end, connectedMs: last.connectedMs + gained}
      : visit,
  );
}

/** Version 1 recorded arrivals and no departures, so each stands for a visit that lasted to the end. */
export function version1Visits({startAt, attendance}: Attended): Visit[] {
  const {met, connectedAt, patientAt, therapistAt} = attendance;
  if (met !== undefined) {
    return [];
  }
  const end = endOf(startAt);
  // A call from before the start went on only if both rooms then checked in.
  const calledAt =
    connectedAt && (connectedAt >= startAt || (patientAt && therapistAt))
      ? connectedAt
      : end;
  const visit = (side: Side, connectedMs: number) => {
    const start = Math.min(attendance[`${side}At`] ?? end, calledAt);
    return {id: 'version1', side, start, end, connectedMs};
  };
  return [visit('patient', end - calledAt), visit('therapist', 0)].filter(
    ({start}) => start < end,
  );
}

export const graceEndsAt = (startAt: number): number =>
  startAt + GRACE_MINUTES * MINUTE;

function timesOf(session: SessionTime, visits: Visit[]): SessionTimes {
  const {startAt} = session;
  const visitsOf = (side: Side) => visits.filter(visit => visit.side === side);
  const there = {
    patient: mergeIntervals(visitsOf('patient')),
    therapist: mergeIntervals(visitsOf('therapist')),
  };
  const connectedMs = connectedIn(visits);
  // A connection shows that both were there, whatever check-ins were lost.
  const togetherMs = Math.max(
    connectedMs,
    sum(
      there.patient.map(({start, end}) =>
        timeWithin(there.therapist, start, end),
      ),
    ),
  );
  // A patient who found the therapist there is not at fault if the therapist then leaves.
  const countsUntil = (side: Side, stretch: Interval) =>
    side === 'patient' &&
    there.therapist.some(other => overlaps(other, stretch))
      ? sessionEndOf(session)
      : graceEndsAt(startAt);
  const timeOf = (side: Side) => ({
    arrivedAt: visitsOf(side)[0]?.start ?? null,
    totalMs: Math.max(togetherMs, timeWithin(there[side], -Infinity, Infinity)),
    waitedMs: sum(
      there[side].map(stretch =>
        timeWithin([stretch], startAt, countsUntil(side, stretch)),
      ),
    ),
  });
  return {
    patient: timeOf('patient'),
    therapist: timeOf('therapist'),
    connectedMs,
    togetherMs,
  };
}

/** What the visits add up to, and how the session ends if there are no more. */
export function tally(booking: Attended, visits: Visit[]) {
  const times = timesOf(booking, visits);
  const connected = visits.find(({connectedMs}) => connectedMs > 0);
  const attendance: Attendance = connected
    ? {
        connectedAt: booking.attendance.connectedAt ?? connected.end,
        met: isLongEnough(times),
      }
    : {connectedAt: null};
  const verdict = verdictOn({...booking, attendance}, times);
  return {attendance, times, verdict};
}

/** A session's outcome, with the attendance that its booking keeps as the reason. */
export function outcomeAtEnd(booking: Attended, visits: Visit[]) {
  const {attendance, times, verdict} = tally(booking, visits);
  return {...OUTCOMES[verdict], attendance: {...attendance, times}};
}

/**
 * The outcome of a session that is cut short, if its attendance has already
 * decided it. A patient who came and had too little of it is never charged.
 */
export function outcomeSoFar(booking: Attended, visits: Visit[]) {
  const outcome = outcomeAtEnd(booking, visits);
  const {met, times} = outcome.attendance;
  return !outcome.refund && (met || times.patient.arrivedAt === null)
    ? outcome
    : null;
}

/** Whose rooms were still checking in a moment ago. */
export const sidesThere = (visits: Visit[], now: number): Set<Side> =>
  new Set(
    visits
      .filter(({end}) => now - end <= LONGEST_SILENCE)
      .map(({side}) => side),
  );

export const areBothThere = (visits: Visit[], now: number): boolean =>
  sidesThere(visits, now).size === 2;
