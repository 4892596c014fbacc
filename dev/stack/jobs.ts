import {jobs} from '../../functions/src/areas';
import type {Ports} from '../addresses';
import {functionUrl} from './emulators';

export const jobNames = jobs.map(job => job.name);

/** The emulator never fires a schedule, but runs the job when its trigger's address is called. */
export async function runJob(ports: Ports, name: string): Promise<void> {
  const {ok, status} = await fetch(
    functionUrl(ports, `${encodeURIComponent(name)}-0`),
    {method: 'POST'},
  );
  if (!ok) {
    throw new Error(`The job ${name} answered ${status}`);
  }
}
