import type {Area} from '../core/area';
import {listSlots} from './listSlots';

export const scheduling: Area = {endpoints: [listSlots]};
