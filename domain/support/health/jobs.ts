import {DAY, HOUR, MINUTE} from '../../core/time';

/** In Cloud Scheduler's words. A time of day is in UTC. */
export type JobSchedule =
  `every ${number} ${'minutes' | 'hours'}` | `every day ${number}:${string}`;

export function jobIntervalOf(schedule: JobSchedule): number {
  const [, count, unit] = schedule.split(' ');
  return count === 'day'
    ? DAY
    : Number(count) * (unit === 'hours' ? HOUR : MINUTE);
}

/** `jobRuns/{job}` */
export interface JobRuns {
  /** When Health first saw it without a success. */
  expectedAt?: number;
  startedAt?: number;
  succeededAt?: number;
  failedAt?: number;
  /** The code of its last failure, which the log entry has too. */
  failure?: string;
}

export type JobState =
  'working' | 'awaited' | 'retrying' | 'failing' | 'stopped' | 'neverRan';

/** How long a job may go without success. A frequent one gets three tries or more, and a daily one a single try. */
export const allowanceOf = (interval: number): number =>
  interval + Math.min(Math.max(2 * interval, 15 * MINUTE), 2 * HOUR);

/** A run that is killed records only its start, so a job is judged by its successes. */
export function jobStateOf(
  {expectedAt, startedAt, succeededAt, failedAt}: JobRuns,
  interval: number,
  now: number,
): JobState {
  const isLate = (since = now) => now - since > allowanceOf(interval);
  if (startedAt === undefined) {
    return isLate(expectedAt) ? 'neverRan' : 'awaited';
  }
  if (isLate(succeededAt ?? expectedAt)) {
    // A run that began and was not the one that succeeded shows that the schedule still fires.
    return isLate(startedAt) || startedAt <= (succeededAt ?? 0)
      ? 'stopped'
      : 'failing';
  }
  if (failedAt !== undefined && failedAt > (succeededAt ?? 0)) {
    return 'retrying';
  }
  return succeededAt === undefined ? 'awaited' : 'working';
}
