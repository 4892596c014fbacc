import {carePlans} from '../collections';
import type {Job} from '../core/area';
import {forEachDocument} from '../core/paging';
import {changePlan} from './changePlan';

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
