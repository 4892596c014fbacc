import type {Context} from '../../functions/src/core/context';

export interface Check {
  name: string;
  /** What to do about a failure that is no `Fault`. */
  remedy: string;
  /** Returns what it saw working. */
  run(context: Context): Promise<string>;
}

/** A failure that the check understood. */
export class Fault extends Error {
  readonly remedy: string;

  constructor(problem: string, remedy: string) {
    super(problem);
    this.remedy = remedy;
  }
}
