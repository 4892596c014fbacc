import {
  jobIntervalOf,
  jobStateOf,
} from '../../../../domain/support/health/jobs';
import type {JobStatus} from '../../../../domain/support/health/status';
import {jobRuns} from '../../collections';
import type {Job} from '../../core/area';
import type {Context} from '../../core/context';
import {logFailure} from '../../core/log';
import {readDocument} from '../../core/readDocument';

/** A job that has yet to succeed is timed from the first look at it. */
export async function readJobStatus(
  {db, now}: Context,
  {name, schedule}: Job,
): Promise<JobStatus> {
  const record = jobRuns(db).doc(name);
  const runs = (await readDocument(record)).data() ?? {};
  const {expectedAt, succeededAt = null, failedAt = 0, failure = null} = runs;
  if (succeededAt === null && expectedAt === undefined) {
    await record.set({expectedAt: now()}, {merge: true});
  }
  const interval = jobIntervalOf(schedule);
  return {
    name,
    interval,
    state: jobStateOf(runs, interval, now()),
    succeededAt,
    failure: failedAt > (succeededAt ?? 0) ? failure : null,
  };
}

/** A backlog that cannot be counted hides nothing else. */
export async function readBacklogs(
  context: Context,
  jobs: Job[],
): Promise<Record<string, number>> {
  const backlogs: Record<string, number> = {};
  await Promise.all(
    jobs.map(({name, backlog}) =>
      backlog?.(context).then(
        count => (backlogs[name] = count),
        failure => logFailure(`${name}.backlog`, failure),
      ),
    ),
  );
  return backlogs;
}
