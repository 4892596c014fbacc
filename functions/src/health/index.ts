import {readHealthCall} from '../../../domain/health/calls';
import type {Area, Job} from '../core/area';
import {handle} from '../core/endpoint';
import {countWeeks, listWeeks, markWeekStale} from './countWeeks';
import {alertOperator, mailSummary} from './mailOperator';
import {readWithBacklogs} from './readStatus';

/** `jobs` gives every area's jobs, this one's included. */
export const health = (jobs: () => Job[]): Area => ({
  endpoints: [
    handle(readHealthCall, context => readWithBacklogs(context, jobs())),
    listWeeks,
  ],
  jobs: [countWeeks, alertOperator(jobs), mailSummary(jobs)],
  triggers: [markWeekStale],
});
