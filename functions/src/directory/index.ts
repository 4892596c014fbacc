import type {Area} from '../core/area';
import {
  browseAsVisitor,
  browseTherapists,
  readListingAsVisitor,
} from './browseTherapists';
import {matchTherapists} from './matchTherapists';
import {setRates, showRates} from './rates/commands';
import {
  refreshOnAvailability,
  refreshOnBooking,
  refreshOnPlan,
  renewDirectory,
} from './refresh';
import {reopenMatches} from './reopenMatches';

export const directory: Area = {
  endpoints: [
    browseTherapists,
    browseAsVisitor,
    readListingAsVisitor,
    matchTherapists,
    reopenMatches,
  ],
  jobs: [renewDirectory],
  triggers: [refreshOnBooking, refreshOnAvailability, refreshOnPlan],
  commands: [showRates, setRates],
};
