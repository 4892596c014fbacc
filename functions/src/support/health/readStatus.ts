import type {Query} from 'firebase-admin/firestore';
import {ageInDays, STARTING_RATES} from '../../../../domain/directory/rates';
import type {
  Health,
  Queue,
  Status,
} from '../../../../domain/support/health/status';
import {
  DEAD_MAIL_AFTER,
  isMailStuck,
} from '../../../../domain/support/health/troubles';
import {
  notifications,
  payments,
  profiles,
  supportCases,
} from '../../collections';
import type {Job} from '../../core/area';
import {countAll} from '../../core/backlog';
import type {Context} from '../../core/context';
import {readRates} from '../../directory/rates/table';
import {readBacklogs, readJobStatus} from './readJobs';

/** The mail that is next in line tells whether any is stuck. */
const MAIL_LOOKED_AT = 20;

async function timesIn(query: Query<unknown>, field: string, most: number) {
  const {docs} = await query.select(field).limit(most).get();
  return docs.map((stored): number => stored.get(field));
}

async function queueOf(query: Query<unknown>, field: string): Promise<Queue> {
  const [count, [oldestAt = null]] = await Promise.all([
    countAll(query),
    timesIn(query, field, 1),
  ]);
  return {count, oldestAt};
}

/** Receipts not yet sent, and notices whose e-mail was tried and has not gone. */
async function readMail({db, now}: Context): Promise<Status['mail']> {
  const receipts = payments(db).where('mailReceiptAt', '>', 0);
  const notices = notifications(db).where(
    'mailingSince',
    '>',
    now() - DEAD_MAIL_AFTER,
  );
  const [count, ...times] = await Promise.all([
    countAll(receipts, notices),
    timesIn(receipts, 'paidAt', MAIL_LOOKED_AT),
    timesIn(notices, 'mailingSince', MAIL_LOOKED_AT),
  ]);
  const since = times.flat();
  return {
    count,
    oldestAt: since.length > 0 ? Math.min(...since) : null,
    isStuck: since.some(time => isMailStuck(now() - time)),
  };
}

export async function readStatus(
  context: Context,
  deployed: Job[],
): Promise<Status> {
  const {db, now} = context;
  const refunds = (status: string) =>
    countAll(payments(db).where('refund.status', '==', status));
  const [jobs, owed, failed, mail, applicants, cases, rates] =
    await Promise.all([
      Promise.all(deployed.map(job => readJobStatus(context, job))),
      refunds('owed'),
      refunds('failed'),
      readMail(context),
      queueOf(profiles(db).where('waitingSince', '>', 0), 'waitingSince'),
      queueOf(
        supportCases(db).where('status', '==', 'open').orderBy('createdAt'),
        'createdAt',
      ),
      readRates(db),
    ]);
  return {
    at: now(),
    jobs,
    refunds: {owed, failed},
    mail,
    applicants,
    cases,
    ratesAgeDays:
      rates === STARTING_RATES ? null : Math.max(0, ageInDays(rates, now())),
  };
}

export async function readWithBacklogs(
  context: Context,
  jobs: Job[],
): Promise<Health> {
  const [status, backlogs] = await Promise.all([
    readStatus(context, jobs),
    readBacklogs(context, jobs),
  ]);
  return {...status, backlogs};
}
