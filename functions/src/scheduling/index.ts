import type {Area} from '../core/area';
import {connectCalendar, disconnectCalendar} from './calendar/connect';
import {writeBookingToCalendar, writePlanToCalendar} from './calendar/events';
import {syncCalendar, syncCalendars} from './calendar/sync';
import {checkAvailability} from './slots/checkAvailability';
import {listBusyTime, listSlots, listSlotsAsVisitor} from './slots/listSlots';
import {sweepWaitingList, waitForHour} from './slots/waitingList';

export const scheduling: Area = {
  endpoints: [
    listSlots,
    listSlotsAsVisitor,
    listBusyTime,
    waitForHour,
    connectCalendar,
    syncCalendar,
    disconnectCalendar,
  ],
  jobs: [checkAvailability, sweepWaitingList, syncCalendars],
  triggers: [writeBookingToCalendar, writePlanToCalendar],
};
