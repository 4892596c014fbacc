import {listBusyTimeCall} from '../../../domain/scheduling/busyTime';
import {mergeIntervals} from '../../../domain/scheduling/intervals';
import {busyAt} from '../../../domain/scheduling/schedule';
import {handle} from '../core/endpoint';
import {schedules} from './hours';

export const listBusyTime = handle(
  listBusyTimeCall,
  async ({db, now}, {id}) => {
    const schedule = await schedules(db).doc(id).get();
    return {busy: mergeIntervals(busyAt(schedule.data(), now()))};
  },
);
