import {listings} from '../collections';
import type {Follower, Job} from '../core/area';
import {scanResumably} from '../core/paging';
import {followSessions} from '../core/sessionTrigger';
import {readPlan} from '../scheduling/slots/planHours';
import {publishHours} from '../scheduling/slots/publish';

export const followHours: Follower = {
  collection: 'availability',
  run: publishHours,
};

/** Rows ignore holds, so taking one, releasing it or letting it lapse changes none. */
export const followBookings = followSessions((context, {therapistId}) =>
  publishHours(context, therapistId),
);

export const followPlans: Follower = {
  collection: 'carePlans',
  async run(context, planId) {
    const plan = await readPlan(context, planId);
    if (plan) {
      await publishHours(context, plan.therapistId);
    }
  },
};

/** Moves each row's packed slots on by a day, and mends any row that a failure left behind. */
export const renewDirectory: Job = {
  name: 'renewDirectory',
  schedule: 'every 24 hours',
  run: context =>
    scanResumably(renewDirectory.name, listings(context.db).select(), ({id}) =>
      publishHours(context, id),
    ),
};
