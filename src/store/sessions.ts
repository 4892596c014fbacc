import {listSlotsCall} from '../../domain/scheduling/slots';
import {watchBooking, watchSessions} from '../services/sessions';
import {api, fromServer} from './api';
import {live} from './live';

/** Whatever takes or frees a slot invalidates `Slots`. */
export const slotsApi = api.enhanceEndpoints({addTagTypes: ['Slots']});

export const {useSessionsQuery, useBookingQuery, useSlotsQuery} =
  slotsApi.injectEndpoints({
    endpoints: build => ({
      sessions: build.query(live(watchSessions)),
      booking: build.query(live(watchBooking)),
      slots: build.query({
        ...fromServer(listSlotsCall),
        providesTags: ['Slots'],
        keepUnusedDataFor: 0,
      }),
    }),
  });
