import type {Area} from '../core/area';
import {gatherPayouts} from './gatherPayouts';
import {markPayouts} from './markPayouts';
import {readPayoutDetails, savePayoutDetails} from './payoutDetails';

export const earnings: Area = {
  endpoints: [readPayoutDetails, savePayoutDetails],
  commands: [gatherPayouts, markPayouts],
};
