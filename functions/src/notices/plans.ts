import {noticesOfPlan} from '../../../domain/notices/planNotices';
import {users} from '../collections';
import type {Trigger} from '../core/area';
import {readPlan} from '../scheduling/slots/planHours';
import {noticesAbout} from './inbox';

export const announcePlan: Trigger = {
  collection: 'carePlans',
  async run(context, planId) {
    const {db, push, now} = context;
    const earlier = await noticesAbout(db, 'planId', planId);
    const plan = await readPlan(context, planId);
    if (!plan) {
      return;
    }
    const patient = (await users(db).doc(plan.patientId).get()).data();
    const notices = noticesOfPlan(plan, (patient ?? plan).timezone, now());

    await Promise.all(
      notices.map(({kind, to, startAt, repeats}) =>
        push.send({
          userId: plan[`${to}Id`],
          kind,
          params: {planId, startAt},
          occasion: repeats?.occasion ?? `${planId}_${startAt}`,
          createdAt: repeats?.at ?? now(),
          renews: repeats !== undefined,
        }),
      ),
    );
    await earlier.retire(
      ({kind, params}) =>
        !notices.some(
          item =>
            item.kind === kind &&
            'startAt' in params &&
            item.startAt === params.startAt,
        ),
    );
  },
};
