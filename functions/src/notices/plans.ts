import {isAmong} from '../../../domain/notices/planNotices';
import type {Trigger} from '../core/area';
import {readPlan} from '../scheduling/slots/planHours';
import {noticesAbout} from './inbox';
import {readPlanNotices} from './stillTrue';

export const announcePlan: Trigger = {
  collection: 'carePlans',
  async run(context, planId) {
    const {db, push, now} = context;
    const earlier = await noticesAbout(db, 'planId', planId);
    const plan = await readPlan(context, planId);
    if (!plan) {
      return;
    }
    const notices = await readPlanNotices(context, plan);

    await Promise.all(
      notices.map(({kind, to, repeats, occasion, ...times}) =>
        push.send({
          userId: plan[`${to}Id`],
          kind,
          params: {planId, ...times},
          occasion:
            repeats?.occasion ?? occasion ?? `${planId}_${times.startAt}`,
          createdAt: repeats?.at ?? now(),
          renews: repeats !== undefined,
        }),
      ),
    );
    await earlier.retire(notice => !isAmong(notices, notice));
  },
};
