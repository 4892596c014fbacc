import {Refusal} from '../../../../domain/refusal';
import {listBusyTimeCall} from '../../../../domain/scheduling/busyTime';
import {mergeIntervals} from '../../../../domain/scheduling/intervals';
import {busyAt} from '../../../../domain/scheduling/schedule';
import {listSlotsCall} from '../../../../domain/scheduling/slots';
import {schedules} from '../../collections';
import {handle} from '../../core/endpoint';
import {freeSlots, readHours} from './availability';

/** A therapist sees their own slots before approval, to preview their profile. */
export const listSlots = handle(
  listSlotsCall,
  async ({db, now}, caller, {therapistId}) => {
    const hours = await readHours(db, therapistId);
    if (!hours.listing && caller.id !== therapistId) {
      throw new Refusal('therapistUnavailable');
    }
    return {slots: freeSlots(hours, now())};
  },
);

export const listBusyTime = handle(
  listBusyTimeCall,
  async ({db, now}, {id}) => {
    const schedule = await schedules(db).doc(id).get();
    return {busy: mergeIntervals(busyAt(schedule.data(), now()))};
  },
);
