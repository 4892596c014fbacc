import type {Area} from '../core/area';
import {cancelBooking, quoteCancellation} from './cancel';
import {createHold, releaseHold} from './holds';
import {onBookingEnd} from './onBookingEnd';
import {
  listNewTimes,
  proposeTime,
  rescheduleBooking,
  withdrawProposal,
} from './reschedule';

export const booking: Area = {
  endpoints: [
    createHold,
    releaseHold,
    quoteCancellation,
    cancelBooking,
    listNewTimes,
    rescheduleBooking,
    proposeTime,
    withdrawProposal,
  ],
  jobs: [onBookingEnd],
};
