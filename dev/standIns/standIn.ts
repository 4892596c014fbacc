import type {Router} from 'express';

/** One outside service, played at the level of its protocol. */
export interface StandIn {
  /** Plain JSON, which `npm run dev` keeps between runs. */
  state: object;
  /** The ways that it can be broken, each with its label in the panel. */
  faults: Record<string, string>;
  routes?: Router;
  close?(): unknown;
}

export interface StandInOptions {
  /** The names of the faults that are switched on. */
  broken: Set<string>;
  /** Where a webhook goes. Missing when handlers run inside a test's own process. */
  functionUrl?(name: string): string;
}
