import {setTimeout as sleep} from 'node:timers/promises';
import {MINUTE} from '../../domain/core/time';
import {jobs} from '../../functions/src/areas';
import type {Ports} from '../addresses';
import {functionUrl} from './emulators';
import {isEnding} from './lifetime';

export const jobNames = jobs.map(job => job.name);

/** The emulator never fires a schedule, but runs the job when its trigger's address is called. */
export async function triggerJob(
  ports: Ports,
  name: string,
  generation = 0,
): Promise<void> {
  const {ok, status} = await fetch(
    functionUrl(ports, `${encodeURIComponent(name)}-${generation}`),
    {method: 'POST'},
  );
  // Each pause of the triggers retires their addresses, which then answer 204 and run nothing.
  if (status === 204) {
    return triggerJob(ports, name, generation + 1);
  }
  if (!ok) {
    throw new Error(`The job ${name} answered ${status}`);
  }
}

/** One at a time and spread over the minute, so that they leave the emulator's workers to the app. */
export async function runJobsEachMinute(ports: Ports): Promise<never> {
  for (;;) {
    for (const name of jobNames) {
      await sleep(MINUTE / jobNames.length);
      if (!isEnding()) {
        await triggerJob(ports, name).catch(
          failure => isEnding() || console.error(String(failure)),
        );
      }
    }
  }
}
