import type {Area, Job} from '../core/area';
import {forEachDocument} from '../core/paging';
import {acceptPlan, endPlan, skipPlanHour} from './answers';
import {carePlans, changePlan} from './plans';
import {proposePlan} from './proposePlan';

/** Storing a plan again records what has lapsed, and its followers then send what is due. */
export const advancePlans: Job = {
  name: 'advancePlans',
  schedule: 'every 5 minutes',
  run: context =>
    forEachDocument(
      carePlans(context.db)
        .where('dueAt', '<=', context.now())
        .orderBy('dueAt'),
      ({id}) => changePlan(context, id, plan => plan),
    ),
};

export const plans: Area = {
  endpoints: [proposePlan, acceptPlan, skipPlanHour, endPlan],
  jobs: [advancePlans],
};
