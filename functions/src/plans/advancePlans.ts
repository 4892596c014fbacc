import {carePlans} from '../collections';
import type {Job} from '../core/area';
import {countAll} from '../core/backlog';
import type {Context} from '../core/context';
import {forEachDocument} from '../core/paging';
import {changePlan} from './changePlan';
import {chargeDueHour} from './chargeDueHour';

const duePlans = ({db, now}: Context) =>
  carePlans(db).where('dueAt', '<=', now()).orderBy('dueAt');

/**
 * Saving a plan again records what has expired, and fires the triggers that
 * send its notices. A plan that pays for itself is then charged.
 */
export const advancePlans: Job = {
  name: 'advancePlans',
  schedule: 'every 5 minutes',
  backlog: context => countAll(duePlans(context)),
  run: context =>
    forEachDocument(duePlans(context), async ({id}) => {
      await changePlan(context, id, plan => plan);
      await chargeDueHour(context, id);
    }),
};
