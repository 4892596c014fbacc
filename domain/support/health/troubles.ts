import {DAY, MINUTE} from '../../core/time';
import {STALE_DAYS} from '../../directory/rates';
import type {Queue, Status} from './status';

/** The longest that an applicant or a case should wait. */
export const MOST_WAIT_DAYS = 3;

export const JOB_TROUBLES = ['failing', 'stopped', 'neverRan'] as const;
export type JobTrouble = (typeof JOB_TROUBLES)[number];

/** Something that will not mend by itself. */
export type HealthTrouble =
  | {kind: JobTrouble; jobs: string[]}
  | {kind: 'refunds' | 'mail' | 'cases' | 'applicants' | 'rates'};

export type TroubleKind = HealthTrouble['kind'];

/** Mail that has been refused for longer has a dead address, which nobody here can mend. */
export const DEAD_MAIL_AFTER = 3 * DAY;

export const isMailStuck = (waited: number): boolean =>
  waited > 30 * MINUTE && waited < DEAD_MAIL_AFTER;

/** What needs a person, the most urgent first. */
export function troublesOf(status: Status): HealthTrouble[] {
  const {at, refunds, mail, cases, applicants, ratesAgeDays} = status;
  const isOverdue = ({oldestAt}: Queue) =>
    oldestAt !== null && at - oldestAt > MOST_WAIT_DAYS * DAY;
  const others = [
    {kind: 'mail', holds: mail.isStuck},
    {kind: 'refunds', holds: refunds.failed > 0},
    {kind: 'cases', holds: isOverdue(cases)},
    {kind: 'applicants', holds: isOverdue(applicants)},
    {kind: 'rates', holds: (ratesAgeDays ?? Infinity) > STALE_DAYS},
  ] as const;

  return [
    ...JOB_TROUBLES.map(kind => ({
      kind,
      jobs: status.jobs.filter(job => job.state === kind).map(job => job.name),
    })).filter(({jobs}) => jobs.length > 0),
    ...others.filter(({holds}) => holds).map(({kind}) => ({kind})),
  ];
}

/** What tells one trouble from another. A job that fails and then stops is still the same one. */
export const keysOf = (trouble: HealthTrouble): string[] =>
  'jobs' in trouble ? trouble.jobs : [trouble.kind];
