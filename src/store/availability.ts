import {
  listBusyTime,
  saveAvailability,
  watchAvailability,
} from '../services/scheduling/availability';
import {fromService} from './api';
import {live} from './live';
import {slotsApi} from './sessions';

export const {
  useAvailabilityQuery,
  useSaveAvailabilityMutation,
  useBusyTimeQuery,
} = slotsApi.injectEndpoints({
  endpoints: build => ({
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
  }),
});
