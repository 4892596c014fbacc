import type {Area} from '../core/area';
import {advancePlans} from './advancePlans';
import {acceptPlan, endPlan, skipPlanHour} from './answers';
import {endAutoPay, startAutoPay} from './autoPay';
import {offerSession, proposePlan} from './proposePlan';
import {finishTimeOff} from './settleTimeOff';
import {previewTimeOff, takeTimeOff} from './timeOff';

export const plans: Area = {
  endpoints: [
    proposePlan,
    offerSession,
    acceptPlan,
    skipPlanHour,
    endPlan,
    startAutoPay,
    endAutoPay,
    previewTimeOff,
    takeTimeOff,
  ],
  jobs: [advancePlans, finishTimeOff],
};
