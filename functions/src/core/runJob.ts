import type {JobRuns} from '../../../domain/support/health/jobs';
import {jobRuns} from '../collections';
import type {Job} from './area';
import type {Context} from './context';
import {factsOf, logFailure} from './log';

function codeOf(failure: unknown): string {
  const {code, type, status, name} = factsOf(failure);
  return String(code ?? type ?? status ?? name ?? 'unknown');
}

/** Runs a job and records how it went. A record that cannot be written stops no work. */
export async function runJob(context: Context, job: Job): Promise<void> {
  const {db, now} = context;
  const record = (runs: JobRuns) =>
    jobRuns(db)
      .doc(job.name)
      .set(runs, {merge: true})
      .catch(failure => logFailure('jobRuns', failure));

  await record({startedAt: now()});
  try {
    await job.run(context);
  } catch (failure) {
    await record({failedAt: now(), failure: codeOf(failure)});
    throw failure;
  }
  await record({succeededAt: now()});
}
