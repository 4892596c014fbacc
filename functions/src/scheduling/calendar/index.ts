import type {Area} from '../../core/area';
import {connectCalendar, disconnectCalendar} from './connect';
import {writeBookingToCalendar} from './events';
import {syncCalendar, syncCalendars} from './sync';

export const calendar: Area = {
  endpoints: [connectCalendar, syncCalendar, disconnectCalendar],
  jobs: [syncCalendars],
  followers: [writeBookingToCalendar],
};
