import type {Area} from '../core/area';
import {checkAvailability} from '../scheduling/checkAvailability';
import {listBusyTime} from '../scheduling/listBusyTime';

export const practice: Area = {
  endpoints: [listBusyTime],
  jobs: [checkAvailability],
};
