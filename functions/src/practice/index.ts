import type {Area} from '../core/area';
import {checkAvailability} from './checkAvailability';
import {listBusyTime} from './listBusyTime';

export const practice: Area = {
  endpoints: [listBusyTime],
  jobs: [checkAvailability],
};
