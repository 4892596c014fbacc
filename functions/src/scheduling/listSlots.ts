import {Refusal} from '../../../domain/refusal';
import {listSlotsCall} from '../../../domain/scheduling/slots';
import {handle} from '../core/endpoint';
import {freeSlots, readHours} from './hours';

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
