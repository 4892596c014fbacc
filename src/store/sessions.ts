import type {z} from 'zod';
import {listSlotsCall} from '../../domain/scheduling/slots';
import type {Call} from '../../domain/core/serverCall';
import {watchBooking, watchSessions} from '../services/booking/sessions';
import {api, fromServer} from './api';
import {live} from './live';

/** Whatever takes or frees a slot invalidates `Slots`. */
export const slotsApi = api.enhanceEndpoints({addTagTypes: ['Slots']});

export const movesSlots = {invalidatesTags: () => ['Slots' as const]};

/** A server call after which slots are listed again, whether or not it was refused. */
export const movingSlots = <Input extends z.ZodType, Output>(
  call: Call<Input, Output>,
) => ({...fromServer(call), ...movesSlots});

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
