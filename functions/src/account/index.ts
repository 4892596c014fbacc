import type {Area} from '../core/area';
import {chooseRole} from './chooseRole';
import {grantConsents} from './consents';

export const account: Area = {endpoints: [chooseRole, grantConsents]};
