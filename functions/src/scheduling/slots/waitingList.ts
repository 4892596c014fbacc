import {HOLD_MINUTES} from '../../../../domain/booking/checkout';
import {DAY, MINUTE} from '../../../../domain/core/time';
import {Refusal} from '../../../../domain/refusal';
import {
  waitForHourCall,
  WAITING_DAYS,
} from '../../../../domain/scheduling/waitingList';
import {waitingList} from '../../collections';
import type {Job} from '../../core/area';
import type {Context} from '../../core/context';
import {handle} from '../../core/endpoint';
import {forEachDocument} from '../../core/paging';
import {freeSlots, readHours, type Hours} from './availability';

export const hasOpenHour = (hours: Hours, now: number): boolean =>
  hours.listing !== undefined && freeSlots(hours, now).length > 0;

/** Everyone is told at once and leaves the list. The hour goes to whoever books first. */
export async function tellWhoWaits(
  {db, push, now}: Context,
  hours: Hours,
): Promise<void> {
  const therapistId = hours.schedule.id;
  if (!hasOpenHour(hours, now())) {
    return;
  }
  await forEachDocument(
    waitingList(db).where('therapistId', '==', therapistId),
    async entry => {
      const {patientId, createdAt} = entry.data();
      await push.send({
        userId: patientId,
        kind: 'hourOpened',
        params: {therapistId},
        occasion: `${therapistId}_${createdAt}`,
        createdAt: now(),
      });
      await entry.ref.delete();
    },
  );
}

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
