import type {Area} from '../core/area';
import {checkIn} from './checkIn';
import {issueVideoToken} from './issueVideoToken';
import {clearRooms} from './rooms';
import {sayImHere} from './sayImHere';

export const call: Area = {
  endpoints: [issueVideoToken, checkIn, sayImHere],
  jobs: [clearRooms],
};
