import type {Area} from '../core/area';
import {browseTherapists} from './browseTherapists';
import {matchTherapists} from './matchTherapists';
import {
  followBookings,
  followHours,
  followPlans,
  renewDirectory,
} from './refresh';
import {reopenMatches} from './reopenMatches';

export const directory: Area = {
  endpoints: [browseTherapists, matchTherapists, reopenMatches],
  jobs: [renewDirectory],
  followers: [followBookings, followHours, followPlans],
};
