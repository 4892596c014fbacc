import type {JobState} from './jobs';

/** A count stops here, where Firestore would begin to bill a second read. */
export const MOST_COUNTED = 1000;

export interface JobStatus {
  name: string;
  interval: number;
  state: JobState;
  succeededAt: number | null;
  /** The code of its last run's failure. */
  failure: string | null;
}

export interface Queue {
  count: number;
  oldestAt: number | null;
}

/** How the service stands at one moment. It holds only counts and times. */
export interface Status {
  at: number;
  jobs: JobStatus[];
  /** Refunds that the processor has yet to accept, and those that it failed. */
  refunds: {owed: number; failed: number};
  mail: Queue & {isStuck: boolean};
  applicants: Queue;
  cases: Queue;
  /** Null until the operator sets any. */
  ratesAgeDays: number | null;
}

export interface Health extends Status {
  /** By job. One is left out if nothing can wait for it, or if it could not be counted. */
  backlogs: Record<string, number>;
}
