import {HOLD_MINUTES} from '../../../domain/booking/checkout';
import {Refusal} from '../../../domain/refusal';
import {
  WAITING_DAYS,
  waitForHourCall,
} from '../../../domain/scheduling/waitingList';
import {DAY, MINUTE} from '../../../domain/core/time';
import type {Area, Job} from '../core/area';
import {handle} from '../core/endpoint';
import {forEachDocument} from '../core/paging';
import {readHours} from '../scheduling/hours';
import {
  hasOpenHour,
  tellWhoWaits,
  waitingList,
} from '../scheduling/waitingList';

export const waitForHour = handle(
  waitForHourCall,
  async ({db, now}, {id: patientId}, {therapistId, waiting}) => {
    const entry = waitingList(db).doc(`${therapistId}_${patientId}`);
    if (!waiting) {
      await entry.delete();
      return null;
    }
    const hours = await readHours(db, therapistId);
    if (!hours.listing) {
      throw new Refusal('therapistUnavailable');
    }
    if (hasOpenHour(hours, now())) {
      throw new Refusal('hoursAreOpen');
    }
    await entry.set({
      patientId,
      therapistId,
      createdAt: now(),
      dueAt: now() + (HOLD_MINUTES + 1) * MINUTE,
    });
    return null;
  },
);

/**
 * Whatever opens an hour tells the list, except a hold that lapses. So an entry
 * is looked at once when any hold would have lapsed, and once more to expire it.
 */
export const sweepWaitingList: Job = {
  name: 'sweepWaitingList',
  schedule: 'every 5 minutes',
  run: context =>
    forEachDocument(
      waitingList(context.db)
        .where('dueAt', '<=', context.now())
        .orderBy('dueAt'),
      async entry => {
        const {therapistId, createdAt} = entry.data();
        const hours = await readHours(context.db, therapistId);
        const expiresAt = createdAt + WAITING_DAYS * DAY;
        if (hasOpenHour(hours, context.now())) {
          await tellWhoWaits(context, hours);
        } else if (context.now() < expiresAt) {
          await entry.ref.update({dueAt: expiresAt});
        } else {
          await entry.ref.delete();
        }
      },
    ),
};

export const waiting: Area = {
  endpoints: [waitForHour],
  jobs: [sweepWaitingList],
};
