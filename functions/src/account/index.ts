import type {Area} from '../core/area';
import {chooseRole} from './chooseRole';
import {grantConsents} from './consents';
import {withdrawConsent} from './withdrawConsent';

export const account: Area = {
  endpoints: [chooseRole, grantConsents, withdrawConsent],
};
