import type {WaitingEntry} from '../../../domain/scheduling/waitingList';
import {defineCollection} from '../core/collection';
import type {Context} from '../core/context';
import {forEachDocument} from '../core/paging';
import {freeSlots, type Hours} from './hours';

export const waitingList = defineCollection<WaitingEntry>('waitingList');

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
