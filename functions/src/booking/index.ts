import type {Area} from '../core/area';
import {cancelBooking, quoteCancellation} from './cancel';
import {createHold, releaseHold} from './holds';
import {onBookingEnd} from './onBookingEnd';
import {
  listNewTimes,
  moveBooking,
  proposeTime,
  withdrawProposal,
} from './reschedule';

export const booking: Area = {
  endpoints: [
    createHold,
    releaseHold,
    quoteCancellation,
    cancelBooking,
    listNewTimes,
    moveBooking,
    proposeTime,
    withdrawProposal,
  ],
  jobs: [onBookingEnd],
};
