import type {Area} from '../core/area';
import {advancePlans} from './advancePlans';
import {acceptPlan, endPlan, skipPlanHour} from './answers';
import {proposePlan} from './proposePlan';

export const plans: Area = {
  endpoints: [proposePlan, acceptPlan, skipPlanHour, endPlan],
  jobs: [advancePlans],
};
