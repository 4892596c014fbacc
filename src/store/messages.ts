import {closeThreadCall, reopenThreadCall} from '../../domain/messages/calls';
import {watchReadMarkers} from '../services/messages/readMarkers';
import {api, fromServer} from './api';
import {live} from './live';

export const {
  useReadMarkersQuery,
  useCloseThreadMutation,
  useReopenThreadMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    readMarkers: build.query(live(watchReadMarkers)),
    closeThread: build.mutation(fromServer(closeThreadCall)),
    reopenThread: build.mutation(fromServer(reopenThreadCall)),
  }),
});
