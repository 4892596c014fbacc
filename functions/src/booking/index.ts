import type {Area} from '../core/area';
import {cancelBooking, quoteCancellation} from './cancel';
import {createHold, releaseHold} from './holds';
import {onBookingEnd} from './onBookingEnd';
import {askToKeepTime, proposeTime, withdrawProposal} from './proposals';
import {listNewTimes, rescheduleBooking} from './reschedule';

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
    askToKeepTime,
  ],
  jobs: [onBookingEnd],
};
