import type {Area} from '../core/area';
import {checkIn} from './checkIn';
import {issueVideoToken} from './issueVideoToken';
import {clearRooms} from './rooms';

export const call: Area = {
  endpoints: [issueVideoToken, checkIn],
  jobs: [clearRooms],
};
