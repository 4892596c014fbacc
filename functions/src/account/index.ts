import {STAFF_ROLES} from '../../../domain/core/role';
import type {Area} from '../core/area';
import {chooseRole} from './chooseRole';
import {grantConsents} from './consents';
import {readMarket} from './market';
import {measureStorage} from './measureStorage';
import {changeName} from './names';
import {readClock} from './readClock';
import {redeemSignInCode, sendSignInCode} from './signInCodes';
import {grantRole, removeRole} from './staff';
import {withdrawConsent} from './withdrawConsent';

export const account: Area = {
  endpoints: [
    sendSignInCode,
    redeemSignInCode,
    chooseRole,
    changeName,
    grantConsents,
    withdrawConsent,
    readClock,
    readMarket,
  ],
  jobs: [measureStorage],
  commands: STAFF_ROLES.flatMap(role => [grantRole(role), removeRole(role)]),
};
