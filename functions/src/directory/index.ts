import type {Area} from '../core/area';
import {browseTherapists} from './browseTherapists';
import {matchTherapists} from './matchTherapists';
import {
  refreshOnAvailability,
  refreshOnBooking,
  refreshOnPlan,
  renewDirectory,
} from './refresh';
import {reopenMatches} from './reopenMatches';

export const directory: Area = {
  endpoints: [browseTherapists, matchTherapists, reopenMatches],
  jobs: [renewDirectory],
  triggers: [refreshOnBooking, refreshOnAvailability, refreshOnPlan],
};
