import type {z} from 'zod';
import type {Call} from '../../domain/core/serverCall';
import {
  disconnectCalendarCall,
  syncCalendarCall,
} from '../../domain/scheduling/calendar/link';
import {waitForHourCall} from '../../domain/scheduling/waitingList';
import {watchProposals} from '../services/booking/proposals';
import {
  listBusyTime,
  listCalendarBusyTime,
  listSlots,
  saveAvailability,
  watchAvailability,
} from '../services/scheduling/availability';
import {
  connectCalendar,
  watchCalendarLink,
} from '../services/scheduling/calendar';
import {watchWaiting} from '../services/scheduling/waitingList';
import {api, fromServer, fromService} from './api';
import {live} from './live';

/** Whatever takes or frees a slot invalidates `Slots`. */
export const slotsApi = api.enhanceEndpoints({addTagTypes: ['Slots']});

export const invalidatesSlots = {invalidatesTags: () => ['Slots' as const]};

/** A server call after which slots are listed again, whether or not it was refused. */
export const changingSlots = <Input extends z.ZodType, Output>(
  call: Call<Input, Output>,
) => ({...fromServer(call), ...invalidatesSlots});

export const {
  useSlotsQuery,
  useAvailabilityQuery,
  useSaveAvailabilityMutation,
  useBusyTimeQuery,
  useCalendarBusyTimeQuery,
  useProposalsQuery,
  useCalendarLinkQuery,
  useConnectCalendarMutation,
  useSyncCalendarMutation,
  useDisconnectCalendarMutation,
  useWaitingQuery,
  useWaitForHourMutation,
} = slotsApi.injectEndpoints({
  endpoints: build => ({
    slots: build.query({
      ...fromService(listSlots),
      providesTags: ['Slots'],
      keepUnusedDataFor: 0,
    }),
    availability: build.query(live(watchAvailability)),
    saveAvailability: build.mutation({
      ...fromService(saveAvailability),
      invalidatesTags: ['Slots'],
    }),
    busyTime: build.query({
      ...fromService(listBusyTime),
      providesTags: ['Slots'],
      keepUnusedDataFor: 0,
    }),
    calendarBusyTime: build.query({
      ...fromService(listCalendarBusyTime),
      providesTags: ['Slots'],
    }),
    proposals: build.query(live(watchProposals)),
    calendarLink: build.query(live(watchCalendarLink)),
    connectCalendar: build.mutation(fromService(connectCalendar)),
    syncCalendar: build.mutation(fromServer(syncCalendarCall)),
    disconnectCalendar: build.mutation(fromServer(disconnectCalendarCall)),
    waiting: build.query(live(watchWaiting)),
    waitForHour: build.mutation(changingSlots(waitForHourCall)),
  }),
});
