import {carePlans} from '../collections';
import type {Job} from '../core/area';
import {forEachDocument} from '../core/paging';
import {changePlan} from './changePlan';
import {chargeDueHour} from './chargeDueHour';

/**
 * Saving a plan again records what has expired, and fires the triggers that
 * send its notices. A plan that pays for itself is then charged.
 */
export const advancePlans: Job = {
  name: 'advancePlans',
  schedule: 'every 5 minutes',
  run: context =>
    forEachDocument(
      carePlans(context.db)
        .where('dueAt', '<=', context.now())
        .orderBy('dueAt'),
      async ({id}) => {
        await changePlan(context, id, plan => plan);
        await chargeDueHour(context, id);
      },
    ),
};
