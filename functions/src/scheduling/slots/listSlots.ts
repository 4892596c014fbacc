import {Refusal} from '../../../../domain/refusal';
import {listBusyTimeCall} from '../../../../domain/scheduling/busyTime';
import {mergeIntervals} from '../../../../domain/scheduling/intervals';
import {busyAt} from '../../../../domain/scheduling/schedule';
import {listSlotsCall} from '../../../../domain/scheduling/slots';
import {schedules} from '../../collections';
import {handle} from '../../core/endpoint';
import {freeSlots, readAvailability} from './availability';

/** A therapist sees their own slots before approval, to preview their profile. */
export const listSlots = handle(
  listSlotsCall,
  async ({db, now}, caller, {therapistId}) => {
    const availability = await readAvailability(db, therapistId);
    if (!availability.listing && caller.id !== therapistId) {
      throw new Refusal('therapistUnavailable');
    }
    return {slots: freeSlots(availability, now())};
  },
);

export const listBusyTime = handle(
  listBusyTimeCall,
  async ({db, now}, {id}) => {
    const schedule = (await schedules(db).doc(id).get()).data();
    return {
      busy: mergeIntervals(busyAt(schedule, now())),
      calendar: schedule?.external?.busy ?? [],
    };
  },
);
