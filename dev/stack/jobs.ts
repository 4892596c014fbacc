import {jobs} from '../../functions/src/areas';
import type {Ports} from '../addresses';
import {functionUrl} from './emulators';

export const jobNames = jobs.map(job => job.name);

/** The emulator never fires a schedule, but runs the job when its trigger's address is called. */
export async function runJob(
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
    return runJob(ports, name, generation + 1);
  }
  if (!ok) {
    throw new Error(`The job ${name} answered ${status}`);
  }
}
