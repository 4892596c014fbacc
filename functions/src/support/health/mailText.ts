import {formatMoney} from '../../../../domain/core/money';
import {DAY, HOUR, MINUTE} from '../../../../domain/core/time';
import {ADVICE} from '../../../../domain/support/health/advice';
import type {
  Health,
  JobStatus,
  Queue,
} from '../../../../domain/support/health/status';
import {
  troublesOf,
  type HealthTrouble,
} from '../../../../domain/support/health/troubles';
import {
  leftToOperatorOf,
  type Money,
  type Week,
} from '../../../../domain/support/health/weeks';
import type {SupportCase} from '../../../../domain/support/cases/supportCase';
import type {Mail} from '../../core/gateways';

/** The operator's mail holds only counts, times, job names, and cases' ids and kinds. */
export type OperatorMail = Omit<Mail, 'to'>;

const paragraphs = (...parts: string[][]) =>
  parts
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');

function troubleLines(trouble: HealthTrouble) {
  const {title, remedy} = ADVICE[trouble.kind];
  return [
    'jobs' in trouble ? `${title}: ${trouble.jobs.join(', ')}` : title,
    remedy,
  ];
}

export function alertMail(
  troubles: HealthTrouble[],
  cases: Pick<SupportCase, 'id' | 'kind'>[],
): OperatorMail {
  const newCases = cases.length > 0 ? [`New cases: ${cases.length}`] : [];
  const headlines = [
    ...troubles.map(({kind}) => ADVICE[kind].title),
    ...newCases,
  ];
  return {
    subject: `Amaina: ${headlines.join('. ')}`,
    text: paragraphs(
      ...troubles.map(troubleLines),
      [...newCases, ...cases.map(({id, kind}) => `${id} ${kind}`)],
      ['Sign in to the app as support for more.'],
    ),
  };
}

function ago(time: number) {
  if (time < 2 * HOUR) {
    return `${Math.floor(time / MINUTE)} min ago`;
  }
  return time < 2 * DAY
    ? `${Math.floor(time / HOUR)} hours ago`
    : `${Math.floor(time / DAY)} days ago`;
}

function moneyLine(money: Money) {
  const amount = (minor: number) => formatMoney(minor, money.currency, 'en');
  return `${money.isTest ? 'Test money' : 'Money'}: ${amount(money.grossMinor)} charged, ${amount(money.refundsMinor)} returned, ${amount(money.coveredMinor)} covered, ${amount(leftToOperatorOf(money))} left to you`;
}

const weekLines = ({week, totals}: Week) =>
  totals
    ? [
        `The week of ${week}`,
        `Sign-ups: patients ${totals.signUps.patient}, therapists ${totals.signUps.therapist}`,
        `First bookings: ${totals.firstBookings}`,
        `Sessions held: ${totals.sessionsHeld}`,
        `Failed calls: ${totals.failedCalls} of ${totals.failedCalls + totals.sessionsHeld}`,
        `Patients who came back: ${totals.patientsBack} of ${totals.patientsSeen}`,
        ...totals.money.map(moneyLine),
      ]
    : [];

export function summaryMail(health: Health, weeks: Week[]): OperatorMail {
  const {at, refunds, backlogs, ratesAgeDays} = health;
  const troubles = troublesOf(health);
  const queue = ({count, oldestAt}: Queue) =>
    oldestAt === null ? count : `${count}, the oldest ${ago(at - oldestAt)}`;
  const jobLine = ({name, succeededAt}: JobStatus) =>
    `${name}: ${succeededAt === null ? 'no success yet' : ago(at - succeededAt)}${backlogs[name] ? `, ${backlogs[name]} waiting` : ''}`;

  return {
    subject: `Amaina today: ${troubles.length > 0 ? 'something needs you' : 'all is well'}`,
    text: paragraphs(
      ...troubles.map(troubleLines),
      [
        `Open cases: ${queue(health.cases)}`,
        `Applicants: ${queue(health.applicants)}`,
        `Refunds owed: ${refunds.owed + refunds.failed}, of which failed: ${refunds.failed}`,
        `Mail waiting: ${queue(health.mail)}`,
        `Age of the exchange rates, in days: ${ratesAgeDays ?? 'none are set'}`,
      ],
      ...weeks.map(weekLines),
      ['Each job’s last success', ...health.jobs.map(jobLine)],
      [
        'This comes every day. If one is missing, the jobs or the mail are down.',
      ],
    ),
  };
}
