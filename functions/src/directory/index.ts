import type {Area} from '../core/area';
import {browseTherapists} from './browseTherapists';
import {
  followBookings,
  followHours,
  followPlans,
  renewDirectory,
} from './upkeep';

export const directory: Area = {
  endpoints: [browseTherapists],
  followers: [followBookings, followHours, followPlans],
  jobs: [renewDirectory],
};
