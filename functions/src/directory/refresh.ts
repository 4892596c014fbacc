import {listings} from '../collections';
import type {Job, Trigger} from '../core/area';
import {leftOfScan, scanResumably} from '../core/paging';
import {sessionTrigger} from '../core/sessionTrigger';
import {readPlan} from '../scheduling/slots/planHours';
import {publishAvailability} from '../scheduling/slots/publish';

export const refreshOnAvailability: Trigger = {
  collection: 'availability',
  run: publishAvailability,
};

/** Rows ignore holds, so taking one, releasing it or letting it lapse changes none. */
export const refreshOnBooking = sessionTrigger((context, {therapistId}) =>
  publishAvailability(context, therapistId),
);

export const refreshOnPlan: Trigger = {
  collection: 'carePlans',
  async run(context, planId) {
    const plan = await readPlan(context, planId);
    if (plan) {
      await publishAvailability(context, plan.therapistId);
    }
  },
};

/**
 * Extends each row's slots by a day, and repairs any row that a failure left
 * stale.
 */
export const renewDirectory: Job = {
  name: 'renewDirectory',
  schedule: 'every 24 hours',
  backlog: ({db}) => leftOfScan(renewDirectory.name, listings(db)),
  run: context =>
    scanResumably(renewDirectory.name, listings(context.db).select(), ({id}) =>
      publishAvailability(context, id),
    ),
};
