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

/** A fault that meets only the requests that quote this text, and so only the person who wrote it. */
export const scopedFault = (name: string, text: string): string =>
  `${name}:${text}`;

/** The faults that a request with this body meets. */
export const faultsMetBy = (broken: Set<string>, body: string): Set<string> =>
  new Set(
    [...broken].flatMap(fault => {
      const [name = '', text = ''] = fault.split(/:(.*)/);
      return body.includes(text) ? name : [];
    }),
  );
